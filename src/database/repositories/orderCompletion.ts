import { getCompletionDate } from '../../domain/orderCompletion';
import { RuleError } from '../../domain/ruleError';
import { calculateWarranty } from '../../domain/warranty';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import { findOrderDetails, type OrderDetails } from './orderDetails';
import { changeOrderStatus, updateOrder } from './orders';
import { addPayment, type NewPayment } from './payments';

export interface OrderCompletion {
  warrantyMonths: number;
  /** An amount of 0 records no payment. */
  payment: Omit<NewPayment, 'orderId' | 'kind'>;
}

/** The warranty runs from the completion date, which an order that is already done keeps. */
export function markOrderDone(
  database: Database,
  orderId: string,
  warrantyMonths: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await changeOrderStatus(transaction, orderId, 'done');
    const order = await getRecord(transaction, 'orders', orderId);
    const completedAt = getCompletionDate(order, new Date());
    await updateOrder(transaction, orderId, calculateWarranty(completedAt, warrantyMonths));
  });
}

/** Marks the order done and records its payment atomically. Returns the snapshot to certify. */
export function finishOrder(
  database: Database,
  orderId: string,
  { warrantyMonths, payment }: OrderCompletion,
): Promise<OrderDetails> {
  return database.runTransaction(async (transaction) => {
    await markOrderDone(transaction, orderId, warrantyMonths);
    if (payment.amountMinor > 0)
      await addPayment(transaction, { ...payment, orderId, kind: 'payment' });

    const details = await findOrderDetails(transaction, orderId);
    if (!details || details.order.deleted) {
      throw new RuleError('record_deleted', `Order ${orderId} is deleted and cannot be finished`);
    }
    return details;
  });
}
