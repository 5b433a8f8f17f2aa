import type { Database } from '../../src/database/database';
import { insertRecord, type NewRecord } from '../../src/database/recordWrites';
import { addLineItem, type NewLineItem } from '../../src/database/repositories/lineItems';
import { createOrder, type NewOrder } from '../../src/database/repositories/orders';
import { addPayment, type NewPayment } from '../../src/database/repositories/payments';
import { createPart, type NewPart } from '../../src/database/repositories/stock';
import { toCalendarDate } from '../../src/domain/dates';

export function createTestClient(database: Database, fields: Partial<NewRecord<'clients'>> = {}) {
  return insertRecord(database, 'clients', {
    name: 'Anna Ivanova',
    phone: '+79001234567',
    altPhone: null,
    address: null,
    notes: null,
    ...fields,
  });
}

export function createTestAppliance(
  database: Database,
  fields: Partial<NewRecord<'appliances'>> & { clientId: string },
) {
  return insertRecord(database, 'appliances', {
    category: 'washer',
    brand: null,
    model: null,
    serial: null,
    ...fields,
  });
}

/** Creates a client too, unless `clientId` is given. */
export async function createTestOrder(database: Database, fields: Partial<NewOrder> = {}) {
  return createOrder(database, {
    applianceId: null,
    address: '',
    visitStart: null,
    visitEnd: null,
    fault: 'Does not drain',
    errorCode: null,
    notes: null,
    assignedTo: null,
    callbackOfOrderId: null,
    ...fields,
    clientId: fields.clientId ?? (await createTestClient(database)).id,
  });
}

/** Creates an order too, unless `orderId` is given. */
export async function addTestLineItem(database: Database, fields: Partial<NewLineItem> = {}) {
  return addLineItem(database, {
    kind: fields.partId ? 'part' : 'work',
    partId: null,
    name: fields.partId ? 'Drain pump' : 'Pump replacement',
    qtyMilli: 1000,
    unitPriceMinor: 200_000,
    ...fields,
    orderId: fields.orderId ?? (await createTestOrder(database)).id,
  });
}

/** Creates an order too, unless `orderId` is given. */
export async function addTestPayment(database: Database, fields: Partial<NewPayment> = {}) {
  return addPayment(database, {
    kind: 'payment',
    amountMinor: 200_000,
    method: 'cash',
    paidAt: new Date().toISOString(),
    receivedBy: null,
    ...fields,
    orderId: fields.orderId ?? (await createTestOrder(database)).id,
  });
}

export function createTestPart(
  database: Database,
  { stockMilli = 0, ...fields }: Partial<NewPart> & { stockMilli?: number } = {},
) {
  return createPart(database, {
    name: 'Drain pump',
    sku: null,
    category: null,
    minStockMilli: 0,
    purchasePriceMinor: 80_000,
    salePriceMinor: 150_000,
    openingStockMilli: stockMilli,
    ...fields,
  });
}

export function createTestExpense(database: Database, fields: Partial<NewRecord<'expenses'>> = {}) {
  return insertRecord(database, 'expenses', {
    amountMinor: 50_000,
    category: 'fuel',
    note: null,
    orderId: null,
    spentAt: toCalendarDate(new Date()),
    ...fields,
  });
}
