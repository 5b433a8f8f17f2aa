import { range } from 'es-toolkit/math/range';

import { createFakeServer, type FakeServer } from '../../dev/fakeServer/fakeServer';
import { createClock } from '../../src/database/clock';
import { insertRecords } from '../../src/database/recordWrites';
import { getQueueSummary } from '../../src/database/repositories/pendingChanges';
import { pendingChanges } from '../../src/database/schema/device';
import { createRuntime, type Runtime } from '../../src/runtime';
import type { PushRequest } from '../../src/services/api/types';
import { retryChanges } from '../../src/services/sync/rejectedChanges';
import { startSyncScheduler } from '../../src/services/sync/syncScheduler';
import { createTestClient } from '../support/factories';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { signInTestDevice } from '../support/signInTestDevice';

let server: FakeServer;
let services: FakeServices;
let runtime: Runtime;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-26T09:00:00.000Z') });
  server = createFakeServer();
  services = createFakeServices(server.httpConfig);
  runtime = await signInTestDevice(services);
  server.requests.length = 0;
});
afterEach(() => jest.useRealTimers());

const listRoutes = () => server.requests.map((request) => request.route);
const listPushes = () => server.requests.filter((request) => request.route === 'POST /sync/push');
const getSummary = () => getQueueSummary(runtime.database);

describe('the scheduler', () => {
  let stopScheduler: () => void;

  beforeEach(async () => {
    stopScheduler = startSyncScheduler(runtime);
    await jest.advanceTimersByTimeAsync(0);
    server.requests.length = 0;
  });
  afterEach(() => stopScheduler());

  async function writeAndWait(durationMs: number) {
    await createTestClient(runtime.database);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  it('pushes and pulls right after a write', async () => {
    await writeAndWait(0);

    expect(listRoutes()).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  it('polls with one request every 15 seconds', async () => {
    await jest.advanceTimersByTimeAsync(44_000);

    expect(listRoutes()).toEqual(['GET /sync/pull', 'GET /sync/pull']);
  });

  it('sends nothing once it is stopped', async () => {
    stopScheduler();
    await writeAndWait(60_000);

    expect(listRoutes()).toEqual([]);
  });

  it('drains the queue by itself after one 503', async () => {
    server.setFailure('database_unavailable');
    await writeAndWait(0);
    server.setFailure(null);

    await jest.advanceTimersByTimeAsync(1000);

    expect((await getSummary()).unsyncedCount).toBe(0);
  });

  it.each([
    { durationMs: 14_000, attemptCount: 4, failedCount: 0 },
    { durationMs: 15_000, attemptCount: 5, failedCount: 1 },
    { durationMs: 91_000, attemptCount: 8, failedCount: 1 },
  ])(
    'reports $failedCount failed after $attemptCount attempts in $durationMs ms',
    async ({ durationMs, attemptCount, failedCount }) => {
      server.setFailure('network_error');
      await writeAndWait(durationMs);

      expect(listPushes()).toHaveLength(attemptCount);
      expect((await getSummary()).failedCount).toBe(failedCount);
    },
  );

  it('neither makes nor counts an attempt while offline', async () => {
    services.network.setOnline(false);
    await writeAndWait(120_000);

    expect(listRoutes()).toEqual([]);
    expect(await getSummary()).toEqual({ unsyncedCount: 1, rejectedCount: 0, failedCount: 0 });
  });

  it('drains the queue on reconnect', async () => {
    services.network.setOnline(false);
    await writeAndWait(0);

    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect((await getSummary()).unsyncedCount).toBe(0);
  });

  it('stops resending a rejected change after 5 attempts', async () => {
    server.shouldReject = () => true;
    await writeAndWait(300_000);

    expect(listPushes()).toHaveLength(5);
    expect(await getSummary()).toEqual({ unsyncedCount: 1, rejectedCount: 1, failedCount: 1 });
  });

  it('resends a rejected change on Retry', async () => {
    server.shouldReject = () => true;
    await writeAndWait(300_000);
    server.shouldReject = () => false;

    await retryChanges(runtime);

    expect((await getSummary()).unsyncedCount).toBe(0);
  });
});

describe('the engine', () => {
  it('only reads the database during an idle poll', async () => {
    const executeStatement = jest.spyOn(await services.openSqliteConnection(), 'executeStatement');

    await runtime.syncEngine.syncAll();

    const verbs = executeStatement.mock.calls.map(([sql]) => sql.split(' ')[0]);
    expect(new Set(verbs)).toEqual(new Set(['select']));
  });

  it('serves simultaneous requests with one run', async () => {
    await Promise.all(range(10).map(() => runtime.syncEngine.syncAll()));

    expect(listRoutes()).toEqual(['GET /sync/pull']);
  });

  it('pushes at most 1,000 changes a request', async () => {
    const items = range(2001).map((index) => ({
      name: `Work ${index}`,
      category: null,
      priceMinor: 100,
    }));
    await insertRecords(runtime.database, 'priceListItems', items);

    await runtime.syncEngine.syncAll();

    expect(listPushes().map(({ body }) => (body as PushRequest).changes.length)).toEqual([
      1000, 1000, 1,
    ]);
  });

  it('deletes a change once its record has been pulled back', async () => {
    await createTestClient(runtime.database);

    await runtime.syncEngine.syncAll();

    expect(await runtime.database.orm.$count(pendingChanges)).toBe(0);
  });

  it('keeps a change that the push response does not mention', async () => {
    server.setHandler('POST /sync/push', () => ({ results: [], serverTime: new Date() }));
    await createTestClient(runtime.database);

    await expect(runtime.syncEngine.syncAll()).rejects.toThrow('no result for change');

    expect((await getSummary()).unsyncedCount).toBe(1);
  });

  it("stamps edits with the server's time after a restart, although the clock is an hour ahead", async () => {
    const startRuntime = () =>
      createRuntime(
        services,
        createClock(() => Date.now() + 3_600_000),
      );
    await (await startRuntime()).syncEngine.syncAll();

    const client = await createTestClient((await startRuntime()).database);

    expect(client.updatedAt).toBe('2027-01-26T09:00:00.000Z');
  });
});
