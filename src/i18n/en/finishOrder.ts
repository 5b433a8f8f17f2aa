export const finishOrder = {
  title: 'Finish job',
  submit: 'Finish and share certificate',
  doneSubmit: 'Save and share certificate',
  finished: 'Job finished, certificate saved',
  payLater: 'Pay later',
  payNow: 'Pay now',
  warranty: {
    until: 'until {{date}}',
    none: 'None',
    months: '{{months}} mo',
    years_one: '{{count}} yr',
    years_other: '{{count}} yrs',
  },
  signature: {
    title: 'Client’s signature',
    optional: 'optional',
    pad: 'Signature pad',
    placeholder: 'The client signs here with a finger',
    outdated: 'The order has just changed. Ask the client to sign again.',
  },
  summary: {
    withPayment: 'The order will be marked done, the payment recorded and the certificate saved.',
    withoutPayment: 'The order will be marked done and the certificate saved.',
    unpaid: 'The order will be marked done, and the client will owe {{amount}}.',
    overpaid: 'The order will be marked done, overpaid by {{amount}}.',
  },
  doneSummary: {
    withPayment: 'The payment will be recorded and a new certificate saved.',
    withoutPayment: 'A new certificate will be saved.',
    unpaid: 'A new certificate will be saved. The client will still owe {{amount}}.',
    overpaid: 'A new certificate will be saved. The order will be overpaid by {{amount}}.',
  },
  unpaid: {
    title: '{{amount}} is still unpaid',
    message: 'The order will be marked done and listed as a debt until the client pays.',
    confirm: 'Mark done anyway',
  },
  issue: {
    title: 'The order is done',
    message: 'Making the certificate…',
    failedTitle: 'Could not make the certificate',
    failedMessage: 'The order is done and any payment is saved. Only the certificate is left.',
  },
  cancelled: {
    title: 'This order is cancelled',
    message: 'Reopen it to finish the job.',
  },
};
