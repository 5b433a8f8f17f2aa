import type { Page } from '../../database/paging';
import { findRecord } from '../../database/recordStorage';
import {
  listParts,
  listPartSuggestions,
  type PartCriteria,
} from '../../database/repositories/parts';
import {
  countPartsByFilter,
  listPurchaseListItems,
  type PartFilterCounts,
  type PurchaseListItem,
} from '../../database/repositories/purchaseList';
import { listStockLogEntries, type StockLogEntry } from '../../database/repositories/stockLog';
import type { PartRow } from '../../database/schema/parts';
import type { SearchQuery } from '../../domain/search';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const {
  usePartQuery,
  usePartsInfiniteQuery,
  usePartFilterCountsQuery,
  usePartSuggestionsQuery,
  usePurchaseListInfiniteQuery,
  useStockLogInfiniteQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    part: build.query<PartRow | null, string>({
      query: (partId) => (database) => findRecord(database, 'parts', partId),
      providesTags: ['parts'],
    }),
    parts: build.infiniteQuery<PartRow[], PartCriteria, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listParts(database, queryArg, pageParam),
      providesTags: ['parts'],
    }),
    partFilterCounts: build.query<PartFilterCounts, SearchQuery>({
      query: (searchQuery) => (database) => countPartsByFilter(database, searchQuery),
      providesTags: ['parts', 'orders'],
    }),
    partSuggestions: build.query<PartRow[], SearchQuery>({
      query: (searchQuery) => (database) => listPartSuggestions(database, searchQuery),
      providesTags: ['parts', 'lineItems'],
    }),
    purchaseList: build.infiniteQuery<PurchaseListItem[], SearchQuery, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listPurchaseListItems(database, queryArg, pageParam),
      providesTags: ['parts', 'orders', 'appliances'],
    }),
    stockLog: build.infiniteQuery<StockLogEntry[], string, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listStockLogEntries(database, queryArg, pageParam),
      providesTags: ['stockMoves', 'lineItems', 'orders', 'clients'],
    }),
  }),
});
