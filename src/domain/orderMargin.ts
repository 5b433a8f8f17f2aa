import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';

import { calculateAppliedWaiver } from './balance';
import { calculateSubtotal } from './orderTotals';
import type { Expense, LineItem, Payment } from './records';

type CostedLine = Pick<LineItem, 'partId' | 'qtyMilli' | 'unitCostMinor'>;

interface OrderMarginInput {
  totalMinor: number;
  /** Payments minus refunds. */
  paidMinor: number;
  lineItems: CostedLine[];
  payments: Pick<Payment, 'waivedMinor'>[];
  /** The expenses linked to the order. */
  expenses: Pick<Expense, 'category' | 'amountMinor'>[];
}

export interface OrderMargin {
  waivedMinor: number;
  partsCostMinor: number;
  otherExpensesMinor: number;
  marginMinor: number;
}

function calculateCost(lineItems: CostedLine[]): number {
  return calculateSubtotal(
    lineItems.map(({ qtyMilli, unitCostMinor }) => ({
      qtyMilli,
      unitPriceMinor: unitCostMinor ?? 0,
    })),
  );
}

export function calculateOrderMargin({
  totalMinor,
  paidMinor,
  lineItems,
  payments,
  expenses,
}: OrderMarginInput): OrderMargin {
  const [stockLines, freeFormLines] = partition(lineItems, ({ partId }) => partId !== null);
  const [partsExpenses, otherExpenses] = partition(
    expenses,
    ({ category }) => category === 'parts',
  );

  // A free-form part's cost and a linked `parts` expense describe the same purchase, and either
  // may be missing, so the larger sum counts, once.
  const freeFormCostMinor = Math.max(
    calculateCost(freeFormLines),
    sumBy(partsExpenses, (expense) => expense.amountMinor),
  );
  const partsCostMinor = calculateCost(stockLines) + freeFormCostMinor;
  const otherExpensesMinor = sumBy(otherExpenses, (expense) => expense.amountMinor);
  const waivedMinor = calculateAppliedWaiver({
    totalMinor,
    paidMinor,
    waivedMinor: sumBy(payments, (payment) => payment.waivedMinor),
  });

  return {
    waivedMinor,
    partsCostMinor,
    otherExpensesMinor,
    marginMinor: totalMinor - waivedMinor - partsCostMinor - otherExpensesMinor,
  };
}
