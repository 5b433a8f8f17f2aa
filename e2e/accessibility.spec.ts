import type Axe from 'axe-core';

import { expect } from './support/fixtures';
import { defineSceneTests } from './support/scene';

// This global exists in the page once its script has been added.
declare const axe: typeof Axe;

const AXE_OPTIONS: Axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  preload: false,
  // These concern a web page and its keyboard users, and have no counterpart on a device.
  rules: {
    'document-title': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};

defineSceneTests(async ({ page }) => {
  if (await page.evaluate(() => typeof axe === 'undefined')) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }

  const violations = await page.evaluate(
    async (options) => (await axe.run(options)).violations,
    AXE_OPTIONS,
  );

  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
});
