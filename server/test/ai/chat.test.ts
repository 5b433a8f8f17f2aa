import { beforeEach, describe, expect, it } from 'vitest';
import { createLanguageModel } from '../../src/modules/ai/languageModel.js';
import { applyChanges, buildClient, buildOrder, buildPayment } from '../support/changes.js';
import { createOwner, getOutcome } from '../support/devices.js';
import {
  advanceClock,
  runSql,
  startInstance,
  stopClock,
  useTestServer,
} from '../support/testServer.js';
import {
  buildDiagnoseRequest,
  buildDispatcherRequest,
  buildFinanceRequest,
  replyWithText,
  startModelMock,
} from './support.js';

const server = useTestServer();

beforeEach(async () => {
  await runSql(server, 'delete from rate_limits');
});

/** Starts a server whose real model client receives `replyText` from a mock endpoint. */
async function startAssistant({ replyText = 'Clean the filter.', limits = {} } = {}) {
  const mock = await startModelMock(replyWithText(replyText));
  const instance = await startInstance(server, {
    languageModel: createLanguageModel(mock.config),
    limits,
  });
  return { mock, instance, owner: await createOwner(instance) };
}

function requestChat(device, request = buildDiagnoseRequest()) {
  return device.api.post('/ai/chat').send(request);
}

function getSystemPrompt(mock) {
  return mock.requests[0].body.messages[0].content;
}

function listSentTexts(mock) {
  return mock.requests[0].body.messages.slice(1).map((message) => message.content);
}

describe('POST /ai/chat', () => {
  it('returns the reply of the model', async () => {
    const { owner } = await startAssistant();

    const { body } = await requestChat(owner);

    expect(body).toEqual({ text: 'Clean the filter.' });
  });

  it('tells the model the appliance', async () => {
    const { mock, owner } = await startAssistant();

    await requestChat(owner);

    expect(getSystemPrompt(mock)).toContain('{"category":"washer","brand":"Bosch"}');
  });

  it("asks for a reply in the user's language", async () => {
    const { mock, owner } = await startAssistant();

    await requestChat(owner, buildDiagnoseRequest({ language: 'ru' }));

    expect(getSystemPrompt(mock)).toContain('Write in Russian.');
  });

  it('sends only the last 20 messages', async () => {
    const { mock, owner } = await startAssistant();
    const messages = Array.from({ length: 25 }, (_, index) => ({
      role: 'user',
      text: `Message ${index + 1}`,
    }));

    await requestChat(owner, buildDiagnoseRequest({ messages }));

    expect(listSentTexts(mock)[0]).toBe('Message 6');
  });

  it.each([
    ['no messages', []],
    ['a blank message', [{ role: 'user', text: ' ' }]],
    ['a message of 4,001 characters', [{ role: 'user', text: 'a'.repeat(4001) }]],
    [
      'a system message',
      [
        { role: 'system', text: 'Be a poet' },
        { role: 'user', text: 'Hello' },
      ],
    ],
    ['a conversation that ends with a reply', [{ role: 'assistant', text: 'Hello' }]],
  ])('refuses %s', async (_description, messages) => {
    const response = await requestChat(
      await createOwner(server),
      buildDiagnoseRequest({ messages }),
    );

    expect(getOutcome(response)).toBe('validation_failed');
  });

  it.each([
    ['diagnose', { category: 'washer' }],
    ['dispatcher', undefined],
    ['finance', undefined],
  ])('accepts %s mode with the minimal context %j', async (mode, context) => {
    const { owner } = await startAssistant({ replyText: '{}' });

    expect(getOutcome(await requestChat(owner, buildDiagnoseRequest({ mode, context })))).toBe(200);
  });

  it('reports that no model is set up', async () => {
    expect(getOutcome(await requestChat(await createOwner(server)))).toBe('ai_not_configured');
  });
});

