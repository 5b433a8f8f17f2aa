import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';
import { buildClient, buildList, requestPush } from './support/changes.js';
import {
  createOwner,
  generateEmail,
  getOutcome,
  requestEmailCode,
  requestJoin,
  requestSession,
  signIn,
} from './support/devices.js';
import { advanceClock, startInstance, useTestServer } from './support/testServer.js';

const { limits } = parseConfig({ DATABASE_URL: 'postgres://localhost/unused' });
const server = useTestServer({ limits, trustProxy: 1 });

/** Sends the requests concurrently, and counts their outcomes. */
async function countOutcomes(requestCount, sendRequest) {
  return countBy(await Promise.all(range(requestCount).map(sendRequest)), getOutcome);
}

function setClientIp(request, ipAddress) {
  return request.set('X-Forwarded-For', ipAddress);
}

describe('new accounts', () => {
  it('are limited to 60 an hour for an IP address, across instances', async () => {
    const instances = [server, await startInstance(server, { limits, trustProxy: 1 })];

    const counts = await countOutcomes(62, (index) =>
      setClientIp(requestSession(instances[index % 2]), '192.0.2.1'),
    );

    expect(counts).toEqual({ 200: 60, rate_limited: 2 });
  });

  it.each([
    ['another IPv4 address', '192.0.2.2', '192.0.2.3', 200],
    ['another IPv6 network', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['the same IPv6 network', '2001:db8:0:3::1', '2001:db8:0:3::2', 'rate_limited'],
    ['a client that forges the header', '192.0.2.4', '192.0.2.5, 192.0.2.4', 'rate_limited'],
  ])('are counted correctly for %s', async (_title, firstIp, secondIp, expected) => {
    const instance = await startInstance(server, {
      limits: { newAccountsPerIpPerHour: 1 },
      trustProxy: 1,
    });
    await setClientIp(requestSession(instance), firstIp).expect(200);

    expect(getOutcome(await setClientIp(requestSession(instance), secondIp))).toBe(expected);
  });

  it('do not include the sign-in of a known device', async () => {
    const { deviceKey } = await signIn(server);
    const instance = await startInstance(server, { limits: { newAccountsPerIpPerHour: 1 } });

    expect(getOutcome(await requestSession(instance, deviceKey))).toBe(200);
  });
});

describe('invite code guesses', () => {
  it('are limited to 10 an hour for a user', async () => {
    const device = await signIn(server);

    const counts = await countOutcomes(12, (index) =>
      setClientIp(requestJoin(device, '000000'), `198.51.100.${index}`),
    );

    expect(counts).toEqual({ invalid_invite_code: 10, rate_limited: 2 });
  });

  it('are limited to 10 an hour for an IP address', async () => {
    const devices = [await signIn(server), await signIn(server)];

    const counts = await countOutcomes(12, (index) =>
      setClientIp(requestJoin(devices[index % 2], '000000'), '192.0.2.6'),
    );

    expect(counts).toEqual({ invalid_invite_code: 10, rate_limited: 2 });
  });

  it.each([
    [59, 'rate_limited'],
    [61, 200],
  ])('once used up, answer the right code after %i minutes with %s', async (minutes, expected) => {
    const { workspace } = await createOwner(server);
    const device = await signIn(server);
    const sendGuess = (code) => setClientIp(requestJoin(device, code), `203.0.113.${minutes}`);
    await countOutcomes(10, () => sendGuess('000000'));

    advanceClock({ minutes });

    expect(getOutcome(await sendGuess(workspace.inviteCode))).toBe(expected);
  });

  it('do not include right ones', async () => {
    const instance = await startInstance(server, { limits: { inviteGuessesPerHour: 1 } });
    const { workspace } = await createOwner(instance);
    await requestJoin(await signIn(instance), workspace.inviteCode).expect(200);

    expect(getOutcome(await requestJoin(await signIn(instance), workspace.inviteCode))).toBe(200);
  });
});

describe('mail', () => {
  it('is limited to 5 codes an hour for an address', async () => {
    const devices = [await signIn(server), await signIn(server)];
    const email = generateEmail();

    const counts = await countOutcomes(6, (index) => requestEmailCode(devices[index % 2], email));

    expect(counts).toEqual({ 204: 5, rate_limited: 1 });
  });

  it('is limited to 60 codes an hour from an IP address', async () => {
    const device = await signIn(server);

    const counts = await countOutcomes(61, () =>
      setClientIp(requestEmailCode(device, generateEmail()), '192.0.2.7'),
    );

    expect(counts).toEqual({ 204: 60, rate_limited: 1 });
  });

  it('is limited to 10 feedback messages an hour from a user', async () => {
    const device = await signIn(server);

    const counts = await countOutcomes(11, () =>
      device.api.post('/feedback').send({ text: 'Hello', appVersion: '1.0.0' }),
    );

    expect(counts).toEqual({ 204: 10, rate_limited: 1 });
  });
});

describe('push', () => {
  it('is refused with 1,001 changes', async () => {
    const response = await requestPush(await createOwner(server), buildList(1001, buildClient));

    expect(response.body.error).toEqual({
      code: 'validation_failed',
      message: expect.stringMatching(/^changes: .*1000/),
    });
  });

  it('is refused above 5 MB', async () => {
    const changes = buildList(530, () => buildClient({ notes: 'я'.repeat(5000) }));

    expect(getOutcome(await requestPush(await createOwner(server), changes))).toBe(
      'payload_too_large',
    );
  });
});
