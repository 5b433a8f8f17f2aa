import { formatPhoneNumber, normalizePhoneNumber } from '../../src/domain/phone';

describe('normalizePhoneNumber', () => {
  it.each([
    '8 (900) 123-45-67',
    '79001234567',
    '9001234567',
    '+7 900 123 45 67',
    '\u202A+7 900 123\u201145\u201167\u202C',
  ])('normalizes %p', (text) => {
    expect(normalizePhoneNumber(text, 'RU')).toBe('+79001234567');
  });

  it('keeps the country of an international number', () => {
    expect(normalizePhoneNumber('+84 912 345 678', 'RU')).toBe('+84912345678');
  });

  it('recognizes a foreign number typed without the plus', () => {
    expect(normalizePhoneNumber('375 29 123-45-67', 'RU')).toBe('+375291234567');
  });

  it('uses the default country', () => {
    expect(normalizePhoneNumber('(202) 555-0123', 'US')).toBe('+12025550123');
  });

  it('keeps a local number as bare digits', () => {
    expect(normalizePhoneNumber('123-45-67', 'RU')).toBe('1234567');
  });

  it.each(['', '123456', '1234567890123456', 'call 9001234567'])('refuses %p', (text) => {
    expect(normalizePhoneNumber(text, 'RU')).toBeNull();
  });
});

describe('formatPhoneNumber', () => {
  it.each([
    ['+79001234567', '+7 900 123-45-67'],
    ['+12025550123', '+1 202 555 0123'],
    ['1234567', '1234567'],
  ])('formats %p as %p', (phone, expected) => {
    expect(formatPhoneNumber(phone)).toBe(expected);
  });
});
