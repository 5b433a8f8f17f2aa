import { calculateOrderTotals, type OrderTotals } from '../../domain/orderTotals';
import type { Appliance, Client, LineItem, Payment } from '../../domain/records';
import type { Database } from '../database';
import { findRecord } from '../recordStorage';
import type { OrderRow } from '../schema/orders';
import { listLineItems } from './lineItems';
import { listPayments } from './payments';

export interface OrderDetails {
  order: OrderRow;
  client: Client;
  appliance: Appliance | null;
  lineItems: LineItem[];
  payments: Payment[];
  totals: OrderTotals;
}

/** Reads one snapshot of an order, deleted or not. Null until the order and its client are pulled. */
export function findOrderDetails(
  database: Database,
  orderId: string,
): Promise<OrderDetails | null> {
  return database.runTransaction(async (transaction) => {
    const order = await findRecord(transaction, 'orders', orderId);
    const client = order && (await findRecord(transaction, 'clients', order.clientId));
    if (!order || !client) return null;

    const lineItems = await listLineItems(transaction, orderId);
    return {
      order,
      client,
      appliance:
        order.applianceId === null
          ? null
          : await findRecord(transaction, 'appliances', order.applianceId),
      lineItems,
      payments: await listPayments(transaction, orderId),
      totals: calculateOrderTotals({
        lineItems,
        discountType: order.discountType,
        discountValue: order.discountValue,
      }),
    };
  });
}
