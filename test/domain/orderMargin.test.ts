import { calculateOrderMargin } from '../../src/domain/orderMargin';

const STOCK_LINE = { partId: 'part-1', qtyMilli: 2000, unitCostMinor: 40_000 };
const FREE_FORM_LINE = { partId: null, qtyMilli: 1000, unitCostMinor: 60_000 };
const REFUND = { waivedMinor: 100_000 };

function calculateMargin(input: Partial<Parameters<typeof calculateOrderMargin>[0]>) {
  return calculateOrderMargin({
    totalMinor: 300_000,
    paidMinor: 300_000,
    lineItems: [],
    payments: [],
    expenses: [],
    ...input,
  }).marginMinor;
}

describe('calculateOrderMargin', () => {
  it('subtracts the cost of stock and free-form parts', () => {
    expect(calculateMargin({ lineItems: [STOCK_LINE, FREE_FORM_LINE] })).toBe(160_000);
  });

  it('counts a free-form part once when its cost is also an expense', () => {
    expect(
      calculateMargin({
        lineItems: [FREE_FORM_LINE],
        expenses: [{ category: 'parts', amountMinor: 60_000 }],
      }),
    ).toBe(240_000);
  });

  it.each(['parts', 'fuel'] as const)('subtracts a linked %s expense', (category) => {
    expect(calculateMargin({ expenses: [{ category, amountMinor: 50_000 }] })).toBe(250_000);
  });

  it('subtracts the waived part of a refund', () => {
    expect(calculateMargin({ paidMinor: 200_000, payments: [REFUND] })).toBe(200_000);
  });

  it('does not subtract a refund again after its line item is removed', () => {
    const input = { totalMinor: 200_000, paidMinor: 200_000, payments: [REFUND] };

    expect(calculateMargin(input)).toBe(200_000);
  });
});
