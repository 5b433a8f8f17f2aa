import type { Database } from '../../src/database/database';
import { getRecord } from '../../src/database/recordStorage';
import { removeLineItem, updateLineItem } from '../../src/database/repositories/lineItems';
import {
  changeOrderStatus,
  deleteOrder,
  planReturnVisit,
  restoreOrder,
  setOrderDiscount,
  updateOrder,
} from '../../src/database/repositories/orders';
import { listPayments } from '../../src/database/repositories/payments';
import { earlierVisits } from '../../src/database/schema/orders';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestOrder,
  createTestPart,
} from '../support/factories';

const VISIT = { visitStart: '2027-01-26T07:00:00.000Z', visitEnd: '2027-01-26T08:00:00.000Z' };
const RETURN_VISIT = {
  visitStart: '2027-01-29T07:00:00.000Z',
  visitEnd: '2027-01-29T08:00:00.000Z',
};

let database: Database;
let orderId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  orderId = (await createTestOrder(database)).id;
});

function getOrder() {
  return getRecord(database, 'orders', orderId);
}

describe('a new order', () => {
  it('has a temporary number and no final one', async () => {
    expect(await getOrder()).toMatchObject({
      number: null,
      temporaryNumber: expect.stringMatching(/^T-[2-9A-Z]{4}$/),
    });
  });

  it('becomes scheduled when it gets a visit', async () => {
    await updateOrder(database, orderId, VISIT);

    expect((await getOrder()).status).toBe('scheduled');
  });

  it('cannot be done without line items', async () => {
    await expect(changeOrderStatus(database, orderId, 'done')).rejects.toMatchObject({
      code: 'order_has_no_line_items',
    });
  });
});

describe('visits', () => {
  it('do not change a status that was set manually', async () => {
    await changeOrderStatus(database, orderId, 'in_progress');

    await updateOrder(database, orderId, VISIT);

    expect((await getOrder()).status).toBe('in_progress');
  });

  it('stay on record after a return visit is planned', async () => {
    await updateOrder(database, orderId, VISIT);

    await planReturnVisit(database, orderId, RETURN_VISIT);

    expect(await database.orm.select().from(earlierVisits)).toMatchObject([VISIT]);
  });
});

describe('line items', () => {
  it('cannot all be removed from a done order', async () => {
    const lineItem = await addTestLineItem(database, { orderId });
    await changeOrderStatus(database, orderId, 'done');

    await expect(removeLineItem(database, lineItem.id)).rejects.toMatchObject({
      code: 'last_line_item_of_done_order',
    });
  });

  it('cannot take the subtotal past the limit', async () => {
    await addTestLineItem(database, { orderId, unitPriceMinor: 99_999_999_999 });

    await expect(addTestLineItem(database, { orderId, unitPriceMinor: 1 })).rejects.toMatchObject({
      code: 'amount_too_large',
    });
  });
});

describe('an amount discount', () => {
  it('cannot exceed the subtotal', async () => {
    await addTestLineItem(database, { orderId, unitPriceMinor: 50_000 });

    await expect(
      setOrderDiscount(database, orderId, { discountType: 'amount', discountValue: 50_001 }),
    ).rejects.toMatchObject({ code: 'discount_exceeds_subtotal' });
  });

  it('leaves a total of zero when the subtotal later falls below it', async () => {
    const lineItem = await addTestLineItem(database, { orderId, unitPriceMinor: 200_000 });
    await setOrderDiscount(database, orderId, { discountType: 'amount', discountValue: 100_000 });

    await updateLineItem(database, lineItem.id, { unitPriceMinor: 50_000 });

    expect((await getOrder()).totalMinor).toBe(0);
  });
});

describe('a deleted order', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('with shouldDeletePayments %p keeps %p payments', async (shouldDeletePayments, expected) => {
    await addTestPayment(database, { orderId });

    await deleteOrder(database, orderId, { shouldReturnParts: false, shouldDeletePayments });

    expect(await listPayments(database, orderId)).toHaveLength(expected);
  });

  it('is restored as in progress when it was done and its only part was returned', async () => {
    await addTestLineItem(database, { orderId, partId: (await createTestPart(database)).id });
    await changeOrderStatus(database, orderId, 'done');
    await deleteOrder(database, orderId, { shouldReturnParts: true, shouldDeletePayments: false });

    await restoreOrder(database, orderId);

    expect(await getOrder()).toMatchObject({ deleted: false, status: 'in_progress' });
  });
});
