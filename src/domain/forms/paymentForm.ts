import { getDate } from 'date-fns/getDate';
import { getMonth } from 'date-fns/getMonth';
import { getYear } from 'date-fns/getYear';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { object, string, type ObjectSchema } from 'yup';

import { toCalendarDate } from '../dates';
import { PAYMENT_KINDS, PAYMENT_METHODS, type PaymentKind } from '../enumerations';
import type { Payment } from '../records';
import { createPositiveAmountSchema } from './fields';

export interface PaymentFormOutput extends Pick<Payment, 'kind' | 'amountMinor' | 'method'> {
  /** A calendar date. */
  paidDate: string;
}

export interface PaymentFormValues extends Omit<PaymentFormOutput, 'amountMinor'> {
  amountMinor: string;
}

export function createPaymentSchema(refundableMinor: number): ObjectSchema<PaymentFormOutput> {
  return object({
    kind: string().oneOf(PAYMENT_KINDS).required(),
    amountMinor: createPositiveAmountSchema().when('kind', {
      is: 'refund',
      then: (schema) => schema.max(refundableMinor, 'refund_exceeds_paid'),
    }),
    method: string().oneOf(PAYMENT_METHODS).required(),
    paidDate: string().required(),
  });
}

/** Returns the amount of `kind` that brings the balance to zero, or null when there is none. */
export function getSettlementAmount(kind: PaymentKind, balanceMinor: number): number | null {
  const amountMinor = kind === 'payment' ? balanceMinor : -balanceMinor;
  return amountMinor > 0 ? amountMinor : null;
}

/** Returns the largest valid refund. `editedPayment` is already included in `paidMinor`. */
export function getRefundableAmount(
  paidMinor: number,
  editedPayment?: Pick<Payment, 'kind' | 'amountMinor'>,
): number {
  const editedRefundMinor = editedPayment?.kind === 'refund' ? editedPayment.amountMinor : 0;
  return Math.max(0, paidMinor) + editedRefundMinor;
}

/** Returns the instant on the calendar date `paidDate` that has the time of day of `paidAt`. */
export function applyPaidDate(paidAt: string, paidDate: string): string {
  if (toCalendarDate(paidAt) === paidDate) return paidAt;
  const day = parseISO(paidDate);
  return set(paidAt, {
    year: getYear(day),
    month: getMonth(day),
    date: getDate(day),
  }).toISOString();
}
