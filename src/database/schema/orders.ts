import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  DISCOUNT_TYPES,
  LINE_ITEM_KINDS,
  ORDER_STATUSES,
  PHOTO_KINDS,
} from '../../domain/enumerations';
import { ACTIVE_ORDER_STATUSES } from '../../domain/orderStatus';
import { syncedColumns } from './columns';

const rankCases = ACTIVE_ORDER_STATUSES.map((status, rank) => `when '${status}' then ${rank}`);

/** The index of the order's status in `ACTIVE_ORDER_STATUSES`, or null. */
export const statusRank = sql.raw(`case status ${rankCases.join(' ')} end`);

export const orders = sqliteTable(
  'orders',
  {
    ...syncedColumns,
    number: integer('number'),
    temporaryNumber: text('temporary_number'),
    clientId: text('client_id').notNull(),
    applianceId: text('appliance_id'),
    address: text('address').notNull(),
    visitStart: text('visit_start'),
    visitEnd: text('visit_end'),
    fault: text('fault').notNull(),
    errorCode: text('error_code'),
    notes: text('notes'),
    status: text('status', { enum: ORDER_STATUSES }).notNull(),
    statusChangedAt: text('status_changed_at'),
    discountType: text('discount_type', { enum: DISCOUNT_TYPES }).notNull(),
    discountValue: integer('discount_value').notNull(),
    assignedTo: text('assigned_to'),
    neededPart: text('needed_part'),
    warrantyMonths: integer('warranty_months').notNull(),
    warrantyUntil: text('warranty_until'),
    callbackOfOrderId: text('callback_of_order_id'),
    searchText: text('search_text').notNull(),
    // Aggregates that `refreshOrderAggregates` maintains on this device.
    totalMinor: integer('total_minor').notNull().default(0),
    paidMinor: integer('paid_minor').notNull().default(0),
    balanceMinor: integer('balance_minor').notNull().default(0),
  },
  (table) => [
    index('orders_client').on(table.clientId, table.deleted, table.createdAt),
    index('orders_appliance').on(table.applianceId),
    index('orders_visit').on(table.visitStart),
    // A search scans this index, and its last three columns save reading the table for each order.
    index('orders_created').on(table.createdAt, table.deleted, table.clientId, table.searchText),
    index('orders_temporary_number').on(table.temporaryNumber),
    index('orders_status_changed').on(table.status, table.deleted, table.statusChangedAt),
    index('orders_status_balance').on(
      table.status,
      table.deleted,
      table.balanceMinor,
      table.clientId,
    ),
    index('orders_active')
      .on(statusRank, sql`visit_start is null`, table.visitStart, sql`created_at desc`)
      .where(sql`${statusRank} is not null`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

export const earlierVisits = sqliteTable(
  'earlier_visits',
  {
    ...syncedColumns,
    orderId: text('order_id').notNull(),
    visitStart: text('visit_start').notNull(),
    visitEnd: text('visit_end').notNull(),
  },
  (table) => [
    index('earlier_visits_order').on(table.orderId),
    index('earlier_visits_visit').on(table.visitStart),
  ],
);

export const lineItems = sqliteTable(
  'line_items',
  {
    ...syncedColumns,
    orderId: text('order_id').notNull(),
    kind: text('kind', { enum: LINE_ITEM_KINDS }).notNull(),
    partId: text('part_id'),
    name: text('name').notNull(),
    qtyMilli: integer('qty_milli').notNull(),
    unitPriceMinor: integer('unit_price_minor').notNull(),
    unitCostMinor: integer('unit_cost_minor'),
    removedAt: text('removed_at'),
  },
  (table) => [
    index('line_items_order').on(table.orderId),
    index('line_items_part').on(table.partId, table.deleted, table.createdAt, table.qtyMilli),
  ],
);

export const certificates = sqliteTable(
  'certificates',
  {
    ...syncedColumns,
    orderId: text('order_id').notNull(),
    fileKey: text('file_key').notNull(),
    totalMinor: integer('total_minor').notNull(),
    currency: text('currency').notNull(),
    signed: integer('signed', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('certificates_order').on(table.orderId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...syncedColumns,
    orderId: text('order_id').notNull(),
    fileKey: text('file_key').notNull(),
    kind: text('kind', { enum: PHOTO_KINDS }).notNull(),
  },
  (table) => [index('photos_order').on(table.orderId)],
);
