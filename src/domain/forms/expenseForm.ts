import { mixed, object, string, type ObjectSchema } from 'yup';

import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../enumerations';
import { MAX_NOTES_LENGTH } from '../limits';
import type { Expense, Fields } from '../records';
import { createOptionalTextSchema, createPositiveAmountSchema } from './fields';

export interface ExpenseFormValues {
  amountMinor: string;
  category: ExpenseCategory;
  spentAt: string;
  note: string;
  orderId: string | null;
}

export const expenseSchema: ObjectSchema<Fields<Expense>> = object({
  amountMinor: createPositiveAmountSchema(),
  category: mixed<ExpenseCategory>().oneOf(EXPENSE_CATEGORIES).required('required'),
  spentAt: string().required('required'),
  note: createOptionalTextSchema(MAX_NOTES_LENGTH),
  orderId: string().nullable().defined(),
});
