import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

type ColumnsByKey = Record<string, SQLiteColumn>;

/**
 * Builds one statement that inserts all `rows`, bound as a single JSON parameter. On a phone each
 * statement is a native round trip, and the number of parameters is limited.
 */
export function buildBulkInsert(table: SQLiteTable, columns: ColumnsByKey, rows: object[]): SQL {
  const keys = Object.keys(columns);
  const columnNames = Object.values(columns).map(({ name }) => `"${name}"`);
  const selections = keys.map((_, index) => `value ->> ${index}`);
  const tuples = rows.map((row) => keys.map((key): unknown => Reflect.get(row, key)));
  // Read straight from `json_each`, a tuple would be serialized and parsed again for each column.
  return sql`with tuples as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(tuples)})
    )
    insert into ${table} (${sql.raw(columnNames.join(', '))})
    select ${sql.raw(selections.join(', '))} from tuples`;
}

/** Like `buildBulkInsert`, but overwrites the `columns` of a row whose `id` exists. */
export function buildBulkUpsert(table: SQLiteTable, columns: ColumnsByKey, rows: object[]): SQL {
  const assignments = Object.values(columns)
    .filter((column) => !column.primary)
    .map(({ name }) => `"${name}" = excluded."${name}"`);
  // Without a `where` clause SQLite parses `on` as a join constraint.
  return sql`${buildBulkInsert(table, columns, rows)} where true
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}`;
}
