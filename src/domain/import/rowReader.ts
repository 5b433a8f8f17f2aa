import type { DecimalError, DecimalResult } from '../decimal';
import { joinText } from '../text';
import type { ColumnMapping } from './columnMapping';
import type { ImportField } from './importColumns';
import { EMPTY_CELL, type Cell, type TableRow } from './table';

export type RowErrorCode =
  | DecimalError
  | 'required'
  | 'too_long'
  | 'phone_invalid'
  | 'text_unreadable'
  | 'too_many_cells'
  | 'totals_row';

export interface RowError {
  rowNumber: number;
  code: RowErrorCode;
  /** Null when the error is about the whole row. */
  field: ImportField | null;
  value: string;
  maxLength?: number;
}

/** Reads the cells of one row by field, and collects what is wrong with them in `errors`. */
export interface RowReader {
  errors: RowError[];
  addError: (field: ImportField, code: RowErrorCode) => void;
  /** Returns the cell's text with each line break or tab replaced by `lineSeparator`. */
  readLine: (field: ImportField, lineSeparator?: string) => string;
  readText: (field: ImportField) => string;
  /** Returns null for a blank cell. */
  readNumber: (field: ImportField, parseCell: (cell: Cell) => DecimalResult) => number | null;
  /** Returns `text`, or null when it is empty. */
  validateOptionalText: (field: ImportField, text: string, maxLength: number) => string | null;
  validateRequiredText: (field: ImportField, text: string, maxLength: number) => string;
}

// The accounting number format displays zero as a dash.
const BLANK_NUMBER = /^[-–—]?$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

export function createRowReader({ rowNumber, cells }: TableRow, mapping: ColumnMapping): RowReader {
  const errors: RowError[] = [];

  function getCell(field: ImportField): Cell {
    const columnIndex = mapping[field];
    return columnIndex === undefined ? EMPTY_CELL : (cells[columnIndex] ?? EMPTY_CELL);
  }

  function readText(field: ImportField): string {
    return getCell(field).text;
  }

  function addError(field: ImportField, code: RowErrorCode): void {
    errors.push({ rowNumber, code, field, value: readText(field) });
  }

  function readLine(field: ImportField, lineSeparator = ' '): string {
    const lines = readText(field).split(/[\n\t]/);
    return joinText(
      lines.map((line) => line.trim()),
      lineSeparator,
    );
  }

  function readNumber(field: ImportField, parseCell: (cell: Cell) => DecimalResult): number | null {
    const cell = getCell(field);
    if (cell.number === null && BLANK_NUMBER.test(cell.text)) return null;
    const { value, error } = parseCell(cell);
    if (error !== null) addError(field, error);
    return value;
  }

  function validateOptionalText(
    field: ImportField,
    text: string,
    maxLength: number,
  ): string | null {
    if (text.includes(REPLACEMENT_CHARACTER)) addError(field, 'text_unreadable');
    if (text.length > maxLength)
      errors.push({ rowNumber, code: 'too_long', field, value: text, maxLength });
    return text || null;
  }

  function validateRequiredText(field: ImportField, text: string, maxLength: number): string {
    if (text === '') addError(field, 'required');
    return validateOptionalText(field, text, maxLength) ?? '';
  }

  return {
    errors,
    addError,
    readLine,
    readText,
    readNumber,
    validateOptionalText,
    validateRequiredText,
  };
}
