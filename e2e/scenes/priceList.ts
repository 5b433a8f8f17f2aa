import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'list', isPrimary: true, open: ({ device }) => device.openRoute('PriceList') },
  { name: 'empty', start: 'emptyWorkspace', open: ({ device }) => device.openRoute('PriceList') },
  {
    name: 'item-sheet',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('PriceList');
      await tap(t('priceList.new'));
      await tap(t('common.save'));
    },
  },
];
