import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ConfigError } from '../config.js';

/** Loads a custom-format dump into an empty database. On any failure nothing is changed. */
export async function loadDump(databaseUrl: string, dumpPath: string): Promise<void> {
  // The password goes through the environment, because other users can read a command line.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';

  const options = ['--single-transaction', '--no-owner', '--no-privileges', `--dbname=${url.href}`];
  try {
    await promisify(execFile)('pg_restore', [...options, '--', dumpPath], { env });
  } catch (error) {
    throw new ConfigError(
      `Nothing was restored. It takes pg_restore on PATH, a custom-format dump and an empty database. ${String(error)}`,
    );
  }
}
