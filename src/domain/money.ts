import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { CURRENCIES, getCurrencySymbol } from './currencies';
import { parseDecimal, SINGLE_GROUP_PATTERN, type DecimalResult } from './decimal';
import { MAX_AMOUNT_MINOR } from './limits';
import { RuleError } from './ruleError';

export const MINOR_PER_UNIT = 100;

/** 100%, in the hundredths of a percent that a discount stores. */
export const FULL_PERCENT = 10_000;

const CURRENCY_SIGNS = [...CURRENCIES, ...CURRENCIES.map(getCurrencySymbol)]
  .map(escapeRegExp)
  .join('|');
const CURRENCY_AFFIX = new RegExp(
  `^(?:${CURRENCY_SIGNS})|(?:${CURRENCY_SIGNS}|руб|р|грн|тг)[.]?$`,
  'i',
);

export function parseAmountWithError(text: string): DecimalResult {
  return parseDecimal(text.trim().replace(CURRENCY_AFFIX, ''), {
    fractionDigits: 2,
    maxValue: MAX_AMOUNT_MINOR,
    ambiguousPattern: SINGLE_GROUP_PATTERN,
  });
}

/** Returns minor units, or null when `text` is invalid, ambiguous or past the limit. */
export function parseAmount(text: string): number | null {
  return parseAmountWithError(text).value;
}

/** Parses 0 to 100 percent to hundredths of a percent. */
export function parsePercentWithError(text: string): DecimalResult {
  return parseDecimal(text.replace(/%\s*$/, ''), {
    fractionDigits: 2,
    maxValue: FULL_PERCENT,
    ambiguousPattern: SINGLE_GROUP_PATTERN,
  });
}

/** Guards a computed amount, which can pass the limit although each input is within it. */
export function assertAmountWithinLimit(amountMinor: number): void {
  if (amountMinor > MAX_AMOUNT_MINOR) {
    throw new RuleError(
      'amount_too_large',
      `amountMinor must be at most ${MAX_AMOUNT_MINOR}, received ${amountMinor}`,
    );
  }
}
