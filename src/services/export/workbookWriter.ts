import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import writeExcelFile, { type Cell } from 'write-excel-file/universal-single-thread';

import { MINOR_PER_UNIT } from '../../domain/money';
import { MILLI_PER_UNIT } from '../../domain/quantity';
import type { CellType, CellValue, Sheet } from './sheet';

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

function createCell(type: CellType, value: CellValue): Cell {
  if (value === null || value === undefined) return null;
  switch (type) {
    case 'money':
      return { value: Number(value) / MINOR_PER_UNIT, format: '#,##0.00' };
    case 'quantity':
      return Number(value) / MILLI_PER_UNIT;
    // These two are built-in formats, which Excel displays in the reader's own locale.
    case 'date':
      return { value: toSerialDate(String(value)), format: 'mm-dd-yy' };
    case 'dateTime':
      return { value: toSerialDate(String(value)), format: 'm/d/yy h:mm' };
    // A string cell is never evaluated, whatever it starts with.
    case 'text':
    case 'longText':
      return value;
  }
}

export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const worksheets = sheets.map(({ name, columns, rows }) => ({
    sheet: name,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
    stickyRowsCount: 1,
    columns: columns.map(({ header, type }) => ({
      width: Math.max(COLUMN_WIDTHS[type], header.length + FILTER_BUTTON_WIDTH),
    })),
    data: [
      columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' })),
      ...rows.map((row) => columns.map(({ type }, index) => createCell(type, row[index]))),
    ],
  }));
  return new Uint8Array(await writeExcelFile(worksheets).toArrayBuffer());
}
