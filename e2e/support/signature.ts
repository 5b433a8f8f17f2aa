import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';

const POINT_COUNT = 30;

/** Draws a row of shrinking loops across the signature pad. */
export async function drawSignature(pad: Locator) {
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not visible');

  const { mouse } = pad.page();
  for (const index of range(POINT_COUNT)) {
    const progress = index / POINT_COUNT;
    await mouse.move(
      box.x + box.width * (0.14 + 0.55 * progress + 0.06 * Math.cos(index)),
      box.y + box.height * (0.5 + 0.32 * (1.1 - progress) * Math.sin(-index)),
    );
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
