import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'list', isPrimary: true, open: ({ t, tap }) => tap(t('labels.tab.Clients'), 'tab') },
  {
    name: 'list-empty',
    start: 'emptyWorkspace',
    open: ({ t, tap }) => tap(t('labels.tab.Clients'), 'tab'),
  },
  {
    name: 'import-menu',
    start: 'emptyWorkspace',
    open: async ({ t, tap }) => {
      await tap(t('labels.tab.Clients'), 'tab');
      await tap(t('dataTransfer.import.title'));
    },
  },
  {
    name: 'card',
    isPrimary: true,
    open: ({ device, demo }) =>
      device.openRoute('ClientCard', { clientId: demo.clients.ivanova.id }),
  },
  {
    name: 'card-with-debt',
    open: ({ device, demo }) =>
      device.openRoute('ClientCard', { clientId: demo.orders.unpaid.clientId }),
  },
  {
    name: 'card-without-orders',
    start: 'emptyWorkspace',
    open: async ({ device, page, t, tap }) => {
      await device.openRoute('ClientEditor');
      await tap(t('clients.contacts.pick'));
      await tap('+7 900 555-01-01');
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await device.waitForIdle();
      await tap(t('common.save'));
      await page.getByText(t('clients.card.noOrders')).waitFor();
    },
  },
  {
    name: 'card-menu',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('ClientCard', { clientId: demo.orders.underWarranty.clientId });
      await tap(t('common.more'));
    },
  },
  {
    name: 'card-deleted',
    open: async ({ device, demo, page, t, tap }) => {
      const clientId = demo.clients.ivanova.id;
      await device.openRoute('ClientCard', { clientId });
      await tap(t('common.more'));
      await tap(new RegExp(t('clients.card.delete')));
      await page.getByText(t('clients.card.deleted')).waitFor();
      await device.openRoute('ClientCard', { clientId });
    },
  },
  {
    name: 'appliance-sheet',
    open: async ({ device, demo, tap }) => {
      await device.openRoute('ClientCard', { clientId: demo.clients.ivanova.id });
      await tap(/4830 1127/);
    },
  },
  {
    name: 'editor-known-phone',
    open: async ({ device, demo, page, t, tap }) => {
      await device.openRoute('ClientEditor');
      await page
        .getByLabel(t('labels.field.phone'), { exact: true })
        .fill(demo.clients.ivanova.phone);
      await tap(t('common.save'));
    },
  },
  {
    name: 'contacts',
    isPrimary: true,
    open: async ({ device, tap }) => {
      await device.openRoute('ContactImport');
      await tap(/Alla Gromova/, 'checkbox');
    },
  },
  {
    name: 'contacts-denied',
    start: 'emptyWorkspace',
    open: async ({ device }) => {
      await device.setDeniedPermissions(['contacts']);
      await device.openRoute('ContactImport');
    },
  },
  {
    name: 'failed',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.setFailingServices(['database']);
      await tap(t('labels.tab.Clients'), 'tab');
    },
  },
  {
    name: 'editor',
    isPrimary: true,
    open: ({ device, demo }) =>
      device.openRoute('ClientEditor', { clientId: demo.clients.ivanova.id }),
  },
  {
    name: 'choose-phone-dialog',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('ClientEditor');
      await tap(t('clients.contacts.pick'));
    },
  },
  {
    name: 'contacts-denied-dialog',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.setDeniedPermissions(['contacts']);
      await device.openRoute('ClientEditor');
      await tap(t('clients.contacts.pick'));
    },
  },
];
