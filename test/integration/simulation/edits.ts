import { findRecords } from '../../../src/database/recordStorage';
import {
  listLineItems,
  removeLineItem,
  updateLineItem,
} from '../../../src/database/repositories/lineItems';
import { updateOrder } from '../../../src/database/repositories/orders';
import { deletePayment, updatePayment } from '../../../src/database/repositories/payments';
import { receiveStock, recountStock } from '../../../src/database/repositories/stock';
import type { LineItem } from '../../../src/domain/records';
import {
  addTestLineItem,
  addTestPayment,
  createTestOrder,
  createTestPart,
} from '../../support/factories';
import { syncDevices, type SyncDevice } from '../../support/syncDevice';
import { recordWrite, type Model } from './model';

export interface StepContext {
  model: Model;
  devices: readonly SyncDevice[];
  device: SyncDevice;
  /** The number of this step, from 1. It also makes each written value unique. */
  step: number;
  /** Picks by the step's random number. */
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
}

export type Action = (context: StepContext) => Promise<void>;

export function reconnectDevices(devices: readonly SyncDevice[]) {
  devices.forEach((device) => device.services.network.setOnline(true));
  return syncDevices(...devices);
}

/** Picks a record that the device shows. Candidates are in creation order, so a seed repeats. */
async function pickRecord<Name extends 'orders' | 'payments' | 'lineItems' | 'parts'>(
  { model, device, pickItem }: StepContext,
  tableName: Name,
) {
  const entries: Model[Name][number][] = model[tableName];
  const rows = await findRecords(
    device.database,
    tableName,
    entries.map(({ id }) => id),
  );
  const candidates = entries.flatMap((entry) =>
    rows.filter((row) => row.id === entry.id && !row.deleted).map((row) => ({ entry, row })),
  );
  return pickItem(candidates);
}

export const createOrder: Action = async ({ model, device }) => {
  model.orders.push({ id: (await createTestOrder(device.database)).id });
};

export const createPart: Action = async ({ model, device, step }) => {
  const { id } = await createTestPart(device.database, { stockMilli: 5000 });
  model.parts.push({ id, lastRecount: { step, countedMilli: 5000 }, receipts: [] });
};

function createOrderEdit(field: 'notes' | 'address'): Action {
  return async (context) => {
    const order = await pickRecord(context, 'orders');
    if (!order) return;
    const value = `Text ${context.step}`;
    await updateOrder(context.device.database, order.row.id, { [field]: value });
    recordWrite(context.model, order.row.id, field, value, order.row[field]);
  };
}

export const editNotes = createOrderEdit('notes');

const addPayment: Action = async (context) => {
  const order = await pickRecord(context, 'orders');
  if (!order) return;
  const { id } = await addTestPayment(context.device.database, {
    orderId: order.row.id,
    amountMinor: context.step,
  });
  context.model.payments.push({ id, deleted: false });
  recordWrite(context.model, id, 'amountMinor', context.step);
};

const editPayment: Action = async (context) => {
  const payment = await pickRecord(context, 'payments');
  if (!payment) return;
  await updatePayment(context.device.database, payment.row.id, { amountMinor: context.step });
  recordWrite(context.model, payment.row.id, 'amountMinor', context.step, payment.row.amountMinor);
};

const removePayment: Action = async (context) => {
  const payment = await pickRecord(context, 'payments');
  if (!payment) return;
  await deletePayment(context.device.database, payment.row.id);
  payment.entry.deleted = true;
};

function recordLineItem({ model, step }: StepContext, { id, createdAt }: LineItem, partId: string) {
  const entry = model.lineItems.find((lineItem) => lineItem.id === id);
  if (entry) entry.creations.push({ step, createdAt });
  else model.lineItems.push({ id, partId, creations: [{ step, createdAt }] });
  recordWrite(model, id, 'qtyMilli', step);
}

const consumePart: Action = async (context) => {
  const order = await pickRecord(context, 'orders');
  const part = await pickRecord(context, 'parts');
  if (!order || !part) return;
  const lineItem = await addTestLineItem(context.device.database, {
    orderId: order.row.id,
    partId: part.row.id,
    qtyMilli: context.step,
  });
  recordLineItem(context, lineItem, part.row.id);
};

const editQuantity: Action = async (context) => {
  const { model, device, step } = context;
  const lineItem = await pickRecord(context, 'lineItems');
  if (!lineItem) return;
  const { entry, row } = lineItem;
  await updateLineItem(device.database, row.id, { qtyMilli: step });

  // After a recount the edit replaces the line item.
  const lineItems = await listLineItems(device.database, row.orderId);
  const replacement = lineItems.find(({ id, qtyMilli }) => qtyMilli === step && id !== row.id);
  if (!replacement) return recordWrite(model, row.id, 'qtyMilli', step, row.qtyMilli);
  entry.removedAtStep = step;
  recordLineItem(context, replacement, entry.partId);
};

const returnPart: Action = async (context) => {
  const lineItem = await pickRecord(context, 'lineItems');
  if (!lineItem) return;
  await removeLineItem(context.device.database, lineItem.row.id);
  lineItem.entry.removedAtStep = context.step;
};

const receivePart: Action = async (context) => {
  const { device, step } = context;
  const part = await pickRecord(context, 'parts');
  if (!part) return;
  await receiveStock(device.database, {
    partId: part.row.id,
    qtyMilli: 2000,
    purchasePriceMinor: step,
    shouldRecordExpense: true,
  });
  part.entry.receipts.push({ step, qtyMilli: 2000 });
};

const recountPart: Action = async (context) => {
  const { model, devices, device, step } = context;
  const part = await pickRecord(context, 'parts');
  if (!part) return;
  // With wrong clocks only a sync orders a recount and the moves of other devices.
  if (!model.hasExactClocks) await reconnectDevices(devices);
  await recountStock(device.database, part.row.id, step * 1000);
  if (!model.hasExactClocks) await reconnectDevices(devices);
  part.entry.lastRecount = { step, countedMilli: step * 1000 };
};

export const EDITS: Action[] = [
  createOrder,
  createPart,
  editNotes,
  createOrderEdit('address'),
  addPayment,
  editPayment,
  removePayment,
  consumePart,
  editQuantity,
  returnPart,
  receivePart,
  recountPart,
];
