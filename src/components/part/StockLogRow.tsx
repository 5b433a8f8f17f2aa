import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockLogEntry } from '../../database/repositories/stockLog';
import type { StockMoveReason } from '../../domain/enumerations';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface StockLogRowProps {
  entry: StockLogEntry;
}

const REASON_APPEARANCE: Record<StockMoveReason, { icon: IconName; tone: Tone }> = {
  purchase: { icon: 'tray-arrow-down', tone: 'success' },
  used: { icon: 'wrench-outline', tone: 'warning' },
  return: { icon: 'arrow-u-left-top', tone: 'primary' },
  adjust: { icon: 'clipboard-check-outline', tone: 'neutral' },
};

export function StockLogRow({ entry }: StockLogRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrderNumber, formatQuantity, formatShortDate } = useFormat();
  const { reason, deltaMilli, countedMilli, movedAt, order, clientName } = entry;
  const isIncrease = deltaMilli > 0;
  const countedText =
    countedMilli !== null && t('parts.log.counted', { quantity: formatQuantity(countedMilli) });

  return (
    <ListRow
      leading={<IconTile {...REASON_APPEARANCE[reason]} />}
      title={joinText([t(`parts.log.reason.${reason}`), order && formatOrderNumber(order)], ' · ')}
      subtitle={joinText([formatShortDate(movedAt), clientName, countedText], ' · ')}
      value={`${isIncrease ? '+' : ''}${formatQuantity(deltaMilli)}`}
      valueColor={isIncrease ? 'success' : 'text'}
      hasChevron={order !== null}
      onPress={order ? () => navigation.navigate('OrderCard', { orderId: order.id }) : undefined}
    />
  );
}
