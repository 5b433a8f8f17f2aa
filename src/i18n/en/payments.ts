export const payments = {
  title: 'Payments',
  empty: 'No payments yet',
  add: { payment: 'Add payment', refund: 'Add refund' },
  edit: { payment: 'Edit payment', refund: 'Edit refund' },
  saved: { payment: 'Payment saved', refund: 'Refund saved' },
  deleted: { payment: 'Payment deleted', refund: 'Refund deleted' },
  kind: 'Payment or refund',
  amountHint: 'Order total {{total}} · paid {{paid}}',
  method: 'Method',
  paid: 'Paid',
  balance: {
    due: 'Balance due',
    prepaid: 'Prepaid',
    overpaid: 'Overpaid',
    settled: 'Nothing due',
  },
};
