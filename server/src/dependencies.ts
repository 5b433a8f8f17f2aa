import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { Mailer } from './mailer.js';
import type { LanguageModel } from './modules/ai/languageModel.js';

/** What an entry point passes to the app. A null service is a feature that is not set up. */
export interface Dependencies {
  database: Database;
  languageModel: LanguageModel | null;
  mailer: Mailer | null;
  config: Config;
  logger: Logger;
}
