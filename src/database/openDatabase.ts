import { sql } from 'drizzle-orm';

import { createDatabase, type Database, type DatabaseOptions } from './database';
import bundledMigrations from './migrations/bundle.json';

const PRAGMAS = [
  // Larger pages make the first sync's commits cheaper. This applies only to a new database.
  'page_size = 16384',
  'journal_mode = WAL',
  // An unsynced payment has no other copy, so a commit must survive a dead battery.
  'synchronous = FULL',
  // A negative size is in KiB.
  'cache_size = -64000',
];

/** Applies the `migrations` (each a list of statements) that `user_version` does not count yet. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  await database.runTransaction(async ({ orm }) => {
    const [appliedCount] = await orm.get<[number]>(sql`pragma user_version`);
    if (appliedCount > migrations.length) {
      throw new RangeError(
        `user_version ${appliedCount} is newer than this app's ${migrations.length} migrations`,
      );
    }
    if (appliedCount === migrations.length) return;
    for (const statement of migrations.slice(appliedCount).flat()) {
      await orm.run(sql.raw(statement));
    }
    await orm.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}

export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const database = createDatabase(options);
  for (const pragma of PRAGMAS) {
    await database.orm.run(sql.raw(`pragma ${pragma}`));
  }
  await migrateDatabase(database, bundledMigrations);
  return database;
}
