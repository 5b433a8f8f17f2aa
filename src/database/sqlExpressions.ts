import { and, or, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { SearchQuery } from '../domain/search';
import { payments } from './schema/finances';

export function isInJsonArray(column: SQLWrapper, json: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${json}))`;
}

/** Like `inArray`, but binds one parameter, so `values` may have any length. */
export function isOneOf(column: SQLWrapper, values: (string | number)[]): SQL {
  return isInJsonArray(column, JSON.stringify(values));
}

/** Matches one term of a search query. `instr` treats `%` and `_` as text, unlike `like`. */
export function containsAnyOf(searchText: SQLWrapper, spellings: string[]): SQL | undefined {
  return or(...spellings.map((spelling) => sql`instr(${searchText}, ${spelling}) > 0`));
}

export function matchesSearchQuery(searchText: SQLWrapper, query: SearchQuery): SQL | undefined {
  return and(...query.map((spellings) => containsAnyOf(searchText, spellings)));
}

export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

/** Payments minus refunds, in minor units. */
export function sumNetPayments(): SQL<number> {
  return sumOrZero(
    sql`iif(${payments.kind} = 'refund', -${payments.amountMinor}, ${payments.amountMinor})`,
  );
}
