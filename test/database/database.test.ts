import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/database';
import migrations from '../../src/database/migrations/bundle.json';
import { migrateDatabase } from '../../src/database/openDatabase';
import { clients } from '../../src/database/schema/clients';
import { openTestDatabase } from '../support/database';
import { createTestClient } from '../support/factories';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listClientNames() {
  return (await database.orm.select().from(clients)).map((client) => client.name);
}

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await createTestClient(transaction, { name: 'Rolled back' });
    throw new Error('Transaction failed');
  });
}

describe('transactions', () => {
  it('roll back when the operation throws', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('Transaction failed');

    expect(await listClientNames()).toEqual([]);
  });

  it('do not roll back a concurrent write', async () => {
    await Promise.allSettled([
      runFailingTransaction(),
      createTestClient(database, { name: 'Committed' }),
    ]);

    expect(await listClientNames()).toEqual(['Committed']);
  });

  it('report the changed tables once, after the commit', async () => {
    const listener = jest.fn();
    database.addChangeListener(listener);

    await createTestClient(database);

    expect(listener.mock.calls).toEqual([[['clients', 'pendingChanges']]]);
  });
});

describe('deferChangeEvents', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    database.addChangeListener(listener);
  });

  it('reports several commits once', async () => {
    await database.deferChangeEvents(async (handle) => {
      await createTestClient(handle);
      await createTestClient(handle);
    });

    expect(listener.mock.calls).toEqual([[['clients', 'pendingChanges']]]);
  });

  it('reports the commits made before a failure', async () => {
    const operation = database.deferChangeEvents(async (handle) => {
      await createTestClient(handle);
      throw new Error('Connection lost');
    });

    await expect(operation).rejects.toThrow('Connection lost');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not delay a commit of another handle', async () => {
    const callCount = await database.deferChangeEvents(async () => {
      await createTestClient(database);
      return listener.mock.calls.length;
    });

    expect(callCount).toBe(1);
  });
});

describe('migrateDatabase', () => {
  it('applies only the new migration and keeps the stored rows', async () => {
    await createTestClient(database, { name: 'Anna' });

    await migrateDatabase(database, [
      ...migrations,
      ["alter table clients add email text default 'none'"],
    ]);

    expect(await database.orm.all(sql`select name, email from clients`)).toEqual([
      ['Anna', 'none'],
    ]);
  });

  it('leaves the database unchanged when a migration fails', async () => {
    await createTestClient(database, { name: 'Anna' });

    await expect(
      migrateDatabase(database, [...migrations, ['delete from clients', 'invalid sql']]),
    ).rejects.toBeDefined();

    expect(await listClientNames()).toEqual(['Anna']);
  });

  it('refuses a database from a newer release', async () => {
    await expect(migrateDatabase(database, [])).rejects.toThrow('is newer than');
  });
});
