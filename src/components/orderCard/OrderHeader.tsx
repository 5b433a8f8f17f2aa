import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/records';
import type { OpenOrderSheet } from '../../hooks/orderCard/orderSheet';
import { useFormat } from '../../hooks/useFormat';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { IconButton } from '../ui/IconButton';
import { StackHeader } from '../ui/layout/StackHeader';
import { StatusPill } from '../ui/StatusPill';
import { StatusStepper } from './StatusStepper';

interface OrderHeaderProps {
  order: Order;
  onOpenSheet: OpenOrderSheet;
}

/** In a narrower window the longest status does not fit beside the title. */
const MIN_BADGE_LAYOUT_WIDTH = 375;

export function OrderHeader({ order, onOpenSheet }: OrderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber, formatVisit } = useFormat();
  const { status, visitStart, visitEnd, deleted } = order;
  const isNarrow = useScaledWindowWidth() < MIN_BADGE_LAYOUT_WIDTH;
  const hasStepper = !deleted && status !== 'cancelled';

  return (
    <StackHeader
      title={t('orderCard.title', { number: formatOrderNumber(order) })}
      subtitle={visitStart === null ? t('orderCard.noVisit') : formatVisit(visitStart, visitEnd)}
      badge={hasStepper && isNarrow ? null : <StatusPill status={status} />}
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
      {hasStepper && (
        <StatusStepper
          status={status}
          isCompact={isNarrow}
          onPress={() => onOpenSheet({ name: 'status' })}
        />
      )}
    </StackHeader>
  );
}
