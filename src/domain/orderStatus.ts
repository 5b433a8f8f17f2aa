import type { OrderStatus } from './enumerations';

export const ACTIVE_ORDER_STATUSES: OrderStatus[] = [
  'new',
  'scheduled',
  'in_progress',
  'waiting_parts',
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
