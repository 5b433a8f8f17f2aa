import { boolean, number, object, string, type ObjectSchema } from 'yup';

import { PAYMENT_METHODS, type PaymentMethod } from '../enumerations';
import { createOptionalAmountSchema } from './fields';

export interface FinishJobOutput {
  /** Null and 0 both mean that the client pays nothing now. */
  amountMinor: number | null;
  isPayingLater: boolean;
  method: PaymentMethod;
  warrantyMonths: number;
}

export interface FinishJobValues extends Omit<FinishJobOutput, 'amountMinor'> {
  amountMinor: string;
}

export const finishJobSchema: ObjectSchema<FinishJobOutput> = object({
  amountMinor: createOptionalAmountSchema(),
  isPayingLater: boolean().required(),
  method: string().oneOf(PAYMENT_METHODS).required(),
  warrantyMonths: number().required(),
});
