import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DebtCard } from '../../components/finance/DebtCard';
import { DebtNotice } from '../../components/finance/DebtNotice';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { StackScreenProps } from '../../navigation/routes';
import { useDebtsInfiniteQuery } from '../../store/queries/financeQueries';

export function DebtsScreen({ navigation }: StackScreenProps<'Debts'>): ReactElement {
  const { t } = useTranslation();
  const debtsQuery = useDebtsInfiniteQuery();
  const refresh = useSyncRefresh();
  return (
    <Screen header={<StackHeader title={t('finances.debts.title')} />}>
      <PagedList
        query={debtsQuery}
        header={<DebtNotice />}
        renderItem={(debt) => (
          <DebtCard
            debt={debt}
            onPress={() => navigation.navigate('OrderCard', { orderId: debt.id })}
          />
        )}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('finances.debts.emptyTitle')}
            message={t('finances.debts.emptyMessage')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
