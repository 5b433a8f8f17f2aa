import type { FormikContextType } from 'formik';
import { useEffect } from 'react';

import { useDatabase } from '../../context/RuntimeContext';
import { finishOrder } from '../../database/repositories/orderCompletion';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { OrderRow } from '../../database/schema/orders';
import {
  type FinishOrderOutput,
  finishOrderSchema,
  type FinishOrderValues,
} from '../../domain/forms/finishOrderForm';
import { parseAmount } from '../../domain/money';
import { getSuggestedWarrantyMonths } from '../../domain/warranty';
import { useUserId } from '../account/useUserId';
import { useWorkspace } from '../account/useWorkspace';
import { useConfirmUnpaid } from '../order/useConfirmUnpaid';
import { useSuggestedAmount } from '../payment/useSuggestedAmount';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';
import { useHaptics } from '../useHaptics';
import { usePreferences, useUpdatePreferences } from '../usePreferences';

interface FinishOrderForm {
  form: FormikContextType<FinishOrderValues>;
  /** The amount as typed so far; 0 while it is blank or invalid. */
  paymentMinor: number;
  /** The balance after that payment; negative for an overpayment. */
  remainingMinor: number;
}

export function useFinishOrderForm(
  order: OrderRow,
  onFinished: (details: OrderDetails) => void,
): FinishOrderForm {
  const database = useDatabase();
  const { playSuccess } = useHaptics();
  const userId = useUserId();
  const { defaultWarrantyMonths } = useWorkspace();
  const { lastPaymentMethod } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { formatAmountInput } = useFormat();
  const confirmUnpaid = useConfirmUnpaid();
  const isDone = order.status === 'done';
  const balanceText = order.balanceMinor > 0 ? formatAmountInput(order.balanceMinor) : '';

  async function handleSubmit({
    method,
    warrantyMonths,
    ...output
  }: FinishOrderOutput): Promise<void> {
    const amountMinor = output.amountMinor ?? 0;
    if (!isDone && !(await confirmUnpaid(order.balanceMinor - amountMinor))) return;

    // The order is written last, so that a retry after a failure cannot record the payment twice.
    await updatePreferences({ lastPaymentMethod: method });
    const payment = { amountMinor, method, paidAt: new Date().toISOString(), receivedBy: userId };
    onFinished(await finishOrder(database, order.id, { warrantyMonths, payment }));
    playSuccess();
  }

  const form = useForm<FinishOrderValues, FinishOrderOutput>({
    initialValues: {
      // A done order is opened for its warranty or signature, which must not record its debt as paid.
      amountMinor: isDone ? '' : balanceText,
      isPayingLater: isDone,
      method: lastPaymentMethod,
      warrantyMonths: getSuggestedWarrantyMonths(order, defaultWarrantyMonths),
    },
    schema: finishOrderSchema,
    onSubmit: handleSubmit,
  });
  const { values, setFieldValue } = form;
  const hasAmountField = order.balanceMinor > 0 && !values.isPayingLater;

  // The amount follows the balance, so a colleague's payment that syncs now is not taken again.
  useSuggestedAmount(form, hasAmountField ? balanceText : '');

  useEffect(() => {
    if (!hasAmountField) void setFieldValue('amountMinor', '');
  }, [hasAmountField, setFieldValue]);

  const paymentMinor = parseAmount(values.amountMinor) ?? 0;
  return { form, paymentMinor, remainingMinor: order.balanceMinor - paymentMinor };
}
