import type { Database } from '../../src/database/database';
import { clients } from '../../src/database/schema/clients';
import { matchesSearchQuery } from '../../src/database/sqlExpressions';
import { parseSearchQuery } from '../../src/domain/search';
import { openTestDatabase } from '../support/database';
import { createTestClient } from '../support/factories';

let database: Database;

beforeAll(async () => {
  database = await openTestDatabase();
  await createTestClient(database, {
    name: 'Иванова',
    phone: '+79001234567',
    address: 'Лесная 14, кв. 52',
  });
  await createTestClient(database, { name: 'Пётр Ёлкин', phone: '+79117770000' });
  await createTestClient(database, { name: '100% Service', phone: '5550101' });
});

describe('search', () => {
  it.each([
    ['иван', ['Иванова']],
    ['елкин петр', ['Пётр Ёлкин']],
    ['8 900 123', ['Иванова']],
    ['8 (900) 123-45-67', ['Иванова']],
    ['+7 900 12', ['Иванова']],
    ['8 90', ['Иванова']],
    ['45-67', ['Иванова']],
    ['иванова 8 900', ['Иванова']],
    ['лесная, 14 52', ['Иванова']],
    ['лесная,14 кв.52', ['Иванова']],
    ['«Service»', ['100% Service']],
    ['%', ['100% Service']],
    ['_', []],
  ])('for %p finds %p', async (text, expected) => {
    const rows = await database.orm
      .select()
      .from(clients)
      .where(matchesSearchQuery(clients.searchText, parseSearchQuery(text, 'RU')));

    expect(rows.map((client) => client.name)).toEqual(expected);
  });
});
