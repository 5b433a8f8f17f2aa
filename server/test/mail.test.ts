import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/mailer.js';
import { runMaintenance } from '../src/maintenance.js';
import {
  addRecoveryEmail,
  connectDevice,
  getOutcome,
  requestEmailCode,
  signIn,
} from './support/devices.js';
import { advanceClock, runSql, startInstance, useTestServer } from './support/testServer.js';

const server = useTestServer();

async function startSmtpListener() {
  const listener = { url: '', messages: [], isRefusing: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const source = await readText(stream);
      if (listener.isRefusing) return callback(new Error('Try again later'));
      listener.messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
      return callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  listener.url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  return listener;
}

function sendFeedback(device, fields = {}) {
  return device.api
    .post('/feedback')
    .send({ text: 'Please add a dark map', appVersion: '1.2.3', ...fields });
}

describe('with an SMTP server', () => {
  let smtp;
  let instance;
  let device;

  beforeEach(async () => {
    await runSql(server, 'delete from feedback');
    smtp = await startSmtpListener();
    const mailer = createSmtpMailer({ smtpUrl: smtp.url, from: 'Fixday <no-reply@fixday.test>' });
    instance = await startInstance(server, { mailer });
    device = await signIn(instance);
  });

  async function waitForMessage() {
    await expect.poll(() => smtp.messages).toHaveLength(1);
    return smtp.messages[0];
  }

  async function sendFeedbackDuringOutage() {
    smtp.isRefusing = true;
    await sendFeedback(device).expect(204);
    await expect.poll(() => instance.logLines.join()).toContain('Mailing feedback failed');
    smtp.isRefusing = false;
  }

  it('mails feedback to the operator', async () => {
    await sendFeedback(device).expect(204);

    expect(await waitForMessage()).toEqual({
      recipients: ['feedback@fixday.test'],
      source: expect.stringContaining('App version: 1.2.3\r\n\r\nPlease add a dark map'),
    });
  });

  it("lets the operator reply to the author's recovery address", async () => {
    await addRecoveryEmail(server, connectDevice(server, device), 'author@fixday.test');

    await sendFeedback(device).expect(204);

    expect((await waitForMessage()).source).toContain('Reply-To: author@fixday.test');
  });

  it("keeps the user's text out of the headers", async () => {
    const text = 'a\r\nBcc: other@fixday.test';

    await sendFeedback(device, { text, appVersion: text }).expect(204);

    const [headers] = (await waitForMessage()).source.split('\r\n\r\n');
    expect(headers).not.toContain('other@fixday.test');
  });

  it('mails refused feedback once, however many instances retry', async () => {
    await sendFeedbackDuringOutage();

    advanceClock({ minutes: 1 });
    await Promise.all([runMaintenance(instance), runMaintenance(instance)]);
    advanceClock({ hours: 2 });
    await runMaintenance(instance);

    expect(smtp.messages).toHaveLength(1);
  });

  it('waits before it retries', async () => {
    await sendFeedbackDuringOutage();

    await runMaintenance(instance);

    expect(smtp.messages).toEqual([]);
  });

  it('mails a code to its address', async () => {
    await requestEmailCode(device, 'nina@fixday.test').expect(204);

    expect(smtp.messages).toEqual([
      { recipients: ['nina@fixday.test'], source: expect.stringMatching(/Your code is \d{6}/) },
    ]);
  });

  it('tells the user when a code could not be mailed', async () => {
    smtp.isRefusing = true;

    expect(getOutcome(await requestEmailCode(device, 'nina@fixday.test'))).toBe('mail_failed');
  });
});

describe('without an SMTP server', () => {
  it.each([
    ['feedback', (device) => sendFeedback(device)],
    ['a code', (device) => requestEmailCode(device, 'nina@fixday.test')],
  ])('says that %s cannot be mailed', async (_title, sendRequest) => {
    const device = await signIn(await startInstance(server, { mailer: null }));

    expect(getOutcome(await sendRequest(device))).toBe('mail_not_configured');
  });
});
