// With the `u` flag the range matches only lone surrogates. PostgreSQL rejects those and NUL.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns the form of `text` that search, sorting and matching compare. */
export function foldText(text: string): string {
  return text.normalize('NFC').toLowerCase().replaceAll('ё', 'е').replace(/\s+/g, ' ').trim();
}

/** Joins the non-empty `segments` with `separator`. */
export function joinText(
  segments: (string | null | undefined | false)[],
  separator: string,
): string {
  return segments.filter(Boolean).join(separator);
}
