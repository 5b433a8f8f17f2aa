import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplianceCategory } from '../../domain/enumerations';
import type { NewLineItemFormValues } from '../../domain/forms/lineItemForm';
import type { PriceListItem } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useDebouncedSearchQuery } from '../../hooks/useSearchQuery';
import { useWorkSuggestionsQuery } from '../../store/queries/priceListQueries';
import { CheckboxRow } from '../ui/CheckboxRow';
import { TextField } from '../ui/form/TextField';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';
import { SuggestionList } from './SuggestionList';

interface WorkFieldsProps {
  category: ApplianceCategory | null;
}

export function WorkFields({ category }: WorkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const { values, setValues, setFieldValue } = useFormikContext<NewLineItemFormValues>();
  // Picking a suggestion fills in the name but keeps the search, so the others stay available.
  const [searchText, setSearchText] = useState(values.name);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const suggestionsQuery = useWorkSuggestionsQuery({
    searchQuery: useDebouncedSearchQuery(searchText),
    category,
  });
  const isTypedWork = selectedId === null && values.name.trim() !== '';

  function handleNameChange(text: string): void {
    setSearchText(text);
    setSelectedId(null);
  }

  function handleSelect({ id, name, priceMinor }: PriceListItem): void {
    setSelectedId(id);
    void setValues({
      ...values,
      name,
      unitPriceMinor: formatAmountInput(priceMinor),
      shouldAddToPriceList: false,
    });
  }

  return (
    <>
      <TextField
        name="name"
        label={t('labels.field.name')}
        placeholder={t('lineItems.workPlaceholder')}
        onChangeText={handleNameChange}
      />
      <SuggestionList
        query={suggestionsQuery}
        selectedId={selectedId}
        describeItem={(item) => ({
          subtitle:
            item.category !== null && item.category !== category
              ? t(`labels.applianceCategory.${item.category}`)
              : undefined,
          value: formatMoney(item.priceMinor),
        })}
        onSelect={handleSelect}
      />
      <QuantityAndPriceFields />
      {isTypedWork && (
        <CheckboxRow
          title={t('lineItems.addToPriceList')}
          isChecked={values.shouldAddToPriceList}
          onChange={(isChecked) => setFieldValue('shouldAddToPriceList', isChecked)}
        />
      )}
    </>
  );
}
