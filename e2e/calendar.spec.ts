import { swipeToNextWeek } from './support/calendarSteps';
import { expect, test } from './support/fixtures';

test('Mine hides the visits of a colleague', async ({ openDevice, demo }) => {
  const { page } = await openDevice({ login: 'member' });
  const ownerVisit = page.getByRole('button', { name: demo.clients.ivanova.name });
  await expect(ownerVisit).toBeVisible();

  await page.getByRole('radio', { name: 'Mine' }).click();

  await expect(ownerVisit).toBeHidden();
});

test('an order created from a day of next week appears on that day', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner' });
  await swipeToNextWeek(page);

  await page.getByRole('button', { name: 'New order' }).click();
  await page.getByRole('searchbox').fill('8 916 555-01-02');
  await page.getByRole('button', { name: 'New client' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Vera Sokolova');
  await page.getByRole('button', { name: 'Leaks' }).click();
  await page.getByRole('radio', { name: '10:00' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /10:00.*Vera Sokolova.*Scheduled/ })).toBeVisible();
});
