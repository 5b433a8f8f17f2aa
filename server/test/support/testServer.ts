import { beforeAll, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.js';
import { createRecordingMailer } from '../../dev/fakeMailers.js';
import { createTestConfig, getClusterUrl } from '../../dev/testConfig.js';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';

/** Starts the app on a free port. Options other than `limits` and `trustProxy` replace dependencies. */
export async function startTestServer(
  databaseUrl,
  { limits = {}, trustProxy = 0, ...overrides } = {},
) {
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = {
    database: createDatabase(databaseUrl, logger),
    languageModel: null,
    mailer: createRecordingMailer(),
    config: { ...createTestConfig(databaseUrl, limits), trustProxy },
    logger,
    ...overrides,
  };
  const { port, close } = await startServer(createApp(dependencies), dependencies);
  return { ...dependencies, url: `http://127.0.0.1:${port}`, logLines, close };
}

/** Commits then do not wait for the disk. The test of a database crash has its own cluster. */
function disableSynchronousCommit(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
}

/** Gives the enclosing suite a server on its own database. The object is filled before the first test. */
export function useTestServer(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(disableSynchronousCommit(getClusterUrl()));
    Object.assign(server, await startTestServer(databaseUrl, options));
    await migrateDatabase(server.database);
    return async () => {
      await server.close();
      await dropDatabase(databaseUrl);
    };
  });
  return server;
}

/** Starts another instance on the database of `server`, until the current test ends. */
export async function startInstance(server, options = {}) {
  const instance = await startTestServer(server.config.databaseUrl, options);
  onTestFinished(instance.close);
  return instance;
}

export async function runSql(server, statement, parameters = []) {
  const { rows } = await server.database.$client.query(statement, parameters);
  return rows;
}

/** Stops the clock of this process at `time`, until the current test ends. */
export function stopClock(time) {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

/** Like `stopClock`, at a time relative to the current one. */
export function advanceClock({ hours = 0, minutes = 0 }) {
  stopClock(Date.now() + (hours * 60 + minutes) * 60_000);
}
