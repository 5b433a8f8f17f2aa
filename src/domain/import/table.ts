import { MAX_IMPORT_ROW_COUNT } from './importError';

export interface Cell {
  text: string;
  /** The value of a workbook's numeric cell. Unlike text, it is never ambiguous. */
  number: number | null;
}

export interface TableRow {
  /** The row's number in a spreadsheet program, starting from 1. */
  rowNumber: number;
  cells: Cell[];
}

/** A worksheet or a delimited text file, without its blank rows. */
export interface Table {
  /** Null for a delimited text file. */
  sheetName: string | null;
  rows: TableRow[];
}

export const EMPTY_CELL: Cell = { text: '', number: null };

/** Readers stop here: past the limit and any title, which is enough to refuse a longer file. */
export const MAX_READ_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 1000;
export const MAX_COLUMN_COUNT = 256;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
// Control characters other than the tab and the line feed, zero-width spaces and byte-order marks.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200B\uFEFF]/gu;

export function createTextCell(text: string): Cell {
  const visibleText = text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '');
  return { text: visibleText.replaceAll('\u00A0', ' ').trim(), number: null };
}

/** A dash, a ruling or a lone currency sign is not content. */
export function hasContent(cell: Cell): boolean {
  return LETTER_OR_DIGIT.test(cell.text);
}

export function createTable(sheetName: string | null, cellRows: Cell[][]): Table {
  const rows = cellRows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  return { sheetName, rows: rows.filter((row) => row.cells.some(hasContent)) };
}
