import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'summary',
    isPrimary: true,
    open: async ({ t, tap }) => {
      await tap(t('labels.tab.Finances'), 'tab');
      await tap(t('finances.period.lastMonth'), 'radio');
    },
  },
  {
    name: 'ledger-custom-period',
    open: async ({ page, t, tap }) => {
      await tap(t('labels.tab.Finances'), 'tab');
      await tap(t('finances.period.custom'), 'radio');
      await page
        .getByText(t('finances.incomeByMember'))
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'empty',
    start: 'emptyWorkspace',
    open: ({ t, tap }) => tap(t('labels.tab.Finances'), 'tab'),
  },
  { name: 'debts', isPrimary: true, open: ({ device }) => device.openRoute('Debts') },
  { name: 'debts-empty', start: 'emptyWorkspace', open: ({ device }) => device.openRoute('Debts') },
  {
    name: 'expense-editor',
    isPrimary: true,
    open: ({ device, demo }) =>
      device.openRoute('ExpenseEditor', { expenseId: demo.records.expenses[0]?.id }),
  },
  {
    name: 'expense-order-picker',
    open: async ({ device, t, tap }) => {
      await device.openRoute('ExpenseEditor');
      await tap(`${t('finances.expense.order')}: ${t('finances.expense.noOrder')}`);
    },
  },
  {
    name: 'failed',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.setFailingServices(['database']);
      await tap(t('labels.tab.Finances'), 'tab');
    },
  },
];
