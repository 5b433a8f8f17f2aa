import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '../../database/repositories/orderSummary';
import { hasDebt } from '../../domain/orderProgress';
import { isActiveStatus } from '../../domain/orderStatus';
import { useOrderDescription } from '../../hooks/order/useOrderDescription';
import { useFormat } from '../../hooks/useFormat';
import type { Formatter } from '../../i18n/formatter';
import { getApplianceIcon } from '../ui/applianceIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { memoByValue } from '../ui/memoByValue';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';

interface OrderListItemProps {
  order: OrderSummary;
}

export const OrderListItem = memoByValue(function OrderListItem({
  order,
}: OrderListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormat();
  const { formatMoney, formatOrderNumber } = formatter;
  const description = useOrderDescription(order);
  const timeText = formatOrderTime(order, formatter, t);

  return (
    <Card
      onPress={() => navigation.navigate('OrderCard', { orderId: order.id })}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <IconTile
          icon={getApplianceIcon(order.applianceCategory)}
          tone={order.deleted ? 'neutral' : 'primary'}
        />
        <View style={styles.texts}>
          <Row align="flex-start" wrap style={styles.titleLine}>
            <AppText variant="bodyStrong" style={styles.name}>
              {order.clientName}
            </AppText>
            {order.totalMinor > 0 && (
              <AppText variant="bodyStrong">{formatMoney(order.totalMinor)}</AppText>
            )}
          </Row>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {description}
          </AppText>
        </View>
      </Row>
      <Row justify="space-between" wrap>
        <Row gap="xs" wrap style={styles.group}>
          {order.deleted ? (
            <Pill icon="delete-outline" label={t('orderList.deleted')} />
          ) : (
            <StatusPill status={order.status} />
          )}
          {hasDebt(order) && (
            <Pill
              tone="danger"
              label={t('clients.owes', { amount: formatMoney(order.balanceMinor) })}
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
});

function formatOrderTime(
  { status, statusChangedAt, visitStart }: OrderSummary,
  { formatDateTime, formatShortDate }: Formatter,
  t: TFunction,
): string {
  if (statusChangedAt !== null && status === 'waiting_parts') {
    const dayCount = differenceInCalendarDays(new Date(), statusChangedAt);
    return dayCount > 0 ? t('orderList.dayCount', { count: dayCount }) : t('orderList.sinceToday');
  }
  if (statusChangedAt !== null && !isActiveStatus(status)) return formatShortDate(statusChangedAt);
  return visitStart === null ? t('orderList.noVisit') : formatDateTime(visitStart);
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  texts: { flex: 1 },
  titleLine: { rowGap: 0 },
  name: { flexGrow: 1, flexBasis: '55%' },
  group: { flexShrink: 1 },
});
