import type { Scene } from '../support/scene';
import { fillNewOrder } from '../support/sceneSteps';

export const scenes: Scene[] = [
  {
    name: 'client-search',
    isPrimary: true,
    open: async ({ page, demo, t, tap }) => {
      await tap(t('orderEditor.newTitle'));
      await tap(t('labels.applianceCategoryShort.washer'), 'radio');
      await tap(t('orderEditor.faults.noDrain'));
      await page.getByRole('searchbox').fill(demo.clients.ivanova.phone.slice(0, 9));
      await page.getByText(demo.clients.ivanova.name).filter({ visible: true }).first().waitFor();
    },
  },
  {
    name: 'known-phone-and-errors',
    open: async ({ page, demo, t, tap }) => {
      await tap(t('orderEditor.newTitle'));
      await page.getByRole('searchbox').fill(demo.clients.ivanova.phone);
      await tap(t('clients.editor.newTitle'));
      await tap(t('common.save'));
    },
  },
  {
    name: 'warranty-callback',
    open: ({ device, demo }) =>
      device.openRoute('OrderEditor', { callbackOfOrderId: demo.orders.underWarranty.id }),
  },
  {
    name: 'overlapping-visit',
    open: async ({ device, page, demo, t, tap }) => {
      await device.openRoute('OrderEditor', { orderId: demo.orders.scheduled.id });
      await tap(new RegExp(t('visit.busy')), 'radio');
      await page.getByText(t('orderEditor.notes.hint')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'schedule-visit-sheet',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('OrderCard', { orderId: demo.orders.new.id });
      await tap(t('visit.title.schedule'));
      await tap(t('labels.day.tomorrow'), 'radio');
      await tap(/^11:00/, 'radio');
    },
  },
  {
    name: 'nameplate',
    open: async ({ device, page, demo, t }) => {
      await device.openRoute('OrderEditor', { orderId: demo.orders.inProgress.id });
      await page
        .getByText(t('orderEditor.applianceAndFault'))
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'restored',
    start: 'emptyWorkspace',
    open: async (context) => {
      const { device, t, tap } = context;
      await fillNewOrder(context);
      await device.waitForIdle();
      await device.restartApp();
      await tap(t('today.unfinishedOrder'));
    },
  },
];
