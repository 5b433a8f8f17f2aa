import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { closeOrderWithDiagnosticFee } from '../../database/repositories/orderTransitions';
import { diagnosticFeeSchema } from '../../domain/forms/orderStatusForms';
import { useUserId } from '../../hooks/account/useUserId';
import { useConfirmUnpaid } from '../../hooks/order/useConfirmUnpaid';
import { useStatusFeedback } from '../../hooks/orderCard/useStatusFeedback';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { useDiagnosticFeeQuery } from '../../store/queries/priceListQueries';
import { PaymentMethodField } from '../payment/PaymentMethodField';
import { CheckboxRow } from '../ui/CheckboxRow';
import { AmountField } from '../ui/form/AmountField';
import { FormSheet } from '../ui/form/FormSheet';
import { Notice } from '../ui/Notice';

interface DiagnosticFeeSheetProps {
  details: OrderDetails;
  onClose: () => void;
}

interface DiagnosticFeeFormProps extends DiagnosticFeeSheetProps {
  /** The fee in the price list, if it has one. */
  listedFeeMinor: number | null;
}

export function DiagnosticFeeSheet(props: DiagnosticFeeSheetProps): ReactElement | null {
  const feeQuery = useDiagnosticFeeQuery(props.details.appliance?.category ?? null);
  if (feeQuery.isLoading) return null;
  return <DiagnosticFeeForm {...props} listedFeeMinor={feeQuery.data ?? null} />;
}

function DiagnosticFeeForm({
  details: { order, lineItems },
  listedFeeMinor,
  onClose,
}: DiagnosticFeeFormProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const userId = useUserId();
  const { formatAmountInput, formatMoney } = useFormat();
  const { lastPaymentMethod } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const confirmUnpaid = useConfirmUnpaid();
  const showStatusFeedback = useStatusFeedback();

  const form = useForm({
    initialValues: {
      feeMinor: listedFeeMinor === null ? '' : formatAmountInput(listedFeeMinor),
      isPaid: true,
      method: lastPaymentMethod,
    },
    schema: diagnosticFeeSchema,
    onSubmit: async ({ feeMinor, isPaid, method }) => {
      if (!isPaid && !(await confirmUnpaid(feeMinor - order.paidMinor))) return;
      await updatePreferences({ lastPaymentMethod: method });
      await closeOrderWithDiagnosticFee(database, order.id, {
        lineItemName: t('orderCard.diagnosticFee.lineItemName'),
        feeMinor,
        payment: isPaid ? { method, receivedBy: userId } : null,
      });
      onClose();
      showStatusFeedback('done');
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('orderCard.diagnosticFee.title')}
      subtitle={t('orderCard.diagnosticFee.subtitle')}
      submitLabel={t('orderCard.diagnosticFee.submit')}
      onClose={onClose}
    >
      {lineItems.length > 0 && (
        <Notice tone="warning" icon="alert" message={t('orderCard.diagnosticFee.replacesItems')} />
      )}
      <AmountField
        isLarge
        name="feeMinor"
        label={t('orderCard.diagnosticFee.fee')}
        hint={
          order.paidMinor > 0
            ? t('orderCard.diagnosticFee.prepaid', { amount: formatMoney(order.paidMinor) })
            : undefined
        }
      />
      <CheckboxRow
        title={t('orderCard.diagnosticFee.isPaid')}
        isChecked={form.values.isPaid}
        onChange={(isChecked) => form.setFieldValue('isPaid', isChecked)}
      />
      {form.values.isPaid && <PaymentMethodField />}
    </FormSheet>
  );
}
