import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStockLevel, type PartStock, type StockLevel } from '../../domain/stockLevel';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';

interface StockPillProps {
  part: PartStock;
}

const LEVEL_APPEARANCE: Record<StockLevel, { tone: Tone; icon?: IconName }> = {
  sufficient: { tone: 'neutral' },
  low: { tone: 'warning', icon: 'alert' },
  negative: { tone: 'danger', icon: 'alert-circle' },
};

export function StockPill({ part }: StockPillProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const level = getStockLevel(part);
  return (
    <Pill
      label={t(`parts.stockLevel.${level}`, { quantity: formatQuantity(part.stockMilli) })}
      {...LEVEL_APPEARANCE[level]}
    />
  );
}
