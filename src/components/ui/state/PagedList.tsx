import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { Divider } from '../Divider';
import { useContentBottomInset } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { useRefreshControl } from '../layout/useRefreshControl';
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
  /** Rows are recycled, so they must keep no state of their own. */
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
  const paddingBottom = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => query.data?.pages.flat(), [query.data]);
  const queryKey = JSON.stringify(query.originalArgs);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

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

  const lastIndex = items.length - 1;

  function handleEndReached(): void {
    // The rows of a hidden screen may have no height, which puts the list at its end for good.
    if (navigation.isFocused() && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderCell(item: Item, index: number): ReactElement {
    if (layout === 'cards')
      return <View style={index > 0 && styles.cardGap}>{renderItem(item)}</View>;
    return (
      <View
        style={[styles.row, index === 0 && styles.firstRow, index === lastIndex && styles.lastRow]}
      >
        {index > 0 && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderCell(item, index)}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // FlashList otherwise anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.lg,
        paddingBottom,
      }}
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
