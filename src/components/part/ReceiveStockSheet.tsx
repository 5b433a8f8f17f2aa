import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { receiveStock } from '../../database/repositories/stock';
import type { PartRow } from '../../database/schema/parts';
import { previewLineAmount } from '../../domain/forms/lineItemForm';
import { stockReceiptSchema } from '../../domain/forms/partForms';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../ui/form/AmountField';
import { FieldRow } from '../ui/form/FieldRow';
import { FormSheet } from '../ui/form/FormSheet';
import { QuantityField } from '../ui/form/QuantityField';
import { LinkButton } from '../ui/LinkButton';
import { RecordExpenseField } from './RecordExpenseField';
import { StockPartPicker } from './StockPartPicker';

interface ReceiveStockSheetProps {
  /** Without it the user picks the part in the sheet. */
  part?: PartRow;
  onClose: () => void;
}

export function ReceiveStockSheet({ part, onClose }: ReceiveStockSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { formatAmountInput, formatQuantity } = useFormat();
  const { showToast } = useToast();
  const [searchText, setSearchText] = useState('');

  const form = useForm({
    initialValues: {
      partId: part?.id ?? null,
      qtyMilli: '1',
      purchasePriceMinor: part ? formatAmountInput(part.purchasePriceMinor) : '',
      shouldRecordExpense: true,
    },
    schema: stockReceiptSchema,
    onSubmit: async (receipt) => {
      await receiveStock(database, receipt);
      onClose();
      showToast(t('parts.receive.saved'));
    },
  });

  function handleSelect({ id, purchasePriceMinor }: PartRow): void {
    void form.setValues({
      ...form.values,
      partId: id,
      purchasePriceMinor: formatAmountInput(purchasePriceMinor),
    });
  }

  function openPartEditor(): void {
    onClose();
    navigation.navigate('PartEditor', { initialName: searchText.trim() });
  }

  return (
    <FormSheet
      form={form}
      title={t('parts.receive.title')}
      subtitle={
        part &&
        t('parts.nameWithStock', { name: part.name, quantity: formatQuantity(part.stockMilli) })
      }
      submitLabel={t('parts.receive.submit')}
      onClose={onClose}
    >
      {!part && (
        <>
          <StockPartPicker
            searchText={searchText}
            priceField="purchasePriceMinor"
            onSearchTextChange={setSearchText}
            onSelect={handleSelect}
          />
          {form.values.partId === null && (
            <LinkButton icon="plus" label={t('parts.new')} onPress={openPartEditor} />
          )}
        </>
      )}
      <FieldRow>
        <QuantityField name="qtyMilli" label={t('lineItems.quantity')} />
        <AmountField name="purchasePriceMinor" label={t('parts.receive.unitPrice')} />
      </FieldRow>
      <RecordExpenseField
        amountMinor={previewLineAmount(form.values.qtyMilli, form.values.purchasePriceMinor)}
      />
    </FormSheet>
  );
}
