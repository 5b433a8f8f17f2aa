import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfToday } from 'date-fns/startOfToday';

import type {
  Fields,
  RecordByTable,
  SyncedRecord,
  SyncedTableName,
} from '../../src/domain/records';
import type { TestLogin } from '../testLogins';
import type { DataSet } from './dataSets';
import type { DemoTime } from './orders';

export type DemoRecords = { [Name in SyncedTableName]: RecordByTable[Name][] };

export interface DemoContext {
  dataSet: DataSet;
  userIds: Record<TestLogin, string>;
  records: DemoRecords;
}

/** Parents precede their children, so the tables can be pushed in this order. */
export function createEmptyRecords(): DemoRecords {
  return {
    clients: [],
    appliances: [],
    parts: [],
    priceListItems: [],
    orders: [],
    earlierVisits: [],
    lineItems: [],
    stockMoves: [],
    payments: [],
    expenses: [],
    certificates: [],
    photos: [],
  };
}

export function addRecord<Name extends SyncedTableName>(
  context: DemoContext,
  table: Name,
  createdAt: string,
  fields: Fields<RecordByTable[Name]> & Partial<SyncedRecord>,
): RecordByTable[Name] {
  const metadata: SyncedRecord = {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    version: null,
  };
  // TypeScript cannot prove that a generic record's fields and metadata make up that record.
  const record = { ...metadata, ...fields } as RecordByTable[Name];
  context.records[table].push(record);
  return record;
}

export function toInstant([daysFromToday, hours, minutes = 0]: DemoTime): string {
  return set(addDays(startOfToday(), daysFromToday), { hours, minutes }).toISOString();
}

export function toMinor(roubles: number): number {
  return Math.round(roubles * 100);
}

export function toMilli(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function getPriceMinor(
  context: DemoContext,
  { price, longPrice = price }: { price: number; longPrice?: number },
): number {
  return toMinor(context.dataSet === 'long' ? longPrice : price);
}
