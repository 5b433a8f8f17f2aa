import type { Page } from '../../database/paging';
import { listClientAppliances, type ClientAppliance } from '../../database/repositories/appliances';
import { listClientHistory, type HistoryOrder } from '../../database/repositories/clientHistory';
import {
  findClientByPhone,
  findClientSummary,
  listClients,
  type ClientSummary,
} from '../../database/repositories/clients';
import type { Client } from '../../domain/records';
import type { SearchQuery } from '../../domain/search';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const {
  useClientListInfiniteQuery,
  useClientSummaryQuery,
  useClientByPhoneQuery,
  useClientAppliancesQuery,
  useClientHistoryInfiniteQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    clientList: build.infiniteQuery<ClientSummary[], SearchQuery, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listClients(database, queryArg, pageParam),
      providesTags: ['clients', 'orders'],
    }),
    clientSummary: build.query<ClientSummary | null, string>({
      query: (clientId) => (database) => findClientSummary(database, clientId),
      providesTags: ['clients', 'orders'],
    }),
    clientByPhone: build.query<Client | null, string>({
      query: (phone) => (database) => findClientByPhone(database, phone),
      providesTags: ['clients'],
    }),
    clientAppliances: build.query<ClientAppliance[], string>({
      query: (clientId) => (database) => listClientAppliances(database, clientId),
      providesTags: ['appliances', 'orders'],
    }),
    clientHistory: build.infiniteQuery<HistoryOrder[], string, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listClientHistory(database, queryArg, pageParam),
      providesTags: ['orders', 'lineItems', 'appliances'],
    }),
  }),
});
