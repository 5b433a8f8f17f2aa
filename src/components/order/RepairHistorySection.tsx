import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { RepairHistoryFilter } from '../../database/repositories/repairHistory';
import type { Order } from '../../domain/records';
import type { CommonFix } from '../../domain/repairHistory';
import { joinText } from '../../domain/text';
import { usePushOrderCard } from '../../hooks/orderCard/usePushOrderCard';
import { useFormat } from '../../hooks/useFormat';
import { useRepairHistoryQuery } from '../../store/queries/repairHistoryQueries';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface RepairHistorySectionProps {
  details: OrderDetails;
}

interface RepairRowProps {
  order: Order;
}

function buildFilter({ order, appliance }: OrderDetails): RepairHistoryFilter | null {
  if (!appliance?.brand || (!order.errorCode && !appliance.model)) return null;
  const { category, brand, model } = appliance;
  return { orderId: order.id, errorCode: order.errorCode, category, brand, model };
}

/** "What fixed it before". Renders nothing for an order that has no similar repairs. */
export function RepairHistorySection({ details }: RepairHistorySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    currentData: history,
    isError,
    refetch,
  } = useRepairHistoryQuery(buildFilter(details) ?? skipToken);

  if (isError) {
    return (
      <Notice
        tone="danger"
        message={t('errorCodes.history.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!history || history.repairCount === 0) return null;

  function describeUsage({ repairCount, sameCodeRepairCount }: CommonFix): string {
    return sameCodeRepairCount > 0
      ? t('errorCodes.history.sameCodeCount', { count: sameCodeRepairCount })
      : t('errorCodes.history.sameModelCount', { count: repairCount });
  }

  return (
    <>
      <SectionHeader
        title={t('errorCodes.history.title')}
        detail={t('errorCodes.history.repairCount', { count: history.repairCount })}
      />
      <RowGroup>
        {history.parts.map((fix) => (
          <ListRow
            key={fix.partId ?? fix.name}
            icon="package-variant-closed"
            title={fix.name}
            subtitle={describeUsage(fix)}
            pill={<AvailabilityPill stockMilli={fix.stockMilli} />}
          />
        ))}
        {history.work.map((fix) => (
          <ListRow
            key={fix.name}
            icon="wrench-outline"
            title={fix.name}
            subtitle={describeUsage(fix)}
          />
        ))}
        <LinkButton
          isCentered
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'errorCodes.history.hideOrders' : 'errorCodes.history.showOrders')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && history.orders.map((order) => <RepairRow key={order.id} order={order} />)}
      </RowGroup>
    </>
  );
}

function AvailabilityPill({ stockMilli }: Pick<CommonFix, 'stockMilli'>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (stockMilli === null) return <Pill label={t('errorCodes.history.notStocked')} />;
  if (stockMilli <= 0)
    return <Pill tone="danger" icon="close" label={t('errorCodes.history.outOfStock')} />;
  return (
    <Pill
      tone="success"
      icon="check"
      label={t('errorCodes.history.inStock', { quantity: formatQuantity(stockMilli) })}
    />
  );
}

function RepairRow({ order }: RepairRowProps): ReactElement {
  const { formatDate, formatOrderNumber } = useFormat();
  const pushOrderCard = usePushOrderCard();
  return (
    <ListRow
      hasChevron
      title={`${formatOrderNumber(order)} · ${formatDate(order.statusChangedAt ?? order.createdAt)}`}
      subtitle={joinText([order.errorCode, order.fault], ' · ')}
      subtitleLineCount={2}
      onPress={() => pushOrderCard(order.id)}
    />
  );
}
