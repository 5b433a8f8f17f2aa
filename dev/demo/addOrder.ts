import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { calculateOrderTotals } from '../../src/domain/orderTotals';
import type { Client, LineItem, Order, Part, Payment, Visit } from '../../src/domain/records';
import { calculateWarranty } from '../../src/domain/warranty';
import type { DemoClient } from './clients';
import { type DemoText, selectText } from './dataSets';
import {
  addRecord,
  type DemoContext,
  getPriceMinor,
  toInstant,
  toMilli,
  toMinor,
} from './demoContext';
import type { DemoOrder, DemoTime } from './orders';
import type { PartKey } from './parts';
import { PRICE_LIST } from './priceList';

interface OrderReferences {
  parts: Record<PartKey, Part>;
  callbackOfOrderId: string | null;
}

function selectOptionalText(context: DemoContext, text: DemoText | undefined): string | null {
  return text ? selectText(text, context.dataSet) : null;
}

function toVisit(time: DemoTime): Visit {
  const visitStart = toInstant(time);
  return { visitStart, visitEnd: addHours(visitStart, 1).toISOString() };
}

/** A client calls on the day before the first visit, and yesterday at the latest. */
export function getCreationTime({ earlierVisit, visit }: DemoOrder): string {
  const [daysFromToday, hours] = earlierVisit ?? visit ?? [0, 19];
  return toInstant([Math.min(daysFromToday, 0) - 1, hours]);
}

export function getOrAddClient(context: DemoContext, demoClient: DemoClient): Client {
  const existingClient = context.records.clients.find(({ phone }) => phone === demoClient.phone);
  if (existingClient) {
    return existingClient;
  }
  const createdAt = toInstant([-180, 9]);
  const client = addRecord(context, 'clients', createdAt, {
    name: selectText(demoClient.name, context.dataSet),
    phone: demoClient.phone,
    altPhone: demoClient.altPhone ?? null,
    address: selectText(demoClient.address, context.dataSet),
    notes: selectOptionalText(context, demoClient.notes),
  });
  addRecord(context, 'appliances', createdAt, {
    clientId: client.id,
    serial: null,
    ...demoClient.appliance,
  });
  return client;
}

function addLineItems(
  context: DemoContext,
  order: Order,
  demoOrder: DemoOrder,
  parts: OrderReferences['parts'],
): LineItem[] {
  const workLines = (demoOrder.work ?? []).map((key) => ({
    kind: 'work' as const,
    partId: null,
    name: selectText(PRICE_LIST[key].name, context.dataSet),
    unitPriceMinor: getPriceMinor(context, PRICE_LIST[key]),
    unitCostMinor: null,
  }));
  const partLines = (demoOrder.parts ?? []).map((key) => ({
    kind: 'part' as const,
    partId: parts[key].id,
    name: parts[key].name,
    unitPriceMinor: parts[key].salePriceMinor,
    unitCostMinor: parts[key].purchasePriceMinor,
  }));
  return [...workLines, ...partLines].map((line, index) =>
    addRecord(context, 'lineItems', addMinutes(order.createdAt, index).toISOString(), {
      ...line,
      orderId: order.id,
      qtyMilli: toMilli(1),
      removedAt: null,
    }),
  );
}

function addPayments(
  context: DemoContext,
  order: Order,
  demoOrder: DemoOrder,
  totalMinor: number,
): void {
  const paidAt = order.visitEnd ?? order.createdAt;
  function addPayment(amountMinor: number, fields: Partial<Payment>): void {
    addRecord(context, 'payments', paidAt, {
      orderId: order.id,
      kind: 'payment',
      amountMinor,
      waivedMinor: 0,
      method: 'transfer',
      paidAt,
      receivedBy: order.assignedTo,
      ...fields,
    });
  }

  if (demoOrder.paidBy) {
    addPayment(totalMinor, { method: demoOrder.paidBy });
  }
  if (demoOrder.prepayment) {
    addPayment(toMinor(demoOrder.prepayment), {});
  }
  if (demoOrder.refund) {
    const refundMinor = toMinor(demoOrder.refund);
    addPayment(refundMinor, {
      kind: 'refund',
      waivedMinor: refundMinor,
      paidAt: addHours(paidAt, 24).toISOString(),
    });
  }
}

export function addOrder(
  context: DemoContext,
  demoOrder: DemoOrder,
  { parts, callbackOfOrderId }: OrderReferences,
): Order {
  const client = getOrAddClient(context, demoOrder.client);
  const createdAt = getCreationTime(demoOrder);
  const visit = demoOrder.visit ? toVisit(demoOrder.visit) : { visitStart: null, visitEnd: null };
  const statusChangedAt =
    demoOrder.status === 'scheduled' ? createdAt : (visit.visitEnd ?? createdAt);

  const order = addRecord(context, 'orders', createdAt, {
    ...visit,
    ...calculateWarranty(new Date(statusChangedAt), demoOrder.warrantyMonths ?? 0),
    number: context.records.orders.length + 1,
    temporaryNumber: null,
    clientId: client.id,
    applianceId:
      context.records.appliances.find(({ clientId }) => clientId === client.id)?.id ?? null,
    address: client.address ?? '',
    fault: selectText(demoOrder.fault, context.dataSet),
    errorCode: demoOrder.errorCode ?? null,
    notes: selectOptionalText(context, demoOrder.notes),
    status: demoOrder.status,
    statusChangedAt,
    discountType: demoOrder.discountPercent ? 'percent' : 'none',
    discountValue: (demoOrder.discountPercent ?? 0) * 100,
    assignedTo: context.userIds[demoOrder.assignee ?? 'owner'],
    neededPart: selectOptionalText(context, demoOrder.neededPart),
    callbackOfOrderId,
    deleted: demoOrder.deleted ?? false,
  });

  const lineItems = addLineItems(context, order, demoOrder, parts);
  addPayments(context, order, demoOrder, calculateOrderTotals({ ...order, lineItems }).totalMinor);
  if (demoOrder.earlierVisit) {
    addRecord(context, 'earlierVisits', createdAt, {
      orderId: order.id,
      ...toVisit(demoOrder.earlierVisit),
    });
  }
  demoOrder.photos?.forEach((kind, index) => {
    const id = randomUUID();
    addRecord(context, 'photos', addMinutes(createdAt, index).toISOString(), {
      id,
      orderId: order.id,
      fileKey: `${id}.jpg`,
      kind,
    });
  });
  return order;
}
