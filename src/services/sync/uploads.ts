import {
  countFailedUpload,
  deleteChange,
  listUploadsToSend,
} from '../../database/repositories/pendingChanges';
import type { PendingChange } from '../../database/schema/device';
import { ApiError, hasErrorCode, type ApiErrorCode } from '../api/apiError';
import { uploadFile } from '../api/fileApi';
import { FILE_FORMATS, getFilePath } from '../file/recordFiles';
import type { SyncContext } from './syncContext';

/** These concern one file. Any other failure would repeat for the next file too. */
const REJECTION_CODES: ApiErrorCode[] = [
  'file_not_found',
  'file_quota_exceeded',
  'file_too_large',
  'payload_too_large',
  'unsupported_file_type',
  'validation_failed',
];

async function sendFile(
  { services, apiClient, workspaceId, signal }: SyncContext,
  change: PendingChange,
): Promise<void> {
  const table = change.table === 'photos' ? 'photos' : 'certificates';
  const fileKey = String(change.payload.fileKey);
  const path = getFilePath(fileKey);
  if (!(await services.files.hasFile(path))) {
    throw new ApiError('file_not_found', `The device has no file at ${path}`);
  }

  const form = new FormData();
  form.append('workspaceId', workspaceId);
  form.append('fileKey', fileKey);
  await services.files.appendFileToForm(form, path, FILE_FORMATS[table].mimeType);
  await uploadFile(apiClient, table, form, signal);
}

/** Sends the queued files. A failure is recorded on its change, for the next run to retry. */
export async function uploadQueuedFiles(context: SyncContext): Promise<void> {
  const { database } = context;
  for (const change of await listUploadsToSend(database)) {
    try {
      await sendFile(context, change);
      await deleteChange(database, change.sequence);
    } catch (error) {
      if (context.signal.aborted) return;
      const rejectionCode = hasErrorCode(error, ...REJECTION_CODES) ? error.code : null;
      await countFailedUpload(database, { sequence: change.sequence, rejectionCode });
      if (!(error instanceof ApiError)) throw error;
      if (rejectionCode === null) return;
    }
  }
}
