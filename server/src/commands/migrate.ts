import { loadEnvironment, parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { connectDatabase, runEntryPoint } from '../entryPoint.js';
import { createLogger } from '../logger.js';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  const database = await connectDatabase(config.databaseUrl, createLogger(config.logLevel));
  await migrateDatabase(database);
  await database.$client.end();
  console.log('The database is up to date.');
});
