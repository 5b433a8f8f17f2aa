import { memoize } from 'es-toolkit/function/memoize';

import type { Language } from '../domain/enumerations';
import { MINOR_PER_UNIT } from '../domain/money';
import { MILLI_PER_UNIT } from '../domain/quantity';
import { getCurrencySymbol } from '../domain/currencies';

export interface NumberFormatter {
  currencySymbol: string;
  /** `3,150 ₽`, or `3,150.50 ₽` for an amount that is not whole. */
  formatMoney: (amountMinor: number) => string;
  /** `3,150.00 ₽` */
  formatExactMoney: (amountMinor: number) => string;
  /** `3,150.00` */
  formatExactAmount: (amountMinor: number) => string;
  /** `3150`: the text that prefills an amount input. */
  formatAmountInput: (amountMinor: number) => string;
  /** `2.5`; it also prefills a quantity input. */
  formatQuantity: (qtyMilli: number) => string;
  /** `12.5%` */
  formatPercent: (percentHundredths: number) => string;
  /** `20,000` */
  formatCount: (count: number) => string;
}

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const ENGLISH_PREFIX_SYMBOLS = ['$', '€', '£', '₹', '₪', '₺'];

// Constructing an Intl.NumberFormat is slow on Hermes, and every list row asks for a formatter.
const getNumberFormats = memoize((language: Language) => ({
  whole: new Intl.NumberFormat(language, { maximumFractionDigits: 0 }),
  exact: new Intl.NumberFormat(language, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
  exactUngrouped: new Intl.NumberFormat(language, { minimumFractionDigits: 2, useGrouping: false }),
  shortUngrouped: new Intl.NumberFormat(language, { maximumFractionDigits: 3, useGrouping: false }),
}));

function isWholeAmount(amountMinor: number): boolean {
  return amountMinor % MINOR_PER_UNIT === 0;
}

function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  return (value < 0 ? MINUS_SIGN : '') + formatMagnitude(Math.abs(value));
}

export function createNumberFormatter(language: Language, currency: string): NumberFormatter {
  const { whole, exact, exactUngrouped, shortUngrouped } = getNumberFormats(language);
  const currencySymbol = getCurrencySymbol(currency);
  const isPrefixSymbol = language === 'en' && ENGLISH_PREFIX_SYMBOLS.includes(currencySymbol);

  function formatWithSymbol(amountMinor: number, numberFormat: Intl.NumberFormat): string {
    return formatSigned(amountMinor / MINOR_PER_UNIT, (amount) =>
      isPrefixSymbol
        ? currencySymbol + numberFormat.format(amount)
        : numberFormat.format(amount) + NO_BREAK_SPACE + currencySymbol,
    );
  }

  return {
    currencySymbol,
    formatMoney: (amountMinor) =>
      formatWithSymbol(amountMinor, isWholeAmount(amountMinor) ? whole : exact),
    formatExactMoney: (amountMinor) => formatWithSymbol(amountMinor, exact),
    formatExactAmount: (amountMinor) =>
      formatSigned(amountMinor / MINOR_PER_UNIT, (amount) => exact.format(amount)),
    formatAmountInput: (amountMinor) =>
      (isWholeAmount(amountMinor) ? shortUngrouped : exactUngrouped).format(
        amountMinor / MINOR_PER_UNIT,
      ),
    formatQuantity: (qtyMilli) =>
      formatSigned(qtyMilli / MILLI_PER_UNIT, (quantity) => shortUngrouped.format(quantity)),
    formatPercent: (percentHundredths) => `${shortUngrouped.format(percentHundredths / 100)}%`,
    formatCount: (count) => whole.format(count),
  };
}
