import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { isActiveStatus } from '../../domain/orderStatus';
import { isUnderWarranty } from '../../domain/warranty';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { usePushOrderCard } from '../../hooks/orderCard/usePushOrderCard';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui/Notice';
import { STATUS_APPEARANCE } from '../ui/statusAppearance';

interface OrderNoticesProps {
  details: OrderWithRelations;
  onOpenSheet: OpenOrderSheet;
}

export function OrderNotices({
  details: { order, originalOrder, callbackOrders },
  onOpenSheet,
}: OrderNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatOrderNumber } = useFormat();
  const pushOrderCard = usePushOrderCard();
  const { status, neededPart, warrantyUntil } = order;
  // The part stays in view until the order is closed: it has to be brought to the return visit.
  const needsPart = status === 'waiting_parts' || (isActiveStatus(status) && neededPart !== null);

  if (order.deleted) {
    return (
      <Notice
        tone="danger"
        icon="delete-outline"
        title={t('orderCard.deleted.title')}
        message={t('orderCard.deleted.message')}
      />
    );
  }
  return (
    <>
      {needsPart && (
        <Notice
          {...STATUS_APPEARANCE.waiting_parts}
          title={t('orderCard.neededPart.label')}
          message={neededPart ?? t('orderCard.neededPart.empty')}
          onPress={() => onOpenSheet({ name: 'neededPart', mode: 'edit' })}
        />
      )}
      {warrantyUntil !== null && isUnderWarranty(order, new Date()) && (
        <Notice
          tone="success"
          icon="shield-check"
          title={t('orderCard.warranty.active', { date: formatDate(warrantyUntil) })}
        />
      )}
      {originalOrder && (
        <Notice
          icon="shield-refresh-outline"
          title={t('orderCard.warranty.callbackOf', { number: formatOrderNumber(originalOrder) })}
          onPress={() => pushOrderCard(originalOrder.id)}
        />
      )}
      {callbackOrders.map((callbackOrder) => (
        <Notice
          key={callbackOrder.id}
          icon="shield-refresh-outline"
          title={t('orderCard.warranty.callback', { number: formatOrderNumber(callbackOrder) })}
          onPress={() => pushOrderCard(callbackOrder.id)}
        />
      ))}
    </>
  );
}
