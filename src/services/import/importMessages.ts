import type { TFunction } from 'i18next';

import type { ImportField } from '../../domain/import/importColumns';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type ImportError,
} from '../../domain/import/importError';
import type { RowError } from '../../domain/import/rowReader';

const MAX_QUOTED_LENGTH = 40;

/** The values of the messages that state the limits. */
export const IMPORT_LIMITS = {
  maxMegabytes: MAX_IMPORT_MEGABYTES,
  maxRowCount: MAX_IMPORT_ROW_COUNT,
};

export function truncateCellText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function describeImportError(t: TFunction, { code, rowNumber }: ImportError): string {
  return t(`dataTransfer.fileError.${code}`, { ...IMPORT_LIMITS, rowNumber });
}

export function describeRowError(
  t: TFunction,
  { code, field, value, maxLength }: RowError,
): string {
  return t(`dataTransfer.rowError.${code}`, {
    field: field === null ? '' : t(`dataTransfer.column.${field}`),
    value: truncateCellText(value),
    maxLength,
  });
}

export function describeMissingFields(t: TFunction, fields: ImportField[]): string {
  const labels = fields.map((field) => t(`dataTransfer.column.${field}`));
  return t('dataTransfer.import.missingColumns', { fields: labels.join(', ') });
}
