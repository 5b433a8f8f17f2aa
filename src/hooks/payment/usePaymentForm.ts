import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { addPayment, updatePayment } from '../../database/repositories/payments';
import type { OrderRow } from '../../database/schema/orders';
import { getChangedFields } from '../../domain/changedFields';
import { toCalendarDate } from '../../domain/dates';
import type { PaymentKind } from '../../domain/enumerations';
import {
  applyPaidDate,
  createPaymentSchema,
  getRefundableAmount,
  getSettlementAmount,
  type PaymentFormOutput,
  type PaymentFormValues,
} from '../../domain/forms/paymentForm';
import type { Payment } from '../../domain/records';
import { useUserId } from '../account/useUserId';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';
import { usePreferences, useUpdatePreferences } from '../usePreferences';
import { useSuggestedAmount } from './useSuggestedAmount';

interface PaymentFormOptions {
  order: OrderRow;
  /** The payment to edit. Without it the form adds one of `initialKind`. */
  payment?: Payment;
  initialKind: PaymentKind;
  onSaved: () => void;
}

export function usePaymentForm({
  order,
  payment,
  initialKind,
  onSaved,
}: PaymentFormOptions): FormikContextType<PaymentFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const userId = useUserId();
  const { formatAmountInput } = useFormat();
  const { lastPaymentMethod } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { showToast } = useToast();

  function getAmountText(kind: PaymentKind): string {
    const amountMinor = payment?.amountMinor ?? getSettlementAmount(kind, order.balanceMinor);
    return amountMinor === null ? '' : formatAmountInput(amountMinor);
  }

  async function savePayment({ paidDate, ...fields }: PaymentFormOutput): Promise<void> {
    const paidAt = applyPaidDate(payment?.paidAt ?? new Date().toISOString(), paidDate);
    if (payment) {
      await updatePayment(database, payment.id, getChangedFields(payment, { ...fields, paidAt }));
      return;
    }
    // The payment is written last, so that a retry after a failure cannot record it twice.
    if (fields.kind === 'payment') await updatePreferences({ lastPaymentMethod: fields.method });
    await addPayment(database, { ...fields, paidAt, orderId: order.id, receivedBy: userId });
  }

  const form = useForm<PaymentFormValues, PaymentFormOutput>({
    initialValues: {
      kind: payment?.kind ?? initialKind,
      amountMinor: getAmountText(initialKind),
      method: payment?.method ?? lastPaymentMethod,
      paidDate: toCalendarDate(payment?.paidAt ?? new Date()),
    },
    schema: createPaymentSchema(getRefundableAmount(order.paidMinor, payment)),
    onSubmit: async (output) => {
      await savePayment(output);
      onSaved();
      showToast(t(`payments.saved.${output.kind}`));
    },
  });

  useSuggestedAmount(form, getAmountText(form.values.kind));

  return form;
}
