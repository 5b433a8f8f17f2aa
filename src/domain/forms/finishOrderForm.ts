import { boolean, number, object, string, type ObjectSchema } from 'yup';

import { PAYMENT_METHODS, type PaymentMethod } from '../enumerations';
import { createOptionalAmountSchema } from './fields';

export interface FinishOrderOutput {
  /** Null and 0 both mean that the client pays nothing now. */
  amountMinor: number | null;
  isPayingLater: boolean;
  method: PaymentMethod;
  warrantyMonths: number;
}

export interface FinishOrderValues extends Omit<FinishOrderOutput, 'amountMinor'> {
  amountMinor: string;
}

export const finishOrderSchema: ObjectSchema<FinishOrderOutput> = object({
  amountMinor: createOptionalAmountSchema(),
  isPayingLater: boolean().required(),
  method: string().oneOf(PAYMENT_METHODS).required(),
  warrantyMonths: number().required(),
});
