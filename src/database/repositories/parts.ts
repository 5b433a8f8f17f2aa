import { and, count, desc, lte, not, type SQL } from 'drizzle-orm';

import type { SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import { PAGE_SIZE, type Page } from '../paging';
import { parts, type PartRow } from '../schema/parts';
import { matchesSearchQuery, sumOrZero } from '../sqlExpressions';

export interface PartCriteria {
  searchQuery: SearchQuery;
  isLowStockOnly: boolean;
}

export interface PartCounts {
  all: number;
  lowStock: number;
}

const isLowStock = lte(parts.stockMilli, parts.minStockMilli);

function matchesPart(searchQuery: SearchQuery): SQL | undefined {
  return and(not(parts.deleted), matchesSearchQuery(parts.searchText, searchQuery));
}

export async function listParts(
  database: Database,
  { searchQuery, isLowStockOnly }: PartCriteria,
  page: Page,
): Promise<PartRow[]> {
  return database.orm
    .select()
    .from(parts)
    .where(and(matchesPart(searchQuery), isLowStockOnly ? isLowStock : undefined))
    .orderBy(parts.searchText, parts.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countParts(
  database: Database,
  searchQuery: SearchQuery,
): Promise<PartCounts> {
  const [counts = { all: 0, lowStock: 0 }] = await database.orm
    .select({ all: count(), lowStock: sumOrZero(isLowStock) })
    .from(parts)
    .where(matchesPart(searchQuery));
  return counts;
}

/** Returns the matching parts, the most recently used first. */
export async function listPartSuggestions(
  database: Database,
  searchQuery: SearchQuery,
): Promise<PartRow[]> {
  return database.orm
    .select()
    .from(parts)
    .where(matchesPart(searchQuery))
    .orderBy(desc(parts.lastUsedAt), parts.searchText)
    .limit(PAGE_SIZE);
}
