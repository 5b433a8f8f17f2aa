import type { Scene, SceneContext } from '../support/scene';
import { saveOrderOffline } from '../support/sceneSteps';

function openOrders({ t, tap }: SceneContext) {
  return tap(t('labels.tab.Orders'), 'tab');
}

export const scenes: Scene[] = [
  { name: 'active', isPrimary: true, open: openOrders },
  {
    name: 'unpaid',
    open: ({ device }) =>
      device.openRoute('Tabs', { screen: 'Orders', params: { filter: 'unpaid' } }),
  },
  {
    name: 'no-results',
    start: 'emptyWorkspace',
    open: async (context) => {
      await openOrders(context);
      await context.page.getByRole('searchbox').fill('Zanussi');
    },
  },
  { name: 'empty', start: 'emptyWorkspace', open: openOrders },
  {
    name: 'failed',
    start: 'emptyWorkspace',
    open: async (context) => {
      await context.device.setFailingServices(['database']);
      await openOrders(context);
    },
  },
  {
    name: 'empty-filter',
    start: 'emptyWorkspace',
    open: async (context) => {
      await saveOrderOffline(context);
      await context.device.openRoute('Tabs', { screen: 'Orders', params: { filter: 'unpaid' } });
    },
  },
  {
    name: 'offline',
    start: 'emptyWorkspace',
    open: async (context) => {
      await saveOrderOffline(context);
      await context.device.openRoute('Tabs', { screen: 'Orders' });
    },
  },
];
