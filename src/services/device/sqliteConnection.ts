import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../database/connection';

export function createExpoSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
