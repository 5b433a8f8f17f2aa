import path from 'node:path';

import { test } from '../support/fixtures';
import { defineSceneTests } from '../support/scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const DISPLAYS = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
];

defineSceneTests(async (device, title) => {
  const { page } = device;
  // A toast from a step that led to the scene would cover it. One with Undo is part of the scene.
  await page
    .getByRole('status')
    .filter({ hasNot: page.getByRole('button') })
    .waitFor({ state: 'hidden' });
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DISPLAYS) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await device.waitForIdle();
    const fileName = `${title}.${test.info().project.name}-${width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
});
