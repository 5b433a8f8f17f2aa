import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { deletePayment, restorePayment } from '../../database/repositories/payments';
import { PAYMENT_KINDS, type PaymentKind } from '../../domain/enumerations';
import type { Payment } from '../../domain/records';
import { usePaymentForm } from '../../hooks/payment/usePaymentForm';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';
import { AmountField } from '../ui/form/AmountField';
import { DateField } from '../ui/form/DateField';
import { FormSheet } from '../ui/form/FormSheet';
import { Sheet } from '../ui/overlay/Sheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ErrorState } from '../ui/state/ErrorState';
import { PaymentMethodField } from './PaymentMethodField';

interface PaymentSheetProps {
  orderId: string;
  /** The payment or refund to edit. Without it the sheet adds one. */
  payment?: Payment;
  initialKind?: PaymentKind;
  onClose: () => void;
}

interface PaymentFormSheetProps extends Omit<PaymentSheetProps, 'orderId'> {
  details: OrderDetails;
}

export function PaymentSheet({ orderId, ...sheetProps }: PaymentSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: details, isLoading, refetch } = useOrderDetailsQuery(orderId);

  if (details) return <PaymentFormSheet details={details} {...sheetProps} />;
  // The form is prefilled from the order, so the sheet opens once that is read.
  if (isLoading) return null;
  return (
    <Sheet title={t('labels.paymentKind.payment')} onClose={sheetProps.onClose}>
      <ErrorState onRetry={refetch} />
    </Sheet>
  );
}

function PaymentFormSheet({
  details: { order, client },
  payment,
  initialKind = 'payment',
  onClose,
}: PaymentFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatMoney, formatOrderNumber } = useFormat();
  const removeWithUndo = useUndoableRemoval();
  const form = usePaymentForm({ order, payment, initialKind, onSaved: onClose });
  const { kind } = form.values;

  function handleDelete({ id }: Payment): Promise<void> {
    return removeWithUndo({
      remove: () => deletePayment(database, id),
      restore: () => restorePayment(database, id),
      message: t(`payments.deleted.${kind}`),
      onRemoved: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={payment ? t(`payments.edit.${kind}`) : t(`payments.add.${kind}`)}
      subtitle={`${formatOrderNumber(order)} · ${client.name}`}
      destructiveAction={
        payment && { label: t('common.delete'), onPress: () => handleDelete(payment) }
      }
      onClose={onClose}
    >
      {!payment && order.paidMinor > 0 && (
        <SegmentedControl
          label={t('payments.kind')}
          options={PAYMENT_KINDS.map((value) => ({
            value,
            label: t(`labels.paymentKind.${value}`),
          }))}
          value={kind}
          onChange={(value) => form.setFieldValue('kind', value)}
        />
      )}
      <AmountField
        isLarge
        name="amountMinor"
        label={t('labels.field.amount')}
        hint={t('payments.amountHint', {
          total: formatMoney(order.totalMinor),
          paid: formatMoney(order.paidMinor),
        })}
      />
      <PaymentMethodField />
      <DateField name="paidDate" label={t('labels.field.date')} />
    </FormSheet>
  );
}
