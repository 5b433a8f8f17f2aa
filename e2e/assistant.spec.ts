import type { Page } from '@playwright/test';

import { answerChatRequests, failNextChatRequest, stallChatRequests } from './support/assistant';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function sendMessage(page: Page, text: string) {
  await getTextbox(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

test('a reply can be copied, stays in its mode after a restart, and can be cleared', async ({
  openDevice,
}) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await getButton(page, 'Assistant').click();

  await getButton(page, /A washer hums/).click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Copy').click();
  expect((await device.readOutputs()).copiedTexts).toEqual([
    expect.stringContaining('Sample reply'),
  ]);

  await device.restartApp();
  await getButton(page, 'Assistant').click();
  await page.getByRole('radio', { name: 'Finance' }).click();
  await expect(page.getByText('Ask about your money')).toBeVisible();
  await page.getByRole('radio', { name: 'Diagnose' }).click();
  await expect(page.getByText('AI advice')).toBeVisible();

  await getButton(page, 'Clear chat').click();
  await getButton(page, 'Clear').click();
  await expect(page.getByText('Talk a fault through')).toBeVisible();
});

test('the typed text survives every failure', async ({ openDevice }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('Assistant', { mode: 'finance' });
  await getTextbox(page, 'Message').fill('Is this a good month?');

  await device.setOffline(true);
  await expect(page.getByText('The assistant needs internet')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await device.setOffline(false);

  for (const [code, message] of [
    ['ai_not_configured', 'not set up on this server'],
    ['ai_limit_reached', 'reached its limit for today'],
    ['ai_timeout', 'took too long to answer'],
    ['ai_refused', 'could not answer this'],
  ] as const) {
    await failNextChatRequest(page, code);
    await getButton(page, 'Send').click();
    await expect(page.getByText(message)).toBeVisible();
    await expect(getTextbox(page, 'Message')).toHaveValue('Is this a good month?');
  }

  await getButton(page, 'Retry').click();
  await expect(page.getByText('Against the previous period')).toBeVisible();
  await expect(getTextbox(page, 'Message')).toHaveValue('');
});

test('the chat shows a sent message while it waits for the reply', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner' });
  await getButton(page, 'Assistant').click();
  await stallChatRequests(page);

  await sendMessage(page, 'It hums');

  await expect(page.getByText('Thinking it over…')).toBeVisible();
  await expect(page.getByText('It hums')).toBeVisible();
});

test('a long reply is shown from its first line', async ({ openDevice }) => {
  const { page } = await openDevice({ login: 'owner' });
  await getButton(page, 'Assistant').click();
  await answerChatRequests(page, `Likely causes:\n${'- Another cause\n'.repeat(40)}`);

  await sendMessage(page, 'It hums');

  await expect(page.getByText('Likely causes:')).toBeInViewport();
});

test('a draft reopens from the chat until it is saved', async ({ openDevice }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('Assistant', { mode: 'dispatcher' });

  await sendMessage(page, 'Oven sparks, Nina Orlova, tomorrow 9:30');
  await expect(getTextbox(page, 'Name')).toHaveValue('Nina Orlova');
  await getButton(page, 'Close').click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await expect(page.getByText('Still needed: the client’s phone')).toBeVisible();

  await getButton(page, 'Review draft').click();
  await getTextbox(page, 'Phone').fill('89160001122');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Tomorrow, 09:30–10:30').first()).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open order')).toBeVisible();
});

test('"Fill from text" fills the editor and picks the client with that phone', async ({
  openDevice,
  demo,
}) => {
  const { page } = await openDevice({ login: 'owner' });
  const client = demo.clients.ivanova;
  await getButton(page, 'New order').click();

  await getButton(page, 'Fill from text').click();
  await getTextbox(page, 'Paste or describe the call').fill(`Oven sparks, ${client.phone}`);
  await getButton(page, 'Fill in the order').click();

  await expect(getTextbox(page, 'Fault')).toHaveValue('Sparks');
  await expect(page.getByText(client.name).filter({ visible: true })).toBeVisible();
});

test('offline, the order card explains its code and shows what fixed it before', async ({
  openDevice,
  demo,
}) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.setOffline(true);

  await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });
  await expect(page.getByRole('heading', { name: 'What fixed it before' })).toBeVisible();
  await expect(page.getByText('2 in stock')).toBeVisible();

  await getButton(page, /F18/).click();
  await expect(page.getByText('Drain the tub, then clean the pump filter.')).toBeVisible();
});

test('an unknown code offers Diagnose, prefilled from the order', async ({ openDevice, demo }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await device.openRoute('ErrorCode', { orderId: demo.orders.waitingParts.id });
  await expect(page.getByText('This code is not in the table')).toBeVisible();

  await getButton(page, 'Diagnose with the assistant').click();

  await expect(getButton(page, /^Appliance: Electrolux/)).toBeVisible();
  await expect(getTextbox(page, 'Message')).toHaveValue('Error code i60. Does not heat');
});
