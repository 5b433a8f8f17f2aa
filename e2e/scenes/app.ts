import { randomUUID } from 'node:crypto';

import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'startup-failed',
    isPrimary: true,
    start: 'signedOut',
    open: async ({ device, page, t }) => {
      await device.setFailingServices(['database']);
      await device.restartApp();
      await page.getByText(t('errors.startup.title')).waitFor();
    },
  },
  {
    name: 'render-failed',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      device.allowConsoleError(/Cannot read properties of null/);
      await page.route('**/account', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { devices: [null] } }),
      );
      await device.openRoute('Devices');
      await page.getByText(t('common.crash.title')).waitFor();
    },
  },
  {
    name: 'save-failed',
    start: 'emptyWorkspace',
    open: async ({ device, page, t, tap }) => {
      await device.openRoute('ExpenseEditor');
      await page.getByLabel(t('labels.field.amount')).fill('450');
      await device.setFailingServices(['database']);
      await tap(t('common.save'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'discard-dialog',
    start: 'emptyWorkspace',
    open: async ({ device, page, t, tap }) => {
      await device.openRoute('ExpenseEditor');
      await page.getByLabel(t('labels.field.amount')).fill('450');
      await tap(t('common.close'));
    },
  },
  {
    name: 'not-found',
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('OrderCard', { orderId: randomUUID() }),
  },
];
