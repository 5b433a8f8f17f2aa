import { signIn } from '../../src/services/account/session';
import {
  deleteAccount,
  eraseWorkspace,
  leaveWorkspace,
  signOut,
} from '../../src/services/account/signOut';
import {
  createWorkspace,
  joinWorkspace,
  rejoinWorkspace,
} from '../../src/services/account/workspaceSetup';
import { getAccount, revokeDevice } from '../../src/services/api/accountApi';
import { getWorkspace, removeMember } from '../../src/services/api/workspaceApi';
import { saveRecordWithFile } from '../../src/services/file/recordFiles';
import { selectAccountStage } from '../../src/store/accountSlice';
import { createTestClient, createTestOrder } from '../support/factories';
import { JPEG_BYTES } from '../support/fakeServices';
import {
  addRecoveryEmail,
  countUnsyncedChanges,
  createDevice,
  createJoinRequest,
  createMemberDevice,
  createOwnerDevice,
  dropResponse,
  expectSyncFailure,
  getAccountState,
  listRows,
  recoverByEmail,
  setUpServer,
  syncDevices,
  type SyncDevice,
} from '../support/syncDevice';

let owner: SyncDevice;

setUpServer();
beforeEach(async () => {
  owner = await createOwnerDevice();
});

const getStage = (device: SyncDevice) => selectAccountStage(device.store.getState());
const getUserId = async (device: SyncDevice) => (await getAccount(device.apiClient)).userId;

it('signs in again with the device key after a 401', async () => {
  await createTestClient(owner.database);
  await owner.services.secureStorage.setItem('sessionToken', 'expired');

  await syncDevices(owner);

  expect(await countUnsyncedChanges(owner)).toBe(0);
});

it('enters the workspace when creating it is repeated after a lost response', async () => {
  const device = await createDevice();
  const request = { name: 'Solo', displayName: 'Oleg' };
  device.interceptNext('/workspaces', dropResponse);
  await expect(createWorkspace(device, request)).rejects.toMatchObject({ code: 'network_error' });

  await createWorkspace(device, request);

  expect(getAccountState(device).workspace?.name).toBe('Solo');
});

describe('a device with 2 pending changes that lost its credentials', () => {
  let device: SyncDevice;
  let email: string;

  beforeEach(async () => {
    device = await createMemberDevice(owner);
    email = await addRecoveryEmail(device);
    await createTestClient(device.database);
    await createTestClient(device.database);
    device.services.secureStorage.items.clear();
    await device.restartApp();
    await expectSyncFailure(device, 'unauthorized');
  });

  it('keeps both changes and offers to rejoin', async () => {
    expect(getAccountState(device).access).toBe('unrecognized');
    expect(await countUnsyncedChanges(device)).toBe(2);
  });

  it('sends both changes after recovery by e-mail', async () => {
    await recoverByEmail(device, email);
    await syncDevices(device, owner);

    expect(await listRows(owner, 'clients')).toHaveLength(2);
  });

  it('sends both changes after rejoining by invite code', async () => {
    await rejoinWorkspace(device, await createJoinRequest(owner));
    await syncDevices(device, owner);

    expect(await listRows(owner, 'clients')).toHaveLength(2);
  });

  it('does not stay in another workspace whose invite code is entered', async () => {
    const stranger = await createOwnerDevice();

    await expect(rejoinWorkspace(device, await createJoinRequest(stranger))).rejects.toMatchObject({
      code: 'workspace_mismatch',
    });

    expect((await getWorkspace(stranger.apiClient)).members).toHaveLength(1);
  });

  it('sends nothing to the workspace of another account that it recovers', async () => {
    const stranger = await createOwnerDevice();
    await expect(recoverByEmail(device, await addRecoveryEmail(stranger))).rejects.toMatchObject({
      code: 'workspace_mismatch',
    });

    await expect(device.syncEngine.syncAll()).rejects.toThrow();
    await syncDevices(stranger);

    expect(await listRows(stranger, 'clients')).toEqual([]);
  });

  it('can still recover its own account after trying another one', async () => {
    const otherEmail = await addRecoveryEmail(await createOwnerDevice());
    await expect(recoverByEmail(device, otherEmail)).rejects.toThrow();

    await recoverByEmail(device, email);

    expect(getAccountState(device).access).toBe('granted');
  });
});

