import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import { expect } from '../support/fixtures';
import { readMailCode } from '../support/mail';
import type { Scene, SceneContext } from '../support/scene';
import { editClientNotes } from '../support/sceneSteps';
import { refusePulls, rejectPushedChanges } from '../support/serverFailures';

async function openWorkspaceSetup({ page, t, tap }: SceneContext) {
  await tap(t('account.signIn.submit'));
  await page.getByText(t('account.setup.title')).waitFor();
}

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

export const scenes: Scene[] = [
  { name: 'sign-in', isPrimary: true, start: 'signedOut' },
  {
    name: 'sign-in-offline',
    start: 'signedOut',
    open: async ({ device }) => {
      await device.waitForIdle();
      await device.setOffline(true);
    },
  },
  { name: 'setup-create', isPrimary: true, start: 'signedOut', open: openWorkspaceSetup },
  {
    name: 'setup-join-invalid',
    start: 'signedOut',
    open: async (context) => {
      const { page, t, tap } = context;
      await openWorkspaceSetup(context);
      await tap(t('account.setup.mode.join'), 'radio');
      await page.getByLabel(t('account.fields.inviteCode')).fill('K7M2Q');
      await tap(t('account.setup.join'));
    },
  },
  {
    name: 'recover',
    start: 'signedOut',
    open: async (context) => {
      await openWorkspaceSetup(context);
      await context.tap(context.t('account.setup.recover'));
    },
  },
  {
    name: 'recovery-email',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('RecoveryEmail'),
  },
  { name: 'email-code', start: 'emptyWorkspace', open: requestEmailCode },
  {
    name: 'devices',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await page.route('**/account', async (route) => {
        const response = await route.fetch();
        const { devices } = await response.json();
        const otherDevice = {
          ...devices[0],
          id: 'other',
          name: 'Samsung Galaxy A54',
          isCurrent: false,
        };
        await route.fulfill({ response, json: { devices: [...devices, otherDevice] } });
      });
      await device.openRoute('Devices');
      await page.getByText(t('account.devices.current')).waitFor();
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
    open: async ({ device, page, t, tap }) => {
      await device.openRoute('Settings');
      await tap(t('account.deletion.action'));
      await page.getByText(t('account.lastMember.message')).waitFor();
    },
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
    name: 'setup-offline',
    start: 'signedOut',
    open: async (context) => {
      await openWorkspaceSetup(context);
      await context.device.setOffline(true);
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
