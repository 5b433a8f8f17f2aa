import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinanceSummary } from '../../components/finance/FinanceSummary';
import { LedgerRow } from '../../components/finance/LedgerRow';
import { PeriodPicker } from '../../components/finance/PeriodPicker';
import { PaymentSheet } from '../../components/payment/PaymentSheet';
import { Screen } from '../../components/ui/layout/Screen';
import { TabHeader } from '../../components/ui/layout/TabHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import { QueryView } from '../../components/ui/state/QueryView';
import type { LedgerEntry } from '../../database/repositories/ledger';
import type { Payment } from '../../domain/records';
import { usePeriodSelection } from '../../hooks/finance/usePeriodSelection';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { TabScreenProps } from '../../navigation/routes';
import {
  useFinanceReportQuery,
  useLedgerEntriesInfiniteQuery,
} from '../../store/queries/financeQueries';

export function FinancesScreen({ navigation }: TabScreenProps<'Finances'>): ReactElement {
  const { t } = useTranslation();
  const selection = usePeriodSelection();
  const reportQuery = useFinanceReportQuery(selection.period);
  const ledgerQuery = useLedgerEntriesInfiniteQuery(selection.period);
  const refresh = useSyncRefresh();
  const [editedPayment, setEditedPayment] = useState<Payment | null>(null);

  function editEntry(entry: LedgerEntry): void {
    if (entry.type === 'payment') setEditedPayment(entry.payment);
    else navigation.navigate('ExpenseEditor', { expenseId: entry.id });
  }

  const header = (
    <TabHeader
      title={t('labels.tab.Finances')}
      action={{
        label: t('finances.addExpense'),
        icon: 'plus',
        onPress: () => navigation.navigate('ExpenseEditor'),
      }}
    >
      <PeriodPicker selection={selection} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <QueryView query={reportQuery}>
        {(report) => (
          <PagedList
            query={ledgerQuery}
            layout="grouped"
            header={
              <>
                <FinanceSummary report={report} onOpenDebts={() => navigation.navigate('Debts')} />
                <SectionHeader title={t('finances.ledger')} />
              </>
            }
            renderItem={(entry) => <LedgerRow entry={entry} onPress={() => editEntry(entry)} />}
            empty={
              <EmptyState
                isCompact
                icon="wallet-outline"
                title={t('finances.empty.title')}
                message={t('finances.empty.message')}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
      {editedPayment && (
        <PaymentSheet
          orderId={editedPayment.orderId}
          payment={editedPayment}
          onClose={() => setEditedPayment(null)}
        />
      )}
    </Screen>
  );
}
