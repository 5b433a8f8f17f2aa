import type { Order } from './records';

// No 0, O, 1 or I: the number may be read out from a certificate.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CHARACTER_COUNT = 4;

/** Derives a number such as `T-7K2Q` from the leading bytes of `randomUuid`. */
export function createTemporaryNumber(randomUuid: string): string {
  const characters = Array.from({ length: CHARACTER_COUNT }, (_, index) => {
    const byte = parseInt(randomUuid.slice(2 * index, 2 * index + 2), 16);
    return ALPHABET.charAt(byte % ALPHABET.length);
  });
  return `T-${characters.join('')}`;
}

export type OrderNumbers = Pick<Order, 'number' | 'temporaryNumber'>;

/** Returns the number without a sign: `142`, or `T-7K2Q` before the first sync. */
export function getOrderNumberText({ number, temporaryNumber }: OrderNumbers): string {
  return String(number ?? temporaryNumber ?? '');
}
