import type { DemoText } from './dataSets';

/** Prices are in roubles and quantities in whole units. */
export interface DemoPart {
  name: DemoText;
  category: DemoText;
  sku: string;
  cost: number;
  price: number;
  longPrice?: number;
  /** The stock after all demo orders. */
  stock: number;
  minStock: number;
}

const WASHERS: DemoText = ['Washers', 'Стиральные машины'];
const FRIDGES: DemoText = ['Fridges', 'Холодильники'];
const KITCHEN: DemoText = ['Kitchen', 'Кухонная техника'];

export const PARTS = {
  bearing: {
    name: ['Bearing 6204 ZZ', 'Подшипник 6204 ZZ'],
    category: WASHERS,
    sku: '6204-ZZ',
    cost: 180,
    price: 450,
    stock: 12,
    minStock: 4,
  },
  doorLock: {
    name: ['Door lock Rold DA', 'Замок люка Rold DA'],
    category: WASHERS,
    sku: 'DA-003',
    cost: 520,
    price: 1100,
    stock: -1,
    minStock: 1,
  },
  drainHose: {
    name: ['Drain hose 2 m', 'Сливной шланг 2 м'],
    category: WASHERS,
    sku: 'DH-200',
    cost: 190,
    price: 450,
    stock: 6,
    minStock: 2,
  },
  drainPump: {
    name: [
      'Drain pump Askoll M50',
      'Сливной насос Askoll M50',
      'Насос сливной Askoll M50 30 Вт на трёх защёлках в сборе с улиткой, фильтром и патрубком',
    ],
    category: WASHERS,
    sku: 'M50-30W',
    cost: 800,
    price: 1500,
    longPrice: 999_999.99,
    stock: 2,
    minStock: 2,
  },
  heater: {
    name: ['Heating element 2000 W', 'ТЭН 2000 Вт'],
    category: WASHERS,
    sku: 'HE-2000',
    cost: 950,
    price: 1800,
    stock: 4,
    minStock: 2,
  },
  inletValve: {
    name: ['Inlet valve 2-way', 'Заливной клапан двойной'],
    category: WASHERS,
    sku: 'IV-180',
    cost: 380,
    price: 900,
    stock: 5,
    minStock: 2,
  },
  startRelay: {
    name: ['Start relay RKT-2', 'Пусковое реле РКТ-2'],
    category: FRIDGES,
    sku: 'RKT-2',
    cost: 210,
    price: 650,
    stock: 1,
    minStock: 2,
  },
  thermostat: {
    name: ['Thermostat K59', 'Термостат K59'],
    category: FRIDGES,
    sku: 'K59-L1275',
    cost: 430,
    price: 1200,
    stock: 3,
    minStock: 1,
  },
  refrigerant: {
    name: ['Refrigerant R600a, kg', 'Фреон R600a, кг'],
    category: FRIDGES,
    sku: 'R600A',
    cost: 900,
    price: 2400,
    stock: 2.5,
    minStock: 1,
  },
  ovenElement: {
    name: ['Oven element 1100 W', 'ТЭН духовки 1100 Вт'],
    category: KITCHEN,
    sku: 'OE-1100',
    cost: 1100,
    price: 2100,
    stock: 3,
    minStock: 1,
  },
  sealKit: {
    name: ['Seal kit for brew unit', 'Уплотнители заварочного блока'],
    category: KITCHEN,
    sku: 'SK-014',
    cost: 240,
    price: 700,
    stock: 8,
    minStock: 3,
  },
} satisfies Record<string, DemoPart>;

export type PartKey = keyof typeof PARTS;
