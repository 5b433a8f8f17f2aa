import { countFailedPush } from '../../database/repositories/pendingChanges';
import {
  getSyncCheckpoint,
  updateSyncCheckpoint,
} from '../../database/repositories/syncCheckpoint';
import { setSyncStatus } from '../../store/syncSlice';
import { updateAccountState } from '../account/accountState';
import { eraseRevokedDevice, renewSession } from '../account/session';
import { ApiError, hasErrorCode } from '../api/apiError';
import { pullRecords } from './pull';
import { pushQueue } from './push';
import { reconcileAfterRestore } from './restore';
import type { SyncContext } from './syncContext';
import { refreshIsOnline } from './syncStatus';

async function exchangeRecords(context: SyncContext): Promise<void> {
  // Only a cursor reveals a later restore of the server, so nothing is pushed without one.
  if (!(await getSyncCheckpoint(context.database)).cursor) await pullRecords(context);

  const { cursor } = await getSyncCheckpoint(context.database);
  try {
    await pushQueue(context, cursor);
  } catch (error) {
    // The pull reports the version of the backup.
    if (!hasErrorCode(error, 'epoch_changed')) throw error;
  }
  const restore = await pullRecords(context, cursor);
  if (restore) await reconcileAfterRestore(context, restore.backupVersion);
}

async function handleFailure(context: SyncContext, error: unknown): Promise<void> {
  const { services, database, store } = context;
  const errorCode = error instanceof ApiError ? error.code : 'unknown';
  if (errorCode === 'unknown') services.logger.logError('Sync failed', error);
  store.dispatch(setSyncStatus({ errorCode }));

  switch (errorCode) {
    case 'device_revoked':
      return eraseRevokedDevice(context);
    case 'member_removed':
      // The session tells which workspace the user was removed from.
      return renewSession(context);
    case 'unauthorized':
    case 'workspace_required':
    case 'workspace_mismatch':
      return updateAccountState(context, { access: 'unrecognized' });
    case 'invalid_cursor':
      return updateSyncCheckpoint(database, { cursor: undefined, pushedSequence: 0 });
    default:
      if (await refreshIsOnline(context)) await countFailedPush(database);
  }
}

/** Pushes, then pulls. A failure is stored in the sync status and rethrown. */
export async function runRecordSync(context: SyncContext): Promise<void> {
  const { store, signal } = context;
  if (!(await refreshIsOnline(context)))
    throw new ApiError('network_error', 'The device is offline');

  try {
    await exchangeRecords(context);
    // The device is a member again, possibly as another user.
    if (store.getState().account.access === 'unrecognized') await renewSession(context);
    await updateAccountState(context, { isFirstSyncComplete: true });
    store.dispatch(setSyncStatus({ errorCode: null, lastSyncedAt: new Date().toISOString() }));
  } catch (error) {
    if (signal.aborted) return;
    await handleFailure(context, error);
    throw error;
  }
}
