import type { ApplianceCategory } from '../../src/domain/enumerations';
import type { DemoText } from './dataSets';

/** Prices are in roubles. */
export interface DemoWork {
  name: DemoText;
  category: ApplianceCategory | null;
  price: number;
  longPrice?: number;
}

export const PRICE_LIST = {
  diagnosis: { name: ['Diagnostics', 'Диагностика'], category: null, price: 800 },
  pump: {
    name: [
      'Drain pump replacement',
      'Замена сливного насоса',
      'Замена сливного насоса с полной разборкой корпуса, чисткой патрубков и проверкой модуля',
    ],
    category: 'washer',
    price: 2000,
    longPrice: 10_111_111.11,
  },
  heater: { name: ['Heating element replacement', 'Замена ТЭНа'], category: 'washer', price: 2000 },
  bearings: {
    name: ['Bearing replacement', 'Замена подшипников'],
    category: 'washer',
    price: 4500,
  },
  doorLock: {
    name: ['Door lock replacement', 'Замена замка люка'],
    category: 'washer',
    price: 1400,
  },
  relay: {
    name: ['Start relay replacement', 'Замена пускового реле'],
    category: 'fridge',
    price: 1750,
  },
  thermostat: {
    name: ['Thermostat replacement', 'Замена термостата'],
    category: 'fridge',
    price: 1900,
  },
  valve: {
    name: ['Inlet valve replacement', 'Замена заливного клапана'],
    category: 'dishwasher',
    price: 1800,
  },
  flowHeater: {
    name: ['Flow heater replacement', 'Замена проточного нагревателя'],
    category: 'dishwasher',
    price: 4600,
  },
  ovenElement: {
    name: ['Oven element replacement', 'Замена ТЭНа духовки'],
    category: 'oven',
    price: 2200,
  },
  brewUnit: {
    name: ['Brew unit service', 'Обслуживание заварочного блока'],
    category: 'coffee_machine',
    price: 2600,
  },
  cleaning: {
    name: ['Split system cleaning', 'Чистка сплит-системы'],
    category: 'air_conditioner',
    price: 3500,
  },
} satisfies Record<string, DemoWork>;

export type WorkKey = keyof typeof PRICE_LIST;
