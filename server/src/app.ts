import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { BYTES_PER_MEGABYTE } from './config.js';
import type { Dependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { requireSession } from './middleware/authentication.js';
import { disableCaching } from './middleware/caching.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandling.js';
import { logRequests } from './middleware/requestLogging.js';
import { createAccountRouter } from './modules/account/routes.js';
import { createAiRouter } from './modules/ai/routes.js';
import { createAuthRouter } from './modules/auth/routes.js';
import { createFeedbackRouter } from './modules/feedback/routes.js';
import { createFileRouter } from './modules/file/routes.js';
import { createHealthRouter } from './modules/health/routes.js';
import { createSyncRouter } from './modules/sync/routes.js';
import { createWorkspaceRouter } from './modules/workspace/routes.js';

const MAX_JSON_BODY_BYTES = 5 * BYTES_PER_MEGABYTE;

export interface AppOptions extends Omit<Dependencies, 'logger'> {
  logger?: Logger;
}

export function createApp(options: AppOptions): Express {
  const { database, config, logger = createLogger(config.logLevel) } = options;
  const dependencies = { ...options, logger };
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(logRequests(logger), helmet(), disableCaching, compression());

  app.use(createHealthRouter(dependencies));
  app.use(createAuthRouter(dependencies));

  // Every route below needs a session, which is checked before a large body is parsed.
  app.use(requireSession(database), express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createAccountRouter(dependencies));
  app.use(createWorkspaceRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createFileRouter(dependencies));
  app.use(createFeedbackRouter(dependencies));
  app.use(createAiRouter(dependencies));

  app.use(handleUnknownRoute, handleError);
  return app;
}
