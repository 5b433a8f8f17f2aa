import { and, desc, eq, not } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { Appliance, LineItem } from '../../domain/records';
import type { Database } from '../database';
import type { Page } from '../paging';
import { appliances } from '../schema/clients';
import { lineItems, orders, type OrderRow } from '../schema/orders';
import { isOneOf } from '../sqlExpressions';

export interface HistoryOrder extends OrderRow {
  appliance: Appliance | null;
  lineItems: LineItem[];
}

/** Returns one page of a client's orders with their work and parts, newest first. */
export async function listClientHistory(
  database: Database,
  clientId: string,
  page: Page,
): Promise<HistoryOrder[]> {
  const rows = await database.orm
    .select({ order: orders, appliance: appliances })
    .from(orders)
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(and(eq(orders.clientId, clientId), eq(orders.deleted, false)))
    .orderBy(desc(orders.createdAt))
    .limit(page.limit)
    .offset(page.offset);
  const orderIds = rows.map(({ order }) => order.id);
  const pageLineItems = await database.orm
    .select()
    .from(lineItems)
    .where(and(isOneOf(lineItems.orderId, orderIds), not(lineItems.deleted)))
    .orderBy(lineItems.createdAt, lineItems.id);
  const lineItemsByOrderId = groupBy(pageLineItems, (lineItem) => lineItem.orderId);

  return rows.map(({ order, appliance }) => ({
    ...order,
    appliance,
    lineItems: lineItemsByOrderId[order.id] ?? [],
  }));
}
