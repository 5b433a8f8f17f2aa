import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

import type { FailingService, FakeDevice, FakePermission } from '../../dev/browser/fakeDevice';
import type { StackParamList } from '../../src/navigation/routes';
import { closePreview, launchPreview } from './pagePool';

// These globals exist in the page; see createBrowserFakes.
declare const fakeDevice: FakeDevice;
declare const navigationRef: { navigate: (name: string, params: unknown) => void };

const IDLE_DURATION_MS = 150;
const IDLE_TIMEOUT_MS = 3000;

/** One browser context, driven as a user's device. */
export class Device {
  private consoleErrors: string[] = [];
  // Chromium itself logs each failed request, which is routine for an offline-first app.
  private allowedErrors = [/^Failed to load resource/];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  allowConsoleError(pattern: RegExp) {
    this.allowedErrors.push(pattern);
  }

  listUnexpectedErrors() {
    return this.consoleErrors.filter(
      (text) => !this.allowedErrors.some((pattern) => pattern.test(text)),
    );
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Keeps only what the app has stored. It works offline too. */
  async restartApp() {
    await closePreview(this.page);
    await this.waitForIdle();
    await launchPreview(this.page, this.page.url());
  }

  async openRoute<Name extends keyof StackParamList>(name: Name, params?: StackParamList[Name]) {
    const route: { name: string; params: unknown } = { name, params };
    await this.page.evaluate(({ name, params }) => navigationRef.navigate(name, params), route);
  }

  /** Waits until the screen and the database stop changing. A running animation ends the wait late. */
  async waitForIdle() {
    await this.page.evaluate(
      async ({ idleDurationMs, timeoutMs }) => {
        let lastActivityMs = performance.now();
        let deadlineMs = lastActivityMs + timeoutMs;
        const observer = new MutationObserver(() => (lastActivityMs = performance.now()));
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
        while (performance.now() < Math.min(lastActivityMs + idleDurationMs, deadlineMs)) {
          await new Promise((resolve) => setTimeout(resolve, idleDurationMs / 5));
          if (fakeDevice.isDatabaseBusy) {
            lastActivityMs = performance.now();
            deadlineMs = lastActivityMs + timeoutMs;
          }
        }
        observer.disconnect();
      },
      { idleDurationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
    );
  }

  /** Runs `action`, then waits until the pull that it causes has been stored. */
  async waitForPull(action: () => Promise<unknown>) {
    const [request] = await Promise.all([
      this.page.waitForRequest(/\/sync\/pull/, { timeout: 60_000 }),
      action(),
    ]);
    await (await request.response())?.finished();
    await this.waitForIdle();
  }

  /** Syncs now, as a return to the foreground does, instead of waiting for the next poll. */
  async syncNow() {
    await this.waitForPull(() =>
      this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    );
  }

  /** Runs `action` and returns the file that it hands to the share sheet. */
  async readSharedFile(action: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** Runs `action` and answers the photo or document picker that it opens. */
  async pickFile(file: Parameters<FileChooser['setFiles']>[0], action: () => Promise<unknown>) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await fileChooser.setFiles(file);
  }

  /** Answers the open system picker with a date (`2027-01-26`) or a time (`10:00`). */
  async pickDateOrTime(value: string) {
    await this.page.getByLabel('Picker value').fill(value);
    await this.page.getByRole('button', { name: 'OK', exact: true }).click();
  }

  /** Returns what the app has handed to the system so far. */
  readOutputs() {
    return this.page.evaluate(() => {
      const { openedUrls, sharedTexts, copiedTexts, reminders } = fakeDevice;
      return { openedUrls, sharedTexts, copiedTexts, reminders };
    });
  }

  async openReminder(orderId: string) {
    await this.page.evaluate((id) => fakeDevice.openReminder?.(id), orderId);
  }

  async setDeniedPermissions(permissions: FakePermission[]) {
    await this.page.evaluate((values) => (fakeDevice.deniedPermissions = values), permissions);
  }

  async setFailingServices(services: FailingService[]) {
    this.allowConsoleError(/Simulated failure|Failed query/);
    await this.page.evaluate((values) => (fakeDevice.failingServices = values), services);
  }
}
