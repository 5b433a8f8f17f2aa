import { deleteUploads, MAX_BATCH_SIZE } from '../../database/repositories/pendingChanges';
import { listRecordsAfterVersion } from '../../database/repositories/serverRecords';
import { updateSyncCheckpoint } from '../../database/repositories/syncCheckpoint';
import { SYNCED_TABLE_NAMES } from '../../database/syncedTables';
import type { SyncedTableName } from '../../domain/records';
import { renewSession } from '../account/session';
import { listMissingFiles, restoreRecords } from '../api/syncApi';
import type { RestoreRequest } from '../api/types';
import { getFilePath, queueUploads, type FileReference } from '../file/recordFiles';
import { splitByByteSize } from './batches';
import { pullRecords } from './pull';
import { pushQueue } from './push';
import type { SyncContext } from './syncContext';

async function sendCopies(
  { services, apiClient, workspaceId, signal }: SyncContext,
  copies: RestoreRequest['copies'],
): Promise<void> {
  const { results } = await restoreRecords(apiClient, { workspaceId, copies }, signal);
  for (const { id, error } of results) {
    if (error) services.logger.logError(`The server rejected the copy of record ${id}`, error);
  }
}

async function sendLostRecords(
  context: SyncContext,
  table: SyncedTableName,
  backupVersion: number,
): Promise<void> {
  for (let offset = 0; ; offset += MAX_BATCH_SIZE) {
    const page = { limit: MAX_BATCH_SIZE, offset };
    const records = await listRecordsAfterVersion(context.database, table, backupVersion, page);
    const copies = records.map((record) => ({ table, record: { ...record } }));
    for (const batch of splitByByteSize(copies)) await sendCopies(context, batch);
    if (records.length < MAX_BATCH_SIZE) return;
  }
}

async function queueLostFiles({
  services,
  database,
  apiClient,
  signal,
}: SyncContext): Promise<void> {
  const localFiles: FileReference[] = [];
  for (const file of await listMissingFiles(apiClient, signal)) {
    if (await services.files.hasFile(getFilePath(file.fileKey))) localFiles.push(file);
  }
  await database.runTransaction(async (transaction) => {
    await deleteUploads(
      transaction,
      localFiles.map((file) => file.recordId),
    );
    await queueUploads(transaction, localFiles);
  });
}

/**
 * Gives a server that was restored from a backup everything newer that this device holds. The old
 * cursor stays stored until the final pull replaces it, so an interrupted run starts here again;
 * every step is idempotent.
 */
export async function reconcileAfterRestore(
  context: SyncContext,
  backupVersion: number,
): Promise<void> {
  // The backup may lack the recovery address.
  await renewSession(context);
  for (const table of SYNCED_TABLE_NAMES) await sendLostRecords(context, table, backupVersion);
  // It may also lack the changes that were acknowledged but not pulled back yet.
  await updateSyncCheckpoint(context.database, { pushedSequence: 0 });
  await pushQueue(context);
  await queueLostFiles(context);
  await pullRecords(context);
}
