import { and, eq } from 'drizzle-orm';

import type { OrderNumbers } from '../../domain/orderNumber';
import type { Appliance } from '../../domain/records';
import { buildSearchText, matchesSearchText, type SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import type { Page } from '../paging';
import { appliances } from '../schema/clients';
import { orders } from '../schema/orders';
import type { PartRow } from '../schema/parts';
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
async function listNeededParts(
  database: Database,
  searchQuery: SearchQuery,
): Promise<NeededPart[]> {
  const rows = await database.orm
    .select({
      id: orders.id,
      name: orders.neededPart,
      number: orders.number,
      temporaryNumber: orders.temporaryNumber,
      appliance: appliances,
    })
    .from(orders)
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(and(eq(orders.status, 'waiting_parts'), eq(orders.deleted, false)))
    .orderBy(orders.statusChangedAt);
  return rows.flatMap(({ name, ...row }) =>
    name !== null && matchesSearchText(buildSearchText([name]), searchQuery)
      ? { ...row, kind: 'neededPart', name }
      : [],
  );
}

/** Returns one page of the parts that orders are waiting for, followed by the low-stock parts. */
export async function listPurchaseListItems(
  database: Database,
  searchQuery: SearchQuery,
  { limit, offset }: Page,
): Promise<PurchaseListItem[]> {
  const allNeededParts = await listNeededParts(database, searchQuery);
  const neededParts = allNeededParts.slice(offset, offset + limit);
  const lowStockParts = await listParts(
    database,
    { searchQuery, isLowStockOnly: true },
    { limit: limit - neededParts.length, offset: Math.max(0, offset - allNeededParts.length) },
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
  const neededParts = await listNeededParts(database, searchQuery);
  return { ...counts, toBuy: neededParts.length + counts.lowStock };
}
