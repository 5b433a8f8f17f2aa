import { expect, type Page } from '@playwright/test';

import { fillFields, findText, tapControl } from './orderSteps';

/** Starts and ends on Today. */
export async function addClient(page: Page, name: string) {
  await tapControl(page, 'Clients', 'tab');
  await page.getByRole('button', { name: 'Add client' }).first().click();
  await fillFields(page, { Name: name, Phone: '79005550101' });
  await tapControl(page, 'Save');
  await tapControl(page, 'Back');
  await tapControl(page, 'Today', 'tab');
}

export async function expectClient(page: Page, name: string) {
  await tapControl(page, 'Clients', 'tab');
  await expect(findText(page, name)).toBeVisible();
}
