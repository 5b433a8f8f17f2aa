/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Europe/Berlin
 */
import { create as createAxios } from 'axios';

import { createFakeTransport, type FakeTransport } from '../../dev/fakeServer/fakeTransport';
import type { Database } from '../../src/database/database';
import { deleteRecord } from '../../src/database/recordWrites';
import {
  addAiExchange,
  clearAiMessages,
  listAiMessages,
} from '../../src/database/repositories/aiMessages';
import { pendingChanges } from '../../src/database/schema/device';
import { listMissingFields } from '../../src/domain/orderDraft';
import { requestDiagnosis, requestFinanceAdvice } from '../../src/services/assistant/advice';
import type { AssistantRequest } from '../../src/services/assistant/assistantRequest';
import { requestDraft } from '../../src/services/assistant/dispatcher';
import { buildDraftResponse } from '../support/assistant';
import { openTestDatabase } from '../support/database';
import {
  addTestPayment,
  createTestAppliance,
  createTestClient,
  createTestExpense,
  createTestOrder,
} from '../support/factories';

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };

let database: Database;
let transport: FakeTransport;
let request: AssistantRequest;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-27T00:30:00+01:00'), advanceTimers: true });
  database = await openTestDatabase();
  transport = createFakeTransport();
  transport.setHandler('POST /ai/chat', () => ({ text: 'A reply' }));
  request = {
    text: 'A question',
    language: 'en',
    workspace: { country: 'RU', currency: 'RUB' },
    database,
    apiClient: createAxios(transport.httpConfig),
    signal: new AbortController().signal,
  };
});

afterEach(() => jest.useRealTimers());

function getSentBody() {
  return transport.requests[0].body;
}

async function receiveDraft(fields) {
  transport.setHandler('POST /ai/chat', () => buildDraftResponse(fields));
  const { draft } = await requestDraft(request);
  return draft;
}

async function addExchanges(exchangeCount: number) {
  for (let number = 1; number <= exchangeCount; number += 1) {
    await addAiExchange(database, 'diagnose', `Question ${number}`, { text: `Reply ${number}` });
  }
}

describe('the chat history', () => {
  it('keeps the latest 100 messages of a mode', async () => {
    await addExchanges(51);

    expect((await listAiMessages(database, 'diagnose'))[0].text).toBe('Question 2');
  });

  it('is kept when another mode is cleared', async () => {
    await addExchanges(1);

    await clearAiMessages(database, 'finance');

    expect(await listAiMessages(database, 'diagnose')).toHaveLength(2);
  });
});

describe('requestDiagnosis', () => {
  it('sends only the category, brand and model of an appliance', async () => {
    const { id: clientId } = await createTestClient(database);
    const appliance = await createTestAppliance(database, {
      clientId,
      brand: 'LG',
      model: 'F2J3',
      serial: '904KW',
    });

    await requestDiagnosis(request, appliance);

    expect(getSentBody().context).toEqual({ category: 'washer', brand: 'LG', model: 'F2J3' });
  });

  it('sends at most 20 messages', async () => {
    await addExchanges(15);

    await requestDiagnosis(request, null);

    expect(getSentBody().messages).toHaveLength(20);
  });

  it('shortens a stored reply to the length that the server accepts', async () => {
    await addAiExchange(database, 'diagnose', 'Why?', { text: 'a'.repeat(5000) });

    await requestDiagnosis(request, null);

    expect(getSentBody().messages[1].text).toHaveLength(4000);
  });

  it('waits 30 seconds for the reply', async () => {
    const post = jest.spyOn(request.apiClient, 'post');

    await requestDiagnosis(request, null);

    expect(post.mock.lastCall?.[2]?.timeout).toBe(30_000);
  });
});

