import type { Page } from '@playwright/test';

const SWIPE_DISTANCE = 150;

/** Swipes Today's day strip to the left, starting on its last day. */
export async function swipeToNextWeek(page: Page) {
  const box = await page.getByRole('radio').nth(6).boundingBox();
  if (!box) throw new Error('The day strip is not visible');

  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - SWIPE_DISTANCE, y, { steps: 5 });
  await page.mouse.up();
}
