import type { Database } from '../../src/database/database';
import { getRecord } from '../../src/database/recordStorage';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { deletePayment, updatePayment } from '../../src/database/repositories/payments';
import { openTestDatabase } from '../support/database';
import { addTestLineItem, addTestPayment } from '../support/factories';

let database: Database;
let orderId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  orderId = (await addTestLineItem(database, { unitPriceMinor: 315_000 })).orderId;
});

async function getBalanceMinor() {
  return (await getRecord(database, 'orders', orderId)).balanceMinor;
}

function addRefund(amountMinor: number) {
  return addTestPayment(database, { orderId, kind: 'refund', amountMinor });
}

describe("an order's balance", () => {
  it('is zero after an exact fractional payment', async () => {
    orderId = (await addTestLineItem(database, { unitPriceMinor: 1999 })).orderId;

    await addTestPayment(database, { orderId, amountMinor: 1999 });

    expect(await getBalanceMinor()).toBe(0);
  });

  it('is negative after a larger prepayment', async () => {
    await addTestPayment(database, { orderId, amountMinor: 500_000 });

    expect(await getBalanceMinor()).toBe(-185_000);
  });

  it('is zero once the overpayment is refunded', async () => {
    await addTestPayment(database, { orderId, amountMinor: 500_000 });
    await changeOrderStatus(database, orderId, 'done');

    await addRefund(185_000);

    expect(await getBalanceMinor()).toBe(0);
  });

  it('is due again when a payment is deleted', async () => {
    const payment = await addTestPayment(database, { orderId, amountMinor: 315_000 });

    await deletePayment(database, payment.id);

    expect(await getBalanceMinor()).toBe(315_000);
  });

  it('is due again when a prepayment is refunded before the order is done', async () => {
    await addTestPayment(database, { orderId, amountMinor: 100_000 });

    await addRefund(100_000);

    expect(await getBalanceMinor()).toBe(315_000);
  });

  it('stays due when the refund of a prepayment is corrected after the order is done', async () => {
    await addTestPayment(database, { orderId, amountMinor: 100_000 });
    const refund = await addRefund(100_000);
    await changeOrderStatus(database, orderId, 'done');

    await updatePayment(database, refund.id, { amountMinor: 90_000 });

    expect(await getBalanceMinor()).toBe(305_000);
  });

  it('is zero on a cancelled order', async () => {
    await changeOrderStatus(database, orderId, 'cancelled');

    expect(await getBalanceMinor()).toBe(0);
  });
});

describe('a refund on a paid, done order', () => {
  let paymentId: string;

  beforeEach(async () => {
    paymentId = (await addTestPayment(database, { orderId, amountMinor: 315_000 })).id;
    await changeOrderStatus(database, orderId, 'done');
  });

  it('creates no debt', async () => {
    await addRefund(100_000);

    expect(await getBalanceMinor()).toBe(0);
  });

  it('creates no debt when its amount is edited', async () => {
    const refund = await addRefund(100_000);

    await updatePayment(database, refund.id, { amountMinor: 200_000 });

    expect(await getBalanceMinor()).toBe(0);
  });

  it('cannot exceed the net amount paid', async () => {
    await expect(addRefund(315_001)).rejects.toMatchObject({ code: 'refund_exceeds_paid' });
  });

  it('blocks deleting the payment that it refunds', async () => {
    await addRefund(100_000);

    await expect(deletePayment(database, paymentId)).rejects.toMatchObject({
      code: 'refund_exceeds_paid',
    });
  });
});
