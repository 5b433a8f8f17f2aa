import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';

import { deleteRecord, updateRecord } from '../../src/database/recordWrites';
import { recreateWorkspace, rejoinWorkspace } from '../../src/services/account/workspaceSetup';
import { getWorkspace } from '../../src/services/api/workspaceApi';
import { readRecordFile, saveRecordWithFile } from '../../src/services/file/recordFiles';
import { addTestPayment, createTestClient, createTestOrder } from '../support/factories';
import {
  createJoinRequest,
  createMemberDevice,
  createOwnerDevice,
  dropRequest,
  dropResponse,
  expectSyncFailure,
  getAccountState,
  listRows,
  runServerCommand,
  setUpServer,
  syncDevices,
  type SyncDevice,
} from '../support/syncDevice';

// The backup is a real pg_dump. A new member's first sync shows what the server holds.

const PDF_BYTES = new TextEncoder().encode('%PDF-1.7 certificate');

let owner: SyncDevice;

setUpServer();

async function createOrders(device: SyncDevice, numbers: number[]) {
  for (const number of numbers)
    await createTestOrder(device.database, { fault: `Fault ${number}` });
  await syncDevices(device);
}

describe('a server restored to 40 orders while a device has 50', () => {
  let staleMember: SyncDevice;
  let newMember: SyncDevice;

  beforeAll(async () => {
    owner = await createOwnerDevice();
    const editedClient = await createTestClient(owner.database, { name: 'Before' });
    const deletedClient = await createTestClient(owner.database, { name: 'Deleted' });
    await createOrders(owner, range(1, 41));
    staleMember = await createMemberDevice(owner);
    await runServerCommand('backup');

    const [order] = await listRows(owner, 'orders');
    const certificate = {
      orderId: order?.id ?? '',
      totalMinor: 315_000,
      currency: 'RUB',
      signed: false,
    };
    await saveRecordWithFile(owner, 'certificates', certificate, PDF_BYTES);
    await updateRecord(owner.database, 'clients', editedClient.id, { name: 'After' });
    await deleteRecord(owner.database, 'clients', deletedClient.id);
    await createOrders(owner, range(41, 51));
    await runServerCommand('restore');

    await syncDevices(staleMember, owner);
    newMember = await createMemberDevice(owner);
  });

  it('has all 50 on every device, with their numbers', async () => {
    const expected = range(1, 51).map((number) => ({ number, fault: `Fault ${number}` }));
    for (const device of [owner, staleMember, newMember]) {
      expect(sortBy(await listRows(device, 'orders'), ['number'])).toMatchObject(expected);
    }
  });

  it('gets back an edit made after the backup', async () => {
    expect((await listRows(newMember, 'clients')).map(({ name }) => name)).toContain('After');
  });

  it('gets back a deletion made after the backup', async () => {
    const clients = await listRows(newMember, 'clients');

    expect(clients.filter(({ deleted }) => deleted)).toMatchObject([{ name: 'Deleted' }]);
  });

  it('gets back a file uploaded after the backup', async () => {
    const certificates = await listRows(newMember, 'certificates');
    const files = certificates.map((record) => readRecordFile(newMember, 'certificates', record));

    expect((await Promise.all(files)).map((bytes) => new TextDecoder().decode(bytes))).toEqual([
      '%PDF-1.7 certificate',
    ]);
  });

  it('asks the owner to review the members and devices', () => {
    expect(getAccountState(owner).workspace?.needsReview).toBe(true);
  });
});

describe('a backup of an empty workspace', () => {
  beforeEach(async () => {
    owner = await createOwnerDevice();
    await runServerCommand('backup');
  });

  async function listServerPayments(device: SyncDevice) {
    return listRows(await createMemberDevice(device), 'payments');
  }

  it('gets back a payment that was acknowledged but never pulled', async () => {
    await addTestPayment(owner.database, { amountMinor: 315_000 });
    owner.interceptNext('/sync/pull', dropRequest);
    await expectSyncFailure(owner);
    await runServerCommand('restore');

    await syncDevices(owner);

    expect(await listServerPayments(owner)).toMatchObject([{ amountMinor: 315_000 }]);
  });

  it('gets a queued payment of a lost order, although sending back is interrupted', async () => {
    const order = await createTestOrder(owner.database);
    await syncDevices(owner);
    await addTestPayment(owner.database, { orderId: order.id, amountMinor: 315_000 });
    await runServerCommand('restore');
    owner.interceptNext('/sync/restore', dropResponse);
    await expectSyncFailure(owner);
    await owner.restartApp();

    await syncDevices(owner);

    expect(await listServerPayments(owner)).toMatchObject([{ amountMinor: 315_000 }]);
  });

  it('gets back the work of a member that it lacks, once the member rejoins', async () => {
    const member = await createMemberDevice(owner);
    await addTestPayment(member.database, { amountMinor: 315_000 });
    await syncDevices(member);
    await runServerCommand('restore');
    await expectSyncFailure(member, 'workspace_required');

    await rejoinWorkspace(member, await createJoinRequest(owner));
    await syncDevices(member);

    expect(await listServerPayments(owner)).toMatchObject([{ amountMinor: 315_000 }]);
  });

  it('gets back a newer workspace, once its owner recreates it', async () => {
    const device = await createOwnerDevice();
    const workspace = await getWorkspace(device.apiClient);
    await addTestPayment(device.database, { amountMinor: 315_000 });
    await syncDevices(device);
    await runServerCommand('restore');
    await expectSyncFailure(device, 'workspace_required');

    await recreateWorkspace(device, workspace, 'Sergey');
    await syncDevices(device);

    expect(await listServerPayments(device)).toMatchObject([{ amountMinor: 315_000 }]);
  });
});
