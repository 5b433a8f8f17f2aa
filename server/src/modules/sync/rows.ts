import { getTableColumns, is, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';
import { compact, mapValues, memoize, omit, snakeCase, uniq } from 'es-toolkit';
import type { Executor } from '../../database/connection.js';
import type { appliedChanges } from '../../database/schema/workspaces.js';
import type { Row } from './merge.js';
import type { RecordTable } from './tables.js';

// Rows travel to and from PostgreSQL as JSON. One statement then takes any number of rows, and a
// pull passes the text on without parsing it.

const INTERNAL_COLUMNS = [
  'workspaceId',
  'initialTimestampMs',
  'restoredVersion',
  'fieldEdits',
] as const;

type KeyedTable = RecordTable | typeof appliedChanges;

function buildJsonValue(field: string, column: Column): string {
  const name = `"${snakeCase(field)}"`;
  if (!is(column, PgTimestamp)) return name;
  return `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Raw SQL is safe here, as every name comes from the schema, and Drizzle renders it at no cost. */
function buildJsonObject(columns: Record<string, Column>): SQL {
  const values = Object.entries(columns).map(
    ([field, column]) => `${buildJsonValue(field, column)} as "${field}"`,
  );
  return sql.raw(`(select row_to_json(fields) from (select ${values.join(', ')}) as fields)`);
}

const buildRowJson = memoize((table: RecordTable): SQL => buildJsonObject(getTableColumns(table)));

/** Builds the expression for the JSON text of a row as devices receive it. */
export const buildRecordJson = memoize(
  (table: RecordTable): SQL<string> =>
    sql`${buildJsonObject(omit(getTableColumns(table), INTERNAL_COLUMNS))}::text`,
);

/**
 * Returns `value` for each of the `ids` that has a row. A subquery for each id always uses the
 * primary key. Given `id = any(…)`, PostgreSQL scans a whole workspace whose size it underestimates.
 */
async function selectByIds<Value>(
  database: Executor,
  table: KeyedTable,
  workspaceId: string,
  ids: string[],
  value: SQLWrapper,
): Promise<Value[]> {
  if (ids.length === 0) return [];
  const { rows } = await database.execute<{ value: Value | null }>(sql`
    select (select ${value} from ${table} where workspace_id = ${workspaceId} and id = row_id) as value
    from unnest(${sql.param(uniq(ids))}::uuid[]) as row_id`);
  return compact(rows.map((row) => row.value));
}

export function loadRows(
  database: Executor,
  table: RecordTable,
  workspaceId: string,
  ids: string[],
): Promise<Row[]> {
  return selectByIds(database, table, workspaceId, ids, buildRowJson(table));
}

export async function findExistingIds(
  database: Executor,
  table: KeyedTable,
  workspaceId: string,
  ids: string[],
): Promise<Set<string>> {
  return new Set(await selectByIds<string>(database, table, workspaceId, ids, table.id));
}

export async function saveRows(
  transaction: Executor,
  table: RecordTable,
  workspaceId: string,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns: Record<string, Column> = omit(getTableColumns(table), ['workspaceId']);
  const definitions = Object.entries(columns).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  const source = sql`json_to_recordset(${JSON.stringify(rows)}) as fields(${sql.join(definitions, sql`, `)})`;

  await transaction
    .insert(table)
    .select(sql`select ${workspaceId}::uuid, * from ${source}`)
    .onConflictDoUpdate({
      target: [table.workspaceId, table.id],
      set: mapValues(
        omit(columns, ['id']),
        (_column, field) => sql`excluded.${sql.identifier(snakeCase(String(field)))}`,
      ),
    });
}
