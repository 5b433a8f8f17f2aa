import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewLineItemFormValues } from '../../domain/forms/lineItemForm';
import { TextField } from '../ui/form/TextField';
import { LinkButton } from '../ui/LinkButton';
import { PartCostFields } from './PartCostFields';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';

export function FreeFormPartFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<NewLineItemFormValues>();

  return (
    <>
      <TextField name="name" label={t('labels.field.name')} />
      <LinkButton
        icon="magnify"
        label={t('lineItems.pickFromStock')}
        onPress={() => setValues({ ...values, source: 'stockPart', unitCostMinor: '' })}
      />
      <QuantityAndPriceFields />
      <PartCostFields canRecordExpense />
    </>
  );
}
