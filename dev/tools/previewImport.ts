import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import {
  IMPORT_KINDS,
  type ImportedRecord,
  type ImportKind,
} from '../../src/domain/import/importedRecords';
import { ImportError } from '../../src/domain/import/importError';
import { createI18n } from '../../src/i18n/i18n';
import { readImportFile } from '../../src/services/import/importFile';
import {
  describeImportError,
  describeMissingFields,
  describeRowError,
} from '../../src/services/import/importMessages';
import { parseTable } from '../../src/services/import/importPreview';

interface Options {
  country: string;
  encoding?: string;
}

interface Report {
  rows: ImportedRecord[];
  errors: { code: string; message: string; rowNumber?: number }[];
}

const USAGE = `Usage: npm run -s import:preview -- ${IMPORT_KINDS.join('|')} FILE [--country RU] [--encoding NAME]`;

const { t } = createI18n('en');

function createFailureReport(code: string, message: string): Report {
  return { rows: [], errors: [{ code, message }] };
}

async function createReport(
  kind: ImportKind,
  bytes: Uint8Array,
  { country, encoding }: Options,
): Promise<Report> {
  try {
    const { table } = readImportFile(kind, bytes, encoding);
    const { records, errors, missingFields, rowCount } = await parseTable(kind, table, { country });
    if (missingFields.length > 0)
      return createFailureReport('columns_missing', describeMissingFields(t, missingFields));
    if (rowCount === 0) return createFailureReport('no_rows', t('dataTransfer.import.noRows'));
    return {
      rows: records,
      errors: errors.map((error) => ({ ...error, message: describeRowError(t, error) })),
    };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return createFailureReport(error.code, describeImportError(t, error));
  }
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { country: { type: 'string', default: 'RU' }, encoding: { type: 'string' } },
  });
  const [kindName, filePath] = positionals;
  const kind = IMPORT_KINDS.find((candidate) => candidate === kindName);
  if (kind === undefined || filePath === undefined) throw new Error(USAGE);

  // npm runs scripts in the package root; INIT_CWD is the directory that it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', filePath));
  const report = await createReport(kind, bytes, values);
  console.log(JSON.stringify(report, null, 2));
  for (const { rowNumber, message } of report.errors) {
    console.error(
      rowNumber === undefined ? message : `Warning: row ${rowNumber} is skipped. ${message}`,
    );
  }
  if (report.rows.length === 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
