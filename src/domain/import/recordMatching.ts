import { uniqBy } from 'es-toolkit/array/uniqBy';

import { buildSearchText } from '../search';
import { foldText } from '../text';
import type { ImportedRecord, ImportKind } from './importedRecords';

interface MatchRule<Entity> {
  /** Records with equal keys are the same record. */
  getKey: (record: Entity) => string;
  /** Recognises a renamed record, but only when no other record has this identifier. */
  getIdentifier: (record: Entity) => string | null;
  /** Two identical rows of stock may be two batches; two identical clients are one. */
  keepsIdenticalRows: boolean;
}

const MATCH_RULES: { [Kind in ImportKind]: MatchRule<ImportedRecord<Kind>> } = {
  parts: {
    getKey: ({ name, sku }) => buildSearchText([name, sku]),
    // An SKU with no digit may be a placeholder such as `-` or `n/a`.
    getIdentifier: ({ sku }) => (sku !== null && /\d/.test(sku) ? foldText(sku) : null),
    keepsIdenticalRows: true,
  },
  clients: {
    getKey: ({ name, phone }) => buildSearchText([name, phone]),
    getIdentifier: ({ phone }) => phone,
    keepsIdenticalRows: false,
  },
  priceList: {
    getKey: ({ name, category }) => buildSearchText([name, category]),
    getIdentifier: () => null,
    keepsIdenticalRows: false,
  },
};

function countValues<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/**
 * Returns the `records` that are not among `storedRecords`. A stored record matches one row at
 * most, so rows that share a name or an SKU are all imported, and imported only once.
 */
export function selectNewRecords<Kind extends ImportKind>(
  kind: Kind,
  records: ImportedRecord<Kind>[],
  storedRecords: ImportedRecord<Kind>[],
): ImportedRecord<Kind>[] {
  const { getKey, getIdentifier, keepsIdenticalRows }: MatchRule<ImportedRecord<Kind>> =
    MATCH_RULES[kind];
  const candidates = keepsIdenticalRows
    ? records
    : uniqBy(records, (record) => JSON.stringify(record));
  const unmatchedKeyCounts = countValues(storedRecords.map(getKey));
  const storedIdentifierCounts = countValues(storedRecords.map(getIdentifier));
  const identifierCounts = countValues(candidates.map(getIdentifier));

  function matchesByIdentifier(record: ImportedRecord<Kind>): boolean {
    const identifier = getIdentifier(record);
    return (
      identifier !== null &&
      identifierCounts.get(identifier) === 1 &&
      storedIdentifierCounts.get(identifier) === 1
    );
  }

  const newRecords: ImportedRecord<Kind>[] = [];
  for (const record of candidates) {
    const key = getKey(record);
    const unmatchedCount = unmatchedKeyCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedKeyCounts.set(key, unmatchedCount - 1);
    else if (!matchesByIdentifier(record)) newRecords.push(record);
  }
  return newRecords;
}
