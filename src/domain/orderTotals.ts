import { divideHalfUp } from './decimal';
import { FULL_PERCENT } from './money';
import { MILLI_PER_UNIT } from './quantity';
import type { Discount, LineItem } from './records';

export type PricedLine = Pick<LineItem, 'qtyMilli' | 'unitPriceMinor'>;

export interface OrderTotalsInput extends Discount {
  lineItems: PricedLine[];
}

export interface OrderTotals {
  subtotalMinor: number;
  discountMinor: number;
  totalMinor: number;
  /** Differences of the rounded running subtotal, so they always add up to `subtotalMinor`. */
  lineAmountsMinor: number[];
}

// An "exact" amount is an unrounded product of quantity and price: thousandths of a minor unit.
const EXACT_PER_MINOR = BigInt(MILLI_PER_UNIT);

function calculateExactAmount({ qtyMilli, unitPriceMinor }: PricedLine): bigint {
  return BigInt(qtyMilli) * BigInt(unitPriceMinor);
}

export function calculateLineAmount(line: PricedLine): number {
  return divideHalfUp(calculateExactAmount(line), EXACT_PER_MINOR);
}

/** Returns the total in minor units, rounded once. An amount discount is capped at the subtotal. */
export function applyDiscount(
  exactSubtotal: bigint,
  { discountType, discountValue }: Discount,
): number {
  switch (discountType) {
    case 'none':
      return divideHalfUp(exactSubtotal, EXACT_PER_MINOR);
    case 'amount':
      return Math.max(0, divideHalfUp(exactSubtotal, EXACT_PER_MINOR) - discountValue);
    case 'percent':
      return divideHalfUp(
        exactSubtotal * BigInt(FULL_PERCENT - discountValue),
        EXACT_PER_MINOR * BigInt(FULL_PERCENT),
      );
  }
}

export function calculateOrderTotals({ lineItems, ...discount }: OrderTotalsInput): OrderTotals {
  const lineAmountsMinor: number[] = [];
  let exactSubtotal = 0n;
  let subtotalMinor = 0;
  for (const lineItem of lineItems) {
    exactSubtotal += calculateExactAmount(lineItem);
    const nextSubtotalMinor = divideHalfUp(exactSubtotal, EXACT_PER_MINOR);
    lineAmountsMinor.push(nextSubtotalMinor - subtotalMinor);
    subtotalMinor = nextSubtotalMinor;
  }
  const totalMinor = applyDiscount(exactSubtotal, discount);
  return { subtotalMinor, discountMinor: subtotalMinor - totalMinor, totalMinor, lineAmountsMinor };
}

export function calculateSubtotal(lineItems: PricedLine[]): number {
  return calculateOrderTotals({ lineItems, discountType: 'none', discountValue: 0 }).subtotalMinor;
}
