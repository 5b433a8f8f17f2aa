/**
 * The real server on a free loopback port, with a temporary database and raised limits, for the
 * app's tests and benchmarks. Spawn it in server/ with a pipe for stdin:
 *
 *   node --import tsx dev/temporaryServer.ts [--port PORT] [--attach DATABASE_URL]
 *
 * When ready it prints one line, {"url", "databaseUrl"}. On SIGTERM, or when stdin closes, it drops
 * the database and exits. With --attach it is a second instance on another one's database.
 *
 *   GET  /dev/mail?to=ADDRESS   the mails sent, oldest first
 *   GET  /dev/statistics        { statementCount, rssBytes }
 *   POST /dev/backup            dumps the database
 *   POST /dev/restore           restores the last dump and starts a new sync epoch
 */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express, { Router } from 'express';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import type { Dependencies } from '../src/dependencies.js';
import { runEntryPoint } from '../src/entryPoint.js';
import { createLogger } from '../src/logger.js';
import { startNewEpoch } from '../src/modules/workspace/epoch.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import {
  createTemporaryDatabase,
  dropDatabase,
  dumpDatabase,
  replaceWithDump,
} from './databaseAdmin.js';
import { createFakeLanguageModel } from './fakeLanguageModel.js';
import { createRecordingMailer } from './fakeMailers.js';
import { createTestConfig, getClusterUrl } from './testConfig.js';

const mailer = createRecordingMailer();
// Listening from the start ensures that an early stop still drops the database.
const stopRequest = Promise.race([waitForShutdownSignal(), once(process.stdin.resume(), 'end')]);
let statementCount = 0;

function createDevRouter({ database, config }: Dependencies, dumpPath: string): Router {
  const router = Router();

  router.get('/dev/mail', (request, response) => {
    const { to } = request.query;
    response.json(mailer.sentMails.filter((mail) => !to || mail.to === to));
  });

  router.get('/dev/statistics', (_request, response) => {
    response.json({ statementCount, rssBytes: process.memoryUsage.rss() });
  });

  router.post('/dev/backup', async (_request, response) => {
    await dumpDatabase(config.databaseUrl, dumpPath);
    response.sendStatus(204);
  });

  router.post('/dev/restore', async (_request, response) => {
    await replaceWithDump(database, config.databaseUrl, dumpPath);
    await startNewEpoch(database);
    response.sendStatus(204);
  });

  return router;
}

async function serveUntilStopped(
  databaseUrl: string,
  port: number,
  dumpPath: string,
): Promise<void> {
  const config = { ...createTestConfig(databaseUrl), port };
  const logger = createLogger(config.logLevel, process.stderr);
  const database = createDatabase(databaseUrl, logger, { logQuery: () => (statementCount += 1) });
  await migrateDatabase(database);

  const dependencies = {
    database,
    languageModel: createFakeLanguageModel(),
    mailer,
    config,
    logger,
  };
  const app = express().use(
    cors(),
    createDevRouter(dependencies, dumpPath),
    createApp(dependencies),
  );
  const server = await startServer(app, dependencies);
  console.log(JSON.stringify({ url: `http://${config.host}:${server.port}`, databaseUrl }));

  await stopRequest;
  process.stdin.destroy();
  await server.close();
}

await runEntryPoint(async () => {
  const { values: options } = parseArgs({
    options: { port: { type: 'string', default: '0' }, attach: { type: 'string' } },
  });
  const databaseUrl = options.attach ?? (await createTemporaryDatabase(getClusterUrl()));
  const dumpDirectory = await mkdtemp(join(tmpdir(), 'fixday-dump-'));
  try {
    await serveUntilStopped(databaseUrl, Number(options.port), join(dumpDirectory, 'backup.dump'));
  } finally {
    await rm(dumpDirectory, { recursive: true });
    if (!options.attach) await dropDatabase(databaseUrl);
  }
});
