import { boolean, object, string, type NumberSchema, type ObjectSchema } from 'yup';

import { MAX_NAME_LENGTH } from '../limits';
import type { Fields, Part } from '../records';
import {
  createOptionalAmountSchema,
  createOptionalQuantitySchema,
  createOptionalTextSchema,
  createPositiveQuantitySchema,
  createRequiredAmountSchema,
  createRequiredTextSchema,
} from './fields';

interface PartFormOutput extends Fields<Part> {
  openingStockMilli: number;
}

export type PartFormValues = Record<keyof PartFormOutput, string>;

function castBlankToZero(schema: NumberSchema<number | null>): NumberSchema<number> {
  return schema.transform((value: number | null) => value ?? 0).required();
}

export const partSchema: ObjectSchema<PartFormOutput> = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  sku: createOptionalTextSchema(MAX_NAME_LENGTH),
  category: createOptionalTextSchema(MAX_NAME_LENGTH),
  purchasePriceMinor: castBlankToZero(createOptionalAmountSchema()),
  salePriceMinor: castBlankToZero(createOptionalAmountSchema()),
  openingStockMilli: castBlankToZero(createOptionalQuantitySchema()),
  minStockMilli: castBlankToZero(createOptionalQuantitySchema()),
});

export const stockReceiptSchema = object({
  partId: string().required('part_required'),
  qtyMilli: createPositiveQuantitySchema(),
  purchasePriceMinor: createRequiredAmountSchema(),
  shouldRecordExpense: boolean().required(),
});

export const recountSchema = object({
  countedMilli: createOptionalQuantitySchema().required('required'),
});
