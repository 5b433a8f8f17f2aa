import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  addDiscountedItems,
  addFreeFormPart,
  addWork,
  chooseOrderAction,
  chooseStatus,
  createOrderForNewClient,
  fillFields,
  findControl,
  findText,
  openTomorrow,
  saveOrder,
  submitSheet,
  tapControl,
} from './support/orderSteps';
import { readPdfText } from './support/pdf';

async function payAndMarkDone(page: Page) {
  await tapControl(page, 'Add payment');
  await submitSheet(page);
  await chooseStatus(page, 'Done');
  await expect(findControl(page, 'Change status: Done')).toBeVisible();
}

test('check 1: a new workspace starts empty', async ({ openDevice }) => {
  const { page } = await openDevice();

  await tapControl(page, 'Sign in');
  await fillFields(page, { 'Workspace name': 'Sever Service', 'Your name': 'Sergey' });
  await tapControl(page, 'Create workspace');
  await tapControl(page, 'Continue without it');

  await expect(findText(page, 'No visits planned')).toBeVisible();
  await tapControl(page, 'Clients', 'tab');
  await expect(findText(page, 'No clients yet')).toBeVisible();
  await tapControl(page, 'Parts', 'tab');
  await expect(findText(page, 'No parts yet')).toBeVisible();
  await tapControl(page, 'Finances', 'tab');
  await expect(findText(page, 'No payments or expenses')).toBeVisible();
});

test('check 2: an order for a new client appears on the calendar and in Clients', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ login: 'owner' });

  await createOrderForNewClient(page);

  await tapControl(page, 'Back');
  await openTomorrow(page);
  await expect(findControl(page, /10:00.*Anna Ivanova/)).toContainText('Scheduled');
  await tapControl(page, 'Clients', 'tab');
  await expect(findControl(page, /Anna Ivanova/)).toContainText('+7 900 123-45-67');
});

test('check 3: a 10% discount on 2000 and 1500 gives a total of 3150', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner' });
  await createOrderForNewClient(page);

  await addDiscountedItems(page);

  await expect(findText(page, 'Total').locator('..')).toContainText('3,150 ₽');
});

test('check 4: using a part lowers its stock and logs a move linked to the order', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ login: 'owner' });
  await createOrderForNewClient(page);
  await tapControl(page, 'Back');
  await tapControl(page, 'Parts', 'tab');
  await tapControl(page, 'New part');
  await fillFields(page, { Name: 'Drain pump', 'Sale price': '1500', 'In stock now': '3' });
  await tapControl(page, 'Save');
  await tapControl(page, 'Orders', 'tab');
  await tapControl(page, /Anna Ivanova/);

  await tapControl(page, 'Add item');
  await tapControl(page, 'Part', 'radio');
  await tapControl(page, /Drain pump/, 'radio');
  await fillFields(page, { Quantity: '2' });
  await submitSheet(page, /^Add ·/);

  await tapControl(page, 'Back');
  await tapControl(page, 'Parts', 'tab');
  await tapControl(page, /Drain pump.*1 in stock/);
  await tapControl(page, /Used.*−2/);
  await expect(findText(page, 'Order #1')).toBeVisible();
});

test('check 5: a shared certificate shows 3150 and is listed on the order', async ({
  openDevice,
}) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await createOrderForNewClient(page);
  await addDiscountedItems(page);

  await tapControl(page, 'Generate certificate');
  const file = await device.readSharedFile(() => tapControl(page, 'Share'));

  expect(await readPdfText(file.bytes)).toContain('Total 3,150.00');
  await tapControl(page, 'Back');
  await expect(findControl(page, /Version 1/)).toContainText('3,150 ₽');
});

test('check 6: Finances shows income 3150, expenses 500 and profit 2650', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ login: 'owner' });
  await createOrderForNewClient(page);
  await tapControl(page, 'Add payment');
  await fillFields(page, { Amount: '3150' });
  await submitSheet(page);
  await tapControl(page, 'Back');

  await tapControl(page, 'Finances', 'tab');
  await tapControl(page, 'Add expense');
  await fillFields(page, { Amount: '500' });
  await tapControl(page, 'Fuel', 'radio');
  await tapControl(page, 'Save');

  await expect(findText(page, 'Income').locator('../..')).toContainText('3,150 ₽');
  await expect(findText(page, 'Expenses').locator('../..')).toContainText('500 ₽');
  await expect(findText(page, /^Profit, /).locator('..')).toContainText('2,650 ₽');
});

