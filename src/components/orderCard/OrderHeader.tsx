import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/records';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { useFormat } from '../../hooks/useFormat';
import { IconButton } from '../ui/IconButton';
import { StackHeader } from '../ui/layout/StackHeader';
import { StatusPill } from '../ui/StatusPill';
import { StatusStepper } from './StatusStepper';

interface OrderHeaderProps {
  order: Order;
  onOpenSheet: OpenOrderSheet;
}

export function OrderHeader({ order, onOpenSheet }: OrderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber, formatVisit } = useFormat();
  const { status, visitStart, visitEnd, deleted } = order;

  return (
    <StackHeader
      title={t('orderCard.title', { number: formatOrderNumber(order) })}
      subtitle={visitStart === null ? t('orderCard.noVisit') : formatVisit(visitStart, visitEnd)}
      badge={<StatusPill status={status} />}
      trailing={
        !deleted && (
          <IconButton
            icon="dots-vertical"
            label={t('common.more')}
            onPress={() => onOpenSheet({ name: 'menu' })}
          />
        )
      }
    >
      {!deleted && status !== 'cancelled' && (
        <StatusStepper status={status} onPress={() => onOpenSheet({ name: 'status' })} />
      )}
    </StackHeader>
  );
}
