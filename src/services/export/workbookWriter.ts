import { utils, writeXLSX, type CellObject, type WorkSheet } from '@e965/xlsx';
import { parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { MINOR_PER_UNIT } from '../../domain/money';
import { MILLI_PER_UNIT } from '../../domain/quantity';
import type { CellType, CellValue, Sheet } from './sheet';

const BLANK_CELL: CellObject = { t: 'z' };
const UNIX_EPOCH_SERIAL_DATE = 25_569;
const FILTER_BUTTON_WIDTH = 4;
/** In characters. */
const COLUMN_WIDTHS: Record<CellType, number> = {
  text: 16,
  longText: 36,
  money: 14,
  quantity: 10,
  date: 12,
  dateTime: 18,
};

/** A spreadsheet date has no time zone: it counts days in the device's local time. */
function toSerialDate(isoText: string): number {
  const date = parseISO(isoText);
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return UNIX_EPOCH_SERIAL_DATE + localTimeMs / millisecondsInDay;
}

function createCell(type: CellType, value: CellValue): CellObject {
  if (value === null || value === undefined || value === '') return BLANK_CELL;
  switch (type) {
    case 'money':
      return { t: 'n', v: Number(value) / MINOR_PER_UNIT, z: '#,##0.00' };
    case 'quantity':
      return { t: 'n', v: Number(value) / MILLI_PER_UNIT };
    // These two are built-in formats, which Excel displays in the reader's own locale.
    case 'date':
      return { t: 'n', v: toSerialDate(String(value)), z: 'm/d/yy' };
    case 'dateTime':
      return { t: 'n', v: toSerialDate(String(value)), z: 'm/d/yy h:mm' };
    // A string cell is never evaluated, whatever it starts with.
    case 'text':
    case 'longText':
      return { t: typeof value === 'number' ? 'n' : 's', v: value };
  }
}

function createWorksheet({ columns, rows }: Sheet): WorkSheet {
  const range = utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  return {
    '!ref': range,
    '!autofilter': { ref: range },
    '!cols': columns.map(({ header, type }) => ({
      wch: Math.max(COLUMN_WIDTHS[type], header.length + FILTER_BUTTON_WIDTH),
    })),
    '!data': [
      columns.map(({ header }) => createCell('text', header)),
      ...rows.map((row) => columns.map(({ type }, index) => createCell(type, row[index]))),
    ],
  };
}

export function writeWorkbook(sheets: Sheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const sheet of sheets) utils.book_append_sheet(workbook, createWorksheet(sheet), sheet.name);
  // Numbers on iOS needs the shared string table.
  return new Uint8Array(writeXLSX(workbook, { type: 'array', bookSST: true, compression: true }));
}
