import type { QueryState } from '../../components/ui/state/QueryView';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';

/** Reads the details of an order, with null for a deleted one. */
export function useExistingOrderQuery(orderId: string): QueryState<OrderDetails | null> {
  const { data, isError, refetch } = useOrderDetailsQuery(orderId);
  return { data: data?.order.deleted ? null : data, isError, refetch };
}
