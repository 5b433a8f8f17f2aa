export const help = {
  title: 'Help',
  description: 'Short answers and feedback',
  topics: {
    offline: {
      question: 'What works offline?',
      answer:
        'Orders, clients, parts, finances and certificates all do. Changes are kept on the phone and sync by themselves once you are back online. Signing in, the assistant and workspace settings need internet.',
    },
    certificate: {
      question: 'How do I send a certificate?',
      answer:
        'Add the work and parts to the order and tap Finish job. One more tap takes the payment, saves the certificate and opens Share. Saved certificates stay in the order.',
    },
    orderNumber: {
      question: 'What is order T-7K2Q?',
      answer:
        'A temporary order number. The order gets its real one at the next sync, and search finds it by both.',
    },
    profit: {
      question: 'How is profit counted?',
      answer:
        'Payments in the period, less refunds and expenses. A part counts as an expense when you receive it into stock, and not again when you use it.',
    },
    colleague: {
      question: 'How do I add a colleague?',
      answer:
        'The owner opens Settings, then Members and invite code, and shares the code. Your colleague enters it after signing in. A code works for 3 days.',
    },
    lostDevice: {
      question: 'What if I lose my phone?',
      answer:
        'Add a recovery e-mail in Settings today. On a new phone, sign in and choose “I already have an account”: everything that has synced comes back. Then remove the lost phone in Settings.',
    },
  },
  feedback: {
    title: 'Write to us',
    label: 'Your message',
    placeholder: 'A question, a problem or an idea',
    hint: 'Add a phone or e-mail if you would like a reply.',
    send: 'Send feedback',
    sent: 'Thank you. Your message has been sent.',
    offline: 'Sending needs internet. Your text is kept here until then.',
  },
};
