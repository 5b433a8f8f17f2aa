import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderFilter } from '../../domain/orderStatus';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import {
  useAttentionCountsQuery,
  useOrderStatusCountsQuery,
} from '../../store/queries/orderListQueries';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface OrderFilterChipsProps {
  value: OrderFilter;
  hasCounts: boolean;
  onChange: (filter: OrderFilter) => void;
}

const FILTERS: OrderFilter[] = [
  'active',
  'all',
  'new',
  'scheduled',
  'in_progress',
  'waiting_parts',
  'overdue',
  'unscheduled',
  'unpaid',
  'done',
  'cancelled',
  'deleted',
];
const FILTERS_HIDDEN_WHEN_EMPTY: OrderFilter[] = ['overdue', 'unscheduled', 'unpaid', 'deleted'];

export const OrderFilterChips = memo(function OrderFilterChips({
  value,
  hasCounts,
  onChange,
}: OrderFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const now = useNow();
  const { data: attentionCounts } = useAttentionCountsQuery(now.toISOString());
  const { data: statusCounts } = useOrderStatusCountsQuery();
  const counts = { ...attentionCounts, ...statusCounts };
  const visibleFilters = FILTERS.filter(
    (filter) => filter === value || counts[filter] || !FILTERS_HIDDEN_WHEN_EMPTY.includes(filter),
  );

  return (
    <ChipRow>
      {visibleFilters.map((filter) => {
        const orderCount = counts[filter];
        return (
          <Chip
            key={filter}
            label={t(`orderList.filter.${filter}`)}
            detail={hasCounts && orderCount ? formatCount(orderCount) : undefined}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipRow>
  );
});
