import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { Options } from '../support/fixtures';

export default defineConfig<Options>(baseConfig, {
  testDir: __dirname,
  testMatch: 'capture.ts',
  workers: 1,
  use: { deviceScaleFactor: 1.5 },
  projects: [
    { name: 'en', use: { dataSet: 'en' } },
    { name: 'ru', use: { dataSet: 'ru', locale: 'ru-RU', colorScheme: 'dark' } },
    { name: 'long', use: { dataSet: 'long', locale: 'ru-RU', colorScheme: 'dark' } },
  ],
});
