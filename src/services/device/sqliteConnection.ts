import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../database/connection';

export async function openExpoSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName);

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
