import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import { LINE_ITEM_KINDS, type LineItemKind } from '../../domain/enumerations';
import { getLineItemKind, previewLineAmount } from '../../domain/forms/lineItemForm';
import { useNewLineItemForm } from '../../hooks/lineItem/useNewLineItemForm';
import { useFormat } from '../../hooks/useFormat';
import { FormSheet } from '../ui/form/FormSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FreeFormPartFields } from './FreeFormPartFields';
import { StockPartFields } from './StockPartFields';
import { WorkFields } from './WorkFields';

interface AddLineItemSheetProps {
  details: OrderDetails;
  onClose: () => void;
}

export function AddLineItemSheet({ details, onClose }: AddLineItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const category = details.appliance?.category ?? null;
  const form = useNewLineItemForm({ orderId: details.order.id, category, onSaved: onClose });
  const { source, name, qtyMilli, unitPriceMinor } = form.values;
  const amountMinor = previewLineAmount(qtyMilli, unitPriceMinor);

  // The typed name, quantity and price carry over, for an item begun under the wrong kind.
  function changeKind(kind: LineItemKind): void {
    if (kind === getLineItemKind(source)) return;
    void form.setValues({
      ...form.initialValues,
      source: kind === 'work' ? 'work' : 'stockPart',
      name,
      qtyMilli,
      unitPriceMinor,
    });
  }

  return (
    <FormSheet
      form={form}
      title={t('lineItems.addTitle')}
      submitLabel={
        amountMinor === null
          ? t('common.add')
          : t('lineItems.addWithAmount', { amount: formatMoney(amountMinor) })
      }
      hasUnsavedChanges={name !== '' || unitPriceMinor !== ''}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('lineItems.kind')}
        options={LINE_ITEM_KINDS.map((value) => ({
          value,
          label: t(`labels.lineItemKind.${value}`),
        }))}
        value={getLineItemKind(source)}
        onChange={changeKind}
      />
      {source === 'work' && <WorkFields category={category} />}
      {source === 'stockPart' && <StockPartFields />}
      {source === 'freeFormPart' && <FreeFormPartFields />}
    </FormSheet>
  );
}
