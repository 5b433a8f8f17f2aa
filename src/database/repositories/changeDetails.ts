import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import type { OrderNumbers } from '../../domain/orderNumber';
import type { RecordByTable, SyncedTableName } from '../../domain/records';
import type { Database } from '../database';
import type { Page } from '../paging';
import { findRecords } from '../recordStorage';
import type { PendingChange } from '../schema/device';
import { listUnsyncedChanges } from './pendingChanges';

/** An unsynced change with what a user knows its record by. */
export interface ChangeDetails extends PendingChange {
  /** The record's own name, or else that of its client or part. */
  recordName: string | null;
  order: OrderNumbers | null;
}

type AnyRecord = RecordByTable[SyncedTableName];

const PARENT_TABLE_NAMES = ['clients', 'orders', 'parts'] as const;

function getParentId(record: AnyRecord | undefined): string | null {
  if (!record) return null;
  if ('orderId' in record) return record.orderId;
  if ('clientId' in record) return record.clientId;
  return 'partId' in record ? record.partId : null;
}

async function findRecordsInTables(
  database: Database,
  tableNames: readonly SyncedTableName[],
  recordIds: string[],
): Promise<AnyRecord[]> {
  const recordsByTable = await Promise.all(
    tableNames.map((tableName) => findRecords(database, tableName, recordIds)),
  );
  return recordsByTable.flat();
}

export async function listChangeDetails(database: Database, page: Page): Promise<ChangeDetails[]> {
  const changes = await listUnsyncedChanges(database, page);
  const tableNames = uniq(changes.map((change) => change.table));
  const recordIds = changes.map((change) => change.recordId);
  const records = await findRecordsInTables(database, tableNames, recordIds);
  const parents = await findRecordsInTables(
    database,
    PARENT_TABLE_NAMES,
    compact(records.map(getParentId)),
  );
  const recordsById = new Map<string | null, AnyRecord>(
    [...records, ...parents].map((record) => [record.id, record]),
  );

  return changes.map((change) => {
    const record = recordsById.get(change.recordId);
    const candidates = compact([record, recordsById.get(getParentId(record))]);
    return {
      ...change,
      recordName: candidates.find((candidate) => 'name' in candidate)?.name ?? null,
      order: candidates.find((candidate) => 'number' in candidate) ?? null,
    };
  });
}
