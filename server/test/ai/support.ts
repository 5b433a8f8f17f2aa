import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { onTestFinished } from 'vitest';

export function buildCompletion(message, finishReason = 'stop') {
  return {
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
    ],
  };
}

export function replyWithText(content) {
  return (response) => response.json(buildCompletion({ content }));
}

/** Starts an OpenAI-compatible endpoint on loopback, until the current test ends. */
export async function startModelMock(respond) {
  const requests = [];
  const server = express()
    .use(express.json())
    .post('/v1/chat/completions', (request, response) => {
      requests.push({ headers: request.headers, body: request.body });
      respond(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  return {
    requests,
    config: { baseUrl: `http://127.0.0.1:${port}/v1`, apiKey: 'test-key', model: 'test-model' },
  };
}

export function buildDiagnoseRequest(fields = {}) {
  return {
    mode: 'diagnose',
    language: 'en',
    messages: [{ role: 'user', text: 'It hums but does not drain' }],
    context: { category: 'washer', brand: 'Bosch' },
    ...fields,
  };
}

export function buildDispatcherRequest(text, fields = {}) {
  return {
    mode: 'dispatcher',
    language: 'en',
    messages: [{ role: 'user', text }],
    context: { localDate: '2027-03-10', localTime: '00:30', utcOffsetMinutes: 180 },
    ...fields,
  };
}

export function buildFinanceRequest(periodFields = {}) {
  const period = {
    firstDate: '2027-03-01',
    lastDate: '2027-03-31',
    incomeMinor: 315_050,
    expensesMinor: 50_000,
    profitMinor: 265_050,
    doneOrderCount: 1,
    averageTotalMinor: 315_050,
    expensesByCategoryMinor: { fuel: 50_000 },
    incomeByMethodMinor: { cash: 315_050 },
  };
  return {
    mode: 'finance',
    language: 'en',
    messages: [{ role: 'user', text: 'How is this month going?' }],
    context: {
      currency: 'RUB',
      localDate: '2027-03-10',
      period: { ...period, ...periodFields },
      previousPeriod: {
        ...period,
        firstDate: '2027-02-01',
        lastDate: '2027-02-28',
        incomeMinor: 120_000,
      },
    },
  };
}
