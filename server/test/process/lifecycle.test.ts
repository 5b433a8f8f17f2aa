import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.js';
import {
  applyChanges,
  buildClient,
  buildOrder,
  createOrder,
  pullOrderNumbers,
  pushChanges,
} from '../support/changes.js';
import { connectDevice, createOwner } from '../support/devices.js';
import { blockPushes, runCommand, startServerProcess } from '../support/serverProcess.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('start-up', () => {
  it.each([
    ['is missing', () => ''],
    ['names no database', () => server.config.databaseUrl.replace('fixday_test_', 'missing_')],
  ])('fails with one line when DATABASE_URL %s', async (_title, getDatabaseUrl) => {
    const result = await runCommand(getDatabaseUrl(), 'dist/main.js');

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
  });

  it('fails with one line when the database has not been migrated', async () => {
    const databaseUrl = await createTemporaryDatabase(server.config.databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const result = await runCommand(databaseUrl, 'dist/main.js');

    expect(result).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Run npm run db:migrate.*\n$/),
    });
  });
});

describe('during a push', () => {
  /** Pushes order 1, then starts a push of order 2 that cannot finish until it is released. */
  async function startBlockedPush() {
    const serverProcess = await startServerProcess(server.config.databaseUrl);
    const device = await createOwner(serverProcess);
    await createOrder(device);

    const blocker = await blockPushes(server.config.databaseUrl);
    const client = buildClient();
    const changes = [client, buildOrder(client)];
    const outcome = pushChanges(device, changes).catch((error) => error.code);
    await blocker.waitForPush();
    return { serverProcess, device, blocker, changes, outcome };
  }

  async function killDuringPush() {
    const { serverProcess, device, blocker, changes, outcome } = await startBlockedPush();
    serverProcess.child.kill('SIGKILL');
    expect(await outcome).toBe('ECONNRESET');
    await blocker.release();
    return { device: connectDevice(server, device), changes };
  }

  it('SIGKILL keeps the acknowledged changes and none of the others', async () => {
    const { device } = await killDuringPush();

    expect(await pullOrderNumbers(device)).toEqual([1]);
  });

  it('SIGKILL leaves no gap in the order numbers when the push is repeated', async () => {
    const { device, changes } = await killDuringPush();

    await applyChanges(device, changes);

    expect(await pullOrderNumbers(device)).toEqual([1, 2]);
  });

  it('SIGTERM lets the push finish before the process exits', async () => {
    const { serverProcess, blocker, outcome } = await startBlockedPush();

    serverProcess.child.kill('SIGTERM');
    await serverProcess.waitForLogEntry('Shutting down');
    await blocker.release();

    expect(await outcome).toEqual(['applied', 'applied']);
    expect(await serverProcess.result).toEqual({ exitCode: 0, stderr: '' });
  });
});
