import type { Database } from '../../src/database/database';
import { deleteRecord } from '../../src/database/recordWrites';
import { importRecords, listStoredRecords } from '../../src/database/repositories/importedRecords';
import { pendingChanges } from '../../src/database/schema/device';
import { openTestDatabase } from '../support/database';
import { createTestClient, createTestPart } from '../support/factories';
import { importFile, parseFile } from '../support/importFile';
import { createCsv } from '../support/spreadsheets';

const LONG_CSV = createCsv('Name', ...Array.from({ length: 1000 }, (_, index) => `Belt ${index}`));

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function importParts(...lines: string[]) {
  return importFile(database, 'parts', createCsv('Name,SKU,Stock', ...lines));
}

function importClients(...lines: string[]) {
  return importFile(database, 'clients', createCsv('Name,Phone', ...lines));
}

describe('the same file twice', () => {
  it('does not double the stock', async () => {
    await importParts('Belt,B-1,3');
    await importParts('Belt,B-1,3');

    expect(await listStoredRecords(database, 'parts')).toMatchObject([{ stockMilli: 3000 }]);
  });

  it.each([
    ['parts', createCsv('Name,SKU,Stock', 'Belt,,1', 'Belt,,1', 'Hose,H-1,2', 'Seal,H-1,3')],
    ['clients', createCsv('Name,Phone', 'Vera,9005550142', 'Vera,9005550142', 'Oleg,9005550142')],
    ['priceList', createCsv('Work,Appliance,Price', 'Diagnosis,Oven,700', 'Diagnosis,,500')],
  ] as const)('queues no change for %s', async (kind, bytes) => {
    await importFile(database, kind, bytes);
    await database.orm.delete(pendingChanges);

    await importFile(database, kind, bytes);

    expect(await database.orm.$count(pendingChanges)).toBe(0);
  });
});

describe('matching parts', () => {
  it.each([
    ['an empty SKU', 'Belt,,1', 'Hose,,2'],
    ['the same SKU', 'Belt,X-1,1', 'Hose,X-1,2'],
    ['the same name', 'Belt,B-1,1', 'Belt,B-2,2'],
    ['the same values', 'Belt,B-1,1', 'Belt,B-1,1'],
  ])('keeps two rows with %s apart', async (_, firstLine, secondLine) => {
    expect(await importParts(firstLine, secondLine)).toBe(2);
  });

  it('ignores letter case', async () => {
    await createTestPart(database, { name: 'Щётка' });

    expect(await importParts('ЩЕТКА,,1')).toBe(0);
  });

  it('recognises a renamed part by its unique SKU', async () => {
    await createTestPart(database, { name: 'Drive belt', sku: 'B-1' });

    expect(await importParts('Belt,B-1,1')).toBe(0);
  });

  it('does not match by an SKU that the file repeats', async () => {
    await createTestPart(database, { name: 'Belt', sku: 'X-1' });

    expect(await importParts('Belt,X-1,1', 'Hose,X-1,2')).toBe(1);
  });

  it('does not match by a placeholder SKU', async () => {
    await createTestPart(database, { name: 'Belt', sku: 'n/a' });

    expect(await importParts('Hose,n/a,2')).toBe(1);
  });

  it('imports a deleted part again', async () => {
    const part = await createTestPart(database, { name: 'Belt' });
    await deleteRecord(database, 'parts', part.id);

    expect(await importParts('Belt,,1')).toBe(1);
  });
});

describe('matching clients', () => {
  it('recognises a client by the phone in another spelling', async () => {
    await createTestClient(database, { name: 'Vera Orlova', phone: '+79005550142' });

    expect(await importClients('Vera fridge,8 (900) 555-01-42')).toBe(0);
  });

  it('keeps two people with one phone apart', async () => {
    expect(await importClients('Vera,9005550142', 'Oleg,9005550142')).toBe(2);
  });

  it('imports identical rows once', async () => {
    expect(await importClients('Vera,9005550142', 'Vera,+79005550142')).toBe(1);
  });
});

it('queues a part and its opening stock, and no expense', async () => {
  await importFile(database, 'parts', createCsv('Name,Stock,Cost', 'Belt,3,400'));

  expect(await database.orm.select().from(pendingChanges)).toMatchObject([
    { table: 'parts' },
    { table: 'stockMoves', payload: { reason: 'adjust', countedMilli: 3000 } },
  ]);
});

it('reports progress after each batch', async () => {
  const { records } = await parseFile('parts', LONG_CSV);
  const onProgress = jest.fn();

  await importRecords(database, 'parts', records, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('stores nothing when the import fails after its first batch', async () => {
  const { records } = await parseFile('parts', LONG_CSV);
  const throwError = () => {
    throw new Error('Simulated failure');
  };

  await expect(importRecords(database, 'parts', records, throwError)).rejects.toThrow();

  expect(await listStoredRecords(database, 'parts')).toEqual([]);
});
