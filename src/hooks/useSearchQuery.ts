import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { parseSearchQuery, type SearchQuery } from '../domain/search';
import { useWorkspace } from './account/useWorkspace';

export const SEARCH_DEBOUNCE_MS = 120;

/** Parses the text that a `DebouncedSearchField` reports. */
export function useSearchQuery(searchText: string): SearchQuery {
  const { country } = useWorkspace();
  return useMemo(() => parseSearchQuery(searchText, country), [searchText, country]);
}

/** Parses text that changes with every key, such as a form value. */
export function useDebouncedSearchQuery(searchText: string): SearchQuery {
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  return useSearchQuery(debouncedText);
}
