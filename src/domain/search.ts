import { uniq } from 'es-toolkit/array/uniq';

import { getPhoneFragments } from './phone';
import { foldText } from './text';

/** A record matches when its search text contains, for every term, one of the term's spellings. */
export type SearchQuery = string[][];

const MAX_TERM_COUNT = 12;

// Digit groups that start like a phone number (`8 900 123`, `123 45 67`) form one term. Shorter
// groups, such as the house and flat in `14 52`, stay separate words.
const TERM_PATTERN = /(?:\+?\d{1,3}[ (-]+|\()?\d{3}(?:[ ()-]*\d)*(?!\S)|\+\d(?:[ ()-]*\d)*|\S+/g;
// Addresses are often typed with no space after a separator: `ул.Лесная,14`. `1,5` stays whole.
const WORD_SEPARATOR = /(?<=\D)[,.;]|[,.;](?=\D)/;
const SURROUNDING_PUNCTUATION = /^[("«“„]+|[,.;)"»”“]+$/g;
const NUMBER_SIGN = /[#№] ?/g;

function foldSearchText(text: string): string {
  return foldText(text).replace(NUMBER_SIGN, '#');
}

/** A spelling that contains another one, as `+7104` contains `104`, would find nothing more. */
function listSpellings(term: string, defaultCountry: string): string[] {
  const spellings = uniq([term, ...getPhoneFragments(term, defaultCountry)]);
  return spellings.filter(
    (spelling) => !spellings.some((other) => other !== spelling && spelling.includes(other)),
  );
}

export function parseSearchQuery(text: string, defaultCountry: string): SearchQuery {
  const terms = foldSearchText(text).match(TERM_PATTERN) ?? [];
  return terms
    .flatMap((term) => term.split(WORD_SEPARATOR))
    .map((term) => term.replace(SURROUNDING_PUNCTUATION, ''))
    .filter((term) => term !== '')
    .slice(0, MAX_TERM_COUNT)
    .map((term) => listSpellings(term, defaultCountry));
}

/** Line breaks sort before every character of a name, so the result also sorts by the first value. */
export function buildSearchText(values: (string | number | null)[]): string {
  return values
    .filter((value) => value !== null)
    .map((value) => foldSearchText(String(value)))
    .join('\n');
}

/** The in-memory equivalent of the SQL condition `matchesSearchQuery`. */
export function matchesSearchText(searchText: string, query: SearchQuery): boolean {
  return query.every((spellings) => spellings.some((spelling) => searchText.includes(spelling)));
}
