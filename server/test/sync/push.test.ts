import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/database/connection.js';
import {
  applyChanges,
  buildCertificate,
  buildClient,
  buildDelete,
  buildEdit,
  buildInsert,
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
  pushChanges,
  requestPush,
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

describe('validation', () => {
  it('rejects an invalid change alone, and names its field', async () => {
    const changes = [buildClient(), buildClient({ phone: '123' }), buildClient()];

    const { body } = await requestPush(device, changes);

    expect(body.results).toEqual([
      { id: changes[0].id, status: 'applied' },
      {
        id: changes[1].id,
        status: 'rejected',
        error: { code: 'validation_failed', message: expect.stringMatching(/^phone: /) },
      },
      { id: changes[2].id, status: 'applied' },
    ]);
  });

  it('rejects the changes that depend on a rejected one', async () => {
    const client = buildClient({ name: '' });

    const outcomes = await pushChanges(device, [
      client,
      buildEdit(client, { notes: 'Dog' }),
      buildOrder(client),
    ]);

    expect(outcomes).toEqual(['validation_failed', 'record_not_found', 'parent_not_found']);
  });

  it('applies a rejected change when it is retried after its parent', async () => {
    const client = buildClient();
    const secondOrder = buildOrder(client);
    await pushChanges(device, [secondOrder]);

    await applyChanges(device, [client, secondOrder]);

    expect((await getRecord(device, secondOrder)).number).toBe(2);
  });

  it('rejects an edit that contradicts the stored fields', async () => {
    await editOrder('09:00', {
      visitStart: createInstant('14:00'),
      visitEnd: createInstant('15:00'),
    });

    const outcomes = await pushChanges(device, [
      buildEdit(order, { visitStart: createInstant('16:00') }),
    ]);

    expect(outcomes).toEqual(['validation_failed']);
  });

  it.each([
    ['an unknown table', () => ({ ...buildClient(), table: 'users' })],
    ['an id that is no UUID', () => ({ ...buildClient(), id: 'Change-1' })],
    ['a client name of 81 characters', () => buildClient({ name: 'я'.repeat(81) })],
    ['a phone of 16 digits', () => buildClient({ phone: '1234567890123456' })],
    ['an address of 501 characters', () => buildClient({ address: 'a'.repeat(501) })],
    ['notes of 5,001 characters', () => buildClient({ notes: 'a'.repeat(5001) })],
    ['a blank fault', () => buildEdit(order, { fault: ' ' })],
    ['a fault of 1,001 characters', () => buildEdit(order, { fault: 'a'.repeat(1001) })],
    ['a null required field', () => buildEdit(order, { status: null })],
    [
      'a discount of 100.01%',
      () => buildEdit(order, { discountType: 'percent', discountValue: 10_001 }),
    ],
    ['30 February', () => buildEdit(order, { warrantyUntil: '2027-02-30' })],
    ['the year 0000', () => buildPayment(order, { paidAt: '0000-01-01T00:00:00.000Z' })],
    ['a negative amount', () => buildPayment(order, { amountMinor: -1 })],
    ['a fraction of a minor unit', () => buildPayment(order, { amountMinor: 0.5 })],
    ['an amount of 1,000,000,000', () => buildPayment(order, { amountMinor: 100_000_000_000 })],
    ['a quantity of 0', () => buildLineItem(order, { qtyMilli: 0 })],
    ['a quantity of 100,000', () => buildLineItem(order, { qtyMilli: 100_000_000 })],
    [
      'a line amount of 1,000,000,000',
      () => buildLineItem(order, { qtyMilli: 2000, unitPriceMinor: 50_000_000_000 }),
    ],
    ['the year 10000 in UTC', () => buildPayment(order, { paidAt: '9999-12-31T23:00:00-05:00' })],
    ['an instant with no time zone', () => buildPayment(order, { paidAt: '2024-03-06T10:00:00' })],
    ['a part name of 201 characters', () => buildInsert('parts', { name: 'a'.repeat(201) })],
  ])('rejects %s', async (_title, buildChange) => {
    expect(await pushChanges(device, [buildChange()])).toEqual(['validation_failed']);
  });

  it('stores the largest amount exactly', async () => {
    const payment = buildPayment(order, { amountMinor: 99_999_999_999 });

    await applyChanges(device, [payment]);

    expect((await getRecord(device, payment)).amountMinor).toBe(99_999_999_999);
  });

  it('drops NUL and lone surrogates from text', async () => {
    await editOrder('10:00', { notes: 'a\u0000b\ud83dc\ude00 😀' });

    expect((await getRecord(device, order)).notes).toBe('abc 😀');
  });

  it('keeps quotes, backslashes and control characters in text', async () => {
    const notes = `'"}]; \\u0000 $1 \n\t\u0001 Ёлкина <b>& Co`;

    await editOrder('10:00', { notes });

    expect(await pullTable(device, 'orders')).toMatchObject([{ notes }]);
  });

  it.each(['2024-03-06T10:00:00Z', '2024-03-06T10:00:00.000000Z', '2024-03-06T13:00:00+03:00'])(
    'normalizes the instant %s before comparing it',
    async (visitStart) => {
      await editOrder('10:00', { visitStart, visitEnd: '2024-03-06T10:00:00.5Z' });

      expect((await getRecord(device, order)).visitStart).toBe('2024-03-06T10:00:00.000Z');
    },
  );

  it('strips the formatting of a phone', async () => {
    const client = buildClient({ phone: '+7 (916) 000-11-22' });

    await applyChanges(device, [client]);

    expect((await getRecord(device, client)).phone).toBe('+79160001122');
  });

  it('treats an uppercase UUID as the same record', async () => {
    const recordId = order.recordId.toUpperCase();

    await applyChanges(device, [buildEdit({ ...order, recordId }, { notes: 'Edited' })]);

    expect(await pullTable(device, 'orders')).toMatchObject([{ notes: 'Edited' }]);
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
