import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import {
  removeLineItem,
  restoreLineItem,
  updateLineItem,
} from '../../database/repositories/lineItems';
import { getChangedFields } from '../../domain/changedFields';
import { lineItemSchema } from '../../domain/forms/lineItemForm';
import type { LineItem } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { AmountField } from '../ui/form/AmountField';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';
import { StockShortageNotice } from './StockShortageNotice';

interface EditLineItemSheetProps {
  lineItem: LineItem;
  onClose: () => void;
}

export function EditLineItemSheet({ lineItem, onClose }: EditLineItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatAmountInput, formatQuantity } = useFormat();
  const { showToast } = useToast();
  const removeWithUndo = useUndoableRemoval();
  const { id, kind, partId, name, qtyMilli, unitPriceMinor, unitCostMinor } = lineItem;

  const form = useForm({
    initialValues: {
      name,
      qtyMilli: formatQuantity(qtyMilli),
      unitPriceMinor: formatAmountInput(unitPriceMinor),
      unitCostMinor: unitCostMinor === null ? '' : formatAmountInput(unitCostMinor),
    },
    schema: lineItemSchema,
    onSubmit: async (fields) => {
      await updateLineItem(database, id, getChangedFields(lineItem, fields));
      onClose();
      showToast(t('common.saved'));
    },
  });

  function handleRemove(): Promise<void> {
    return removeWithUndo({
      remove: () => removeLineItem(database, id),
      restore: () => restoreLineItem(database, id),
      message: partId === null ? t('lineItems.removed') : t('lineItems.returned'),
      onRemoved: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t('lineItems.editTitle')}
      destructiveAction={{ label: t('common.remove'), onPress: handleRemove }}
      onClose={onClose}
    >
      <TextField name="name" label={t('lineItems.name')} />
      <QuantityAndPriceFields />
      {partId !== null && <StockShortageNotice partId={partId} usedMilli={qtyMilli} />}
      {kind === 'part' && partId === null && (
        <AmountField
          name="unitCostMinor"
          label={t('lineItems.cost')}
          hint={t('lineItems.costHint')}
        />
      )}
    </FormSheet>
  );
}
