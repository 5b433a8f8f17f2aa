import type { Database } from '../../src/database/database';
import { FIRST_PAGE } from '../../src/database/paging';
import {
  countPriceListItemsByCategory,
  findDiagnosticFee,
  listPriceListItems,
  listWorkSuggestions,
  upsertPriceListItem,
} from '../../src/database/repositories/priceList';
import type { Fields, PriceListItem } from '../../src/domain/records';
import { openTestDatabase } from '../support/database';

const ITEMS: Fields<PriceListItem>[] = [
  { name: 'Pump replacement', category: 'washer', priceMinor: 200_000 },
  { name: 'Bearing replacement', category: 'washer', priceMinor: 450_000 },
  { name: 'Диагностика утечки', category: 'fridge', priceMinor: 120_000 },
  { name: 'Diagnostics', category: null, priceMinor: 80_000 },
];

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  for (const item of ITEMS) await upsertPriceListItem(database, item);
});

describe('price list', () => {
  it('is sorted by category, then by name', async () => {
    const items = await listPriceListItems(
      database,
      { searchQuery: [], category: null },
      FIRST_PAGE,
    );

    expect(items.map(({ name }) => name)).toEqual([
      'Diagnostics',
      'Диагностика утечки',
      'Bearing replacement',
      'Pump replacement',
    ]);
  });

  it('counts the items of each category', async () => {
    expect(await countPriceListItemsByCategory(database)).toEqual([
      { category: null, itemCount: 1 },
      { category: 'fridge', itemCount: 1 },
      { category: 'washer', itemCount: 2 },
    ]);
  });

  it('suggests the work of the category, then the work for any appliance', async () => {
    const items = await listWorkSuggestions(database, { searchQuery: [], category: 'washer' });

    expect(items.map(({ name }) => name)).toEqual([
      'Bearing replacement',
      'Pump replacement',
      'Diagnostics',
    ]);
  });

  it('suggests every item for an order without an appliance', async () => {
    expect(await listWorkSuggestions(database, { searchQuery: [], category: null })).toHaveLength(
      4,
    );
  });

  it('updates an item that is added again instead of duplicating it', async () => {
    await upsertPriceListItem(database, {
      name: 'PUMP replacement',
      category: 'washer',
      priceMinor: 250_000,
    });

    const items = await listWorkSuggestions(database, { searchQuery: [['pump']], category: null });
    expect(items).toMatchObject([{ priceMinor: 250_000 }]);
  });

  it('keeps items of the same name in different categories apart', async () => {
    await upsertPriceListItem(database, {
      name: 'Pump replacement',
      category: 'dishwasher',
      priceMinor: 250_000,
    });

    const items = await listWorkSuggestions(database, { searchQuery: [['pump']], category: null });
    expect(items).toHaveLength(2);
  });

  it.each([
    ['fridge', 120_000],
    ['washer', 80_000],
  ] as const)('finds the diagnostic fee for a %s', async (category, expectedFeeMinor) => {
    expect(await findDiagnosticFee(database, category)).toBe(expectedFeeMinor);
  });
});
