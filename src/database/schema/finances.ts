import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXPENSE_CATEGORIES, PAYMENT_KINDS, PAYMENT_METHODS } from '../../domain/enumerations';
import { syncedColumns } from './columns';

export const payments = sqliteTable(
  'payments',
  {
    ...syncedColumns,
    orderId: text('order_id').notNull(),
    kind: text('kind', { enum: PAYMENT_KINDS }).notNull(),
    amountMinor: integer('amount_minor').notNull(),
    waivedMinor: integer('waived_minor').notNull(),
    method: text('method', { enum: PAYMENT_METHODS }).notNull(),
    paidAt: text('paid_at').notNull(),
    receivedBy: text('received_by'),
  },
  (table) => [index('payments_order').on(table.orderId), index('payments_paid').on(table.paidAt)],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...syncedColumns,
    amountMinor: integer('amount_minor').notNull(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    note: text('note'),
    orderId: text('order_id'),
    spentAt: text('spent_at').notNull(),
  },
  (table) => [
    index('expenses_order').on(table.orderId),
    index('expenses_spent').on(table.spentAt, table.createdAt),
  ],
);
