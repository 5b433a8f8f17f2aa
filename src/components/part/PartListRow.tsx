import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartRow } from '../../database/schema/parts';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { memoByValue } from '../ui/memoByValue';
import { StockPill } from './StockPill';

interface PartListRowProps {
  part: PartRow;
}

export const PartListRow = memoByValue(function PartListRow({
  part,
}: PartListRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={part.name}
      subtitle={joinText(
        [part.sku, t('parts.cost', { amount: formatMoney(part.purchasePriceMinor) })],
        ' · ',
      )}
      value={formatMoney(part.salePriceMinor)}
      pill={<StockPill part={part} />}
      onPress={() => navigation.navigate('PartCard', { partId: part.id })}
    />
  );
});
