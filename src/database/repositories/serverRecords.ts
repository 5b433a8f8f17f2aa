import { eq, gt, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { partition } from 'es-toolkit/array/partition';
import { pickBy } from 'es-toolkit/object/pickBy';

import { getChangedFields } from '../../domain/changedFields';
import {
  listIds,
  type RecordByTable,
  type SyncedRecord,
  type SyncedTableName,
} from '../../domain/records';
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

/** Marks no table as changed, because no screen shows a version. */
async function storeVersions(
  transaction: Transaction,
  tableName: SyncedTableName,
  records: SyncedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const table = SYNCED_TABLES[tableName];
  const versions = records.map(({ id, version }) => [id, version]);
  await transaction.orm
    .update(table)
    .set({ version: sql`value ->> 1` })
    .from(sql`json_each(${JSON.stringify(versions)})`)
    .where(eq(table.id, sql`value ->> 0`));
}

function differsOnlyInVersion(record: SyncedRecord, localRecord?: SyncedRecord): boolean {
  if (!localRecord) return false;
  return Object.keys(getChangedFields(localRecord, record)).every((key) => key === 'version');
}

/** Stores the server's versions. A field with an unsynced change keeps its local value. */
export async function storeServerRecords<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  serverRecords: RecordByTable[Name][],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const recordIds = listIds(serverRecords);
  const localRecords = await findRecords(transaction, tableName, recordIds);
  if (localRecords.length === 0) return storeRecords(transaction, tableName, serverRecords);

  const localRecordsById = keyBy(localRecords, (record): string => record.id);
  const edits = await listUnsyncedEdits(transaction, recordIds);
  const editsByRecordId = groupBy(edits, (edit) => edit.recordId);
  const mergedRecords = serverRecords.map((record) => {
    const localRecord = localRecordsById[record.id];
    const recordEdits = editsByRecordId[record.id];
    return localRecord && recordEdits
      ? keepUnsyncedFields(record, localRecord, recordEdits)
      : record;
  });

  // Each pushed change comes back in the next pull, usually with nothing new but its version.
  const [unchangedRecords, changedRecords] = partition(mergedRecords, (record) =>
    differsOnlyInVersion(record, localRecordsById[record.id]),
  );
  await storeVersions(transaction, tableName, unchangedRecords);
  await storeRecords(transaction, tableName, changedRecords);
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
