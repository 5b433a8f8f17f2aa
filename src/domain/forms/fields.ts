import { number, string, type NumberSchema, type StringSchema } from 'yup';

import type { DecimalResult } from '../decimal';
import { parseAmountWithError, parsePercentWithError } from '../money';
import { normalizePhoneNumber } from '../phone';
import { parseQuantityWithError } from '../quantity';
import { removeUnstorableCharacters } from '../text';

// Each schema validates the text of one input and casts it to the stored value. A message is a key
// of the `validation` catalogue; `useForm` translates it.

function cleanText(text: string | null): string | null {
  return removeUnstorableCharacters(text ?? '').trim() || null;
}

/** Casts blank text to null. */
export function createOptionalTextSchema(maxLength: number): StringSchema<string | null> {
  return string().transform(cleanText).nullable().defined().max(maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number): StringSchema<string> {
  return createOptionalTextSchema(maxLength).required('required');
}

/** Casts to the normalized number, and blank text to null. */
export function createOptionalPhoneSchema(defaultCountry: string): StringSchema<string | null> {
  return string()
    .transform(cleanText)
    .transform((text: string | null) => normalizePhoneNumber(text ?? '', defaultCountry) ?? text)
    .nullable()
    .defined()
    .test(
      'phone',
      'phone_invalid',
      (text) => text === null || normalizePhoneNumber(text, defaultCountry) !== null,
    );
}

export function createRequiredPhoneSchema(defaultCountry: string): StringSchema<string> {
  return createOptionalPhoneSchema(defaultCountry).required('required');
}

function createDecimalSchema(
  parseText: (text: string) => DecimalResult,
): NumberSchema<number | null> {
  return number()
    .transform((_, text: string) => (text.trim() === '' ? null : (parseText(text).value ?? NaN)))
    .typeError(({ originalValue }) => parseText(String(originalValue)).error)
    .nullable()
    .defined();
}

/** Casts to minor units, and blank text to null. */
export function createOptionalAmountSchema(): NumberSchema<number | null> {
  return createDecimalSchema(parseAmountWithError);
}

export function createRequiredAmountSchema(): NumberSchema<number> {
  return createOptionalAmountSchema().required('required');
}

export function createPositiveAmountSchema(): NumberSchema<number> {
  return createRequiredAmountSchema().positive('number_not_positive');
}

/** Casts to thousandths, and blank text to null. Zero is valid. */
export function createOptionalQuantitySchema(): NumberSchema<number | null> {
  return createDecimalSchema(parseQuantityWithError);
}

export function createPositiveQuantitySchema(): NumberSchema<number> {
  return createOptionalQuantitySchema().required('required').positive('number_not_positive');
}

/** Casts 0 to 100 to hundredths of a percent. */
export function createPercentSchema(): NumberSchema<number> {
  return createDecimalSchema(parsePercentWithError)
    .typeError('percent_invalid')
    .required('required');
}
