import { startOfDay } from 'date-fns/startOfDay';
import { and, asc, count, desc, eq, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { ORDER_STATUSES, type OrderStatus } from '../../domain/enumerations';
import { ACTIVE_ORDER_STATUSES, isActiveStatus, type OrderFilter } from '../../domain/orderStatus';
import type { SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import type { Page } from '../paging';
import { appliances, clients } from '../schema/clients';
import { orders, statusRank } from '../schema/orders';
import { containsAnyOf } from '../sqlExpressions';
import { isOrderUnpaid } from './debts';
import { type OrderSummary, orderSummaryColumns } from './orderSummary';

export interface OrderListCriteria {
  filter: OrderFilter;
  searchQuery: SearchQuery;
}

export type OrderCounts = Partial<Record<OrderFilter, number>>;

export const ATTENTION_FILTERS = ['overdue', 'unscheduled', 'unpaid', 'waiting_parts'] as const;

const isNotDeleted = eq(orders.deleted, false);

/** Compares ranks, so that SQLite reads the active orders from their index, already sorted. */
function hasActiveStatus(statuses: OrderStatus[]): SQL | undefined {
  const ranks = statuses.map((status) => ACTIVE_ORDER_STATUSES.indexOf(status));
  return and(inArray(statusRank, ranks), isNotDeleted);
}

const needsVisit = hasActiveStatus(['new', 'scheduled', 'in_progress']);

function matchesFilter(filter: OrderFilter, now: Date): SQL | undefined {
  switch (filter) {
    case 'all':
      return isNotDeleted;
    case 'active':
      return hasActiveStatus(ACTIVE_ORDER_STATUSES);
    case 'overdue':
      return and(
        needsVisit,
        lt(orders.visitEnd, now.toISOString()),
        // Work that runs past its planned end is not overdue until the next day.
        or(ne(orders.status, 'in_progress'), lt(orders.visitEnd, startOfDay(now).toISOString())),
      );
    case 'unscheduled':
      return and(needsVisit, isNull(orders.visitEnd));
    case 'unpaid':
      return isOrderUnpaid();
    case 'deleted':
      // Listing every status lets SQLite use the (status, deleted) indexes.
      return and(inArray(orders.status, ORDER_STATUSES), eq(orders.deleted, true));
    case 'done':
    case 'cancelled':
      return and(eq(orders.status, filter), isNotDeleted);
    default:
      return hasActiveStatus([filter]);
  }
}

function getSortOrder(filter: OrderFilter): SQL[] {
  switch (filter) {
    case 'all':
      return [desc(orders.createdAt)];
    case 'done':
    case 'cancelled':
      return [desc(orders.statusChangedAt)];
    case 'unpaid':
      return [desc(orders.balanceMinor)];
    case 'deleted':
      // The unary plus stops SQLite from scanning a whole index in sort order to find these few rows.
      return [desc(sql`+${orders.createdAt}`)];
    default:
      return [
        statusRank,
        isNull(orders.visitStart),
        asc(orders.visitStart),
        desc(orders.createdAt),
      ];
  }
}

/** Each term has to be in the order or in its client. Needs the join with `clients`. */
function matchesSearch(database: Database, searchQuery: SearchQuery): SQL | undefined {
  const longestTerm = maxBy(searchQuery, ([spelling = '']) => spelling.length);
  const conditions = searchQuery.map((spellings) => {
    const isInClient = containsAnyOf(clients.searchText, spellings);
    const isInOrder = containsAnyOf(orders.searchText, spellings);
    if (spellings !== longestTerm && spellings !== searchQuery.at(-1))
      return or(isInOrder, isInClient);

    // These two terms tend to be the most selective, such as a street and a flat. A scan of the
    // clients for each rules out most orders before the join.
    const clientIds = database.orm.select({ id: clients.id }).from(clients).where(isInClient);
    return or(isInOrder, inArray(orders.clientId, clientIds));
  });
  return and(...conditions);
}

export function listOrders(
  database: Database,
  { filter, searchQuery }: OrderListCriteria,
  page: Page,
  now = new Date(),
): Promise<OrderSummary[]> {
  return database.orm
    .select(orderSummaryColumns)
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .leftJoin(appliances, eq(appliances.id, orders.applianceId))
    .where(and(matchesFilter(filter, now), matchesSearch(database, searchQuery)))
    .orderBy(...getSortOrder(filter))
    .limit(page.limit)
    .offset(page.offset);
}

/** Counts each status, and the filters `all`, `active` and `deleted`. */
export async function countOrdersByStatus(database: Database): Promise<OrderCounts> {
  const groups = await database.orm
    .select({ status: orders.status, deleted: orders.deleted, orderCount: count() })
    .from(orders)
    .groupBy(orders.status, orders.deleted);
  const existingGroups = groups.filter((group) => !group.deleted);
  return {
    ...Object.fromEntries(existingGroups.map((group) => [group.status, group.orderCount])),
    all: sumBy(existingGroups, (group) => group.orderCount),
    active: sumBy(existingGroups, (group) => (isActiveStatus(group.status) ? group.orderCount : 0)),
    deleted: sumBy(groups, (group) => (group.deleted ? group.orderCount : 0)),
  };
}

export async function countOrdersNeedingAttention(
  database: Database,
  now: Date,
): Promise<OrderCounts> {
  const counts: OrderCounts = {};
  for (const filter of ATTENTION_FILTERS) {
    counts[filter] = await database.orm.$count(orders, matchesFilter(filter, now));
  }
  return counts;
}
