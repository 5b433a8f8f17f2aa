import type { ApiClient } from './apiClient';
import type {
  CreateWorkspaceRequest,
  JoinWorkspaceRequest,
  UpdateWorkspaceRequest,
  Workspace,
} from './types';

export async function createWorkspace(
  apiClient: ApiClient,
  request: CreateWorkspaceRequest,
): Promise<Workspace> {
  const { data } = await apiClient.post<Workspace>('/workspaces', request);
  return data;
}

export async function joinWorkspace(
  apiClient: ApiClient,
  request: JoinWorkspaceRequest,
): Promise<Workspace> {
  const { data } = await apiClient.post<Workspace>('/workspaces/join', request);
  return data;
}

export async function getWorkspace(apiClient: ApiClient): Promise<Workspace> {
  const { data } = await apiClient.get<Workspace>('/workspaces/current');
  return data;
}

export async function updateWorkspace(
  apiClient: ApiClient,
  settings: UpdateWorkspaceRequest,
): Promise<Workspace> {
  const { data } = await apiClient.patch<Workspace>('/workspaces/current', settings);
  return data;
}

export async function renewInviteCode(apiClient: ApiClient): Promise<Workspace> {
  const { data } = await apiClient.post<Workspace>('/workspaces/current/invite-code');
  return data;
}

export async function transferOwnership(apiClient: ApiClient, userId: string): Promise<Workspace> {
  const { data } = await apiClient.post<Workspace>('/workspaces/current/owner', { userId });
  return data;
}

export async function removeMember(apiClient: ApiClient, userId: string): Promise<void> {
  await apiClient.delete(`/workspaces/current/members/${userId}`);
}
