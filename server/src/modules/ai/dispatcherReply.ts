import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { draftSchema, type ChatResponse } from './schemas.js';

const MIN_PHONE_DIGIT_COUNT = 7;
const NATIONAL_NUMBER_DIGIT_COUNT = 10;
const PHONE_SEPARATORS = String.raw`[\s().\p{Dash}]{0,3}`;
const COUNTRY_CODE_OR_TRUNK_PREFIX = String.raw`\+\d{0,3}|[078]`;

/** Models wrap the object in a code fence or in a sentence, even when told not to. */
function parseJsonObject(replyText: string): Record<string, unknown> {
  const json = replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1);
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(json));
  } catch (error) {
    throw new ApiError('ai_failed', 'The dispatcher reply has no JSON object', { cause: error });
  }
}

function findPhoneByDigits(callText: string, digits: string[]): string | null {
  const prefix = `(?:(?:${COUNTRY_CODE_OR_TRUNK_PREFIX})${PHONE_SEPARATORS}|[(])?`;
  const pattern = new RegExp(`(?<!\\d)${prefix}${digits.join(PHONE_SEPARATORS)}(?!\\d)`, 'u');
  return pattern.exec(callText)?.[0] ?? null;
}

/** Returns `phone` as `callText` spells it, or null if the model invented or altered it. */
function findPhoneInText(callText: string, phone: string | null): string | null {
  const digits = phone?.match(/\d/g) ?? [];
  if (digits.length < MIN_PHONE_DIGIT_COUNT) return null;
  // The second search allows for a model that added a country code.
  return (
    findPhoneByDigits(callText, digits) ??
    findPhoneByDigits(callText, digits.slice(-NATIONAL_NUMBER_DIGIT_COUNT))
  );
}

/** The response has no `draft` when `callText` describes no order. */
export function parseDispatcherReply(replyText: string, callText: string): ChatResponse {
  const reply = parseJsonObject(replyText);
  // An invalid field becomes null, so that it does not cost the user the valid ones.
  const fields = draftSchema.parse(
    mapValues(
      draftSchema.shape,
      (fieldSchema, key) => fieldSchema.safeParse(reply[key]).data ?? null,
    ),
  );
  const draft = { ...fields, phone: findPhoneInText(callText, fields.phone) };
  const text = typeof reply.remark === 'string' ? reply.remark.trim() : '';
  return Object.values(draft).some((value) => value !== null) ? { text, draft } : { text };
}
