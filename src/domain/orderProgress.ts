import type { Order } from './records';

interface OrderBalance extends Pick<Order, 'status'> {
  balanceMinor: number;
}

export type BalanceState = 'due' | 'prepaid' | 'overpaid' | 'settled';

export type NextStep =
  | 'scheduleVisit'
  | 'startWork'
  | 'finishOrder'
  | 'planReturnVisit'
  | 'takePayment'
  | 'refundOverpayment'
  | 'reopenOrder'
  | 'restoreOrder';

export function getBalanceState({ status, balanceMinor }: OrderBalance): BalanceState {
  if (balanceMinor === 0) return 'settled';
  if (balanceMinor > 0) return 'due';
  return status === 'done' ? 'overpaid' : 'prepaid';
}

/** A client owes money only for an order that is done. */
export function hasDebt({ status, balanceMinor }: OrderBalance): boolean {
  return status === 'done' && balanceMinor > 0;
}

/** Returns null for an order that is done and settled. */
export function getNextStep(
  order: OrderBalance & Pick<Order, 'deleted' | 'visitStart'>,
): NextStep | null {
  if (order.deleted) return 'restoreOrder';
  switch (order.status) {
    case 'new':
    case 'scheduled':
      return order.visitStart === null ? 'scheduleVisit' : 'startWork';
    case 'in_progress':
      return 'finishOrder';
    case 'waiting_parts':
      return 'planReturnVisit';
    case 'cancelled':
      return 'reopenOrder';
    case 'done':
      if (order.balanceMinor === 0) return null;
      return order.balanceMinor > 0 ? 'takePayment' : 'refundOverpayment';
  }
}
