import { boolean, object, string, type ObjectSchema } from 'yup';

import { PAYMENT_METHODS, type PaymentMethod } from '../enumerations';
import { MAX_NAME_LENGTH } from '../limits';
import type { Order } from '../records';
import { createOptionalTextSchema, createRequiredAmountSchema } from './fields';

interface DiagnosticFeeFormOutput {
  feeMinor: number;
  isPaid: boolean;
  method: PaymentMethod;
}

export const neededPartSchema: ObjectSchema<Pick<Order, 'neededPart'>> = object({
  neededPart: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const diagnosticFeeSchema: ObjectSchema<DiagnosticFeeFormOutput> = object({
  feeMinor: createRequiredAmountSchema(),
  isPaid: boolean().required(),
  method: string().oneOf(PAYMENT_METHODS).required(),
});
