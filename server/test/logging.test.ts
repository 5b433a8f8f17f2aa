import { omit } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildClient, requestPush } from './support/changes.js';
import { createOwner, requestEmailCode, signIn } from './support/devices.js';
import { runSql, startInstance, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function waitForLogEntry(instance, statusCode) {
  const findEntry = () =>
    instance.logLines
      .map((line) => JSON.parse(line))
      .find((entry) => entry.res?.statusCode === statusCode);
  await expect.poll(findEntry).toBeDefined();
  return findEntry();
}

it('logs the method, the path and the status of a request, and nothing else of it', async () => {
  const device = await signIn(server);

  await device.api
    .post('/workspaces/join?source=link')
    .send({ inviteCode: 'ABCDEF', displayName: 'Marat' });

  const entry = await waitForLogEntry(server, 404);
  expect(omit(entry, ['level', 'time', 'pid', 'hostname', 'responseTime'])).toEqual({
    req: { method: 'POST', path: '/workspaces/join' },
    res: { statusCode: 404 },
    msg: 'request completed',
  });
});

describe('a failed statement', () => {
  let response;

  beforeAll(async () => {
    await runSql(server, "alter table clients add check (address <> '12 Garden Street')");
    response = await requestPush(await createOwner(server), [
      buildClient({ address: '12 Garden Street', notes: '\n    at home' }),
    ]);
  });

  it('is logged with its SQLSTATE and its location', async () => {
    const { err } = await waitForLogEntry(server, 500);

    expect(err.cause).toMatchObject({
      stack: expect.stringContaining('saveRows'),
      cause: { code: '23514' },
    });
  });

  it('is logged without its parameters', async () => {
    expect(JSON.stringify(await waitForLogEntry(server, 500))).not.toMatch(
      /Orlova|79160001122|Garden|at home/,
    );
  });

  it('is not described to the client', () => {
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'Internal server error' },
    });
  });
});

it('logs a mail failure without the recipient and the code', async () => {
  const mailer = {
    sendMail: ({ to, text }) => Promise.reject(new Error(`Refused ${to}: ${text}`)),
  };
  const instance = await startInstance(server, { mailer });

  await requestEmailCode(await signIn(instance), 'nina@fixday.test');

  expect(JSON.stringify(await waitForLogEntry(instance, 502))).not.toMatch(/nina@|Your code/);
});
