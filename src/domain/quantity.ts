import { parseDecimal, type DecimalResult } from './decimal';
import { MAX_QUANTITY_MILLI } from './limits';

export const MILLI_PER_UNIT = 1000;

// A quantity has three decimals, so `1,125` is a fraction. The trailing zero of `1,500` or `1,000`
// is what suggests a group separator.
const AMBIGUOUS_QUANTITY_PATTERN = /^[1-9]\d?[.,]\d\d0$/;

export function parseQuantityWithError(text: string): DecimalResult {
  return parseDecimal(text, {
    fractionDigits: 3,
    maxValue: MAX_QUANTITY_MILLI,
    ambiguousPattern: AMBIGUOUS_QUANTITY_PATTERN,
  });
}

/** Returns thousandths, or null when `text` is invalid, ambiguous or past the limit. */
export function parseQuantity(text: string): number | null {
  return parseQuantityWithError(text).value;
}
