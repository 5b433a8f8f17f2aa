import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientSummary } from '../../database/repositories/clients';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useFormat } from '../../hooks/useFormat';
import { useClientHistoryInfiniteQuery } from '../../store/queries/clientQueries';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState } from '../ui/state/EmptyState';
import { PagedList } from '../ui/state/PagedList';
import { HistoryOrderCard } from './HistoryOrderCard';

interface ClientHistoryProps {
  client: ClientSummary;
  /** The sections that scroll above the history. */
  children: ReactNode;
}

export function ClientHistory({ client, children }: ClientHistoryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const query = useClientHistoryInfiniteQuery(client.id);
  const refresh = useSyncRefresh();
  const totals = [
    t('clients.orderCount', { count: client.orderCount }),
    t('clients.card.paid', { amount: formatMoney(client.paidMinor) }),
  ].join(' · ');

  return (
    <PagedList
      query={query}
      header={
        <>
          {children}
          <SectionHeader
            title={t('clients.card.history')}
            detail={client.orderCount > 0 ? totals : undefined}
          />
        </>
      }
      renderItem={(order) => (
        <HistoryOrderCard
          order={order}
          onPress={() => navigation.navigate('OrderCard', { orderId: order.id })}
        />
      )}
      empty={
        <EmptyState
          isCompact
          icon="clipboard-text-outline"
          title={t('clients.card.noOrders')}
          message={t('clients.card.noOrdersHint')}
        />
      }
      onRefresh={refresh}
    />
  );
}
