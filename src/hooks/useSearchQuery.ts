import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { parseSearchQuery, type SearchQuery } from '../domain/search';
import { useWorkspace } from './account/useWorkspace';

const DEBOUNCE_DELAY_MS = 120;

export function useSearchQuery(searchText: string): SearchQuery {
  const { country } = useWorkspace();
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_DELAY_MS);
  return useMemo(() => parseSearchQuery(debouncedText, country), [debouncedText, country]);
}
