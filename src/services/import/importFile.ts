import { maxBy } from 'es-toolkit/array/maxBy';

import { findHeader, scoreTable } from '../../domain/import/columnMapping';
import type { ImportKind } from '../../domain/import/importedRecords';
import { assertFileSizeWithinLimit, ImportError } from '../../domain/import/importError';
import type { Table } from '../../domain/import/table';
import { readDelimitedText } from './delimitedText';
import { decodeText, detectEncoding } from './textEncoding';
import { isBinaryWorkbook, readWorkbook } from './workbookReader';

interface FileContent {
  /** Null for a binary workbook. */
  encoding: string | null;
  tables: Table[];
}

export interface ImportFile extends FileContent {
  /** The one of `tables` to import. */
  table: Table;
}

const SAMPLE_LENGTH = 1024;
// A PDF, vCard, JSON or RTF file by its first characters, or the control bytes of a binary format.
const OTHER_FORMAT = /^(?:%PDF|BEGIN:VCARD|\{|\[\s*[{[])|[\x01-\x08]/;
const MARKUP = /^\s*</;

function readContent(kind: ImportKind, bytes: Uint8Array, chosenEncoding?: string): FileContent {
  if (isBinaryWorkbook(bytes)) return { encoding: null, tables: readWorkbook(bytes) };

  const encoding = chosenEncoding ?? detectEncoding(bytes);
  const text = decodeText(bytes, encoding);
  if (OTHER_FORMAT.test(text.slice(0, SAMPLE_LENGTH))) {
    throw new ImportError('not_a_table', 'The file is neither a workbook nor delimited text');
  }
  return {
    encoding,
    tables: MARKUP.test(text) ? readWorkbook(text) : [readDelimitedText(kind, text)],
  };
}

/** Reads the tables of a file and selects the one whose header fits `kind` best. */
export function readImportFile(
  kind: ImportKind,
  bytes: Uint8Array,
  chosenEncoding?: string,
): ImportFile {
  assertFileSizeWithinLimit(bytes.length);
  const content = readContent(kind, bytes, chosenEncoding);
  const filledTables = content.tables.filter(({ rows }) => rows.length > 0);
  if (filledTables.length === 0) throw new ImportError('file_empty', 'The file has no rows');

  const tables = filledTables.filter(
    (table) => findHeader(kind, table) !== null || table.rows.some((row) => row.cells.length > 1),
  );
  const table = maxBy(tables, (candidate) => scoreTable(kind, candidate));
  if (!table) throw new ImportError('not_a_table', 'The file has one column and no header row');
  return { encoding: content.encoding, tables, table };
}
