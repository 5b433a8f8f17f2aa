import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import { useFormat } from '../../hooks/useFormat';
import { size, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SummaryRow } from '../ui/SummaryRow';
import { Touchable } from '../ui/Touchable';

interface TotalsSummaryProps {
  details: OrderDetails;
  onEditDiscount: () => void;
}

export function TotalsSummary({
  details: { order, totals },
  onEditDiscount,
}: TotalsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const discountLabels = {
    none: t('lineItems.discount.add'),
    amount: t('lineItems.discount.title'),
    percent: t('lineItems.discount.withPercent', { percent: formatPercent(order.discountValue) }),
  };

  return (
    <View style={styles.totals}>
      <SummaryRow label={t('lineItems.subtotal')} value={formatMoney(totals.subtotalMinor)} />
      <Touchable disabled={order.deleted} onPress={onEditDiscount} style={styles.discount}>
        <AppText variant="secondaryStrong" color="primary">
          {discountLabels[order.discountType]}
        </AppText>
        {order.discountType !== 'none' && (
          <AppText variant="secondary">{formatMoney(-totals.discountMinor)}</AppText>
        )}
      </Touchable>
      <SummaryRow isTotal label={t('lineItems.total')} value={formatMoney(totals.totalMinor)} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md },
  discount: {
    minHeight: size.touchTarget,
    // The touch target overlaps the rows above and below, which are not controls.
    marginVertical: -spacing.sm,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
