import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import { orders } from '../../database/schema/records.js';
import type { LockedWorkspace } from '../workspace/access.js';
import type { RecordWrite, Row } from './merge.js';

type OrderStatus = (typeof orders.$inferSelect)['status'];

export const CLOSED_ORDER_STATUSES: OrderStatus[] = ['done', 'cancelled'];

/** A change made offline can name a member who has been removed since. The rest of it applies. */
export function unassignFormerMembers(orderRows: Row[], workspace: LockedWorkspace): void {
  for (const order of orderRows) {
    const isClosed = CLOSED_ORDER_STATUSES.some((status) => status === order.status);
    const isMember = workspace.members.some((member) => member.userId === order.assignedTo);
    if (!isClosed && !isMember) order.assignedTo = null;
  }
}

async function findUsedNumbers(
  transaction: Executor,
  workspaceId: string,
  numbers: number[],
): Promise<Set<number>> {
  if (numbers.length === 0) return new Set();
  const rows = await transaction
    .select({ number: orders.number })
    .from(orders)
    .where(and(eq(orders.workspaceId, workspaceId), inArray(orders.number, numbers)));
  return new Set(rows.map((row) => row.number));
}

/** Numbers the new orders among `orderRows`, and returns the highest number in the workspace. */
export async function assignOrderNumbers(
  transaction: Executor,
  workspace: LockedWorkspace,
  orderRows: Row[],
  writes: RecordWrite[],
): Promise<number> {
  const preferredNumbers = new Map<string, number>();
  for (const { recordId, preferredOrderNumber } of writes) {
    if (preferredOrderNumber) preferredNumbers.set(recordId, preferredOrderNumber);
  }
  const newOrders = orderRows.filter((order) => order.number === undefined);
  const usedNumbers = await findUsedNumbers(transaction, workspace.id, [
    ...preferredNumbers.values(),
  ]);
  let { lastOrderNumber } = workspace;

  for (const order of newOrders) {
    const number = preferredNumbers.get(order.id);
    if (number === undefined || usedNumbers.has(number)) continue;
    order.number = number;
    usedNumbers.add(number);
    lastOrderNumber = Math.max(lastOrderNumber, number);
  }
  for (const order of newOrders) {
    if (order.number !== undefined) continue;
    lastOrderNumber += 1;
    order.number = lastOrderNumber;
  }
  return lastOrderNumber;
}
