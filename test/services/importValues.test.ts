import { parseFile } from '../support/importFile';
import { createCsv, createWorkbook } from '../support/spreadsheets';

describe('parts in text', () => {
  it.each([
    ['Belt;1;1,500', 'salePrice', 'number_ambiguous'],
    ['Belt;1,125;10', 'stock', 'number_ambiguous'],
    ['Belt;about 3;10', 'stock', 'number_invalid'],
    ['Belt;1;-5', 'salePrice', 'number_invalid'],
    ['Belt;1;10.1234', 'salePrice', 'number_too_precise'],
    ['Belt;100000;10', 'stock', 'number_too_large'],
    [';1;10', 'name', 'required'],
    [`${'x'.repeat(201)};1;10`, 'name', 'too_long'],
    ['B\uFFFDlt;1;10', 'name', 'text_unreadable'],
    ['Belt;1;10;50', null, 'too_many_cells'],
    ['Итого:;1;10', 'name', 'totals_row'],
  ])('rejects the row %s', async (line, field, code) => {
    const result = await parseFile('parts', createCsv('Name;Stock;Price', line));

    expect(result).toMatchObject({ records: [], errors: [{ field, code }] });
  });

  it('numbers an invalid row as a spreadsheet does', async () => {
    const bytes = createCsv('My stock', '', 'Name,Stock', '"Two\nlines",1', '', 'Hose,many');

    expect((await parseFile('parts', bytes)).errors).toMatchObject([{ rowNumber: 6 }]);
  });

  it.each([
    ['-2', -2000],
    ['0,125', 125],
    ['-', 0],
    ['', 0],
  ])('reads the stock "%s" as %d thousandths', async (text, stockMilli) => {
    const { records } = await parseFile('parts', createCsv('Name;Stock', `Belt;${text}`));

    expect(records).toMatchObject([{ stockMilli }]);
  });
});

describe('parts in a workbook', () => {
  function parseCell(header: string, cell: unknown) {
    return parseFile(
      'parts',
      createWorkbook({
        Stock: [
          ['Name', header],
          ['Belt', cell],
        ],
      }),
    );
  }

  it('never finds a numeric cell ambiguous', async () => {
    expect((await parseCell('Stock', 1.125)).records).toMatchObject([{ stockMilli: 1125 }]);
  });

  it('reads the value of a cell, not its rounded display', async () => {
    const { records } = await parseCell('Price', { t: 'n', v: 1500.4, z: '#,##0' });

    expect(records).toMatchObject([{ salePriceMinor: 150_040 }]);
  });

  it('rounds a computed price half up', async () => {
    expect((await parseCell('Price', 1.005)).records).toMatchObject([{ salePriceMinor: 101 }]);
  });

  it('keeps the zeros that a number format adds to an SKU', async () => {
    expect((await parseCell('SKU', { t: 'n', v: 7, z: '000' })).records).toMatchObject([
      { sku: '007' },
    ]);
  });

  it('keeps every digit of a long numeric SKU', async () => {
    expect((await parseCell('SKU', 481236018558)).records).toMatchObject([{ sku: '481236018558' }]);
  });

  it.each([
    ['a date', { t: 'n', v: 46_144, z: 'd-mmm' }],
    ['a formula error', { t: 'e', v: 0x17 }],
  ])('rejects %s as stock', async (_, cell) => {
    expect((await parseCell('Stock', cell)).errors).toMatchObject([{ code: 'number_invalid' }]);
  });
});

describe('clients', () => {
  const VERA = {
    name: 'Вера Орлова',
    phone: '+79005550142',
    altPhone: null,
    address: 'ул. Садовая, 7',
    notes: null,
  };

  it.each([
    ['plain columns', createCsv('Name,Phone,Address', 'Вера Орлова,+79005550142,"ул. Садовая, 7"')],
    [
      'spaces after the commas',
      createCsv('Name, Phone, Address', 'Вера Орлова, 9005550142, "ул. Садовая, 7"'),
    ],
    [
      'Russian columns',
      createCsv('Фамилия;Имя;Тел.;Адрес', 'Орлова;Вера;8 900 555-01-42;ул. Садовая, 7'),
    ],
    [
      'a Google Contacts export',
      createCsv(
        'First Name,Middle Name,Last Name,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - Formatted',
        'Вера,,Орлова,Mobile,8 (900) 555-01-42 ::: +7 900 555-01-42,Home,"ул. Садовая\n7"',
      ),
    ],
    [
      'a full name beside its components',
      createCsv(
        'Name,Given Name,Family Name,Phone 1 - Value,Address',
        'Вера Орлова,Вера,Орлова,79005550142,"ул. Садовая, 7"',
      ),
    ],
    [
      'a numeric phone cell',
      createWorkbook({
        Sheet1: [
          ['ФИО', 'Телефон', 'Адрес'],
          ['Вера Орлова', 89005550142, 'ул. Садовая, 7'],
        ],
      }),
    ],
  ])('reads the same client from %s', async (_, bytes) => {
    expect((await parseFile('clients', bytes)).records).toEqual([VERA]);
  });

  it.each(["'+7 900 555-01-42", '79005550142.0', '79005550142,00'])(
    'reads the exported phone %s',
    async (phone) => {
      const { records } = await parseFile('clients', createCsv('Name;Phone', `Vera;${phone}`));

      expect(records).toMatchObject([{ phone: '+79005550142', notes: null }]);
    },
  );

  it('keeps a third number in the notes', async () => {
    const bytes = createCsv('Name;Phone', 'Vera;9005550141, 9005550142, 9005550143');

    expect((await parseFile('clients', bytes)).records).toMatchObject([
      { phone: '+79005550141', altPhone: '+79005550142', notes: '+79005550143' },
    ]);
  });

  it('names a client after the company when the name is blank', async () => {
    const bytes = createCsv('First Name,Organization Name,Phone', ',Cafe Luna,9005550142');

    expect((await parseFile('clients', bytes)).records).toMatchObject([{ name: 'Cafe Luna' }]);
  });

  it.each([
    ['', 'required'],
    ['12345', 'phone_invalid'],
    ['7.90056E+10', 'phone_invalid'],
  ])('rejects the phone "%s"', async (phone, code) => {
    const { errors } = await parseFile('clients', createCsv('Name;Phone', `Vera;${phone}`));

    expect(errors).toMatchObject([{ field: 'phone', code }]);
  });
});

describe('the price list', () => {
  it.each([
    ['Стиральные машины', 'washer'],
    ['Dishwashers', 'dishwasher'],
    ['Выезд', null],
  ])('reads the appliance "%s" as %s', async (text, category) => {
    const { records } = await parseFile(
      'priceList',
      createCsv('Услуга;Категория;Стоимость', `Диагностика;${text};700`),
    );

    expect(records).toEqual([{ name: 'Диагностика', category, priceMinor: 70_000 }]);
  });

  it('rejects a row with no price', async () => {
    const { errors } = await parseFile('priceList', createCsv('Work,Price', 'Fridges,'));

    expect(errors).toMatchObject([{ field: 'price', code: 'required' }]);
  });
});
