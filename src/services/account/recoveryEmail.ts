import * as accountApi from '../api/accountApi';
import { ApiError } from '../api/apiError';
import type { EmailCodeRequest, EmailConfirmation } from '../api/types';
import type { ServiceContext } from '../serviceContext';
import { updateAccountState } from './accountState';
import { deleteCredentials } from './credentials';
import { applySession, signIn } from './session';

export async function sendEmailCode(
  context: ServiceContext,
  request: EmailCodeRequest,
): Promise<void> {
  // A code is bound to the requesting device, which may have lost its key.
  if (context.store.getState().account.access === 'unrecognized') await signIn(context);
  await accountApi.sendEmailCode(context.apiClient, request);
}

export async function confirmEmail(
  context: ServiceContext,
  confirmation: EmailConfirmation,
): Promise<void> {
  const { email } = await accountApi.confirmEmail(context.apiClient, confirmation);
  await updateAccountState(context, { email });
}

/** Moves this device to the account that has the confirmed address. */
export async function recoverAccount(
  context: ServiceContext,
  confirmation: EmailConfirmation,
): Promise<void> {
  const session = await accountApi.recoverAccount(context.apiClient, confirmation);
  await applySession(context, session);
  if (context.store.getState().account.access === 'unrecognized') {
    // A key that stays attached to this account would block every other way to rejoin.
    if (session.workspace) await deleteCredentials(context.services);
    throw new ApiError(
      'workspace_mismatch',
      `User ${session.userId} is not a member of the device's workspace`,
    );
  }
}
