export type DecimalError =
  'number_invalid' | 'number_ambiguous' | 'number_too_precise' | 'number_too_large';

export type DecimalResult = { value: number; error: null } | { value: null; error: DecimalError };

export interface DecimalFormat {
  /** The value is stored as an integer of 10^-fractionDigits units. */
  fractionDigits: number;
  maxValue: number;
  /** Matches text whose separator could be either a group or a decimal separator. */
  ambiguousPattern: RegExp;
}

/** One separator followed by exactly three digits, as in `1,500`. */
export const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Each pattern captures the integer part and the fraction.
const NUMBER_PATTERNS = [
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 1500.50 or 1500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,500.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.500,50
];

/** Parses a non-negative number, typed with a comma or a point and any spaces, to an integer. */
export function parseDecimal(text: string, format: DecimalFormat): DecimalResult {
  const compactText = text.replace(/\s/g, '');
  if (format.ambiguousPattern.test(compactText)) return { value: null, error: 'number_ambiguous' };

  const match = NUMBER_PATTERNS.find((pattern) => pattern.test(compactText))?.exec(compactText);
  if (!match) return { value: null, error: 'number_invalid' };

  const [, integerPart = '', fractionPart = ''] = match;
  const fraction = fractionPart.replace(/0+$/, '');
  if (fraction.length > format.fractionDigits) return { value: null, error: 'number_too_precise' };

  const value = Number(
    integerPart.replace(/\D/g, '') + fraction.padEnd(format.fractionDigits, '0'),
  );
  if (value > format.maxValue) return { value: null, error: 'number_too_large' };
  return { value, error: null };
}

/** Divides two non-negative integers and rounds half up. */
export function divideHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}
