import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { spacing } from '../../../theme/tokens';
import { memoByValue } from '../memoByValue';
import { useContentBottomInset } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface RecyclingListProps<Item> {
  items: Item[];
  /** Every visible row renders again when its identity changes. */
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  footer?: ReactElement;
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
  onRefresh?: () => unknown;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A `FlashList` that fills a `Screen`. */
export const RecyclingList = memoByValue(function RecyclingList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  scrollResetKey,
  onEndReached,
  onRefresh,
}: RecyclingListProps<Item>): ReactElement {
  const paddingBottom = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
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
});
