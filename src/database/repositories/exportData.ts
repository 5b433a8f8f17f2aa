import { and, eq, gte, inArray, lt, not, or, type SQL } from 'drizzle-orm';

import { toInstantRange, type Period } from '../../domain/dates';
import type { ImportedRecord } from '../../domain/import/importedRecords';
import type { OrderNumbers } from '../../domain/orderNumber';
import type { Appliance, Expense, LineItem, Payment } from '../../domain/records';
import type { Database } from '../database';
import { appliances, clients } from '../schema/clients';
import { expenses, payments } from '../schema/finances';
import { lineItems, orders, type OrderRow } from '../schema/orders';
import { isExpenseInPeriod, isPaymentInRange } from './financeReport';
import { listStoredRecords } from './importedRecords';

/** Null while the client has not been pulled. */
export interface ClientReference {
  clientName: string | null;
  clientPhone: string | null;
}

/** Orders and money: what happened over time. */
export interface LedgerData {
  orders: (ClientReference & { order: OrderRow; appliance: Appliance | null })[];
  lineItems: (OrderNumbers & { lineItem: LineItem })[];
  payments: (OrderNumbers & ClientReference & { payment: Payment })[];
  expenses: (OrderNumbers & { expense: Expense })[];
}

/** The records that orders refer to, as they are now. */
export interface ReferenceData {
  clients: ImportedRecord<'clients'>[];
  appliances: (ClientReference & { appliance: Appliance })[];
  parts: ImportedRecord<'parts'>[];
  priceList: ImportedRecord<'priceList'>[];
}

const ORDER_NUMBERS = { number: orders.number, temporaryNumber: orders.temporaryNumber };
const CLIENT_REFERENCE = { clientName: clients.name, clientPhone: clients.phone };

/** An order belongs to a period in which it was created, completed or paid for. */
function isOrderInPeriod({ orm }: Database, period: Period): SQL | undefined {
  const { start, end } = toInstantRange(period);
  return or(
    and(gte(orders.createdAt, start), lt(orders.createdAt, end)),
    and(
      eq(orders.status, 'done'),
      gte(orders.statusChangedAt, start),
      lt(orders.statusChangedAt, end),
    ),
    inArray(
      orders.id,
      orm.select({ id: payments.orderId }).from(payments).where(isPaymentInRange(start, end)),
    ),
  );
}

/** Reads one snapshot of `period`, or of all time when it is null. */
export function readLedgerData(database: Database, period: Period | null): Promise<LedgerData> {
  const range = period && toInstantRange(period);
  const orderCondition = and(
    not(orders.deleted),
    period ? isOrderInPeriod(database, period) : undefined,
  );

  return database.runTransaction(async ({ orm }) => ({
    orders: await orm
      .select({ order: orders, appliance: appliances, ...CLIENT_REFERENCE })
      .from(orders)
      .leftJoin(clients, eq(clients.id, orders.clientId))
      .leftJoin(appliances, eq(appliances.id, orders.applianceId))
      .where(orderCondition)
      .orderBy(orders.createdAt),
    lineItems: await orm
      .select({ lineItem: lineItems, ...ORDER_NUMBERS })
      .from(orders)
      .innerJoin(lineItems, eq(lineItems.orderId, orders.id))
      .where(and(orderCondition, not(lineItems.deleted)))
      .orderBy(orders.createdAt, lineItems.createdAt, lineItems.id),
    // The payments of a deleted order stay in income, so they are exported too.
    payments: await orm
      .select({ payment: payments, ...ORDER_NUMBERS, ...CLIENT_REFERENCE })
      .from(payments)
      .leftJoin(orders, eq(orders.id, payments.orderId))
      .leftJoin(clients, eq(clients.id, orders.clientId))
      .where(range ? isPaymentInRange(range.start, range.end) : not(payments.deleted))
      .orderBy(payments.paidAt),
    expenses: await orm
      .select({ expense: expenses, ...ORDER_NUMBERS })
      .from(expenses)
      .leftJoin(orders, eq(orders.id, expenses.orderId))
      .where(period ? isExpenseInPeriod(period.firstDate, period.lastDate) : not(expenses.deleted))
      .orderBy(expenses.spentAt, expenses.createdAt),
  }));
}

export function readReferenceData(database: Database): Promise<ReferenceData> {
  return database.runTransaction(async (transaction) => ({
    clients: await listStoredRecords(transaction, 'clients'),
    appliances: await transaction.orm
      .select({ appliance: appliances, ...CLIENT_REFERENCE })
      .from(clients)
      .innerJoin(appliances, eq(appliances.clientId, clients.id))
      .where(and(not(clients.deleted), not(appliances.deleted)))
      .orderBy(clients.searchText, appliances.createdAt),
    parts: await listStoredRecords(transaction, 'parts'),
    priceList: await listStoredRecords(transaction, 'priceList'),
  }));
}
