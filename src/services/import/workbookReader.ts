import { read, set_cptable, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

import { ImportError } from '../../domain/import/importError';
import {
  createTable,
  createTextCell,
  EMPTY_CELL,
  MAX_COLUMN_COUNT,
  MAX_READ_ROW_COUNT,
  type Cell,
  type Table,
} from '../../domain/import/table';

// Excel 95 files, which accounting programs still write, store text in a code page.
set_cptable(codePages);

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** Checks the content, because programs save CSV and HTML under an `.xls` name. */
export function isBinaryWorkbook(bytes: Uint8Array): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

function convertCell(cell: CellObject | undefined): Cell {
  if (cell?.v === undefined) return EMPTY_CELL;
  const { t: type, v: value, w: displayedText = String(value) } = cell;
  // A date stays text: Excel turns a typed `2.5` into 2 May, whose serial number is not a quantity.
  if (type !== 'n' || typeof value !== 'number')
    return createTextCell(type === 's' ? String(value) : displayedText);
  // A format such as `000` pads an SKU with zeros. Other formats round or abbreviate the digits.
  return { text: /^0\d/.test(displayedText) ? displayedText : String(value), number: value };
}

function convertSheet(sheetName: string, sheet: WorkSheet | undefined): Table {
  // Rows and cells are sparse arrays, whose holes `map` would skip.
  const cellRows = Array.from(sheet?.['!data'] ?? [], (cells: CellObject[] = []) =>
    Array.from(cells.slice(0, MAX_COLUMN_COUNT), convertCell),
  );
  return createTable(sheetName, cellRows);
}

function parseWorkbook(content: Uint8Array | string): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      sheetRows: MAX_READ_ROW_COUNT,
      cellDates: true,
      cellFormula: false,
      cellHTML: false,
      // Keeps the cells of an HTML table as text.
      raw: true,
    });
  } catch (error) {
    throw new ImportError('workbook_unreadable', `The workbook cannot be parsed: ${String(error)}`);
  }
}

/** Reads the bytes of an XLSX or XLS file, or the text of an HTML or SpreadsheetML one. */
export function readWorkbook(content: Uint8Array | string): Table[] {
  const { SheetNames: sheetNames, Sheets: sheets } = parseWorkbook(content);
  return sheetNames.map((sheetName) => convertSheet(sheetName, sheets[sheetName]));
}
