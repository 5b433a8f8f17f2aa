import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LinkButton } from '../ui/LinkButton';
import { Notice } from '../ui/Notice';
import { RadioRow } from '../ui/RadioRow';
import { RowGroup } from '../ui/RowGroup';
import type { QueryState } from '../ui/state/QueryView';

interface SuggestionText {
  subtitle?: string;
  value?: string;
}

interface SuggestionListProps<Item> {
  query: QueryState<Item[]>;
  selectedId: string | null;
  describeItem: (item: Item) => SuggestionText;
  onSelect: (item: Item) => void;
}

/** More rows would push the fields under the list off a small screen. */
const COLLAPSED_ROW_COUNT = 4;

export function SuggestionList<Item extends { id: string; name: string }>({
  query,
  selectedId,
  describeItem,
  onSelect,
}: SuggestionListProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = query.data ?? [];
  const selectedItem = items.find(({ id }) => id === selectedId);
  const collapsedItems = selectedItem ? [selectedItem] : items.slice(0, COLLAPSED_ROW_COUNT);
  const visibleItems = isExpanded ? items : collapsedItems;

  function handleSelect(item: Item): void {
    Keyboard.dismiss();
    setIsExpanded(false);
    onSelect(item);
  }

  if (query.isError) {
    return (
      <Notice
        tone="danger"
        title={t('common.loadFailed.title')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (items.length === 0) return null;
  return (
    <RowGroup isPlain>
      {visibleItems.map((item) => (
        <RadioRow
          key={item.id}
          title={item.name}
          {...describeItem(item)}
          isSelected={item.id === selectedId}
          onPress={() => handleSelect(item)}
        />
      ))}
      {visibleItems.length < items.length && (
        <LinkButton
          isCentered
          icon="chevron-down"
          label={t('lineItems.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
