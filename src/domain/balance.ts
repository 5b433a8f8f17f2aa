import { clamp } from 'es-toolkit/math/clamp';

import type { Order } from './records';

export interface OrderSums extends Pick<Order, 'status' | 'deleted'> {
  totalMinor: number;
  /** Payments minus refunds. */
  paidMinor: number;
  waivedMinor: number;
}

/** A waiver cancels debt only: what exceeds the debt never becomes money owed to the client. */
export function calculateAppliedWaiver(
  order: Pick<OrderSums, 'totalMinor' | 'paidMinor' | 'waivedMinor'>,
): number {
  return clamp(order.totalMinor - order.paidMinor, 0, order.waivedMinor);
}

/** Positive while the client has to pay; negative when the order is prepaid or overpaid. */
export function calculateBalance(order: OrderSums): number {
  const unpaidMinor = order.totalMinor - order.paidMinor;
  if (unpaidMinor <= 0) return unpaidMinor;
  if (order.deleted || order.status === 'cancelled') return 0;
  return unpaidMinor - calculateAppliedWaiver(order);
}

/** Returns the part of a refund on a done order that would otherwise become the client's debt. */
export function calculateWaivedAmount(
  order: Pick<OrderSums, 'totalMinor' | 'paidMinor'>,
  refundMinor: number,
): number {
  const overpaidMinor = Math.max(0, order.paidMinor - order.totalMinor);
  return Math.max(0, refundMinor - overpaidMinor);
}
