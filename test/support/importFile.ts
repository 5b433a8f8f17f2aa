import type { Database } from '../../src/database/database';
import { importRecords } from '../../src/database/repositories/importedRecords';
import type { ImportKind } from '../../src/domain/import/importedRecords';
import { readImportFile } from '../../src/services/import/importFile';
import { parseTable } from '../../src/services/import/importPreview';

export async function parseFile<Kind extends ImportKind>(kind: Kind, bytes: Uint8Array) {
  return parseTable(kind, readImportFile(kind, bytes).table, { country: 'RU' });
}

/** Returns the number of inserted records. */
export async function importFile(database: Database, kind: ImportKind, bytes: Uint8Array) {
  const { records } = await parseFile(kind, bytes);
  return importRecords(database, kind, records);
}
