import { pick } from 'es-toolkit/object/pick';

import { ApiError, hasErrorCode } from '../api/apiError';
import type { CreateWorkspaceRequest, JoinWorkspaceRequest, Workspace } from '../api/types';
import * as workspaceApi from '../api/workspaceApi';
import type { ServiceContext } from '../serviceContext';
import { resetDeviceData } from './accountState';
import { renewSession, signIn } from './session';

async function enterWorkspace(
  context: ServiceContext,
  response: Promise<Workspace>,
  { isEmpty }: { isEmpty: boolean },
): Promise<void> {
  try {
    const workspace = await response;
    const { userId, email } = context.store.getState().account;
    // A write that finished after the previous workspace was erased must not reach this one.
    await resetDeviceData(context, { userId, email, workspace, isFirstSyncComplete: isEmpty });
  } catch (error) {
    if (!hasErrorCode(error, 'already_in_workspace')) throw error;
    // The response to an earlier attempt was lost, or another device of the account came first.
    await renewSession(context);
  }
}

export function createWorkspace(
  context: ServiceContext,
  request: CreateWorkspaceRequest,
): Promise<void> {
  const response = workspaceApi.createWorkspace(context.apiClient, request);
  return enterWorkspace(context, response, { isEmpty: true });
}

export function joinWorkspace(
  context: ServiceContext,
  request: JoinWorkspaceRequest,
): Promise<void> {
  const response = workspaceApi.joinWorkspace(context.apiClient, request);
  return enterWorkspace(context, response, { isEmpty: false });
}

/** Joins the workspace whose data this device holds, and refuses the code of any other. */
export async function rejoinWorkspace(
  context: ServiceContext,
  request: JoinWorkspaceRequest,
): Promise<void> {
  const { userId } = await signIn(context);
  const { access, workspace: localWorkspace } = context.store.getState().account;
  if (access !== 'unrecognized') return;

  const workspace = await workspaceApi.joinWorkspace(context.apiClient, request);
  if (workspace.id !== localWorkspace?.id) {
    await workspaceApi.removeMember(context.apiClient, userId);
    throw new ApiError('workspace_mismatch', `inviteCode belongs to workspace ${workspace.id}`);
  }
  await renewSession(context);
}

/** Creates `workspace` again on a server whose backup is older than the workspace. */
export async function recreateWorkspace(
  context: ServiceContext,
  workspace: Workspace,
  displayName: string,
): Promise<void> {
  await signIn(context);
  await workspaceApi.createWorkspace(context.apiClient, {
    ...pick(workspace, ['id', 'name', 'currency', 'country']),
    displayName,
  });
  await workspaceApi.updateWorkspace(
    context.apiClient,
    pick(workspace, ['certificateHeader', 'defaultWarrantyMonths']),
  );
  await renewSession(context);
}
