import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { pullResponseSchema } from '../../src/modules/sync/schemas.js';
import {
  applyChanges,
  buildClient,
  buildDelete,
  buildEdit,
  buildList,
  buildOrder,
  buildRecordOfEveryTable,
  createInstant,
  createOrder,
  pullOrderNumbers,
  pullPage,
  pullPages,
  requestPull,
} from '../support/changes.js';
import { connectDevice, createOwner, getOutcome } from '../support/devices.js';
import { startInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();
let device;

beforeEach(async () => {
  device = await createOwner(server);
});

describe('pull', () => {
  it('returns the records of every table as they were pushed', async () => {
    const changes = buildRecordOfEveryTable();
    await applyChanges(device, changes);

    const { records } = await pullPage(device);

    const expectedEntries = changes.map(({ table, recordId, payload }) => [
      table,
      [expect.objectContaining({ id: recordId, ...payload })],
    ]);
    expect(records).toEqual(Object.fromEntries(expectedEntries));
  });

  it('has exactly the fields that the API documents', async () => {
    await applyChanges(device, buildRecordOfEveryTable());

    const page = await pullPage(device);

    expect(page).toStrictEqual(pullResponseSchema.parse(page));
  });

  it('returns only what changed after the cursor, deletions included', async () => {
    const order = await createOrder(device);
    const { cursor } = await pullPage(device);

    await applyChanges(device, [buildDelete(order, createInstant('10:00'))]);

    expect((await pullPage(device, cursor)).records).toMatchObject({
      clients: [],
      orders: [{ deleted: true }],
    });
  });

  it('omits an unchanged workspace', async () => {
    const { cursor } = await pullPage(device);
    await createOrder(device);

    expect(await pullPage(device, cursor)).not.toHaveProperty('workspace');
  });

  it('delivers the winning value to the sender of a losing edit', async () => {
    const order = await createOrder(device, { notes: 'Winner' });
    const { cursor } = await pullPage(device);

    await applyChanges(device, [buildEdit(order, { notes: 'Loser' }, createInstant('07:00'))]);

    expect((await pullPage(device, cursor)).records.orders).toMatchObject([{ notes: 'Winner' }]);
  });

  it('answers a poll without changes in under 1 KB', async () => {
    await applyChanges(device, buildRecordOfEveryTable());
    const { cursor } = await pullPage(device);

    const { text } = await requestPull(device, cursor).expect(200);

    expect(text.length).toBeLessThan(1024);
  });

  it('refuses a cursor that it did not issue', async () => {
    expect(getOutcome(await requestPull(device, '2024-03-05'))).toBe('invalid_cursor');
  });

  it('ends a page of large records at 8 MB', async () => {
    const batches = buildList(2, () =>
      buildList(450, () => buildClient({ notes: 'я'.repeat(5000) })),
    );
    for (const batch of batches) await applyChanges(device, batch);

    const pages = await pullPages(device);

    expect(pages.map((page) => page.records.clients.length)).toEqual([819, 81]);
  });
});

describe('pull of 6,000 records', () => {
  const batches = buildList(6, () => buildList(1000, buildClient));
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
    for (const batch of batches) await applyChanges(owner, batch);
  });

  it('delivers each record once', async () => {
    const pages = await pullPages(owner);

    const pulledIds = pages.flatMap((page) => page.records.clients.map((client) => client.id));
    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map((change) => change.recordId)
        .sort(),
    );
  });

  it('limits a page to pageSize records', async () => {
    const { body } = await requestPull(owner).query({ pageSize: 500 });

    expect(body.records.clients).toHaveLength(500);
  });

  it.each([0, 20_001, 'many'])('refuses pageSize %s', async (pageSize) => {
    const { body } = await requestPull(owner).query({ pageSize });

    expect(body.error.code).toBe('validation_failed');
  });

  it('reports how many records remain', async () => {
    const [firstPage, lastPage] = await pullPages(owner);

    expect(firstPage.records.clients.length + firstPage.remainingCount).toBe(6000);
    expect(lastPage.remainingCount).toBe(0);
  });

  it('delivers again a record that is edited between two pages', async () => {
    const { cursor } = await pullPage(owner);
    await applyChanges(owner, [buildEdit(batches[0][0], { notes: 'Edited' })]);

    const { records } = await pullPage(owner, cursor);

    expect(records.clients.filter((client) => client.notes)).toMatchObject([
      { id: batches[0][0].recordId },
    ]);
  });
});

describe('8 concurrent writers on two instances', () => {
  async function write200Orders() {
    const writers = [device, connectDevice(await startInstance(server), device)];
    const client = buildClient();
    await applyChanges(device, [client]);
    await Promise.all(
      range(8).map(async (writerIndex) => {
        for (const orders of buildList(5, () => buildList(5, () => buildOrder(client)))) {
          await applyChanges(writers[writerIndex % 2], orders);
        }
      }),
    );
  }

  it('get unique order numbers without a gap', async () => {
    await write200Orders();

    expect(await pullOrderNumbers(device)).toEqual(range(1, 201));
  });

  it('hide no row from a device that polls meanwhile', async () => {
    const pages = [await pullPage(device)];
    let isWriting = true;

    const writing = write200Orders().finally(() => (isWriting = false));
    while (isWriting) pages.push(await pullPage(device, pages.at(-1).cursor));
    await writing;
    pages.push(await pullPage(device, pages.at(-1).cursor));

    expect(pages.flatMap((page) => page.records.orders)).toHaveLength(200);
  });
});
