import type { DemoSceneContext, SceneContext } from './scene';

/** Leaves the editor open with a valid order, whose visit is tomorrow. */
export async function fillNewOrder({ device, page, t, tap }: SceneContext) {
  await device.openRoute('OrderEditor');
  await page.getByRole('searchbox').fill('8 916 555-01-02');
  await tap(t('clients.editor.newTitle'));
  await page.getByRole('textbox').first().fill('Vera Sokolova');
  await tap(t('orderEditor.faults.leaks'));
  await tap(t('labels.day.tomorrow'), 'radio');
  await tap(/^10:00/, 'radio');
}

/** Ends on the card of an order that has only a temporary number. */
export async function saveOrderOffline(context: SceneContext) {
  const { device, page, t, tap } = context;
  await device.setOffline(true);
  await fillNewOrder(context);
  await tap(t('common.save'));
  await page.getByRole('button', { name: t('orderCard.nextStep.startWork') }).waitFor();
}

/** Queues one change and returns to Today. */
export async function editClientNotes({ device, page, demo, t, tap }: DemoSceneContext) {
  await device.openRoute('ClientEditor', { clientId: demo.clients.ivanova.id });
  await page
    .getByRole('textbox', { name: t('labels.field.notes') })
    .fill(t('clients.editor.notesPlaceholder'));
  await tap(t('common.save'));
  await page.getByRole('button', { name: t('sync.badge.waiting', { count: 1 }) }).waitFor();
}
