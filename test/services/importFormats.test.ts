import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { readImportFile } from '../../src/services/import/importFile';
import { parseTable } from '../../src/services/import/importPreview';
import { parseFile } from '../support/importFile';
import { createCsv, createWorkbook } from '../support/spreadsheets';

const HEADER = 'Name,SKU,Stock,Purchase price,Sale price';
const BELT = 'Ремень приводной для стиральной машины,007,3,400,1500.50';
const SOLDER = '"Припой медный, кг",CU-6,2.5,900,1300';
const CLEAN_TEXT = [HEADER, BELT, SOLDER].join('\n');
const CELL_ROWS = [
  HEADER.split(','),
  ['Ремень приводной для стиральной машины', '007', 3, 400, 1500.5],
  ['Припой медный, кг', 'CU-6', 2.5, 900, 1300],
];
const EXPECTED_PARTS = [
  {
    name: 'Ремень приводной для стиральной машины',
    sku: '007',
    stockMilli: 3000,
    purchasePriceMinor: 40_000,
    salePriceMinor: 150_050,
  },
  {
    name: 'Припой медный, кг',
    sku: 'CU-6',
    stockMilli: 2500,
    purchasePriceMinor: 90_000,
    salePriceMinor: 130_000,
  },
];

function joinCells(delimiter: string) {
  return CELL_ROWS.map((cells) => cells.join(delimiter));
}

function createLongCsv(rowCount: number) {
  return createCsv('Name,Stock', 'Belt,1\n'.repeat(rowCount));
}

describe('the same table', () => {
  it.each([
    ['commas', createCsv(CLEAN_TEXT)],
    ['semicolons', createCsv(...joinCells(';'))],
    ['tabs', createCsv(...joinCells('\t'))],
    ['a line that names the delimiter', createCsv('sep=;', ...joinCells(';'))],
    ['CRLF line endings', createCsv(CLEAN_TEXT.replaceAll('\n', '\r\n'))],
    ['mixed line endings', createCsv(`${HEADER}\r\n${BELT}\r${SOLDER}\n`)],
    ['a byte-order mark', createCsv(`\uFEFF${CLEAN_TEXT}`)],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['windows-1251', createSinglebyteEncoder('windows-1251')(CLEAN_TEXT)],
    ['KOI8-R', createSinglebyteEncoder('koi8-r')(CLEAN_TEXT)],
    ['decomposed letters', createCsv(CLEAN_TEXT.normalize('NFD'))],
    ['headers without spaces', createCsv('NAME,SKU,STOCK,PURCHASEPRICE,saleprice', BELT, SOLDER)],
    ['an SKU written as a formula', createCsv(CLEAN_TEXT.replace('007', '="007"'))],
    ['upper-case headers', createCsv(HEADER.toUpperCase(), BELT, SOLDER)],
    [
      'units in the headers',
      createCsv('Товар,Арт.,Кол-во (шт),Цена (закупка),Цена ₽', BELT, SOLDER),
    ],
    ['blank rows', createCsv('', HEADER, ',,,,', BELT, '  ', SOLDER, '', '')],
    ['a title that is also a column name', createCsv('Stock', 'Garage, shelf 2', '', CLEAN_TEXT)],
    ['a repeated header', createCsv(HEADER, BELT, HEADER, SOLDER)],
    [
      'a title, decimal commas and units in the cells',
      createCsv(
        'Склад, гараж, март',
        'Название;Артикул;Остаток;Закупка, руб.;Цена, руб.',
        'Ремень приводной для стиральной машины;007;3 шт.;400,00;1\u00A0500,50',
        'Припой медный, кг;CU-6;2,5;900,00;1 300 р.',
      ),
    ],
    [
      'the columns of a RemOnline export',
      createCsv(
        'Код;Артикул;Наименование;Остаток;Закупочная цена;Нулевая;Ремонтная;Розничная',
        '51;007;Ремень приводной для стиральной машины;3;400;0;1450;1500,5',
        '52;CU-6;Припой медный, кг;2,5;900;0;1250;1300',
      ),
    ],
    ['XLSX', createWorkbook({ Stock: CELL_ROWS })],
    ['XLS', createWorkbook({ Stock: CELL_ROWS }, 'biff8')],
    ['SpreadsheetML', createWorkbook({ Stock: CELL_ROWS }, 'xlml')],
    ['HTML', createWorkbook({ Stock: CELL_ROWS }, 'html')],
    [
      'another sheet before it',
      createWorkbook({ Suppliers: [['Name', 'Phone']], Stock: CELL_ROWS }),
    ],
  ])('gives the same parts with %s', async (_, bytes) => {
    expect(await parseFile('parts', bytes)).toMatchObject({ records: EXPECTED_PARTS, errors: [] });
  });
});

