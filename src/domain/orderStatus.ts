import type { OrderStatus } from './enumerations';

/** In the order in which lists show them. */
export const ACTIVE_ORDER_STATUSES: OrderStatus[] = [
  'in_progress',
  'scheduled',
  'waiting_parts',
  'new',
];

/** A subset of orders that the Orders screen can list. */
export type OrderFilter =
  OrderStatus | 'active' | 'all' | 'overdue' | 'unscheduled' | 'unpaid' | 'deleted';

export function isActiveStatus(status: OrderStatus): boolean {
  return ACTIVE_ORDER_STATUSES.includes(status);
}

/** Setting a visit schedules a new order, and removing it undoes that. Other statuses are manual. */
export function getStatusForVisit(status: OrderStatus, visitStart: string | null): OrderStatus {
  if (status !== 'new' && status !== 'scheduled') return status;
  return visitStart === null ? 'new' : 'scheduled';
}
