import type { SyncedTableName } from '../../domain/records';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from './apiClient';
import { hasErrorCode } from './apiError';
import type {
  MissingFile,
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  RestoreRequest,
  ServerRecord,
} from './types';

export async function pushChanges(
  apiClient: ApiClient,
  request: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> {
  const { data } = await apiClient.post<PushResponse>('/sync/push', request, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function pullPage(
  apiClient: ApiClient,
  query: PullQuery,
  signal: AbortSignal,
): Promise<PullResponse> {
  const { data } = await apiClient.get<PullResponse>('/sync/pull', {
    params: query,
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function restoreRecords(
  apiClient: ApiClient,
  request: RestoreRequest,
  signal: AbortSignal,
): Promise<PushResponse> {
  const { data } = await apiClient.post<PushResponse>('/sync/restore', request, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data;
}

export async function listMissingFiles(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<MissingFile[]> {
  const { data } = await apiClient.get<{ files: MissingFile[] }>('/sync/missing-files', { signal });
  return data.files;
}

/** Returns null when the server has no such record. */
export async function findRecord(
  apiClient: ApiClient,
  table: SyncedTableName,
  recordId: string,
): Promise<ServerRecord | null> {
  try {
    const { data } = await apiClient.get<ServerRecord>(`/sync/records/${table}/${recordId}`);
    return data;
  } catch (error) {
    if (hasErrorCode(error, 'record_not_found')) return null;
    throw error;
  }
}
