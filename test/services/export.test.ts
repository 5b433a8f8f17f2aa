/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Moscow
 */
import type { Database } from '../../src/database/database';
import { deleteRecord, insertRecords } from '../../src/database/recordWrites';
import { importRecords } from '../../src/database/repositories/importedRecords';
import { setOrderDiscount } from '../../src/database/repositories/orders';
import { APPLIANCE_CATEGORIES } from '../../src/domain/enumerations';
import { createI18n } from '../../src/i18n/i18n';
import { createExportFile, type ExportScope } from '../../src/services/export/exportFile';
import { openTestDatabase } from '../support/database';
import {
  addTestLineItem,
  addTestPayment,
  createTestClient,
  createTestExpense,
  createTestOrder,
} from '../support/factories';
import { parseFile } from '../support/importFile';
import { readSheet, readSheetRows } from '../support/spreadsheets';

const EVERYTHING: ExportScope = { kind: 'everything' };
const JANUARY: ExportScope = {
  kind: 'period',
  period: { firstDate: '2020-01-01', lastDate: '2020-01-31' },
};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function exportWorkbook(scope: ExportScope = EVERYTHING, language = 'en') {
  const context = { t: createI18n(language).t, getMemberName: () => 'Sergey' };
  return (await createExportFile(database, scope, context)).bytes;
}

describe('cells', () => {
  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'stores the client name %s as text',
    async (name) => {
      await createTestClient(database, { name });

      const { t: type, v: value, f: formula } = readSheet(await exportWorkbook(), 'Clients').A2;

      expect({ type, value, formula }).toEqual({ type: 's', value: name, formula: undefined });
    },
  );

  it('stores the totals of an order as numbers', async () => {
    const { orderId } = await addTestLineItem(database, { unitPriceMinor: 350_000 });
    await setOrderDiscount(database, orderId, { discountType: 'percent', discountValue: 1000 });
    await addTestPayment(database, { orderId, amountMinor: 100_050 });

    expect(readSheetRows(await exportWorkbook(), 'Orders')).toMatchObject([
      { Subtotal: 3500, Discount: 350, Total: 3150, Paid: 1000.5, Balance: 2149.5 },
    ]);
  });

  it('stores a payment time as a date in the local time zone', async () => {
    await addTestPayment(database, { paidAt: '2020-01-31T21:30:00.000Z' });

    expect(readSheet(await exportWorkbook(), 'Payments').A2).toMatchObject({
      t: 'd',
      w: '2/1/20 0:30',
    });
  });

  it('stores an expense date as that calendar date', async () => {
    await createTestExpense(database, { spentAt: '2020-01-31' });

    expect(readSheet(await exportWorkbook(), 'Expenses').A2).toMatchObject({
      t: 'd',
      w: '1/31/20',
    });
  });

  it('stores a refund as a negative amount', async () => {
    const { orderId } = await addTestPayment(database, { paidAt: '2020-01-10T10:00:00.000Z' });
    await addTestPayment(database, { orderId, kind: 'refund', amountMinor: 50_000 });

    expect(readSheetRows(await exportWorkbook(), 'Payments')).toMatchObject([
      { Amount: 2000 },
      { Amount: -500 },
    ]);
  });

  it('stores line amounts that add up to the subtotal', async () => {
    const line = { qtyMilli: 500, unitPriceMinor: 10_001 };
    const { orderId } = await addTestLineItem(database, line);
    await addTestLineItem(database, { ...line, orderId });

    expect(readSheetRows(await exportWorkbook(), 'Items')).toMatchObject([
      { Amount: 50.01 },
      { Amount: 50 },
    ]);
  });
});

describe('a deleted order', () => {
  beforeEach(async () => {
    const { orderId } = await addTestPayment(database);
    await deleteRecord(database, 'orders', orderId);
  });

  it('is left out', async () => {
    expect(readSheetRows(await exportWorkbook(), 'Orders')).toEqual([]);
  });

  it('keeps its payment in the workbook', async () => {
    expect(readSheetRows(await exportWorkbook(), 'Payments')).toMatchObject([{ Amount: 2000 }]);
  });
});

describe('one period', () => {
  it('ends at local midnight of its last day', async () => {
    await addTestPayment(database, { amountMinor: 100, paidAt: '2020-01-31T20:59:00.000Z' });
    await addTestPayment(database, { amountMinor: 200, paidAt: '2020-01-31T21:30:00.000Z' });

    expect(readSheetRows(await exportWorkbook(JANUARY), 'Payments')).toMatchObject([{ Amount: 1 }]);
  });

  it('has only its own expenses', async () => {
    await createTestExpense(database, { amountMinor: 100, spentAt: '2020-01-31' });
    await createTestExpense(database, { amountMinor: 200, spentAt: '2020-02-01' });

    expect(readSheetRows(await exportWorkbook(JANUARY), 'Expenses')).toMatchObject([{ Amount: 1 }]);
  });

  it('has an order from another period only if it was paid for in this one', async () => {
    const order = await createTestOrder(database, { fault: 'Leaks' });
    await addTestPayment(database, { orderId: order.id, paidAt: '2020-01-10T10:00:00.000Z' });
    await createTestOrder(database, { fault: 'Hums' });

    expect(readSheetRows(await exportWorkbook(JANUARY), 'Orders')).toMatchObject([
      { Fault: 'Leaks' },
    ]);
  });
});

describe.each(['en', 'ru'])('importing the export made in %s', (language) => {
  it('gives the same clients', async () => {
    const clients = [
      { name: '=1+1', phone: '5550142', altPhone: null, address: null, notes: null },
      { name: 'Total', phone: '+79005550143', altPhone: null, address: null, notes: null },
      {
        name: 'Ёлкина <b>& Co',
        phone: '+79005550142',
        altPhone: '+84912345678',
        address: 'ул. Садовая,  7; "Уют"',
        notes: 'Домофон 52К\n\nСобака 🐕',
      },
    ];
    const [client] = await insertRecords(database, 'clients', clients);
    await createTestOrder(database, { clientId: client.id });

    const { records } = await parseFile('clients', await exportWorkbook(EVERYTHING, language));

    expect(records).toEqual(clients);
  });

  it('gives the same parts', async () => {
    const parts = [
      {
        name: 'Belt',
        sku: '007',
        category: 'Washers',
        stockMilli: 1125,
        minStockMilli: 1500,
        purchasePriceMinor: 1999,
        salePriceMinor: 99_999_999_999,
      },
      {
        name: 'Шланг 3/4"',
        sku: null,
        category: null,
        stockMilli: -2000,
        minStockMilli: 0,
        purchasePriceMinor: 0,
        salePriceMinor: 150_050,
      },
    ];
    await importRecords(database, 'parts', parts);
    await addTestLineItem(database);

    const { records } = await parseFile('parts', await exportWorkbook(EVERYTHING, language));

    expect(records).toEqual(parts);
  });

  it('gives the same price list', async () => {
    const items = [null, ...APPLIANCE_CATEGORIES].map((category, index) => ({
      name: `Repair ${index + 10}`,
      category,
      priceMinor: 70_000,
    }));
    await insertRecords(database, 'priceListItems', items);

    const { records } = await parseFile('priceList', await exportWorkbook(EVERYTHING, language));

    expect(records).toEqual(items);
  });
});
