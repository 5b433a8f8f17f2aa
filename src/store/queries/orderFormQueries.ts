import { findRecord } from '../../database/recordStorage';
import {
  type InitialOrderForm,
  loadOrderForm,
  type OrderFormSource,
} from '../../database/repositories/orderFormValues';
import { listUnfinishedOrders } from '../../database/repositories/unfinishedOrders';
import type { Client } from '../../domain/records';
import { databaseApi } from '../databaseApi';

export const { useInitialOrderFormQuery, useHasUnfinishedOrderQuery, useOrderFormClientQuery } =
  databaseApi.injectEndpoints({
    endpoints: (build) => ({
      // No tags: a form starts from one fresh snapshot.
      initialOrderForm: build.query<InitialOrderForm | null, OrderFormSource>({
        query: (source) => (database) => loadOrderForm(database, source),
      }),
      // An old order's client may be deleted, and is still shown.
      orderFormClient: build.query<Client | null, string>({
        query: (clientId) => (database) => findRecord(database, 'clients', clientId),
        providesTags: ['clients'],
      }),
      hasUnfinishedOrder: build.query<boolean, void>({
        query: () => async (database) => (await listUnfinishedOrders(database)).length > 0,
      }),
    }),
  });
