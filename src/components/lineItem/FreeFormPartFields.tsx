import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { previewLineAmount, type NewLineItemFormValues } from '../../domain/forms/lineItemForm';
import { RecordExpenseField } from '../part/RecordExpenseField';
import { AmountField } from '../ui/form/AmountField';
import { TextField } from '../ui/form/TextField';
import { LinkButton } from '../ui/LinkButton';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';

export function FreeFormPartFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<NewLineItemFormValues>();

  return (
    <>
      <TextField name="name" label={t('lineItems.name')} />
      <LinkButton
        icon="magnify"
        label={t('lineItems.pickFromStock')}
        onPress={() => setValues({ ...values, source: 'stockPart', unitCostMinor: '' })}
      />
      <QuantityAndPriceFields />
      <AmountField
        name="unitCostMinor"
        label={t('lineItems.cost')}
        hint={t('lineItems.costHint')}
      />
      <RecordExpenseField amountMinor={previewLineAmount(values.qtyMilli, values.unitCostMinor)} />
    </>
  );
}
