import { findOrderDetails, type OrderDetails } from '../../database/repositories/orderDetails';
import { databaseApi } from '../databaseApi';

export const { useOrderDetailsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    orderDetails: build.query<OrderDetails | null, string>({
      query: (orderId) => (database) => findOrderDetails(database, orderId),
      providesTags: ['orders', 'clients', 'appliances', 'lineItems', 'payments'],
    }),
  }),
});
