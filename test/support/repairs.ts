import type { Database } from '../../src/database/database';
import type { NewLineItem } from '../../src/database/repositories/lineItems';
import { changeOrderStatus } from '../../src/database/repositories/orders';
import type { Appliance, Order } from '../../src/domain/records';
import {
  addTestLineItem,
  createTestAppliance,
  createTestClient,
  createTestOrder,
} from './factories';

type RepairFields = Partial<
  Pick<Appliance, 'category' | 'brand' | 'model'> & Pick<Order, 'errorCode'>
>;

/** Creates a new order for an appliance, by default a Bosch washer that shows F18. */
export async function createApplianceOrder(
  database: Database,
  { errorCode = 'F18', ...applianceFields }: RepairFields = {},
) {
  const { id: clientId } = await createTestClient(database);
  const appliance = await createTestAppliance(database, {
    clientId,
    brand: 'Bosch',
    ...applianceFields,
  });
  return createTestOrder(database, { clientId, applianceId: appliance.id, errorCode });
}

export async function createDoneRepair(
  database: Database,
  fields: RepairFields = {},
  lineItems: Partial<NewLineItem>[] = [{}],
) {
  const order = await createApplianceOrder(database, fields);
  for (const lineItem of lineItems)
    await addTestLineItem(database, { ...lineItem, orderId: order.id });
  await changeOrderStatus(database, order.id, 'done');
  return order;
}
