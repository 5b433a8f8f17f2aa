import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import { expect } from '../support/fixtures';
import { readMailCode } from '../support/mail';
import type { Scene, SceneContext } from '../support/scene';
import { editClientNotes } from '../support/sceneSteps';
import { refusePulls, rejectPushedChanges } from '../support/serverFailures';

const OTHER_DEVICE_NAME = 'Samsung Galaxy A54';

async function requestEmailCode({ device, page, t, tap }: SceneContext) {
  const email = `sergey_${randomUUID().slice(0, 6)}@example.com`;
  await device.openRoute('RecoveryEmail');
  await page.getByRole('textbox').fill(email);
  await tap(t('account.emailCode.send'));
  await page.getByText(t('account.emailCode.title')).waitFor();
  return email;
}

async function openRejoinSheet({ device, page, t, tap }: SceneContext) {
  await refusePulls(page, 'workspace_required');
  await device.syncNow();
  await tap(new RegExp(t('account.notices.rejoin.title')));
}

async function openTwoDevices({ device, page, t }: SceneContext) {
  await page.route('**/account', async (route) => {
    const response = await route.fetch();
    const { devices } = await response.json();
    const otherDevice = { ...devices[0], id: 'other', name: OTHER_DEVICE_NAME, isCurrent: false };
    await route.fulfill({ response, json: { devices: [...devices, otherDevice] } });
  });
  await device.openRoute('Devices');
  await page.getByText(t('account.devices.current')).waitFor();
}

async function openRemovalDialog(
  { device, page, t, tap }: SceneContext,
  kind: 'leave' | 'deletion',
) {
  await device.openRoute('Settings');
  await tap(t(`account.${kind}.action`));
  await page.getByRole('dialog').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'recovery-email',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('RecoveryEmail'),
  },
  { name: 'email-code', start: 'emptyWorkspace', open: requestEmailCode },
  { name: 'devices', isPrimary: true, start: 'emptyWorkspace', open: openTwoDevices },
  {
    name: 'revoke-device-dialog',
    start: 'emptyWorkspace',
    open: async (context) => {
      await openTwoDevices(context);
      await context.tap(context.t('account.devices.revokeLabel', { name: OTHER_DEVICE_NAME }));
    },
  },
  {
    name: 'devices-loading',
    start: 'emptyWorkspace',
    open: async ({ device, page }) => {
      // A route without a response keeps the request pending.
      await page.route('**/account', noop);
      await device.openRoute('Devices');
      await expect(page.getByRole('progressbar')).toHaveCSS('opacity', '1');
    },
  },
  {
    name: 'sign-out',
    open: async (context) => {
      const { device, page, t, tap } = context;
      await rejectPushedChanges(page);
      await editClientNotes(context);
      const code = await readMailCode(await requestEmailCode(context));
      await page.getByLabel(t('account.fields.emailCode')).fill(code);
      await tap(t('account.emailCode.confirm'));
      await page.getByText(t('account.recoveryEmail.confirmedMessage')).waitFor();
      await device.openRoute('Settings');
      await tap(t('account.signOut.action'));
    },
  },
  {
    name: 'delete',
    start: 'emptyWorkspace',
    open: (context) => openRemovalDialog(context, 'deletion'),
  },
  {
    name: 'delete-as-member',
    start: 'member',
    open: (context) => openRemovalDialog(context, 'deletion'),
  },
  { name: 'leave', start: 'member', open: (context) => openRemovalDialog(context, 'leave') },
  {
    name: 'leave-as-owner',
    start: 'owner',
    open: (context) => openRemovalDialog(context, 'leave'),
  },
  { name: 'rejoin', start: 'emptyWorkspace', open: openRejoinSheet },
  {
    name: 'member-removed',
    isPrimary: true,
    start: 'member',
    open: async (context) => {
      const { device, page, demo, t } = context;
      await rejectPushedChanges(page);
      await editClientNotes(context);
      await page.route('**/auth/session', async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: {
            ...(await response.json()),
            workspace: null,
            formerWorkspaceIds: [demo.workspace.id],
          },
        });
      });
      await refusePulls(page, 'member_removed');
      await device.restartApp();
      await page.getByText(t('account.removed.title')).waitFor();
    },
  },
  {
    name: 'device-revoked',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await refusePulls(page, 'device_revoked');
      await device.restartApp();
      await page.getByText(t('account.revoked.title')).waitFor();
    },
  },
  {
    name: 'devices-offline',
    start: 'emptyWorkspace',
    open: async ({ device }) => {
      await device.setOffline(true);
      await device.openRoute('Devices');
    },
  },
  {
    name: 'rejoin-by-code',
    start: 'emptyWorkspace',
    open: async (context) => {
      await openRejoinSheet(context);
      await context.tap(new RegExp(context.t('account.rejoin.byCode')));
    },
  },
];
