import { createFormatter } from '../../src/i18n/formatter';
import { createI18n } from '../../src/i18n/i18n';

function createTestFormatter(language: 'en' | 'ru', currency = 'RUB') {
  return createFormatter({ t: createI18n(language).t, language, currency });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 26, 12) }));
afterEach(() => jest.useRealTimers());

describe('formatter', () => {
  it.each([
    ['en', 'RUB', 315_000, '3,150\u00A0₽'],
    ['ru', 'RUB', 315_050, '3\u00A0150,50\u00A0₽'],
    ['en', 'USD', -1999, '−$19.99'],
    ['en', 'UZS', 100, '1\u00A0UZS'],
  ] as const)('formats money in %s and %s', (language, currency, amountMinor, expected) => {
    expect(createTestFormatter(language, currency).formatMoney(amountMinor)).toBe(expected);
  });

  it.each([
    ['2027-01-26', 'Today'],
    ['2027-01-27', 'Tomorrow'],
    ['2027-01-29', 'Fri, 29 Jan'],
    ['2026-09-03', 'Thu, 3 Sep 2026'],
  ])('formats %s as %p', (date, expected) => {
    expect(createTestFormatter('en').formatRelativeDate(date)).toBe(expected);
  });

  it('declines the month of a period in Russian', () => {
    expect(
      createTestFormatter('ru').formatPeriod({ firstDate: '2027-01-01', lastDate: '2027-01-31' }),
    ).toBe('1–31 января');
  });

  it('shows the temporary number until the server assigns one', () => {
    expect(
      createTestFormatter('en').formatOrderNumber({ number: null, temporaryNumber: 'T-7K2Q' }),
    ).toBe('T-7K2Q');
  });
});
