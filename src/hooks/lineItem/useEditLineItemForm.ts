import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { recordPartExpense, updateLineItem } from '../../database/repositories/lineItems';
import { getChangedFields } from '../../domain/changedFields';
import { lineItemSchema, type LineItemFormValues } from '../../domain/forms/lineItemForm';
import type { LineItem } from '../../domain/records';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';

export function useEditLineItemForm(
  lineItem: LineItem,
  onSaved: () => void,
): FormikContextType<LineItemFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatAmountInput, formatQuantity } = useFormat();
  const { showToast } = useToast();
  const { id, name, qtyMilli, unitPriceMinor, unitCostMinor } = lineItem;

  return useForm({
    initialValues: {
      name,
      qtyMilli: formatQuantity(qtyMilli),
      unitPriceMinor: formatAmountInput(unitPriceMinor),
      unitCostMinor: unitCostMinor === null ? '' : formatAmountInput(unitCostMinor),
      // The expense of an existing cost was offered when that cost was entered.
      shouldRecordExpense: unitCostMinor === null,
    },
    schema: lineItemSchema,
    onSubmit: async ({ shouldRecordExpense, ...fields }) => {
      await database.runTransaction(async (transaction) => {
        await updateLineItem(transaction, id, getChangedFields(lineItem, fields));
        if (shouldRecordExpense) await recordPartExpense(transaction, { ...lineItem, ...fields });
      });
      onSaved();
      showToast(t('common.saved'));
    },
  });
}
