import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { updateRecord } from '../../database/recordWrites';
import { createPart } from '../../database/repositories/stock';
import { getChangedFields } from '../../domain/changedFields';
import { partSchema, type PartFormValues } from '../../domain/forms/partForms';
import type { Part } from '../../domain/records';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';

/** Edits `part`, or creates a part, starting from `initialName`, when it is null. */
export function usePartForm(
  part: Part | null,
  initialName: string,
  onSaved: () => void,
): FormikContextType<PartFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatAmountInput, formatQuantity } = useFormat();
  const { showToast } = useToast();
  // Changes are measured against the part as it was opened, so a colleague's later edit survives.
  const [original] = useState(part);

  return useForm({
    initialValues: {
      name: original?.name ?? initialName,
      sku: original?.sku ?? '',
      category: original?.category ?? '',
      purchasePriceMinor: original ? formatAmountInput(original.purchasePriceMinor) : '',
      salePriceMinor: original ? formatAmountInput(original.salePriceMinor) : '',
      minStockMilli: formatQuantity(original?.minStockMilli ?? 0),
      openingStockMilli: '0',
    },
    schema: partSchema,
    onSubmit: async ({ openingStockMilli, ...fields }) => {
      if (original) {
        await updateRecord(database, 'parts', original.id, getChangedFields(original, fields));
      } else {
        await createPart(database, { ...fields, openingStockMilli });
      }
      onSaved();
      showToast(t('parts.editor.saved'));
    },
  });
}
