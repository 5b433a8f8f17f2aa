import type { AssistantMode } from '../../src/domain/enumerations';
import { failNextChatRequest, stallChatRequests } from '../support/assistant';
import type { DemoSceneContext, Scene, SceneContext } from '../support/scene';

async function sendExample({ device, t, tap }: SceneContext, mode: AssistantMode) {
  await device.openRoute('Assistant', { mode });
  await tap(t(`assistant.${mode}.examples`, { returnObjects: true })[0]);
  await tap(t('assistant.send'));
}

async function openErrorCodeAfterEdit(
  { device, page, demo, t, tap }: DemoSceneContext,
  labelKey: 'labels.field.brand' | 'orderEditor.errorCode',
  text: string,
) {
  const orderId = demo.orders.inProgress.id;
  await device.openRoute('ErrorCode', { orderId });
  await device.openRoute('OrderEditor', { orderId });
  await page.getByRole('textbox', { name: t(labelKey) }).fill(text);
  await tap(t('common.save'));
  await page.getByRole('button', { name: t('errorCodes.diagnose') }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'empty', start: 'emptyWorkspace', open: ({ device }) => device.openRoute('Assistant') },
  {
    name: 'appliance-sheet',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('Assistant');
      await tap(new RegExp(t('assistant.appliance.placeholder')));
    },
  },
  {
    name: 'diagnose',
    isPrimary: true,
    open: async ({ device, page, demo, t, tap }) => {
      await device.openRoute('Assistant', { orderId: demo.orders.inProgress.id });
      await tap(t('assistant.send'));
      await page.getByText(t('assistant.advice')).waitFor();
    },
  },
  {
    name: 'draft',
    start: 'emptyWorkspace',
    open: async (context) => {
      const { t, tap } = context;
      await sendExample(context, 'dispatcher');
      await tap(t('common.close'));
    },
  },
  {
    name: 'finance-period-sheet',
    open: async (context) => {
      const { page, t, tap } = context;
      await sendExample(context, 'finance');
      await page.getByText(t('assistant.advice')).waitFor();
      await tap(new RegExp(`^${t('finances.period.label')}:`));
    },
  },
  {
    name: 'waiting',
    start: 'emptyWorkspace',
    open: async (context) => {
      await stallChatRequests(context.page);
      await sendExample(context, 'finance');
    },
  },
  {
    name: 'refused',
    start: 'emptyWorkspace',
    open: async (context) => {
      await failNextChatRequest(context.page, 'ai_refused');
      await sendExample(context, 'dispatcher');
      await context.page.getByText(context.t('errors.ai_refused')).waitFor();
    },
  },
  {
    name: 'offline',
    start: 'emptyWorkspace',
    open: async ({ device }) => {
      await device.openRoute('Assistant', { mode: 'finance' });
      await device.setOffline(true);
    },
  },
  {
    name: 'fill-from-text',
    start: 'emptyWorkspace',
    open: async ({ device, t, tap }) => {
      await device.openRoute('OrderEditor');
      await tap(t('orderEditor.fillFromText'));
    },
  },
  {
    name: 'error-code',
    isPrimary: true,
    open: ({ device, demo }) =>
      device.openRoute('ErrorCode', { orderId: demo.orders.inProgress.id }),
  },
  {
    name: 'repair-history',
    open: async ({ device, page, demo, t, tap }) => {
      await device.openRoute('ErrorCode', { orderId: demo.orders.inProgress.id });
      await tap(t('errorCodes.history.showOrders'));
      await page
        .getByText(t('errorCodes.history.title'))
        .evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'error-code-unknown',
    open: ({ device, demo }) =>
      device.openRoute('ErrorCode', { orderId: demo.orders.waitingParts.id }),
  },
  {
    name: 'error-code-suggestion',
    open: (context) => openErrorCodeAfterEdit(context, 'orderEditor.errorCode', 'E18'),
  },
  {
    name: 'error-code-no-brand',
    open: (context) => openErrorCodeAfterEdit(context, 'labels.field.brand', ''),
  },
  {
    name: 'clear-dialog',
    start: 'emptyWorkspace',
    open: async (context) => {
      await sendExample(context, 'finance');
      await context.tap(context.t('assistant.clear.action'));
    },
  },
  {
    name: 'message-too-long',
    start: 'emptyWorkspace',
    open: async ({ device, page, t }) => {
      await device.openRoute('Assistant');
      const text = t('assistant.diagnose.emptyMessage').repeat(100);
      await page.getByRole('textbox', { name: t('assistant.message') }).fill(text);
    },
  },
];
