import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPENSE_CATEGORIES } from '../../domain/enumerations';
import { useExpenseForm, type ExpenseFormOptions } from '../../hooks/finance/useExpenseForm';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { AmountField } from '../ui/form/AmountField';
import { ChipField } from '../ui/form/ChipField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { EXPENSE_CATEGORY_ICONS } from './financeIcons';
import { OrderLinkField } from './OrderLinkField';

export function ExpenseForm({ expense, orderId, onClose }: ExpenseFormOptions): ReactElement {
  const { t } = useTranslation();
  const form = useExpenseForm({ expense, orderId, onClose });
  const deleteExpense = useRecordDeletion('expenses', {
    message: t('finances.expense.deleted'),
    onDeleted: onClose,
  });

  function handleDelete(expenseId: string): Promise<void> {
    // Leaving after a deletion must not ask about unsaved edits.
    form.resetForm();
    return deleteExpense(expenseId);
  }

  return (
    <FormScreen
      form={form}
      title={t(expense ? 'finances.expense.editTitle' : 'finances.expense.newTitle')}
    >
      <Card>
        <AmountField
          name="amountMinor"
          label={t('labels.field.amount')}
          isLarge
          autoFocus={!expense}
        />
        <ChipField
          name="category"
          label={t('finances.expense.category')}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t(`labels.expenseCategory.${value}`),
            icon: EXPENSE_CATEGORY_ICONS[value],
          }))}
        />
        <DateField name="spentAt" label={t('labels.field.date')} />
      </Card>
      <Card>
        <TextField name="note" label={t('finances.expense.note')} multiline />
        <OrderLinkField name="orderId" />
      </Card>
      {expense && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('finances.expense.delete')}
          onPress={() => handleDelete(expense.id)}
        />
      )}
    </FormScreen>
  );
}
