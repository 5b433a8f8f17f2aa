/** Every currency has two decimals. */
export const CURRENCIES = [
  'RUB',
  'USD',
  'EUR',
  'GBP',
  'KZT',
  'BYN',
  'UAH',
  'UZS',
  'KGS',
  'AMD',
  'GEL',
  'AZN',
  'MDL',
  'TJS',
  'PLN',
  'CZK',
  'TRY',
  'ILS',
  'AED',
  'INR',
  'CAD',
  'AUD',
] as const;
export type Currency = (typeof CURRENCIES)[number];

export const DEFAULT_CURRENCY: Currency = 'RUB';

const SYMBOLS: Record<string, string> = {
  RUB: '₽',
  USD: '$',
  EUR: '€',
  GBP: '£',
  KZT: '₸',
  BYN: 'Br',
  UAH: '₴',
  AMD: '֏',
  GEL: '₾',
  AZN: '₼',
  PLN: 'zł',
  CZK: 'Kč',
  TRY: '₺',
  ILS: '₪',
  INR: '₹',
  CAD: '$',
  AUD: '$',
};

/** A currency with no symbol is written as its code. */
export function getCurrencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}
