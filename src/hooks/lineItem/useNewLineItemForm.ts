import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { addLineItem } from '../../database/repositories/lineItems';
import { upsertPriceListItem } from '../../database/repositories/priceList';
import type { ApplianceCategory } from '../../domain/enumerations';
import {
  getLineItemKind,
  NEW_LINE_ITEM_VALUES,
  newLineItemSchema,
  type NewLineItemFormValues,
} from '../../domain/forms/lineItemForm';
import { useForm } from '../useForm';

interface NewLineItemFormOptions {
  orderId: string;
  /** The category of the order's appliance. */
  category: ApplianceCategory | null;
  onSaved: () => void;
}

export function useNewLineItemForm({
  orderId,
  category,
  onSaved,
}: NewLineItemFormOptions): FormikContextType<NewLineItemFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showToast } = useToast();

  return useForm({
    initialValues: NEW_LINE_ITEM_VALUES,
    schema: newLineItemSchema,
    onSubmit: async ({ source, shouldAddToPriceList, ...fields }) => {
      await database.runTransaction(async (transaction) => {
        await addLineItem(transaction, { ...fields, orderId, kind: getLineItemKind(source) });
        if (!shouldAddToPriceList) return;
        await upsertPriceListItem(transaction, {
          name: fields.name,
          category,
          priceMinor: fields.unitPriceMinor,
        });
      });
      onSaved();
      showToast(t('lineItems.added'));
    },
  });
}
