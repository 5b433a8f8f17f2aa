import type { Page } from '@playwright/test';

import type { ImportKind } from '../src/domain/import/importedRecords';
import { createCsv, readSheetRows } from '../test/support/spreadsheets';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const STOCK_FILE = createCsv(
  'Garage stock',
  '',
  'Name;SKU;Qty;Cost;Price',
  'Drive belt;007;3;400;1 500,50',
  'Copper solder, kg;CU-6;2,5;900;1300',
  'Door seal;DS-3;1;1,200;2400',
);
const CLIENTS_FILE = createCsv('Name,Phone,Address', '=1+1,8 900 555-01-42,"Sadovaya St 7, apt 3"');

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function chooseFile(device: Device, buffer: Buffer) {
  return device.pickFile({ name: 'table', mimeType: 'application/octet-stream', buffer }, () =>
    tapButton(device.page, 'Choose file'),
  );
}

async function previewFile(device: Device, kind: ImportKind, buffer: Buffer) {
  await device.openRoute('Import', { kind });
  await chooseFile(device, buffer);
}

async function importFile(device: Device, kind: ImportKind, buffer: Buffer) {
  await previewFile(device, kind, buffer);
  await tapButton(device.page, /^Import \d+ rows?$/);
  await expect(device.page.getByRole('heading', { name: 'First rows' })).toBeHidden();
}

async function exportEverything(device: Device) {
  await device.openRoute('Export');
  const { bytes } = await device.readSharedFile(() => tapButton(device.page, 'Export and share'));
  return bytes;
}

test('stock imported offline reaches a second device, where the same file adds nothing', async ({
  openDevice,
}) => {
  const owner = await openDevice({ login: 'owner' });
  const { page } = owner;
  await owner.setOffline(true);

  await previewFile(owner, 'parts', STOCK_FILE);
  await expect(page.getByLabel('New: 2')).toBeVisible();
  await expect(page.getByText('Row 6')).toBeVisible();
  await expect(page.getByText('“1,200” could be thousands or a fraction')).toBeVisible();
  await tapButton(page, 'Import 2 rows');
  await expect(page.getByText('Parts added: 2')).toBeVisible();
  await owner.setOffline(false);
  await expect(page.getByRole('button', { name: 'Sync: up to date' })).toBeVisible();

  const member = await openDevice({ login: 'member' });
  await member.page.getByRole('tab', { name: 'Parts' }).click();
  await expect(member.page.getByRole('button', { name: /Drive belt/ })).toContainText('1,500.50');
  await expect(member.page.getByRole('button', { name: /Copper solder/ })).toContainText('2.5');
  await previewFile(member, 'parts', STOCK_FILE);
  await expect(member.page.getByLabel('Already here: 2')).toBeVisible();
  await expect(member.page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('the empty Clients tab imports from contacts and from a file', async ({ openDevice }) => {
  const device = await openDevice({ login: 'owner' });
  const { page } = device;
  await page.getByRole('tab', { name: 'Clients' }).click();

  await tapButton(page, 'Import clients');
  await tapButton(page, /From contacts/);
  await page.getByRole('checkbox', { name: /Alla Gromova/ }).click();
  await tapButton(page, 'Add 1 client');
  await tapButton(page, 'Import');
  await tapButton(page, /From a file/);
  await chooseFile(device, CLIENTS_FILE);
  await tapButton(page, 'Import 1 row');

  await expect(page.getByRole('button', { name: 'Alla Gromova' })).toContainText('555-01-01');
  await expect(page.getByRole('button', { name: '=1+1' })).toContainText('555-01-42');
});

test('exported clients and parts import unchanged into a new workspace', async ({
  openDevice,
  demo,
}) => {
  const exportedBytes = await exportEverything(await openDevice({ login: 'owner' }));
  expect(readSheetRows(exportedBytes, 'Clients')).toContainEqual(
    expect.objectContaining({ Phone: demo.clients.ivanova.phone }),
  );

  const device = await openDevice();
  await tapButton(device.page, 'Sign in');
  await device.page.getByLabel('Workspace name').fill('Yug Service');
  await device.page.getByLabel('Your name').fill('Timur');
  await tapButton(device.page, 'Create workspace');
  await tapButton(device.page, 'Continue without it');
  await expect(device.page.getByText('No visits planned')).toBeVisible();
  await importFile(device, 'clients', exportedBytes);
  await importFile(device, 'parts', exportedBytes);

  const reexportedBytes = await exportEverything(device);
  expect(readSheetRows(reexportedBytes, 'Clients')).toEqual(
    readSheetRows(exportedBytes, 'Clients'),
  );
  expect(readSheetRows(reexportedBytes, 'Parts')).toEqual(readSheetRows(exportedBytes, 'Parts'));
});
