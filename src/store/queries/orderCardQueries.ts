import {
  findOrderWithRelations,
  type OrderWithRelations,
} from '../../database/repositories/orderRelations';
import { databaseApi } from '../databaseApi';

export const { useOrderWithRelationsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    orderWithRelations: build.query<OrderWithRelations | null, string>({
      query: (orderId) => (database) => findOrderWithRelations(database, orderId),
      providesTags: [
        'orders',
        'clients',
        'appliances',
        'lineItems',
        'payments',
        'earlierVisits',
        'expenses',
      ],
    }),
  }),
});
