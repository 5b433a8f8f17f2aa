import type { z } from 'zod';
import * as records from '../../database/schema/records.js';
import * as fields from './recordSchemas.js';
import { tableNameSchema, type TableName } from './schemas.js';

export type RecordTable = (typeof records)[TableName];

interface SyncedTable {
  table: RecordTable;
  fieldsSchema: z.ZodObject;
  /** The table that each foreign key field refers to. */
  parents?: Record<string, TableName>;
}

export const TABLE_NAMES = tableNameSchema.options;

export const SYNCED_TABLES: Record<TableName, SyncedTable> = {
  clients: { table: records.clients, fieldsSchema: fields.clientFieldsSchema },
  appliances: {
    table: records.appliances,
    fieldsSchema: fields.applianceFieldsSchema,
    parents: { clientId: 'clients' },
  },
  parts: { table: records.parts, fieldsSchema: fields.partFieldsSchema },
  priceListItems: { table: records.priceListItems, fieldsSchema: fields.priceListItemFieldsSchema },
  orders: {
    table: records.orders,
    fieldsSchema: fields.orderFieldsSchema,
    parents: { clientId: 'clients', applianceId: 'appliances', callbackOfOrderId: 'orders' },
  },
  earlierVisits: {
    table: records.earlierVisits,
    fieldsSchema: fields.earlierVisitFieldsSchema,
    parents: { orderId: 'orders' },
  },
  lineItems: {
    table: records.lineItems,
    fieldsSchema: fields.lineItemFieldsSchema,
    parents: { orderId: 'orders', partId: 'parts' },
  },
  stockMoves: {
    table: records.stockMoves,
    fieldsSchema: fields.stockMoveFieldsSchema,
    parents: { partId: 'parts' },
  },
  payments: {
    table: records.payments,
    fieldsSchema: fields.paymentFieldsSchema,
    parents: { orderId: 'orders' },
  },
  expenses: {
    table: records.expenses,
    fieldsSchema: fields.expenseFieldsSchema,
    parents: { orderId: 'orders' },
  },
  certificates: {
    table: records.certificates,
    fieldsSchema: fields.certificateFieldsSchema,
    parents: { orderId: 'orders' },
  },
  photos: {
    table: records.photos,
    fieldsSchema: fields.photoFieldsSchema,
    parents: { orderId: 'orders' },
  },
};
