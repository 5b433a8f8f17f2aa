import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import {
  countPartsByFilter,
  listPurchaseListItems,
  type PurchaseListItem,
} from '../../database/repositories/purchaseList';
import type { SearchQuery } from '../../domain/search';
import { joinText } from '../../domain/text';
import { useAsyncAction } from '../useAsyncAction';
import { useFormat } from '../useFormat';
import { useShare } from '../useShare';

/** Shares every matching item, loaded or not. The text goes to suppliers, so it names no client. */
export function useSharePurchaseList(searchQuery: SearchQuery): () => Promise<void> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatApplianceName, formatOrderNumber, formatQuantity } = useFormat();
  const { shareText } = useShare();

  function formatItem(item: PurchaseListItem): string {
    if (item.kind === 'neededPart') {
      const name = joinText(
        [item.name, item.appliance && formatApplianceName(item.appliance)],
        ', ',
      );
      return t('parts.toBuy.neededPart', { name, number: formatOrderNumber(item) });
    }
    return t('parts.toBuy.lowStockPart', {
      name: joinText([item.name, item.sku], ', '),
      stock: formatQuantity(item.stockMilli),
      minimum: formatQuantity(item.minStockMilli),
    });
  }

  const share = useAsyncAction(async () => {
    const { toBuy: itemCount } = await countPartsByFilter(database, searchQuery);
    const items = await listPurchaseListItems(database, searchQuery, {
      limit: itemCount,
      offset: 0,
    });
    shareText([t('parts.toBuy.title'), ...items.map(formatItem)].join('\n'));
  });
  return share.run;
}
