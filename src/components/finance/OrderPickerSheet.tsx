import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useOrderListInfiniteQuery } from '../../store/queries/orderListQueries';
import { DebouncedSearchField } from '../ui/DebouncedSearchField';
import { Sheet } from '../ui/overlay/Sheet';
import { RadioRow } from '../ui/RadioRow';
import { RowGroup } from '../ui/RowGroup';
import { NoResults } from '../ui/state/NoResults';
import { QueryView } from '../ui/state/QueryView';

interface OrderPickerSheetProps {
  selectedOrderId: string | null;
  onSelect: (orderId: string | null) => void;
  onClose: () => void;
}

/** Lists the first page of orders, newest first. Search reaches the older ones. */
export function OrderPickerSheet({
  selectedOrderId,
  onSelect,
  onClose,
}: OrderPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber } = useFormat();
  const [searchText, setSearchText] = useState('');
  const ordersQuery = useOrderListInfiniteQuery({
    filter: 'all',
    searchQuery: useSearchQuery(searchText),
  });

  return (
    <Sheet title={t('finances.expense.pickOrder')} onClose={onClose}>
      <DebouncedSearchField
        placeholder={t('orderList.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={ordersQuery} isInline>
        {({ pages: [orders = []] }) => (
          <RowGroup isPlain>
            <RadioRow
              title={t('finances.expense.noOrder')}
              isSelected={selectedOrderId === null}
              onPress={() => onSelect(null)}
            />
            {orders.map((order) => (
              <RadioRow
                key={order.id}
                title={order.clientName}
                subtitle={`${formatOrderNumber(order)} · ${order.fault}`}
                isSelected={order.id === selectedOrderId}
                onPress={() => onSelect(order.id)}
              />
            ))}
            {orders.length === 0 && searchText !== '' && <NoResults />}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
