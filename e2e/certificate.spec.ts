import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { signInTestAccount } from '../dev/demo/testAccounts';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { readPdfPages, readPdfText } from './support/pdf';
import { getServerUrls } from './support/serverUrls';

/** Adds an order whose line items cost 3,150 ₽ each, and pulls it to `device`. Returns its id. */
async function createOrder(
  device: Device,
  demoId: string,
  { clientName = 'Anna Ivanova', itemNames = ['Pump replacement'] } = {},
) {
  const { api, session } = await signInTestAccount(getServerUrls().apiUrl, 'owner', demoId);
  const [clientId, orderId] = [randomUUID(), randomUUID()];
  const changes = [
    { table: 'clients', recordId: clientId, payload: { name: clientName, phone: '+79001234567' } },
    { table: 'orders', recordId: orderId, payload: { clientId, fault: 'Does not drain' } },
    ...itemNames.map((name) => ({
      table: 'lineItems',
      recordId: randomUUID(),
      payload: { orderId, kind: 'work', name, qtyMilli: 1000, unitPriceMinor: 315_000 },
    })),
  ].map((change) => ({ ...change, id: randomUUID(), op: 'upsert', updatedAt: new Date() }));
  await api.post('/sync/push', { workspaceId: session.workspace?.id, changes });
  await device.syncNow();
  return orderId;
}

function shareCertificate(device: Device) {
  return device.readSharedFile(() =>
    device.page.getByRole('button', { name: /^(Share|Отправить)$/ }).click(),
  );
}

test('offline, a Russian PDF has the literal client name and the rouble sign', async ({
  openDevice,
  demoId,
}) => {
  const device = await openDevice({ login: 'owner', locale: 'ru-RU' });
  const orderId = await createOrder(device, demoId, { clientName: 'Ёлкина <b>& Co' });
  await device.setOffline(true);
  await device.openRoute('Certificate', { orderId });

  const text = await readPdfText((await shareCertificate(device)).bytes);

  expect(text).toContain('Заказчик Ёлкина <b>& Co');
  expect(text).toContain('Итого 3 150,00 ₽');
});

test('2 items take one page', async ({ openDevice, demoId }) => {
  const device = await openDevice({ login: 'owner' });
  const orderId = await createOrder(device, demoId, { itemNames: ['Diagnosis', 'Repair'] });
  await device.openRoute('Certificate', { orderId });

  const { bytes } = await shareCertificate(device);

  expect(await readPdfPages(bytes)).toHaveLength(1);
});

test('60 items take several pages, each with the table header and whole rows', async ({
  openDevice,
  demoId,
}) => {
  const device = await openDevice({ login: 'owner' });
  const name = 'Replacement of the drum bearings and the seal, with the tub taken apart';
  const orderId = await createOrder(device, demoId, { itemNames: range(60).map(() => name) });
  await device.openRoute('Certificate', { orderId });

  const pages = await readPdfPages((await shareCertificate(device)).bytes);

  expect(
    pages.map((text) => ({
      hasHeader: text.includes('Work and parts Qty Price Amount'),
      rowCount: text.split(`${name} 1 3,150.00 3,150.00`).length - 1,
    })),
  ).toEqual([11, 16, 16, 16, 1].map((rowCount) => ({ hasHeader: true, rowCount })));
});

test('a second device shares the stored bytes under a readable name', async ({
  openDevice,
  demoId,
}) => {
  const owner = await openDevice({ login: 'owner' });
  const orderId = await createOrder(owner, demoId);
  await owner.openRoute('Certificate', { orderId });
  const [{ bytes }] = await Promise.all([
    shareCertificate(owner),
    owner.page.waitForResponse('**/certificates/upload'),
  ]);
  const member = await openDevice({ login: 'member' });

  await member.openRoute('OrderCard', { orderId });
  await member.page.getByRole('button', { name: /Version 1/ }).click();

  expect(await shareCertificate(member)).toEqual({ fileName: 'Certificate 1.pdf', bytes });
});

test('a pinch zooms the preview', async ({ openDevice, demoId }) => {
  const device = await openDevice({ login: 'owner', hasTouch: true });
  await device.openRoute('Certificate', { orderId: await createOrder(device, demoId) });
  const pdfPage = device.page.getByRole('img', { name: /Completion certificate/ });
  await expect(pdfPage).toHaveJSProperty('width', 358);

  const session = await device.page.context().newCDPSession(device.page);
  const getTouchPoints = (distance: number) => [
    { x: 100, y: 400 },
    { x: 100 + distance, y: 400 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(100),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: getTouchPoints(200),
  });

  await expect(pdfPage).toHaveJSProperty('width', 748);
});
