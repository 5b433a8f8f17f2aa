import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_BATCH_SIZE } from '../../src/database/repositories/pendingChanges';
import { SYNCED_TABLE_NAMES } from '../../src/database/syncedTables';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/assistant';
import { CURRENCIES } from '../../src/domain/currencies';
import * as enumerations from '../../src/domain/enumerations';
import * as limits from '../../src/domain/limits';

const DOCUMENT_PATH = join(__dirname, '../../server/openapi.json');
const { schemas } = JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8')).components;

/** Returns the schema of `Component` or `Component.property`, without its null alternative. */
function getServerSchema(path: string) {
  const [componentName, propertyName] = path.split('.');
  const component = schemas[componentName];
  const schema = propertyName ? component.properties[propertyName] : component;
  return schema.anyOf?.[0] ?? schema;
}

describe('the app and the server agree on', () => {
  it.each([
    ['Client.name', limits.MAX_CLIENT_NAME_LENGTH],
    ['Client.address', limits.MAX_ADDRESS_LENGTH],
    ['Client.notes', limits.MAX_NOTES_LENGTH],
    ['Appliance.brand', limits.MAX_NAME_LENGTH],
    ['Appliance.model', limits.MAX_NAME_LENGTH],
    ['Appliance.serial', limits.MAX_NAME_LENGTH],
    ['Order.address', limits.MAX_ADDRESS_LENGTH],
    ['Order.fault', limits.MAX_FAULT_LENGTH],
    ['Order.errorCode', limits.MAX_NAME_LENGTH],
    ['Order.neededPart', limits.MAX_NAME_LENGTH],
    ['Order.notes', limits.MAX_NOTES_LENGTH],
    ['LineItem.name', limits.MAX_NAME_LENGTH],
    ['Part.name', limits.MAX_NAME_LENGTH],
    ['Part.sku', limits.MAX_NAME_LENGTH],
    ['Part.category', limits.MAX_NAME_LENGTH],
    ['PriceListItem.name', limits.MAX_NAME_LENGTH],
    ['Expense.note', limits.MAX_NOTES_LENGTH],
    ['Workspace.name', limits.MAX_NAME_LENGTH],
    ['Workspace.certificateHeader', limits.MAX_NOTES_LENGTH],
    ['UpdateAccountRequest.displayName', limits.MAX_NAME_LENGTH],
    ['SessionRequest.deviceName', limits.MAX_NAME_LENGTH],
    ['FeedbackRequest.text', limits.MAX_NOTES_LENGTH],
    ['ChatMessage.text', MAX_MESSAGE_LENGTH],
  ])('the maximum length of %s', (path, maxLength) => {
    expect(getServerSchema(path).maxLength).toBe(maxLength);
  });

  it.each([
    ['Order.discountValue', limits.MAX_AMOUNT_MINOR],
    ['LineItem.qtyMilli', limits.MAX_QUANTITY_MILLI],
    ['LineItem.unitPriceMinor', limits.MAX_AMOUNT_MINOR],
    ['LineItem.unitCostMinor', limits.MAX_AMOUNT_MINOR],
    ['Part.minStockMilli', limits.MAX_QUANTITY_MILLI],
    ['Part.purchasePriceMinor', limits.MAX_AMOUNT_MINOR],
    ['Part.salePriceMinor', limits.MAX_AMOUNT_MINOR],
    ['StockMove.countedMilli', limits.MAX_QUANTITY_MILLI],
    ['PriceListItem.priceMinor', limits.MAX_AMOUNT_MINOR],
    ['Payment.amountMinor', limits.MAX_AMOUNT_MINOR],
    ['Expense.amountMinor', limits.MAX_AMOUNT_MINOR],
    ['Certificate.totalMinor', limits.MAX_AMOUNT_MINOR],
  ])('the maximum of %s', (path, maximum) => {
    expect(getServerSchema(path).maximum).toBe(maximum);
  });

  it.each([
    ['Currency', CURRENCIES],
    ['ApplianceCategory', enumerations.APPLIANCE_CATEGORIES],
    ['ExpenseCategory', enumerations.EXPENSE_CATEGORIES],
    ['Language', enumerations.LANGUAGES],
    ['LineItem.kind', enumerations.LINE_ITEM_KINDS],
    ['Order.discountType', enumerations.DISCOUNT_TYPES],
    ['Order.status', enumerations.ORDER_STATUSES],
    ['Payment.kind', enumerations.PAYMENT_KINDS],
    ['PaymentMethod', enumerations.PAYMENT_METHODS],
    ['Photo.kind', enumerations.PHOTO_KINDS],
    ['StockMove.reason', enumerations.STORED_STOCK_MOVE_REASONS],
  ])('the values of %s', (path, values) => {
    expect(new Set(getServerSchema(path).enum)).toEqual(new Set(values));
  });

  it('the synced tables and their order', () => {
    expect(getServerSchema('TableName').enum).toEqual(SYNCED_TABLE_NAMES);
  });

  it('the number of changes in a push', () => {
    expect(getServerSchema('PushRequest.changes').maxItems).toBe(MAX_BATCH_SIZE);
  });
});
