import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartRow } from '../../database/schema/parts';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useDebouncedSearchQuery } from '../../hooks/useSearchQuery';
import { usePartSuggestionsQuery } from '../../store/queries/partQueries';
import { SuggestionList } from '../lineItem/SuggestionList';
import { Field } from '../ui/form/Field';
import { SearchField } from '../ui/SearchField';

interface StockPartPickerProps {
  searchText: string;
  /** The price shown beside each part. */
  priceField: 'salePriceMinor' | 'purchasePriceMinor';
  onSearchTextChange: (searchText: string) => void;
  /** Sets the form value `partId`, with whatever else the form takes from the part. */
  onSelect: (part: PartRow) => void;
}

export function StockPartPicker({
  searchText,
  priceField,
  onSearchTextChange,
  onSelect,
}: StockPartPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const [{ value: partId }, , { setValue: setPartId }] = useField<string | null>('partId');
  const suggestionsQuery = usePartSuggestionsQuery(useDebouncedSearchQuery(searchText));
  const emptyHint = t(searchText === '' ? 'parts.empty.all.title' : 'parts.notInStock');

  function handleSearch(text: string): void {
    // The new results may not include the selected part, and a hidden selection must not be saved.
    if (partId !== null) void setPartId(null);
    onSearchTextChange(text);
  }

  return (
    <>
      <Field name="partId" hint={suggestionsQuery.data?.length === 0 ? emptyHint : undefined}>
        <SearchField
          placeholder={t('parts.search')}
          value={searchText}
          onChangeText={handleSearch}
          autoFocus
        />
      </Field>
      <SuggestionList
        query={suggestionsQuery}
        selectedId={partId}
        describeItem={(part) => ({
          subtitle: joinText(
            [
              part.sku,
              t('parts.stockLevel.sufficient', { quantity: formatQuantity(part.stockMilli) }),
            ],
            ' · ',
          ),
          value: formatMoney(part[priceField]),
        })}
        onSelect={onSelect}
      />
    </>
  );
}
