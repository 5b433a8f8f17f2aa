import { not } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { omit } from 'es-toolkit/object/omit';

import type { ImportedPart, ImportedRecord, ImportKind } from '../../domain/import/importedRecords';
import { selectNewRecords } from '../../domain/import/recordMatching';
import type { Database } from '../database';
import { insertRecords } from '../recordWrites';
import { clients } from '../schema/clients';
import { parts, priceListItems } from '../schema/parts';

interface ImportTarget<Entity> {
  listRecords: (database: Database) => PromiseLike<Entity[]>;
  insertBatch: (database: Database, records: Entity[]) => Promise<unknown>;
}

const BATCH_SIZE = 500;

/** Opening stock is a recount, so it records no expense. */
async function insertParts(database: Database, importedParts: ImportedPart[]): Promise<void> {
  const newParts = importedParts.map((part) => ({ ...part, id: database.createId() }));
  await insertRecords(
    database,
    'parts',
    newParts.map((part) => omit(part, ['stockMilli'])),
  );
  await insertRecords(
    database,
    'stockMoves',
    newParts
      .filter((part) => part.stockMilli !== 0)
      .map(({ id, stockMilli }) => ({
        partId: id,
        reason: 'adjust',
        deltaMilli: stockMilli,
        countedMilli: stockMilli,
      })),
  );
}

const IMPORT_TARGETS: { [Kind in ImportKind]: ImportTarget<ImportedRecord<Kind>> } = {
  parts: {
    listRecords: ({ orm }) =>
      orm.select().from(parts).where(not(parts.deleted)).orderBy(parts.searchText),
    insertBatch: insertParts,
  },
  clients: {
    listRecords: ({ orm }) =>
      orm.select().from(clients).where(not(clients.deleted)).orderBy(clients.searchText),
    insertBatch: (database, records) => insertRecords(database, 'clients', records),
  },
  priceList: {
    listRecords: ({ orm }) =>
      orm
        .select()
        .from(priceListItems)
        .where(not(priceListItems.deleted))
        .orderBy(priceListItems.searchText),
    insertBatch: (database, records) => insertRecords(database, 'priceListItems', records),
  },
};

/** Returns every record of `kind` that is not deleted, sorted by name. */
export async function listStoredRecords<Kind extends ImportKind>(
  database: Database,
  kind: Kind,
): Promise<ImportedRecord<Kind>[]> {
  return IMPORT_TARGETS[kind].listRecords(database);
}

/**
 * Inserts the `records` that are not stored yet, in one transaction, and returns their count. They
 * are matched again here because a pull may have stored some since the preview.
 */
export function importRecords<Kind extends ImportKind>(
  database: Database,
  kind: Kind,
  records: ImportedRecord<Kind>[],
  onProgress?: (fraction: number) => void,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    const newRecords = selectNewRecords(kind, records, await listStoredRecords(transaction, kind));
    const batches = chunk(newRecords, BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await IMPORT_TARGETS[kind].insertBatch(transaction, batch);
      onProgress?.((index + 1) / batches.length);
    }
    return newRecords.length;
  });
}
