import type { TFunction } from 'i18next';

import type { dataTransfer } from '../../i18n/en/dataTransfer';

/** `money` is in minor units and `quantity` in thousandths; `date` and `dateTime` are ISO strings. */
export type CellType = 'text' | 'longText' | 'money' | 'quantity' | 'date' | 'dateTime';
export type CellValue = string | number | null | undefined;

export interface Sheet {
  name: string;
  columns: { header: string; type: CellType }[];
  rows: CellValue[][];
}

export type SheetColumn<Row> = [
  headerKey: keyof typeof dataTransfer.column,
  type: CellType,
  getValue: (row: Row) => CellValue,
];

export function createSheet<Row>(
  t: TFunction,
  nameKey: keyof typeof dataTransfer.sheet,
  rows: Row[],
  columns: SheetColumn<Row>[],
): Sheet {
  return {
    name: t(`dataTransfer.sheet.${nameKey}`),
    columns: columns.map(([headerKey, type]) => ({
      header: t(`dataTransfer.column.${headerKey}`),
      type,
    })),
    rows: rows.map((row) => columns.map(([, , getValue]) => getValue(row))),
  };
}
