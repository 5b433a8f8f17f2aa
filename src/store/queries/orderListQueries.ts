import type { Page } from '../../database/paging';
import {
  countOrdersByStatus,
  countOrdersNeedingAttention,
  listOrders,
  type OrderCounts,
  type OrderListCriteria,
} from '../../database/repositories/orderList';
import type { OrderSummary } from '../../database/repositories/orderSummary';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const { useOrderListInfiniteQuery, useOrderStatusCountsQuery, useAttentionCountsQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      orderList: build.infiniteQuery<OrderSummary[], OrderListCriteria, Page>({
        infiniteQueryOptions: PAGING_OPTIONS,
        query:
          ({ queryArg, pageParam }) =>
          (database) =>
            listOrders(database, queryArg, pageParam),
        providesTags: ['orders', 'clients', 'appliances'],
      }),
      orderStatusCounts: build.query<OrderCounts, void>({
        query: () => countOrdersByStatus,
        providesTags: ['orders'],
      }),
      attentionCounts: build.query<OrderCounts, string>({
        query: (now) => (database) => countOrdersNeedingAttention(database, new Date(now)),
        providesTags: ['orders'],
      }),
    }),
  });
