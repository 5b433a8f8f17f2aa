import { compact } from 'es-toolkit/array/compact';

import type { ApplianceCategory } from '../enumerations';
import {
  MAX_ADDRESS_LENGTH,
  MAX_CLIENT_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../limits';
import { foldText, joinText } from '../text';
import { parseAmountCell, parseQuantityCell, parseStockCell } from './cellNumbers';
import { selectClientPhones } from './clientPhones';
import type { ImportedRecord, ImportKind } from './importedRecords';
import type { RowReader } from './rowReader';

type RecordParser<Kind extends ImportKind> = (
  row: RowReader,
  country: string,
) => ImportedRecord<Kind>;

// Google Contacts joins the values of one cell with `:::`.
const PHONE_SEPARATOR = /:::|[,;\n]| \/ /;

// A program that stores a phone as a number may export it as `79001234567.0`.
const PHONE_WITH_ZERO_FRACTION = /^(\d{7,})[.,]0+$/;
const TOTALS_LABEL = /^(?:(?:grand |sub)?totals?|(?:итого|всего)(?: по .*)?|(?:общий )?итог) ?:?$/i;

// `dishwasher` precedes `washer`, whose pattern it contains.
const CATEGORY_PATTERNS: [ApplianceCategory, RegExp][] = [
  ['dishwasher', /dishwash|посудомо|^пмм$/],
  ['washer', /wash|стирал|^сма$/],
  ['fridge', /fridge|refrigerat|freezer|холодил|морозил/],
  ['stove', /stove|cooker|cooktop|hob|плит[аы]|варочн/],
  ['oven', /oven|духов/],
  ['air_conditioner', /conditioner|split|кондиционер|сплит/],
  ['water_heater', /water.heater|boiler|водонагрев|бойлер/],
  ['coffee_machine', /coffee|кофе/],
  ['tv', /^tvs?$|television|телевизор|^тв$/],
  ['vacuum', /vacuum|пылесос/],
  ['other', /^other$|^другое$/],
];

function readItemName(row: RowReader): string {
  const name = row.readLine('name');
  if (TOTALS_LABEL.test(name) && row.readText('sku') === '') row.addError('name', 'totals_row');
  return row.validateRequiredText('name', name, MAX_NAME_LENGTH);
}

function parsePart(row: RowReader): ImportedRecord<'parts'> {
  return {
    name: readItemName(row),
    sku: row.validateOptionalText('sku', row.readLine('sku'), MAX_NAME_LENGTH),
    category: row.validateOptionalText('category', row.readLine('category'), MAX_NAME_LENGTH),
    stockMilli: row.readNumber('stock', parseStockCell) ?? 0,
    minStockMilli: row.readNumber('minStock', parseQuantityCell) ?? 0,
    purchasePriceMinor: row.readNumber('purchasePrice', parseAmountCell) ?? 0,
    salePriceMinor: row.readNumber('salePrice', parseAmountCell) ?? 0,
  };
}

function readClientName(row: RowReader): string {
  const name = row.readLine('clientName');
  // A file may have a full name beside its components.
  const missingComponents = [row.readLine('middleName'), row.readLine('lastName')].filter(
    (component) => !` ${name} `.includes(` ${component} `),
  );
  return joinText([name, ...missingComponents], ' ') || row.readLine('company');
}

function parseClient(row: RowReader, country: string): ImportedRecord<'clients'> {
  const name = row.validateRequiredText('clientName', readClientName(row), MAX_CLIENT_NAME_LENGTH);
  const phoneTexts = compact(
    [row.readText('phone'), row.readText('altPhone')]
      .flatMap((text) => text.replace(PHONE_WITH_ZERO_FRACTION, '$1').split(PHONE_SEPARATOR))
      .map((text) => text.trim()),
  );
  const { phone, altPhone, remainingTexts } = selectClientPhones(phoneTexts, country);
  if (phone === null)
    row.addError('phone', row.readText('phone') === '' ? 'required' : 'phone_invalid');
  const notes = joinText([row.readText('notes'), ...remainingTexts], '\n');

  return {
    name,
    phone: phone ?? '',
    altPhone,
    address: row.validateOptionalText('address', row.readLine('address', ', '), MAX_ADDRESS_LENGTH),
    notes: row.validateOptionalText('notes', notes, MAX_NOTES_LENGTH),
  };
}

function parsePriceListItem(row: RowReader): ImportedRecord<'priceList'> {
  const name = readItemName(row);
  const categoryText = foldText(row.readText('category'));
  const [category = null] =
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(categoryText)) ?? [];
  if (row.readText('price') === '') row.addError('price', 'required');
  return { name, category, priceMinor: row.readNumber('price', parseAmountCell) ?? 0 };
}

/** A parser's result is valid only if it added no error to the row. */
export const RECORD_PARSERS: { [Kind in ImportKind]: RecordParser<Kind> } = {
  parts: parsePart,
  clients: parseClient,
  priceList: parsePriceListItem,
};
