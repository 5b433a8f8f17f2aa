import { maxBy } from 'es-toolkit/array/maxBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import { CURRENCIES } from '../currencies';
import { foldText } from '../text';
import { IMPORT_COLUMNS, type ImportField } from './importColumns';
import type { ImportKind } from './importedRecords';
import { hasContent, type Cell, type Table, type TableRow } from './table';

/** The index of the column that each field is read from. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface Header {
  row: TableRow;
  mapping: ColumnMapping;
}

/** The header is looked for among this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const UNIT_WORDS = new Set([
  ...['р', 'руб', 'грн', 'тг', 'шт', 'pcs'],
  ...CURRENCIES.map((currency) => currency.toLowerCase()),
]);

// Each group needs a column for at least one of its fields.
const REQUIRED_FIELD_GROUPS: Record<ImportKind, [ImportField, ...ImportField[]][]> = {
  parts: [['name']],
  clients: [
    ['clientName', 'lastName', 'company'],
    ['phone', 'altPhone'],
  ],
  priceList: [['name'], ['price']],
};

/** Ignores letter case, punctuation, word order and units: `Price (sale), USD` is `price sale`. */
function normalizeHeader(text: string): string {
  const words = foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/\p{L}+|\d+|#/gu) ?? [];
  return words
    .filter((word) => !UNIT_WORDS.has(word))
    .sort()
    .join(' ');
}

const KNOWN_HEADERS = mapValues(IMPORT_COLUMNS, (columns) =>
  columns.map(({ field, headers }) => ({
    field,
    headers: headers
      .split(',')
      // In one letter case, a header such as `salePrice` has no visible word boundary.
      .flatMap((header) => [header, header.replace(/\s/g, '')])
      .map(normalizeHeader),
  })),
);

function mapColumns(kind: ImportKind, cells: Cell[]): ColumnMapping {
  const unmappedHeaders: (string | null)[] = cells.map((cell) => normalizeHeader(cell.text));
  const mapping: ColumnMapping = {};
  for (const { field, headers } of KNOWN_HEADERS[kind]) {
    const header = headers.find((knownHeader) => unmappedHeaders.includes(knownHeader));
    if (header === undefined) continue;
    const columnIndex = unmappedHeaders.indexOf(header);
    mapping[field] = columnIndex;
    unmappedHeaders[columnIndex] = null;
  }
  return mapping;
}

/** More recognised columns win; among equals, the header with fewer unknown columns. */
function scoreHeader(header: Header | null): number {
  if (header === null) return 0;
  const mappedCount = Object.keys(header.mapping).length;
  return mappedCount + mappedCount / header.row.cells.filter(hasContent).length;
}

/** Returns null when no row has a recognised column name. */
export function findHeader(kind: ImportKind, table: Table): Header | null {
  const candidates = table.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ row, mapping: mapColumns(kind, row.cells) }))
    .filter((header) => scoreHeader(header) > 0);
  return maxBy(candidates, scoreHeader) ?? null;
}

/** Ranks the sheets of a workbook, or the ways to split a text, by how well they fit `kind`. */
export function scoreTable(kind: ImportKind, table: Table): number {
  return scoreHeader(findHeader(kind, table));
}

export function listMissingFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  return REQUIRED_FIELD_GROUPS[kind]
    .filter((group) => group.every((field) => mapping[field] === undefined))
    .map(([field]) => field);
}
