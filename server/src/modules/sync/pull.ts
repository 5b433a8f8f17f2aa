import { and, eq } from 'drizzle-orm';
import { getSingleRow, type Database, type Executor } from '../../database/connection.js';
import { workspaces, type WorkspaceRow } from '../../database/schema/workspaces.js';
import { ApiError } from '../../errors.js';
import { getWorkspace } from '../workspace/service.js';
import { assertCursorNotAhead, formatCursor, type Cursor } from './cursor.js';
import { countChangedRecords, readPage, type SerializedRecords } from './page.js';
import { buildRecordJson } from './rows.js';
import type { PullResponse, TableName } from './schemas.js';
import { SYNCED_TABLES, TABLE_NAMES } from './tables.js';

const SNAPSHOT_OPTIONS = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

export interface PullResult extends Omit<PullResponse, 'records' | 'serverTime'> {
  records: SerializedRecords;
}

function getWorkspaceRow(database: Executor, workspaceId: string): Promise<WorkspaceRow> {
  return database
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, workspaceId))
    .then(getSingleRow);
}

function createEmptyResult(cursor: Cursor): PullResult {
  return { records: {}, cursor: formatCursor(cursor), hasMore: false, remainingCount: 0 };
}

async function createRestoreResult(
  snapshot: Executor,
  workspace: WorkspaceRow,
  cursor: Cursor,
): Promise<PullResult> {
  // A device from any other epoch shares no known version with the backup, so it sends everything.
  const backupVersion = cursor.epoch === workspace.backupEpoch ? workspace.backupVersion : 0;
  return {
    ...createEmptyResult(cursor),
    workspace: await getWorkspace(snapshot, workspace.id),
    restore: { backupVersion },
  };
}

async function createPageResult(
  snapshot: Executor,
  workspace: WorkspaceRow,
  cursor: Cursor,
  pageSize: number,
): Promise<PullResult> {
  assertCursorNotAhead(cursor, workspace.version);
  const { records, recordCount, lastVersion } = await readPage(
    snapshot,
    workspace,
    cursor.version,
    pageSize,
  );
  const hasMore = lastVersion < workspace.version;

  let remainingCount = hasMore ? cursor.remainingCount - recordCount : 0;
  if (hasMore && remainingCount <= 0) {
    remainingCount = await countChangedRecords(snapshot, workspace.id, lastVersion);
  }

  const hasSettingsChange = workspace.settingsVersion > cursor.version;
  return {
    records,
    workspace: hasSettingsChange ? await getWorkspace(snapshot, workspace.id) : undefined,
    cursor: formatCursor({ ...cursor, version: lastVersion, remainingCount }),
    hasMore,
    remainingCount,
  };
}

export async function pullChanges(
  database: Database,
  workspaceId: string,
  since: Cursor | undefined,
  pageSize: number,
): Promise<PullResult> {
  // Nearly every poll finds no change, and answering that needs no snapshot.
  const { epoch, version } = await getWorkspaceRow(database, workspaceId);
  if (since?.epoch === epoch && since.version === version) return createEmptyResult(since);

  return database.transaction(async (snapshot) => {
    const workspace = await getWorkspaceRow(snapshot, workspaceId);
    const cursor = since ?? { workspaceId, epoch: workspace.epoch, version: 0, remainingCount: 0 };
    if (cursor.epoch !== workspace.epoch) return createRestoreResult(snapshot, workspace, cursor);
    return createPageResult(snapshot, workspace, cursor, pageSize);
  }, SNAPSHOT_OPTIONS);
}

/** Returns the JSON text of a PullResponse. The records are already JSON and are not parsed. */
export function serializePullResult({ records, ...fields }: PullResult): string {
  const tables = TABLE_NAMES.map((tableName) => `"${tableName}":[${records[tableName] ?? ''}]`);
  const otherMembers = JSON.stringify({ ...fields, serverTime: new Date() }).slice(1, -1);
  return `{"records":{${tables.join(',')}},${otherMembers}}`;
}

export async function getRecordJson(
  database: Database,
  workspaceId: string,
  tableName: TableName,
  recordId: string,
): Promise<string> {
  const { table } = SYNCED_TABLES[tableName];
  const [row] = await database
    .select({ json: buildRecordJson(table) })
    .from(table)
    .where(and(eq(table.workspaceId, workspaceId), eq(table.id, recordId)));
  if (!row) throw new ApiError('record_not_found', `${tableName} ${recordId} does not exist`);
  return row.json;
}
