import { createClock } from '../../src/database/clock';
import type { Database } from '../../src/database/database';
import { deleteRecord } from '../../src/database/recordWrites';
import { finishOrder } from '../../src/database/repositories/orderCompletion';
import { listPayments } from '../../src/database/repositories/payments';
import { openTestDatabase } from '../support/database';
import { addTestLineItem, createTestOrder } from '../support/factories';

let database: Database;
let now: Date;

beforeEach(async () => {
  now = new Date(2027, 0, 26, 12);
  database = await openTestDatabase({ clock: createClock(() => now.getTime()) });
});

function finishTestOrder(orderId: string, amountMinor = 200_000) {
  return finishOrder(database, orderId, {
    warrantyMonths: 6,
    payment: { amountMinor, method: 'card', paidAt: now.toISOString(), receivedBy: null },
  });
}

it('returns the order as done and paid', async () => {
  const { orderId } = await addTestLineItem(database, { unitPriceMinor: 200_000 });

  const { order } = await finishTestOrder(orderId, 200_000);

  expect(order).toMatchObject({ status: 'done', paidMinor: 200_000, balanceMinor: 0 });
});

it('starts the warranty on the completion date', async () => {
  const { orderId } = await addTestLineItem(database);

  expect((await finishTestOrder(orderId)).order.warrantyUntil).toBe('2027-07-26');
});

it('does not extend the warranty of an order that is finished again', async () => {
  const { orderId } = await addTestLineItem(database);
  await finishTestOrder(orderId);
  now = new Date(2027, 2, 1, 12);

  expect((await finishTestOrder(orderId, 0)).order.warrantyUntil).toBe('2027-07-26');
});

it('records no payment for an amount of 0', async () => {
  const { orderId } = await addTestLineItem(database);

  expect((await finishTestOrder(orderId, 0)).payments).toEqual([]);
});

it('refuses an order with no line items', async () => {
  const order = await createTestOrder(database);

  await expect(finishTestOrder(order.id)).rejects.toMatchObject({
    code: 'order_has_no_line_items',
  });
});

it('takes no payment for an order that has been deleted', async () => {
  const { orderId } = await addTestLineItem(database);
  await deleteRecord(database, 'orders', orderId);

  await expect(finishTestOrder(orderId)).rejects.toMatchObject({ code: 'record_deleted' });

  expect(await listPayments(database, orderId)).toEqual([]);
});
