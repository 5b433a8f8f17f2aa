import type { Page } from '../../database/paging';
import {
  getDebtSummary,
  listDebts,
  type Debt,
  type DebtSummary,
} from '../../database/repositories/debts';
import { getFinanceReport, type FinanceReport } from '../../database/repositories/financeReport';
import {
  findExpense,
  listLedgerEntries,
  type LedgerEntry,
} from '../../database/repositories/ledger';
import type { Period } from '../../domain/dates';
import type { Expense } from '../../domain/records';
import { databaseApi, PAGING_OPTIONS } from '../databaseApi';

export const {
  useFinanceReportQuery,
  useLedgerEntriesInfiniteQuery,
  useDebtSummaryQuery,
  useDebtsInfiniteQuery,
  useExpenseQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    financeReport: build.query<FinanceReport, Period>({
      query: (period) => (database) => getFinanceReport(database, period),
      providesTags: ['payments', 'expenses', 'orders'],
    }),
    ledgerEntries: build.infiniteQuery<LedgerEntry[], Period, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ queryArg, pageParam }) =>
        (database) =>
          listLedgerEntries(database, queryArg, pageParam),
      providesTags: ['payments', 'expenses', 'orders', 'clients'],
    }),
    debtSummary: build.query<DebtSummary, void>({
      query: () => getDebtSummary,
      providesTags: ['orders'],
    }),
    debts: build.infiniteQuery<Debt[], void, Page>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query:
        ({ pageParam }) =>
        (database) =>
          listDebts(database, pageParam),
      providesTags: ['orders', 'clients'],
    }),
    expense: build.query<Expense | null, string>({
      query: (expenseId) => (database) => findExpense(database, expenseId),
      providesTags: ['expenses'],
    }),
  }),
});
