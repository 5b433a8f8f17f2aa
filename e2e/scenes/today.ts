import { swipeToNextWeek } from '../support/calendarSteps';
import type { Scene } from '../support/scene';
import { fillNewOrder } from '../support/sceneSteps';

export const scenes: Scene[] = [
  { name: 'day', isPrimary: true },
  { name: 'week', open: ({ t, tap }) => tap(t('today.view.week'), 'radio') },
  {
    name: 'free-day-offline',
    open: async ({ device, t, tap }) => {
      await device.setOffline(true);
      await tap(t('today.view.week'), 'radio');
      await tap(t('today.nextWeek'));
      await tap(t('today.nextWeek'));
      await tap(t('today.view.day'), 'radio');
    },
  },
  { name: 'empty', start: 'emptyWorkspace' },
  {
    name: 'sole-technician',
    start: 'emptyWorkspace',
    open: async (context) => {
      const { page, t, tap } = context;
      await fillNewOrder(context);
      await tap(t('labels.day.today'), 'radio');
      await tap(t('common.save'));
      await tap(t('common.back'));
      await page.getByRole('radio', { name: t('today.view.week') }).waitFor();
    },
  },
  {
    name: 'unfinished-order',
    start: 'emptyWorkspace',
    open: async (context) => {
      const { device, page, t } = context;
      await fillNewOrder(context);
      await device.waitForIdle();
      await device.restartApp();
      await page.getByText(t('today.unfinishedOrder')).waitFor();
    },
  },
  {
    name: 'failed',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await device.setFailingServices(['database']);
      await swipeToNextWeek(page);
      await page.getByText(t('common.loadFailed.title')).waitFor();
    },
  },
];
