import { and, desc, eq, isNotNull, not } from 'drizzle-orm';

import type { Appliance, Order } from '../../domain/records';
import { isUnderWarranty } from '../../domain/warranty';
import type { Database } from '../database';
import { appliances } from '../schema/clients';
import { orders } from '../schema/orders';

export type WarrantyOrder = Pick<Order, 'id' | 'number' | 'temporaryNumber' | 'warrantyUntil'>;

export interface ClientAppliance extends Appliance {
  /** The repair with the longest warranty that is still running. */
  warrantyOrder: WarrantyOrder | null;
}

export async function listClientAppliances(
  database: Database,
  clientId: string,
): Promise<ClientAppliance[]> {
  const records = await database.orm
    .select()
    .from(appliances)
    .where(and(eq(appliances.clientId, clientId), not(appliances.deleted)))
    .orderBy(appliances.createdAt, appliances.id);
  const ordersWithWarranty = await database.orm
    .select({
      id: orders.id,
      number: orders.number,
      temporaryNumber: orders.temporaryNumber,
      applianceId: orders.applianceId,
      status: orders.status,
      warrantyUntil: orders.warrantyUntil,
    })
    .from(orders)
    .where(and(eq(orders.clientId, clientId), not(orders.deleted), isNotNull(orders.warrantyUntil)))
    .orderBy(desc(orders.warrantyUntil));
  const coveredOrders = ordersWithWarranty.filter((order) => isUnderWarranty(order, new Date()));

  return records.map((appliance) => ({
    ...appliance,
    warrantyOrder: coveredOrders.find((order) => order.applianceId === appliance.id) ?? null,
  }));
}
