import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RejoinNotice } from '../../components/account/RejoinNotice';
import { ChangeCard } from '../../components/sync/ChangeCard';
import { SyncStatusCard } from '../../components/sync/SyncStatusCard';
import { Button } from '../../components/ui/Button';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import { useDiscardChange } from '../../hooks/sync/useDiscardChange';
import { useRetrySync } from '../../hooks/sync/useRetrySync';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useFormat } from '../../hooks/useFormat';
import { useUnsyncedChangesInfiniteQuery } from '../../store/queries/syncQueries';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const changesQuery = useUnsyncedChangesInfiniteQuery();
  const { unsyncedCount } = useSyncSummary();
  const retry = useRetrySync();
  const discard = useDiscardChange();

  const listHeader = (
    <>
      <SyncStatusCard />
      <RejoinNotice />
      {unsyncedCount > 0 && (
        <SectionHeader title={t('sync.queueTitle')} detail={formatCount(unsyncedCount)} />
      )}
    </>
  );
  const footer = (
    <ActionBar>
      <Button
        icon="sync"
        label={t('sync.syncNow')}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader title={t('sync.title')} />} footer={footer}>
      <PagedList
        query={changesQuery}
        header={listHeader}
        renderItem={(change) => (
          <ChangeCard change={change} onRetry={retry.run} onDiscard={() => discard.run(change)} />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
        onRefresh={retry.run}
      />
    </Screen>
  );
}
