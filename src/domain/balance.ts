import type { Order } from './records';

export interface OrderSums extends Pick<Order, 'status' | 'deleted'> {
  totalMinor: number;
  /** Payments minus refunds. */
  paidMinor: number;
  waivedMinor: number;
}

/** Positive while the client has to pay; negative when the order is prepaid or overpaid. */
export function calculateBalance(order: OrderSums): number {
  const unpaidMinor = order.totalMinor - order.paidMinor;
  if (unpaidMinor <= 0) return unpaidMinor;
  if (order.deleted || order.status === 'cancelled') return 0;
  // A waiver cancels debt only: it never turns into money owed to the client.
  return Math.max(0, unpaidMinor - order.waivedMinor);
}

/** Returns the part of a refund that would otherwise become the client's debt. */
export function calculateWaivedAmount(
  order: Pick<OrderSums, 'status' | 'totalMinor' | 'paidMinor'>,
  refundMinor: number,
): number {
  if (order.status !== 'done') return 0;
  const overpaidMinor = Math.max(0, order.paidMinor - order.totalMinor);
  return Math.max(0, refundMinor - overpaidMinor);
}
