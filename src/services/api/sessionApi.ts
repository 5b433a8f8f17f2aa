import type { ApiClient } from './apiClient';
import type { Session, SessionRequest } from './types';

export async function createSession(
  apiClient: ApiClient,
  request: SessionRequest,
): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/session', request, {
    skipTokenRenewal: true,
  });
  return data;
}

export async function deleteSession(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/auth/session', { skipTokenRenewal: true });
}
