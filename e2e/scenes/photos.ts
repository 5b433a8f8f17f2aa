import type { DemoSceneContext, Scene } from '../support/scene';

async function openViewer({ device, demo }: DemoSceneContext) {
  const [photo] = demo.records.photos;
  await device.openRoute('PhotoViewer', { orderId: photo.orderId, photoId: photo.id });
}

async function openSection({ device, page, t }: DemoSceneContext, orderId: string) {
  await device.openRoute('OrderCard', { orderId });
  await device.waitForIdle();
  await page
    .getByRole('heading', { name: t('photos.title') })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}

export const scenes: Scene[] = [
  { name: 'section', open: (context) => openSection(context, context.demo.orders.inProgress.id) },
  {
    name: 'add-sheet',
    open: async (context) => {
      await openSection(context, context.demo.orders.done.id);
      await context.tap(context.t('photos.add'));
    },
  },
  {
    name: 'camera-refused',
    open: async ({ device, demo, t, tap }) => {
      await device.setDeniedPermissions(['camera']);
      await device.openRoute('OrderCard', { orderId: demo.orders.scheduled.id });
      await tap(t('photos.takeKind', { kind: t('photos.kind.nameplate') }));
    },
  },
  { name: 'viewer', isPrimary: true, open: openViewer },
  {
    name: 'viewer-offline',
    open: async (context) => {
      await context.device.setOffline(true);
      await openViewer(context);
    },
  },
];
