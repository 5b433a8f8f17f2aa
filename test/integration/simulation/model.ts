import { sumBy } from 'es-toolkit/math/sumBy';

import type { LineItem } from '../../../src/domain/records';

// What the users did, in the order in which they did it. It shares no code with the app.

interface FieldWrite {
  value: unknown;
  /** The value that the writing device showed at that moment. */
  replacedValue: unknown;
}

/** All writes of one field of one record. Each write has a value of its own. */
export interface FieldHistory {
  recordId: string;
  field: string;
  writes: FieldWrite[];
}

interface ModelLineItem {
  id: string;
  partId: string;
  /** Several devices create one line item when each replaces the same line offline. */
  creations: { step: number; createdAt: string }[];
  removedAtStep?: number;
}

interface ModelPart {
  id: string;
  lastRecount: { step: number; countedMilli: number };
  receipts: { step: number; qtyMilli: number }[];
}

export interface Model {
  /** With exact clocks the last write must win; otherwise any write that no other one replaced. */
  hasExactClocks: boolean;
  orders: { id: string }[];
  payments: { id: string; deleted: boolean }[];
  lineItems: ModelLineItem[];
  parts: ModelPart[];
  fieldHistories: FieldHistory[];
}

export function createModel(hasExactClocks: boolean): Model {
  return { hasExactClocks, orders: [], payments: [], lineItems: [], parts: [], fieldHistories: [] };
}

export function recordWrite(
  model: Model,
  recordId: string,
  field: string,
  value: unknown,
  replacedValue?: unknown,
) {
  const history = model.fieldHistories.find(
    (entry) => entry.recordId === recordId && entry.field === field,
  );
  if (history) history.writes.push({ value, replacedValue });
  else model.fieldHistories.push({ recordId, field, writes: [{ value, replacedValue }] });
}

export function listAllowedValues({ hasExactClocks }: Model, { writes }: FieldHistory) {
  const values = writes.map((write) => write.value);
  if (hasExactClocks) return values.slice(-1);
  return values.filter((value) => !writes.some((write) => write.replacedValue === value));
}

function listLineItemMoves({ creations, removedAtStep }: ModelLineItem, winner?: LineItem) {
  const qtyMilli = winner?.qtyMilli ?? NaN;
  const creation =
    creations.find(({ createdAt }) => createdAt === winner?.createdAt) ?? creations[0];
  const use = { step: creation?.step ?? NaN, qtyMilli: -qtyMilli };
  const isRecreated = creations.length > 1 && !winner?.deleted;
  if (removedAtStep === undefined || isRecreated) return [use];
  return [use, { step: removedAtStep, qtyMilli }];
}

/** `serverLineItems` only tell which of several conflicting writes won. */
export function calculateStockMilli(
  model: Model,
  { id, lastRecount, receipts }: ModelPart,
  serverLineItems: LineItem[],
) {
  const lineItemMoves = model.lineItems
    .filter((lineItem) => lineItem.partId === id)
    .flatMap((lineItem) =>
      listLineItemMoves(
        lineItem,
        serverLineItems.find((winner) => winner.id === lineItem.id),
      ),
    );
  const laterMoves = [...receipts, ...lineItemMoves].filter(({ step }) => step > lastRecount.step);
  return lastRecount.countedMilli + sumBy(laterMoves, (move) => move.qtyMilli);
}
