import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseForm } from '../../components/finance/ExpenseForm';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryView } from '../../components/ui/state/QueryView';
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
  if (expenseQuery.data)
    return <ExpenseForm expense={expenseQuery.data} onClose={navigation.goBack} />;
  return (
    <Screen header={<StackHeader backKind="close" title={t('finances.expense.editTitle')} />}>
      <QueryView query={expenseQuery}>{() => null}</QueryView>
    </Screen>
  );
}
