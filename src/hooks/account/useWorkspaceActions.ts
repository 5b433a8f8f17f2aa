import { useRuntime } from '../../context/RuntimeContext';
import { updateAccountState } from '../../services/account/accountState';
import * as accountApi from '../../services/api/accountApi';
import { ApiError } from '../../services/api/apiError';
import type { UpdateWorkspaceRequest, Workspace } from '../../services/api/types';
import * as workspaceApi from '../../services/api/workspaceApi';

interface WorkspaceActions {
  updateWorkspace: (settings: UpdateWorkspaceRequest) => Promise<void>;
  updateDisplayName: (displayName: string) => Promise<void>;
  renewInviteCode: () => Promise<void>;
  removeMember: (userId: string) => Promise<void>;
  transferOwnership: (userId: string) => Promise<void>;
}

/** Each action calls the server and stores the resulting workspace. */
export function useWorkspaceActions(): WorkspaceActions {
  const runtime = useRuntime();
  const { apiClient, store } = runtime;

  async function changeWorkspace(sendRequest: () => Promise<Workspace>): Promise<void> {
    // These routes act on the session's workspace, which may then be another one.
    const { access } = store.getState().account;
    if (access !== 'granted') throw new ApiError('workspace_required', `access is ${access}`);
    const workspace = await sendRequest();
    if (workspace.id === store.getState().account.workspace?.id)
      await updateAccountState(runtime, { workspace });
  }

  return {
    updateWorkspace: (settings) =>
      changeWorkspace(() => workspaceApi.updateWorkspace(apiClient, settings)),
    updateDisplayName: (displayName) =>
      changeWorkspace(() => accountApi.updateDisplayName(apiClient, displayName)),
    renewInviteCode: () => changeWorkspace(() => workspaceApi.renewInviteCode(apiClient)),
    transferOwnership: (userId) =>
      changeWorkspace(() => workspaceApi.transferOwnership(apiClient, userId)),
    removeMember: (userId) =>
      changeWorkspace(async () => {
        await workspaceApi.removeMember(apiClient, userId);
        return workspaceApi.getWorkspace(apiClient);
      }),
  };
}
