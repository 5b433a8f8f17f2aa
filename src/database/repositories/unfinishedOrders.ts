import { desc, like, sql } from 'drizzle-orm';

import { EMPTY_ORDER_FORM, type OrderFormValues } from '../../domain/forms/orderForm';
import type { Database } from '../database';
import { localValues } from '../schema/device';
import { defineLocalValue, type LocalValue } from './localValues';

/** The form of a new order that was neither saved nor discarded. */
export interface UnfinishedOrder {
  formId: string;
  values: OrderFormValues;
}

const KEY_PREFIX = 'unfinishedOrder.';

function getLocalValue(formId: string): LocalValue<OrderFormValues> {
  return defineLocalValue(KEY_PREFIX + formId);
}

export function storeUnfinishedOrder(
  database: Database,
  formId: string,
  values: OrderFormValues,
): Promise<void> {
  return getLocalValue(formId).write(database, values);
}

export function deleteUnfinishedOrder(database: Database, formId: string): Promise<void> {
  return getLocalValue(formId).clear(database);
}

/** Returns the most recently started form first. */
export async function listUnfinishedOrders(database: Database): Promise<UnfinishedOrder[]> {
  const rows = await database.orm
    .select()
    .from(localValues)
    .where(like(localValues.key, `${KEY_PREFIX}%`))
    .orderBy(desc(sql`rowid`));
  return rows.map(({ key, value }) => ({
    formId: key.slice(KEY_PREFIX.length),
    // Only `storeUnfinishedOrder` writes these keys, but an earlier app version may lack a field.
    values: { ...EMPTY_ORDER_FORM, ...(value as Partial<OrderFormValues>) },
  }));
}
