export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_ROW_COUNT = 50_000;

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export type ImportErrorCode =
  | 'file_empty'
  | 'file_too_large'
  | 'too_many_rows'
  | 'not_a_table'
  | 'workbook_unreadable'
  | 'quotes_unbalanced';

/** A whole file was refused. The app shows the translation of `code`. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly rowNumber: number | null;

  constructor(code: ImportErrorCode, message: string, rowNumber: number | null = null) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

export function assertFileSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'file_too_large',
      `sizeBytes must be at most ${MAX_IMPORT_BYTES}, received ${sizeBytes}`,
    );
  }
}
