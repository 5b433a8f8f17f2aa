import { and, eq, not, sql } from 'drizzle-orm';

import { calculateWaivedAmount } from '../../domain/balance';
import type { Fields, Order, Payment } from '../../domain/records';
import { RuleError } from '../../domain/ruleError';
import type { Database } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { getRecord } from '../recordStorage';
import { insertRecord, updateRecord } from '../recordWrites';
import { payments } from '../schema/finances';

export type NewPayment = Omit<Fields<Payment>, 'waivedMinor'>;
export type PaymentChanges = Partial<
  Pick<Payment, 'amountMinor' | 'method' | 'paidAt' | 'deleted'>
>;

const getListQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, sql.placeholder('orderId')), not(payments.deleted)))
    .orderBy(payments.paidAt, payments.createdAt)
    .prepare(),
);

export function listPayments(database: Database, orderId: string): Promise<Payment[]> {
  return getListQuery(database.orm).all({ orderId });
}

/** A merge can leave the paid amount negative, so a write that does not lower it is accepted. */
async function assertRefundsAreCovered(
  database: Database,
  orderId: string,
  previousPaidMinor: number,
): Promise<void> {
  const { paidMinor } = await getRecord(database, 'orders', orderId);
  if (paidMinor < Math.min(0, previousPaidMinor)) {
    throw new RuleError(
      'refund_exceeds_paid',
      `paidMinor of order ${orderId} would be ${paidMinor}`,
    );
  }
}

/** Records a payment or a refund. */
export function addPayment(database: Database, fields: NewPayment): Promise<Payment> {
  return database.runTransaction(async (transaction) => {
    const order = await getRecord(transaction, 'orders', fields.orderId);
    const waivedMinor =
      fields.kind === 'refund' && order.status === 'done'
        ? calculateWaivedAmount(order, fields.amountMinor)
        : 0;
    const payment = await insertRecord(transaction, 'payments', { ...fields, waivedMinor });
    await assertRefundsAreCovered(transaction, order.id, order.paidMinor);
    return payment;
  });
}

/** The refund of a prepayment waives nothing, even if it is corrected after the order is done. */
function isRefundOfDoneOrder(payment: Payment, order: Order): boolean {
  if (payment.kind !== 'refund') return false;
  if (payment.waivedMinor > 0) return true;
  return order.status === 'done' && payment.createdAt > (order.statusChangedAt ?? '');
}

export function updatePayment(
  database: Database,
  paymentId: string,
  changes: PaymentChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const payment = await getRecord(transaction, 'payments', paymentId);
    if (payment.deleted && changes.deleted === undefined) {
      throw new RuleError('record_deleted', `Payment ${paymentId} is deleted`);
    }
    const order = await getRecord(transaction, 'orders', payment.orderId);
    const amountMinor = changes.amountMinor ?? payment.amountMinor;
    const isWaiverResized =
      amountMinor !== payment.amountMinor && isRefundOfDoneOrder(payment, order);
    const waivedMinor = isWaiverResized
      ? calculateWaivedAmount(
          { ...order, paidMinor: order.paidMinor + payment.amountMinor },
          amountMinor,
        )
      : payment.waivedMinor;

    await updateRecord(transaction, 'payments', paymentId, { ...changes, waivedMinor });
    await assertRefundsAreCovered(transaction, order.id, order.paidMinor);
  });
}

export function deletePayment(database: Database, paymentId: string): Promise<void> {
  return updatePayment(database, paymentId, { deleted: true });
}

export function restorePayment(database: Database, paymentId: string): Promise<void> {
  return updatePayment(database, paymentId, { deleted: false });
}