test('check 7: two offline changes show on the badge and reach a second device', async ({
  openDevice,
}) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await createOrderForNewClient(page);
  await expect(findText(page, 'Order #1')).toBeVisible();
  await device.setOffline(true);

  await chooseOrderAction(page, 'Edit order');
  await fillFields(page, { Notes: 'Gate code 52' });
  await saveOrder(page);
  await tapControl(page, 'Back');
  await tapControl(page, 'Clients', 'tab');
  await tapControl(page, 'New client');
  await fillFields(page, { Name: 'Oleg Smirnov', Phone: '8 911 777-00-00' });
  await tapControl(page, 'Save');
  await tapControl(page, 'Back');
  await tapControl(page, 'Today', 'tab');
  await expect(findControl(page, 'Sync: 2 changes waiting')).toContainText('2');

  await device.setOffline(false);

  await expect(findControl(page, 'Sync: up to date')).toBeVisible();
  const { page: secondPage } = await openDevice({ login: 'member' });
  await tapControl(secondPage, 'Clients', 'tab');
  await expect(findControl(secondPage, /Oleg Smirnov/)).toBeVisible();
  await tapControl(secondPage, 'Orders', 'tab');
  await tapControl(secondPage, /Anna Ivanova/);
  await expect(findText(secondPage, 'Gate code 52')).toBeVisible();
});

test('check 8: the client card lists both completed orders with their work and parts', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ login: 'owner' });
  await createOrderForNewClient(page);
  await addWork(page, 'Pump replacement', '2000');
  await addFreeFormPart(page, 'Drain pump', '1500');
  await payAndMarkDone(page);
  await tapControl(page, /^(A )?Anna Ivanova/);
  await tapControl(page, 'New order');
  await fillFields(page, { Fault: 'does not heat' });
  await saveOrder(page);
  await addWork(page, 'Heater replacement', '1800');
  await addFreeFormPart(page, 'Heating element', '2000');
  await payAndMarkDone(page);

  await tapControl(page, 'Back');

  await expect(findControl(page, /does not drain/)).toContainText(/Pump replacement.*Drain pump/);
  await expect(findControl(page, /does not heat/)).toContainText(
    /Heater replacement.*Heating element/,
  );
});

test('check 9: the assistant needs internet', async ({ openDevice }) => {
  const device = await openDevice({ login: 'owner' });
  await device.setOffline(true);

  await tapControl(device.page, 'Assistant');

  await expect(findText(device.page, 'The assistant needs internet')).toBeVisible();
  await expect(findControl(device.page, 'Message', 'textbox')).not.toBeEditable();
});

test('check 10: a dispatcher draft prefills the editor and saves nothing', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ login: 'owner' });
  await tapControl(page, 'Assistant');
  await tapControl(page, 'Dispatcher', 'radio');

  await fillFields(page, { Message: 'Fridge not cooling, Ivanova, tomorrow 14:00' });
  await tapControl(page, 'Send');

  await expect(findControl(page, 'Name', 'textbox')).toHaveValue('Ivanova');
  await expect(findControl(page, 'Fridge', 'radio')).toBeChecked();
  await expect(findControl(page, 'Fault', 'textbox')).toHaveValue(/not cooling/i);
  await expect(findControl(page, 'Tomorrow', 'radio')).toBeChecked();
  await expect(findControl(page, /^14:00/, 'radio')).toBeChecked();
  await tapControl(page, 'Close');
  await tapControl(page, 'Back');
  await tapControl(page, 'Clients', 'tab');
  await expect(findText(page, 'No clients yet')).toBeVisible();
});

test('check 11: an order without items cannot be marked done', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner' });
  await createOrderForNewClient(page);

  await chooseStatus(page, 'Done');

  await expect(findText(page, /This order has no work or parts/)).toBeVisible();
  await tapControl(page, 'Cancel');
  await expect(findControl(page, 'Change status: Scheduled')).toBeVisible();
});
