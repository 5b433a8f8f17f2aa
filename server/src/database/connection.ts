import { sql, type Logger as QueryLogger } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

// This also limits the wait for a free pooled connection, so a burst of requests has to fit in it.
const CONNECTION_TIMEOUT_MS = 15_000;
// Releases the workspace lock of an instance that stopped responding inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// The SQLSTATE classes for connection, resource and shutdown failures.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;
// pg reports a lost connection and a pool timeout without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered)/;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  queryLogger?: QueryLogger,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');

  // An unhandled error event ends the process, and the pool's listener covers only idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const options = { casing: 'snake_case', logger: queryLogger } as const;
  const database = drizzle({ client: pool, ...options });

  // Drizzle 0.45 never releases a client on which `begin` fails, so database restarts would
  // exhaust the pool. This version checks the client out itself.
  database.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, ...options }).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');

  const isSocketError = 'syscall' in error;
  return (
    isSocketError ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}

/** For statements that return a row by construction, such as a plain `insert … returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}