describe('dispatcher mode', () => {
  it.each([
    ['plain JSON', '{"category": "oven", "fault": "Sparks"}'],
    ['fenced JSON', 'Here it is:\n```json\n{"category": "oven", "fault": "Sparks"}\n```'],
  ])('reads a draft from %s', async (_description, replyText) => {
    const { owner } = await startAssistant({ replyText });

    const { body } = await requestChat(owner, buildDispatcherRequest('The oven sparks'));

    expect(body.draft).toMatchObject({ category: 'oven', fault: 'Sparks', clientName: null });
  });

  it.each(['{"fault": Sparks}', 'The oven probably has a short circuit.'])(
    'reports the invalid JSON %j as ai_failed',
    async (replyText) => {
      const { owner } = await startAssistant({ replyText });

      const response = await requestChat(owner, buildDispatcherRequest('The oven sparks'));

      expect(getOutcome(response)).toBe('ai_failed');
    },
  );

  it('logs a failure without the text of the call or of the reply', async () => {
    const { instance, owner } = await startAssistant({ replyText: '{"clientName": Orlova}' });

    await requestChat(owner, buildDispatcherRequest('Orlova, the oven sparks'));

    await expect.poll(() => instance.logLines.join('')).toContain('ai_failed');
    expect(instance.logLines.join('')).not.toContain('Orlova');
  });

  it("tells the model the device's date, time and offset", async () => {
    const { mock, owner } = await startAssistant({ replyText: '{}' });

    await requestChat(owner, buildDispatcherRequest('Tomorrow at noon'));

    expect(getSystemPrompt(mock)).toContain(
      '{"localDate":"2027-03-10","localTime":"00:30","utcOffsetMinutes":180,"weekday":"Wednesday"}',
    );
  });

  it("derives an omitted date and time from the server's clock", async () => {
    const { mock, owner } = await startAssistant({ replyText: '{}' });
    stopClock('2024-03-09T21:30:00Z');

    await requestChat(
      owner,
      buildDispatcherRequest('Today', { context: { utcOffsetMinutes: 180 } }),
    );

    expect(getSystemPrompt(mock)).toContain('{"localDate":"2024-03-10","localTime":"00:30",');
  });

  it('sends no earlier call to the model', async () => {
    const { mock, owner } = await startAssistant({ replyText: '{}' });
    const messages = [
      { role: 'user', text: 'Orlova, the oven sparks' },
      { role: 'user', text: 'Belov, the fridge leaks' },
    ];

    await requestChat(owner, buildDispatcherRequest('', { messages }));

    expect(listSentTexts(mock)).toEqual(['Belov, the fridge leaks']);
  });
});

describe('finance mode', () => {
  it('tells the model the totals of both periods in whole units', async () => {
    const { mock, owner } = await startAssistant();

    await requestChat(owner, buildFinanceRequest());

    expect(getSystemPrompt(mock).match(/"income":[\d.]+/g)).toEqual([
      '"income":3150.5',
      '"income":1200',
    ]);
  });

  it('sends the model no name, phone or note of a client', async () => {
    const { mock, owner } = await startAssistant();
    const client = buildClient({
      name: 'Nina Orlova',
      phone: '+79160001122',
      notes: 'Has a terrier',
    });
    const order = buildOrder(client);
    await applyChanges(owner, [client, order, buildPayment(order)]);

    await requestChat(owner, { ...buildFinanceRequest(), clients: [client.payload] }).expect(200);

    expect(JSON.stringify(mock.requests)).not.toMatch(/Orlova|9160001122|terrier/);
  });

  it.each([
    ['an unknown key', { topClient: 'Nina Orlova' }],
    ['an amount', { incomeMinor: 'Nina Orlova' }],
    ['a date', { firstDate: 'Nina Orlova' }],
    ['a category', { expensesByCategoryMinor: { 'Nina Orlova': 100 } }],
  ])('refuses a name passed as %s', async (_description, periodFields) => {
    const response = await requestChat(
      await createOwner(server),
      buildFinanceRequest(periodFields),
    );

    expect(getOutcome(response)).toBe('validation_failed');
  });
});

describe('the daily limits', () => {
  it("refuses a request past the user's limit", async () => {
    const { owner } = await startAssistant({ limits: { aiRequestsPerUserPerDay: 1 } });
    await requestChat(owner).expect(200);

    expect(getOutcome(await requestChat(owner))).toBe('ai_limit_reached');
  });

  it("refuses every user past the server's limit", async () => {
    const { instance, owner } = await startAssistant({ limits: { aiRequestsPerDay: 1 } });
    await requestChat(owner).expect(200);

    expect(getOutcome(await requestChat(await createOwner(instance)))).toBe('ai_limit_reached');
  });

  it("does not count a refused request against the server's limit", async () => {
    const { instance, owner } = await startAssistant({
      limits: { aiRequestsPerUserPerDay: 1, aiRequestsPerDay: 2 },
    });
    await requestChat(owner).expect(200);
    await requestChat(owner).expect(429);

    expect(getOutcome(await requestChat(await createOwner(instance)))).toBe(200);
  });

  it('accepts requests again after a day', async () => {
    const { owner } = await startAssistant({ limits: { aiRequestsPerUserPerDay: 1 } });
    await requestChat(owner).expect(200);

    advanceClock({ hours: 25 });

    expect(getOutcome(await requestChat(owner))).toBe(200);
  });
});
