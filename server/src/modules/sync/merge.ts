import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import type { FieldEdits } from '../../database/schema/syncColumns.js';
import { ApiError } from '../../errors.js';
import { createValidationError, parseInput } from '../../validation.js';
import type { TableName } from './schemas.js';
import { SYNCED_TABLES } from './tables.js';

export type Fields = Record<string, unknown>;

/** A request to write one record. The fields of `payload` are valid, each taken alone. */
export interface RecordWrite {
  /** The id under which the result is reported. */
  id: string;
  table: TableName;
  recordId: string;
  payload: Fields;
  updatedAt: string;
  /** The number that a restored order had. It keeps it if no other order has taken it. */
  preferredOrderNumber?: number;
}

/** A whole record that a device sends back after a restore. */
export interface RecordCopy extends RecordWrite {
  version: number;
}

/** A row of any synced table, with instants as ISO strings. */
export interface Row extends Fields {
  id: string;
  version: number;
  updatedAt: string;
  initialTimestampMs: number;
  restoredVersion: number;
  fieldEdits: FieldEdits;
}

const ROW_SCHEMAS = mapValues(SYNCED_TABLES, ({ fieldsSchema }) => z.compile(fieldsSchema));

// Fields that form one value share one entry of `fieldEdits`, so they win or lose together.
const EDIT_KEY_BY_FIELD: Record<string, string> = {
  visitStart: 'visit',
  visitEnd: 'visit',
  discountType: 'discount',
  discountValue: 'discount',
};

function getEditKey(field: string): string {
  return EDIT_KEY_BY_FIELD[field] ?? field;
}

function listEditableFields(payload: Fields): string[] {
  return Object.keys(payload).filter((field) => field !== 'createdAt');
}

function createRow({ table, recordId, payload, updatedAt }: RecordWrite, version: number): Row {
  const input: Fields = { createdAt: updatedAt, ...payload };
  const { data: fields, error } = ROW_SCHEMAS[table].safeParse(input);
  if (error) {
    const missingFields = error.issues
      .map((issue) => String(issue.path[0]))
      .filter((field) => !(field in input));
    if (missingFields.length === 0) throw createValidationError(error);
    throw new ApiError(
      'record_not_found',
      `${table} ${recordId} does not exist, and creating it requires ${missingFields.join(', ')}`,
    );
  }

  return {
    id: recordId,
    version,
    updatedAt,
    initialTimestampMs: Date.parse(updatedAt),
    restoredVersion: 0,
    fieldEdits: {},
    ...fields,
  };
}

function updateRow(row: Row, write: RecordWrite, winningFields: string[], version: number): Row {
  const mergedRow = { ...row, ...pick(write.payload, winningFields) };
  // Fields that are valid alone can contradict the rest of the row.
  parseInput(ROW_SCHEMAS[write.table], mergedRow);

  const updatedAt = write.updatedAt > row.updatedAt ? write.updatedAt : row.updatedAt;
  return { ...mergedRow, version, updatedAt };
}

/** Last write wins, field by field. A tie goes to `change`, which arrived later. */
export function mergeChange(row: Row | undefined, change: RecordWrite, version: number): Row {
  if (!row) return createRow(change, version);

  const timestampMs = Date.parse(change.updatedAt);
  const winningFields = listEditableFields(change.payload).filter((field) => {
    const lastEdit = row.fieldEdits[getEditKey(field)];
    return timestampMs >= (lastEdit?.timestampMs ?? row.initialTimestampMs);
  });

  const fieldEdits = { ...row.fieldEdits };
  for (const field of winningFields) fieldEdits[getEditKey(field)] = { timestampMs, version };
  return { ...updateRow(row, change, winningFields, version), fieldEdits };
}

/**
 * The highest version wins, field by field, so a late copy undoes no edit made since the restore.
 * A copy does not tell when each field was edited. The field timestamps therefore stay as early
 * as they can be, and an edit that is still queued on some device is not lost.
 */
export function mergeCopy(row: Row | undefined, copy: RecordCopy, version: number): Row {
  if (!row) {
    const newRow = createRow(copy, version);
    // Any edit is later than this, and a replay of the change that created the record is not.
    const initialTimestampMs = Date.parse(String(newRow.createdAt)) + 1;
    return { ...newRow, initialTimestampMs, restoredVersion: copy.version };
  }
  if (copy.version <= row.restoredVersion) return row;

  const winningFields = listEditableFields(copy.payload).filter((field) => {
    const lastEdit = row.fieldEdits[getEditKey(field)];
    return copy.version > (lastEdit?.version ?? 0);
  });
  return { ...updateRow(row, copy, winningFields, version), restoredVersion: copy.version };
}
