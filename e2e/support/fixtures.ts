import { randomBytes } from 'node:crypto';

import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';

import type { DataSet } from '../../dev/demo/dataSets';
import { type Demo, seedDemo } from '../../dev/demo/seedDemo';
import { createWorkspace, joinWorkspace, signInTestAccount } from '../../dev/demo/testAccounts';
import type { TestLogin } from '../../dev/testLogins';
import { Device } from './device';
import { createPagePool, launchPreview, type PagePool } from './pagePool';
import { getServerUrls } from './serverUrls';

interface DeviceOptions extends BrowserContextOptions {
  /** Without a login the device is a fresh install, on the Sign-in screen. */
  login?: TestLogin;
  /** Keeps the database in a file, so that it survives `page.reload()`. Slower than in memory. */
  isPersistent?: boolean;
}

export interface Options {
  dataSet: DataSet;
}

interface Fixtures {
  demoId: string;
  /** Using this fixture fills the test's workspace with demo data; otherwise it is empty. */
  demo: Demo;
  /** Each call opens another device. The test fails if any of them logs an error. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

async function ensureMembership(login: TestLogin, demoId: string, dataSet: DataSet) {
  const { apiUrl } = getServerUrls();
  const owner = await signInTestAccount(apiUrl, 'owner', demoId);
  const workspace = owner.session.workspace ?? (await createWorkspace(owner, dataSet));
  if (login === 'owner') return;
  const member = await signInTestAccount(apiUrl, 'member', demoId);
  if (!member.session.workspace) await joinWorkspace(member, workspace, dataSet);
}

function buildPreviewUrl(demoId: string, { login, isPersistent }: DeviceOptions) {
  const { apiUrl, printerUrl, previewUrl } = getServerUrls();
  const ports = { apiPort: new URL(apiUrl).port, printerPort: new URL(printerUrl).port };
  const database = isPersistent ? 'file' : 'memory';
  const query = new URLSearchParams({ ...ports, database, ...(login && { login, demoId }) });
  return `${previewUrl}/?${query}`;
}

export const test = baseTest.extend<Options & Fixtures, { pagePool: PagePool }>({
  dataSet: ['en', { option: true }],

  demoId: ({ dataSet }, provide) => provide(`${dataSet}-${randomBytes(8).toString('hex')}`),

  demo: async ({ demoId, dataSet }, provide) =>
    provide(await seedDemo({ ...getServerUrls(), demoId, dataSet })),

  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],

  openDevice: async (
    { pagePool, demoId, dataSet, locale, timezoneId, colorScheme, viewport },
    provide,
    testInfo,
  ) => {
    const devices: Device[] = [];

    await provide(async ({ login, isPersistent, ...overrides } = {}) => {
      const page = await pagePool.acquirePage({
        locale,
        timezoneId,
        colorScheme,
        viewport,
        ...overrides,
      });
      const device = new Device(page);
      devices.push(device);
      const url = buildPreviewUrl(demoId, { login, isPersistent });
      if (!login) {
        await launchPreview(page, url);
        return device;
      }
      await ensureMembership(login, demoId, dataSet);
      await launchPreview(page, url);
      // The tabs appear once the first sync is complete.
      await page.locator('[role=tab]').first().waitFor({ timeout: testInfo.timeout });
      return device;
    });

    const unexpectedErrors = devices.flatMap((device) => device.listUnexpectedErrors());
    for (const [index, { page }] of devices.entries()) {
      // After a failure Playwright replaces the worker, and the pool with it.
      if (testInfo.status === 'passed') {
        await pagePool.releasePage(page);
      } else if (!page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`) });
      }
    }
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});

export { expect };
