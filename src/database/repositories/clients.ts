import { and, count, eq, not, or, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array/keyBy';

import { toCalendarDate } from '../../domain/dates';
import { listIds, type Client } from '../../domain/records';
import type { SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import type { Page } from '../paging';
import { findRecord } from '../recordStorage';
import { clients } from '../schema/clients';
import { orders } from '../schema/orders';
import { containsAnyOf, isOneOf, matchesSearchQuery, sumOrZero } from '../sqlExpressions';
import { isOrderUnpaid } from './debts';

interface ClientTotals {
  orderCount: number;
  /** Payments minus refunds, on the orders in the client's history. */
  paidMinor: number;
  owedMinor: number;
  /** The last calendar date of the longest warranty that is still running. */
  warrantyUntil: string | null;
}

export interface ClientSummary extends Client, ClientTotals {}

const EMPTY_TOTALS: ClientTotals = {
  orderCount: 0,
  paidMinor: 0,
  owedMinor: 0,
  warrantyUntil: null,
};

async function summarizeClients(database: Database, records: Client[]): Promise<ClientSummary[]> {
  const isWarrantyRunning = sql`${orders.status} = 'done' and ${orders.warrantyUntil} >= ${toCalendarDate(new Date())}`;
  const rows = await database.orm
    .select({
      id: orders.clientId,
      orderCount: count(),
      paidMinor: sumOrZero(orders.paidMinor),
      owedMinor: sumOrZero(sql`iif(${isOrderUnpaid()}, ${orders.balanceMinor}, 0)`),
      warrantyUntil: sql<
        string | null
      >`max(${orders.warrantyUntil}) filter (where ${isWarrantyRunning})`,
    })
    .from(orders)
    .where(and(isOneOf(orders.clientId, listIds(records)), not(orders.deleted)))
    .groupBy(orders.clientId);
  const totalsById = keyBy(rows, (row) => row.id);
  return records.map((client) => ({ ...client, ...(totalsById[client.id] ?? EMPTY_TOTALS) }));
}

/** Returns one page of the matching clients, sorted by name. */
export async function listClients(
  database: Database,
  searchQuery: SearchQuery,
  page: Page,
): Promise<ClientSummary[]> {
  const records = await database.orm
    .select()
    .from(clients)
    .where(and(not(clients.deleted), matchesSearchQuery(clients.searchText, searchQuery)))
    .orderBy(clients.searchText, clients.deleted, clients.id)
    .limit(page.limit)
    .offset(page.offset);
  return summarizeClients(database, records);
}

/** Also finds a deleted client, to whom old orders still link. */
export async function findClientSummary(
  database: Database,
  clientId: string,
): Promise<ClientSummary | null> {
  const client = await findRecord(database, 'clients', clientId);
  if (!client) return null;
  const [summary] = await summarizeClients(database, [client]);
  return summary ?? null;
}

/** Finds a client whose first or second number is the normalized `phone`. */
export async function findClientByPhone(database: Database, phone: string): Promise<Client | null> {
  const [client] = await database.orm
    .select()
    .from(clients)
    .where(
      and(
        not(clients.deleted),
        // The search index answers this condition, so only candidate rows are read.
        containsAnyOf(clients.searchText, [phone]),
        or(eq(clients.phone, phone), eq(clients.altPhone, phone)),
      ),
    )
    .orderBy(clients.searchText)
    .limit(1);
  return client ?? null;
}
