import { and, desc, eq, not, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { StockMoveReason } from '../../domain/enumerations';
import type { OrderNumbers } from '../../domain/orderNumber';
import type { Database } from '../database';
import type { Page } from '../paging';
import { clients } from '../schema/clients';
import { lineItems, orders } from '../schema/orders';
import { stockMoves } from '../schema/parts';

export interface StockLogEntry {
  id: string;
  reason: StockMoveReason;
  deltaMilli: number;
  countedMilli: number | null;
  movedAt: string;
  /** The order of a `used` or `return` move. */
  order: (OrderNumbers & { id: string }) | null;
  clientName: string | null;
}

/** Returns the stored moves of a part and those derived from its line items, newest first. */
export async function listStockLogEntries(
  database: Database,
  partId: string,
  page: Page,
): Promise<StockLogEntry[]> {
  const storedMoves = database.orm
    .select({
      id: sql<string>`${stockMoves.id}`.as('move_id'),
      reason: sql<StockMoveReason>`${stockMoves.reason}`.as('reason'),
      deltaMilli: stockMoves.deltaMilli,
      countedMilli: stockMoves.countedMilli,
      movedAt: sql<string>`${stockMoves.createdAt}`.as('moved_at'),
      orderId: sql<string | null>`null`.as('order_id'),
    })
    .from(stockMoves)
    .where(and(eq(stockMoves.partId, partId), not(stockMoves.deleted)));

  const usedMoves = database.orm
    .select({
      id: sql<string>`${lineItems.id} || ':used'`,
      reason: sql<StockMoveReason>`'used'`,
      deltaMilli: sql<number>`-${lineItems.qtyMilli}`,
      countedMilli: sql<null>`null`,
      movedAt: lineItems.createdAt,
      orderId: lineItems.orderId,
    })
    .from(lineItems)
    .where(eq(lineItems.partId, partId));

  const returnMoves = database.orm
    .select({
      id: sql<string>`${lineItems.id} || ':return'`,
      reason: sql<StockMoveReason>`'return'`,
      deltaMilli: lineItems.qtyMilli,
      countedMilli: sql<null>`null`,
      movedAt: sql<string>`coalesce(${lineItems.removedAt}, ${lineItems.updatedAt})`,
      orderId: lineItems.orderId,
    })
    .from(lineItems)
    .where(and(eq(lineItems.partId, partId), eq(lineItems.deleted, true)));

  // The page is cut before the joins, so that they run only for its rows.
  const moves = unionAll(storedMoves, usedMoves, returnMoves)
    .orderBy(sql`moved_at desc, move_id desc`)
    .limit(page.limit)
    .offset(page.offset)
    .as('moves');

  return database.orm
    .select({
      id: moves.id,
      reason: moves.reason,
      deltaMilli: moves.deltaMilli,
      countedMilli: moves.countedMilli,
      movedAt: moves.movedAt,
      order: { id: orders.id, number: orders.number, temporaryNumber: orders.temporaryNumber },
      clientName: clients.name,
    })
    .from(moves)
    .leftJoin(orders, eq(orders.id, moves.orderId))
    .leftJoin(clients, eq(clients.id, orders.clientId))
    .orderBy(desc(moves.movedAt), desc(moves.id));
}
