import type { DemoSceneContext } from './scene';

/** Queues one change and returns to Today. */
export async function editClientNotes({ device, page, demo, t, tap }: DemoSceneContext) {
  await device.openRoute('ClientEditor', { clientId: demo.clients.ivanova.id });
  await page
    .getByRole('textbox', { name: t('labels.field.notes') })
    .fill(t('clients.editor.notesPlaceholder'));
  await tap(t('common.save'));
  await page.getByRole('button', { name: t('sync.badge.waiting', { count: 1 }) }).waitFor();
}
