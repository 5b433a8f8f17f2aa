import { parseDecimal, SINGLE_GROUP_PATTERN, type DecimalResult } from '../decimal';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY_MILLI } from '../limits';
import { MINOR_PER_UNIT, parseAmountWithError } from '../money';
import { MILLI_PER_UNIT } from '../quantity';
import type { Cell } from './table';

const SPREADSHEET_DIGIT_COUNT = 15;
const MINUS_SIGN = /^[-\u2212]/;
const UNIT_SUFFIX = /(?:шт|уп|компл|кг|м|л|pcs?|ea|kg|m|l)\.?$/i;

/** Rounds half up, as a spreadsheet displays the result of a formula. */
function scaleNumber(value: number, scale: number, maxValue: number): DecimalResult {
  if (value < 0 || Number.isNaN(value)) return { value: null, error: 'number_invalid' };
  // 1.005 * 100 is 100.49999999999999 until it is cut to a spreadsheet's precision.
  const scaledValue = Math.round(Number((value * scale).toPrecision(SPREADSHEET_DIGIT_COUNT)));
  if (scaledValue > maxValue) return { value: null, error: 'number_too_large' };
  return { value: scaledValue, error: null };
}

export function parseAmountCell({ text, number }: Cell): DecimalResult {
  if (number !== null) return scaleNumber(number, MINOR_PER_UNIT, MAX_AMOUNT_MINOR);
  return parseAmountWithError(text);
}

export function parseQuantityCell({ text, number }: Cell): DecimalResult {
  if (number !== null) return scaleNumber(number, MILLI_PER_UNIT, MAX_QUANTITY_MILLI);
  return parseDecimal(text.replace(UNIT_SUFFIX, ''), {
    fractionDigits: 3,
    maxValue: MAX_QUANTITY_MILLI,
    // A form reads `1,125` as a fraction, but a spreadsheet may have grouped 1125 that way.
    ambiguousPattern: SINGLE_GROUP_PATTERN,
  });
}

/** Unlike other quantities, stock may be negative. */
export function parseStockCell({ text, number }: Cell): DecimalResult {
  const isNegative = number === null ? MINUS_SIGN.test(text) : number < 0;
  const magnitude = parseQuantityCell({
    text: text.replace(MINUS_SIGN, ''),
    number: number === null ? null : Math.abs(number),
  });
  return isNegative && magnitude.value ? { value: -magnitude.value, error: null } : magnitude;
}
