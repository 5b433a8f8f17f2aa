import type { Database } from '../../src/database/database';
import { deleteRecord } from '../../src/database/recordWrites';
import { findOrderWithRelations } from '../../src/database/repositories/orderRelations';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  createTestAppliance,
  createTestClient,
  createTestExpense,
  createTestOrder,
} from '../support/factories';

let database: Database;
let clientId: string;

beforeEach(async () => {
  database = await openTestDatabase();
  clientId = (await createTestClient(database)).id;
});

describe('findOrderWithRelations', () => {
  it('lists the earlier orders of the same client, newest first', async () => {
    await createTestOrder(database, { clientId, fault: 'First' });
    await createTestOrder(database, { clientId, fault: 'Second' });
    await createTestOrder(database, { fault: 'Other client' });
    const order = await createTestOrder(database, { clientId });
    await createTestOrder(database, { clientId, fault: 'Later' });

    const details = await findOrderWithRelations(database, order.id);

    expect(details?.previousOrders.map(({ order }) => order.fault)).toEqual(['Second', 'First']);
  });

  it('omits a deleted previous order', async () => {
    const previousOrder = await createTestOrder(database, { clientId });
    await deleteRecord(database, 'orders', previousOrder.id);
    const order = await createTestOrder(database, { clientId });

    expect((await findOrderWithRelations(database, order.id))?.previousOrders).toEqual([]);
  });

  it('counts only done orders as previous repairs of the appliance', async () => {
    const { id: applianceId } = await createTestAppliance(database, { clientId });
    const doneOrder = await createTestOrder(database, { clientId, applianceId });
    await addTestLineItem(database, { orderId: doneOrder.id });
    await changeOrderStatus(database, doneOrder.id, 'done');
    await createTestOrder(database, { clientId, applianceId });
    const order = await createTestOrder(database, { clientId, applianceId });

    expect((await findOrderWithRelations(database, order.id))?.previousRepairCount).toBe(1);
  });

  it('links a warranty callback and its original order both ways', async () => {
    const original = await createTestOrder(database, { clientId });
    const callback = await createTestOrder(database, { clientId, callbackOfOrderId: original.id });

    expect(await findOrderWithRelations(database, callback.id)).toMatchObject({
      originalOrder: { id: original.id },
    });
    expect(await findOrderWithRelations(database, original.id)).toMatchObject({
      callbackOrders: [{ id: callback.id }],
    });
  });

  it('lists only the expenses linked to the order', async () => {
    const order = await createTestOrder(database, { clientId });
    await createTestExpense(database, { orderId: order.id, note: 'Parking' });
    await createTestExpense(database, { note: 'Flyers' });

    expect((await findOrderWithRelations(database, order.id))?.expenses).toMatchObject([
      { note: 'Parking' },
    ]);
  });
});
