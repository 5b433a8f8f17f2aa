import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/tools/chromium';
import { getLateMorningTimeZone } from './e2e/support/timeZone';

// Workers load this file too, and must keep the zone that the run started with.
process.env.E2E_TIME_ZONE ??= getLateMorningTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-write'],
    actionTimeout: 20_000,
  },
});
