import {
  deleteChange,
  listDependentChanges,
  listUnsyncedEdits,
  requeueRejectedChanges,
} from '../../database/repositories/pendingChanges';
import { purgeLocalRecord, storeServerRecords } from '../../database/repositories/serverRecords';
import type { PendingChange } from '../../database/schema/device';
import type { Runtime } from '../../runtime';
import * as syncApi from '../api/syncApi';
import type { ServiceContext } from '../serviceContext';

export async function retryChanges({ database, syncEngine }: Runtime): Promise<void> {
  await requeueRejectedChanges(database);
  await syncEngine.syncAll();
}

async function revertChange(
  context: ServiceContext,
  { sequence, table, recordId }: PendingChange,
): Promise<void> {
  const { database, apiClient } = context;
  const serverRecord = await syncApi.findRecord(apiClient, table, recordId);
  if (serverRecord) {
    return database.runTransaction(async (transaction) => {
      await deleteChange(transaction, sequence);
      await storeServerRecords(transaction, table, [serverRecord]);
    });
  }

  // Children go first, so that an interruption leaves no record without its parent.
  for (const dependentChange of await listDependentChanges(database, recordId)) {
    await revertChange(context, dependentChange);
  }
  await purgeLocalRecord(database, table, recordId);
}

/**
 * Drops a rejected change and restores the server's version of its record. A record that the server
 * lacks is removed with everything that depends on it. The file of an upload stays on the device.
 */
export async function discardChange(runtime: Runtime, change: PendingChange): Promise<void> {
  const { database, syncEngine } = runtime;
  if (change.op === 'upload') return deleteChange(database, change.sequence);

  // Until it has been synced with, a restored server lacks records that must not be removed here.
  await syncEngine.syncRecords();
  await syncEngine.interrupt(async () => {
    const edits = await listUnsyncedEdits(database, [change.recordId]);
    if (edits.some(({ id }) => id === change.id)) await revertChange(runtime, change);
  });
}
