import type { Database } from '../../src/database/database';
import { FIRST_PAGE } from '../../src/database/paging';
import { deleteRecord } from '../../src/database/recordWrites';
import { listClientAppliances } from '../../src/database/repositories/appliances';
import { listClientHistory } from '../../src/database/repositories/clientHistory';
import {
  findClientByPhone,
  findClientSummary,
  listClients,
} from '../../src/database/repositories/clients';
import {
  changeOrderStatus,
  updateOrder,
  type OrderChanges,
} from '../../src/database/repositories/orders';
import { toCalendarDate } from '../../src/domain/dates';
import { parseSearchQuery } from '../../src/domain/search';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestAppliance,
  createTestClient,
  createTestOrder,
} from '../support/factories';

let database: Database;
let clientId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ id: clientId } = await createTestClient(database, {
    name: 'Ершова',
    phone: '+79005550142',
    altPhone: '+74955550143',
  }));
});

/** The order's total is 2000. */
async function createDoneOrder(changes: OrderChanges = {}) {
  const { id: orderId } = await createTestOrder(database, { clientId });
  await addTestLineItem(database, { orderId });
  await changeOrderStatus(database, orderId, 'done');
  await updateOrder(database, orderId, changes);
  return orderId;
}

async function listNames(searchText: string, page = FIRST_PAGE) {
  const clients = await listClients(database, parseSearchQuery(searchText, 'RU'), page);
  return clients.map(({ name }) => name);
}

describe('the client list', () => {
  beforeEach(async () => {
    await createTestClient(database, { name: 'Ёлкин' });
    await createTestClient(database, { name: 'антонов' });
  });

  it('is sorted by the folded name', async () => {
    expect(await listNames('')).toEqual(['антонов', 'Ёлкин', 'Ершова']);
  });

  it('is paged', async () => {
    expect(await listNames('', { limit: 2, offset: 2 })).toEqual(['Ершова']);
  });

  it('is searched by a part of a phone', async () => {
    expect(await listNames('8 900 555')).toEqual(['Ершова']);
  });

  it('leaves out a deleted client', async () => {
    await deleteRecord(database, 'clients', clientId);

    expect(await listNames('')).toEqual(['антонов', 'Ёлкин']);
  });
});

describe('the client summary', () => {
  it('does not count a deleted order', async () => {
    await createDoneOrder();
    await deleteRecord(database, 'orders', await createDoneOrder());

    expect(await findClientSummary(database, clientId)).toMatchObject({ orderCount: 1 });
  });

  it('adds up the payments of all orders', async () => {
    await addTestPayment(database, { orderId: await createDoneOrder(), amountMinor: 50_000 });
    await addTestPayment(database, { orderId: await createDoneOrder(), amountMinor: 200_000 });

    expect(await findClientSummary(database, clientId)).toMatchObject({ paidMinor: 250_000 });
  });

  it('counts debt on done orders only', async () => {
    await addTestPayment(database, { orderId: await createDoneOrder(), amountMinor: 50_000 });
    await changeOrderStatus(database, await createDoneOrder(), 'in_progress');

    expect(await findClientSummary(database, clientId)).toMatchObject({ owedMinor: 150_000 });
  });

  it('has a warranty on its last day', async () => {
    const warrantyUntil = toCalendarDate(new Date());
    await createDoneOrder({ warrantyUntil });

    expect(await findClientSummary(database, clientId)).toMatchObject({ warrantyUntil });
  });

  it('has no warranty once it has ended', async () => {
    await createDoneOrder({ warrantyUntil: '2020-01-31' });

    expect(await findClientSummary(database, clientId)).toMatchObject({ warrantyUntil: null });
  });
});

it('finds a client by the second phone', async () => {
  expect(await findClientByPhone(database, '+74955550143')).toMatchObject({ name: 'Ершова' });
});

it('puts only the repaired appliance under warranty', async () => {
  const washer = await createTestAppliance(database, { clientId, category: 'washer' });
  await createTestAppliance(database, { clientId, category: 'oven' });
  await createDoneOrder({ applianceId: washer.id, warrantyUntil: '2099-01-31' });

  expect(await listClientAppliances(database, clientId)).toMatchObject([
    { category: 'washer', warrantyOrder: { warrantyUntil: '2099-01-31' } },
    { category: 'oven', warrantyOrder: null },
  ]);
});

describe('the client history', () => {
  it('lists the newest order first', async () => {
    await createTestOrder(database, { clientId, fault: 'Leaks' });
    await createTestOrder(database, { clientId, fault: 'Hums' });

    expect(await listClientHistory(database, clientId, FIRST_PAGE)).toMatchObject([
      { fault: 'Hums' },
      { fault: 'Leaks' },
    ]);
  });

  it('leaves out a removed line item', async () => {
    const orderId = await createDoneOrder();
    const lineItem = await addTestLineItem(database, { orderId, name: 'Cleaning' });
    await deleteRecord(database, 'lineItems', lineItem.id);

    expect(await listClientHistory(database, clientId, FIRST_PAGE)).toMatchObject([
      { lineItems: [{ name: 'Pump replacement' }] },
    ]);
  });
});
