import { TextDecoder as StandardTextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// chardet ranks Latin encodings first for any text with English headers, so they are not among these.
const DETECTED_ENCODINGS = ['UTF-8', 'windows-1251', 'UTF-16LE', 'UTF-16BE', 'KOI8-R'];
const LATIN_ENCODING = 'windows-1252';
const SAMPLE_BYTE_COUNT = 32 * 1024;

/** The encodings that the user can choose, by their WHATWG names. */
export const TEXT_ENCODINGS = [
  ...DETECTED_ENCODINGS,
  LATIN_ENCODING,
  'windows-1250',
  'IBM866',
  'x-mac-cyrillic',
];

export function detectEncoding(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  return matches.find(({ name }) => DETECTED_ENCODINGS.includes(name))?.name ?? LATIN_ENCODING;
}

/** The device's own `TextDecoder` supports only UTF-8. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  return new StandardTextDecoder(encoding).decode(bytes);
}
