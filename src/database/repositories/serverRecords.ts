import { eq, gt } from 'drizzle-orm';
import { groupBy, keyBy, pickBy } from 'es-toolkit';

import type { RecordByTable, SyncedRecord, SyncedTableName } from '../../domain/records';
import type { Database, Transaction } from '../database';
import { refreshOrderAggregates } from '../orderAggregates';
import type { Page } from '../paging';
import { findRecord, findRecords, storeRecords } from '../recordStorage';
import type { PendingChange } from '../schema/device';
import { refreshStockAggregates } from '../stockAggregates';
import { SYNCED_TABLES } from '../syncedTables';
import { deleteChangesOfRecord, listUnsyncedEdits } from './pendingChanges';

export type VersionedRecord = SyncedRecord & { version: number };

function keepUnsyncedFields<Entity extends SyncedRecord>(
  serverRecord: Entity,
  localRecord: Entity,
  edits: PendingChange[],
): Entity {
  const editedKeys = new Set<PropertyKey>(edits.flatMap((edit) => Object.keys(edit.payload)));
  // The payload of a new order has `number: null`, but the server owns that field.
  editedKeys.delete('number');
  // The next edit has to be stamped later than both versions.
  if (localRecord.updatedAt > serverRecord.updatedAt) editedKeys.add('updatedAt');
  return { ...serverRecord, ...pickBy(localRecord, (_, key) => editedKeys.has(key)) };
}

/** Stores the server's versions. A field with an unsynced change keeps its local value. */
export async function storeServerRecords<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  serverRecords: RecordByTable[Name][],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const edits = await listUnsyncedEdits(
    transaction,
    serverRecords.map(({ id }) => id),
  );
  if (edits.length === 0) return storeRecords(transaction, tableName, serverRecords);

  const editsByRecordId = groupBy(edits, (edit) => edit.recordId);
  const localRecords = await findRecords(transaction, tableName, Object.keys(editsByRecordId));
  const localRecordsById = keyBy(localRecords, (record): string => record.id);
  const mergedRecords = serverRecords.map((record) =>
    keepUnsyncedFields(
      record,
      localRecordsById[record.id] ?? record,
      editsByRecordId[record.id] ?? [],
    ),
  );
  await storeRecords(transaction, tableName, mergedRecords);
}

/** Includes deleted records. Orders come by number, so a callback follows its original order. */
export async function listRecordsAfterVersion(
  database: Database,
  tableName: SyncedTableName,
  version: number,
  page: Page,
): Promise<VersionedRecord[]> {
  const table = SYNCED_TABLES[tableName];
  const rows = await database.orm
    .select()
    .from(table)
    .where(gt(table.version, version))
    .orderBy('number' in table ? table.number : table.id)
    .limit(page.limit)
    .offset(page.offset);
  // The condition excludes a null version, which Drizzle cannot infer.
  return rows as VersionedRecord[];
}

/** Removes a record that never reached the server, together with its pending changes. */
export function purgeLocalRecord(
  database: Database,
  tableName: SyncedTableName,
  recordId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteChangesOfRecord(transaction, recordId);
    const record = await findRecord(transaction, tableName, recordId);
    if (!record) return;

    const table = SYNCED_TABLES[tableName];
    await transaction.orm.delete(table).where(eq(table.id, recordId));
    transaction.markChanged(tableName);
    if ('orderId' in record && record.orderId)
      await refreshOrderAggregates(transaction, [record.orderId]);
    if ('partId' in record && record.partId)
      await refreshStockAggregates(transaction, [record.partId]);
  });
}
