import { and, eq, not } from 'drizzle-orm';

import { toCalendarDate } from '../../domain/dates';
import { assertAmountWithinLimit } from '../../domain/money';
import { calculateLineAmount, calculateSubtotal, type PricedLine } from '../../domain/orderTotals';
import type { Fields, LineItem } from '../../domain/records';
import { RuleError } from '../../domain/ruleError';
import type { Database } from '../database';
import { getRecord } from '../recordStorage';
import { insertRecord, updateRecord, type NewRecord } from '../recordWrites';
import { lineItems } from '../schema/orders';
import { createStockTimestamp, findLatestRecountTime } from './stock';

export interface NewLineItem extends Omit<Fields<LineItem>, 'removedAt' | 'unitCostMinor'> {
  /** The cost of a free-form part. A stock part's cost is copied from its purchase price. */
  unitCostMinor?: number | null;
  /** Records the cost of a free-form part as a `parts` expense. */
  shouldRecordExpense?: boolean;
}

export type LineItemChanges = Partial<
  Pick<LineItem, 'name' | 'qtyMilli' | 'unitPriceMinor' | 'unitCostMinor'>
>;

export async function listLineItems(database: Database, orderId: string): Promise<LineItem[]> {
  return database.orm
    .select()
    .from(lineItems)
    .where(and(eq(lineItems.orderId, orderId), not(lineItems.deleted)))
    .orderBy(lineItems.createdAt, lineItems.id);
}

async function assertSubtotalWithinLimit(
  database: Database,
  line: PricedLine & { id?: string; orderId: string },
): Promise<void> {
  const otherLines = (await listLineItems(database, line.orderId)).filter(
    ({ id }) => id !== line.id,
  );
  assertAmountWithinLimit(calculateSubtotal([...otherLines, line]));
}

async function createMoveTimestamp(database: Database, partId: string | null): Promise<string> {
  return partId === null
    ? database.clock.createTimestamp()
    : createStockTimestamp(database, partId);
}

async function isRecountedSinceUse(
  database: Database,
  { partId, createdAt }: LineItem,
): Promise<boolean> {
  const recountTime = partId === null ? null : await findLatestRecountTime(database, partId);
  return recountTime !== null && recountTime >= createdAt;
}

/** Devices that replace the same line item offline derive the same id, so their edits merge. */
function deriveReplacementId(lineItemId: string): string {
  const nextPrefix = (parseInt(lineItemId.slice(0, 8), 16) + 1) % 2 ** 32;
  return nextPrefix.toString(16).padStart(8, '0') + lineItemId.slice(8);
}

async function insertLineItem(
  database: Database,
  fields: Omit<NewRecord<'lineItems'>, 'removedAt'>,
): Promise<LineItem> {
  const createdAt = await createMoveTimestamp(database, fields.partId);
  return insertRecord(database, 'lineItems', { ...fields, removedAt: null, createdAt });
}

async function deleteLineItem(database: Database, { id, partId }: LineItem): Promise<void> {
  const removedAt = await createMoveTimestamp(database, partId);
  await updateRecord(database, 'lineItems', id, { deleted: true, removedAt });
}

/** Records the cost of a free-form part as a `parts` expense, unless it is absent or 0. */
export async function recordPartExpense(
  database: Database,
  { orderId, name, qtyMilli, unitCostMinor }: LineItem,
): Promise<void> {
  const amountMinor = calculateLineAmount({ qtyMilli, unitPriceMinor: unitCostMinor ?? 0 });
  if (amountMinor === 0) return;
  assertAmountWithinLimit(amountMinor);
  await insertRecord(database, 'expenses', {
    amountMinor,
    category: 'parts',
    note: name,
    orderId,
    spentAt: toCalendarDate(new Date()),
  });
}

export function addLineItem(
  database: Database,
  { shouldRecordExpense, unitCostMinor = null, ...fields }: NewLineItem,
): Promise<LineItem> {
  return database.runTransaction(async (transaction) => {
    await assertSubtotalWithinLimit(transaction, fields);
    if (fields.partId !== null) {
      const part = await getRecord(transaction, 'parts', fields.partId);
      return insertLineItem(transaction, { ...fields, unitCostMinor: part.purchasePriceMinor });
    }
    const lineItem = await insertLineItem(transaction, { ...fields, unitCostMinor });
    if (shouldRecordExpense) await recordPartExpense(transaction, lineItem);
    return lineItem;
  });
}

export function updateLineItem(
  database: Database,
  lineItemId: string,
  changes: LineItemChanges,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lineItem = await getRecord(transaction, 'lineItems', lineItemId);
    if (lineItem.deleted)
      throw new RuleError('record_deleted', `Line item ${lineItemId} is deleted`);
    const editedLineItem = { ...lineItem, ...changes };
    await assertSubtotalWithinLimit(transaction, editedLineItem);

    // A recount has superseded the original `used` move, so the new quantity needs new moves.
    if (
      editedLineItem.qtyMilli !== lineItem.qtyMilli &&
      (await isRecountedSinceUse(transaction, lineItem))
    ) {
      await deleteLineItem(transaction, lineItem);
      await insertLineItem(transaction, { ...editedLineItem, id: deriveReplacementId(lineItemId) });
      return;
    }
    await updateRecord(transaction, 'lineItems', lineItemId, changes);
  });
}

/** Removing a stock part's line item returns the part to stock. */
export function removeLineItem(database: Database, lineItemId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lineItem = await getRecord(transaction, 'lineItems', lineItemId);
    if (lineItem.deleted) return;
    const order = await getRecord(transaction, 'orders', lineItem.orderId);
    if (order.status === 'done' && (await listLineItems(transaction, order.id)).length === 1) {
      throw new RuleError(
        'last_line_item_of_done_order',
        `Line item ${lineItemId} is the last one of done order ${order.id}`,
      );
    }
    await deleteLineItem(transaction, lineItem);
  });
}

/** Undoes `removeLineItem`. */
export function restoreLineItem(database: Database, lineItemId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lineItem = await getRecord(transaction, 'lineItems', lineItemId);
    if (!lineItem.deleted) return;
    await assertSubtotalWithinLimit(transaction, lineItem);
    if (await isRecountedSinceUse(transaction, lineItem)) {
      await insertLineItem(transaction, { ...lineItem, id: deriveReplacementId(lineItemId) });
      return;
    }
    await updateRecord(transaction, 'lineItems', lineItemId, { deleted: false, removedAt: null });
  });
}

/** Removes every line item of the order that took a part from stock. */
export function returnOrderPartsToStock(database: Database, orderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const lineItem of await listLineItems(transaction, orderId)) {
      if (lineItem.partId !== null) await deleteLineItem(transaction, lineItem);
    }
  });
}
