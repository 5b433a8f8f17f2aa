import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { parseInput } from '../../validation.js';
import type { Rejections } from './batch.js';
import type { Fields, RecordCopy, RecordWrite } from './merge.js';
import {
  changeSchema,
  orderNumberSchema,
  recordCopySchema,
  type ChangeResult,
  type TableName,
} from './schemas.js';
import { SYNCED_TABLES } from './tables.js';

/** An element of a request's batch, of which only the id has been validated. */
export interface Item {
  id: string;
}

export interface ParsedItems<Write> {
  writes: Write[];
  rejections: Rejections;
}

// A push parses each of its changes with these schemas, so they are compiled.
const compiledChangeSchema = z.compile(changeSchema);
const PAYLOAD_SCHEMAS = mapValues(SYNCED_TABLES, ({ fieldsSchema }) =>
  z.compile(z.object(fieldsSchema.shape).partial()),
);

const numberedRecordSchema = z.object({ number: orderNumberSchema.nullish() });

function parsePayload(tableName: TableName, payload: Fields): Fields {
  const fields = parseInput(PAYLOAD_SCHEMAS[tableName], payload);
  // Parsing fills in defaults, which must not count as edits.
  return pickBy(fields, (_value, field) => field in payload);
}

export function parseChange(item: Item): RecordWrite {
  const { id, table, recordId, op, payload, updatedAt } = parseInput(compiledChangeSchema, item);
  const fields = op === 'delete' ? { ...payload, deleted: true } : (payload ?? {});
  return { id, table, recordId, payload: parsePayload(table, fields), updatedAt };
}

export function parseCopy(item: Item): RecordCopy {
  const { table, record } = parseInput(recordCopySchema, item);
  return {
    id: record.id,
    table,
    recordId: record.id,
    payload: parsePayload(table, record),
    updatedAt: record.updatedAt,
    version: record.version,
    preferredOrderNumber: parseInput(numberedRecordSchema, record).number ?? undefined,
  };
}

export function parseItems<Write>(
  items: Item[],
  parseItem: (item: Item) => Write,
): ParsedItems<Write> {
  const writes: Write[] = [];
  const rejections: Rejections = new Map();
  for (const item of items) {
    try {
      writes.push(parseItem(item));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.set(item.id.toLowerCase(), error);
    }
  }
  return { writes, rejections };
}

export function listResults(items: Item[], rejections: Rejections): ChangeResult[] {
  return items.map(({ id }) => {
    // A result echoes the id as it was sent, while parsed ids are lowercase.
    const error = rejections.get(id.toLowerCase());
    if (!error) return { id, status: 'applied' };
    return { id, status: 'rejected', error: { code: error.code, message: error.message } };
  });
}
