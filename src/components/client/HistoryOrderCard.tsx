import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryOrder } from '../../database/repositories/clientHistory';
import { hasDebt } from '../../domain/orderProgress';
import { MILLI_PER_UNIT } from '../../domain/quantity';
import type { LineItem } from '../../domain/records';
import { joinText } from '../../domain/text';
import { isUnderWarranty } from '../../domain/warranty';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { DebtBadge } from './DebtBadge';

interface HistoryOrderCardProps {
  order: HistoryOrder;
  onPress: () => void;
}

export function HistoryOrderCard({ order, onPress }: HistoryOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isDone = order.status === 'done';
  const date = (isDone ? order.statusChangedAt : order.visitStart) ?? order.createdAt;
  const warrantyUntil = isUnderWarranty(order, new Date()) ? order.warrantyUntil : null;
  const subtitle = joinText(
    [
      format.formatOrderNumber(order),
      format.formatDate(date),
      order.appliance && format.formatApplianceName(order.appliance),
    ],
    ' · ',
  );

  function formatLineItem({ kind, name, qtyMilli }: LineItem): string {
    const isSingleWork = kind === 'work' && qtyMilli === MILLI_PER_UNIT;
    return isSingleWork ? name : `${name} ×\u00A0${format.formatQuantity(qtyMilli)}`;
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <Row align="flex-start" wrap style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={3} style={styles.fault}>
            {order.fault}
          </AppText>
          {order.lineItems.length > 0 && (
            <AppText variant="bodyStrong">{format.formatMoney(order.totalMinor)}</AppText>
          )}
        </Row>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {order.lineItems.map((lineItem) => (
        <IconText
          key={lineItem.id}
          icon={lineItem.kind === 'work' ? 'wrench-outline' : 'package-variant-closed'}
          text={formatLineItem(lineItem)}
        />
      ))}
      <Row wrap>
        <StatusPill status={order.status} />
        {warrantyUntil !== null && (
          <Pill
            label={t('clients.warrantyUntil', { date: format.formatShortDate(warrantyUntil) })}
          />
        )}
        {hasDebt(order) && <DebtBadge owedMinor={order.balanceMinor} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { rowGap: 0 },
  fault: { flexGrow: 1, flexBasis: 160 },
});
