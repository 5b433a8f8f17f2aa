import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { mapValues } from 'es-toolkit/object/mapValues';

import { toCalendarDate } from '../../src/domain/dates';
import type { Client, Order, Part } from '../../src/domain/records';
import { addOrder, getCreationTime, getOrAddClient } from './addOrder';
import { type ClientKey, CLIENTS } from './clients';
import { selectText } from './dataSets';
import {
  addRecord,
  type DemoContext,
  getPriceMinor,
  toInstant,
  toMilli,
  toMinor,
} from './demoContext';
import { HISTORY_DAY_COUNT, PAST_ORDERS, RECURRING_EXPENSES } from './history';
import { type DemoOrder, type OrderKey, ORDERS } from './orders';
import { type DemoPart, type PartKey, PARTS } from './parts';
import { PRICE_LIST } from './priceList';

/** The records that tests and scenes refer to by name. */
export interface NamedRecords {
  clients: Record<ClientKey, Client>;
  orders: Record<OrderKey, Order>;
  parts: Record<PartKey, Part>;
}

const ALL_ORDERS: DemoOrder[] = [...PAST_ORDERS, ...Object.values(ORDERS)];

function addPart(context: DemoContext, demoPart: DemoPart, key: PartKey): Part {
  const openedAt = toInstant([-180, 9]);
  const part = addRecord(context, 'parts', openedAt, {
    name: selectText(demoPart.name, context.dataSet),
    sku: demoPart.sku,
    category: selectText(demoPart.category, context.dataSet),
    minStockMilli: toMilli(demoPart.minStock),
    purchasePriceMinor: toMinor(demoPart.cost),
    salePriceMinor: getPriceMinor(context, demoPart),
  });

  const usedCount = ALL_ORDERS.filter((order) => order.parts?.includes(key)).length;
  const purchasedCount = Math.floor(usedCount / 2);
  const openingStockMilli = toMilli(demoPart.stock + usedCount - purchasedCount);
  addRecord(context, 'stockMoves', openedAt, {
    partId: part.id,
    reason: 'adjust',
    deltaMilli: openingStockMilli,
    countedMilli: openingStockMilli,
  });
  if (purchasedCount > 0) {
    addRecord(context, 'stockMoves', toInstant([-29, 8]), {
      partId: part.id,
      reason: 'purchase',
      deltaMilli: toMilli(purchasedCount),
      countedMilli: null,
    });
  }
  return part;
}

function addPriceList(context: DemoContext): void {
  for (const work of Object.values(PRICE_LIST)) {
    addRecord(context, 'priceListItems', toInstant([-180, 9]), {
      name: selectText(work.name, context.dataSet),
      category: work.category,
      priceMinor: getPriceMinor(context, work),
    });
  }
}

function addExpenses(context: DemoContext): void {
  for (const { category, note, amount, intervalDays } of RECURRING_EXPENSES) {
    for (const daysAgo of range(1, HISTORY_DAY_COUNT, intervalDays)) {
      const createdAt = toInstant([-daysAgo, 8]);
      addRecord(context, 'expenses', createdAt, {
        amountMinor: toMinor(amount),
        category,
        note: selectText(note, context.dataSet),
        orderId: null,
        spentAt: toCalendarDate(createdAt),
      });
    }
  }
}

/** Fills `context.records` with a workshop's data around today's date. */
export function buildDemoRecords(context: DemoContext): NamedRecords {
  addPriceList(context);
  addExpenses(context);
  const parts = mapValues(PARTS, (part, key) => addPart(context, part, key));

  const addedOrders = new Map<DemoOrder, Order>();
  function getOrAddOrder(demoOrder: DemoOrder): Order {
    const callbackOfOrderId = demoOrder.callbackOf ? getOrAddOrder(demoOrder.callbackOf).id : null;
    const order =
      addedOrders.get(demoOrder) ?? addOrder(context, demoOrder, { parts, callbackOfOrderId });
    addedOrders.set(demoOrder, order);
    return order;
  }

  // The server numbers orders as they arrive, so the oldest must be added first.
  sortBy(ALL_ORDERS, [(order) => getCreationTime(order)]).forEach(getOrAddOrder);

  return {
    parts,
    orders: mapValues(ORDERS, getOrAddOrder),
    clients: mapValues(CLIENTS, (client) => getOrAddClient(context, client)),
  };
}
