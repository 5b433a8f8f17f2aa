import type { Logger } from 'pino';
import { ConfigError } from './config.js';
import { createDatabase, type Database } from './database/connection.js';

export function createConnectionError(cause: unknown): ConfigError {
  // A host name with several addresses fails with one error for each.
  const reason = String(cause instanceof AggregateError ? cause.errors[0] : cause);
  return new ConfigError(`Start PostgreSQL or correct DATABASE_URL. ${reason}`);
}

/** Returns a database that is known to be reachable. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = createDatabase(databaseUrl, logger);
  try {
    (await database.$client.connect()).release();
    return database;
  } catch (error) {
    throw createConnectionError(error);
  }
}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
