import type { Scene, SceneContext } from '../support/scene';

async function openCurrencySheet({ device, tap }: SceneContext) {
  await device.openRoute('WorkspaceSettings');
  await tap(/RUB|₽/);
}

async function openMemberMenu({ device, t, tap }: SceneContext) {
  await device.openRoute('Members');
  await tap(new RegExp(`${t('settings.members.role.member')}$`));
}

export const scenes: Scene[] = [
  { name: 'main', isPrimary: true, open: ({ device }) => device.openRoute('Settings') },
  {
    name: 'profile-offline',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.setOffline(true);
      await device.openRoute('Settings');
      await tap(new RegExp(t('settings.profile.title')));
    },
  },
  {
    name: 'workspace',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: ({ device }) => device.openRoute('WorkspaceSettings'),
  },
  {
    name: 'language-sheet',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Settings');
      await tap(new RegExp(t('settings.device.language')));
    },
  },
  { name: 'currency-sheet', start: 'emptyWorkspace', open: openCurrencySheet },
  {
    name: 'currency-confirmation',
    start: 'emptyWorkspace',
    open: async (context) => {
      await openCurrencySheet(context);
      await context.tap(/USD/, 'radio');
      await context.tap(context.t('common.save'));
    },
  },
  {
    name: 'workspace-read-only',
    start: 'member',
    open: ({ device }) => device.openRoute('WorkspaceSettings'),
  },
  {
    name: 'certificate-header',
    isPrimary: true,
    open: ({ device }) => device.openRoute('CertificateHeader'),
  },
  { name: 'members', isPrimary: true, open: ({ device }) => device.openRoute('Members') },
  { name: 'members-read-only', start: 'member', open: ({ device }) => device.openRoute('Members') },
  {
    name: 'members-review-expired-code',
    start: 'emptyWorkspace',
    open: async ({ device, page, t, tap }) => {
      // Neither a restore nor the passage of 72 hours can be caused from the app.
      await page.route('**/workspaces/current/invite-code', async (route) => {
        const response = await route.fetch();
        const changes = { needsReview: true, inviteCodeExpiresAt: new Date(0).toISOString() };
        await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
      });
      await device.openRoute('Members');
      await tap(t('settings.invite.renew'));
      await tap(t('settings.invite.renewal.confirm'));
      await page.getByText(t('settings.invite.expired')).waitFor();
    },
  },
  { name: 'member-menu', open: openMemberMenu },
  {
    name: 'remove-member',
    open: async (context: SceneContext) => {
      await openMemberMenu(context);
      await context.tap(context.t('settings.members.removeMember.action'));
    },
  },
  {
    name: 'help',
    isPrimary: true,
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Help');
      await tap(t('help.topics.orderNumber.question'));
    },
  },
  {
    name: 'members-offline',
    start: 'emptyWorkspace',
    open: async ({ device }) => {
      await device.setOffline(true);
      await device.openRoute('Members');
    },
  },
  {
    name: 'transfer-ownership',
    open: async (context: SceneContext) => {
      await openMemberMenu(context);
      await context.tap(context.t('settings.members.transferOwnership.action'));
    },
  },
  {
    name: 'renew-invite-code',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Members');
      await tap(t('settings.invite.renew'));
    },
  },
  {
    name: 'maps-app-sheet',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Settings');
      await tap(new RegExp(t('settings.device.mapsApp')));
    },
  },
  {
    name: 'certificate-header-read-only',
    start: 'member',
    open: ({ device }) => device.openRoute('CertificateHeader'),
  },
  {
    name: 'feedback-offline',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await device.setOffline(true);
      await device.openRoute('Help');
      await page.getByText(t('help.feedback.offline')).scrollIntoViewIfNeeded();
    },
  },
];
