import type { Page } from '../../database/paging';
import {
  countPriceListItemsByCategory,
  findDiagnosticFee,
  listPriceListItems,
  listWorkSuggestions,
  type PriceListCategoryCount,
  type PriceListCriteria,
} from '../../database/repositories/priceList';
import type { ApplianceCategory } from '../../domain/enumerations';
import type { PriceListItem } from '../../domain/records';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const {
  usePriceListInfiniteQuery,
  usePriceListCategoryCountsQuery,
  useWorkSuggestionsQuery,
  useDiagnosticFeeQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    priceList: build.infiniteQuery<PriceListItem[], PriceListCriteria, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listPriceListItems(database, queryArg, pageParam),
      providesTags: ['priceListItems'],
    }),
    priceListCategoryCounts: build.query<PriceListCategoryCount[], void>({
      query: () => countPriceListItemsByCategory,
      providesTags: ['priceListItems'],
    }),
    workSuggestions: build.query<PriceListItem[], PriceListCriteria>({
      query: (criteria) => (database) => listWorkSuggestions(database, criteria),
      providesTags: ['priceListItems'],
    }),
    diagnosticFee: build.query<number | null, ApplianceCategory | null>({
      query: (category) => (database) => findDiagnosticFee(database, category),
      providesTags: ['priceListItems'],
    }),
  }),
});
