import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NeededPart } from '../../database/repositories/purchaseList';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { memoByValue } from '../ui/memoByValue';
import { Pill } from '../ui/Pill';
import { STATUS_APPEARANCE } from '../ui/statusAppearance';

interface NeededPartRowProps {
  neededPart: NeededPart;
}

export const NeededPartRow = memoByValue(function NeededPartRow({
  neededPart,
}: NeededPartRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatApplianceName, formatOrderNumber } = useFormat();
  return (
    <ListRow
      title={neededPart.name}
      subtitle={neededPart.appliance && formatApplianceName(neededPart.appliance)}
      pill={
        <Pill
          label={t('orderCard.title', { number: formatOrderNumber(neededPart) })}
          {...STATUS_APPEARANCE.waiting_parts}
        />
      }
      onPress={() => navigation.navigate('OrderCard', { orderId: neededPart.id })}
    />
  );
});
