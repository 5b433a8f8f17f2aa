import { TRANSFER_TIMEOUT_MS, type ApiClient } from './apiClient';
import { ApiError, hasErrorCode } from './apiError';
import type { MissingFile } from './types';

export type FileTableName = MissingFile['table'];

export async function uploadFile(
  apiClient: ApiClient,
  table: FileTableName,
  form: FormData,
  signal: AbortSignal,
): Promise<void> {
  await apiClient.postForm(`/${table}/upload`, form, { signal, timeout: TRANSFER_TIMEOUT_MS });
}

export async function downloadFile(
  apiClient: ApiClient,
  table: FileTableName,
  recordId: string,
): Promise<Uint8Array> {
  try {
    const { data, headers } = await apiClient.get<ArrayBuffer>(`/${table}/${recordId}/file`, {
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
    // The device keeps a download for good, so a Wi-Fi login page must not pass for the file.
    if (String(headers['content-type']).startsWith('text/')) {
      throw new ApiError('network_error', `The file of ${table} ${recordId} arrived as text`);
    }
    return new Uint8Array(data);
  } catch (error) {
    throw hasErrorCode(error, 'not_found') ? new ApiError('file_not_found', error.message) : error;
  }
}
