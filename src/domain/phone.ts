import {
  AsYouType,
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
const MIN_INTERNATIONAL_DIGIT_COUNT = 11;

// Punctuation, typographic dashes, and the direction marks that a copied contact number carries.
const FORMATTING_CHARACTERS = /[\s()./\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212-]/g;

function toCountryCode(country: string): CountryCode | undefined {
  return isSupportedCountry(country) ? country : undefined;
}

/** Returns the digits of `text` with its leading `+`, or null when it contains anything else. */
function stripPhoneFormatting(text: string): string | null {
  const compactText = text.replace(FORMATTING_CHARACTERS, '');
  return /^\+?\d+$/.test(compactText) ? compactText : null;
}

/** Returns an E.164 number, bare digits for a local number, or null when `text` is not a phone. */
export function normalizePhoneNumber(text: string, defaultCountry: string): string | null {
  const compactText = stripPhoneFormatting(text);
  if (compactText === null) return null;
  const digits = compactText.replace('+', '');
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;

  const phoneNumber = parsePhoneNumberFromString(compactText, toCountryCode(defaultCountry));
  if (phoneNumber?.isValid() && phoneNumber.number.slice(1).length <= MAX_DIGIT_COUNT)
    return phoneNumber.number;

  const isForeignNumberWithoutPlus =
    digits.length >= MIN_INTERNATIONAL_DIGIT_COUNT &&
    parsePhoneNumberFromString(`+${digits}`)?.isValid();
  return isForeignNumberWithoutPlus ? `+${digits}` : compactText;
}

/** Returns the first complete number in `text`, as it is written there, or null. */
export function findPhoneText(text: string, defaultCountry: string): string | null {
  const [match] = findPhoneNumbersInText(text, toCountryCode(defaultCountry));
  return match ? text.slice(match.startsAt, match.endsAt) : null;
}

/** Formats a normalized number for display, as in `+7 900 123-45-67`. */
export function formatPhoneNumber(phone: string): string {
  const formatted = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return formatted.replace(/(\d{3}) (\d\d) (\d\d)$/, '$1-$2-$3');
}

/** Returns how a partly typed number may be stored: `8 900` gives `8900` and `+7900`. */
export function getPhoneFragments(text: string, defaultCountry: string): string[] {
  const compactText = stripPhoneFormatting(text);
  if (compactText === null) return [];
  const formatter = new AsYouType(toCountryCode(defaultCountry));
  formatter.input(compactText);
  const internationalPrefix = formatter.getNumberValue();
  return internationalPrefix ? [compactText, internationalPrefix] : [compactText];
}
