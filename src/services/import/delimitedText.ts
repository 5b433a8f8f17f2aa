import { maxBy } from 'es-toolkit/array/maxBy';
import Papa from 'papaparse';

import { HEADER_SEARCH_ROW_COUNT, scoreTable } from '../../domain/import/columnMapping';
import type { ImportKind } from '../../domain/import/importedRecords';
import { ImportError } from '../../domain/import/importError';
import {
  createTable,
  createTextCell,
  MAX_READ_ROW_COUNT,
  type Table,
} from '../../domain/import/table';

// The empty delimiter makes Papa Parse guess. A title or decimal commas mislead that guess, so it
// stands only if no other delimiter gives a better header row.
const DELIMITERS = ['', ';', ',', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
// Programs write `="007"` or `'+7900…` to keep a spreadsheet from reading digits as a number.
const ESCAPED_DIGITS = /^="([^"]*)"$|^'([+\d][\d ()-]*)$/;

function toTable(textRows: string[][]): Table {
  return createTable(
    null,
    textRows.map((texts) =>
      texts.map((text) => createTextCell(text.replace(ESCAPED_DIGITS, '$1$2'))),
    ),
  );
}

function chooseDelimiter(kind: ImportKind, text: string): string {
  const samples = DELIMITERS.map((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      skipEmptyLines: true,
    }),
  );
  return maxBy(samples, ({ data }) => scoreTable(kind, toTable(data)))?.meta.delimiter ?? ',';
}

/** Reads CSV or TSV with any delimiter and line ending. */
export function readDelimitedText(kind: ImportKind, fileText: string): Table {
  // Papa Parse supports one line ending a file, and a quote only directly after a delimiter.
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(kind, text);
  const paddedQuote = new RegExp(`([${delimiter}]) +"(?!")`, 'g');
  const { data, errors } = Papa.parse<string[]>(text.replace(paddedQuote, '$1"'), {
    delimiter,
    preview: MAX_READ_ROW_COUNT,
  });

  // An unclosed quote joins the following rows into one cell, so none of them can be trusted.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ImportError(
      'quotes_unbalanced',
      `Row ${rowNumber}: ${quoteError.message}`,
      rowNumber,
    );
  }
  return toTable(data);
}
