import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { loadEnvironment, parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { connectDatabase, runEntryPoint } from '../src/entryPoint.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mailer.js';
import { createLanguageModel } from '../src/modules/ai/languageModel.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { createFakeLanguageModel } from './fakeLanguageModel.js';
import { createConsoleMailer } from './fakeMailers.js';

const DEFAULT_ENVIRONMENT = {
  // A device on the same network must be able to connect.
  HOST: '0.0.0.0',
  LOG_LEVEL: 'warn',
  FEEDBACK_TO: 'feedback@fixday.test',
};

// Every preview tab signs up from the same IP address.
const NEW_ACCOUNTS_PER_HOUR = 10_000;

await runEntryPoint(async () => {
  const config = parseConfig({ ...DEFAULT_ENVIRONMENT, ...loadEnvironment() });
  config.limits.newAccountsPerIpPerHour = NEW_ACCOUNTS_PER_HOUR;
  const logger = createLogger(config.logLevel);
  await createDatabaseIfMissing(config.databaseUrl);
  const database = await connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);

  const dependencies = {
    database,
    languageModel: config.ai ? createLanguageModel(config.ai) : createFakeLanguageModel(),
    mailer: config.mail ? createSmtpMailer(config.mail) : createConsoleMailer(),
    config,
    logger,
  };
  // Only the browser preview needs CORS.
  const server = await startServer(express().use(cors(), createApp(dependencies)), dependencies);
  console.log(`Fixday server is listening on ${config.host}:${server.port}`);

  await waitForShutdownSignal();
  await server.close();
});
