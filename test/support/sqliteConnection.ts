import Libsql from 'libsql';

import type { SqliteConnection, SqlValue } from '../../src/database/connection';

/** Opens real SQLite under Node. */
export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Libsql(filePath);
  return {
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql);
      // libsql types its rows as `unknown`.
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
  };
}
