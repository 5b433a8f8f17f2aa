import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceListCategoryChips } from '../../components/priceList/PriceListCategoryChips';
import { PriceListItemSheet } from '../../components/priceList/PriceListItemSheet';
import { getApplianceIcon } from '../../components/ui/applianceIcon';
import { DebouncedSearchField } from '../../components/ui/DebouncedSearchField';
import { IconTile } from '../../components/ui/IconTile';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { ListRow } from '../../components/ui/ListRow';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import type { ApplianceCategory } from '../../domain/enumerations';
import type { PriceListItem } from '../../domain/records';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useFormat } from '../../hooks/useFormat';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { usePriceListInfiniteQuery } from '../../store/queries/priceListQueries';

export function PriceListScreen({ navigation }: StackScreenProps<'PriceList'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const refresh = useSyncRefresh();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<ApplianceCategory | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [editedItem, setEditedItem] = useState<PriceListItem | null>(null);
  const searchQuery = useSearchQuery(searchText);
  const query = usePriceListInfiniteQuery({ searchQuery, category });

  const header = (
    <StackHeader title={t('priceList.title')}>
      <DebouncedSearchField
        placeholder={t('priceList.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PriceListCategoryChips value={category} onChange={setCategory} />
    </StackHeader>
  );

  const emptyState = (
    <EmptyState
      icon="tag-text-outline"
      title={t('priceList.empty.title')}
      message={t('priceList.empty.message')}
      action={{ label: t('priceList.empty.add'), icon: 'plus', onPress: () => setIsAdding(true) }}
      secondaryAction={{
        label: t('priceList.empty.import'),
        onPress: () => navigation.navigate('Import', { kind: 'priceList' }),
      }}
    />
  );

  return (
    <Screen
      header={header}
      addAction={{ label: t('priceList.new'), onPress: () => setIsAdding(true) }}
    >
      <PagedList
        query={query}
        layout="grouped"
        renderItem={(item) => (
          <ListRow
            leading={<IconTile icon={getApplianceIcon(item.category)} />}
            title={item.name}
            subtitle={
              item.category
                ? t(`labels.applianceCategory.${item.category}`)
                : t('priceList.anyCategory')
            }
            value={formatMoney(item.priceMinor)}
            onPress={() => setEditedItem(item)}
          />
        )}
        empty={emptyState}
        isSearching={searchQuery.length > 0}
        onRefresh={refresh}
      />
      {isAdding && (
        <PriceListItemSheet initialCategory={category} onClose={() => setIsAdding(false)} />
      )}
      {editedItem && (
        <PriceListItemSheet
          item={editedItem}
          initialCategory={editedItem.category}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
