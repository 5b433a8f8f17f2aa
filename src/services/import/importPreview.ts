import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';

import type { Database } from '../../database/database';
import { listStoredRecords } from '../../database/repositories/importedRecords';
import {
  findHeader,
  listMissingFields,
  type ColumnMapping,
} from '../../domain/import/columnMapping';
import type { ImportField } from '../../domain/import/importColumns';
import type { ImportedRecord, ImportKind } from '../../domain/import/importedRecords';
import { listDataRows, parseRows, type ParsedRows } from '../../domain/import/parseRows';
import { selectNewRecords } from '../../domain/import/recordMatching';
import type { Table } from '../../domain/import/table';
import { listTableColumns, type TableColumn } from './tableColumns';

export interface TableOptions {
  /** The default country of phone numbers. */
  country: string;
  /** Defaults to the columns that the header row names. */
  mapping?: ColumnMapping;
}

export interface ParsedTable<Kind extends ImportKind> extends ParsedRows<Kind> {
  columns: TableColumn[];
  mapping: ColumnMapping;
  /** While a required field has no column, no row is parsed. */
  missingFields: ImportField[];
  rowCount: number;
}

export interface ImportPreview<Kind extends ImportKind = ImportKind> extends ParsedTable<Kind> {
  /** The `records` that are not stored yet. */
  newRecords: Set<ImportedRecord<Kind>>;
}

const BATCH_SIZE = 1000;

export async function parseTable<Kind extends ImportKind>(
  kind: Kind,
  table: Table,
  options: TableOptions,
): Promise<ParsedTable<Kind>> {
  const header = findHeader(kind, table);
  const headerRow = header?.row ?? null;
  const rows = listDataRows(table, headerRow);
  const mapping = options.mapping ?? header?.mapping ?? {};
  const missingFields = listMissingFields(kind, mapping);
  // In delimited text an extra cell means that an unquoted delimiter has shifted the values.
  const maxCellCount = table.sheetName === null && headerRow ? headerRow.cells.length : Infinity;

  const batches: ParsedRows<Kind>[] = [];
  for (const batch of chunk(missingFields.length === 0 ? rows : [], BATCH_SIZE)) {
    batches.push(parseRows(kind, batch, { mapping, country: options.country, maxCellCount }));
    // Lets the JavaScript thread handle touches while a long file is parsed.
    await delay(0);
  }

  return {
    columns: listTableColumns(headerRow, rows),
    mapping,
    missingFields,
    rowCount: rows.length,
    records: batches.flatMap(({ records }) => records),
    errors: batches.flatMap(({ errors }) => errors),
  };
}

/** Describes what `importRecords` would do with `table`. It writes nothing. */
export async function previewImport<Kind extends ImportKind>(
  database: Database,
  kind: Kind,
  table: Table,
  options: TableOptions,
): Promise<ImportPreview<Kind>> {
  const parsedTable = await parseTable(kind, table, options);
  const storedRecords = await listStoredRecords(database, kind);
  return {
    ...parsedTable,
    newRecords: new Set(selectNewRecords(kind, parsedTable.records, storedRecords)),
  };
}
