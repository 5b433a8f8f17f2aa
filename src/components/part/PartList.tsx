import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartCriteria } from '../../database/repositories/parts';
import type { PartRow } from '../../database/schema/parts';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { usePartsInfiniteQuery } from '../../store/queries/partQueries';
import { EmptyState } from '../ui/state/EmptyState';
import { PagedList } from '../ui/state/PagedList';
import { PartListRow } from './PartListRow';

export function PartList({ searchQuery, isLowStockOnly }: PartCriteria): ReactElement {
  const refresh = useSyncRefresh();
  const query = usePartsInfiniteQuery({ searchQuery, isLowStockOnly });
  return (
    <PagedList
      query={query}
      layout="grouped"
      renderItem={renderPart}
      empty={isLowStockOnly ? <NoLowStock /> : <NoParts />}
      isSearching={searchQuery.length > 0}
      onRefresh={refresh}
    />
  );
}

function renderPart(part: PartRow): ReactElement {
  return <PartListRow part={part} />;
}

function NoLowStock(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="package-variant-closed-check"
      tone="success"
      title={t('parts.empty.lowStock.title')}
      message={t('parts.empty.lowStock.message')}
    />
  );
}

function NoParts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="package-variant-closed"
      title={t('parts.empty.all.title')}
      message={t('parts.empty.all.message')}
      action={{
        label: t('parts.empty.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('PartEditor'),
      }}
      secondaryAction={{
        label: t('parts.empty.import'),
        onPress: () => navigation.navigate('Import', { kind: 'parts' }),
      }}
    />
  );
}
