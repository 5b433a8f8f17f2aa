import type { Demo } from '../../dev/demo/seedDemo';
import type { DemoSceneContext, Scene } from '../support/scene';
import { saveOrderOffline } from '../support/sceneSteps';

function createOrderScene(
  name: string,
  orderName: keyof Demo['orders'],
  interact?: (context: DemoSceneContext) => Promise<unknown>,
): Scene {
  return {
    name,
    open: async (context: DemoSceneContext) => {
      await context.device.openRoute('OrderCard', { orderId: context.demo.orders[orderName].id });
      await interact?.(context);
    },
  };
}

async function scrollToHeading({ device, page }: DemoSceneContext, name: string) {
  await device.waitForIdle();
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function tapMenuAction({ t, tap }: DemoSceneContext, name: string) {
  await tap(t('common.more'));
  await tap(name);
}

async function openPartPicker({ t, tap }: DemoSceneContext) {
  await tap(t('lineItems.add'));
  await tap(t('labels.lineItemKind.part'), 'radio');
}

export const scenes: Scene[] = [
  { ...createOrderScene('in-progress', 'inProgress'), isPrimary: true },
  createOrderScene('waiting-for-parts', 'waitingParts'),
  createOrderScene('new', 'new'),
  createOrderScene('cancelled', 'cancelled'),
  createOrderScene('deleted', 'deleted'),
  {
    name: 'read-failed',
    open: async ({ device, demo }) => {
      await device.setFailingServices(['database']);
      await device.openRoute('OrderCard', { orderId: demo.orders.inProgress.id });
    },
  },
  createOrderScene('items', 'inProgress', (context) =>
    scrollToHeading(context, context.t('lineItems.title')),
  ),
  createOrderScene('refund-and-margin', 'refunded', async (context) => {
    await context.tap(context.t('orderCard.margin.title'));
    await scrollToHeading(context, context.t('payments.title'));
  }),
  createOrderScene('menu', 'inProgress', ({ t, tap }) => tap(t('common.more'))),
  createOrderScene('status-sheet', 'scheduled', (context) =>
    tapMenuAction(context, context.t('orderCard.status.title')),
  ),
  createOrderScene('done-without-items', 'new', async (context) => {
    await tapMenuAction(context, context.t('orderCard.status.title'));
    await context.tap(context.t('labels.orderStatus.done'), 'radio');
  }),
  createOrderScene('needed-part-sheet', 'callback', (context) =>
    tapMenuAction(context, context.t('labels.orderStatus.waiting_parts')),
  ),
  createOrderScene('diagnostic-fee-sheet', 'inProgress', (context) =>
    tapMenuAction(context, context.t('orderCard.diagnosticFee.title')),
  ),
  createOrderScene('delete-sheet', 'underWarranty', (context) =>
    tapMenuAction(context, context.t('orderCard.cleanup.delete.confirm')),
  ),
  createOrderScene('add-work-sheet', 'inProgress', ({ t, tap }) => tap(t('lineItems.add'))),
  createOrderScene('add-stock-part-sheet', 'inProgress', async (context) => {
    const { name } = context.demo.parts.doorLock;
    await openPartPicker(context);
    await context.page.getByRole('searchbox').fill(name);
    await context.page.getByRole('radio', { name }).first().click();
  }),
  createOrderScene('add-free-form-part-sheet', 'inProgress', async (context) => {
    const { page, t, tap } = context;
    await openPartPicker(context);
    await tap(t('lineItems.addWithoutStock'));
    await page.getByLabel(t('lineItems.price'), { exact: true }).fill('1,500');
    await page.getByLabel(t('lineItems.cost')).fill('900');
  }),
  createOrderScene('edit-item-sheet', 'inProgress', ({ t, tap }) =>
    tap(new RegExp(`${t('labels.lineItemKind.part')} · `)),
  ),
  createOrderScene('discount-sheet', 'inProgress', ({ t, tap }) =>
    tap(new RegExp(`^(${t('lineItems.discount.title')}|${t('lineItems.discount.add')})`)),
  ),
  createOrderScene('payment-sheet', 'partlyPaid', ({ t, tap }) =>
    tap(t('orderCard.nextStep.takePayment')),
  ),
  createOrderScene('edit-refund-sheet', 'refunded', ({ t, tap }) =>
    tap(new RegExp(`^${t('labels.paymentKind.refund')}`)),
  ),
  createOrderScene('cancel-sheet', 'inProgress', (context) =>
    tapMenuAction(context, context.t('orderCard.cleanup.cancel.confirm')),
  ),
  createOrderScene('return-visit-sheet', 'waitingParts', ({ t, tap }) =>
    tap(t('orderCard.nextStep.planReturnVisit')),
  ),
  createOrderScene('details', 'underWarranty', (context) =>
    scrollToHeading(context, context.t('certificate.history.title')),
  ),
  { name: 'offline', start: 'emptyWorkspace', open: saveOrderOffline },
];
