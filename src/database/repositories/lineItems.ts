import { and, eq, not, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import { toCalendarDate } from '../../domain/dates';
import { assertAmountWithinLimit } from '../../domain/money';
import { calculateLineAmount, calculateSubtotal, type PricedLine } from '../../domain/orderTotals';
import { listIds, type Fields, type LineItem } from '../../domain/records';
import { RuleError } from '../../domain/ruleError';
import type { Database } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { getRecord, getRecords } from '../recordStorage';
import {
  insertRecord,
  insertRecords,
  updateRecord,
  updateRecords,
  type NewRecord,
} from '../recordWrites';
import { lineItems } from '../schema/orders';
import { createStockTimestamp, findLatestRecountTimes } from './stock';

export interface NewLineItem extends Omit<Fields<LineItem>, 'removedAt' | 'unitCostMinor'> {
  /** The cost of a free-form part. A stock part's cost is copied from its purchase price. */
  unitCostMinor?: number | null;
  /** Records the cost of a free-form part as a `parts` expense. */
  shouldRecordExpense?: boolean;
}

export type LineItemChanges = Partial<
  Pick<LineItem, 'name' | 'qtyMilli' | 'unitPriceMinor' | 'unitCostMinor'>
>;

const getListQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(lineItems)
    .where(and(eq(lineItems.orderId, sql.placeholder('orderId')), not(lineItems.deleted)))
    .orderBy(lineItems.createdAt, lineItems.id)
    .prepare(),
);

export function listLineItems(database: Database, orderId: string): Promise<LineItem[]> {
  return getListQuery(database.orm).all({ orderId });
}

/** Each of `changedLines` is new, or replaces the order's line item with the same id. */
async function assertSubtotalWithinLimit(
  database: Database,
  orderId: string,
  changedLines: (PricedLine & { id?: string })[],
): Promise<void> {
  const storedLines = await listLineItems(database, orderId);
  const otherLines = differenceBy(storedLines, changedLines, (line) => line.id);
  assertAmountWithinLimit(calculateSubtotal([...otherLines, ...changedLines]));
}

function listPartIds(lines: Pick<LineItem, 'partId'>[]): string[] {
  return compact(lines.map((line) => line.partId));
}

async function listRecountedSinceUse(database: Database, lines: LineItem[]): Promise<LineItem[]> {
  const recountTimes = await findLatestRecountTimes(database, listPartIds(lines));
  return lines.filter(({ partId, createdAt }) => {
    const recountTime = partId === null ? undefined : recountTimes.get(partId);
    return recountTime !== undefined && recountTime >= createdAt;
  });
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
  const createdAt = await createStockTimestamp(database, listPartIds([fields]));
  return insertRecord(database, 'lineItems', { ...fields, removedAt: null, createdAt });
}

async function insertReplacements(database: Database, lines: LineItem[]): Promise<void> {
  const createdAt = await createStockTimestamp(database, listPartIds(lines));
  await insertRecords(
    database,
    'lineItems',
    lines.map((line) => ({
      ...line,
      id: deriveReplacementId(line.id),
      removedAt: null,
      createdAt,
    })),
  );
}

async function deleteLineItems(database: Database, lines: LineItem[]): Promise<void> {
  const removedAt = await createStockTimestamp(database, listPartIds(lines));
  await updateRecords(database, 'lineItems', listIds(lines), { deleted: true, removedAt });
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
    await assertSubtotalWithinLimit(transaction, fields.orderId, [fields]);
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
    await assertSubtotalWithinLimit(transaction, lineItem.orderId, [editedLineItem]);

    // A recount has superseded the original `used` move, so the new quantity needs new moves.
    if (
      editedLineItem.qtyMilli !== lineItem.qtyMilli &&
      (await listRecountedSinceUse(transaction, [lineItem])).length > 0
    ) {
      await deleteLineItems(transaction, [lineItem]);
      await insertReplacements(transaction, [editedLineItem]);
      return;
    }
    await updateRecord(transaction, 'lineItems', lineItemId, changes);
  });
}

async function assertOrderCanBeEmpty(database: Database, orderId: string): Promise<void> {
  const order = await getRecord(database, 'orders', orderId);
  if (order.status === 'done') {
    throw new RuleError(
      'last_line_item_of_done_order',
      `Order ${orderId} has status done and must keep a line item`,
    );
  }
}

/** Removing a stock part's line item returns the part to stock. */
export function removeLineItem(database: Database, lineItemId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lineItem = await getRecord(transaction, 'lineItems', lineItemId);
    if (lineItem.deleted) return;
    const isLast = (await listLineItems(transaction, lineItem.orderId)).length === 1;
    if (isLast) await assertOrderCanBeEmpty(transaction, lineItem.orderId);
    await deleteLineItems(transaction, [lineItem]);
  });
}

export function removeAllLineItems(database: Database, orderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertOrderCanBeEmpty(transaction, orderId);
    await deleteLineItems(transaction, await listLineItems(transaction, orderId));
  });
}

/** Removes every line item of the order that took a part from stock. */
export function returnOrderPartsToStock(database: Database, orderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lines = await listLineItems(transaction, orderId);
    await deleteLineItems(
      transaction,
      lines.filter((line) => line.partId !== null),
    );
  });
}

/** Undoes the removal of line items of one order. */
export function restoreLineItems(database: Database, lineItemIds: string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const lines = await getRecords(transaction, 'lineItems', lineItemIds);
    const removedLines = lines.filter((line) => line.deleted);
    const orderId = removedLines[0]?.orderId;
    if (orderId === undefined) return;
    await assertSubtotalWithinLimit(transaction, orderId, removedLines);

    const recountedLines = await listRecountedSinceUse(transaction, removedLines);
    const otherIds = listIds(difference(removedLines, recountedLines));
    await insertReplacements(transaction, recountedLines);
    await updateRecords(transaction, 'lineItems', otherIds, { deleted: false, removedAt: null });
  });
}

export function restoreLineItem(database: Database, lineItemId: string): Promise<void> {
  return restoreLineItems(database, [lineItemId]);
}
