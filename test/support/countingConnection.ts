import type { SqliteConnection } from '../../src/database/connection';
import { openNodeSqliteConnection } from './sqliteConnection';

export interface CountingConnection extends SqliteConnection {
  getStatementCount: () => number;
}

export function openCountingConnection(filePath: string): CountingConnection {
  const connection = openNodeSqliteConnection(filePath);
  let statementCount = 0;
  return {
    executeStatement(sql, parameters) {
      statementCount += 1;
      return connection.executeStatement(sql, parameters);
    },
    getStatementCount: () => statementCount,
  };
}
