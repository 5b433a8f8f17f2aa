import { z } from 'zod';
import { ApiError } from './errors.js';

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTES_LENGTH = 5000;

const MAX_REPORTED_ISSUES = 5;
const MIN_DATE = '1900-01-01';
const MAX_INSTANT = '9999-12-31T23:59:59.999Z';
const MIN_TIME_MS = Date.parse(MIN_DATE);
const MAX_TIME_MS = Date.parse(MAX_INSTANT);

// PostgreSQL stores neither NUL nor a lone surrogate. With the u flag, pairs do not match.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1);
}

// PostgreSQL returns UUIDs in lowercase, and ids are also compared in memory.
export const idSchema = z.guid().toLowerCase().meta({ id: 'Id' });

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `must not be before ${MIN_DATE}`);

function isInstantInRange(instant: string): boolean {
  const timeMs = Date.parse(instant);
  return timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS;
}

/** Converts to UTC with three fraction digits, so that instants can be compared as strings. */
function normalizeInstant(instant: string): string {
  return /\.\d{3}Z$/.test(instant) ? instant : new Date(instant).toISOString();
}

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInstantInRange, `must be from ${MIN_DATE} to ${MAX_INSTANT}`)
  .overwrite(normalizeInstant)
  .meta({ id: 'Instant' });

export const languageSchema = z.enum(['en', 'ru']).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;

export function createValidationError(error: z.ZodError): ApiError {
  const descriptions = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`);
  return new ApiError('validation_failed', descriptions.join('; '));
}

/** Returns the parsed input, or throws `validation_failed` with the paths of the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
