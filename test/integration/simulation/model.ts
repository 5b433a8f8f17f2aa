import { sumBy } from 'es-toolkit';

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
  usedAtStep: number;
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

/** `getQtyMilli` returns the quantity that won for a line item. */
export function calculateStockMilli(
  model: Model,
  { id, lastRecount, receipts }: ModelPart,
  getQtyMilli: (lineItemId: string) => number,
) {
  const lineItemMoves = model.lineItems
    .filter((lineItem) => lineItem.partId === id)
    .flatMap(({ id: lineItemId, usedAtStep, removedAtStep }) => {
      const qtyMilli = getQtyMilli(lineItemId);
      const use = { step: usedAtStep, qtyMilli: -qtyMilli };
      return removedAtStep === undefined ? [use] : [use, { step: removedAtStep, qtyMilli }];
    });
  const laterMoves = [...receipts, ...lineItemMoves].filter(({ step }) => step > lastRecount.step);
  return lastRecount.countedMilli + sumBy(laterMoves, (move) => move.qtyMilli);
}
