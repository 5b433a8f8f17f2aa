import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { calculateBalance } from '../domain/balance';
import { applyDiscount } from '../domain/orderTotals';
import type { Transaction } from './database';
import { definePreparedQuery } from './preparedQuery';
import { payments } from './schema/finances';
import { lineItems, orders } from './schema/orders';
import { isInJsonArray, sumNetPayments, sumOrZero } from './sqlExpressions';

function selectPerOrder(
  table: typeof lineItems | typeof payments,
  aggregate: SQL<number>,
): SQL<number> {
  return sql`(select ${aggregate} from ${table} where ${and(eq(table.orderId, orders.id), not(table.deleted))})`;
}

const exactSubtotal = selectPerOrder(
  lineItems,
  sumOrZero(sql`${lineItems.qtyMilli} * ${lineItems.unitPriceMinor}`),
);

const getSumsQuery = definePreparedQuery((orm) =>
  orm
    .select({
      id: orders.id,
      status: orders.status,
      deleted: orders.deleted,
      discountType: orders.discountType,
      discountValue: orders.discountValue,
      // Text keeps the digits that a JavaScript number loses above 2^53.
      exactSubtotal: sql`cast(${exactSubtotal} as text)`.mapWith(BigInt),
      paidMinor: selectPerOrder(payments, sumNetPayments()),
      waivedMinor: selectPerOrder(payments, sumOrZero(payments.waivedMinor)),
    })
    .from(orders)
    .where(isInJsonArray(orders.id, sql.placeholder('orderIds')))
    .prepare(),
);

const getUpdateQuery = definePreparedQuery((orm) =>
  orm
    .update(orders)
    .set({
      totalMinor: sql`value ->> 1`,
      paidMinor: sql`value ->> 2`,
      balanceMinor: sql`value ->> 3`,
    })
    .from(sql`json_each(${sql.placeholder('aggregates')})`)
    .where(eq(orders.id, sql`value ->> 0`))
    .prepare(),
);

/** Recomputes the stored total, paid amount and balance, which lists and reports read. */
export async function refreshOrderAggregates(
  { orm, markChanged }: Transaction,
  orderIds: string[],
): Promise<void> {
  const rows = await getSumsQuery(orm).all({ orderIds: JSON.stringify(orderIds) });
  if (rows.length === 0) return;

  const aggregates = rows.map((row) => {
    const totalMinor = applyDiscount(row.exactSubtotal, row);
    return [row.id, totalMinor, row.paidMinor, calculateBalance({ ...row, totalMinor })];
  });
  await getUpdateQuery(orm).run({ aggregates: JSON.stringify(aggregates) });
  markChanged('orders');
}
