import type { ApiClient } from './apiClient';
import type { Account, EmailCodeRequest, EmailConfirmation, Session, Workspace } from './types';

export async function getAccount(apiClient: ApiClient): Promise<Account> {
  const { data } = await apiClient.get<Account>('/account');
  return data;
}

export async function updateDisplayName(
  apiClient: ApiClient,
  displayName: string,
): Promise<Workspace> {
  const { data } = await apiClient.patch<Workspace>('/account', { displayName });
  return data;
}

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.delete('/account');
}

export async function revokeDevice(apiClient: ApiClient, deviceId: string): Promise<void> {
  await apiClient.delete(`/account/devices/${deviceId}`);
}

export async function sendEmailCode(
  apiClient: ApiClient,
  request: EmailCodeRequest,
): Promise<void> {
  await apiClient.post('/account/email/code', request);
}

export async function confirmEmail(
  apiClient: ApiClient,
  confirmation: EmailConfirmation,
): Promise<Account> {
  const { data } = await apiClient.post<Account>('/account/email/confirm', confirmation);
  return data;
}

export async function recoverAccount(
  apiClient: ApiClient,
  confirmation: EmailConfirmation,
): Promise<Session> {
  const { data } = await apiClient.post<Session>('/account/recover', confirmation);
  return data;
}
