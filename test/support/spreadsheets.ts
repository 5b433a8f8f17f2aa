import { read, utils, write, type BookType } from '@e965/xlsx';

export function createCsv(...lines: string[]) {
  return Buffer.from(lines.join('\n'));
}

/** A cell is a plain value or a SheetJS cell object. */
export function createWorkbook(sheets: Record<string, unknown[][]>, bookType: BookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return Buffer.from(write(workbook, { type: 'buffer', bookType }));
}

export function readSheet(bytes: Uint8Array, sheetName: string) {
  return read(bytes, { type: 'array', cellDates: true }).Sheets[sheetName];
}

/** Returns the rows of a sheet as objects keyed by header. */
export function readSheetRows(bytes: Uint8Array, sheetName: string) {
  return utils.sheet_to_json<Record<string, unknown>>(readSheet(bytes, sheetName));
}
