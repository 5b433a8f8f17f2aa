import type { TableName } from '../../database/database';
import type { Runtime } from '../../runtime';

const POLL_INTERVAL_MS = 15_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

function getDelayMs(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** A user's write commits a record together with its change; sync commits one or the other. */
function isUserWrite(tableNames: TableName[]): boolean {
  return tableNames.includes('pendingChanges') && tableNames.length > 1;
}

/** Syncs now, after each write, on reconnect and periodically. Returns the stop function. */
export function startSyncScheduler({ services, database, store, syncEngine }: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let latestRunId = 0;
  let isStopped = false;

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    const runId = ++latestRunId;
    // The engine has put the reason of a failure in the sync status.
    const [result] = await Promise.allSettled([syncEngine.syncRecords()]);
    if (isStopped || runId !== latestRunId) return;

    const isFailure = result.status === 'rejected' && store.getState().sync.isOnline;
    failureCount = isFailure ? failureCount + 1 : 0;
    timer = setTimeout(runSync, getDelayMs(failureCount));
  }

  const removeChangeListener = database.addChangeListener((tableNames) => {
    // During a backoff the write waits for the scheduled retry.
    if (isUserWrite(tableNames) && failureCount === 0) void runSync();
  });
  const removeNetworkListener = services.network.addListener((isOnline) => {
    failureCount = 0;
    if (isOnline) void runSync();
  });
  void runSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    removeChangeListener();
    removeNetworkListener();
  };
}
