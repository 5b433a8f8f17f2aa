import { delay } from 'es-toolkit/promise/delay';

import { FIRST_PAGE } from '../../src/database/paging';
import { getRecord } from '../../src/database/recordStorage';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { listClients } from '../../src/database/repositories/clients';
import { removeLineItem, updateLineItem } from '../../src/database/repositories/lineItems';
import { changeOrderStatus, updateOrder } from '../../src/database/repositories/orders';
import { getStockMilli, recountStock } from '../../src/database/repositories/stock';
import { updateWorkspace } from '../../src/services/api/workspaceApi';
import {
  addTestLineItem,
  createTestClient,
  createTestOrder,
  createTestPart,
} from '../support/factories';
import {
  createMemberDevice,
  createThreeDevices,
  dropResponse,
  expectSyncFailure,
  getAccountState,
  setUpServer,
  syncDevices,
  YEAR_MS,
  type SyncDevice,
} from '../support/syncDevice';

// Separates two edits by more than the few milliseconds by which a timestamp may lead the clock.
const EDIT_INTERVAL_MS = 20;
const VISIT = { visitStart: '2027-01-27T10:00:00.000Z', visitEnd: '2027-01-27T11:00:00.000Z' };

let first: SyncDevice;
let second: SyncDevice;
let third: SyncDevice;

setUpServer();
beforeEach(async () => {
  [first, second, third] = await createThreeDevices();
});

async function syncAndRead<Value>(read: (device: SyncDevice) => Promise<Value>) {
  await syncDevices(first, second, third);
  return Promise.all([first, second, third].map(read));
}

