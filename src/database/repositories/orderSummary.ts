import { getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object/pick';

import type { ApplianceCategory } from '../../domain/enumerations';
import { appliances, clients } from '../schema/clients';
import { type OrderRow, orders } from '../schema/orders';

const ORDER_KEYS = [
  'id',
  'number',
  'temporaryNumber',
  'deleted',
  'status',
  'statusChangedAt',
  'fault',
  'visitStart',
  'assignedTo',
  'totalMinor',
  'balanceMinor',
] as const;

/** What a list row shows of an order. */
export interface OrderSummary extends Pick<OrderRow, (typeof ORDER_KEYS)[number]> {
  /** The client's address, when the order has none of its own. */
  address: string;
  clientName: string;
  clientPhone: string;
  applianceCategory: ApplianceCategory | null;
  applianceBrand: string | null;
}

/** Needs an inner join with `clients` and a left join with `appliances`. */
export const orderSummaryColumns = {
  ...pick(getTableColumns(orders), ORDER_KEYS),
  address: sql<string>`coalesce(nullif(${orders.address}, ''), ${clients.address}, '')`,
  clientName: clients.name,
  clientPhone: clients.phone,
  applianceCategory: appliances.category,
  applianceBrand: appliances.brand,
};
