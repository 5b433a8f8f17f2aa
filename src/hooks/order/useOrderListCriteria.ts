import { useState } from 'react';

import type { OrderListCriteria } from '../../database/repositories/orderList';
import type { OrderFilter } from '../../domain/orderStatus';
import type { TabParamList } from '../../navigation/routes';
import { useSearchQuery } from '../useSearchQuery';

interface OrderListControls extends OrderListCriteria {
  setFilter: (filter: OrderFilter) => void;
  searchText: string;
  setSearchText: (text: string) => void;
}

export function useOrderListCriteria(routeParams: TabParamList['Orders']): OrderListControls {
  const [chosenFilter, setFilter] = useState(routeParams?.filter);
  const [searchText, setSearchText] = useState('');
  const [appliedParams, setAppliedParams] = useState(routeParams);
  const searchQuery = useSearchQuery(searchText);

  // The tab stays mounted, so a link from Today has to replace its earlier filter and search.
  if (routeParams?.filter && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilter(routeParams.filter);
    setSearchText('');
  }

  // A search is usually for a past repair, so it covers all orders until the user picks a filter.
  const defaultFilter = searchQuery.length > 0 ? 'all' : 'active';
  return {
    filter: chosenFilter ?? defaultFilter,
    setFilter,
    searchText,
    setSearchText,
    searchQuery,
  };
}
