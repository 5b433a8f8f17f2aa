import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://localhost/fixday';

it('defaults to loopback, no trusted proxy, no mail and no assistant', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 0,
    mail: null,
    ai: null,
  });
});

it.each([
  'postgres:///fixday?host=/var/run/postgresql',
  'postgresql://user:p%40ss@[::1]:5433/fixday?sslmode=require',
])('accepts the DATABASE_URL %s', (databaseUrl) => {
  expect(parseConfig({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
});

it.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['DATABASE_URL', { DATABASE_URL: 'localhost:5432' }],
  ['PORT', { PORT: 'http' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://localhost' }],
  ['AI_MODEL', { AI_BASE_URL: 'http://localhost/v1' }],
])('names %s when given %o', (variableName, variables) => {
  expect(() => parseConfig({ DATABASE_URL, ...variables })).toThrow(`${variableName}: `);
});
