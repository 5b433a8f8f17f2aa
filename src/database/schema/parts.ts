import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { APPLIANCE_CATEGORIES, STORED_STOCK_MOVE_REASONS } from '../../domain/enumerations';
import { syncedColumns } from './columns';

export const parts = sqliteTable(
  'parts',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    sku: text('sku'),
    category: text('category'),
    minStockMilli: integer('min_stock_milli').notNull(),
    purchasePriceMinor: integer('purchase_price_minor').notNull(),
    salePriceMinor: integer('sale_price_minor').notNull(),
    searchText: text('search_text').notNull(),
    // Aggregates that `refreshStockAggregates` maintains on this device.
    stockMilli: integer('stock_milli').notNull().default(0),
    lastUsedAt: text('last_used_at'),
  },
  (table) => [
    index('parts_search').on(table.searchText, table.deleted, table.id),
    index('parts_last_used').on(sql`last_used_at desc`, table.searchText),
  ],
);

export type PartRow = typeof parts.$inferSelect;

export const stockMoves = sqliteTable(
  'stock_moves',
  {
    ...syncedColumns,
    partId: text('part_id').notNull(),
    reason: text('reason', { enum: STORED_STOCK_MOVE_REASONS }).notNull(),
    deltaMilli: integer('delta_milli').notNull(),
    countedMilli: integer('counted_milli'),
  },
  (table) => [index('stock_moves_part').on(table.partId, table.createdAt)],
);

export const priceListItems = sqliteTable(
  'price_list_items',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    category: text('category', { enum: APPLIANCE_CATEGORIES }),
    priceMinor: integer('price_minor').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [index('price_list_items_search').on(table.searchText, table.deleted, table.id)],
);
