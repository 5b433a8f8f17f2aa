import { editClientNotes } from '../support/sceneSteps';
import type { DemoSceneContext, Scene } from '../support/scene';
import { refusePulls, rejectPushedChanges } from '../support/serverFailures';

/** Signs out and in again, and delivers only the first page of what looks like a long pull. */
async function startFirstSync({ device, page, t, tap }: DemoSceneContext) {
  await device.openRoute('Settings');
  await tap(t('account.signOut.action'));
  await tap(t('account.signOut.confirm'));
  await page.route(/\/sync\/pull/, async (route) => {
    if (route.request().url().includes('since')) return;
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), hasMore: true, remainingCount: 900 },
    });
  });
  await tap(t('account.signIn.submit'));
  await page.locator('[role=progressbar][aria-valuenow]:not([aria-valuenow="0"])').waitFor();
}

async function openRejectedChange(context: DemoSceneContext) {
  await rejectPushedChanges(context.page);
  await editClientNotes(context);
  await context.device.openRoute('Sync');
}

export const scenes: Scene[] = [
  { name: 'up-to-date', start: 'emptyWorkspace', open: ({ device }) => device.openRoute('Sync') },
  {
    name: 'offline',
    open: async (context) => {
      await context.device.setOffline(true);
      await editClientNotes(context);
      await context.device.openRoute('Sync');
    },
  },
  { name: 'rejected', isPrimary: true, open: openRejectedChange },
  {
    name: 'banner-and-rejoin-offer',
    open: async (context) => {
      const { device, page, t } = context;
      await rejectPushedChanges(page);
      await editClientNotes(context);
      while (await page.getByText(t('sync.banner')).isHidden()) await device.syncNow();
      await refusePulls(page, 'workspace_required');
      await device.syncNow();
    },
  },
  { name: 'first-sync', isPrimary: true, open: startFirstSync },
  {
    name: 'first-sync-offline',
    open: async (context) => {
      await startFirstSync(context);
      await context.device.setOffline(true);
    },
  },
  {
    name: 'server-unreachable',
    start: 'emptyWorkspace',
    open: async ({ device, page, t, tap }) => {
      await page.route('**/sync/pull*', (route) => route.abort());
      await device.openRoute('Sync');
      await tap(t('sync.syncNow'));
      await page.getByText(t('sync.status.failing')).waitFor();
    },
  },
  {
    name: 'discard-dialog',
    open: async (context) => {
      await openRejectedChange(context);
      await context.tap(context.t('sync.discard.action'));
    },
  },
  {
    name: 'access-review',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      // A restore cannot be caused from the app. A pull without a cursor includes the workspace.
      await page.route('**/sync/pull*', async (route) => {
        const response = await route.fetch({ url: route.request().url().split('?')[0] });
        const json = await response.json();
        const workspace = { ...json.workspace, needsReview: true };
        await route.fulfill({ response, json: { ...json, workspace, cursor: 'restored' } });
      });
      await device.syncNow();
      await page.getByText(t('account.notices.review.title')).waitFor();
    },
  },
];
