/** The supported currencies, all with two decimals, and the default country of each. */
export const COUNTRY_BY_CURRENCY = {
  RUB: 'RU',
  USD: 'US',
  EUR: 'DE',
  GBP: 'GB',
  KZT: 'KZ',
  BYN: 'BY',
  UAH: 'UA',
  UZS: 'UZ',
  KGS: 'KG',
  AMD: 'AM',
  GEL: 'GE',
  AZN: 'AZ',
  MDL: 'MD',
  TJS: 'TJ',
  PLN: 'PL',
  CZK: 'CZ',
  TRY: 'TR',
  ILS: 'IL',
  AED: 'AE',
  INR: 'IN',
  CAD: 'CA',
  AUD: 'AU',
} as const;

export type Currency = keyof typeof COUNTRY_BY_CURRENCY;

// Object.keys widens the key type to string.
export const CURRENCIES = Object.keys(COUNTRY_BY_CURRENCY) as Currency[];
