import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { APPLIANCE_CATEGORIES } from '../../domain/enumerations';
import { syncedColumns } from './columns';

export const clients = sqliteTable(
  'clients',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    phone: text('phone').notNull(),
    altPhone: text('alt_phone'),
    address: text('address'),
    notes: text('notes'),
    searchText: text('search_text').notNull(),
  },
  (table) => [index('clients_search').on(table.searchText, table.deleted, table.id)],
);

export const appliances = sqliteTable(
  'appliances',
  {
    ...syncedColumns,
    clientId: text('client_id').notNull(),
    category: text('category', { enum: APPLIANCE_CATEGORIES }).notNull(),
    brand: text('brand'),
    model: text('model'),
    serial: text('serial'),
  },
  (table) => [
    index('appliances_client').on(table.clientId),
    index('appliances_category_brand').on(table.category, table.brand),
  ],
);
