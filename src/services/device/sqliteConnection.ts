import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../database/connection';

export function createExpoSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  // Preparing and finalizing are a native call each. Values are bound, so the SQL texts are few.
  const statementsBySql = new Map<string, SQLiteStatement>();

  return {
    async executeStatement(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // A statement that stopped halfway would keep its lock.
        statementsBySql.delete(sql);
        await statement.finalizeAsync();
        throw error;
      }
    },
  };
}