describe('text encoding', () => {
  const LATIN_TEXT = 'Name,Stock\nDoor seal for the Küppersbusch oven and the grill,1';

  it.each([
    ['UTF-8', createCsv(LATIN_TEXT)],
    ['windows-1252', Buffer.from(LATIN_TEXT, 'latin1')],
  ])('is detected as %s from a single accented letter', (encoding, bytes) => {
    expect(readImportFile('parts', bytes).encoding).toBe(encoding);
  });

  it('follows the choice of the user', () => {
    const bytes = createSinglebyteEncoder('ibm866')('Name,Stock\nРемень,1');

    const { table } = readImportFile('parts', bytes, 'IBM866');

    expect(table.rows[1].cells[0].text).toBe('Ремень');
  });
});

describe('a table with no header', () => {
  const { table } = readImportFile('parts', createCsv('Belt,3', 'Hose,4'));

  it('asks for the required column', async () => {
    expect(await parseTable('parts', table, { country: 'RU' })).toMatchObject({
      missingFields: ['name'],
      records: [],
    });
  });

  it('keeps its first row once the columns are chosen', async () => {
    const { records } = await parseTable('parts', table, { country: 'RU', mapping: { name: 0 } });

    expect(records.map(({ name }) => name)).toEqual(['Belt', 'Hose']);
  });
});

describe('a refused file', () => {
  it.each([
    ['an empty file', createCsv(''), 'file_empty'],
    ['10 MB and one byte', Buffer.alloc(10 * 1024 * 1024 + 1), 'file_too_large'],
    ['50,001 rows', createLongCsv(50_001), 'too_many_rows'],
    ['a PDF', createCsv('%PDF-1.7', '1 0 obj, 2 0 obj'), 'not_a_table'],
    ['a JPEG', Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'), 'not_a_table'],
    ['a vCard', createCsv('BEGIN:VCARD', 'N:Orlova;Vera;;;', 'END:VCARD'), 'not_a_table'],
    ['JSON', createCsv('[', '{"name": "Belt", "stock": 1}', ']'), 'not_a_table'],
    ['prose', createCsv('Buy two belts', 'Call the supplier'), 'not_a_table'],
    [
      'a truncated workbook',
      createWorkbook({ Stock: CELL_ROWS }).subarray(0, 900),
      'workbook_unreadable',
    ],
  ])('names the cause for %s', async (_, bytes, code) => {
    await expect(parseFile('parts', bytes)).rejects.toMatchObject({ code });
  });

  it('names the row of an unclosed quote', async () => {
    const bytes = createCsv('Name,Stock', 'Belt,1', '"Hose,2', 'Seal,3');

    await expect(parseFile('parts', bytes)).rejects.toMatchObject({
      code: 'quotes_unbalanced',
      rowNumber: 3,
    });
  });
});

it('reads a table of exactly 50,000 rows', async () => {
  const { records } = await parseFile('parts', createLongCsv(50_000));

  expect(records.length).toBe(50_000);
});
