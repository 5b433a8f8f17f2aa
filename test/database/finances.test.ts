/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Moscow
 */
import type { Database } from '../../src/database/database';
import { FIRST_PAGE } from '../../src/database/paging';
import { deleteRecord } from '../../src/database/recordWrites';
import { getDebtSummary, listDebts } from '../../src/database/repositories/debts';
import { getFinanceReport } from '../../src/database/repositories/financeReport';
import { listLedgerEntries } from '../../src/database/repositories/ledger';
import { changeOrderStatus, deleteOrder } from '../../src/database/repositories/orders';
import { getMonthPeriod } from '../../src/domain/dates';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestClient,
  createTestExpense,
  createTestOrder,
} from '../support/factories';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31' };
const FEBRUARY = { firstDate: '2027-02-01', lastDate: '2027-02-28' };
const paidAt = '2027-01-12T09:00:00.000Z';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listMonthlyIncomes() {
  const reports = [
    await getFinanceReport(database, JANUARY),
    await getFinanceReport(database, FEBRUARY),
  ];
  return reports.map((report) => report.incomeMinor);
}

async function createDoneOrder(totalMinor: number, clientId?: string) {
  const order = await createTestOrder(database, { clientId });
  await addTestLineItem(database, { orderId: order.id, unitPriceMinor: totalMinor });
  await changeOrderStatus(database, order.id, 'done');
  return order;
}

describe('getFinanceReport', () => {
  it('subtracts expenses from income', async () => {
    await addTestPayment(database, { amountMinor: 315_000, paidAt });
    await createTestExpense(database, { amountMinor: 50_000, spentAt: '2027-01-31' });

    expect(await getFinanceReport(database, JANUARY)).toMatchObject({
      incomeMinor: 315_000,
      expensesMinor: 50_000,
      profitMinor: 265_000,
    });
  });

  it("divides months at midnight in the device's time zone", async () => {
    await addTestPayment(database, { amountMinor: 100, paidAt: '2027-01-31T20:59:00.000Z' });
    await addTestPayment(database, { amountMinor: 200, paidAt: '2027-01-31T21:30:00.000Z' });

    expect(await listMonthlyIncomes()).toEqual([100, 200]);
  });

  it('lowers income in the period of a refund', async () => {
    const { orderId } = await addTestPayment(database, { amountMinor: 315_000, paidAt });
    await addTestPayment(database, {
      orderId,
      kind: 'refund',
      amountMinor: 100_000,
      paidAt: '2027-02-02T09:00:00.000Z',
    });

    expect(await listMonthlyIncomes()).toEqual([315_000, -100_000]);
  });

  it('keeps the payments of a deleted order', async () => {
    const { orderId } = await addTestPayment(database, { amountMinor: 315_000, paidAt });

    await deleteOrder(database, orderId, { shouldReturnParts: false, shouldDeletePayments: false });

    expect((await getFinanceReport(database, JANUARY)).incomeMinor).toBe(315_000);
  });

  it('ignores a deleted expense', async () => {
    const expense = await createTestExpense(database, { spentAt: '2027-01-12' });

    await deleteRecord(database, 'expenses', expense.id);

    expect((await getFinanceReport(database, JANUARY)).expensesMinor).toBe(0);
  });

  it('puts each amount in its week', async () => {
    await addTestPayment(database, { amountMinor: 100, paidAt });
    await createTestExpense(database, { amountMinor: 70, spentAt: '2027-01-03' });

    const { intervals } = await getFinanceReport(database, JANUARY);

    expect(intervals.map((week) => [week.incomeMinor, week.expensesMinor])).toEqual([
      [0, 70],
      [0, 0],
      [100, 0],
      [0, 0],
      [0, 0],
    ]);
  });

  it('groups income by method and by user, largest first', async () => {
    await addTestPayment(database, { amountMinor: 100, method: 'cash', receivedBy: 'a', paidAt });
    await addTestPayment(database, { amountMinor: 200, method: 'card', receivedBy: 'a', paidAt });
    await addTestPayment(database, { amountMinor: 400, method: 'cash', receivedBy: 'b', paidAt });

    expect(await getFinanceReport(database, JANUARY)).toMatchObject({
      incomeByMethod: [
        { key: 'cash', amountMinor: 500 },
        { key: 'card', amountMinor: 200 },
      ],
      incomeByUserId: [
        { key: 'b', amountMinor: 400 },
        { key: 'a', amountMinor: 300 },
      ],
    });
  });

  it('averages the totals of the orders completed in the period', async () => {
    await createDoneOrder(100_000);
    await createDoneOrder(200_001);
    await addTestLineItem(database);

    expect(await getFinanceReport(database, getMonthPeriod(new Date()))).toMatchObject({
      doneOrderCount: 2,
      averageTotalMinor: 150_001,
    });
  });
});

describe('listLedgerEntries', () => {
  it("interleaves the period's payments and expenses, newest first", async () => {
    const olderExpense = await createTestExpense(database, { spentAt: '2027-01-11' });
    const newerExpense = await createTestExpense(database, { spentAt: '2027-01-13' });
    const payment = await addTestPayment(database, { paidAt });
    await createTestExpense(database, { spentAt: '2027-02-01' });

    const entries = await listLedgerEntries(database, JANUARY, FIRST_PAGE);

    expect(entries.map((entry) => entry.id)).toEqual([
      newerExpense.id,
      payment.id,
      olderExpense.id,
    ]);
  });
});

describe('debts', () => {
  it('count a client with two unpaid orders once', async () => {
    const client = await createTestClient(database);
    await createDoneOrder(100_000, client.id);
    await createDoneOrder(200_000, client.id);

    expect(await getDebtSummary(database)).toEqual({ clientCount: 1, balanceMinor: 300_000 });
  });

  it('exclude an order that is not done', async () => {
    await addTestLineItem(database);

    expect(await listDebts(database, FIRST_PAGE)).toEqual([]);
  });
});
