import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addFreeFormPart,
  addWork,
  chooseOrderAction,
  createOrderForNewClient,
  fillFields,
  findControl,
  findText,
  pickVisitTomorrow,
  saveOrder,
  submitSheet,
  tapControl,
} from './support/orderSteps';
import { readPdfText } from './support/pdf';

/** Counts the pointer presses that the page receives while `action` runs. */
async function countTaps(page: Page, action: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await action();
  return (await counter.jsonValue()).tapCount;
}

async function pickVisitToday(page: Page) {
  await tapControl(page, 'Today', 'radio');
  await tapControl(page, /^15:00/, 'radio');
}

async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 90 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 100, y: 30 } });
  await pad.hover({ position: { x: 200, y: 90 } });
  await page.mouse.up();
}

test("a week's repair, made offline, is the same on a second device", async ({ openDevice }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.setOffline(true);

  await test.step('diagnosis', async () => {
    await createOrderForNewClient(page, pickVisitToday);
    await tapControl(page, 'Start work');
    await addWork(page, 'Diagnostics', '500');
  });
  await test.step('prepayment', async () => {
    await tapControl(page, 'Add payment');
    await fillFields(page, { Amount: '1500' });
    await submitSheet(page);
    await expect(findText(page, 'Prepaid').last().locator('..')).toContainText('1,000 ₽');
  });
  await test.step('waiting for a part', async () => {
    await chooseOrderAction(page, 'Waiting for parts');
    await fillFields(page, { 'Part needed': 'Drain pump' });
    await submitSheet(page);
  });
  await test.step('return visit', async () => {
    await tapControl(page, 'Plan return visit');
    await pickVisitTomorrow(page);
    await submitSheet(page);
    await tapControl(page, 'Start work');
    await addFreeFormPart(page, 'Drain pump', '2650');
  });
  const certificate = await test.step('finish with a signature', async () => {
    await tapControl(page, 'Finish job');
    await tapControl(page, '6 mo', 'radio');
    await drawSignature(page);
    return device.readSharedFile(() => tapControl(page, 'Finish and share certificate'));
  });
  expect(await readPdfText(certificate.bytes)).toMatch(
    /Total 3,150\.00.*Paid.*3,150\.00.*Warranty: 6 months/,
  );
  await test.step('warranty callback', async () => {
    await chooseOrderAction(page, 'Warranty callback');
    await fillFields(page, { Fault: 'pump is noisy' });
    await saveOrder(page);
  });

  await device.setOffline(false);
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');
  await expect(findControl(page, 'Sync: up to date')).toBeVisible();

  const secondDevice = await openDevice({ login: 'member' });
  const secondPage = secondDevice.page;
  await tapControl(secondPage, /15:00.*Anna Ivanova/);
  await expect(findControl(secondPage, 'Change status: Done')).toBeVisible();
  await expect(findText(secondPage, 'Nothing due')).toBeVisible();
  await expect(findControl(secondPage, /Warranty callback #2/)).toBeVisible();
  await tapControl(secondPage, /Version 1.*signed/);
  const downloadedCertificate = await secondDevice.readSharedFile(() =>
    tapControl(secondPage, 'Share'),
  );
  expect(downloadedCertificate.bytes.equals(certificate.bytes)).toBe(true);
});

test("a returning client's call becomes a scheduled order in at most 7 taps", async ({
  openDevice,
  demo,
}) => {
  const { page } = await openDevice({ login: 'owner' });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, 'New order');
    await expect(findControl(page, 'Name or phone', 'searchbox')).toBeFocused();
    await page.keyboard.insertText(demo.clients.ivanova.phone);
    await tapControl(page, /Anna Ivanova/);
    await tapControl(page, /^Bosch/, 'radio');
    await tapControl(page, 'Leaks');
    await pickVisitTomorrow(page);
    await saveOrder(page);
  });

  await expect(findControl(page, 'Change status: Scheduled')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(7);
});

test('a price-list item is added in at most 4 taps', async ({ openDevice, demo }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, 'Add item');
    await tapControl(page, /^Bearing replacement/, 'radio');
    await submitSheet(page, /^Add ·/);
  });

  await expect(findControl(page, /^Bearing replacement/)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(4);
});

test('any stock part is added in at most 4 taps', async ({ openDevice, demo }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, 'Add item');
    await tapControl(page, 'Part', 'radio');
    await expect(findControl(page, 'Name or SKU', 'searchbox')).toBeFocused();
    await page.keyboard.insertText('6204');
    await tapControl(page, /^Bearing 6204/, 'radio');
    await submitSheet(page, /^Add ·/);
  });

  await expect(findControl(page, /^Bearing 6204/)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(4);
});

test('an order in progress is paid, done and shared in 2 taps', async ({ openDevice, demo }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });

  const tapCount = await countTaps(page, async () => {
    await tapControl(page, 'Finish job');
    await device.readSharedFile(() => tapControl(page, 'Finish and share certificate'));
  });

  await expect(findControl(page, 'Change status: Done')).toBeVisible();
  await expect(findText(page, 'Nothing due')).toBeVisible();
  expect(tapCount).toBe(2);
});

test('an order that has not synced survives a restart', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner', isPersistent: true });
  await page.route('**/sync/**', (route) => route.abort());
  await createOrderForNewClient(page);

  await page.reload();

  await tapControl(page, 'Orders', 'tab');
  await expect(findControl(page, /Anna Ivanova/)).toContainText(/T-\w{4}/);
});
