import { randomUUID } from 'node:crypto';

import type { Scene, SceneContext } from '../support/scene';
import { refuseRequests } from '../support/serverFailures';

async function openWorkspaceSetup({ page, t, tap }: SceneContext) {
  await tap(t('account.signIn.submit'));
  await page.getByText(t('account.setup.title')).waitFor();
}

async function submitNewWorkspace(context: SceneContext, email = '') {
  const { page, t, tap } = context;
  await openWorkspaceSetup(context);
  await page.getByLabel(t('account.fields.workspaceName')).fill('Volkov Service');
  await page.getByLabel(t('account.fields.displayName')).fill('Sergey');
  await page.getByLabel(t('account.fields.email')).fill(email);
  await tap(t('account.setup.create'));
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
    name: 'setup-offline',
    start: 'signedOut',
    open: async (context) => {
      await openWorkspaceSetup(context);
      await context.device.setOffline(true);
    },
  },
  {
    name: 'sign-in-refused',
    start: 'signedOut',
    open: async ({ page, t, tap }) => {
      await refuseRequests(page, '**/auth/session', 'rate_limited');
      await tap(t('account.signIn.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'setup-without-email',
    start: 'signedOut',
    open: (context) => submitNewWorkspace(context),
  },
  {
    name: 'setup-without-mail-server',
    start: 'signedOut',
    open: async (context) => {
      const { page, t } = context;
      await refuseRequests(page, '**/account/email/code', 'mail_not_configured');
      await submitNewWorkspace(context, 'sergey@example.com');
      await page.getByText(t('account.setup.mailNotConfigured')).waitFor();
    },
  },
  {
    name: 'setup-email-in-use',
    start: 'signedOut',
    open: async (context) => {
      const { page, t, tap } = context;
      await refuseRequests(page, '**/account/email/confirm', 'email_in_use');
      await submitNewWorkspace(context, `sergey_${randomUUID().slice(0, 6)}@example.com`);
      await page.getByLabel(t('account.fields.emailCode')).fill('123456');
      await tap(t('account.emailCode.confirm'));
      await page.getByText(t('account.emailCode.inUse.title')).waitFor();
    },
  },
];
