import type { ColumnMapping } from './columnMapping';
import type { ImportedRecord, ImportKind } from './importedRecords';
import { ImportError, MAX_IMPORT_ROW_COUNT } from './importError';
import { RECORD_PARSERS } from './recordParsers';
import { createRowReader, type RowError } from './rowReader';
import { hasContent, type Table, type TableRow } from './table';

export interface ParseOptions {
  mapping: ColumnMapping;
  /** The default country of phone numbers. */
  country: string;
  /** A row with content past this many cells is invalid. */
  maxCellCount: number;
}

export interface ParsedRows<Kind extends ImportKind> {
  records: ImportedRecord<Kind>[];
  /** The first error of each invalid row. */
  errors: RowError[];
}

function hasSameTexts(row: TableRow, otherRow: TableRow): boolean {
  return otherRow.cells.every((cell, index) => cell.text === row.cells[index]?.text);
}

/** Returns the rows under `headerRow`, without the copies of it that a paged report has. */
export function listDataRows({ rows }: Table, headerRow: TableRow | null): TableRow[] {
  const rowCount = (rows.at(-1)?.rowNumber ?? 0) - (headerRow?.rowNumber ?? 0);
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError(
      'too_many_rows',
      `rowCount must be at most ${MAX_IMPORT_ROW_COUNT}, received at least ${rowCount}`,
    );
  }
  if (headerRow === null) return rows;
  return rows.filter((row) => row.rowNumber > headerRow.rowNumber && !hasSameTexts(row, headerRow));
}

function findExtraCellError({ rowNumber, cells }: TableRow, maxCellCount: number): RowError | null {
  const extraCell = cells.slice(maxCellCount).find(hasContent);
  if (!extraCell) return null;
  return { rowNumber, code: 'too_many_cells', field: null, value: extraCell.text };
}

export function parseRows<Kind extends ImportKind>(
  kind: Kind,
  rows: TableRow[],
  { mapping, country, maxCellCount }: ParseOptions,
): ParsedRows<Kind> {
  const result: ParsedRows<Kind> = { records: [], errors: [] };
  for (const row of rows) {
    const reader = createRowReader(row, mapping);
    const record = RECORD_PARSERS[kind](reader, country);
    const error = findExtraCellError(row, maxCellCount) ?? reader.errors[0];
    if (error) result.errors.push(error);
    else result.records.push(record);
  }
  return result;
}
