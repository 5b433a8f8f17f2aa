import { randomBytes } from 'node:crypto';

import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';

import type { DataSet } from '../../dev/demo/dataSets';
import { type Demo, seedDemo } from '../../dev/demo/seedDemo';
import { createWorkspace, joinWorkspace, signInTestAccount } from '../../dev/demo/testAccounts';
import type { TestLogin } from '../../dev/testLogins';
import { Device } from './device';
import { getServerUrls } from './serverUrls';

interface DeviceOptions extends BrowserContextOptions {
  /** Without a login the device is a fresh install, on the Sign-in screen. */
  login?: TestLogin;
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

function buildPreviewUrl(demoId: string, login?: TestLogin) {
  const { apiUrl, printerUrl, previewUrl } = getServerUrls();
  const ports = { apiPort: new URL(apiUrl).port, printerPort: new URL(printerUrl).port };
  return `${previewUrl}/?${new URLSearchParams({ ...ports, ...(login && { login, demoId }) })}`;
}

export const test = baseTest.extend<Options & Fixtures>({
  dataSet: ['en', { option: true }],

  demoId: ({ dataSet }, provide) => provide(`${dataSet}-${randomBytes(8).toString('hex')}`),

  demo: async ({ demoId, dataSet }, provide) =>
    provide(await seedDemo({ ...getServerUrls(), demoId, dataSet })),

  openDevice: async ({ browser, demoId, dataSet }, provide, testInfo) => {
    const devices: Device[] = [];

    await provide(async ({ login, ...contextOptions } = {}) => {
      const device = new Device(
        await browser.newContext(contextOptions).then((context) => context.newPage()),
      );
      devices.push(device);
      const openPreview = () => device.page.goto(buildPreviewUrl(demoId, login));
      if (!login) {
        await openPreview();
        return device;
      }
      await ensureMembership(login, demoId, dataSet);
      await device.waitForPull(openPreview);
      await device.page.getByRole('tab').first().waitFor();
      return device;
    });

    const unexpectedErrors = devices.flatMap((device) => device.listUnexpectedErrors());
    for (const [index, { page }] of devices.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`device-${index + 1}.png`) });
      }
      await page.context().close();
    }
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },
});

export { expect };
