import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyOrderList } from '../../components/order/EmptyOrderList';
import { OrderFilterChips } from '../../components/order/OrderFilterChips';
import { OrderListItem } from '../../components/order/OrderListItem';
import { DebouncedSearchField } from '../../components/ui/DebouncedSearchField';
import { Screen } from '../../components/ui/layout/Screen';
import { TabHeader } from '../../components/ui/layout/TabHeader';
import { PagedList } from '../../components/ui/state/PagedList';
import type { OrderSummary } from '../../database/repositories/orderSummary';
import { useOrderListCriteria } from '../../hooks/order/useOrderListCriteria';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { TabScreenProps } from '../../navigation/routes';
import { useOrderListInfiniteQuery } from '../../store/queries/orderListQueries';

function renderOrder(order: OrderSummary): ReactElement {
  return <OrderListItem order={order} />;
}

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  const { filter, setFilter, searchText, setSearchText, searchQuery } = useOrderListCriteria(
    route.params,
  );
  const query = useOrderListInfiniteQuery({ filter, searchQuery });
  const isSearching = searchQuery.length > 0;

  return (
    <Screen
      header={
        <TabHeader title={t('labels.tab.Orders')}>
          <DebouncedSearchField
            placeholder={t('orderList.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <OrderFilterChips value={filter} hasCounts={!isSearching} onChange={setFilter} />
        </TabHeader>
      }
      addAction={{
        label: t('orderEditor.newTitle'),
        onPress: () => navigation.navigate('OrderEditor'),
      }}
    >
      <PagedList
        query={query}
        renderItem={renderOrder}
        isSearching={isSearching && filter === 'all'}
        empty={
          <EmptyOrderList
            filter={filter}
            isSearching={isSearching}
            onShowAll={() => setFilter('all')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
