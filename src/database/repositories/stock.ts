import { and, isNotNull, not, sql } from 'drizzle-orm';

import { toCalendarDate } from '../../domain/dates';
import { assertAmountWithinLimit } from '../../domain/money';
import { calculateLineAmount } from '../../domain/orderTotals';
import type { Fields, Part } from '../../domain/records';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import { insertRecord, updateRecord } from '../recordWrites';
import { lineItems } from '../schema/orders';
import { stockMoves } from '../schema/parts';
import { isOneOf } from '../sqlExpressions';

export interface NewPart extends Fields<Part> {
  openingStockMilli: number;
}

export interface StockReceipt {
  partId: string;
  qtyMilli: number;
  purchasePriceMinor: number;
  shouldRecordExpense: boolean;
}

export async function getStockMilli(database: Database, partId: string): Promise<number> {
  const part = await getRecord(database, 'parts', partId);
  return part.stockMilli;
}

/** Returns the time of the latest recount by part id, for the parts that have been recounted. */
export async function findLatestRecountTimes(
  database: Database,
  partIds: string[],
): Promise<Map<string, string>> {
  const rows = await database.orm
    .select({ partId: stockMoves.partId, createdAt: sql<string>`max(${stockMoves.createdAt})` })
    .from(stockMoves)
    .where(
      and(
        isOneOf(stockMoves.partId, partIds),
        isNotNull(stockMoves.countedMilli),
        not(stockMoves.deleted),
      ),
    )
    .groupBy(stockMoves.partId);
  return new Map(rows.map((row) => [row.partId, row.createdAt]));
}

/** Stock depends on the order of moves, so a new move follows every known one, whatever the clock says. */
export async function createStockTimestamp(database: Database, partIds: string[]): Promise<string> {
  if (partIds.length === 0) return database.clock.createTimestamp();
  const isOfParts = isOneOf(sql`part_id`, partIds);
  const [latestMoveTime] = await database.orm.get<[string | null]>(sql`
    select max(moved_at) from (
      select created_at as moved_at from ${stockMoves} where ${isOfParts}
      union all select created_at from ${lineItems} where ${isOfParts}
      union all select removed_at from ${lineItems} where ${isOfParts} and deleted = 1
    )`);
  return database.clock.createTimestamp(latestMoveTime);
}

export function recountStock(
  database: Database,
  partId: string,
  countedMilli: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertRecord(transaction, 'stockMoves', {
      partId,
      reason: 'adjust',
      deltaMilli: countedMilli - (await getStockMilli(transaction, partId)),
      countedMilli,
      createdAt: await createStockTimestamp(transaction, [partId]),
    });
  });
}

export function createPart(
  database: Database,
  { openingStockMilli, ...fields }: NewPart,
): Promise<Part> {
  return database.runTransaction(async (transaction) => {
    const part = await insertRecord(transaction, 'parts', fields);
    if (openingStockMilli > 0) await recountStock(transaction, part.id, openingStockMilli);
    return part;
  });
}

export function receiveStock(
  database: Database,
  { partId, qtyMilli, purchasePriceMinor, shouldRecordExpense }: StockReceipt,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const amountMinor = calculateLineAmount({ qtyMilli, unitPriceMinor: purchasePriceMinor });
    assertAmountWithinLimit(amountMinor);
    const part = await getRecord(transaction, 'parts', partId);

    await updateRecord(transaction, 'parts', partId, { purchasePriceMinor });
    await insertRecord(transaction, 'stockMoves', {
      partId,
      reason: 'purchase',
      deltaMilli: qtyMilli,
      countedMilli: null,
      createdAt: await createStockTimestamp(transaction, [partId]),
    });
    if (!shouldRecordExpense || amountMinor === 0) return;
    await insertRecord(transaction, 'expenses', {
      amountMinor,
      category: 'parts',
      note: part.name,
      orderId: null,
      spentAt: toCalendarDate(new Date()),
    });
  });
}
