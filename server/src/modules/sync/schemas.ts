import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { errorDetailSchema } from '../../errors.js';
import { describeOperation } from '../../openapi/operation.js';
import { idSchema, instantSchema, MAX_NAME_LENGTH } from '../../validation.js';
import { workspaceSchema } from '../workspace/schemas.js';
import * as fields from './recordSchemas.js';

const MAX_BATCH_SIZE = 1000;
const DEFAULT_PAGE_SIZE = 5000;
const MAX_PAGE_SIZE = 20_000;
const MAX_ORDER_NUMBER = 999_999_999;

export const orderNumberSchema = z.int().min(1).max(MAX_ORDER_NUMBER);

const serverFields = { id: idSchema, updatedAt: instantSchema, version: z.int().min(1) };

/** Parents precede their children: rows are written in this order. */
const recordsSchema = z
  .object({
    clients: fields.clientFieldsSchema.safeExtend(serverFields).meta({ id: 'Client' }).array(),
    appliances: fields.applianceFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'Appliance' })
      .array(),
    parts: fields.partFieldsSchema.safeExtend(serverFields).meta({ id: 'Part' }).array(),
    priceListItems: fields.priceListItemFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'PriceListItem' })
      .array(),
    orders: fields.orderFieldsSchema
      .safeExtend({ ...serverFields, number: orderNumberSchema })
      .meta({ id: 'Order' })
      .array(),
    earlierVisits: fields.earlierVisitFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'EarlierVisit' })
      .array(),
    lineItems: fields.lineItemFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'LineItem' })
      .array(),
    stockMoves: fields.stockMoveFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'StockMove' })
      .array(),
    payments: fields.paymentFieldsSchema.safeExtend(serverFields).meta({ id: 'Payment' }).array(),
    expenses: fields.expenseFieldsSchema.safeExtend(serverFields).meta({ id: 'Expense' }).array(),
    certificates: fields.certificateFieldsSchema
      .safeExtend(serverFields)
      .meta({ id: 'Certificate' })
      .array(),
    photos: fields.photoFieldsSchema.safeExtend(serverFields).meta({ id: 'Photo' }).array(),
  })
  .meta({ id: 'Records' });

export const tableNameSchema = recordsSchema.keyof().meta({ id: 'TableName' });

const anyRecordSchema = z
  .union(Object.values(recordsSchema.shape).map((records) => records.element))
  .meta({ id: 'SyncedRecord' });

const cursorSchema = z.string().max(MAX_NAME_LENGTH);

export const changeSchema = z
  .object({
    id: idSchema,
    table: tableNameSchema,
    recordId: idSchema,
    op: z.enum(['upsert', 'delete']),
    payload: z.record(z.string(), z.unknown()).nullish(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Change' });

export const recordCopySchema = z
  .object({ table: tableNameSchema, record: z.looseObject(serverFields) })
  .meta({ id: 'RecordCopy' });

const pushRequestSchema = z
  .object({
    workspaceId: idSchema,
    cursor: cursorSchema
      .optional()
      .describe('The last pull cursor. One from an earlier epoch fails with epoch_changed.'),
    changes: z.array(changeSchema).max(MAX_BATCH_SIZE),
  })
  .meta({ id: 'PushRequest' });

const restoreRequestSchema = z
  .object({ workspaceId: idSchema, copies: z.array(recordCopySchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'RestoreRequest' });

// An envelope checks only that each item has an id to report under. The rest of an item is
// validated separately, so that an invalid item does not fail the batch.
const identifiedItemSchema = z.looseObject({ id: z.string().max(MAX_NAME_LENGTH) });
const batchSchema = z.array(z.unknown()).max(MAX_BATCH_SIZE);

export const pushEnvelopeSchema = pushRequestSchema.extend({
  changes: batchSchema.pipe(z.array(identifiedItemSchema)),
});

export const restoreEnvelopeSchema = restoreRequestSchema.extend({
  copies: batchSchema.pipe(z.array(z.looseObject({ record: identifiedItemSchema }))),
});

const changeResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['applied', 'rejected']),
    error: errorDetailSchema.optional(),
  })
  .meta({ id: 'ChangeResult' });

const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema), serverTime: instantSchema })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  pageSize: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE)
    .describe('The most records that the page may have'),
});

export const pullResponseSchema = z
  .object({
    records: recordsSchema,
    workspace: workspaceSchema.optional(),
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int().describe('Estimated number of records after this page'),
    restore: z
      .object({ backupVersion: z.int() })
      .optional()
      .describe('Present if the cursor is from an earlier epoch; see /sync/restore'),
    serverTime: instantSchema,
  })
  .meta({ id: 'PullResponse' });

export const recordParamsSchema = z.object({ table: tableNameSchema, recordId: idSchema });

export type TableName = z.infer<typeof tableNameSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type RestoreEnvelope = z.infer<typeof restoreEnvelopeSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export const syncPaths: ZodOpenApiPathsObject = {
  '/sync/push': {
    post: describeOperation({
      operationId: 'pushChanges',
      summary: 'Applies changes in order, and reports a result for each',
      body: pushRequestSchema,
      response: pushResponseSchema,
    }),
  },
  '/sync/pull': {
    get: describeOperation({
      operationId: 'pullChanges',
      summary: 'Returns one page of the records that changed after the cursor',
      requestParams: { query: pullQuerySchema },
      response: pullResponseSchema,
    }),
  },
  '/sync/records/{table}/{recordId}': {
    get: describeOperation({
      operationId: 'getRecord',
      summary: "Returns the server's version of one record",
      requestParams: { path: recordParamsSchema },
      response: anyRecordSchema,
    }),
  },
  '/sync/restore': {
    post: describeOperation({
      operationId: 'restoreRecords',
      summary: "Accepts a device's copies of the records with a version above backupVersion",
      description: 'Send parents before their children. The id of a result is the record id.',
      body: restoreRequestSchema,
      response: pushResponseSchema,
    }),
  },
};
