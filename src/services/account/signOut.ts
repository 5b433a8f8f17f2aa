import type { Runtime } from '../../runtime';
import * as accountApi from '../api/accountApi';
import { ApiError } from '../api/apiError';
import { deleteSession } from '../api/sessionApi';
import { removeMember } from '../api/workspaceApi';
import type { ServiceContext } from '../serviceContext';
import { resetDeviceData } from './accountState';
import { deleteCredentials, deleteToken } from './credentials';

// Each operation here erases the device's data. It interrupts sync first, so that a page in flight
// is not stored afterwards.

export interface SignOutOptions {
  shouldRevokeDevice: boolean;
}

async function endSession({ services, store, apiClient }: ServiceContext): Promise<void> {
  try {
    if (store.getState().sync.isOnline) await deleteSession(apiClient);
  } catch (error) {
    // Signing out works without the server: the token is deleted here and expires there.
    if (!(error instanceof ApiError)) throw error;
  }
  await deleteToken(services);
}

async function revokeCurrentDevice(context: ServiceContext): Promise<void> {
  const { email, devices } = await accountApi.getAccount(context.apiClient);
  const currentDevice = devices.find((device) => device.isCurrent);
  // A restored server may have lost the address, which leaves the device key as the only way in.
  if (email === null || !currentDevice) return endSession(context);

  await accountApi.revokeDevice(context.apiClient, currentDevice.id);
  await deleteCredentials(context.services);
}

export function signOut(runtime: Runtime, { shouldRevokeDevice }: SignOutOptions): Promise<void> {
  return runtime.syncEngine.interrupt(async () => {
    await (shouldRevokeDevice ? revokeCurrentDevice(runtime) : endSession(runtime));
    await resetDeviceData(runtime);
  });
}

/** Erases the workspace from this device and stays signed in. */
export function eraseWorkspace(context: ServiceContext): Promise<void> {
  const { userId, email } = context.store.getState().account;
  return resetDeviceData(context, { userId, email });
}

export function leaveWorkspace(runtime: Runtime, userId: string): Promise<void> {
  return runtime.syncEngine.interrupt(async () => {
    await removeMember(runtime.apiClient, userId);
    await eraseWorkspace(runtime);
  });
}

export function deleteAccount(runtime: Runtime): Promise<void> {
  return runtime.syncEngine.interrupt(async () => {
    await accountApi.deleteAccount(runtime.apiClient);
    await deleteCredentials(runtime.services);
    await resetDeviceData(runtime);
  });
}
