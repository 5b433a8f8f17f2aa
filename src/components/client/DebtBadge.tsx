import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Pill } from '../ui/Pill';

interface DebtBadgeProps {
  owedMinor: number;
}

export function DebtBadge({ owedMinor }: DebtBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Pill
      tone="danger"
      icon="alert-circle"
      label={t('clients.owes', { amount: formatMoney(owedMinor) })}
    />
  );
}
