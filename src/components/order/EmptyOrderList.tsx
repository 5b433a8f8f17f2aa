import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFilter } from '../../domain/orderStatus';
import { useOrderStatusCountsQuery } from '../../store/queries/orderListQueries';
import { EmptyState } from '../ui/state/EmptyState';

interface EmptyOrderListProps {
  filter: OrderFilter;
  isSearching: boolean;
  onShowAll: () => void;
}

export function EmptyOrderList({
  filter,
  isSearching,
  onShowAll,
}: EmptyOrderListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useOrderStatusCountsQuery();
  if (!counts) return null;

  if (counts.all === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('orderList.empty.title')}
        message={t('orderList.empty.message')}
        action={{
          icon: 'plus',
          label: t('orderList.create'),
          onPress: () => navigation.navigate('OrderEditor'),
        }}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isSearching}
      icon="filter-variant"
      tone="neutral"
      title={isSearching ? t('common.noResults.title') : t('orderList.emptyFilter.title')}
      message={t('orderList.emptyFilter.message', { filter: t(`orderList.filter.${filter}`) })}
      action={{ label: t('orderList.emptyFilter.showAll'), onPress: onShowAll }}
    />
  );
}
