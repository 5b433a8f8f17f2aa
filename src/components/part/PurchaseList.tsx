import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseListItem } from '../../database/repositories/purchaseList';
import type { SearchQuery } from '../../domain/search';
import { useSharePurchaseList } from '../../hooks/part/useSharePurchaseList';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { usePurchaseListInfiniteQuery } from '../../store/queries/partQueries';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState } from '../ui/state/EmptyState';
import { PagedList } from '../ui/state/PagedList';
import { NeededPartRow } from './NeededPartRow';
import { PartListRow } from './PartListRow';

interface PurchaseListProps {
  searchQuery: SearchQuery;
}

export function PurchaseList({ searchQuery }: PurchaseListProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  const query = usePurchaseListInfiniteQuery(searchQuery);
  const sharePurchaseList = useSharePurchaseList(searchQuery);
  const hasItems = query.data?.pages.some((items) => items.length > 0);

  const header = (
    <SectionHeader
      title={t('parts.toBuy.title')}
      action={{
        label: t('common.share'),
        icon: 'share-variant-outline',
        onPress: sharePurchaseList,
      }}
    />
  );

  return (
    <PagedList
      query={query}
      layout="grouped"
      header={hasItems ? header : undefined}
      renderItem={renderPurchase}
      empty={
        <EmptyState
          icon="cart-check"
          tone="success"
          title={t('parts.empty.toBuy.title')}
          message={t('parts.empty.toBuy.message')}
        />
      }
      isSearching={searchQuery.length > 0}
      onRefresh={refresh}
    />
  );
}

function renderPurchase(item: PurchaseListItem): ReactElement {
  if (item.kind === 'neededPart') return <NeededPartRow neededPart={item} />;
  return <PartListRow part={item} />;
}
