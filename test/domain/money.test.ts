import fc from 'fast-check';

import { LANGUAGES } from '../../src/domain/enumerations';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY_MILLI } from '../../src/domain/limits';
import { parseAmount, parseAmountWithError, parsePercentWithError } from '../../src/domain/money';
import { parseQuantity, parseQuantityWithError } from '../../src/domain/quantity';
import { createNumberFormatter } from '../../src/i18n/numberFormatter';

describe('parseAmount', () => {
  it.each([
    '1 500,50',
    '1\u00A0500,50',
    '1\u202F500,5',
    '1500.5',
    '1,500.50',
    '1.500,50',
    ' 1500,50 ₽',
    '1500,5 руб.',
    '$1,500.50',
    '1 500,50 zł',
    '1500,50 грн',
    'AED 1,500.50',
  ])('reads %p as 1500.50', (text) => {
    expect(parseAmount(text)).toBe(150_050);
  });

  it.each([
    ['0', 0],
    ['123,00', 12_300],
    [',5', 50],
    ['5.', 500],
    ['1,500,000', 150_000_000],
    ['999999999.99', 99_999_999_999],
  ])('reads %p as %p minor units', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each([
    ['', 'number_invalid'],
    ['.', 'number_invalid'],
    ['12abc', 'number_invalid'],
    ['-5', 'number_invalid'],
    ['1e3', 'number_invalid'],
    ['руб. 50', 'number_invalid'],
    ['1,50,0', 'number_invalid'],
    ['1,500', 'number_ambiguous'],
    ['1.500', 'number_ambiguous'],
    ['0.125', 'number_too_precise'],
    ['1000000000', 'number_too_large'],
  ])('refuses %p with %p', (text, error) => {
    expect(parseAmountWithError(text)).toEqual({ value: null, error });
  });

  it.each(LANGUAGES)('reads back every amount that prefills an input in %p', (language) => {
    const { formatAmountInput } = createNumberFormatter(language, 'RUB');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }), (amountMinor) => {
        expect(parseAmount(formatAmountInput(amountMinor))).toBe(amountMinor);
      }),
      { seed: 1 },
    );
  });
});

describe('parseQuantity', () => {
  it.each([
    ['0,5', 500],
    ['2', 2000],
    ['1.125', 1125],
    ['0,250', 250],
  ])('reads %p as %p thousandths', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it('refuses 1,000 as ambiguous', () => {
    expect(parseQuantityWithError('1,000').error).toBe('number_ambiguous');
  });

  it.each(LANGUAGES)('reads back every quantity that prefills an input in %p', (language) => {
    const { formatQuantity } = createNumberFormatter(language, 'RUB');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_QUANTITY_MILLI }), (qtyMilli) => {
        expect(parseQuantity(formatQuantity(qtyMilli))).toBe(qtyMilli);
      }),
      { seed: 1 },
    );
  });
});

describe('parsePercentWithError', () => {
  it('accepts a percent sign', () => {
    expect(parsePercentWithError('12,5 %').value).toBe(1250);
  });

  it('refuses more than 100', () => {
    expect(parsePercentWithError('100.01').error).toBe('number_too_large');
  });
});
