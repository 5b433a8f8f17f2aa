import { range } from 'es-toolkit/math/range';

import { type ExpenseCategory, PAYMENT_METHODS } from '../../src/domain/enumerations';
import type { DemoAppliance } from './clients';
import type { DemoText } from './dataSets';
import type { DemoOrder } from './orders';

// Routine work that fills the lists and this and last month's finances.

type Repair = Pick<DemoOrder, 'fault' | 'errorCode' | 'work' | 'parts'> & {
  appliance: DemoAppliance;
};

/** The amount is in roubles. */
export interface RecurringExpense {
  category: ExpenseCategory;
  note: DemoText;
  amount: number;
  intervalDays: number;
}

export const HISTORY_DAY_COUNT = 60;
const ORDER_COUNT = 42;

const REPAIRS: Repair[] = [
  {
    appliance: { category: 'washer', brand: 'Bosch', model: 'WLG 20160' },
    fault: ['Stops with water inside', 'Встаёт с водой в баке'],
    errorCode: 'F18',
    work: ['pump'],
    parts: ['drainPump'],
  },
  {
    appliance: { category: 'fridge', brand: 'Indesit', model: 'SB 185' },
    fault: ['Never switches off', 'Не отключается'],
    work: ['diagnosis', 'thermostat'],
    parts: ['thermostat'],
  },
  {
    appliance: { category: 'washer', brand: 'Samsung', model: 'WF60F1R' },
    fault: ['Does not heat', 'Не греет воду'],
    errorCode: 'HE',
    work: ['heater'],
    parts: ['heater'],
  },
  {
    appliance: { category: 'dishwasher', brand: 'Bosch', model: 'SPV 40E10' },
    fault: ['Takes no water', 'Не набирает воду'],
    work: ['diagnosis', 'valve'],
    parts: ['inletValve'],
  },
  {
    appliance: { category: 'washer', brand: 'Candy', model: 'CS4 1051' },
    fault: ['Noisy on spin', 'Шумит на отжиме'],
    work: ['bearings'],
    parts: ['bearing'],
  },
  {
    appliance: { category: 'air_conditioner', brand: 'Ballu', model: 'BSW-09' },
    fault: ['Smells musty', 'Неприятный запах'],
    work: ['cleaning'],
  },
  {
    appliance: { category: 'oven', brand: 'Hansa', model: 'BOEI 62' },
    fault: ['Bakes unevenly', 'Печёт неравномерно'],
    work: ['ovenElement'],
    parts: ['ovenElement'],
  },
];

// Twice as many names as repairs, so that a returning client has the same appliance.
const NAMES: DemoText[] = [
  ['Natalia Kuznetsova', 'Наталья Кузнецова'],
  ['Dmitry Popov', 'Дмитрий Попов'],
  ['Olga Lebedeva', 'Ольга Лебедева'],
  ['Timur Safin', 'Тимур Сафин'],
  ['Galina Fyodorova', 'Галина Фёдорова'],
  ['Roman Novikov', 'Роман Новиков'],
  ['Svetlana Pavlova', 'Светлана Павлова'],
  ['Karen Avetisyan', 'Карен Аветисян'],
  ['Irina Semyonova', 'Ирина Семёнова'],
  ['Maxim Golubev', 'Максим Голубев'],
  ['Larisa Vinogradova', 'Лариса Виноградова'],
  ['Boris Titov', 'Борис Титов'],
  ['Yulia Krylova', 'Юлия Крылова'],
  ['Nikolay Gusev', 'Николай Гусев'],
];

const STREETS: DemoText[] = [
  ['Polevaya St', 'ул. Полевая'],
  ['Solnechnaya St', 'ул. Солнечная'],
  ['Pobedy Ave', 'пр. Победы'],
  ['Beryozovaya St', 'ул. Берёзовая'],
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

function buildPastOrder(index: number): DemoOrder {
  const { appliance, ...repair } = getCyclicItem(REPAIRS, index);
  const clientIndex = index % NAMES.length;
  const [street, russianStreet] = getCyclicItem(STREETS, clientIndex);
  const house = 3 * clientIndex + 4;
  const apartment = 7 * clientIndex + 9;

  return {
    ...repair,
    client: {
      name: getCyclicItem(NAMES, clientIndex),
      phone: `+7900555${2000 + 137 * clientIndex}`,
      address: [
        `${street} ${house}, apt ${apartment}`,
        `${russianStreet}, ${house}, кв. ${apartment}`,
      ],
      appliance,
    },
    status: 'done',
    visit: [-1 - Math.floor((index * HISTORY_DAY_COUNT) / ORDER_COUNT), index % 2 === 0 ? 9 : 14],
    assignee: index % 4 === 3 ? 'member' : 'owner',
    paidBy: getCyclicItem(PAYMENT_METHODS, index),
  };
}

export const PAST_ORDERS = range(ORDER_COUNT).map(buildPastOrder);

export const RECURRING_EXPENSES: RecurringExpense[] = [
  {
    category: 'parts',
    note: ['Supplier order', 'Закупка у поставщика'],
    amount: 5400,
    intervalDays: 14,
  },
  {
    category: 'advertising',
    note: ['Classified ads', 'Объявления'],
    amount: 3000,
    intervalDays: 20,
  },
  { category: 'fuel', note: ['Petrol', 'Бензин'], amount: 2100, intervalDays: 8 },
  {
    category: 'consumables',
    note: ['Sealant and clamps', 'Герметик и хомуты'],
    amount: 550,
    intervalDays: 15,
  },
];
