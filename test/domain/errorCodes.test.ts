import type { ApplianceCategory } from '../../src/domain/enumerations';
import { listEntries, lookUpErrorCode } from '../../src/domain/errorCode/lookup';
import { ERROR_CODE_TABLE } from '../../src/domain/errorCode/table';
import { errorCodes as englishTexts } from '../../src/i18n/en/errorCodes';
import { errorCodes as russianTexts } from '../../src/i18n/ru/errorCodes';

const TABLE_ROWS = ERROR_CODE_TABLE.flatMap((list) =>
  listEntries(list).map((entry) => ({ ...entry, brand: list.brand, category: list.category })),
);

function lookUp(brand: string, code: string, category: ApplianceCategory = 'washer') {
  return lookUpErrorCode({ brand, category, code });
}

describe('the error-code table', () => {
  it('has 356 codes', () => {
    expect(new Set(TABLE_ROWS.map((row) => `${row.brand} ${row.category} ${row.code}`)).size).toBe(
      356,
    );
  });

  it('resolves each code to itself and to no other code', () => {
    for (const row of TABLE_ROWS) {
      expect(new Set(lookUpErrorCode(row)?.entries.map((entry) => entry.code))).toEqual(
        new Set([row.code]),
      );
    }
  });

  it.each([
    ['English', englishTexts],
    ['Russian', russianTexts],
  ])('uses exactly the fault types that have a text in %s', (_language, texts) => {
    expect(new Set(TABLE_ROWS.map((row) => row.faultType))).toEqual(
      new Set(Object.keys(texts.faults)),
    );
  });
});

describe('lookUpErrorCode', () => {
  it.each([
    ['lower case and a dash', 'Candy', 'e-18', 'E18'],
    ['no leading zero', 'Indesit', 'F5', 'F05'],
    ['an added leading zero', 'Miele', 'F01', 'F1'],
    ['a zero for O', 'LG', '0E', 'OE'],
    ['O for a zero', 'Indesit', 'FO5', 'F05'],
    ['Cyrillic look-alikes', 'LG', 'ое', 'OE'],
    ['a Cyrillic letter for F', 'Bosch', 'Ф18', 'F18'],
    ['1 for I', 'LG', '1E', 'IE'],
    ['5 for S', 'Samsung', '5ud', 'SUD'],
    ['a space between its parts', 'Whirlpool', 'F08 E01', 'F8E1'],
    ['a word before it', 'Bosch', 'код ошибки: F18', 'F18'],
  ])('finds a code typed with %s', (_description, brand, typedCode, code) => {
    expect(lookUp(brand, typedCode)).toMatchObject({ isExact: true, entries: [{ code }] });
  });

  it.each([
    [' BOSCH ', 'F18', 'Bosch'],
    ['Бош', 'F18', 'Bosch'],
    ['Эл Джи', 'OE', 'LG'],
    ['LG Electronics', 'OE', 'LG'],
    ['Hotpoint-Ariston', 'F05', 'Hotpoint'],
  ])('recognizes the brand %j', (typedBrand, code, brand) => {
    expect(lookUp(typedBrand, code)?.list.brand).toBe(brand);
  });

  it.each([
    ['E21', 'washer_drain'],
    ['F21', 'drum_motor'],
  ])('returns only the exact match for Bosch %s', (code, faultType) => {
    expect(lookUp('Bosch', code)?.entries).toEqual([{ code, faultType }]);
  });

  it.each([
    ['another prefix', 'Bosch', 'E18', [{ code: 'F18' }]],
    ['another suffix', 'Samsung', '4E', [{ code: '4C' }]],
    ['no letter', 'Bosch', '21', [{ code: 'F21' }, { code: 'E21' }]],
  ])('only suggests codes for a number with %s', (_description, brand, code, entries) => {
    expect(lookUp(brand, code)).toMatchObject({ isExact: false, entries });
  });

  it('returns both meanings of a code that depends on the model', () => {
    expect(lookUp('Candy', 'E07')?.entries.map((entry) => entry.faultType)).toEqual([
      'washer_door_lock',
      'drum_motor',
    ]);
  });

  it('uses the list of the given category', () => {
    expect(lookUp('Samsung', '5E', 'fridge')?.entries).toEqual([
      { code: '5E', faultType: 'defrost_sensor' },
    ]);
  });

  it('uses the oven list for a stove', () => {
    expect(lookUp('LG', 'F9', 'stove')?.entries).toEqual([
      { code: 'F9', faultType: 'oven_heating' },
    ]);
  });

  it.each([
    ['an unknown code', 'Bosch', 'E99'],
    ['a code of another brand', 'Electrolux', 'F18'],
    ['text without a code', 'Bosch', ' - '],
  ])('returns null for %s', (_description, brand, code) => {
    expect(lookUp(brand, code)).toBeNull();
  });
});
