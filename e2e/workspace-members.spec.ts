import { expect, test } from './support/fixtures';
import { fillFields, findControl, findText, tapControl } from './support/orderSteps';
import { rejectPushedChanges } from './support/serverFailures';
import { addClient, expectClient } from './support/syncSteps';

test('a colleague joins with the invite code and sees the shared clients', async ({
  openDevice,
}) => {
  const [owner, { page }] = await Promise.all([openDevice({ login: 'owner' }), openDevice()]);
  await addClient(owner.page, 'Oleg Smirnov');
  await owner.openRoute('Members');
  const inviteCode = await findText(owner.page, /^[A-Z\d]{3}\s?[A-Z\d]{3}$/).innerText();

  await tapControl(page, 'Sign in');
  await tapControl(page, 'Join with code', 'radio');
  await fillFields(page, { 'Invite code': ` ${inviteCode.toLowerCase()} `, 'Your name': 'Denis' });
  await tapControl(page, 'Join workspace');

  await expectClient(page, 'Oleg Smirnov');
});

test('a removed member shares the unsynced change before the phone is erased', async ({
  openDevice,
}) => {
  const member = await openDevice({ login: 'member' });
  const owner = await openDevice({ login: 'owner' });
  await member.setOffline(true);
  await addClient(member.page, 'Oleg Smirnov');
  await owner.openRoute('Members');
  await tapControl(owner.page, /Denis Lapin/);
  await tapControl(owner.page, 'Remove from workspace');
  await tapControl(owner.page, 'Remove');
  await expect(findText(owner.page, '1 member')).toBeVisible();

  await member.setOffline(false);
  await expect(findText(member.page, 'You are no longer in this workspace')).toBeVisible();
  await tapControl(member.page, 'Share as text');
  await expect
    .poll(async () => (await member.readOutputs()).sharedTexts[0])
    .toContain('Oleg Smirnov');
  await tapControl(member.page, 'Erase and continue');

  await expect(findControl(member.page, 'Create workspace')).toBeVisible();
});

test('the banner appears after 5 failed attempts, and Retry sends the change', async ({
  openDevice,
}) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  let attemptCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/sync/push')) attemptCount += 1;
  });
  await rejectPushedChanges(page);
  await addClient(page, 'Oleg Smirnov');

  while (attemptCount < 5) await device.syncNow();
  await expect(findText(page, 'Some changes did not sync')).toBeVisible();

  await page.unroute('**/sync/push');
  await tapControl(page, 'Retry');
  await expect(findControl(page, 'Sync: up to date')).toBeVisible();
});
