import type { Scene, SceneContext } from '../support/scene';
import { drawSignature } from '../support/signature';

function waitForPdf({ page, t }: SceneContext) {
  return page.getByRole('button', { name: t('certificate.viewer.zoomIn') }).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'finish-job',
    isPrimary: true,
    open: async ({ device, demo, page, t }) => {
      await device.openRoute('FinishOrder', { orderId: demo.orders.inProgress.id });
      await drawSignature(page.getByRole('img', { name: t('finishOrder.signature.pad') }));
    },
  },
  {
    name: 'finish-job-pay-later',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('FinishOrder', { orderId: demo.orders.inProgress.id });
      await tap(t('finishOrder.payLater'));
    },
  },
  {
    name: 'finish-job-already-done',
    open: ({ device, demo }) => device.openRoute('FinishOrder', { orderId: demo.orders.unpaid.id }),
  },
  {
    name: 'finish-job-prepaid',
    open: ({ device, demo }) =>
      device.openRoute('FinishOrder', { orderId: demo.orders.waitingParts.id }),
  },
  {
    name: 'finish-job-unpaid-dialog',
    open: async ({ device, demo, t, tap }) => {
      await device.openRoute('FinishOrder', { orderId: demo.orders.inProgress.id });
      await tap(t('finishOrder.payLater'));
      await tap(t('finishOrder.submit'));
    },
  },
  {
    name: 'finish-job-no-items',
    open: ({ device, demo }) => device.openRoute('FinishOrder', { orderId: demo.orders.new.id }),
  },
  {
    name: 'finish-job-print-failed',
    open: async ({ device, demo, page, t, tap }) => {
      await device.setFailingServices(['printer']);
      await device.openRoute('FinishOrder', { orderId: demo.orders.inProgress.id });
      await tap(t('finishOrder.submit'));
      await page.getByText(t('finishOrder.issue.failedTitle')).waitFor();
    },
  },
  {
    name: 'preview',
    isPrimary: true,
    open: async (context) => {
      await context.device.openRoute('Certificate', { orderId: context.demo.orders.done.id });
      await waitForPdf(context);
    },
  },
  {
    name: 'saved-zoomed',
    open: async (context) => {
      const { device, demo, t, tap } = context;
      await device.openRoute('Certificate', { orderId: demo.orders.done.id });
      await tap(t('certificate.viewer.zoomIn'));
      await tap(t('certificate.save'));
    },
  },
  {
    name: 'not-downloaded',
    open: async ({ device, demo, page, t }) => {
      const [{ id, orderId }] = demo.records.certificates;
      await device.setOffline(true);
      await device.openRoute('Certificate', { orderId, certificateId: id });
      await page.getByText(t('certificate.viewer.offline')).waitFor();
    },
  },
  {
    name: 'viewer-failed',
    open: async ({ device, demo, page, t }) => {
      const [{ id, orderId }] = demo.records.certificates;
      device.allowConsoleError(/Rendering the PDF failed/);
      await page.route('**/certificates/*/file', async (route) =>
        route.fulfill({ response: await route.fetch(), body: '%PDF-1.4 truncated' }),
      );
      await device.openRoute('Certificate', { orderId, certificateId: id });
      await page.getByText(t('certificate.viewer.renderFailed')).waitFor();
    },
  },
  {
    name: 'print-failed',
    open: async ({ device, demo }) => {
      await device.setFailingServices(['printer']);
      await device.openRoute('Certificate', { orderId: demo.orders.done.id });
    },
  },
  {
    name: 'estimate',
    isPrimary: true,
    open: async (context) => {
      await context.device.openRoute('Estimate', { orderId: context.demo.orders.inProgress.id });
      await waitForPdf(context);
    },
  },
  {
    name: 'finish-job-cancelled',
    open: ({ device, demo }) =>
      device.openRoute('FinishOrder', { orderId: demo.orders.cancelled.id }),
  },
  {
    name: 'with-refund',
    open: async (context) => {
      await context.device.openRoute('Certificate', { orderId: context.demo.orders.refunded.id });
      await waitForPdf(context);
    },
  },
  {
    name: 'no-items',
    open: ({ device, demo }) => device.openRoute('Certificate', { orderId: demo.orders.new.id }),
  },
];
