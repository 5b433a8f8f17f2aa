import { expect, type Locator, type Page } from '@playwright/test';
import { addDays, format, isSunday } from 'date-fns';

import { swipeToNextWeek } from './calendarSteps';

type Role = Parameters<Page['getByRole']>[0];

// Screens below the top one stay mounted, so text locators must skip hidden elements.
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findControl(scope: Page | Locator, name: string | RegExp, role: Role = 'button') {
  return scope.getByRole(role, { name, exact: true });
}

export function tapControl(scope: Page | Locator, name: string | RegExp, role: Role = 'button') {
  return findControl(scope, name, role).click();
}

export async function fillFields(scope: Page | Locator, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await findControl(scope, label, 'textbox').fill(value);
  }
}

export async function submitSheet(page: Page, name: string | RegExp = 'Save') {
  await tapControl(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function pickVisitTomorrow(page: Page) {
  await tapControl(page, 'Tomorrow', 'radio');
  await tapControl(page, /^10:00/, 'radio');
}

export async function openTomorrow(page: Page) {
  await tapControl(page, 'Today', 'tab');
  if (isSunday(new Date())) await swipeToNextWeek(page);
  await tapControl(page, new RegExp(`^${format(addDays(new Date(), 1), 'EEEE, d MMMM')}`), 'radio');
}

/** Starts on Today and ends on the order's card. */
export async function createOrderForNewClient(page: Page, pickVisit = pickVisitTomorrow) {
  await tapControl(page, 'New order');
  await tapControl(page, 'New client');
  await fillFields(page, { Name: 'Anna Ivanova', Phone: '79001234567', Fault: 'does not drain' });
  await tapControl(page, 'Washer', 'radio');
  await pickVisit(page);
  await saveOrder(page);
}

export async function saveOrder(page: Page) {
  await tapControl(page, 'Save');
  await expect(findControl(page, 'Add item')).toBeVisible();
}

async function submitLineItem(page: Page, name: string) {
  await submitSheet(page, /^Add ·/);
  await expect(findControl(page, new RegExp(`^${name}`))).toBeVisible();
}

export async function addWork(page: Page, name: string, price: string) {
  await tapControl(page, 'Add item');
  await fillFields(page, { Name: name, Price: price });
  await submitLineItem(page, name);
}

export async function addFreeFormPart(page: Page, name: string, price: string) {
  await tapControl(page, 'Add item');
  await tapControl(page, 'Part', 'radio');
  await findControl(page, 'Name or SKU', 'searchbox').fill(name);
  await tapControl(page, /without stock/);
  await fillFields(page, { Price: price });
  await submitLineItem(page, name);
}

/** Adds work for 2000 and a part for 1500, and takes 10% off. */
export async function addDiscountedItems(page: Page) {
  await addWork(page, 'Pump replacement', '2000');
  await addFreeFormPart(page, 'Drain pump', '1500');
  await tapControl(page, 'Add discount');
  await fillFields(page, { Discount: '10' });
  await submitSheet(page);
}

export async function chooseStatus(page: Page, status: string) {
  await tapControl(page, /^Change status/);
  await tapControl(page, status, 'radio');
}

export async function chooseOrderAction(page: Page, action: string) {
  await tapControl(page, 'More actions');
  await tapControl(page.getByRole('dialog'), action);
}
