import { describe, expect, it } from 'vitest';
import { applyChanges, buildCertificate, createOrder, pullTable } from './support/changes.js';
import {
  addRecoveryEmail,
  createMember,
  createOwner,
  generateEmail,
  getOutcome,
  getWorkspace,
  PDF_BYTES,
  receiveEmailCode,
  recoverOnNewDevice,
  requestJoin,
  requestSession,
  revokeDevice,
  signIn,
  uploadFile,
} from './support/devices.js';
import { advanceClock, runSql, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function startConfirmation(email = generateEmail()) {
  const device = await signIn(server);
  return { device, email, code: await receiveEmailCode(server, device, email) };
}

function recoverAccount({ device, email, code }) {
  return device.api.post('/account/recover').send({ email, code });
}

describe('devices', () => {
  async function createTwoDevices() {
    const oldDevice = await createOwner(server);
    return [oldDevice, await recoverOnNewDevice(server, await addRecoveryEmail(server, oldDevice))];
  }

  it('lists the devices and marks the current one', async () => {
    const [oldDevice, newDevice] = await createTwoDevices();

    const { body } = await newDevice.api.get('/account');

    expect(body.devices).toMatchObject([
      { id: oldDevice.deviceId, name: 'Pixel 8', isCurrent: false },
      { id: newDevice.deviceId, name: 'Pixel 8', isCurrent: true },
    ]);
  });

  it('records when a device was last seen', async () => {
    const device = await signIn(server);
    advanceClock({ hours: 1 });

    const { body } = await device.api.get('/account');

    expect(body.devices[0].lastSeenAt).toBe(new Date().toISOString());
  });

  it('omits a revoked device from the list', async () => {
    const [oldDevice, newDevice] = await createTwoDevices();

    await revokeDevice(newDevice, oldDevice).expect(204);

    const { body } = await newDevice.api.get('/account');
    expect(body.devices).toMatchObject([{ id: newDevice.deviceId }]);
  });

  it('refuses the invite code that a revoked device knew', async () => {
    const [oldDevice, newDevice] = await createTwoDevices();
    await revokeDevice(newDevice, oldDevice).expect(204);

    const response = await requestJoin(await signIn(server), oldDevice.workspace.inviteCode);

    expect(getOutcome(response)).toBe('invalid_invite_code');
  });

  it('keeps the invite code when a device revokes itself to sign out', async () => {
    const [oldDevice, newDevice] = await createTwoDevices();

    await revokeDevice(oldDevice, oldDevice).expect(204);

    expect((await getWorkspace(newDevice)).inviteCode).toBe(oldDevice.workspace.inviteCode);
  });

  it('refuses the key of a revoked device', async () => {
    const [oldDevice, newDevice] = await createTwoDevices();

    await revokeDevice(newDevice, oldDevice).expect(204);

    expect(getOutcome(await requestSession(server, oldDevice.deviceKey))).toBe('device_revoked');
  });
});

describe('account deletion', () => {
  it('revokes the devices', async () => {
    const owner = await createOwner(server);

    await owner.api.delete('/account').expect(204);

    expect(getOutcome(await requestSession(server, owner.deviceKey))).toBe('device_revoked');
  });

  it('forgets the recovery address', async () => {
    const owner = await createOwner(server);
    const email = await addRecoveryEmail(server, owner);

    await owner.api.delete('/account').expect(204);

    expect(getOutcome(await recoverAccount(await startConfirmation(email)))).toBe(
      'account_not_found',
    );
  });

  it("erases the records and files of a sole owner's workspace", async () => {
    const owner = await createOwner(server);
    await applyChanges(owner, [buildCertificate(await createOrder(owner), 'a.pdf')]);
    await uploadFile(owner, 'certificates', 'a.pdf', PDF_BYTES).expect(204);

    await owner.api.delete('/account').expect(204);

    const rows = await runSql(
      server,
      `select workspace_id from clients
       union select workspace_id from files
       union select workspace_id from applied_changes`,
    );
    expect(rows).not.toContainEqual({ workspace_id: owner.workspace.id });
  });

  it('removes a member from the workspace', async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);

    await member.api.delete('/account').expect(204);

    expect((await getWorkspace(owner)).members).toMatchObject([{ userId: owner.userId }]);
  });

  it("leaves a member's orders in the workspace", async () => {
    const owner = await createOwner(server);
    const member = await createMember(server, owner);
    await createOrder(member, { assignedTo: member.userId, status: 'done' });

    await member.api.delete('/account').expect(204);

    expect(await pullTable(owner, 'orders')).toHaveLength(1);
  });

  it('makes an owner with members transfer the ownership first', async () => {
    const owner = await createOwner(server);
    await createMember(server, owner);

    expect(getOutcome(await owner.api.delete('/account'))).toBe('ownership_transfer_required');
  });
});
