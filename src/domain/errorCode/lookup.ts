import type { ApplianceCategory } from '../enumerations';
import { normalizeBrand } from './brand';
import type { FaultType } from './faultType';
import { normalizeErrorCode } from './normalization';
import { ERROR_CODE_TABLE, type ErrorCodeList } from './table';

/** `brand` and `code` are as the user typed them. */
export interface ErrorCodeQuery {
  category: ApplianceCategory;
  brand: string;
  code: string;
}

export interface ErrorCodeEntry {
  code: string;
  faultType: FaultType;
}

export interface ErrorCodeResult {
  list: ErrorCodeList;
  /** False for suggestions: codes with the same number and another letter. */
  isExact: boolean;
  entries: ErrorCodeEntry[];
}

function findList({ category, brand }: ErrorCodeQuery): ErrorCodeList | undefined {
  const listBrand = normalizeBrand(brand);
  // Manufacturers publish one list for built-in ovens and for stoves.
  const listCategory = category === 'stove' ? 'oven' : category;
  return ERROR_CODE_TABLE.find(
    (list) => list.brand === listBrand && list.category === listCategory,
  );
}

export function listEntries({ faults }: ErrorCodeList): ErrorCodeEntry[] {
  return faults.flatMap(([faultType, ...codes]) => codes.map((code) => ({ code, faultType })));
}

/** A seven-segment display draws I as 1 and S as 5. */
function toDisplayedForm(code: string): string {
  return normalizeErrorCode(code).replaceAll('I', '1').replaceAll('S', '5');
}

function differsOnlyByLetter(firstCode: string, secondCode: string): boolean {
  return [/^[A-Z]?([1-9]\d*)$/, /^([1-9]\d*)[A-Z]?$/].some((pattern) => {
    const firstNumber = pattern.exec(normalizeErrorCode(firstCode))?.[1];
    const secondNumber = pattern.exec(normalizeErrorCode(secondCode))?.[1];
    return firstNumber !== undefined && firstNumber === secondNumber;
  });
}

/** Returns null when the table has neither the code nor a similar one for that appliance. */
export function lookUpErrorCode(query: ErrorCodeQuery): ErrorCodeResult | null {
  const list = findList(query);
  if (!list) return null;
  const entries = listEntries(list);

  const matches = entries.filter(
    ({ code }) => toDisplayedForm(code) === toDisplayedForm(query.code),
  );
  if (matches.length > 0) return { list, isExact: true, entries: matches };

  const suggestions = entries.filter(({ code }) => differsOnlyByLetter(code, query.code));
  return suggestions.length > 0 ? { list, isExact: false, entries: suggestions } : null;
}
