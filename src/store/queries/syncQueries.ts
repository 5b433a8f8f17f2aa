import type { Page } from '../../database/paging';
import { listChangeDetails, type ChangeDetails } from '../../database/repositories/changeDetails';
import { getQueueSummary, type QueueSummary } from '../../database/repositories/pendingChanges';
import { hasOrders } from '../../database/repositories/workspaceData';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const { useQueueSummaryQuery, useUnsyncedChangesInfiniteQuery, useWorkspaceHasOrdersQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      queueSummary: build.query<QueueSummary, void>({
        query: () => getQueueSummary,
        providesTags: ['pendingChanges'],
      }),
      unsyncedChanges: build.infiniteQuery<ChangeDetails[], void, Page>({
        infiniteQueryOptions: PAGING_OPTIONS,
        query:
          ({ pageParam }) =>
          (database) =>
            listChangeDetails(database, pageParam),
        providesTags: ['pendingChanges', 'orders'],
      }),
      workspaceHasOrders: build.query<boolean, void>({
        query: () => hasOrders,
        providesTags: ['orders'],
      }),
    }),
  });
