import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { isEqual } from 'es-toolkit';

import type { AppControls } from '../../dev/DevApp';

// This global exists in the page.
declare const appControls: AppControls;

export async function launchPreview(page: Page, url: string) {
  if (page.url() === 'about:blank') {
    await page.goto(url);
    return;
  }
  await page.evaluate((nextUrl) => {
    history.replaceState(null, '', nextUrl);
    return appControls.launchApp();
  }, url);
}

export async function closePreview(page: Page) {
  await page.evaluate(() => appControls.closeApp());
  await page.locator('#root:empty').waitFor({ state: 'attached' });
  // A late response must not write to the storage of the next launch.
  await page.evaluate(() => window.stop());
}

async function resetPage(page: Page, { viewport }: BrowserContextOptions) {
  page.removeAllListeners('console');
  page.removeAllListeners('pageerror');
  await closePreview(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  if (viewport) await page.setViewportSize(viewport);
  await page.evaluate(() => appControls.eraseDevice());
}

/** Compiling the app's bundle takes longer than most tests, so a loaded page is erased and reused. */
export function createPagePool(browser: Browser) {
  const optionsByPage = new Map<Page, BrowserContextOptions>();
  const idlePages = new Set<Page>();

  return {
    async acquirePage(options: BrowserContextOptions) {
      const idlePage = [...idlePages].find((page) => isEqual(optionsByPage.get(page), options));
      const page = idlePage ?? (await (await browser.newContext(options)).newPage());
      idlePages.delete(page);
      optionsByPage.set(page, options);
      return page;
    },

    async releasePage(page: Page) {
      if (page.isClosed()) return;
      await resetPage(page, optionsByPage.get(page) ?? {});
      idlePages.add(page);
    },
  };
}

export type PagePool = ReturnType<typeof createPagePool>;
