import { sum } from 'es-toolkit/math/sum';
import fc from 'fast-check';

import { calculateOrderTotals } from '../../src/domain/orderTotals';

const NO_DISCOUNT = { discountType: 'none', discountValue: 0 } as const;

function createLine(qtyMilli: number, unitPriceMinor: number) {
  return { qtyMilli, unitPriceMinor };
}

describe('calculateOrderTotals', () => {
  it('takes 10% off 2000 and 1500', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(1000, 200_000), createLine(1000, 150_000)],
      discountType: 'percent',
      discountValue: 1000,
    });

    expect(totals).toEqual({
      subtotalMinor: 350_000,
      discountMinor: 35_000,
      totalMinor: 315_000,
      lineAmountsMinor: [200_000, 150_000],
    });
  });

  it('leaves nothing after a 100% discount on a fractional subtotal', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(2250, 6422)],
      discountType: 'percent',
      discountValue: 10_000,
    });

    expect(totals.totalMinor).toBe(0);
  });

  it('rounds the total half up and derives the discount from it', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(1000, 10_005)],
      discountType: 'percent',
      discountValue: 1000,
    });

    expect(totals).toMatchObject({ totalMinor: 9005, discountMinor: 1000 });
  });

  it('rounds the subtotal once instead of each line', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(500, 10_001), createLine(500, 10_001)],
      ...NO_DISCOUNT,
    });

    expect(totals).toMatchObject({ totalMinor: 10_001, lineAmountsMinor: [5001, 5000] });
  });

  it('multiplies by a fractional quantity', () => {
    expect(
      calculateOrderTotals({ lineItems: [createLine(500, 120_000)], ...NO_DISCOUNT }).totalMinor,
    ).toBe(60_000);
  });

  it('caps an amount discount at the subtotal', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(1000, 50_000)],
      discountType: 'amount',
      discountValue: 100_000,
    });

    expect(totals).toMatchObject({ discountMinor: 50_000, totalMinor: 0 });
  });

  it('stays exact when an intermediate product passes 2^53', () => {
    const totals = calculateOrderTotals({
      lineItems: [createLine(1000, 99_999_995_000)],
      discountType: 'percent',
      discountValue: 1,
    });

    expect(totals.totalMinor).toBe(99_989_995_001);
  });

  it('returns line amounts that add up to the subtotal', () => {
    const lineArbitrary = fc.record({
      qtyMilli: fc.integer({ min: 1, max: 99_999 }),
      unitPriceMinor: fc.nat(9_999_999),
    });
    fc.assert(
      fc.property(fc.array(lineArbitrary), (lineItems) => {
        const totals = calculateOrderTotals({ lineItems, ...NO_DISCOUNT });
        expect(sum(totals.lineAmountsMinor)).toBe(totals.subtotalMinor);
      }),
      { seed: 1 },
    );
  });
});
