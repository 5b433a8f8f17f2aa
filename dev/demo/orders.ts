import type { OrderStatus, PaymentMethod, PhotoKind } from '../../src/domain/enumerations';
import type { TestLogin } from '../testLogins';
import { CLIENTS, type DemoClient } from './clients';
import type { DemoText } from './dataSets';
import type { PartKey } from './parts';
import type { WorkKey } from './priceList';

export type DemoTime = [daysFromToday: number, hours: number, minutes?: number];

/** Amounts are in roubles. */
export interface DemoOrder {
  client: DemoClient;
  fault: DemoText;
  status: OrderStatus;
  errorCode?: string;
  notes?: DemoText;
  visit?: DemoTime;
  earlierVisit?: DemoTime;
  assignee?: TestLogin;
  work?: WorkKey[];
  parts?: PartKey[];
  neededPart?: DemoText;
  discountPercent?: number;
  /** Records a payment of the whole total. */
  paidBy?: PaymentMethod;
  prepayment?: number;
  refund?: number;
  warrantyMonths?: number;
  callbackOf?: DemoOrder;
  photos?: PhotoKind[];
  deleted?: boolean;
}

const underWarranty: DemoOrder = {
  client: CLIENTS.zaitsev,
  fault: ['Freezes food', 'Перемораживает'],
  status: 'done',
  visit: [-19, 15],
  work: ['thermostat'],
  parts: ['thermostat'],
  paidBy: 'cash',
  warrantyMonths: 6,
};

/** One order for each situation that the app handles. */
export const ORDERS = {
  inProgress: {
    client: CLIENTS.ivanova,
    fault: [
      'Does not drain',
      'Не сливает воду',
      'Не сливает воду, гудит и сильно прыгает на отжиме, после стирки не открывается люк, а иногда выбивает автомат',
    ],
    status: 'in_progress',
    errorCode: 'F18',
    notes: ['Call 20 minutes ahead.', 'Позвонить за 20 минут.'],
    visit: [0, 11, 30],
    work: ['pump'],
    parts: ['drainPump'],
    discountPercent: 10,
    photos: ['nameplate', 'before', 'after'],
  },
  previousRepair: {
    client: CLIENTS.ivanova,
    fault: ['Does not heat', 'Не греет воду'],
    status: 'done',
    visit: [-130, 12],
    work: ['heater'],
    parts: ['heater'],
    paidBy: 'card',
    warrantyMonths: 6,
  },
  done: {
    client: CLIENTS.smirnov,
    fault: ['Not cooling', 'Не холодит'],
    status: 'done',
    visit: [0, 9],
    work: ['relay'],
    parts: ['startRelay'],
    paidBy: 'cash',
    warrantyMonths: 6,
  },
  scheduled: {
    client: CLIENTS.orlova,
    fault: ['Leaks', 'Течёт'],
    status: 'scheduled',
    visit: [0, 14],
  },
  waitingParts: {
    client: CLIENTS.kim,
    fault: ['Does not heat', 'Не греет воду'],
    status: 'waiting_parts',
    errorCode: 'i60',
    visit: [-4, 16],
    work: ['diagnosis', 'flowHeater'],
    neededPart: ['Flow heater 1800 W', 'Проточный нагреватель 1800 Вт'],
    prepayment: 2000,
  },
  new: { client: CLIENTS.volkova, fault: ['Drips indoors', 'Капает в комнату'], status: 'new' },
  newWithNotes: {
    client: CLIENTS.belov,
    fault: ['Trips the breaker', 'Выбивает автомат'],
    status: 'new',
    notes: ['At home only on weekends', 'Дома только по выходным'],
  },
  unpaid: {
    client: CLIENTS.yolkin,
    fault: ['Roars on spin', 'Гремит на отжиме'],
    status: 'done',
    visit: [-2, 10],
    work: ['bearings'],
    parts: ['bearing', 'drainHose'],
    warrantyMonths: 12,
  },
  partlyPaid: {
    client: CLIENTS.sokolova,
    fault: ['Door does not lock', 'Не блокируется люк'],
    status: 'done',
    errorCode: 'dE',
    visit: [-1, 13],
    assignee: 'member',
    work: ['diagnosis', 'doorLock'],
    parts: ['doorLock'],
    prepayment: 800,
    warrantyMonths: 3,
  },
  underWarranty,
  callback: {
    client: CLIENTS.zaitsev,
    fault: ['Freezes food again', 'Снова перемораживает'],
    status: 'scheduled',
    visit: [1, 10],
    callbackOf: underWarranty,
  },
  returnVisit: {
    client: CLIENTS.karimova,
    fault: ['No bottom heat', 'Не греет низ'],
    status: 'scheduled',
    earlierVisit: [-3, 17],
    visit: [2, 12],
    work: ['ovenElement'],
    parts: ['ovenElement'],
  },
  assignedToMember: {
    client: CLIENTS.morozov,
    fault: ['Sound but no picture', 'Есть звук, нет изображения'],
    status: 'scheduled',
    visit: [1, 15],
    assignee: 'member',
  },
  refunded: {
    client: CLIENTS.orlova,
    fault: ['Weak coffee', 'Слабый кофе'],
    status: 'done',
    visit: [-26, 11],
    work: ['brewUnit'],
    parts: ['sealKit'],
    paidBy: 'transfer',
    refund: 700,
  },
  cancelled: {
    client: CLIENTS.morozov,
    fault: ['Remote does not work', 'Не работает пульт'],
    status: 'cancelled',
    visit: [-8, 18],
  },
  deleted: {
    client: CLIENTS.belov,
    fault: ['Heats slowly', 'Долго греет'],
    status: 'new',
    deleted: true,
  },
} satisfies Record<string, DemoOrder>;

export type OrderKey = keyof typeof ORDERS;
