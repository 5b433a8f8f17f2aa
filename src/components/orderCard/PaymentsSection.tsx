import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import { getBalanceState } from '../../domain/orderProgress';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { PaymentRow } from '../payment/PaymentRow';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SummaryRow } from '../ui/SummaryRow';

interface PaymentsSectionProps {
  details: OrderDetails;
  onOpenSheet: OpenOrderSheet;
}

export function PaymentsSection({
  details: { order, payments },
  onOpenSheet,
}: PaymentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const addAction: Action = {
    icon: 'plus',
    label: t('payments.add.payment'),
    onPress: () => onOpenSheet({ name: 'payment' }),
  };

  return (
    <>
      <SectionHeader title={t('payments.title')} action={order.deleted ? undefined : addAction} />
      {payments.length === 0 ? (
        <Card>
          <IconText icon="cash" color="textSecondary" text={t('payments.empty')} />
        </Card>
      ) : (
        <RowGroup>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              onPress={() => onOpenSheet({ name: 'payment', payment })}
            />
          ))}
          <View style={styles.summary}>
            <SummaryRow label={t('payments.paid')} value={formatMoney(order.paidMinor)} />
            {getBalanceState(order) === 'settled' && (
              <IconText
                icon="check-circle"
                iconColor="success"
                color="success"
                text={t('payments.balance.settled')}
              />
            )}
          </View>
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingVertical: spacing.md },
});