describe('edits of one order', () => {
  let orderId: string;
  const readOrder = ({ database }: SyncDevice) => getRecord(database, 'orders', orderId);
  const readNotes = async (device: SyncDevice) => (await readOrder(device)).notes;
  const readStatus = async (device: SyncDevice) => (await readOrder(device)).status;

  beforeEach(async () => {
    orderId = (await createTestOrder(first.database)).id;
    await syncDevices(first, second, third);
  });

  it('keeps the notes, the visit and the status that three devices changed offline', async () => {
    await updateOrder(first.database, orderId, { notes: 'Call first' });
    await updateOrder(second.database, orderId, VISIT);
    await changeOrderStatus(third.database, orderId, 'in_progress');

    const expected = { ...VISIT, notes: 'Call first', status: 'in_progress' };
    expect(await syncAndRead(readOrder)).toMatchObject([expected, expected, expected]);
  });

  it('schedules a new order on every device when it gets a visit', async () => {
    await updateOrder(second.database, orderId, VISIT);

    expect(await syncAndRead(readStatus)).toEqual(['scheduled', 'scheduled', 'scheduled']);
  });

  it('keeps a status that was set offline before another device planned the visit', async () => {
    await changeOrderStatus(first.database, orderId, 'cancelled');
    await delay(EDIT_INTERVAL_MS);
    await updateOrder(second.database, orderId, VISIT);

    expect(await syncAndRead(readStatus)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  it("keeps a colleague's status when the device edits the order before it plans the visit", async () => {
    await changeOrderStatus(first.database, orderId, 'cancelled');
    await delay(EDIT_INTERVAL_MS);
    await updateOrder(second.database, orderId, { notes: 'Call first' });
    await updateOrder(second.database, orderId, VISIT);

    expect(await syncAndRead(readStatus)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  it("keeps a colleague's status when the device plans a visit and then removes it", async () => {
    await changeOrderStatus(first.database, orderId, 'cancelled');
    await delay(EDIT_INTERVAL_MS);
    await updateOrder(second.database, orderId, VISIT);
    await updateOrder(second.database, orderId, { visitStart: null, visitEnd: null });

    expect(await syncAndRead(readStatus)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  it('schedules an order that a colleague has reopened', async () => {
    await changeOrderStatus(first.database, orderId, 'cancelled');
    await changeOrderStatus(first.database, orderId, 'new');
    await syncDevices(first, second);

    await updateOrder(second.database, orderId, VISIT);

    expect(await syncAndRead(readStatus)).toEqual(['scheduled', 'scheduled', 'scheduled']);
  });

  it('keeps the later edit of a field although it is pushed first', async () => {
    await updateOrder(second.database, orderId, { notes: 'Earlier' });
    await delay(EDIT_INTERVAL_MS);
    await updateOrder(first.database, orderId, { notes: 'Later' });

    expect(await syncAndRead(readNotes)).toEqual(['Later', 'Later', 'Later']);
  });

  it('lets a colleague overwrite the edit of a device whose clock is a year ahead', async () => {
    first.setClockSkewMs(YEAR_MS);
    await updateOrder(first.database, orderId, { notes: 'Ahead' });
    await syncDevices(first);
    await delay(EDIT_INTERVAL_MS);
    await updateOrder(second.database, orderId, { notes: 'Colleague' });

    expect(await syncAndRead(readNotes)).toEqual(['Colleague', 'Colleague', 'Colleague']);
  });

  it('applies the edit of a device whose clock is a year behind', async () => {
    second.setClockSkewMs(-YEAR_MS);
    await updateOrder(second.database, orderId, { notes: 'Behind' });

    expect(await syncAndRead(readNotes)).toEqual(['Behind', 'Behind', 'Behind']);
  });

  it("ends with a colleague's later value after a push response is lost", async () => {
    await updateOrder(first.database, orderId, { notes: 'Unacknowledged' });
    first.interceptNext('/sync/push', dropResponse);
    await expectSyncFailure(first);
    await syncDevices(second);
    await updateOrder(second.database, orderId, { notes: 'Colleague' });
    await syncDevices(second);

    expect(await syncAndRead(readNotes)).toEqual(['Colleague', 'Colleague', 'Colleague']);
  });

  it.each(['/sync/push', '/sync/pull'])(
    'syncs an edit made while %s is in flight',
    async (path) => {
      await updateOrder(first.database, orderId, { notes: 'Before' });
      first.interceptNext(path, (send) =>
        send().finally(() => updateOrder(first.database, orderId, { notes: 'During' })),
      );
      await syncDevices(first);

      expect(await readNotes(first)).toBe('During');
      expect(await syncAndRead(readNotes)).toEqual(['During', 'During', 'During']);
    },
  );

  it('syncs notes without the NUL and the lone surrogate that were pasted into them', async () => {
    await updateOrder(first.database, orderId, { notes: 'a\0b\ud83dc' });

    expect(await syncAndRead(readNotes)).toEqual(['abc', 'abc', 'abc']);
  });
});

describe('a stock of 3', () => {
  let partId: string;
  const readStock = ({ database }: SyncDevice) => getStockMilli(database, partId);

  beforeEach(async () => {
    partId = (await createTestPart(first.database, { stockMilli: 3000 })).id;
    await syncDevices(first, second, third);
  });

  it('is 0 after three devices each use 1 offline', async () => {
    for (const { database } of [first, second, third]) await addTestLineItem(database, { partId });

    expect(await syncAndRead(readStock)).toEqual([0, 0, 0]);
  });

  it('is 3 after two devices remove the same line of 2', async () => {
    const lineItem = await addTestLineItem(first.database, { partId, qtyMilli: 2000 });
    await syncDevices(first, second);
    await removeLineItem(first.database, lineItem.id);
    await removeLineItem(second.database, lineItem.id);

    expect(await syncAndRead(readStock)).toEqual([3000, 3000, 3000]);
  });

  it('is 3 after one device edits a line that another removes', async () => {
    const lineItem = await addTestLineItem(first.database, { partId });
    await syncDevices(first, second);
    await removeLineItem(second.database, lineItem.id);
    await updateLineItem(first.database, lineItem.id, { qtyMilli: 2000 });

    expect(await syncAndRead(readStock)).toEqual([3000, 3000, 3000]);
  });

  it('follows only the later of two quantity edits made after a recount', async () => {
    const lineItem = await addTestLineItem(first.database, { partId });
    await recountStock(first.database, partId, 2000);
    await syncDevices(first, second);

    await updateLineItem(first.database, lineItem.id, { qtyMilli: 3000 });
    await delay(EDIT_INTERVAL_MS);
    await updateLineItem(second.database, lineItem.id, { qtyMilli: 2000 });

    expect(await syncAndRead(readStock)).toEqual([1000, 1000, 1000]);
  });

  it('is 2 after two devices each recount to 2', async () => {
    await recountStock(first.database, partId, 2000);
    await recountStock(second.database, partId, 2000);

    expect(await syncAndRead(readStock)).toEqual([2000, 2000, 2000]);
  });

  it('is 2 when a use syncs after a later recount to 2', async () => {
    await addTestLineItem(second.database, { partId });
    await delay(EDIT_INTERVAL_MS);
    await recountStock(first.database, partId, 2000);

    expect(await syncAndRead(readStock)).toEqual([2000, 2000, 2000]);
  });
});

it('keeps a client deleted that another device edits afterwards', async () => {
  const client = await createTestClient(first.database);
  await syncDevices(first, second);
  await deleteRecord(first.database, 'clients', client.id);
  await updateRecord(second.database, 'clients', client.id, { notes: 'Has a dog' });
  await syncDevices(first, second);

  expect((await getRecord(second.database, 'clients', client.id)).deleted).toBe(true);
});

it('does not list a deleted client after the first sync of a new device', async () => {
  const client = await createTestClient(first.database);
  await deleteRecord(first.database, 'clients', client.id);
  await syncDevices(first);

  const { database } = await createMemberDevice(first);

  expect(await listClients(database, [], FIRST_PAGE)).toEqual([]);
});

it("delivers the owner's certificate header to a member", async () => {
  await updateWorkspace(first.apiClient, { certificateHeader: 'Tax number 7701' });
  await syncDevices(second);

  expect(getAccountState(second).workspace?.certificateHeader).toBe('Tax number 7701');
});
