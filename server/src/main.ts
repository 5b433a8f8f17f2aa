import { createApp } from './app.js';
import { loadEnvironment, parseConfig } from './config.js';
import { assertDatabaseMigrated } from './database/migrate.js';
import { connectDatabase, runEntryPoint } from './entryPoint.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { createLanguageModel } from './modules/ai/languageModel.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runEntryPoint(async () => {
  const config = parseConfig(loadEnvironment());
  const logger = createLogger(config.logLevel);
  const dependencies = {
    database: await connectDatabase(config.databaseUrl, logger),
    languageModel: config.ai && createLanguageModel(config.ai),
    mailer: config.mail && createSmtpMailer(config.mail),
    config,
    logger,
  };
  await assertDatabaseMigrated(dependencies.database);
  if (!config.mail) logger.warn('SMTP_URL is not set: account recovery and feedback are disabled');
  if (!config.feedbackTo) logger.warn('FEEDBACK_TO is not set: feedback is disabled');
  if (!config.ai) logger.warn('AI_BASE_URL is not set: the assistant is disabled');

  const server = await startServer(createApp(dependencies), dependencies);
  logger.info({ host: config.host, port: server.port }, 'Listening');

  await waitForShutdownSignal();
  logger.info('Shutting down');
  await server.close();
});
