import { and, desc, eq, lt, not, type SQL } from 'drizzle-orm';

import type { Appliance, EarlierVisit, Expense, Order } from '../../domain/records';
import type { Database } from '../database';
import { findRecord } from '../recordStorage';
import { appliances } from '../schema/clients';
import { expenses } from '../schema/finances';
import { earlierVisits, orders, type OrderRow } from '../schema/orders';
import { sumOrZero } from '../sqlExpressions';
import { findOrderDetails, type OrderDetails } from './orderDetails';

export interface PreviousOrder {
  order: OrderRow;
  appliance: Appliance | null;
}

/** Everything that the order card shows. */
export interface OrderWithRelations extends OrderDetails {
  earlierVisits: EarlierVisit[];
  expenses: Expense[];
  /** The order that this one is a warranty callback of. */
  originalOrder: Order | null;
  callbackOrders: Order[];
  /** The client's latest orders before this one. */
  previousOrders: PreviousOrder[];
  /** The done orders of the same appliance before this one. */
  previousRepairCount: number;
}

const MAX_PREVIOUS_ORDER_COUNT = 5;

function isOrderOfClient(clientId: string): SQL | undefined {
  return and(eq(orders.clientId, clientId), eq(orders.deleted, false));
}

function isPreviousOrder({ clientId, createdAt }: Order): SQL | undefined {
  return and(isOrderOfClient(clientId), lt(orders.createdAt, createdAt));
}

async function listEarlierVisits(database: Database, orderId: string): Promise<EarlierVisit[]> {
  return database.orm
    .select()
    .from(earlierVisits)
    .where(and(eq(earlierVisits.orderId, orderId), not(earlierVisits.deleted)))
    .orderBy(earlierVisits.visitStart);
}

async function listExpenses(database: Database, orderId: string): Promise<Expense[]> {
  return database.orm
    .select()
    .from(expenses)
    .where(and(eq(expenses.orderId, orderId), not(expenses.deleted)))
    .orderBy(expenses.createdAt);
}

async function listCallbackOrders(database: Database, order: Order): Promise<Order[]> {
  return database.orm
    .select()
    .from(orders)
    .where(and(isOrderOfClient(order.clientId), eq(orders.callbackOfOrderId, order.id)))
    .orderBy(orders.createdAt);
}

async function listPreviousOrders(database: Database, order: Order): Promise<PreviousOrder[]> {
  return database.orm
    .select({ order: orders, appliance: appliances })
    .from(orders)
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(isPreviousOrder(order))
    .orderBy(desc(orders.createdAt))
    .limit(MAX_PREVIOUS_ORDER_COUNT);
}

async function countPreviousRepairs(database: Database, order: Order): Promise<number> {
  if (order.applianceId === null) return 0;
  // A condition on the status would make SQLite choose the status index and scan every done order.
  const [row] = await database.orm
    .select({ repairCount: sumOrZero(eq(orders.status, 'done')) })
    .from(orders)
    .where(and(isPreviousOrder(order), eq(orders.applianceId, order.applianceId)));
  return row?.repairCount ?? 0;
}

export async function findOrderWithRelations(
  database: Database,
  orderId: string,
): Promise<OrderWithRelations | null> {
  const details = await findOrderDetails(database, orderId);
  if (!details) return null;

  const { order } = details;
  return {
    ...details,
    earlierVisits: await listEarlierVisits(database, orderId),
    expenses: await listExpenses(database, orderId),
    originalOrder:
      order.callbackOfOrderId === null
        ? null
        : await findRecord(database, 'orders', order.callbackOfOrderId),
    callbackOrders: await listCallbackOrders(database, order),
    previousOrders: await listPreviousOrders(database, order),
    previousRepairCount: await countPreviousRepairs(database, order),
  };
}
