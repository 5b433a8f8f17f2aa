import { addMonths } from 'date-fns/addMonths';

import { toCalendarDate } from './dates';
import type { Order } from './records';

export type Warranty = Pick<Order, 'warrantyMonths' | 'warrantyUntil'>;

export function calculateWarranty(completedAt: Date, warrantyMonths: number): Warranty {
  if (warrantyMonths === 0) return { warrantyMonths, warrantyUntil: null };
  return { warrantyMonths, warrantyUntil: toCalendarDate(addMonths(completedAt, warrantyMonths)) };
}

export function isUnderWarranty(
  order: Pick<Order, 'status' | 'warrantyUntil'>,
  now: Date,
): boolean {
  return (
    order.status === 'done' &&
    order.warrantyUntil !== null &&
    order.warrantyUntil >= toCalendarDate(now)
  );
}

/** A done order keeps its term, even one of 0. A reopened order keeps any term that it was given. */
export function getSuggestedWarrantyMonths(
  order: Pick<Order, 'status' | 'warrantyMonths'>,
  defaultWarrantyMonths: number,
): number {
  const hasOwnTerm = order.status === 'done' || order.warrantyMonths > 0;
  return hasOwnTerm ? order.warrantyMonths : defaultWarrantyMonths;
}
