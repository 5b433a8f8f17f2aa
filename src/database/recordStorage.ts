import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';

import { listIds, type RecordByTable, type SyncedTableName } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { buildSearchText } from '../domain/search';
import { buildBulkUpsert } from './bulkInsert';
import type { Database, Transaction } from './database';
import { refreshOrderAggregates } from './orderAggregates';
import { definePreparedQuery } from './preparedQuery';
import { isInJsonArray } from './sqlExpressions';
import { refreshStockAggregates } from './stockAggregates';
import { SYNCED_TABLES, type StoredRow } from './syncedTables';

/** What the device derives from the records of one table. */
interface Derivation<Entity> {
  getSearchValues?: (record: Entity) => (string | null)[];
  /** The order whose total or balance depends on the record. */
  getOrderId?: (record: Entity) => string;
  /** The part whose stock depends on the record. */
  getPartId?: (record: Entity) => string | null;
}

const DERIVATIONS: { [Name in SyncedTableName]?: Derivation<RecordByTable[Name]> } = {
  clients: {
    getSearchValues: (client) => [client.name, client.phone, client.altPhone, client.address],
  },
  orders: {
    // With the sign, a search for `#89` skips the phones and addresses that contain 89.
    getSearchValues: (order) => [
      order.address,
      ...compact([order.number, order.temporaryNumber]).map((number) => `#${number}`),
    ],
    getOrderId: (order) => order.id,
  },
  lineItems: {
    getOrderId: (lineItem) => lineItem.orderId,
    getPartId: (lineItem) => lineItem.partId,
  },
  payments: { getOrderId: (payment) => payment.orderId },
  parts: {
    getSearchValues: (part) => [part.name, part.sku, part.category],
    getPartId: (part) => part.id,
  },
  stockMoves: { getPartId: (move) => move.partId },
  priceListItems: { getSearchValues: (item) => [item.name] },
};

const AGGREGATE_KEYS: Partial<Record<SyncedTableName, string[]>> = {
  orders: ['totalMinor', 'paidMinor', 'balanceMinor'],
  parts: ['stockMilli', 'lastUsedAt'],
};

const RECORD_QUERIES = mapValues(SYNCED_TABLES, (table) =>
  definePreparedQuery((orm) =>
    orm
      .select()
      .from(table)
      .where(isInJsonArray(table.id, sql.placeholder('recordIds')))
      .prepare(),
  ),
);

/**
 * Writes whole records, edited or pulled, and brings the derived columns up to date. It queues
 * nothing: user edits go through `recordWrites`.
 */
export async function storeRecords<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  records: RecordByTable[Name][],
): Promise<void> {
  if (records.length === 0) return;
  const { getSearchValues, getOrderId, getPartId }: Derivation<RecordByTable[Name]> =
    DERIVATIONS[tableName] ?? {};
  const table = SYNCED_TABLES[tableName];
  const columns: Record<string, SQLiteColumn> = getTableColumns(table);
  const rows = getSearchValues
    ? records.map((record) => ({ ...record, searchText: buildSearchText(getSearchValues(record)) }))
    : records;

  await transaction.orm.run(
    buildBulkUpsert(table, omit(columns, AGGREGATE_KEYS[tableName] ?? []), rows),
  );
  transaction.markChanged(tableName);
  if (getOrderId) await refreshOrderAggregates(transaction, records.map(getOrderId));
  if (getPartId) await refreshStockAggregates(transaction, compact(records.map(getPartId)));
}

/** Returns the records that exist, deleted ones included, in no particular order. */
export async function findRecords<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  recordIds: string[],
): Promise<StoredRow<Name>[]> {
  const query = RECORD_QUERIES[tableName](database.orm);
  const rows = await query.all({ recordIds: JSON.stringify(recordIds) });
  // Drizzle cannot narrow the row type by a generic table name.
  return rows as StoredRow<Name>[];
}

export async function findRecord<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  recordId: string,
): Promise<StoredRow<Name> | null> {
  const [record] = await findRecords(database, tableName, [recordId]);
  return record ?? null;
}

function createMissingRecordError(tableName: SyncedTableName, recordId: string): RuleError {
  return new RuleError('record_deleted', `${tableName} has no record with id ${recordId}`);
}

/** Like `findRecord`, but throws when the record is absent. */
export async function getRecord<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  recordId: string,
): Promise<StoredRow<Name>> {
  const record = await findRecord(database, tableName, recordId);
  if (!record) throw createMissingRecordError(tableName, recordId);
  return record;
}

/** Like `findRecords`, but throws when a record is absent. */
export async function getRecords<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  recordIds: string[],
): Promise<StoredRow<Name>[]> {
  const records = await findRecords(database, tableName, recordIds);
  const [missingId] = difference(recordIds, listIds(records));
  if (missingId !== undefined) throw createMissingRecordError(tableName, missingId);
  return records;
}
