import { zip } from 'es-toolkit/array/zip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { LineItem } from '../../domain/records';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { useFormat } from '../../hooks/useFormat';
import type { Action } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TotalsSummary } from './TotalsSummary';

interface LineItemsSectionProps {
  details: OrderDetails;
  onOpenSheet: OpenOrderSheet;
}

export function LineItemsSection({ details, onOpenSheet }: LineItemsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { order, lineItems, totals } = details;
  const addAction: Action = {
    icon: 'plus',
    label: t('lineItems.add'),
    onPress: () => onOpenSheet({ name: 'addLineItem' }),
  };

  function describeLineItem({ kind, qtyMilli, unitPriceMinor }: LineItem): string {
    const product = `${formatQuantity(qtyMilli)} × ${formatMoney(unitPriceMinor)}`;
    return `${t(`labels.lineItemKind.${kind}`)} · ${product}`;
  }

  return (
    <>
      <SectionHeader title={t('lineItems.title')} action={order.deleted ? undefined : addAction} />
      {lineItems.length === 0 ? (
        <Card>
          <IconText icon="tools" color="textSecondary" text={t('lineItems.empty')} />
        </Card>
      ) : (
        <RowGroup>
          {zip(lineItems, totals.lineAmountsMinor).map(([lineItem, amountMinor]) => (
            <ListRow
              key={lineItem.id}
              title={lineItem.name}
              subtitle={describeLineItem(lineItem)}
              value={formatMoney(amountMinor)}
              onPress={
                order.deleted ? undefined : () => onOpenSheet({ name: 'editLineItem', lineItem })
              }
            />
          ))}
          <TotalsSummary
            details={details}
            onEditDiscount={() => onOpenSheet({ name: 'discount' })}
          />
        </RowGroup>
      )}
    </>
  );
}
