import { sql } from 'drizzle-orm';

import type { Transaction } from './database';

/**
 * Recomputes each part's time of last use, and its stock: the latest recount plus the moves made
 * after it. A line item is a `used` move at its creation time and, once deleted, a `return` move at
 * its removal time.
 */
export async function refreshStockAggregates(
  transaction: Transaction,
  partIds: string[],
): Promise<void> {
  if (partIds.length === 0) return;
  await transaction.orm.run(sql`
    with recounts as (
      select part_ids.value as part_id,
        coalesce(stock_moves.counted_milli, 0) as counted_milli,
        coalesce(stock_moves.created_at, '') as counted_at
      from json_each(${JSON.stringify([...new Set(partIds)])}) as part_ids
      left join stock_moves on stock_moves.id = (
        select id from stock_moves
        where part_id = part_ids.value and counted_milli is not null and not deleted
        order by created_at desc, id desc limit 1
      )
    )
    update parts set stock_milli = recounts.counted_milli
      + (select coalesce(sum(delta_milli), 0) from stock_moves
         where part_id = parts.id and not deleted and created_at > counted_at)
      - (select coalesce(sum(qty_milli), 0) from line_items
         where part_id = parts.id and created_at > counted_at)
      + (select coalesce(sum(qty_milli), 0) from line_items
         where part_id = parts.id and deleted = 1 and coalesce(removed_at, updated_at) > counted_at),
      last_used_at = (select max(created_at) from line_items where part_id = parts.id and deleted = 0)
    from recounts where parts.id = recounts.part_id`);
  transaction.markChanged('parts');
}
