import { ConfigError, loadEnvironment, parseConfig } from '../config.js';
import { loadDump } from '../database/dump.js';
import { migrateDatabase } from '../database/migrate.js';
import { connectDatabase, runEntryPoint } from '../entryPoint.js';
import { createLogger } from '../logger.js';
import { startNewEpoch } from '../modules/workspace/epoch.js';

const ALREADY_LOADED_FLAG = '--already-loaded';

await runEntryPoint(async () => {
  const [source] = process.argv.slice(2);
  if (!source)
    throw new ConfigError(`Usage: npm run db:restore -- <dump file | ${ALREADY_LOADED_FLAG}>`);

  const config = parseConfig(loadEnvironment());
  const database = await connectDatabase(config.databaseUrl, createLogger(config.logLevel));
  if (source !== ALREADY_LOADED_FLAG) await loadDump(config.databaseUrl, source);
  await migrateDatabase(database);
  const workspaceCount = await startNewEpoch(database);
  await database.$client.end();
  console.log(`Restored. Workspaces in the new sync epoch: ${workspaceCount}.`);
});