describe('a device with 2 pending changes whose secure storage throws', () => {
  beforeEach(async () => {
    await createTestOrder(owner.database);
    owner.services.secureStorage.getItem.mockRejectedValue(new Error('The keychain is locked'));
    await owner.restartApp();
    await expectSyncFailure(owner, 'unauthorized');
  });

  it('keeps both changes and offers to rejoin', async () => {
    expect(getAccountState(owner).access).toBe('unrecognized');
    expect(await countUnsyncedChanges(owner)).toBe(2);
  });

  it('resumes by itself once the storage is readable', async () => {
    const { getItem, items } = owner.services.secureStorage;
    getItem.mockImplementation(async (key) => items.get(key) ?? null);

    await syncDevices(owner);

    expect(getAccountState(owner).access).toBe('granted');
  });
});

describe("a removed member's device", () => {
  let member: SyncDevice;

  beforeEach(async () => {
    member = await createMemberDevice(owner);
    await createTestClient(member.database);
    await removeMember(owner.apiClient, await getUserId(member));
    await expectSyncFailure(member, 'member_removed');
  });

  it('keeps its unsynced changes until the user has seen the removal', async () => {
    await member.restartApp();

    expect(getStage(member)).toBe('memberRemoved');
    expect(await countUnsyncedChanges(member)).toBe(1);
  });

  it('takes nothing into its next workspace, not even a write that finished after the erase', async () => {
    const stranger = await createOwnerDevice();
    await eraseWorkspace(member);
    await createTestClient(member.database);

    await joinWorkspace(member, await createJoinRequest(stranger));
    await syncDevices(member, stranger);

    expect(await listRows(stranger, 'clients')).toEqual([]);
  });
});

describe('a revoked device', () => {
  beforeEach(async () => {
    const order = await createTestOrder(owner.database);
    await saveRecordWithFile(owner, 'photos', { orderId: order.id, kind: 'after' }, JPEG_BYTES);
    const { devices } = await getAccount(owner.apiClient);
    const replacement = await createDevice();
    await recoverByEmail(replacement, await addRecoveryEmail(owner));
    await revokeDevice(replacement.apiClient, devices[0]?.id ?? '');
    await expectSyncFailure(owner, 'device_revoked');
  });

  it('erases its records and files', async () => {
    expect(await listRows(owner, 'orders')).toEqual([]);
    expect(owner.services.files.bytesByPath.size).toBe(0);
  });

  it('signs in with a new key, to a new account', async () => {
    await signIn(owner);

    expect(getStage(owner)).toBe('workspaceSetup');
  });
});

describe('sign-out', () => {
  it('returns to the same data at the next sign-in', async () => {
    await createTestClient(owner.database, { name: 'Anna Ivanova' });
    await syncDevices(owner);
    await signOut(owner, { shouldRevokeDevice: false });

    await signIn(owner);
    await syncDevices(owner);

    expect(await listRows(owner, 'clients')).toMatchObject([{ name: 'Anna Ivanova' }]);
  });

  it('detaches the device from an account with a recovery address', async () => {
    await addRecoveryEmail(owner);
    await signOut(owner, { shouldRevokeDevice: true });

    await signIn(owner);

    expect(getStage(owner)).toBe('workspaceSetup');
  });

  it('never detaches the device from an account without a recovery address', async () => {
    await signOut(owner, { shouldRevokeDevice: true });

    await signIn(owner);

    expect(getStage(owner)).toBe('firstSync');
  });
});

it('returns to workspace setup after leaving the workspace', async () => {
  const member = await createMemberDevice(owner);

  await leaveWorkspace(member, await getUserId(member));

  expect(getStage(member)).toBe('workspaceSetup');
});

it('erases nothing when the server refuses to delete the account', async () => {
  await createMemberDevice(owner);
  await createTestClient(owner.database);

  await expect(deleteAccount(owner)).rejects.toMatchObject({ code: 'ownership_transfer_required' });

  expect(await countUnsyncedChanges(owner)).toBe(1);
});

it('starts a new account at the sign-in after deleting one', async () => {
  await deleteAccount(owner);

  await signIn(owner);

  expect(getStage(owner)).toBe('workspaceSetup');
});
