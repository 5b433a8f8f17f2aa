import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderCounts } from '../../database/repositories/orderList';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { Calendar } from '../../hooks/today/useCalendar';
import { AccountNotices } from '../account/AccountNotices';
import { RecoveryEmailNotice } from '../account/RecoveryEmailNotice';
import { SyncBanner } from '../sync/SyncBanner';
import { ScrollContent } from '../ui/layout/ScrollContent';
import { EmptyState } from '../ui/state/EmptyState';
import { CalendarToolbar } from './CalendarToolbar';
import { NeedsAttention } from './NeedsAttention';
import { UnfinishedOrderNotice } from './UnfinishedOrderNotice';
import { VisitList } from './VisitList';

interface TodayContentProps {
  calendar: Calendar;
  attentionCounts: OrderCounts;
  onCreateOrder: () => void;
}

export function TodayContent({
  calendar,
  attentionCounts,
  onCreateOrder,
}: TodayContentProps): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const refresh = useSyncRefresh();
  const needsAttention = Object.values(attentionCounts).some((orderCount) => orderCount > 0);
  const hasWeekVisits = Object.keys(calendar.visitsByDate).length > 0;
  const hasToolbar =
    hasWeekVisits || calendar.receivedMinor !== 0 || calendar.view === 'week' || members.length > 1;

  const header = (
    <>
      <SyncBanner />
      <UnfinishedOrderNotice />
      <AccountNotices />
      {hasToolbar && <CalendarToolbar calendar={calendar} />}
    </>
  );
  const footer = (
    <>
      {needsAttention && <NeedsAttention counts={attentionCounts} />}
      <RecoveryEmailNotice />
    </>
  );

  if (calendar.visits.length > 0)
    return <VisitList calendar={calendar} header={header} footer={footer} onRefresh={refresh} />;
  return (
    <ScrollContent onRefresh={refresh}>
      {header}
      <EmptyState
        isCompact={needsAttention}
        icon="calendar-blank-outline"
        title={t('today.empty.title')}
        message={t('today.empty.message')}
        action={{ icon: 'plus', label: t('orderList.create'), onPress: onCreateOrder }}
      />
      {footer}
    </ScrollContent>
  );
}
