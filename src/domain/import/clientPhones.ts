import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { normalizePhoneNumber } from '../phone';

export interface ClientPhones {
  phone: string | null;
  altPhone: string | null;
  /** Further numbers, and the texts that are not numbers. */
  remainingTexts: string[];
}

/** A client has two numbers: the first two valid ones of `phoneTexts`. */
export function selectClientPhones(phoneTexts: string[], country: string): ClientPhones {
  const phones = phoneTexts.map((text) => normalizePhoneNumber(text, country));
  const invalidTexts = phoneTexts.filter((_, index) => phones[index] === null);
  const [phone = null, altPhone = null, ...otherPhones] = uniq(compact(phones));
  return { phone, altPhone, remainingTexts: [...otherPhones, ...invalidTexts] };
}
