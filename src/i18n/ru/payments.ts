export const payments = {
  title: 'Оплаты',
  empty: 'Оплат пока нет',
  add: { payment: 'Внести оплату', refund: 'Оформить возврат' },
  edit: { payment: 'Изменить оплату', refund: 'Изменить возврат' },
  saved: { payment: 'Оплата сохранена', refund: 'Возврат сохранён' },
  deleted: { payment: 'Оплата удалена', refund: 'Возврат удалён' },
  kind: 'Оплата или возврат',
  amountHint: 'Заказ на {{total}} · оплачено {{paid}}',
  method: 'Способ',
  paid: 'Оплачено',
  balance: {
    due: 'К оплате',
    prepaid: 'Предоплата',
    overpaid: 'Переплата',
    settled: 'Долга нет',
  },
};
