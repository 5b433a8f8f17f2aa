import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { defineLocalValue } from '../../database/repositories/localValues';
import { deleteWorkspaceData } from '../../database/repositories/workspaceData';
import { setAccountState, SIGNED_OUT_STATE, type AccountState } from '../../store/accountSlice';
import { setSyncStatus, UNSYNCED_STATUS } from '../../store/syncSlice';
import { FILES_DIRECTORY } from '../file/recordFiles';
import type { ServiceContext } from '../serviceContext';

// The state is stored with the records and not with the credentials, so that a device backup keeps
// the records bound to their workspace.
const storedAccountState = defineLocalValue<Partial<AccountState>>('account');

export async function loadAccountState({ database, store }: ServiceContext): Promise<void> {
  store.dispatch(setAccountState((await storedAccountState.read(database)) ?? {}));
}

/** Writes nothing when no value differs from the current state. */
export async function updateAccountState(
  { database, store }: ServiceContext,
  values: Partial<AccountState>,
): Promise<void> {
  const { account } = store.getState();
  const changes = pickBy(values, (value, key) => !isEqual(value, account[key]));
  if (Object.keys(changes).length === 0) return;

  await database.runTransaction(async (transaction) => {
    const storedState = await storedAccountState.read(transaction);
    await storedAccountState.write(transaction, { ...storedState, ...changes });
  });
  store.dispatch(setAccountState(changes));
}

/**
 * Erases the device's copy of the workspace, unsynced changes included. The account state becomes
 * the signed-out one with `nextValues` applied.
 */
export async function resetDeviceData(
  { services, database, store }: ServiceContext,
  nextValues: Partial<AccountState> = {},
): Promise<void> {
  const nextState = { ...SIGNED_OUT_STATE, ...nextValues };
  await services.files.deleteDirectory(FILES_DIRECTORY);
  await services.files.deleteCachedFiles();
  await database.runTransaction(async (transaction) => {
    await deleteWorkspaceData(transaction);
    await storedAccountState.write(transaction, nextState);
  });
  store.dispatch(setAccountState(nextState));
  store.dispatch(setSyncStatus(UNSYNCED_STATUS));
}
