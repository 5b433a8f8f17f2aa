import { and, desc, eq, ne, not, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';

import type { ApplianceCategory } from '../../domain/enumerations';
import { normalizeBrand } from '../../domain/errorCode/brand';
import type { Order } from '../../domain/records';
import {
  rankCommonFixes,
  selectSimilarRepairs,
  type CommonFix,
  type RepairCandidate,
  type RepairTraits,
  type UsedItem,
} from '../../domain/repairHistory';
import type { Database } from '../database';
import { appliances } from '../schema/clients';
import { lineItems, orders } from '../schema/orders';
import { parts } from '../schema/parts';
import { isOneOf } from '../sqlExpressions';

const MAX_LISTED_ORDER_COUNT = 5;

export interface RepairHistoryFilter extends RepairTraits {
  /** The order being repaired, which is not a part of its own history. */
  orderId: string;
  category: ApplianceCategory;
  brand: string;
}

export interface RepairHistory {
  repairCount: number;
  /** The closest matches among those repairs, newest first. */
  orders: Order[];
  work: CommonFix[];
  parts: CommonFix[];
}

/** SQLite folds only ASCII and knows no transliteration, so spellings are compared here. */
async function listBrandSpellings(
  database: Database,
  { category, brand }: RepairHistoryFilter,
): Promise<string[]> {
  const rows = await database.orm
    .selectDistinct({ brand: appliances.brand })
    .from(appliances)
    .where(eq(appliances.category, category));
  const normalizedBrand = normalizeBrand(brand);
  return compact(rows.map((row) => row.brand)).filter(
    (spelling) => normalizeBrand(spelling) === normalizedBrand,
  );
}

async function listCandidates(
  database: Database,
  filter: RepairHistoryFilter,
): Promise<RepairCandidate[]> {
  const brandSpellings = await listBrandSpellings(database, filter);
  return database.orm
    .select({ orderId: orders.id, errorCode: orders.errorCode, model: appliances.model })
    .from(appliances)
    .innerJoin(orders, eq(orders.applianceId, appliances.id))
    .where(
      and(
        eq(appliances.category, filter.category),
        isOneOf(appliances.brand, brandSpellings),
        // The unary plus keeps SQLite off the status indexes: nearly every order is done.
        eq(sql`+${orders.status}`, 'done'),
        not(orders.deleted),
        ne(orders.id, filter.orderId),
      ),
    )
    .orderBy(desc(orders.statusChangedAt));
}

function listUsedItems(database: Database, orderIds: string[]): Promise<UsedItem[]> {
  return database.orm
    .select({
      orderId: lineItems.orderId,
      kind: lineItems.kind,
      partId: parts.id,
      name: sql<string>`coalesce(${parts.name}, ${lineItems.name})`,
      stockMilli: parts.stockMilli,
    })
    .from(lineItems)
    .leftJoin(parts, and(eq(parts.id, lineItems.partId), not(parts.deleted)))
    .where(and(isOneOf(lineItems.orderId, orderIds), not(lineItems.deleted)))
    .orderBy(desc(lineItems.createdAt));
}

/** Summarizes the done orders of the same brand and category that share the code or the model. */
export async function getRepairHistory(
  database: Database,
  filter: RepairHistoryFilter,
): Promise<RepairHistory> {
  const repairs = selectSimilarRepairs(await listCandidates(database, filter), filter);
  const orderIds = repairs.map((repair) => repair.orderId);
  const usedItems = await listUsedItems(database, orderIds);
  return {
    repairCount: repairs.length,
    orders: await database.orm
      .select()
      .from(orders)
      .where(isOneOf(orders.id, orderIds.slice(0, MAX_LISTED_ORDER_COUNT)))
      .orderBy(desc(orders.statusChangedAt)),
    work: rankCommonFixes(repairs, usedItems, 'work'),
    parts: rankCommonFixes(repairs, usedItems, 'part'),
  };
}
