import { beforeEach, describe, expect, it } from 'vitest';
import {
  applyChanges,
  buildClient,
  buildEdit,
  buildInsert,
  buildLineItem,
  buildOrder,
  buildPayment,
  createInstant,
  createOrder,
  getRecord,
  pullTable,
  pushChanges,
  requestPush,
} from '../support/changes.js';
import { createOwner } from '../support/devices.js';
import { useTestServer } from '../support/testServer.js';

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
