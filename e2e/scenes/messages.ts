import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'visit-confirmation',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });
      await tap(t('messages.message'));
      await tap(t('messages.template.visitConfirmation'), 'radio');
    },
  },
  {
    name: 'messenger-missing',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('OrderCard', { orderId: demo.orders.unpaid.id });
      await device.setFailingServices(['links']);
      await tap(t('messages.message'));
      await tap('WhatsApp');
    },
  },
];
