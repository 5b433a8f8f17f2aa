import { describe, expect, it } from 'vitest';
import {
  createOwner,
  generateDeviceKey,
  getOutcome,
  requestSession,
  signIn,
} from './support/devices.js';
import { advanceClock, runSql, useTestServer } from './support/testServer.js';

const server = useTestServer();

describe('sign-in', () => {
  it('creates an empty account for an unknown device key', async () => {
    expect(await signIn(server)).toMatchObject({
      email: null,
      workspace: null,
      formerWorkspaceIds: [],
    });
  });

  it('resumes the account of a known device key', async () => {
    const owner = await createOwner(server);

    const session = await signIn(server, owner.deviceKey);

    expect(session).toMatchObject({
      userId: owner.userId,
      deviceId: owner.deviceId,
      workspace: owner.workspace,
    });
  });

  it('creates one account for concurrent requests with the same key', async () => {
    const deviceKey = generateDeviceKey();

    const sessions = await Promise.all([1, 2, 3, 4].map(() => signIn(server, deviceKey)));

    expect(new Set(sessions.map((session) => session.userId)).size).toBe(1);
  });

  it('refuses a device key that is not 64 hexadecimal digits', async () => {
    expect(getOutcome(await requestSession(server, 'abc123'))).toBe('validation_failed');
  });

  it('stores neither the device key nor the token', async () => {
    const { deviceKey, token } = await signIn(server);

    const rows = await runSql(server, 'select * from devices join sessions on device_id = id');

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${deviceKey}|${token}`));
  });
});

describe('session token', () => {
  it('stops working after sign-out', async () => {
    const device = await signIn(server);

    await device.api.delete('/auth/session').expect(204);

    expect(getOutcome(await device.api.get('/account'))).toBe('unauthorized');
  });

  it('expires after 30 days', async () => {
    const device = await signIn(server);

    advanceClock({ hours: 30 * 24, minutes: 1 });

    expect(getOutcome(await device.api.get('/account'))).toBe('unauthorized');
  });
});
