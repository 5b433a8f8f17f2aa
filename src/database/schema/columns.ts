import { integer, text } from 'drizzle-orm/sqlite-core';

// No table declares a foreign key: a pull may deliver a child one page before its parent.
export const syncedColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  version: integer('version'),
};
