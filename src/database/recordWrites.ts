import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

import { getChangedFields } from '../domain/changedFields';
import type { Fields, RecordByTable, SyncedRecord, SyncedTableName } from '../domain/records';
import { removeUnstorableCharacters } from '../domain/text';
import { buildBulkInsert } from './bulkInsert';
import type { Database, Transaction } from './database';
import { getRecords, storeRecords } from './recordStorage';
import { pendingChanges, type PendingChange } from './schema/device';

// Every user edit goes through this module, which stores the record and queues its pending change
// in one transaction.

export type NewRecord<Name extends SyncedTableName> = Fields<RecordByTable[Name]> &
  Partial<Pick<SyncedRecord, 'id' | 'createdAt'>>;
export type NewPendingChange = Pick<PendingChange, 'table' | 'recordId' | 'op' | 'createdAt'> & {
  payload: object;
};

function sanitizeFields<Values extends object>(fields: Values): Values {
  const textEntries = Object.entries(fields).flatMap(([key, value]) =>
    typeof value === 'string' ? [[key, removeUnstorableCharacters(value)] as const] : [],
  );
  return { ...fields, ...Object.fromEntries(textEntries) };
}

export async function queueChanges(
  transaction: Transaction,
  changes: NewPendingChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const columns = pick(getTableColumns(pendingChanges), [
    'id',
    'table',
    'recordId',
    'op',
    'payload',
    'createdAt',
  ]);
  const rows = changes.map((change) => ({ ...change, id: transaction.createId() }));
  await transaction.orm.run(buildBulkInsert(pendingChanges, columns, rows));
  transaction.markChanged('pendingChanges');
}

function buildRecord<Name extends SyncedTableName>(
  database: Database,
  newRecord: NewRecord<Name>,
  timestamp: string,
): RecordByTable[Name] {
  const metadata: SyncedRecord = {
    id: newRecord.id ?? database.createId(),
    createdAt: newRecord.createdAt ?? timestamp,
    updatedAt: timestamp,
    deleted: false,
    version: null,
  };
  // TypeScript cannot prove that a generic record's fields and metadata make up that record.
  return { ...sanitizeFields(newRecord), ...metadata } as RecordByTable[Name];
}

async function saveNewRecords<Name extends SyncedTableName>(
  transaction: Transaction,
  table: Name,
  records: RecordByTable[Name][],
): Promise<void> {
  await storeRecords(transaction, table, records);
  await queueChanges(
    transaction,
    records.map((record) => ({
      table,
      recordId: record.id,
      op: 'upsert',
      payload: omit(record, ['id', 'updatedAt', 'version']),
      createdAt: record.updatedAt,
    })),
  );
}

export function insertRecord<Name extends SyncedTableName>(
  database: Database,
  table: Name,
  newRecord: NewRecord<Name>,
): Promise<RecordByTable[Name]> {
  return database.runTransaction(async (transaction) => {
    const record = buildRecord<Name>(transaction, newRecord, transaction.clock.createTimestamp());
    await saveNewRecords(transaction, table, [record]);
    return record;
  });
}

/** Inserts any number of records in a constant number of statements. */
export function insertRecords<Name extends SyncedTableName>(
  database: Database,
  table: Name,
  newRecords: NewRecord<Name>[],
): Promise<RecordByTable[Name][]> {
  return database.runTransaction(async (transaction) => {
    const timestamp = transaction.clock.createTimestamp();
    const records = newRecords.map((newRecord) =>
      buildRecord<Name>(transaction, newRecord, timestamp),
    );
    await saveNewRecords(transaction, table, records);
    return records;
  });
}

/**
 * Queues only the `fields` that differ from the stored record. A form passes just the fields that
 * the user changed (see `getChangedFields`), so that it never reverts a colleague's edit.
 * `timestamp` decides conflicts; it defaults to the current time.
 */
export function updateRecords<Name extends SyncedTableName>(
  database: Database,
  table: Name,
  recordIds: string[],
  fields: Partial<RecordByTable[Name]>,
  timestamp?: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const records: RecordByTable[Name][] = await getRecords(transaction, table, recordIds);
    const editedRecords: RecordByTable[Name][] = [];
    const changes: NewPendingChange[] = [];
    for (const record of records) {
      const payload = getChangedFields(record, sanitizeFields(fields));
      if (Object.keys(payload).length === 0) continue;

      const updatedAt = timestamp ?? transaction.clock.createTimestamp(record.updatedAt);
      const op = payload.deleted ? 'delete' : 'upsert';
      editedRecords.push({ ...record, ...payload, updatedAt });
      changes.push({ table, recordId: record.id, op, payload, createdAt: updatedAt });
    }
    await storeRecords(transaction, table, editedRecords);
    await queueChanges(transaction, changes);
  });
}

export function updateRecord<Name extends SyncedTableName>(
  database: Database,
  table: Name,
  recordId: string,
  fields: Partial<RecordByTable[Name]>,
  timestamp?: string,
): Promise<void> {
  return updateRecords(database, table, [recordId], fields, timestamp);
}

export function deleteRecord(
  database: Database,
  table: SyncedTableName,
  recordId: string,
): Promise<void> {
  return updateRecord(database, table, recordId, { deleted: true });
}

export function restoreRecord(
  database: Database,
  table: SyncedTableName,
  recordId: string,
): Promise<void> {
  return updateRecord(database, table, recordId, { deleted: false });
}
