import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '../../database/schema/orders';
import { useFormat } from '../../hooks/useFormat';
import { PaymentMethodField } from '../payment/PaymentMethodField';
import { Card } from '../ui/Card';
import { AmountField } from '../ui/form/AmountField';
import { IconText } from '../ui/IconText';

interface FinishPaymentCardProps {
  order: OrderRow;
}

export function FinishPaymentCard({ order }: FinishPaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [{ value: isPayingLater }, , { setValue: setIsPayingLater }] =
    useField<boolean>('isPayingLater');
  const title = t('labels.paymentKind.payment');
  const sums = t('payments.amountHint', {
    total: formatMoney(order.totalMinor),
    paid: formatMoney(order.paidMinor),
  });

  if (order.balanceMinor <= 0) {
    return (
      <Card title={title} detail={t('payments.balance.settled')}>
        <IconText icon="check-circle" iconColor="success" text={sums} />
      </Card>
    );
  }
  if (isPayingLater) {
    return (
      <Card
        title={title}
        action={{ label: t('finishJob.payNow'), onPress: () => setIsPayingLater(false) }}
      >
        <IconText icon="clock-outline" iconColor="warning" text={sums} />
      </Card>
    );
  }
  return (
    <Card
      title={title}
      action={{ label: t('finishJob.payLater'), onPress: () => setIsPayingLater(true) }}
    >
      <AmountField
        isLarge
        name="amountMinor"
        label={t('payments.amount')}
        hint={order.paidMinor > 0 ? sums : undefined}
      />
      <PaymentMethodField />
    </Card>
  );
}
