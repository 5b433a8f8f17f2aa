import { notInArray } from 'drizzle-orm';

import type { Database, Transaction } from '../database';
import { aiMessages, localValues, pendingChanges } from '../schema/device';
import { orders } from '../schema/orders';
import { SYNCED_TABLE_NAMES, SYNCED_TABLES } from '../syncedTables';
import { PREFERENCES_KEY } from './preferences';
import { CLOCK_OFFSET_KEY } from './syncCheckpoint';

/** These values describe the device and hold nothing of a workspace. */
const RETAINED_KEYS = [PREFERENCES_KEY, CLOCK_OFFSET_KEY];

export async function hasOrders(database: Database): Promise<boolean> {
  const rows = await database.orm.select({ id: orders.id }).from(orders).limit(1);
  return rows.length > 0;
}

/** Deletes all records, pending changes, assistant messages and drafts. */
export async function deleteWorkspaceData(transaction: Transaction): Promise<void> {
  const tables = { ...SYNCED_TABLES, pendingChanges, aiMessages };
  for (const tableName of [...SYNCED_TABLE_NAMES, 'pendingChanges', 'aiMessages'] as const) {
    await transaction.orm.delete(tables[tableName]);
    transaction.markChanged(tableName);
  }
  await transaction.orm.delete(localValues).where(notInArray(localValues.key, RETAINED_KEYS));
}
