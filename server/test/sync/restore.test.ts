import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { startNewEpoch } from '../../src/modules/workspace/epoch.js';
import {
  applyChanges,
  buildClient,
  buildEdit,
  buildInsert,
  createInstant,
  createOrder,
  getRecord,
  pullPage,
  pullTable,
  requestPull,
  requestPush,
  restoreRecords,
} from '../support/changes.js';
import { createOwner, getOutcome, getWorkspace, requestJoin, signIn } from '../support/devices.js';
import { runSql, useTestServer } from '../support/testServer.js';

const server = useTestServer();
let device;
let order;
let backedUpOrder;
let oldCursor;

beforeEach(async () => {
  device = await createOwner(server);
  order = await createOrder(device, { notes: 'In the backup' });
  backedUpOrder = await getRecord(device, order);
  oldCursor = (await pullPage(device)).cursor;
});

/** Sends back copies of the order, with what had changed in each after the backup. */
function restoreOrders(...differences) {
  const copies = differences.map((fields) => ({
    ...backedUpOrder,
    version: 10,
    updatedAt: createInstant('12:00'),
    ...fields,
  }));
  return restoreRecords(device, 'orders', copies);
}

describe('without a restore', () => {
  it('ignores copies', async () => {
    await restoreOrders({ notes: 'Copy' });

    expect((await getRecord(device, order)).notes).toBe('In the backup');
  });

  it.each([
    ['pull', () => requestPull(device, oldCursor)],
    ['push', () => requestPush(device, [buildClient()], oldCursor)],
  ])('refuses a %s when the database has gone back in time', async (_title, sendRequest) => {
    await runSql(server, 'update workspaces set version = version - 1 where id = $1', [
      device.workspace.id,
    ]);

    expect(getOutcome(await sendRequest())).toBe('database_unavailable');
  });
});

describe('in a new epoch', () => {
  beforeEach(async () => {
    await startNewEpoch(server.database);
  });

  it('answers an old cursor with the version of the backup', async () => {
    expect(await pullPage(device, oldCursor)).toMatchObject({
      restore: { backupVersion: 3 },
      cursor: oldCursor,
      records: { orders: [] },
    });
  });

  it('asks a device that missed an epoch for all its records', async () => {
    await startNewEpoch(server.database);

    expect((await pullPage(device, oldCursor)).restore).toEqual({ backupVersion: 0 });
  });

  it('refuses a push with an old cursor', async () => {
    expect(getOutcome(await requestPush(device, [buildClient()], oldCursor))).toBe('epoch_changed');
  });

  it('refuses the invite code of the backup', async () => {
    expect(getOutcome(await requestJoin(await signIn(server), device.workspace.inviteCode))).toBe(
      'invalid_invite_code',
    );
  });

  it('asks the owner for a review', async () => {
    expect((await getWorkspace(device)).needsReview).toBe(true);
  });

  it.each([
    [10, 11],
    [11, 10],
  ])('keeps the highest version when %i arrives before %i', async (...versions) => {
    for (const version of versions) await restoreOrders({ version, notes: `Version ${version}` });

    expect((await getRecord(device, order)).notes).toBe('Version 11');
  });

  it('takes back a deletion', async () => {
    await restoreOrders({ deleted: true });

    expect((await getRecord(device, order)).deleted).toBe(true);
  });

  it('merges a late copy without undoing an edit made since the restore', async () => {
    await applyChanges(device, [
      buildEdit(order, { notes: 'Since the restore' }, createInstant('13:00')),
    ]);

    await restoreOrders({ notes: 'Late copy', status: 'done' });

    expect(await getRecord(device, order)).toMatchObject({
      notes: 'Since the restore',
      status: 'done',
    });
  });

  it('applies a queued edit that is older than the restored copy', async () => {
    const lostOrder = { table: 'orders', recordId: randomUUID() };
    await restoreOrders({ id: lostOrder.recordId, number: 2, status: 'done' });

    await applyChanges(device, [buildEdit(lostOrder, { notes: 'Queued' }, createInstant('10:00'))]);

    expect(await getRecord(device, lostOrder)).toMatchObject({ notes: 'Queued', status: 'done' });
  });

  it('does not let a replayed insert undo the edits in a restored copy', async () => {
    const insert = buildInsert('orders', order.payload);
    await restoreOrders({ id: insert.recordId, number: 2, notes: 'Edited by a colleague' });

    await applyChanges(device, [insert]);

    expect((await getRecord(device, insert)).notes).toBe('Edited by a colleague');
  });

  it('renumbers only the restored order whose number has been taken', async () => {
    await createOrder(device, { notes: 'New' });

    await restoreOrders(
      { id: randomUUID(), number: 2, notes: 'Was 2' },
      { id: randomUUID(), number: 3, notes: 'Was 3' },
    );

    const orders = await pullTable(device, 'orders');
    expect(Object.fromEntries(orders.map(({ number, notes }) => [number, notes]))).toEqual({
      1: 'In the backup',
      2: 'New',
      3: 'Was 3',
      4: 'Was 2',
    });
  });

  it('rejects an invalid or orphaned copy alone', async () => {
    const outcomes = await restoreOrders(
      { id: randomUUID(), fault: '' },
      { id: randomUUID(), clientId: randomUUID() },
      { notes: 'Valid' },
    );

    expect(outcomes).toEqual(['validation_failed', 'parent_not_found', 'applied']);
  });

  it('does not report a user that the backup lacks as removed', async () => {
    expect(getOutcome(await requestPull(await signIn(server), oldCursor))).toBe(
      'workspace_required',
    );
  });
});

describe('recreating a workspace', () => {
  it('makes its devices send all their records', async () => {
    await runSql(server, 'delete from workspaces where id = $1', [device.workspace.id]);

    const newOwner = await createOwner(server, { id: device.workspace.id });

    expect((await pullPage(newOwner, oldCursor)).restore).toEqual({ backupVersion: 0 });
  });
});
