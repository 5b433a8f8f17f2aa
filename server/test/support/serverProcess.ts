import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const PROCESS_TIMEOUT_MS = 60_000;

// Empty values keep a developer's .env from turning these features on.
const BASE_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  SMTP_URL: '',
  FEEDBACK_TO: '',
  AI_BASE_URL: '',
};

function spawnEntryPoint(databaseUrl, commandArguments) {
  const child = spawn(process.execPath, ['--no-warnings', ...commandArguments], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...BASE_ENVIRONMENT, DATABASE_URL: databaseUrl },
    timeout: PROCESS_TIMEOUT_MS,
  });

  const exit = Promise.all([once(child, 'exit'), readText(child.stderr)]);
  return { child, result: exit.then(([[exitCode], stderr]) => ({ exitCode, stderr })) };
}

export function runCommand(databaseUrl, ...commandArguments) {
  return spawnEntryPoint(databaseUrl, commandArguments).result;
}

/** Runs the production entry point in a child process, until the current test ends. */
export async function startServerProcess(databaseUrl) {
  const { child, result } = spawnEntryPoint(databaseUrl, ['dist/main.js']);
  onTestFinished(() => void child.kill('SIGKILL'));

  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  async function waitForLogEntry(message) {
    const findEntry = () => logEntries.find((entry) => entry.msg === message);
    await expect.poll(findEntry).toBeDefined();
    return findEntry();
  }

  const { port } = await waitForLogEntry('Listening');
  return { url: `http://127.0.0.1:${port}`, child, result, waitForLogEntry };
}

/** Makes a push wait at its last statement, with its rows written and not yet committed. */
export async function blockPushes(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin; lock table applied_changes in share mode');
  // A test that restarts PostgreSQL breaks this connection.
  client.on('error', () => client.end());
  onTestFinished(() => client.end());

  async function countBlockedPushes() {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    waitForPush: async () => {
      await expect.poll(countBlockedPushes).toBe(1);
    },
    release: () => client.query('commit'),
  };
}
