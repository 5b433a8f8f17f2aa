import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { buildClient, createOrder, pullOrderNumbers, requestPush } from '../support/changes.js';
import { createOwner, getOutcome } from '../support/devices.js';
import { blockPushes, startServerProcess } from '../support/serverProcess.js';
import { startTemporaryCluster } from '../support/temporaryCluster.js';
import { startTestServer } from '../support/testServer.js';

let cluster;
let database;

beforeAll(async () => {
  cluster = await startTemporaryCluster();
  return cluster.remove;
});

beforeAll(async () => {
  database = createDatabase(cluster.databaseUrl, createLogger('silent'));
  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);
  return () => database.$client.end();
});

describe('when PostgreSQL crashes', () => {
  it('the same process goes on after the restart, with every acknowledged change', async () => {
    const device = await createOwner(await startServerProcess(cluster.databaseUrl));
    await createOrder(device);

    await cluster.crash();
    await cluster.start();

    await createOrder(device);
    expect(await pullOrderNumbers(device)).toEqual([1, 2]);
  });

  it('a push in progress and the health check report the outage', async () => {
    const server = await startTestServer(cluster.databaseUrl);
    onTestFinished(server.close);
    const device = await createOwner(server);
    const blocker = await blockPushes(cluster.databaseUrl);
    const pushOutcome = requestPush(device, [buildClient()]).then(getOutcome);
    await blocker.waitForPush();

    await cluster.crash();
    onTestFinished(cluster.start);

    expect(await pushOutcome).toBe('database_unavailable');
    expect(getOutcome(await device.api.get('/health'))).toBe('database_unavailable');
  });
});

it('a connection that breaks before its transaction begins leaves the pool', async () => {
  database.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(
    database.transaction((transaction) => transaction.execute(sql`select 1`)),
  ).rejects.toThrow('begin');

  expect(database.$client.totalCount - database.$client.idleCount).toBe(0);
});
