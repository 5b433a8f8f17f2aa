import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT, SAFE_INTEGER } from './columnOptions.js';
import * as enums from './enums.js';
import { defineParentKey, defineSyncKeys, syncColumns } from './syncColumns.js';

export const clients = pgTable(
  'clients',
  {
    ...syncColumns,
    name: text().notNull(),
    phone: text().notNull(),
    altPhone: text(),
    address: text(),
    notes: text(),
  },
  defineSyncKeys,
);

export const appliances = pgTable(
  'appliances',
  {
    ...syncColumns,
    clientId: uuid().notNull(),
    category: enums.applianceCategory().notNull(),
    brand: text(),
    model: text(),
    serial: text(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('appliances_client', [table.workspaceId, table.clientId], clients),
  ],
);

export const parts = pgTable(
  'parts',
  {
    ...syncColumns,
    name: text().notNull(),
    sku: text(),
    category: text(),
    minStockMilli: integer().notNull(),
    purchasePriceMinor: bigint(SAFE_INTEGER).notNull(),
    salePriceMinor: bigint(SAFE_INTEGER).notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    check('parts_prices', sql`purchase_price_minor >= 0 and sale_price_minor >= 0`),
  ],
);

export const priceListItems = pgTable(
  'price_list_items',
  {
    ...syncColumns,
    name: text().notNull(),
    category: enums.applianceCategory(),
    priceMinor: bigint(SAFE_INTEGER).notNull(),
  },
  (table) => [...defineSyncKeys(table), check('price_list_items_price', sql`price_minor >= 0`)],
);

export const orders = pgTable(
  'orders',
  {
    ...syncColumns,
    number: integer().notNull(),
    temporaryNumber: text(),
    clientId: uuid().notNull(),
    applianceId: uuid(),
    address: text().notNull(),
    visitStart: timestamp(INSTANT),
    visitEnd: timestamp(INSTANT),
    fault: text().notNull(),
    errorCode: text(),
    notes: text(),
    status: enums.orderStatus().notNull(),
    statusChangedAt: timestamp(INSTANT),
    discountType: enums.discountType().notNull(),
    discountValue: bigint(SAFE_INTEGER).notNull(),
    /** Not a foreign key: a closed order keeps the id of a former member. */
    assignedTo: uuid(),
    neededPart: text(),
    warrantyMonths: integer().notNull(),
    warrantyUntil: date(),
    callbackOfOrderId: uuid(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('orders_client', [table.workspaceId, table.clientId], clients),
    ...defineParentKey('orders_appliance', [table.workspaceId, table.applianceId], appliances),
    ...defineParentKey('orders_callback', [table.workspaceId, table.callbackOfOrderId], table),
    unique('orders_number_unique').on(table.number, table.workspaceId),
    check('orders_visit', sql`visit_end > visit_start`),
    check('orders_discount', sql`discount_value >= 0`),
  ],
);

export const earlierVisits = pgTable(
  'earlier_visits',
  {
    ...syncColumns,
    orderId: uuid().notNull(),
    visitStart: timestamp(INSTANT).notNull(),
    visitEnd: timestamp(INSTANT).notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('earlier_visits_order', [table.workspaceId, table.orderId], orders),
    check('earlier_visits_visit', sql`visit_end > visit_start`),
  ],
);

export const lineItems = pgTable(
  'line_items',
  {
    ...syncColumns,
    orderId: uuid().notNull(),
    kind: enums.lineItemKind().notNull(),
    partId: uuid(),
    name: text().notNull(),
    qtyMilli: integer().notNull(),
    unitPriceMinor: bigint(SAFE_INTEGER).notNull(),
    unitCostMinor: bigint(SAFE_INTEGER),
    removedAt: timestamp(INSTANT),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('line_items_order', [table.workspaceId, table.orderId], orders),
    ...defineParentKey('line_items_part', [table.workspaceId, table.partId], parts),
    check('line_items_amounts', sql`qty_milli > 0 and unit_price_minor >= 0`),
  ],
);

export const stockMoves = pgTable(
  'stock_moves',
  {
    ...syncColumns,
    partId: uuid().notNull(),
    reason: enums.stockMoveReason().notNull(),
    deltaMilli: bigint(SAFE_INTEGER).notNull(),
    countedMilli: integer(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('stock_moves_part', [table.workspaceId, table.partId], parts),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...syncColumns,
    orderId: uuid().notNull(),
    kind: enums.paymentKind().notNull(),
    amountMinor: bigint(SAFE_INTEGER).notNull(),
    waivedMinor: bigint(SAFE_INTEGER).notNull(),
    method: enums.paymentMethod().notNull(),
    paidAt: timestamp(INSTANT).notNull(),
    /** Not a foreign key: a payment keeps the id of a former member. */
    receivedBy: uuid(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('payments_order', [table.workspaceId, table.orderId], orders),
    check('payments_amounts', sql`amount_minor >= 0 and waived_minor >= 0`),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    ...syncColumns,
    amountMinor: bigint(SAFE_INTEGER).notNull(),
    category: enums.expenseCategory().notNull(),
    note: text(),
    orderId: uuid(),
    spentAt: date().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('expenses_order', [table.workspaceId, table.orderId], orders),
    check('expenses_amount', sql`amount_minor >= 0`),
  ],
);

export const certificates = pgTable(
  'certificates',
  {
    ...syncColumns,
    orderId: uuid().notNull(),
    fileKey: text().notNull(),
    totalMinor: bigint(SAFE_INTEGER).notNull(),
    currency: text().notNull(),
    signed: boolean().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('certificates_order', [table.workspaceId, table.orderId], orders),
  ],
);

export const photos = pgTable(
  'photos',
  {
    ...syncColumns,
    orderId: uuid().notNull(),
    fileKey: text().notNull(),
    kind: enums.photoKind().notNull(),
  },
  (table) => [
    ...defineSyncKeys(table),
    ...defineParentKey('photos_order', [table.workspaceId, table.orderId], orders),
  ],
);
