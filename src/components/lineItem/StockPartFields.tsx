import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewLineItemFormValues } from '../../domain/forms/lineItemForm';
import type { Part } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { StockPartPicker } from '../part/StockPartPicker';
import { LinkButton } from '../ui/LinkButton';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';
import { StockShortageNotice } from './StockShortageNotice';

export function StockPartFields(): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  const { values, setValues } = useFormikContext<NewLineItemFormValues>();
  const [searchText, setSearchText] = useState(values.name);
  const typedName = searchText.trim();

  function handleSelect({ id, name, salePriceMinor }: Part): void {
    void setValues({
      ...values,
      partId: id,
      name,
      unitPriceMinor: formatAmountInput(salePriceMinor),
    });
  }

  return (
    <>
      <StockPartPicker
        searchText={searchText}
        priceField="salePriceMinor"
        onSearchTextChange={setSearchText}
        onSelect={handleSelect}
      />
      {values.partId === null && (
        <LinkButton
          icon="plus"
          label={
            typedName
              ? t('lineItems.useWithoutStock', { name: typedName })
              : t('lineItems.addWithoutStock')
          }
          onPress={() =>
            setValues({ ...values, source: 'freeFormPart', partId: null, name: typedName })
          }
        />
      )}
      <QuantityAndPriceFields />
      {values.partId !== null && <StockShortageNotice partId={values.partId} />}
    </>
  );
}
