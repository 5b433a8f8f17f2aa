import type { Order } from './records';

/** Returns when a done order was completed, and `now` for any other. */
export function getCompletionDate(
  order: Pick<Order, 'status' | 'statusChangedAt'>,
  now: Date,
): Date {
  return order.status === 'done' && order.statusChangedAt ? new Date(order.statusChangedAt) : now;
}
