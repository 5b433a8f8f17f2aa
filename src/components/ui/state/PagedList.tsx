import { useNavigation } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { useStableCallback } from '../../../hooks/useStableCallback';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { Divider } from '../Divider';
import { RecyclingList } from '../layout/RecyclingList';
import { ScrollContent } from '../layout/ScrollContent';
import { ErrorState } from './ErrorState';
import { NoResults } from './NoResults';
import type { QueryState } from './QueryView';
import { Skeleton } from './Skeleton';

interface InfiniteQueryState<Item> extends QueryState<{ pages: Item[][] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: InfiniteQueryState<Item>;
  /**
   * Rows are recycled, so they must keep no state of their own. All the visible rows render again
   * when the identity of this function changes.
   */
  renderItem: (item: Item) => ReactElement;
  /** `cards` separates the items; `grouped` joins `ListRow`s into one card. */
  layout?: 'cards' | 'grouped';
  header?: ReactElement;
  empty: ReactElement;
  /** Shows "Nothing found" instead of `empty`. */
  isSearching?: boolean;
  onRefresh?: () => unknown;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  layout = 'cards',
  header,
  empty,
  isSearching = false,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  // FlashList does not render a row again when only its index changes, so the ends are found by id.
  const firstId = items?.[0]?.id;
  const lastId = query.hasNextPage ? undefined : items?.at(-1)?.id;

  const renderCell = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => {
      const isFirst = item.id === firstId;
      if (layout === 'cards')
        return <View style={!isFirst && styles.cardGap}>{renderItem(item)}</View>;
      return (
        <View
          style={[styles.row, isFirst && styles.firstRow, item.id === lastId && styles.lastRow]}
        >
          {!isFirst && <Divider />}
          {renderItem(item)}
        </View>
      );
    },
    [renderItem, layout, firstId, lastId, styles],
  );

  const handleEndReached = useStableCallback(() => {
    // The rows of a hidden screen may have no height, which puts the list at its end for good.
    if (navigation.isFocused() && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  });

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!items) return <Skeleton />;
  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        {header}
        {isSearching ? <NoResults /> : empty}
      </ScrollContent>
    );
  }

  return (
    <RecyclingList
      items={items}
      renderItem={renderCell}
      header={header && <View style={styles.header}>{header}</View>}
      scrollResetKey={JSON.stringify(query.originalArgs)}
      onEndReached={handleEndReached}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cardGap: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
