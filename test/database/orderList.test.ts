import type { Database } from '../../src/database/database';
import { FIRST_PAGE } from '../../src/database/paging';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import {
  countOrdersByStatus,
  countOrdersNeedingAttention,
  listOrders,
} from '../../src/database/repositories/orderList';
import { changeOrderStatus, type NewOrder } from '../../src/database/repositories/orders';
import type { OrderStatus } from '../../src/domain/enumerations';
import type { OrderFilter } from '../../src/domain/orderStatus';
import { parseSearchQuery } from '../../src/domain/search';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestClient,
  createTestOrder,
} from '../support/factories';
import { buildTestVisit } from '../support/visits';

const NOW = new Date('2027-01-26T15:00');

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function createOrderWithStatus(status: OrderStatus, fields: Partial<NewOrder> = {}) {
  const order = await createTestOrder(database, { fault: status, ...fields });
  await addTestLineItem(database, { orderId: order.id });
  await changeOrderStatus(database, order.id, status);
  return order;
}

async function listFaults(filter: OrderFilter, searchText = '') {
  const orders = await listOrders(
    database,
    { filter, searchQuery: parseSearchQuery(searchText, 'RU') },
    FIRST_PAGE,
    NOW,
  );
  return orders.map((order) => order.fault);
}

describe('filters', () => {
  it('lists active orders in working order', async () => {
    for (const status of [
      'new',
      'done',
      'waiting_parts',
      'in_progress',
      'cancelled',
      'scheduled',
    ] as const) {
      await createOrderWithStatus(status);
    }

    expect(await listFaults('active')).toEqual([
      'in_progress',
      'scheduled',
      'waiting_parts',
      'new',
    ]);
  });

  it('treats a scheduled visit as overdue once it has ended', async () => {
    await createTestOrder(database, { fault: 'missed', ...buildTestVisit('2027-01-26T10:00') });
    await createTestOrder(database, { fault: 'current', ...buildTestVisit('2027-01-26T14:30') });

    expect(await listFaults('overdue')).toEqual(['missed']);
  });

  it('treats work in progress as overdue only from the next day', async () => {
    await createOrderWithStatus('in_progress', {
      fault: 'today',
      ...buildTestVisit('2027-01-26T10:00'),
    });
    await createOrderWithStatus('in_progress', {
      fault: 'yesterday',
      ...buildTestVisit('2027-01-25T10:00'),
    });

    expect(await listFaults('overdue')).toEqual(['yesterday']);
  });

  it('lists the largest debt first', async () => {
    const order = await createOrderWithStatus('done', { fault: 'larger' });
    await addTestLineItem(database, { orderId: order.id });
    await createOrderWithStatus('done', { fault: 'smaller' });

    expect(await listFaults('unpaid')).toEqual(['larger', 'smaller']);
  });

  it('treats only a done order with a balance as unpaid', async () => {
    await createOrderWithStatus('in_progress');
    await createOrderWithStatus('done', { fault: 'unpaid' });
    const paidOrder = await createOrderWithStatus('done');
    await addTestPayment(database, { orderId: paidOrder.id });

    expect(await listFaults('unpaid')).toEqual(['unpaid']);
  });

  it.each([
    ['all', []],
    ['new', []],
    ['deleted', ['new']],
  ] as const)('applies the filter %s to a deleted order', async (filter, expectedFaults) => {
    const order = await createOrderWithStatus('new');
    await deleteRecord(database, 'orders', order.id);

    expect(await listFaults(filter)).toEqual(expectedFaults);
  });

  it("keeps a deleted client's orders", async () => {
    const order = await createOrderWithStatus('new');
    await deleteRecord(database, 'clients', order.clientId);

    expect(await listFaults('all')).toEqual(['new']);
  });
});

describe('search', () => {
  it.each(['елкин петр', '8 916 555', '01-02', 'САДОВАЯ', 'садовая пётр', 'пётр садовая 8'])(
    'finds an order by "%s"',
    async (searchText) => {
      const client = await createTestClient(database, {
        name: 'Пётр Ёлкин',
        phone: '+79165550102',
      });
      await createTestOrder(database, {
        clientId: client.id,
        address: 'ул. Садовая, 8',
        fault: 'match',
      });
      await createTestOrder(database);

      expect(await listFaults('all', searchText)).toEqual(['match']);
    },
  );

  it('finds an order by its temporary number after sync has numbered it', async () => {
    const order = await createTestOrder(database, { fault: 'match' });
    await updateRecord(database, 'orders', order.id, { number: 142, temporaryNumber: 'T-7K2Q' });

    expect(await listFaults('all', 't-7k2q')).toEqual(['match']);
  });

  it.each(['#89', '№\u00A089'])('reads %p as an order number, not a phone', async (searchText) => {
    const order = await createTestOrder(database, { fault: 'match' });
    await updateRecord(database, 'orders', order.id, { number: 89 });
    const client = await createTestClient(database, { phone: '+79165550189' });
    await createTestOrder(database, { clientId: client.id });

    expect(await listFaults('all', searchText)).toEqual(['match']);
  });

  it('treats % as text', async () => {
    await createTestOrder(database, { address: 'Shop "100%"', fault: 'match' });
    await createTestOrder(database);

    expect(await listFaults('all', '%')).toEqual(['match']);
  });
});

describe('counts', () => {
  beforeEach(async () => {
    for (const status of ['new', 'new', 'waiting_parts', 'done'] as const)
      await createOrderWithStatus(status);
    await deleteRecord(database, 'orders', (await createTestOrder(database)).id);
  });

  it('counts orders by status', async () => {
    expect(await countOrdersByStatus(database)).toEqual({
      new: 2,
      waiting_parts: 1,
      done: 1,
      active: 3,
      all: 4,
      deleted: 1,
    });
  });

  it('counts the orders that need attention', async () => {
    expect(await countOrdersNeedingAttention(database, NOW)).toEqual({
      overdue: 0,
      unscheduled: 2,
      unpaid: 1,
      waiting_parts: 1,
    });
  });
});
