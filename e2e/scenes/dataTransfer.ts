import type { Scene, SceneContext } from '../support/scene';

const STOCK_LINES = {
  en: [
    'Item;Article;Qty;Cost;Retail price',
    'Drive belt 1195 J5;J5-1195;4;380;900',
    'Oven lamp 25 W;007;10;60;250',
    'Copper solder, kg;CU-6;2,5;900;1 500,50',
    'Door seal;DS-3;1;1,200;2400',
    'Carbon brushes;CB-5;a few;150;500',
  ],
  ru: [
    'Наименование;Артикул;Кол-во;Закупочная цена;Розничная',
    'Ремень приводной 1195 J5;J5-1195;4;380;900',
    'Лампа духовки 25 Вт;007;10;60;250',
    'Припой медный, кг;CU-6;2,5;900;1 500,50',
    'Манжета люка;DS-3;1;1,200;2400',
    'Щётки угольные;CB-5;несколько;150;500',
  ],
};

async function pickStockFile(
  context: SceneContext,
  lines = STOCK_LINES[context.dataSet === 'en' ? 'en' : 'ru'],
) {
  const { device, t, tap } = context;
  await device.openRoute('Import', { kind: 'parts' });
  await device.pickFile(
    { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) },
    () => tap(t('dataTransfer.import.chooseFile')),
  );
}

export const scenes: Scene[] = [
  {
    name: 'import',
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('Import', { kind: 'parts' }),
  },
  {
    name: 'import-refused',
    start: 'emptyWorkspace',
    open: (context) => pickStockFile(context, ['Buy two belts']),
  },
  {
    name: 'import-preview',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: (context) => pickStockFile(context),
  },
  {
    name: 'import-without-header',
    start: 'emptyWorkspace',
    open: (context) => pickStockFile(context, STOCK_LINES.en.slice(1)),
  },
  {
    name: 'import-column-sheet',
    start: 'emptyWorkspace',
    open: async (context) => {
      await pickStockFile(context);
      await context.tap(new RegExp(`^${context.t('dataTransfer.column.salePrice')}:`));
    },
  },
  {
    name: 'export',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Export');
      await tap(new RegExp(t('dataTransfer.export.period.title')), 'radio');
    },
  },
];
