import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from '../src/database/connection';
import { createExpoSqliteConnection } from '../src/services/device/sqliteConnection';
import { instrumentConnection } from './browser/instrumentConnection';

// A phone defaults to this option; the browser does not.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: true };

const openDatabases = new Map<string, SQLiteDatabase>();
const connectionMutexes: Mutex[] = [];

async function getDatabase(name: string): Promise<SQLiteDatabase> {
  const database = openDatabases.get(name) ?? (await openDatabaseAsync(name, OPEN_OPTIONS));
  openDatabases.set(name, database);
  return database;
}

export async function openDevDatabase(name: string): Promise<SqliteConnection> {
  const connection = instrumentConnection(createExpoSqliteConnection(await getDatabase(name)));
  const mutex = new Mutex();
  connectionMutexes.push(mutex);
  return {
    executeStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(sql, parameters)),
  };
}

/** Has the effect of killing the app: it runs no further statement, and its transaction is lost. */
export async function terminateConnections(): Promise<void> {
  // The mutexes are never released.
  for (const mutex of connectionMutexes.splice(0)) await mutex.acquire();
  for (const database of openDatabases.values()) {
    if (await database.isInTransactionAsync()) await database.execAsync('rollback');
  }
}

export async function deleteDevDatabase(name: string): Promise<void> {
  // Only a database that exists and is closed can be deleted.
  await (await getDatabase(name)).closeAsync();
  openDatabases.delete(name);
  await deleteDatabaseAsync(name);
}

export async function deleteOpenDatabases(): Promise<void> {
  for (const name of [...openDatabases.keys()]) {
    await deleteDevDatabase(name);
  }
}
