import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { removeLineItem, restoreLineItem } from '../../database/repositories/lineItems';
import type { LineItem } from '../../domain/records';
import { useEditLineItemForm } from '../../hooks/lineItem/useEditLineItemForm';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { PartCostFields } from './PartCostFields';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';
import { StockShortageNotice } from './StockShortageNotice';

interface EditLineItemSheetProps {
  lineItem: LineItem;
  onClose: () => void;
}

export function EditLineItemSheet({ lineItem, onClose }: EditLineItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const removeWithUndo = useUndoableRemoval();
  const form = useEditLineItemForm(lineItem, onClose);
  const { id, kind, partId, qtyMilli, unitCostMinor } = lineItem;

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
      <TextField name="name" label={t('labels.field.name')} />
      <QuantityAndPriceFields />
      {partId !== null && <StockShortageNotice partId={partId} usedMilli={qtyMilli} />}
      {kind === 'part' && partId === null && (
        <PartCostFields canRecordExpense={unitCostMinor === null} />
      )}
    </FormSheet>
  );
}
