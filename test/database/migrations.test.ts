import migrations from '../../src/database/migrations/bundle.json';
import { listPartSuggestions } from '../../src/database/repositories/parts';
import { openTestDatabase } from '../support/database';
import { openNodeSqliteConnection } from '../support/sqliteConnection';

/** Runs `statements` on the schema of the first `migrationCount` migrations, then opens the result. */
async function openOlderDatabase(migrationCount: number, statements: string[]) {
  const connection = openNodeSqliteConnection();
  for (const statement of [...migrations.slice(0, migrationCount).flat(), ...statements]) {
    await connection.executeStatement(statement, []);
  }
  await connection.executeStatement(`pragma user_version = ${migrationCount}`, []);
  return openTestDatabase({ connection });
}

it('suggests first a part that was used before migration 0001', async () => {
  const database = await openOlderDatabase(1, [
    `insert into parts (id, created_at, updated_at, deleted, name, search_text, min_stock_milli,
       purchase_price_minor, sale_price_minor)
     values ('belt', '', '', 0, 'Belt', 'belt', 0, 0, 0), ('pump', '', '', 0, 'Pump', 'pump', 0, 0, 0)`,
    `insert into line_items (id, created_at, updated_at, deleted, order_id, kind, part_id, name,
       qty_milli, unit_price_minor)
     values ('line', '2024-03-05T10:00:00.000Z', '', 0, 'order', 'part', 'pump', 'Pump', 1000, 0)`,
  ]);

  expect(await listPartSuggestions(database, [])).toMatchObject([{ id: 'pump' }, { id: 'belt' }]);
});
