import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '../../database/schema/orders';
import { PAYMENT_METHODS } from '../../domain/enumerations';
import type { FinishOrderValues } from '../../domain/forms/finishOrderForm';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../ui/Card';
import { AmountField } from '../ui/form/AmountField';
import { IconText } from '../ui/IconText';
import { SegmentedControl } from '../ui/SegmentedControl';

interface FinishPaymentCardProps {
  order: OrderRow;
}

export function FinishPaymentCard({ order }: FinishPaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { values, setFieldValue } = useFormikContext<FinishOrderValues>();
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
  if (values.isPayingLater) {
    return (
      <Card
        title={title}
        action={{
          label: t('finishOrder.payNow'),
          onPress: () => setFieldValue('isPayingLater', false),
        }}
      >
        <IconText icon="clock-outline" iconColor="warning" text={sums} />
      </Card>
    );
  }
  return (
    <Card
      title={title}
      action={{
        label: t('finishOrder.payLater'),
        onPress: () => setFieldValue('isPayingLater', true),
      }}
    >
      <AmountField
        isLarge
        name="amountMinor"
        label=""
        aria-label={t('labels.field.amount')}
        hint={order.paidMinor > 0 ? sums : undefined}
      />
      <SegmentedControl
        label={t('payments.method')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`labels.paymentMethod.${value}`),
        }))}
        value={values.method}
        onChange={(method) => setFieldValue('method', method)}
      />
    </Card>
  );
}
