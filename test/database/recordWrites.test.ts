import type { Database } from '../../src/database/database';
import { getRecord } from '../../src/database/recordStorage';
import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { pendingChanges } from '../../src/database/schema/device';
import { openTestDatabase } from '../support/database';
import { createTestClient } from '../support/factories';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function listPendingChanges() {
  return database.orm.select().from(pendingChanges).orderBy(pendingChanges.sequence);
}

describe('record writes', () => {
  it('queue every field of a new record', async () => {
    const client = await createTestClient(database);

    const [change] = await listPendingChanges();

    expect(change?.payload).toEqual({
      name: 'Anna Ivanova',
      phone: '+79001234567',
      altPhone: null,
      address: null,
      notes: null,
      deleted: false,
      createdAt: client.createdAt,
    });
  });

  it('queue only the changed fields of an edit', async () => {
    const client = await createTestClient(database);

    await updateRecord(database, 'clients', client.id, {
      name: client.name,
      notes: 'Gate code 52',
    });

    expect((await listPendingChanges())[1]?.payload).toEqual({ notes: 'Gate code 52' });
  });

  it('queue nothing for an unchanged record', async () => {
    const client = await createTestClient(database);

    await updateRecord(database, 'clients', client.id, { name: client.name });

    expect(await listPendingChanges()).toHaveLength(1);
  });

  it('delete softly', async () => {
    const client = await createTestClient(database);

    await deleteRecord(database, 'clients', client.id);

    expect(await getRecord(database, 'clients', client.id)).toMatchObject({
      name: 'Anna Ivanova',
      deleted: true,
    });
  });

  it('drop a NUL and a lone surrogate but keep a surrogate pair', async () => {
    const client = await createTestClient(database, { notes: 'a\0b\uD83Dc\u{1F527}' });

    expect((await getRecord(database, 'clients', client.id)).notes).toBe('abc\u{1F527}');
  });

  it('store text that looks like JSON or a number unchanged', async () => {
    const client = await createTestClient(database, { name: '007', notes: '{"a": [1, "\\n"]}' });

    expect(await getRecord(database, 'clients', client.id)).toMatchObject({
      name: '007',
      notes: '{"a": [1, "\\n"]}',
    });
  });
});
