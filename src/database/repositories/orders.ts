import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';

import type { OrderStatus } from '../../domain/enumerations';
import { FULL_PERCENT } from '../../domain/money';
import { createTemporaryNumber } from '../../domain/orderNumber';
import { getStatusForVisit } from '../../domain/orderStatus';
import { calculateSubtotal } from '../../domain/orderTotals';
import { listIds, type Discount, type Order, type Visit } from '../../domain/records';
import { RuleError } from '../../domain/ruleError';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import {
  deleteRecord,
  insertRecord,
  restoreRecord,
  updateRecord,
  updateRecords,
} from '../recordWrites';
import { orders } from '../schema/orders';
import { listLineItems, returnOrderPartsToStock } from './lineItems';
import { listPayments } from './payments';

type EditorFields = Pick<
  Order,
  | 'clientId'
  | 'applianceId'
  | 'address'
  | 'visitStart'
  | 'visitEnd'
  | 'fault'
  | 'errorCode'
  | 'notes'
  | 'assignedTo'
  | 'callbackOfOrderId'
>;
export type NewOrder = EditorFields & { id?: string };
export type OrderChanges = Partial<
  EditorFields & Pick<Order, 'neededPart' | 'warrantyMonths' | 'warrantyUntil'>
>;

/** What happens to the parts and payments of an order that is cancelled or deleted. */
export interface OrderCleanup {
  shouldReturnParts: boolean;
  shouldDeletePayments: boolean;
}

async function createUniqueTemporaryNumber(database: Database): Promise<string> {
  const temporaryNumber = createTemporaryNumber(database.createId());
  const orderCount = await database.orm.$count(orders, eq(orders.temporaryNumber, temporaryNumber));
  return orderCount === 0 ? temporaryNumber : createUniqueTemporaryNumber(database);
}

export function createOrder(database: Database, fields: NewOrder): Promise<Order> {
  return database.runTransaction(async (transaction) =>
    insertRecord(transaction, 'orders', {
      ...fields,
      number: null,
      temporaryNumber: await createUniqueTemporaryNumber(transaction),
      status: getStatusForVisit('new', fields.visitStart),
      statusChangedAt: transaction.clock.createTimestamp(),
      discountType: 'none',
      discountValue: 0,
      neededPart: null,
      warrantyMonths: 0,
      warrantyUntil: null,
    }),
  );
}

/** `statusChangedAt` is also the change's timestamp, so it tells what the next status must beat. */
function writeStatus(
  database: Database,
  orderId: string,
  status: OrderStatus,
  statusChangedAt: string,
): Promise<void> {
  return updateRecord(database, 'orders', orderId, { status, statusChangedAt }, statusChangedAt);
}

export function changeOrderStatus(
  database: Database,
  orderId: string,
  status: OrderStatus,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const order = await getRecord(transaction, 'orders', orderId);
    if (order.status === status) return;
    if (status === 'done' && (await listLineItems(transaction, orderId)).length === 0) {
      throw new RuleError(
        'order_has_no_line_items',
        `Order ${orderId} needs a line item for status done`,
      );
    }
    await writeStatus(
      transaction,
      orderId,
      status,
      transaction.clock.createTimestamp(order.updatedAt),
    );
  });
}

/**
 * The user did not choose this status, so it must not override one that a colleague set offline.
 * The change therefore gets the earliest timestamp that replaces the stored status.
 */
async function updateStatusForVisit(
  database: Database,
  order: Order,
  visitStart: string | null,
): Promise<void> {
  const status = getStatusForVisit(order.status, visitStart);
  if (status === order.status) return;

  const storedStatusTime = max([order.createdAt, order.statusChangedAt ?? order.createdAt]);
  await writeStatus(database, order.id, status, addMilliseconds(storedStatusTime, 1).toISOString());
}

export function updateOrder(
  database: Database,
  orderId: string,
  changes: OrderChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const order = await getRecord(transaction, 'orders', orderId);
    if (changes.visitStart !== undefined && changes.visitStart !== order.visitStart) {
      await updateStatusForVisit(transaction, order, changes.visitStart);
    }
    // An automatic status moves the stored `updatedAt` back, so the bound comes from `order`.
    const timestamp = transaction.clock.createTimestamp(order.updatedAt);
    await updateRecord(transaction, 'orders', orderId, changes, timestamp);
  });
}

/** Schedules `visit` and keeps the current visit as an earlier one. */
export function planReturnVisit(database: Database, orderId: string, visit: Visit): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { visitStart, visitEnd } = await getRecord(transaction, 'orders', orderId);
    if (visitStart !== null && visitEnd !== null) {
      await insertRecord(transaction, 'earlierVisits', { orderId, visitStart, visitEnd });
    }
    await updateRecord(transaction, 'orders', orderId, visit);
    await changeOrderStatus(transaction, orderId, 'scheduled');
  });
}

export function setOrderDiscount(
  database: Database,
  orderId: string,
  discount: Discount,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const subtotalMinor = calculateSubtotal(await listLineItems(transaction, orderId));
    const maxValue = discount.discountType === 'percent' ? FULL_PERCENT : subtotalMinor;
    if (discount.discountValue > maxValue) {
      throw new RuleError(
        'discount_exceeds_subtotal',
        `discountValue must be at most ${maxValue}, received ${discount.discountValue}`,
      );
    }
    await updateRecord(transaction, 'orders', orderId, discount);
  });
}

async function cleanUpOrder(
  database: Database,
  orderId: string,
  cleanup: OrderCleanup,
): Promise<void> {
  if (cleanup.shouldReturnParts) await returnOrderPartsToStock(database, orderId);
  if (!cleanup.shouldDeletePayments) return;
  const paymentIds = listIds(await listPayments(database, orderId));
  await updateRecords(database, 'payments', paymentIds, { deleted: true });
}

export function cancelOrder(
  database: Database,
  orderId: string,
  cleanup: OrderCleanup,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await changeOrderStatus(transaction, orderId, 'cancelled');
    await cleanUpOrder(transaction, orderId, cleanup);
  });
}

export function deleteOrder(
  database: Database,
  orderId: string,
  cleanup: OrderCleanup,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, 'orders', orderId);
    await cleanUpOrder(transaction, orderId, cleanup);
  });
}

/** A done order whose only line items went back to stock returns as in progress. */
export function restoreOrder(database: Database, orderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await restoreRecord(transaction, 'orders', orderId);
    const order = await getRecord(transaction, 'orders', orderId);
    if (order.status === 'done' && (await listLineItems(transaction, orderId)).length === 0) {
      await changeOrderStatus(transaction, orderId, 'in_progress');
    }
  });
}
