import { EMPTY_QUEUE_SUMMARY, type QueueSummary } from '../../database/repositories/pendingChanges';
import { useQueueSummaryQuery } from '../../store/queries/syncQueries';
import { useAppSelector } from '../useAppSelector';
import { useIsOnline } from './useIsOnline';

export type SyncState = 'upToDate' | 'waiting' | 'offline' | 'failing' | 'rejected';

interface SyncSummary extends QueueSummary {
  state: SyncState;
}

export function useSyncSummary(): SyncSummary {
  const { data: queue = EMPTY_QUEUE_SUMMARY } = useQueueSummaryQuery();
  const isOnline = useIsOnline();
  const hasError = useAppSelector((state) => state.sync.errorCode !== null);

  function getState(): SyncState {
    if (!isOnline) return 'offline';
    if (hasError) return 'failing';
    if (queue.rejectedCount > 0) return 'rejected';
    if (queue.failedCount > 0) return 'failing';
    return queue.unsyncedCount > 0 ? 'waiting' : 'upToDate';
  }

  return { ...queue, state: getState() };
}
