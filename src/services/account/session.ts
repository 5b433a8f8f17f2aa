import { MAX_NAME_LENGTH } from '../../domain/limits';
import { ApiError, hasErrorCode } from '../api/apiError';
import { createSession } from '../api/sessionApi';
import type { Session } from '../api/types';
import type { ServiceContext } from '../serviceContext';
import { requestWithClockCorrection } from '../sync/clockCorrection';
import { resetDeviceData, updateAccountState } from './accountState';
import { createDeviceKey, deleteCredentials, readDeviceKey, storeToken } from './credentials';

/** Stores the session. A device that holds one workspace never switches to another one here. */
export async function applySession(context: ServiceContext, session: Session): Promise<void> {
  const { token, userId, email, workspace, formerWorkspaceIds } = session;
  await storeToken(context.services, token);

  const localWorkspace = context.store.getState().account.workspace;
  if (localWorkspace === null) {
    await resetDeviceData(context, { userId, email, workspace });
  } else if (localWorkspace.id === workspace?.id) {
    await updateAccountState(context, { userId, email, workspace, access: 'granted' });
  } else {
    const isRemoved = formerWorkspaceIds.includes(localWorkspace.id);
    await updateAccountState(context, { access: isRemoved ? 'member_removed' : 'unrecognized' });
  }
}

async function openSession(context: ServiceContext, deviceKey: string): Promise<Session> {
  const deviceName = context.services.deviceInfo.deviceName.slice(0, MAX_NAME_LENGTH);
  const session = await requestWithClockCorrection(context.database, () =>
    createSession(context.apiClient, { deviceKey, deviceName }),
  );
  await applySession(context, session);
  return session;
}

export async function eraseRevokedDevice(context: ServiceContext): Promise<void> {
  // The key goes last: after an interruption it makes the server report the revocation again.
  await resetDeviceData(context, { access: 'device_revoked' });
  await deleteCredentials(context.services);
}

/** Signs in at the user's request. A device without a key gets one, and so a new account. */
export async function signIn(context: ServiceContext): Promise<Session> {
  const { services } = context;
  const deviceKey = (await readDeviceKey(services)) ?? (await createDeviceKey(services));
  try {
    return await openSession(context, deviceKey);
  } catch (error) {
    if (hasErrorCode(error, 'device_revoked')) await eraseRevokedDevice(context);
    throw error;
  }
}

/**
 * Signs in again in the background. It never creates a key, which would overwrite one that is only
 * temporarily unreadable.
 */
export async function renewSession(context: ServiceContext): Promise<void> {
  const deviceKey = await readDeviceKey(context.services);
  if (deviceKey === null || context.store.getState().account.userId === null) {
    throw new ApiError('unauthorized', 'Renewing a session requires a deviceKey and a userId');
  }
  await openSession(context, deviceKey);
}
