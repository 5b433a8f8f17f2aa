import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { previewLineAmount, type LineItemFormValues } from '../../domain/forms/lineItemForm';
import { RecordExpenseField } from '../part/RecordExpenseField';
import { AmountField } from '../ui/form/AmountField';

interface PartCostFieldsProps {
  canRecordExpense: boolean;
}

export function PartCostFields({ canRecordExpense }: PartCostFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<LineItemFormValues>();

  return (
    <>
      <AmountField
        name="unitCostMinor"
        label={t('lineItems.cost')}
        hint={t('lineItems.costHint')}
      />
      {canRecordExpense && (
        <RecordExpenseField
          amountMinor={previewLineAmount(values.qtyMilli, values.unitCostMinor)}
        />
      )}
    </>
  );
}
