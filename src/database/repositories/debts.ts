import { and, countDistinct, desc, eq, gt, type SQL } from 'drizzle-orm';

import type { Client } from '../../domain/records';
import type { Database } from '../database';
import type { Page } from '../paging';
import { clients } from '../schema/clients';
import { orders, type OrderRow } from '../schema/orders';
import { sumOrZero } from '../sqlExpressions';

export interface DebtSummary {
  clientCount: number;
  balanceMinor: number;
}

export interface Debt {
  id: string;
  order: OrderRow;
  client: Client;
}

/** A client owes money only for an order that is done. */
export function isOrderUnpaid(): SQL | undefined {
  return and(eq(orders.status, 'done'), eq(orders.deleted, false), gt(orders.balanceMinor, 0));
}

export async function getDebtSummary({ orm }: Database): Promise<DebtSummary> {
  const [summary = { clientCount: 0, balanceMinor: 0 }] = await orm
    .select({
      clientCount: countDistinct(orders.clientId),
      balanceMinor: sumOrZero(orders.balanceMinor),
    })
    .from(orders)
    .where(isOrderUnpaid());
  return summary;
}

/** Returns a page of unpaid orders, largest balance first. */
export async function listDebts({ orm }: Database, page: Page): Promise<Debt[]> {
  return orm
    .select({ id: orders.id, order: orders, client: clients })
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .where(isOrderUnpaid())
    .orderBy(desc(orders.balanceMinor), orders.id)
    .limit(page.limit)
    .offset(page.offset);
}
