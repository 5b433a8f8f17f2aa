import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createFakeLanguageModel } from '../dev/fakeLanguageModel.js';
import { pullResponseSchema } from '../src/modules/sync/schemas.js';
import { SYNCED_TABLES } from '../src/modules/sync/tables.js';
import {
  applyChanges,
  buildEdit,
  buildRecordOfEveryTable,
  pullPage,
  requestPull,
  requestPush,
} from './support/changes.js';
import { getOutcome, PDF_BYTES } from './support/devices.js';
import { createFixture, getValidInput, OPERATIONS, sendOperation } from './support/operations.js';
import { runSql, useTestServer } from './support/testServer.js';

// Valid JSON that PostgreSQL, or a careless conversion, fails on.
const BOUNDARY_VALUES = [
  undefined,
  null,
  true,
  [],
  {},
  '',
  '\u0000',
  'a\ud800',
  'a'.repeat(6000),
  '__proto__',
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  '0000-01-01',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.9999Z',
  '2027-02-30T00:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
  { toString: 1, length: 1e9 },
];
const MALFORMED_VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 1, numRuns: 10 }),
];

/** Returns a copy of `value` for each of its nested properties, with that one set to `replacement`. */
function listMutations(value, replacement) {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [replacement, ...listMutations(child, replacement)].map((mutatedChild) =>
      Object.assign(structuredClone(value), { [key]: mutatedChild }),
    ),
  );
}

const server = useTestServer({ languageModel: createFakeLanguageModel() });
let fixture;
let api;

beforeAll(async () => {
  fixture = await createFixture(server);
  api = fixture.owner.api;
  // Only a workspace that has been restored merges copies.
  await runSql(server, 'update workspaces set epoch = version where id = $1', [
    fixture.owner.workspace.id,
  ]);
});

describe('no server error comes from', () => {
  const jsonOperations = OPERATIONS.filter(
    (operation) => operation.requestBody?.content['application/json'],
  );
  const parameterOperations = OPERATIONS.filter((operation) => operation.path.includes('{'));

  it.each(jsonOperations)('a malformed body for $route', async (operation) => {
    const validBody = getValidInput(operation, fixture).body;
    const mutations = MALFORMED_VALUES.flatMap((value) => listMutations(validBody, value));
    const bodies = fc.sample(fc.constantFrom(...mutations), {
      seed: 1,
      numRuns: 40,
      unbiased: true,
    });

    for (const body of [undefined, [], ...bodies]) {
      const { status } = await sendOperation(api, operation, { body });
      expect(status, JSON.stringify(body)).toBeLessThan(500);
    }
  });

  it.each(parameterOperations)('a malformed path for $route', async (operation) => {
    const validParameters = getValidInput(operation, fixture).parameters;
    const values = ['1', '%00', '%E0%A4%A', 'constructor'];

    for (const parameters of values.flatMap((value) => listMutations(validParameters, value))) {
      expect(getOutcome(await sendOperation(api, operation, { parameters }))).toBe(
        'validation_failed',
      );
    }
  });

  it('a malformed value in any field of any table', async () => {
    const inserts = buildRecordOfEveryTable();
    await applyChanges(fixture.owner, inserts);

    for (const value of MALFORMED_VALUES) {
      const edits = inserts.flatMap((insert) =>
        Object.keys(SYNCED_TABLES[insert.table].fieldsSchema.shape).map((field) =>
          buildEdit(insert, { [field]: value }),
        ),
      );
      await requestPush(fixture.owner, edits).expect(200);
      expect(pullResponseSchema.safeParse(await pullPage(fixture.owner)).error).toBeUndefined();
    }
  });
});

describe('validation_failed is the answer to', () => {
  it.each([
    ['truncated JSON', () => api.post('/sync/push').type('json').send('{"changes":[')],
    [
      'a body that is not gzip',
      () => api.post('/feedback').set('Content-Encoding', 'gzip').send({}),
    ],
    [
      'an unknown charset',
      () => api.post('/feedback').type('application/json; charset=x').send('{}'),
    ],
    ['a repeated query parameter', () => requestPull(fixture.owner, ['a', 'b'])],
    ['an upload without a file', () => api.post('/photos/upload').field('fileKey', 'a.jpg')],
    [
      'an upload without a key',
      () => api.post('/certificates/upload').attach('file', PDF_BYTES, 'a'),
    ],
    ['an upload as JSON', () => api.post('/photos/upload').send({ fileKey: 'a.jpg' })],
    [
      'multipart without a boundary',
      () => api.post('/photos/upload').type('multipart/form-data').send('a'),
    ],
    [
      'truncated multipart',
      () => api.post('/photos/upload').type('multipart/form-data; boundary=b').send('--b\r\n'),
    ],
  ])('%s', async (_title, sendRequest) => {
    expect(getOutcome(await sendRequest())).toBe('validation_failed');
  });
});

it('answers an unknown route with a JSON error', async () => {
  expect(getOutcome(await api.get('/dev/mail'))).toBe('not_found');
});
