import { and, eq, gte, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sortBy } from 'es-toolkit/array/sortBy';

import { type Period, toInstantRange } from '../../domain/dates';
import type { Visit } from '../../domain/records';
import type { Database } from '../database';
import { appliances, clients } from '../schema/clients';
import { payments } from '../schema/finances';
import { earlierVisits, orders } from '../schema/orders';
import { sumNetPayments } from '../sqlExpressions';
import { type OrderSummary, orderSummaryColumns } from './orderSummary';

export interface CalendarCriteria {
  period: Period;
  /** Null includes every member. */
  userId: string | null;
}

export interface CalendarVisit extends Visit {
  id: string;
  isEarlierVisit: boolean;
  order: OrderSummary;
}

function matchesCriteria(
  instantColumn: SQLiteColumn,
  userColumn: SQLiteColumn,
  { period, userId }: CalendarCriteria,
): SQL | undefined {
  const { start, end } = toInstantRange(period);
  return and(
    gte(instantColumn, start),
    lt(instantColumn, end),
    userId === null ? undefined : eq(userColumn, userId),
  );
}

/** Lists visits by start time. A cancelled order keeps only the earlier visits that took place. */
export async function listCalendarVisits(
  database: Database,
  criteria: CalendarCriteria,
): Promise<CalendarVisit[]> {
  const latestRows = await database.orm
    .select({
      id: orders.id,
      visitStart: sql<string>`${orders.visitStart}`,
      visitEnd: sql<string>`coalesce(${orders.visitEnd}, ${orders.visitStart})`,
      order: orderSummaryColumns,
    })
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(
      and(
        matchesCriteria(orders.visitStart, orders.assignedTo, criteria),
        not(orders.deleted),
        ne(orders.status, 'cancelled'),
      ),
    );

  const earlierRows = await database.orm
    .select({
      id: earlierVisits.id,
      visitStart: earlierVisits.visitStart,
      visitEnd: earlierVisits.visitEnd,
      order: orderSummaryColumns,
    })
    .from(earlierVisits)
    .innerJoin(orders, eq(orders.id, earlierVisits.orderId))
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(
      and(
        matchesCriteria(earlierVisits.visitStart, orders.assignedTo, criteria),
        not(earlierVisits.deleted),
        not(orders.deleted),
      ),
    );

  return sortBy(
    [
      ...latestRows.map((row) => ({ ...row, isEarlierVisit: false })),
      ...earlierRows.map((row) => ({ ...row, isEarlierVisit: true })),
    ],
    ['visitStart'],
  );
}

/** Returns payments minus refunds, in minor units. */
export async function sumReceivedPayments(
  database: Database,
  criteria: CalendarCriteria,
): Promise<number> {
  const [row] = await database.orm
    .select({ amountMinor: sumNetPayments() })
    .from(payments)
    .where(
      and(matchesCriteria(payments.paidAt, payments.receivedBy, criteria), not(payments.deleted)),
    );
  return row?.amountMinor ?? 0;
}
