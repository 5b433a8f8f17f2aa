import { and, count, desc, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';

import { APPLIANCE_CATEGORIES, type ApplianceCategory } from '../../domain/enumerations';
import type { Fields, PriceListItem } from '../../domain/records';
import { buildSearchText, type SearchQuery } from '../../domain/search';
import type { Database } from '../database';
import { PAGE_SIZE, type Page } from '../paging';
import { insertRecord, updateRecord } from '../recordWrites';
import { priceListItems } from '../schema/parts';
import { matchesSearchQuery } from '../sqlExpressions';

export interface PriceListCriteria {
  searchQuery: SearchQuery;
  /** Null selects every category. */
  category: ApplianceCategory | null;
}

export interface PriceListCategoryCount {
  category: ApplianceCategory | null;
  itemCount: number;
}

const DIAGNOSTIC_WORK_QUERY: SearchQuery = [['diagnos', 'диагност']];

// Null for an item without a category, which therefore sorts first.
const categoryIndex = sql`(select key from json_each(${JSON.stringify(APPLIANCE_CATEGORIES)}) where value = ${priceListItems.category})`;

function matchesItem(searchQuery: SearchQuery): SQL | undefined {
  return and(
    not(priceListItems.deleted),
    matchesSearchQuery(priceListItems.searchText, searchQuery),
  );
}

/** Unlike `=`, `is` compares nulls too. */
function hasCategory(category: ApplianceCategory | null): SQL {
  return sql`(${priceListItems.category} is ${category})`;
}

/** Returns the items by category, then by name. */
export async function listPriceListItems(
  database: Database,
  { searchQuery, category }: PriceListCriteria,
  page: Page,
): Promise<PriceListItem[]> {
  return database.orm
    .select()
    .from(priceListItems)
    .where(and(matchesItem(searchQuery), category === null ? undefined : hasCategory(category)))
    .orderBy(categoryIndex, priceListItems.searchText, priceListItems.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countPriceListItemsByCategory(
  database: Database,
): Promise<PriceListCategoryCount[]> {
  return database.orm
    .select({ category: priceListItems.category, itemCount: count() })
    .from(priceListItems)
    .where(not(priceListItems.deleted))
    .groupBy(priceListItems.category);
}

/** Returns the work for an appliance of `category`, followed by the work for any appliance. */
export async function listWorkSuggestions(
  database: Database,
  { searchQuery, category }: PriceListCriteria,
): Promise<PriceListItem[]> {
  const isApplicable = or(hasCategory(category), isNull(priceListItems.category));
  return database.orm
    .select()
    .from(priceListItems)
    .where(and(matchesItem(searchQuery), category === null ? undefined : isApplicable))
    .orderBy(desc(hasCategory(category)), priceListItems.searchText)
    .limit(PAGE_SIZE);
}

export async function findDiagnosticFee(
  database: Database,
  category: ApplianceCategory | null,
): Promise<number | null> {
  const [item] = await listWorkSuggestions(database, {
    searchQuery: DIAGNOSTIC_WORK_QUERY,
    category,
  });
  return item?.priceMinor ?? null;
}

/** Adds an item, or updates the one that has the same name and category. */
export function upsertPriceListItem(
  database: Database,
  fields: Fields<PriceListItem>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [existingItem] = await transaction.orm
      .select({ id: priceListItems.id })
      .from(priceListItems)
      .where(
        and(
          eq(priceListItems.searchText, buildSearchText([fields.name])),
          hasCategory(fields.category),
          not(priceListItems.deleted),
        ),
      );
    if (existingItem) await updateRecord(transaction, 'priceListItems', existingItem.id, fields);
    else await insertRecord(transaction, 'priceListItems', fields);
  });
}
