import { boolean, object, string, type ObjectSchema } from 'yup';

import type { LineItemKind } from '../enumerations';
import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH } from '../limits';
import { parseAmount } from '../money';
import { calculateLineAmount } from '../orderTotals';
import { parseQuantity } from '../quantity';
import type { LineItem } from '../records';
import {
  createOptionalAmountSchema,
  createPositiveQuantitySchema,
  createRequiredAmountSchema,
  createRequiredTextSchema,
} from './fields';

const LINE_ITEM_SOURCES = ['work', 'stockPart', 'freeFormPart'] as const;
type LineItemSource = (typeof LINE_ITEM_SOURCES)[number];

type LineItemFields = Pick<LineItem, 'name' | 'qtyMilli' | 'unitPriceMinor' | 'unitCostMinor'>;

interface LineItemFormOutput extends LineItemFields {
  shouldRecordExpense: boolean;
}

export interface LineItemFormValues extends Record<keyof LineItemFields, string> {
  shouldRecordExpense: boolean;
}

interface NewLineItemOptions {
  source: LineItemSource;
  partId: string | null;
  shouldAddToPriceList: boolean;
}

type NewLineItemFormOutput = LineItemFormOutput & NewLineItemOptions;
export type NewLineItemFormValues = LineItemFormValues & NewLineItemOptions;

export const NEW_LINE_ITEM_VALUES: NewLineItemFormValues = {
  source: 'work',
  partId: null,
  name: '',
  qtyMilli: '1',
  unitPriceMinor: '',
  unitCostMinor: '',
  shouldRecordExpense: true,
  shouldAddToPriceList: false,
};

export const lineItemSchema: ObjectSchema<LineItemFormOutput> = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  qtyMilli: createPositiveQuantitySchema(),
  unitPriceMinor: createRequiredAmountSchema(),
  unitCostMinor: createOptionalAmountSchema(),
  shouldRecordExpense: boolean().required(),
});

export const newLineItemSchema: ObjectSchema<NewLineItemFormOutput> = lineItemSchema.shape({
  source: string().oneOf(LINE_ITEM_SOURCES).required(),
  partId: string()
    .nullable()
    .defined()
    .when('source', { is: 'stockPart', then: (schema) => schema.required('part_required') }),
  shouldAddToPriceList: boolean().required(),
});

export function getLineItemKind(source: LineItemSource): LineItemKind {
  return source === 'work' ? 'work' : 'part';
}

/** Returns quantity × price as typed so far, or null while either is invalid. */
export function previewLineAmount(quantityText: string, priceText: string): number | null {
  const qtyMilli = parseQuantity(quantityText);
  const unitPriceMinor = parseAmount(priceText);
  if (qtyMilli === null || unitPriceMinor === null) return null;
  const amountMinor = calculateLineAmount({ qtyMilli, unitPriceMinor });
  return amountMinor > MAX_AMOUNT_MINOR ? null : amountMinor;
}

/** Returns the stock left once a line item that now uses `usedMilli` has the typed quantity. */
export function previewRemainingStock(
  stockMilli: number,
  usedMilli: number,
  quantityText: string,
): number {
  return stockMilli + usedMilli - (parseQuantity(quantityText) ?? usedMilli);
}
