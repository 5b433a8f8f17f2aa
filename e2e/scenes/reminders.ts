import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'lead-time',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Settings');
      await tap(new RegExp(t('reminders.title')));
    },
  },
  {
    name: 'notifications-refused',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await device.setDeniedPermissions(['notifications']);
      await device.openRoute('Settings');
      await page.getByRole('button', { name: t('reminders.allow') }).scrollIntoViewIfNeeded();
    },
  },
];
