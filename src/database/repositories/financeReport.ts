import { and, count, eq, gte, lt, lte, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { toInstantRange, type Period } from '../../domain/dates';
import { divideHalfUp } from '../../domain/decimal';
import type { ExpenseCategory, PaymentMethod } from '../../domain/enumerations';
import { splitPeriod } from '../../domain/financePeriods';
import type { Database } from '../database';
import { expenses, payments } from '../schema/finances';
import { orders } from '../schema/orders';
import { sumNetPayments, sumOrZero } from '../sqlExpressions';

export interface PeriodTotals {
  period: Period;
  /** Payments minus refunds. */
  incomeMinor: number;
  expensesMinor: number;
}

export interface Subtotal<Key> {
  key: Key;
  amountMinor: number;
}

/** Each list of subtotals starts with the largest. */
export interface FinanceReport extends PeriodTotals {
  profitMinor: number;
  intervals: PeriodTotals[];
  expensesByCategory: Subtotal<ExpenseCategory>[];
  incomeByMethod: Subtotal<PaymentMethod>[];
  incomeByUserId: Subtotal<string | null>[];
  doneOrderCount: number;
  averageTotalMinor: number;
}

type Bound = string | SQLWrapper;

export function isPaymentInRange(start: Bound, end: Bound): SQL | undefined {
  return and(gte(payments.paidAt, start), lt(payments.paidAt, end), not(payments.deleted));
}

export function isExpenseInPeriod(firstDate: Bound, lastDate: Bound): SQL | undefined {
  return and(
    gte(expenses.spentAt, firstDate),
    lte(expenses.spentAt, lastDate),
    not(expenses.deleted),
  );
}

function mergeSubtotals<Key>(subtotals: Subtotal<Key>[]): Subtotal<Key>[] {
  const amounts = new Map<Key, number>();
  for (const { key, amountMinor } of subtotals)
    amounts.set(key, (amounts.get(key) ?? 0) + amountMinor);
  const merged = [...amounts].map(([key, amountMinor]) => ({ key, amountMinor }));
  return orderBy(merged, ['amountMinor'], ['desc']);
}

async function listIntervalTotals(database: Database, period: Period): Promise<PeriodTotals[]> {
  const intervals = splitPeriod(period).map((interval) => ({
    ...interval,
    ...toInstantRange(interval),
  }));
  const firstDate = sql<string>`value ->> 'firstDate'`;
  const lastDate = sql<string>`value ->> 'lastDate'`;
  const isIntervalPayment = isPaymentInRange(sql`value ->> 'start'`, sql`value ->> 'end'`);
  const isIntervalExpense = isExpenseInPeriod(firstDate, lastDate);
  return database.orm
    .select({
      period: { firstDate, lastDate },
      incomeMinor: sql<number>`(select ${sumNetPayments()} from ${payments} where ${isIntervalPayment})`,
      expensesMinor: sql<number>`(select ${sumOrZero(expenses.amountMinor)} from ${expenses} where ${isIntervalExpense})`,
    })
    .from(sql`json_each(${JSON.stringify(intervals)})`)
    .orderBy(firstDate);
}

export function getFinanceReport(database: Database, period: Period): Promise<FinanceReport> {
  const { start, end } = toInstantRange(period);
  return database.runTransaction(async (transaction) => {
    const incomeRows = await transaction.orm
      .select({
        method: payments.method,
        userId: payments.receivedBy,
        amountMinor: sumNetPayments(),
      })
      .from(payments)
      .where(isPaymentInRange(start, end))
      .groupBy(payments.method, payments.receivedBy);
    const expenseRows = await transaction.orm
      .select({ key: expenses.category, amountMinor: sumOrZero(expenses.amountMinor) })
      .from(expenses)
      .where(isExpenseInPeriod(period.firstDate, period.lastDate))
      .groupBy(expenses.category);
    const [doneOrders = { count: 0, totalMinor: 0 }] = await transaction.orm
      .select({ count: count(), totalMinor: sumOrZero(orders.totalMinor) })
      .from(orders)
      .where(
        and(
          eq(orders.status, 'done'),
          eq(orders.deleted, false),
          gte(orders.statusChangedAt, start),
          lt(orders.statusChangedAt, end),
        ),
      );

    const incomeMinor = sumBy(incomeRows, (row) => row.amountMinor);
    const expensesMinor = sumBy(expenseRows, (row) => row.amountMinor);
    return {
      period,
      incomeMinor,
      expensesMinor,
      profitMinor: incomeMinor - expensesMinor,
      intervals: await listIntervalTotals(transaction, period),
      expensesByCategory: mergeSubtotals(expenseRows),
      incomeByMethod: mergeSubtotals(incomeRows.map((row) => ({ ...row, key: row.method }))),
      incomeByUserId: mergeSubtotals(incomeRows.map((row) => ({ ...row, key: row.userId }))),
      doneOrderCount: doneOrders.count,
      averageTotalMinor:
        doneOrders.count === 0
          ? 0
          : divideHalfUp(BigInt(doneOrders.totalMinor), BigInt(doneOrders.count)),
    };
  });
}
