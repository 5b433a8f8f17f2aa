import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/buildServer.ts',
    // Each file has its own database and server, so files can share the loaded modules.
    isolate: false,
    // Each worker loads every module once and opens up to 20 of PostgreSQL's 100 connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
