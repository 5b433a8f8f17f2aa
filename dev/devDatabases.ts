import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from '../src/database/connection';
import { createExpoSqliteConnection } from '../src/services/device/sqliteConnection';
import { instrumentConnection } from './browser/instrumentConnection';

// A phone defaults to this option; the browser does not.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: true };

const openDatabases = new Map<string, SQLiteDatabase>();

async function getDatabase(name: string): Promise<SQLiteDatabase> {
  const database = openDatabases.get(name) ?? (await openDatabaseAsync(name, OPEN_OPTIONS));
  openDatabases.set(name, database);
  return database;
}

export async function openDevDatabase(name: string): Promise<SqliteConnection> {
  return instrumentConnection(createExpoSqliteConnection(await getDatabase(name)));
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
