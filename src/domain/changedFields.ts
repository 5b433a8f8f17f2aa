import { pickBy } from 'es-toolkit/object/pickBy';

// Sync merges field by field, so fields that form one value have to be written together.
const FIELD_GROUPS: PropertyKey[][] = [
  ['visitStart', 'visitEnd'],
  ['discountType', 'discountValue'],
  ['status', 'statusChangedAt'],
  ['warrantyMonths', 'warrantyUntil'],
  ['amountMinor', 'waivedMinor'],
];

/** Returns the fields of `edited` that differ from `original`, each with the rest of its group. */
export function getChangedFields<Values extends object>(
  original: Values,
  edited: Partial<Values>,
): Partial<Values> {
  const changes = pickBy(
    edited,
    (value, key) => value !== undefined && value !== Reflect.get(original, key),
  );
  const groupedKeys = FIELD_GROUPS.filter((group) => group.some((key) => key in changes)).flat();
  return pickBy(
    { ...original, ...changes },
    (_, key) => key in changes || groupedKeys.includes(key),
  );
}