describe('requestFinanceAdvice', () => {
  it('sends the totals of the period and of the previous one', async () => {
    await addTestPayment(database, { amountMinor: 315_000, paidAt: '2027-03-05T10:00:00.000Z' });
    await addTestPayment(database, { amountMinor: 120_000, paidAt: '2027-02-05T10:00:00.000Z' });
    await createTestExpense(database, { amountMinor: 50_000, category: 'fuel' });

    await requestFinanceAdvice(request, MARCH);

    expect(getSentBody().context).toMatchObject({
      period: {
        incomeMinor: 315_000,
        profitMinor: 265_000,
        expensesByCategoryMinor: { fuel: 50_000 },
      },
      previousPeriod: { firstDate: '2027-02-01', incomeMinor: 120_000 },
    });
  });

  it('sends no name, phone or note', async () => {
    const client = await createTestClient(database, {
      name: 'Nina Orlova',
      phone: '+79160001122',
      notes: 'Has a terrier',
    });
    const order = await createTestOrder(database, { clientId: client.id, notes: 'Ring twice' });
    await addTestPayment(database, { orderId: order.id });
    await createTestExpense(database, { orderId: order.id, note: 'Taxi to Orlova' });

    await requestFinanceAdvice(request, MARCH);

    expect(JSON.stringify(getSentBody())).not.toMatch(/Orlova|9160001122|terrier|Ring twice/);
  });

  it('sends no history of another mode', async () => {
    await addAiExchange(database, 'dispatcher', 'Orlova, the oven sparks', { text: '' });
    await addExchanges(1);

    await requestFinanceAdvice(request, MARCH);

    expect(getSentBody().messages).toEqual([{ role: 'user', text: 'A question' }]);
  });
});

describe('requestDraft', () => {
  it('sends the local date at 00:30, when UTC is still on the previous day', async () => {
    await receiveDraft({});

    expect(getSentBody().context).toEqual({
      localDate: '2027-03-27',
      localTime: '00:30',
      utcOffsetMinutes: 60,
    });
  });

  it('saves nothing', async () => {
    await receiveDraft({ clientName: 'Orlova', phone: '89160001122', fault: 'Sparks' });

    expect(await database.orm.$count(pendingChanges)).toBe(0);
  });

  it('converts the visit time with the offset of its own day, after the clocks change', async () => {
    const draft = await receiveDraft({
      visitDate: '2027-03-28',
      visitStartTime: '14:00',
      visitEndTime: '16:00',
    });

    expect(draft).toMatchObject({
      visitStart: '2027-03-28T12:00:00.000Z',
      visitEnd: '2027-03-28T14:00:00.000Z',
    });
  });

  it('drops an end time that is before the start', async () => {
    const draft = await receiveDraft({ visitStartTime: '14:00', visitEndTime: '13:00' });

    expect(draft.visitEnd).toBeNull();
  });

  it('plans a visit that has only a time for today', async () => {
    expect((await receiveDraft({ visitStartTime: '14:00' })).visitStart).toBe(
      '2027-03-27T13:00:00.000Z',
    );
  });

  it('invents no time for a visit that has only a day', async () => {
    expect(await receiveDraft({ visitDate: '2027-03-29' })).toMatchObject({
      visitDate: '2027-03-29',
      visitStart: null,
    });
  });

  it('lists the required fields that the text lacked', async () => {
    expect(listMissingFields(await receiveDraft({ clientName: 'Orlova' }))).toEqual([
      'phone',
      'fault',
    ]);
  });

  it.each([
    ['a phone in another spelling', { clientName: 'Петя', phone: '8 (916) 000-11-22' }],
    ['a surname that only they have', { clientName: 'елкин' }],
  ])('matches an existing client by %s', async (_description, fields) => {
    const client = await createTestClient(database, { name: 'Пётр Ёлкин', phone: '+79160001122' });

    expect(await receiveDraft(fields)).toMatchObject({
      clientId: client.id,
      clientName: 'Пётр Ёлкин',
      phone: '+79160001122',
    });
  });

  it.each([
    ['a name that two clients have', { clientName: 'Orlova' }],
    ['a part of a word', { clientName: 'Nin' }],
    ['a known name with another phone', { clientName: 'Nina Orlova', phone: '89165550000' }],
  ])('matches no client by %s', async (_description, fields) => {
    await createTestClient(database, { name: 'Nina Orlova' });
    await createTestClient(database, { name: 'Vera Orlova' });

    expect((await receiveDraft(fields)).clientId).toBeNull();
  });

  it('does not match a deleted client', async () => {
    const client = await createTestClient(database, { name: 'Nina Orlova' });
    await deleteRecord(database, 'clients', client.id);

    expect((await receiveDraft({ clientName: 'Orlova' })).clientId).toBeNull();
  });
});
