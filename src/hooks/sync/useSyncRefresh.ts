import { useRuntime } from '../../context/RuntimeContext';

/** Returns the pull-to-refresh handler. It rejects when the sync fails. */
export function useSyncRefresh(): () => Promise<void> {
  return useRuntime().syncEngine.syncRecords;
}
