// Cyrillic look-alikes, then the letters that stand for F, D and L on a Russian keyboard.
const CYRILLIC_CHARACTERS = 'АВСЕЁНКМОРТХУІЗЬФДЛ';
const LATIN_CHARACTERS = 'ABCEEHKMOPTXYI3BFDL';

const CYRILLIC_PATTERN = new RegExp(`[${CYRILLIC_CHARACTERS}]`, 'g');
const SEPARATORS = /[^A-ZА-Я\d]/g;
const ERROR_WORDS = /^\s*(?:(?:ERROR|ERR?|CODE|КОД|ОШИБК[АИ])[\s:.-]+)+/;
const LEADING_ZEROS = /(^|\D)0+(?=\d)/g;

/** Returns a model number or a code in Latin capitals, without separators. */
export function normalizeIdentifier(text: string): string {
  return text
    .toUpperCase()
    .replace(CYRILLIC_PATTERN, (character) =>
      LATIN_CHARACTERS.charAt(CYRILLIC_CHARACTERS.indexOf(character)),
    )
    .replace(SEPARATORS, '');
}

/** Returns the same text for each spelling of one code: `F05`, `f-5`, `FO5`, `error F05`. */
export function normalizeErrorCode(text: string): string {
  return normalizeIdentifier(text.toUpperCase().replace(ERROR_WORDS, ''))
    .replaceAll('O', '0')
    .replace(LEADING_ZEROS, '$1');
}
