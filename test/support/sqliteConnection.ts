import { memoize } from 'es-toolkit/function/memoize';
import Libsql from 'libsql';

import type { SqliteConnection, SqlValue } from '../../src/database/connection';

/** Opens real SQLite under Node. Like the app's connection, it reuses prepared statements. */
export function openNodeSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Libsql(filePath);
  // expo-sqlite is compiled with this default.
  database.exec('pragma temp_store = memory');
  const prepareStatement = memoize((sql: string) => database.prepare(sql));
  return {
    async executeStatement(sql, parameters) {
      const statement = prepareStatement(sql);
      // libsql types its rows as `unknown`.
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
  };
}
