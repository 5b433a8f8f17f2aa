import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'day' },
  { name: 'week', open: ({ t, tap }) => tap(t('today.view.week'), 'radio') },
  {
    name: 'free-day-offline',
    open: async ({ device, t, tap }) => {
      await device.setOffline(true);
      await tap(t('today.nextWeek'));
      await tap(t('today.nextWeek'));
    },
  },
  { name: 'empty', start: 'emptyWorkspace' },
];
