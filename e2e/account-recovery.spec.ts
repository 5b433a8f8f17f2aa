import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { readMailCode } from './support/mail';
import { fillFields, findControl, findText, tapControl } from './support/orderSteps';
import { addClient, expectClient } from './support/syncSteps';

async function enterMailCode({ page }: Device, email: string, mailNumber: number) {
  await fillFields(page, { 'Code from the e-mail': await readMailCode(email, mailNumber) });
  await tapControl(page, 'Confirm');
}

test('a new phone recovers the account by e-mail and removes the lost phone', async ({
  openDevice,
  demoId,
}) => {
  const email = `${demoId}@example.com`;
  const [lostDevice, newDevice] = await Promise.all([openDevice(), openDevice()]);

  await test.step('create a workspace with a recovery e-mail', async () => {
    const { page } = lostDevice;
    await tapControl(page, 'Sign in');
    await fillFields(page, {
      'Workspace name': 'Sever Service',
      'Your name': 'Sergey',
      'Recovery e-mail': email,
    });
    await tapControl(page, 'Create workspace');
    await enterMailCode(lostDevice, email, 1);
    await addClient(page, 'Oleg Smirnov');
    await expect(findControl(page, 'Sync: up to date')).toBeVisible();
  });

  await test.step('recover it on the new phone', async () => {
    const { page } = newDevice;
    await tapControl(page, 'Sign in');
    await tapControl(page, 'I already have an account');
    await fillFields(page.getByRole('dialog'), { 'Recovery e-mail': email });
    await tapControl(page, 'Send code');
    await enterMailCode(newDevice, email, 2);
    await expectClient(page, 'Oleg Smirnov');
  });

  await test.step('remove the lost phone', async () => {
    await newDevice.openRoute('Devices');
    await tapControl(newDevice.page, /^Remove /);
    await tapControl(newDevice.page, 'Remove phone');
    await expect(findText(newDevice.page, 'Phone removed')).toBeVisible();

    await lostDevice.restartApp();
    await expect(
      findText(lostDevice.page, 'This phone was removed from the account'),
    ).toBeVisible();
  });
});

test('a phone that lost its credentials reconnects and sends its pending change', async ({
  openDevice,
  demoId,
}) => {
  const email = `${demoId}@example.com`;
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('RecoveryEmail');
  await fillFields(page, { 'Recovery e-mail': email });
  await tapControl(page, 'Send code');
  await enterMailCode(device, email, 1);
  await expect(findText(page, 'Recovery e-mail confirmed')).toBeVisible();
  await tapControl(page, 'Back');
  // The preview keeps its secure storage here.
  await page.evaluate(() => localStorage.clear());
  await addClient(page, 'Oleg Smirnov');
  await expect(findControl(page, 'Sync: 1 change waiting')).toBeVisible();

  await tapControl(page, /^This phone is not syncing/);
  await tapControl(page, /^Use my recovery e-mail/);
  await tapControl(page, 'Send code');
  await enterMailCode(device, email, 2);

  await expect(findControl(page, 'Sync: up to date')).toBeVisible();
});
