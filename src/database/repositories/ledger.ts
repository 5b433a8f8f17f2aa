import { desc, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';
import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';

import { toInstantRange, type Period } from '../../domain/dates';
import type { OrderNumbers } from '../../domain/orderNumber';
import { listIds, type Expense, type Payment } from '../../domain/records';
import type { Database } from '../database';
import type { Page } from '../paging';
import { findRecord, findRecords } from '../recordStorage';
import { clients } from '../schema/clients';
import { expenses, payments } from '../schema/finances';
import { orders } from '../schema/orders';
import { isOneOf } from '../sqlExpressions';
import { isExpenseInPeriod, isPaymentInRange } from './financeReport';

export interface PaymentEntry extends OrderNumbers {
  type: 'payment';
  id: string;
  payment: Payment;
  clientName: string | null;
}

export interface ExpenseEntry {
  type: 'expense';
  id: string;
  expense: Expense;
}

export type LedgerEntry = PaymentEntry | ExpenseEntry;

async function listEntryIds({ orm }: Database, period: Period, page: Page): Promise<string[]> {
  const { start, end } = toInstantRange(period);
  const latestExpenses = orm
    .select({
      id: expenses.id,
      // An expense has only a date, so it sorts as noon of that day, and then by creation time.
      sortKey: sql<string>`${expenses.spentAt} || 'T12' || ${expenses.createdAt}`.as('sort_key'),
    })
    .from(expenses)
    .where(isExpenseInPeriod(period.firstDate, period.lastDate))
    .orderBy(desc(expenses.spentAt), desc(expenses.createdAt), expenses.id)
    .limit(page.offset + page.limit)
    .as('latest_expenses');
  const rows = await unionAll(
    orm
      .select({ id: payments.id, sortKey: sql<string>`${payments.paidAt}`.as('sort_key') })
      .from(payments)
      .where(isPaymentInRange(start, end)),
    orm.select().from(latestExpenses),
  )
    .orderBy(desc(sql`sort_key`), sql`id`)
    .limit(page.limit)
    .offset(page.offset);
  return listIds(rows);
}

async function findPaymentEntries(
  { orm }: Database,
  paymentIds: string[],
): Promise<PaymentEntry[]> {
  const rows = await orm
    .select({
      payment: payments,
      number: orders.number,
      temporaryNumber: orders.temporaryNumber,
      clientName: clients.name,
    })
    .from(payments)
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .leftJoin(clients, eq(clients.id, orders.clientId))
    .where(isOneOf(payments.id, paymentIds));
  return rows.map((row) => ({ ...row, type: 'payment', id: row.payment.id }));
}

async function findExpenseEntries(
  database: Database,
  expenseIds: string[],
): Promise<ExpenseEntry[]> {
  const rows = await findRecords(database, 'expenses', expenseIds);
  return rows.map((expense) => ({ type: 'expense', id: expense.id, expense }));
}

/** Returns a page of the period's payments and expenses, newest first. */
export async function listLedgerEntries(
  database: Database,
  period: Period,
  page: Page,
): Promise<LedgerEntry[]> {
  const entryIds = await listEntryIds(database, period, page);
  const entries = [
    ...(await findPaymentEntries(database, entryIds)),
    ...(await findExpenseEntries(database, entryIds)),
  ];
  const entryById = keyBy(entries, (entry) => entry.id);
  return compact(entryIds.map((id) => entryById[id]));
}

/** Returns null for a deleted expense. */
export async function findExpense(database: Database, expenseId: string): Promise<Expense | null> {
  const expense = await findRecord(database, 'expenses', expenseId);
  return expense?.deleted ? null : expense;
}
