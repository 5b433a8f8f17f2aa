import type { Database } from '../../database/database';
import { readLedgerData, readReferenceData } from '../../database/repositories/exportData';
import { toCalendarDate, type Period } from '../../domain/dates';
import type { SharedFile } from '../device/types';
import { createLedgerSheets, type SheetContext } from './ledgerSheets';
import { createReferenceSheets } from './referenceSheets';
import type { Sheet } from './sheet';
import { writeWorkbook } from './workbookWriter';

export type ExportScope = { kind: 'everything' | 'reference' } | { kind: 'period'; period: Period };

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

async function createSheets(
  database: Database,
  scope: ExportScope,
  context: SheetContext,
): Promise<Sheet[]> {
  if (scope.kind === 'period')
    return createLedgerSheets(context, await readLedgerData(database, scope.period));
  const referenceSheets = createReferenceSheets(context.t, await readReferenceData(database));
  if (scope.kind === 'reference') return referenceSheets;
  return [...createLedgerSheets(context, await readLedgerData(database, null)), ...referenceSheets];
}

export async function createExportFile(
  database: Database,
  scope: ExportScope,
  context: SheetContext,
): Promise<SharedFile> {
  const dates =
    scope.kind === 'period'
      ? `${scope.period.firstDate} - ${scope.period.lastDate}`
      : toCalendarDate(new Date());
  return {
    fileName: `${context.t(`dataTransfer.export.${scope.kind}.fileName`, { dates })}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    bytes: await writeWorkbook(await createSheets(database, scope, context)),
  };
}
