import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../../components/finance/ExpenseForm';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useExpenseQuery } from '../../store/queries/financeQueries';

export function ExpenseEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ExpenseEditor'>): ReactElement {
  const { t } = useTranslation();
  const { expenseId, orderId } = route.params ?? {};
  const expenseQuery = useExpenseQuery(expenseId ?? skipToken);

  if (expenseId === undefined) return <ExpenseForm orderId={orderId} onClose={navigation.goBack} />;

  return (
    <QueryScreen
      query={expenseQuery}
      header={<StackHeader backKind="close" title={t('finances.expense.editTitle')} />}
    >
      {(expense) => <ExpenseForm expense={expense} onClose={navigation.goBack} />}
    </QueryScreen>
  );
}
