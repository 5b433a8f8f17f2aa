import { expect, test } from './support/fixtures';

test('a photo taken offline opens on a second device', async ({ openDevice, demo }) => {
  const route = { orderId: demo.orders.scheduled.id };
  const owner = await openDevice({ login: 'owner' });
  await owner.setOffline(true);
  await owner.openRoute('OrderCard', route);
  await owner.pickFile('dev/demo/photos/nameplate.jpg', () =>
    owner.page.getByRole('button', { name: 'Take a photo: Nameplate' }).click(),
  );
  await expect(owner.page.getByText('Photo added')).toBeVisible();
  await Promise.all([owner.page.waitForResponse(/photos\/upload/), owner.setOffline(false)]);

  const member = await openDevice({ login: 'member' });
  await member.openRoute('OrderCard', route);
  await member.page.getByRole('button', { name: 'Photo: Nameplate', exact: true }).click();

  await expect(member.page.getByAltText('Nameplate')).toHaveJSProperty('naturalWidth', 800);
});
