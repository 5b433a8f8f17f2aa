import { sumBy } from 'es-toolkit/math/sumBy';
import { delay } from 'es-toolkit/promise/delay';

import { deleteAcknowledgedChanges } from '../../database/repositories/pendingChanges';
import { storeServerRecords } from '../../database/repositories/serverRecords';
import { updateSyncCheckpoint } from '../../database/repositories/syncCheckpoint';
import { SYNCED_TABLE_NAMES } from '../../database/syncedTables';
import { setSyncStatus } from '../../store/syncSlice';
import { updateAccountState } from '../account/accountState';
import { ApiError } from '../api/apiError';
import { pullPage } from '../api/syncApi';
import type { PullResponse } from '../api/types';
import { requestWithClockCorrection } from './clockCorrection';
import type { SyncContext } from './syncContext';

// Children go first, so that the totals of a new order are computed once, when the order is stored.
const STORAGE_ORDER = [...SYNCED_TABLE_NAMES].reverse();

// Parsing and storing a page occupies the JavaScript thread, so pages are small while the user works.
const BACKGROUND_PAGE_SIZE = 500;
// Each commit rewrites much of every index, so the first sync makes few. A run starts with a
// smaller page, which shows progress early and still arrives on a slow connection.
const FIRST_SYNC_PAGE_SIZES = { first: 5000, next: 20_000 };

async function fetchPage(
  { database, store, apiClient, workspaceId, signal }: SyncContext,
  cursor: string | undefined,
  position: 'first' | 'next',
): Promise<PullResponse> {
  const { isFirstSyncComplete } = store.getState().account;
  const pageSize = isFirstSyncComplete ? BACKGROUND_PAGE_SIZE : FIRST_SYNC_PAGE_SIZES[position];
  const page = await requestWithClockCorrection(database, () =>
    pullPage(apiClient, { since: cursor, pageSize }, signal),
  );
  // Without a cursor the server answers for the user's workspace, whichever that is.
  if (page.workspace && page.workspace.id !== workspaceId) {
    throw new ApiError(
      'workspace_mismatch',
      `Expected workspace ${workspaceId}, received ${page.workspace.id}`,
    );
  }
  return page;
}

async function storePage(context: SyncContext, page: PullResponse): Promise<void> {
  const { database, store } = context;
  const { records, workspace, cursor, hasMore, remainingCount } = page;
  const recordCount = sumBy(SYNCED_TABLE_NAMES, (tableName) => records[tableName].length);
  const status = store.getState().sync;
  const earlierCount = status.remainingCount > 0 ? status.pulledCount : 0;
  const progress = { pulledCount: earlierCount + recordCount, remainingCount };

  if (workspace) await updateAccountState(context, { workspace });
  await database.runTransaction(async (transaction) => {
    for (const tableName of STORAGE_ORDER) {
      await storeServerRecords(transaction, tableName, records[tableName]);
    }
    if (!hasMore) await deleteAcknowledgedChanges(transaction);
    const lastSyncedAt = hasMore ? status.lastSyncedAt : new Date().toISOString();
    await updateSyncCheckpoint(transaction, { ...progress, cursor, lastSyncedAt });
  });
  store.dispatch(setSyncStatus(progress));
}

async function storePageAndFetchNext(
  context: SyncContext,
  page: PullResponse,
): Promise<PullResponse> {
  const nextPage = fetchPage(context, page.cursor, 'next');
  // Yielding lets the request leave, and a frame render, before storing occupies the thread.
  const storage = delay(0).then(() => storePage(context, page));
  // The run must not end, even with a failure, while either of the two is in progress.
  await Promise.allSettled([nextPage, storage]);
  await storage;
  return nextPage;
}

async function pullPages(context: SyncContext, cursor?: string): Promise<PullResponse['restore']> {
  let page = await fetchPage(context, cursor, 'first');
  while (page.hasMore) page = await storePageAndFetchNext(context, page);
  // An idle poll returns the cursor that it was given.
  if (!page.restore && page.cursor !== cursor) await storePage(context, page);
  return page.restore;
}

/**
 * Pulls all pages after `cursor`, or from the start without one. If the server was restored since
 * the cursor was issued, it stops and returns the version of the backup.
 */
export function pullRecords(
  context: SyncContext,
  cursor?: string,
): Promise<PullResponse['restore']> {
  // The visible screen repeats its queries once, not after each page.
  return context.database.deferChangeEvents((database) =>
    pullPages({ ...context, database }, cursor),
  );
}
