import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ASSISTANT_MODES } from '../../domain/enumerations';
import type { OrderDraft } from '../../domain/orderDraft';
import type { SyncedTableName } from '../../domain/records';

// These tables stay on the device.

export const pendingChanges = sqliteTable(
  'pending_changes',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull(),
    table: text('table_name').$type<SyncedTableName>().notNull(),
    recordId: text('record_id').notNull(),
    op: text('op', { enum: ['upsert', 'delete', 'upload'] }).notNull(),
    payload: text('payload', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    createdAt: text('created_at').notNull(),
    attempts: integer('attempts').notNull().default(0),
    /** The error code with which the server rejected this change. */
    rejectionCode: text('rejection_code'),
  },
  (table) => [index('pending_changes_record').on(table.recordId)],
);

export type PendingChange = typeof pendingChanges.$inferSelect;

export const aiMessages = sqliteTable(
  'ai_messages',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    mode: text('mode', { enum: ASSISTANT_MODES }).notNull(),
    role: text('role', { enum: ['user', 'assistant'] }).notNull(),
    text: text('text').notNull(),
    draft: text('draft', { mode: 'json' }).$type<OrderDraft>(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('ai_messages_mode').on(table.mode)],
);

export type AiMessage = typeof aiMessages.$inferSelect;

export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
