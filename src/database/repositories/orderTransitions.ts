import type { PaymentMethod } from '../../domain/enumerations';
import { NO_DISCOUNT } from '../../domain/forms/discountForm';
import { MILLI_PER_UNIT } from '../../domain/quantity';
import { listIds } from '../../domain/records';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import { updateRecords } from '../recordWrites';
import { addLineItem, removeAllLineItems, restoreLineItems } from './lineItems';
import { markOrderDone } from './orderCompletion';
import type { OrderDetails } from './orderDetails';
import { changeOrderStatus, restoreOrder, setOrderDiscount, updateOrder } from './orders';
import { addPayment } from './payments';

export interface DiagnosticFee {
  lineItemName: string;
  feeMinor: number;
  /** Pays what is left of the fee after any prepayment. Null leaves that owed. */
  payment: { method: PaymentMethod; receivedBy: string } | null;
}

export function markOrderWaitingForParts(
  database: Database,
  orderId: string,
  neededPart: string | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateOrder(transaction, orderId, { neededPart });
    await changeOrderStatus(transaction, orderId, 'waiting_parts');
  });
}

/** Completes a refused repair: the fee replaces the quoted line items and their discount. */
export function closeOrderWithDiagnosticFee(
  database: Database,
  orderId: string,
  { lineItemName, feeMinor, payment }: DiagnosticFee,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await removeAllLineItems(transaction, orderId);
    await addLineItem(transaction, {
      orderId,
      kind: 'work',
      partId: null,
      name: lineItemName,
      qtyMilli: MILLI_PER_UNIT,
      unitPriceMinor: feeMinor,
    });
    await setOrderDiscount(transaction, orderId, NO_DISCOUNT);
    await markOrderDone(transaction, orderId, 0);

    const { balanceMinor } = await getRecord(transaction, 'orders', orderId);
    if (payment === null || balanceMinor <= 0) return;
    await addPayment(transaction, {
      ...payment,
      orderId,
      kind: 'payment',
      amountMinor: balanceMinor,
      paidAt: new Date().toISOString(),
    });
  });
}

/** Unlike `restoreOrder`, this also brings back the parts and payments that the deletion removed. */
export function undoOrderDeletion(
  database: Database,
  detailsBeforeDeletion: Pick<OrderDetails, 'order' | 'lineItems' | 'payments'>,
): Promise<void> {
  const { order, lineItems, payments } = detailsBeforeDeletion;
  return database.runTransaction(async (transaction) => {
    await restoreLineItems(transaction, listIds(lineItems));
    await updateRecords(transaction, 'payments', listIds(payments), { deleted: false });
    await restoreOrder(transaction, order.id);
  });
}
