import { memo, type ReactElement, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '../../hooks/useSearchQuery';
import { SearchField, type SearchFieldProps } from './SearchField';

/** Calls `onChangeText` only after a pause, so that a key does not render the parent's list. */
export const DebouncedSearchField = memo(function DebouncedSearchField({
  value,
  onChangeText,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const [pendingText, setPendingText] = useState<string | null>(null);
  const reportText = useDebouncedCallback((text: string) => {
    onChangeText(text);
    setPendingText(null);
  }, SEARCH_DEBOUNCE_MS);

  function handleChangeText(text: string): void {
    setPendingText(text);
    reportText(text);
  }

  return (
    <SearchField {...fieldProps} value={pendingText ?? value} onChangeText={handleChangeText} />
  );
});
