import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { insertRecord, updateRecord } from '../../database/recordWrites';
import { getChangedFields } from '../../domain/changedFields';
import { toCalendarDate } from '../../domain/dates';
import { expenseSchema, type ExpenseFormValues } from '../../domain/forms/expenseForm';
import type { Expense } from '../../domain/records';
import { useForm } from '../useForm';
import { useFormat } from '../useFormat';

export interface ExpenseFormOptions {
  /** The expense to edit. Without it the form creates one. */
  expense?: Expense;
  /** The order to which a new expense is linked. */
  orderId?: string;
  onClose: () => void;
}

export function useExpenseForm({
  expense,
  orderId,
  onClose,
}: ExpenseFormOptions): FormikContextType<ExpenseFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { showToast } = useToast();
  const { formatAmountInput } = useFormat();
  const [initialValues] = useState<ExpenseFormValues>(() => ({
    amountMinor: expense ? formatAmountInput(expense.amountMinor) : '',
    category: expense?.category ?? 'parts',
    spentAt: expense?.spentAt ?? toCalendarDate(new Date()),
    note: expense?.note ?? '',
    orderId: expense?.orderId ?? orderId ?? null,
  }));

  return useForm({
    initialValues,
    schema: expenseSchema,
    onSubmit: async (fields) => {
      if (expense) {
        await updateRecord(
          database,
          'expenses',
          expense.id,
          getChangedFields(expenseSchema.cast(initialValues), fields),
        );
      } else {
        await insertRecord(database, 'expenses', fields);
      }
      showToast(t('finances.expense.saved'));
      onClose();
    },
  });
}
