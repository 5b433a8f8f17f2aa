import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { OrderNumbers } from '../../domain/orderNumber';
import { listIds, type Appliance } from '../../domain/records';
import { buildSearchText, matchesSearchText, type SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import type { Page } from '../paging';
import { appliances } from '../schema/clients';
import { orders } from '../schema/orders';
import type { PartRow } from '../schema/parts';
import { isOneOf } from '../sqlExpressions';
import { countParts, listParts, type PartCounts } from './parts';

/** The part that an order is waiting for. `id` is the order's. */
export interface NeededPart extends OrderNumbers {
  kind: 'neededPart';
  id: string;
  name: string;
  appliance: Appliance | null;
}

interface LowStockPart extends PartRow {
  kind: 'lowStockPart';
}

export type PurchaseListItem = NeededPart | LowStockPart;

export interface PartFilterCounts extends PartCounts {
  toBuy: number;
}

// `neededPart` has no folded column, so it is matched here. Few orders wait for parts at a time.
async function listWaitingOrderIds(
  database: Database,
  searchQuery: SearchQuery,
): Promise<string[]> {
  const rows = await database.orm
    .select({ id: orders.id, neededPart: orders.neededPart })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'waiting_parts'),
        eq(orders.deleted, false),
        isNotNull(orders.neededPart),
      ),
    )
    .orderBy(orders.statusChangedAt);
  return listIds(
    rows.filter((row) => matchesSearchText(buildSearchText([row.neededPart]), searchQuery)),
  );
}

async function listNeededParts(database: Database, orderIds: string[]): Promise<NeededPart[]> {
  const rows = await database.orm
    .select({
      id: orders.id,
      name: sql<string>`${orders.neededPart}`,
      number: orders.number,
      temporaryNumber: orders.temporaryNumber,
      appliance: appliances,
    })
    .from(orders)
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(isOneOf(orders.id, orderIds))
    .orderBy(orders.statusChangedAt);
  return rows.map((row) => ({ ...row, kind: 'neededPart' }));
}

/** Returns one page of the parts that orders are waiting for, followed by the low-stock parts. */
export async function listPurchaseListItems(
  database: Database,
  searchQuery: SearchQuery,
  { limit, offset }: Page,
): Promise<PurchaseListItem[]> {
  const orderIds = await listWaitingOrderIds(database, searchQuery);
  const neededParts = await listNeededParts(database, orderIds.slice(offset, offset + limit));
  const lowStockParts = await listParts(
    database,
    { searchQuery, isLowStockOnly: true },
    { limit: limit - neededParts.length, offset: Math.max(0, offset - orderIds.length) },
  );
  return [
    ...neededParts,
    ...lowStockParts.map((part): LowStockPart => ({ ...part, kind: 'lowStockPart' })),
  ];
}

export async function countPartsByFilter(
  database: Database,
  searchQuery: SearchQuery,
): Promise<PartFilterCounts> {
  const counts = await countParts(database, searchQuery);
  const orderIds = await listWaitingOrderIds(database, searchQuery);
  return { ...counts, toBuy: orderIds.length + counts.lowStock };
}
