import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OrderSummary } from '../../database/repositories/orderSummary';
import { isActiveStatus } from '../../domain/orderStatus';
import { useOrderDescription } from '../../hooks/order/useOrderDescription';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { getApplianceIcon } from '../ui/applianceIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

interface OrderListItemProps {
  order: OrderSummary;
}

export function OrderListItem({ order }: OrderListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatOrderNumber } = useFormat();
  const description = useOrderDescription(order);
  const timeText = useOrderTimeText(order);
  const isUnpaid = order.status === 'done' && order.balanceMinor > 0;

  return (
    <Card
      onPress={() => navigation.navigate('OrderCard', { orderId: order.id })}
      style={styles.card}
    >
      <ListRow
        leading={
          <IconTile
            icon={getApplianceIcon(order.applianceCategory)}
            tone={order.deleted ? 'neutral' : 'primary'}
          />
        }
        title={order.clientName}
        subtitle={description}
        subtitleLineCount={2}
        value={order.totalMinor > 0 ? formatMoney(order.totalMinor) : null}
      />
      <Row justify="space-between" wrap>
        <Row gap="xs" wrap style={styles.group}>
          {order.deleted ? (
            <Pill icon="delete-outline" label={t('orderList.deleted')} />
          ) : (
            <StatusPill status={order.status} />
          )}
          {isUnpaid && (
            <Pill
              tone="danger"
              label={t('orderList.owes', { amount: formatMoney(order.balanceMinor) })}
            />
          )}
        </Row>
        <Row gap="xs" style={styles.group}>
          {order.number === null && (
            <Icon name="cloud-upload-outline" size={16} color="textSecondary" />
          )}
          <AppText
            variant="secondary"
            color="textSecondary"
          >{`${formatOrderNumber(order)} · ${timeText}`}</AppText>
        </Row>
      </Row>
    </Card>
  );
}

function useOrderTimeText({ status, statusChangedAt, visitStart }: OrderSummary): string {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormat();

  if (statusChangedAt !== null && status === 'waiting_parts') {
    const dayCount = differenceInCalendarDays(new Date(), statusChangedAt);
    return dayCount > 0 ? t('orderList.dayCount', { count: dayCount }) : t('orderList.sinceToday');
  }
  if (statusChangedAt !== null && !isActiveStatus(status)) return formatShortDate(statusChangedAt);
  return visitStart === null ? t('orderList.noVisit') : formatDateTime(visitStart);
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xxs, paddingBottom: 14 },
  group: { flexShrink: 1 },
});
