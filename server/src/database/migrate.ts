import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { ConfigError } from '../config.js';
import type { Database } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;

/** Applies the pending migrations. Concurrent calls wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const journal = await database.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (journal.rows.length === 0) return 0;

  const { rows } = await database.execute(sql`select from drizzle.__drizzle_migrations`);
  return rows.length;
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < migrations.length) {
    throw new ConfigError(
      `Run npm run db:migrate. The database of DATABASE_URL has ${appliedCount} of ${migrations.length} migrations.`,
    );
  }
}
