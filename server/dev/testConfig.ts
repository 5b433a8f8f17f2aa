import { mapValues } from 'es-toolkit';
import { loadEnvironment, parseConfig, type Config, type Limits } from '../src/config.js';

const RAISED_LIMIT = 1_000_000_000;

/** Returns DATABASE_URL. Tests use only its cluster, and never touch the database that it names. */
export function getClusterUrl(): string {
  return parseConfig({ DATABASE_URL: loadEnvironment().DATABASE_URL }).databaseUrl;
}

/** Configures a server on a free loopback port. Limits other than `limits` are out of reach. */
export function createTestConfig(databaseUrl: string, limits: Partial<Limits> = {}): Config {
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'error',
    FEEDBACK_TO: 'feedback@fixday.test',
  });
  return { ...config, limits: { ...mapValues(config.limits, () => RAISED_LIMIT), ...limits } };
}
