import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartList } from '../../components/part/PartList';
import { PurchaseList } from '../../components/part/PurchaseList';
import { ReceiveStockSheet } from '../../components/part/ReceiveStockSheet';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { DebouncedSearchField } from '../../components/ui/DebouncedSearchField';
import { Screen } from '../../components/ui/layout/Screen';
import { TabHeader } from '../../components/ui/layout/TabHeader';
import { useFormat } from '../../hooks/useFormat';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { usePartFilterCountsQuery } from '../../store/queries/partQueries';

const PART_FILTERS = ['all', 'lowStock', 'toBuy'] as const;
type PartFilter = (typeof PART_FILTERS)[number];

export function PartsScreen({ navigation }: TabScreenProps<'Parts'>): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<PartFilter>('all');
  const [isReceiving, setIsReceiving] = useState(false);
  const searchQuery = useSearchQuery(searchText);
  const { data: counts } = usePartFilterCountsQuery(searchQuery);

  const header = (
    <TabHeader
      title={t('labels.tab.Parts')}
      action={{ label: t('parts.receive.title'), onPress: () => setIsReceiving(true) }}
    >
      <DebouncedSearchField
        placeholder={t('parts.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {PART_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`parts.filter.${filter}`)}
            detail={counts?.[filter] ? formatCount(counts[filter]) : undefined}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
    </TabHeader>
  );

  return (
    <Screen
      header={header}
      addAction={{ label: t('parts.new'), onPress: () => navigation.navigate('PartEditor') }}
    >
      {selectedFilter === 'toBuy' ? (
        <PurchaseList searchQuery={searchQuery} />
      ) : (
        <PartList searchQuery={searchQuery} isLowStockOnly={selectedFilter === 'lowStock'} />
      )}
      {isReceiving && <ReceiveStockSheet onClose={() => setIsReceiving(false)} />}
    </Screen>
  );
}
