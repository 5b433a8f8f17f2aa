import { object, string, type ObjectSchema } from 'yup';

import type { Discount } from '../records';
import { createPercentSchema, createRequiredAmountSchema } from './fields';

export const EDITABLE_DISCOUNT_TYPES = ['percent', 'amount'] as const;

export const NO_DISCOUNT: Discount = { discountType: 'none', discountValue: 0 };

export interface DiscountFormValues {
  discountType: (typeof EDITABLE_DISCOUNT_TYPES)[number];
  discountValue: string;
}

export function createDiscountSchema(subtotalMinor: number): ObjectSchema<Discount> {
  return object({
    discountType: string().oneOf(EDITABLE_DISCOUNT_TYPES).required(),
    discountValue: createRequiredAmountSchema()
      .max(subtotalMinor, 'discount_exceeds_subtotal')
      .when('discountType', { is: 'percent', then: createPercentSchema }),
  });
}
