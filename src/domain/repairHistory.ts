import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { LineItemKind } from './enumerations';
import { normalizeErrorCode, normalizeIdentifier } from './errorCode/normalization';
import type { Appliance, LineItem, Order } from './records';
import { foldText } from './text';

const MAX_REPAIR_COUNT = 50;
const MAX_FIX_COUNT = 3;

export type RepairTraits = Pick<Order, 'errorCode'> & Pick<Appliance, 'model'>;

export interface RepairCandidate extends RepairTraits {
  orderId: string;
}

export interface SimilarRepair {
  orderId: string;
  hasSameCode: boolean;
}

export interface UsedItem extends Pick<LineItem, 'orderId' | 'kind' | 'partId' | 'name'> {
  /** Null for work, and for a part that is not in the parts list. */
  stockMilli: number | null;
}

/** Work or a part that similar repairs used. */
export interface CommonFix extends Pick<UsedItem, 'partId' | 'name' | 'stockMilli'> {
  repairCount: number;
  sameCodeRepairCount: number;
}

function createMatcher(
  expectedText: string | null,
  normalize: (text: string) => string,
): (text: string | null) => boolean {
  const expected = normalize(expectedText ?? '');
  return (text) => expected !== '' && text !== null && normalize(text) === expected;
}

/** Returns the candidates with the same code, then those with only the same model, each in their order. */
export function selectSimilarRepairs(
  candidates: RepairCandidate[],
  { errorCode, model }: RepairTraits,
): SimilarRepair[] {
  const isSameCode = createMatcher(errorCode, normalizeErrorCode);
  const isSameModel = createMatcher(model, normalizeIdentifier);
  const repairs = candidates
    .filter((candidate) => isSameCode(candidate.errorCode) || isSameModel(candidate.model))
    .map((candidate) => ({
      orderId: candidate.orderId,
      hasSameCode: isSameCode(candidate.errorCode),
    }));
  return orderBy(repairs, ['hasSameCode'], ['desc']).slice(0, MAX_REPAIR_COUNT);
}

function getFixKey(item: UsedItem): string {
  return item.partId ?? foldText(item.name);
}

/** The same code says more about the fault than the same model does, so it ranks first. */
export function rankCommonFixes(
  repairs: SimilarRepair[],
  usedItems: UsedItem[],
  kind: LineItemKind,
): CommonFix[] {
  const items = usedItems
    .filter((item) => item.kind === kind)
    .map((item) => ({ ...item, key: getFixKey(item) }));
  const fixes = uniqBy(items, (item) => item.key).map(({ key, partId, name, stockMilli }) => {
    const orderIds = items.filter((item) => item.key === key).map((item) => item.orderId);
    const fixedRepairs = repairs.filter((repair) => orderIds.includes(repair.orderId));
    return {
      partId,
      name,
      stockMilli,
      repairCount: fixedRepairs.length,
      sameCodeRepairCount: fixedRepairs.filter((repair) => repair.hasSameCode).length,
    };
  });
  return orderBy(fixes, ['sameCodeRepairCount', 'repairCount'], ['desc', 'desc']).slice(
    0,
    MAX_FIX_COUNT,
  );
}
