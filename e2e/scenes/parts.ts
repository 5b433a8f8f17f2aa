import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'list',
    isPrimary: true,
    open: ({ device }) => device.openRoute('Tabs', { screen: 'Parts' }),
  },
  {
    name: 'empty',
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('Tabs', { screen: 'Parts' }),
  },
  {
    name: 'no-results',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await device.openRoute('Tabs', { screen: 'Parts' });
      await page.getByRole('searchbox').fill('Askoll');
      await page.getByText(t('common.noResults.title')).waitFor();
    },
  },
  {
    name: 'to-buy',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Tabs', { screen: 'Parts' });
      await tap(new RegExp(`^${t('parts.filter.toBuy')}`), 'radio');
    },
  },
  {
    name: 'card',
    isPrimary: true,
    open: ({ device, demo }) => device.openRoute('PartCard', { partId: demo.parts.drainPump.id }),
  },
  {
    name: 'card-deleted',
    open: async ({ device, demo, page, t, tap }) => {
      const partId = demo.parts.drainPump.id;
      await device.openRoute('PartCard', { partId });
      await tap(t('parts.card.delete'));
      await tap(t('common.delete'));
      await page.getByRole('button', { name: t('common.undo') }).waitFor();
      await device.openRoute('PartCard', { partId });
    },
  },
  {
    name: 'receive-sheet',
    open: async ({ device, page, t, tap }) => {
      await device.openRoute('Tabs', { screen: 'Parts' });
      await tap(t('parts.receive.title'));
      await page.getByRole('dialog').getByRole('radio').first().click();
    },
  },
  {
    name: 'recount-sheet',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('PartCard', { partId: demo.parts.doorLock.id });
      await tap(t('parts.recount.title'));
    },
  },
  {
    name: 'editor',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('PartEditor'),
  },
  {
    name: 'editor-filled',
    open: ({ device, demo }) => device.openRoute('PartEditor', { partId: demo.parts.drainPump.id }),
  },
  {
    name: 'low-stock-empty',
    start: 'emptyWorkspace',
    open: async ({ t, tap }) => {
      await tap(t('labels.tab.Parts'), 'tab');
      await tap(t('parts.filter.lowStock'), 'radio');
    },
  },
  {
    name: 'to-buy-empty',
    start: 'emptyWorkspace',
    open: async ({ t, tap }) => {
      await tap(t('labels.tab.Parts'), 'tab');
      await tap(t('parts.filter.toBuy'), 'radio');
    },
  },
  {
    name: 'receive-sheet-empty',
    start: 'emptyWorkspace',
    open: async ({ t, tap }) => {
      await tap(t('labels.tab.Parts'), 'tab');
      await tap(t('parts.receive.title'));
    },
  },
  {
    name: 'failed',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.setFailingServices(['database']);
      await tap(t('labels.tab.Parts'), 'tab');
    },
  },
  {
    name: 'delete-dialog',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('PartCard', { partId: demo.parts.drainPump.id });
      await tap(t('parts.card.delete'));
    },
  },
];
