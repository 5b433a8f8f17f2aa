import { selectSyncedWorkspaceId } from '../../store/accountSlice';
import type { ServiceContext } from '../serviceContext';
import { runRecordSync } from './recordSync';
import { createSerialTask, type SerialTask } from './serialTask';
import type { SyncContext } from './syncContext';
import { uploadQueuedFiles } from './uploads';

export interface SyncEngine {
  /** Pushes and pulls the records, and rejects if that fails. Uploads follow in the background. */
  syncRecords: () => Promise<void>;
  /** Like `syncRecords`, but waits for the uploads too. */
  syncAll: () => Promise<void>;
  /** Aborts the transfers in progress, and starts none until `operation` has ended. */
  interrupt: (operation: () => Promise<void>) => Promise<void>;
}

function createSyncTask(
  context: ServiceContext,
  run: (context: SyncContext) => Promise<void>,
): SerialTask {
  return createSerialTask(async (signal) => {
    const workspaceId = selectSyncedWorkspaceId(context.store.getState());
    if (workspaceId !== null) await run({ ...context, workspaceId, signal });
  });
}

export function createSyncEngine(context: ServiceContext): SyncEngine {
  // Two tasks, so that a slow upload holds up no record.
  const recordTask = createSyncTask(context, runRecordSync);
  const uploadTask = createSyncTask(context, uploadQueuedFiles);

  function uploadFiles(): Promise<void> {
    return uploadTask
      .run()
      .catch((error: unknown) => context.services.logger.logError('Upload failed', error));
  }

  return {
    async syncRecords() {
      await recordTask.run();
      void uploadFiles();
    },
    async syncAll() {
      await recordTask.run();
      await uploadFiles();
    },
    interrupt: (operation) => recordTask.interrupt(() => uploadTask.interrupt(operation)),
  };
}
