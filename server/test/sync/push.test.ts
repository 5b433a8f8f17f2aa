import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/database/connection.js';
import {
  applyChanges,
  buildCertificate,
  buildClient,
  buildDelete,
  buildEdit,
  buildLineItem,
  buildList,
  buildOrder,
  buildPayment,
  createInstant,
  createOrder,
  getRecord,
  pullOrderNumbers,
  pullPage,
  pullTable,
} from '../support/changes.js';
import { connectDevice, createOwner } from '../support/devices.js';
import { startInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();
let device;
let order;

beforeEach(async () => {
  device = await createOwner(server);
  order = await createOrder(device, { notes: 'Original' });
});

function editOrder(time, payload) {
  return applyChanges(device, [buildEdit(order, payload, createInstant(time))]);
}

describe('merge', () => {
  it('keeps the later of two edits of one field, although it arrived first', async () => {
    await editOrder('11:00', { notes: 'Later' });
    await editOrder('10:00', { notes: 'Earlier' });

    expect(await getRecord(device, order)).toMatchObject({
      notes: 'Later',
      updatedAt: '2024-03-05T11:00:00.000Z',
    });
  });

  it('gives a tie to the edit that arrives later', async () => {
    await editOrder('10:00', { notes: 'First' });
    await editOrder('10:00', { notes: 'Second' });

    expect((await getRecord(device, order)).notes).toBe('Second');
  });

  it('ignores an edit that is older than the record', async () => {
    await editOrder('07:00', { notes: 'Stale' });

    expect((await getRecord(device, order)).notes).toBe('Original');
  });

  it('keeps edits of different fields, whatever their order', async () => {
    const visit = { visitStart: createInstant('14:00'), visitEnd: createInstant('15:00') };

    await editOrder('12:00', { status: 'in_progress' });
    await editOrder('11:00', visit);
    await editOrder('10:00', { notes: 'Ring twice' });

    expect(await getRecord(device, order)).toMatchObject({
      status: 'in_progress',
      notes: 'Ring twice',
      ...visit,
    });
  });

  it('does not combine the discount type of one edit with the value of another', async () => {
    await editOrder('09:00', { discountType: 'amount', discountValue: 3000 });
    await editOrder('11:00', { discountValue: 5000 });
    await editOrder('10:00', { discountType: 'percent', discountValue: 1000 });

    expect(await getRecord(device, order)).toMatchObject({
      discountType: 'amount',
      discountValue: 5000,
    });
  });

  it('does not undo a delete with a later edit', async () => {
    await applyChanges(device, [buildDelete(order, createInstant('10:00'))]);
    await editOrder('11:00', { notes: 'Edited' });

    expect(await getRecord(device, order)).toMatchObject({ deleted: true, notes: 'Edited' });
  });

  it('restores a deleted record on request', async () => {
    await applyChanges(device, [buildDelete(order, createInstant('10:00'))]);
    await editOrder('11:00', { deleted: false });

    expect((await getRecord(device, order)).deleted).toBe(false);
  });

  it('applies the fields that a delete carries', async () => {
    const lineItem = buildLineItem(order);
    const removedAt = createInstant('10:00');

    await applyChanges(device, [lineItem, buildDelete(lineItem, removedAt, { removedAt })]);

    expect(await getRecord(device, lineItem)).toMatchObject({ deleted: true, removedAt });
  });

  it('ignores unknown, server-owned and immutable fields', async () => {
    await editOrder('10:00', {
      colour: 'red',
      id: randomUUID(),
      workspaceId: randomUUID(),
      number: 77,
      createdAt: createInstant('01:00'),
    });

    expect(await getRecord(device, order)).toMatchObject({
      id: order.recordId,
      number: 1,
      createdAt: '2024-03-05T08:00:00.000Z',
    });
  });
});

describe('omitted fields', () => {
  it.each([undefined, null, {}])('deletes a record with the payload %j', async (payload) => {
    await applyChanges(device, [{ ...buildDelete(order, createInstant('10:00')), payload }]);

    expect((await getRecord(device, order)).deleted).toBe(true);
  });

  it('dates a status by the change that set it', async () => {
    await editOrder('10:00', { status: 'done' });
    await editOrder('11:00', { status: 'done', notes: 'Edited' });

    expect((await getRecord(device, order)).statusChangedAt).toBe('2024-03-05T10:00:00.000Z');
  });

  it("dates a line item's return to stock by its deletion", async () => {
    const lineItem = buildLineItem(order);

    await applyChanges(device, [lineItem, buildDelete(lineItem, createInstant('10:00'))]);

    expect((await getRecord(device, lineItem)).removedAt).toBe('2024-03-05T10:00:00.000Z');
  });

  it("gives a certificate the workspace's currency", async () => {
    const owner = await createOwner(server, { currency: 'EUR' });
    const certificate = buildCertificate(await createOrder(owner), 'a.pdf');

    await applyChanges(owner, [certificate]);

    expect((await getRecord(owner, certificate)).currency).toBe('EUR');
  });
});

describe('replay', () => {
  it('stores one payment and uses one order number', async () => {
    const client = buildClient();
    const secondOrder = buildOrder(client);
    const changes = [client, secondOrder, buildPayment(secondOrder)];

    await applyChanges(device, changes);
    await applyChanges(device, [...changes, buildOrder(client)]);

    expect(await pullTable(device, 'payments')).toHaveLength(1);
    expect(await pullOrderNumbers(device)).toEqual([1, 2, 3]);
  });

  it("delivers a colleague's later value instead of overwriting it", async () => {
    const edit = buildEdit(order, { notes: 'Mine' }, '2999-01-01T00:00:00.000Z');
    await applyChanges(device, [edit]);
    await applyChanges(device, [
      buildEdit(order, { notes: 'Colleague' }, new Date().toISOString()),
    ]);
    const { cursor } = await pullPage(device);

    await applyChanges(device, [edit]);

    expect((await pullPage(device, cursor)).records.orders).toMatchObject([{ notes: 'Colleague' }]);
  });

  it('is recognised inside one push', async () => {
    const edit = buildEdit(order, { notes: 'First' });

    await applyChanges(device, [edit, buildEdit(order, { notes: 'Second' }), edit]);

    expect((await getRecord(device, order)).notes).toBe('Second');
  });
});

it('runs as many statements for 1,000 changes as for 2', async () => {
  const statements = [];
  const database = createDatabase(server.config.databaseUrl, server.logger, {
    logQuery: (statement) => statements.push(statement),
  });
  const observedDevice = connectDevice(await startInstance(server, { database }), device);
  const buildPair = () => [buildEdit(order, { notes: 'Edited' }), buildLineItem(order)];

  await applyChanges(observedDevice, buildPair());
  const smallPushStatements = statements.splice(0);
  await applyChanges(observedDevice, buildList(500, buildPair).flat());

  expect(statements).toEqual(smallPushStatements);
});
