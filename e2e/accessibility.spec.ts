import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './support/fixtures';
import { defineSceneTests } from './support/scene';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These concern a web page and its keyboard users, and have no counterpart on a device.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

defineSceneTests(async ({ page }) => {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to merge the results of frames, and the app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();

  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions).toEqual([]);
});
