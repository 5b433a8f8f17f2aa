import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { ACTIVE_ORDER_STATUSES } from '../../domain/orderStatus';
import type { Database } from '../database';
import { clients } from '../schema/clients';
import { orders } from '../schema/orders';

export interface UpcomingVisit {
  orderId: string;
  visitStart: string;
  clientName: string;
  address: string;
  fault: string;
}

// iOS keeps at most 64 scheduled notifications of an app.
const MAX_VISIT_COUNT = 60;

/** Returns the earliest visits of `userId`'s open orders that start later than `startsAfter`. */
export function listUpcomingVisits(
  database: Database,
  userId: string,
  startsAfter: string,
): Promise<UpcomingVisit[]> {
  return database.orm
    .select({
      orderId: orders.id,
      visitStart: sql<string>`${orders.visitStart}`,
      clientName: clients.name,
      address: orders.address,
      fault: orders.fault,
    })
    .from(orders)
    .innerJoin(clients, eq(clients.id, orders.clientId))
    .where(
      and(
        gt(orders.visitStart, startsAfter),
        eq(orders.assignedTo, userId),
        eq(orders.deleted, false),
        inArray(orders.status, ACTIVE_ORDER_STATUSES),
      ),
    )
    .orderBy(orders.visitStart)
    .limit(MAX_VISIT_COUNT);
}
