import { eq } from 'drizzle-orm';
import { difference, mapValues } from 'es-toolkit';
import type { Executor } from '../../database/connection.js';
import { workspaces } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import type { LockedWorkspace } from '../workspace/access.js';
import type { RecordWrite, Row } from './merge.js';
import { assignOrderNumbers, unassignFormerMembers } from './orders.js';
import { findExistingIds, loadRows, saveRows } from './rows.js';
import type { TableName } from './schemas.js';
import { SYNCED_TABLES, TABLE_NAMES } from './tables.js';
import { clampFutureTimestamps } from './timestamps.js';

/** The reason for each rejected write, by the id of the write. */
export type Rejections = Map<string, ApiError>;

/** Returns the row after `write`, or throws an ApiError to reject it. */
export type MergeFunction<Write> = (row: Row | undefined, write: Write, version: number) => Row;

interface ParentReference {
  field: string;
  table: TableName;
  id: string;
}

interface TableState {
  /** The rows that the batch writes, by id. */
  rows: Map<string, Row>;
  /** The ids of the other stored rows that the batch refers to as parents. */
  parentIds: Set<string>;
}

type WorkingSet = Record<TableName, TableState>;

function listParentReferences({ table, payload }: RecordWrite): ParentReference[] {
  const references: ParentReference[] = [];
  for (const [field, parentTable] of Object.entries(SYNCED_TABLES[table].parents ?? {})) {
    const id = payload[field];
    if (typeof id === 'string') references.push({ field, table: parentTable, id });
  }
  return references;
}

async function loadWorkingSet(
  transaction: Executor,
  workspaceId: string,
  writes: RecordWrite[],
): Promise<WorkingSet> {
  const workingSet = mapValues(SYNCED_TABLES, (): TableState => ({
    rows: new Map(),
    parentIds: new Set(),
  }));
  const parents = writes.flatMap(listParentReferences);

  for (const tableName of TABLE_NAMES) {
    const { table } = SYNCED_TABLES[tableName];
    const recordIds = writes
      .filter((write) => write.table === tableName)
      .map((write) => write.recordId);
    const parentIds = parents
      .filter((parent) => parent.table === tableName)
      .map((parent) => parent.id);
    const rows = await loadRows(transaction, table, workspaceId, recordIds);
    workingSet[tableName] = {
      rows: new Map(rows.map((row) => [row.id, row])),
      parentIds: await findExistingIds(
        transaction,
        table,
        workspaceId,
        difference(parentIds, recordIds),
      ),
    };
  }
  return workingSet;
}

function assertParentsExist(workingSet: WorkingSet, write: RecordWrite): void {
  for (const { field, table, id } of listParentReferences(write)) {
    const { rows, parentIds } = workingSet[table];
    if (!rows.has(id) && !parentIds.has(id)) {
      throw new ApiError('parent_not_found', `${field}: ${table} ${id} does not exist`);
    }
  }
}

/**
 * Merges `writes` in order, in memory, so the statement count does not depend on their number.
 * `workspace` must have been locked with one version reserved for each write.
 */
export async function writeBatch<Write extends RecordWrite>(
  transaction: Executor,
  workspace: LockedWorkspace,
  writes: Write[],
  mergeWrite: MergeFunction<Write>,
): Promise<Rejections> {
  const workingSet = await loadWorkingSet(transaction, workspace.id, writes);
  const clamped = clampFutureTimestamps(writes, {
    nowMs: Date.now(),
    latestTimestampMs: workspace.latestTimestampMs,
  });
  const firstVersion = workspace.version - writes.length + 1;
  const rejections: Rejections = new Map();

  for (const [index, write] of clamped.writes.entries()) {
    const { rows } = workingSet[write.table];
    try {
      assertParentsExist(workingSet, write);
      rows.set(write.recordId, mergeWrite(rows.get(write.recordId), write, firstVersion + index));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.set(write.id, error);
    }
  }

  const orderRows = [...workingSet.orders.rows.values()];
  unassignFormerMembers(orderRows, workspace);
  const lastOrderNumber = await assignOrderNumbers(transaction, workspace, orderRows, writes);

  for (const tableName of TABLE_NAMES) {
    const rows = [...workingSet[tableName].rows.values()];
    const changedRows = rows.filter((row) => row.version >= firstVersion);
    await saveRows(transaction, SYNCED_TABLES[tableName].table, workspace.id, changedRows);
  }
  await transaction
    .update(workspaces)
    .set({ lastOrderNumber, latestTimestampMs: clamped.latestTimestampMs })
    .where(eq(workspaces.id, workspace.id));
  return rejections;
}
