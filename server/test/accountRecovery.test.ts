import { describe, expect, it } from 'vitest';
import {
  addRecoveryEmail,
  createOwner,
  generateEmail,
  getOutcome,
  receiveEmailCode,
  recoverOnNewDevice,
  requestEmailCode,
  signIn,
} from './support/devices.js';
import { advanceClock, runSql, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function startConfirmation(email = generateEmail()) {
  const device = await signIn(server);
  return { device, email, code: await receiveEmailCode(server, device, email) };
}

function confirmEmail({ device, email, code }) {
  return device.api.post('/account/email/confirm').send({ email, code });
}

function recoverAccount({ device, email, code }) {
  return device.api.post('/account/recover').send({ email, code });
}

function getWrongCode({ code }) {
  return code === '000000' ? '000001' : '000000';
}

async function submitWrongCodes(confirmation, guessCount) {
  const code = getWrongCode(confirmation);
  await Promise.all(
    Array.from({ length: guessCount }, () => confirmEmail({ ...confirmation, code }).expect(400)),
  );
}

describe('e-mail code', () => {
  it('sets the recovery address', async () => {
    const { body } = await confirmEmail(await startConfirmation('nina@fixday.test'));

    expect(body.email).toBe('nina@fixday.test');
  });

  it('accepts an address and a code as people type them', async () => {
    const { device, code } = await startConfirmation(' Pavel@Fixday.test ');

    const { body } = await confirmEmail({
      device,
      email: 'PAVEL@fixday.test',
      code: `${code.slice(0, 3)} ${code.slice(3)} `,
    });

    expect(body.email).toBe('pavel@fixday.test');
  });

  it("is mailed in the user's language", async () => {
    await requestEmailCode(await signIn(server), generateEmail(), 'ru');

    expect(server.mailer.sentMails.at(-1).text).toMatch(/^Ваш код: \d{6}\n/);
  });

  it('works once', async () => {
    const confirmation = await startConfirmation();
    await confirmEmail(confirmation).expect(200);

    expect(getOutcome(await confirmEmail(confirmation))).toBe('invalid_email_code');
  });

  it.each([
    [9, 200],
    [10, 'invalid_email_code'],
  ])('after %i minutes gives %s', async (minutes, expected) => {
    const confirmation = await startConfirmation();

    advanceClock({ minutes });

    expect(getOutcome(await confirmEmail(confirmation))).toBe(expected);
  });

  it.each([
    [4, 200],
    [5, 'invalid_email_code'],
  ])('after %i wrong guesses gives %s', async (guessCount, expected) => {
    const confirmation = await startConfirmation();

    await submitWrongCodes(confirmation, guessCount);

    expect(getOutcome(await confirmEmail(confirmation))).toBe(expected);
  });

  it('does not work for another address', async () => {
    const email = await addRecoveryEmail(server, await createOwner(server));
    const confirmation = await startConfirmation();

    expect(getOutcome(await recoverAccount({ ...confirmation, email }))).toBe('invalid_email_code');
  });

  it('does not work on another device', async () => {
    const confirmation = await startConfirmation();
    const device = await signIn(server);

    expect(getOutcome(await confirmEmail({ ...confirmation, device }))).toBe('invalid_email_code');
  });

  it('does not move an address away from another account', async () => {
    const email = await addRecoveryEmail(server, await createOwner(server));

    expect(getOutcome(await confirmEmail(await startConfirmation(email)))).toBe('email_in_use');
  });

  it('stays usable for recovery after email_in_use', async () => {
    const confirmation = await startConfirmation(
      await addRecoveryEmail(server, await createOwner(server)),
    );
    await confirmEmail(confirmation).expect(409);

    expect(getOutcome(await recoverAccount(confirmation))).toBe(200);
  });
});

describe('recovery', () => {
  it("attaches a new device's key to the account and its workspace", async () => {
    const owner = await createOwner(server);
    const email = await addRecoveryEmail(server, owner);

    const { deviceKey } = await recoverOnNewDevice(server, email);

    expect(await signIn(server, deviceKey)).toMatchObject({
      userId: owner.userId,
      email,
      workspace: owner.workspace,
    });
  });

  it('deletes the empty account that the new device signed in with', async () => {
    const confirmation = await startConfirmation(
      await addRecoveryEmail(server, await createOwner(server)),
    );

    await recoverAccount(confirmation).expect(200);

    expect(
      await runSql(server, 'select id from users where id = $1', [confirmation.device.userId]),
    ).toEqual([]);
  });

  it.each([
    ['has an account', true],
    ['has no account', false],
  ])('reveals nothing without the code when the address %s', async (_title, hasAccount) => {
    const email = hasAccount
      ? await addRecoveryEmail(server, await signIn(server))
      : generateEmail();
    const confirmation = await startConfirmation(email);
    const code = getWrongCode(confirmation);

    const { body } = await recoverAccount({ ...confirmation, code });

    expect(body.error).toEqual({
      code: 'invalid_email_code',
      message: 'code is wrong, expired or already used',
    });
  });

  it('tells the holder of the code that the address has no account', async () => {
    expect(getOutcome(await recoverAccount(await startConfirmation()))).toBe('account_not_found');
  });

  it('refuses to abandon the workspace of the current account', async () => {
    const email = await addRecoveryEmail(server, await createOwner(server));
    const device = await createOwner(server);
    const code = await receiveEmailCode(server, device, email);

    expect(getOutcome(await recoverAccount({ device, email, code }))).toBe('already_in_workspace');
  });
});
