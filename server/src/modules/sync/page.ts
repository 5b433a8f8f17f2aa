import { sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { getSingleRow, type Executor } from '../../database/connection.js';
import { BYTES_PER_MEGABYTE } from '../../config.js';
import type { WorkspaceRow } from '../../database/schema/workspaces.js';
import { buildRecordJson } from './rows.js';
import type { TableName } from './schemas.js';
import { SYNCED_TABLES, TABLE_NAMES, type RecordTable } from './tables.js';

const MAX_PAGE_BYTES = 8 * BYTES_PER_MEGABYTE;

/** For each table with records, their JSON objects joined by commas. */
export type SerializedRecords = Partial<Record<TableName, string>>;

export interface Page {
  records: SerializedRecords;
  recordCount: number;
  lastVersion: number;
}

// A type alias, since Drizzle requires a row type with an implicit index signature.
type TableSlice = {
  tableName: TableName;
  json: string;
  recordCount: number;
  firstOmittedVersion: number | null;
};

function buildUnion(buildQuery: (table: RecordTable, tableName: TableName) => SQL): SQL {
  const queries = TABLE_NAMES.map((tableName) =>
    buildQuery(SYNCED_TABLES[tableName].table, tableName),
  );
  return sql.join(queries, sql` union all `);
}

function buildChangedRowsClause(
  table: RecordTable,
  workspaceId: string,
  afterVersion: number,
): SQL {
  return sql`from ${table} where ${table.workspaceId} = ${workspaceId} and ${table.version} > ${afterVersion}`;
}

/** Skips the versions that later changes have superseded, and the gap that a restore leaves. */
async function findNextVersion(
  snapshot: Executor,
  workspaceId: string,
  afterVersion: number,
): Promise<number | null> {
  const minimums = buildUnion(
    (table) =>
      sql`select min(version) as version ${buildChangedRowsClause(table, workspaceId, afterVersion)}`,
  );
  const { rows } = await snapshot.execute<{ version: number | null }>(
    sql`select min(version)::float8 as version from (${minimums}) as minimums`,
  );
  return getSingleRow(rows).version;
}

export async function countChangedRecords(
  snapshot: Executor,
  workspaceId: string,
  afterVersion: number,
): Promise<number> {
  const counts = buildUnion(
    (table) => sql`select count(*) ${buildChangedRowsClause(table, workspaceId, afterVersion)}`,
  );
  const { rows } = await snapshot.execute<{ count: number }>(
    sql`select sum(count)::integer as count from (${counts}) as counts`,
  );
  return getSingleRow(rows).count;
}

export async function readPage(
  snapshot: Executor,
  workspace: WorkspaceRow,
  afterVersion: number,
  pageSize: number,
): Promise<Page> {
  // No two rows of a workspace share a version, so a range of versions bounds the row count too.
  const fitsOnePage = workspace.version - afterVersion <= pageSize;
  const firstVersion = fitsOnePage
    ? afterVersion + 1
    : await findNextVersion(snapshot, workspace.id, afterVersion);
  if (firstVersion === null) return { records: {}, recordCount: 0, lastVersion: workspace.version };

  const endVersion = Math.min(firstVersion + pageSize, workspace.version + 1);
  const candidates = buildUnion(
    (table, tableName) => sql`
      select ${tableName} as table_name, version, ${buildRecordJson(table)} as record
      ${buildChangedRowsClause(table, workspace.id, afterVersion)} and version < ${endVersion}`,
  );
  const { rows: slices } = await snapshot.execute<TableSlice>(sql`
    select
      table_name as "tableName",
      coalesce(string_agg(record, ',') filter (where fits), '') as json,
      (count(*) filter (where fits))::integer as "recordCount",
      (min(version) filter (where not fits))::float8 as "firstOmittedVersion"
    from (
      select *, sum(octet_length(record)) over (order by version) <= ${MAX_PAGE_BYTES} as fits
      from (${candidates}) as candidates
    ) as measured
    group by table_name`);

  return {
    records: Object.fromEntries(slices.map((slice) => [slice.tableName, slice.json])),
    recordCount: sumBy(slices, (slice) => slice.recordCount),
    lastVersion:
      Math.min(endVersion, ...slices.map((slice) => slice.firstOmittedVersion ?? endVersion)) - 1,
  };
}
