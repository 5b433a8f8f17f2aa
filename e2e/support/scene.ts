import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { type DataSet, getLanguage } from '../../dev/demo/dataSets';
import { type Demo, seedDemo } from '../../dev/demo/seedDemo';
import type { TestLogin } from '../../dev/testLogins';
import { createI18n } from '../../src/i18n/i18n';
import type { Device } from './device';
import { test } from './fixtures';
import { getServerUrls } from './serverUrls';

export interface SceneContext {
  device: Device;
  page: Page;
  /** Translates into the language of the run. */
  t: TFunction;
  dataSet: DataSet;
  /** Taps the visible control whose accessible name is exactly `name`, or matches it. */
  tap: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
}

export interface DemoSceneContext extends SceneContext {
  demo: Demo;
}

interface BaseScene {
  name: string;
  /** Each screen has one primary scene. `npm test` leaves the others to `npm run test:scenes`. */
  isPrimary?: boolean;
}

interface DemoScene extends BaseScene {
  start?: TestLogin;
  open?: (context: DemoSceneContext) => Promise<unknown>;
}

interface EmptyScene extends BaseScene {
  start: 'emptyWorkspace' | 'signedOut';
  open?: (context: SceneContext) => Promise<unknown>;
}

/** A screen, sheet or state. Each scene has a device and a workspace of its own, and may edit them. */
export type Scene = DemoScene | EmptyScene;

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

function createContext(device: Device, dataSet: DataSet): SceneContext {
  const { page } = device;
  return {
    device,
    page,
    dataSet,
    t: createI18n(getLanguage(dataSet)).t,
    // A sheet is later in the document than the screen under it.
    tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
  };
}

function defineSceneTest(title: string, scene: Scene, inspectScene: SceneInspector) {
  const tag = scene.isPrimary ? '@primary' : '@secondary';
  test(title, { tag }, async ({ openDevice, demoId, dataSet }) => {
    let device: Device;
    if (scene.start === 'emptyWorkspace' || scene.start === 'signedOut') {
      device = await openDevice({ login: scene.start === 'signedOut' ? undefined : 'owner' });
      await device.page.getByRole('button').first().waitFor();
      await scene.open?.(createContext(device, dataSet));
    } else {
      const demo = await seedDemo({ ...getServerUrls(), demoId, dataSet });
      device = await openDevice({ login: scene.start ?? 'owner' });
      await scene.open?.({ ...createContext(device, dataSet), demo });
    }
    await device.waitForIdle();
    await inspectScene(device, title);
  });
}

type SceneInspector = (device: Device, title: string) => Promise<void>;

/** Defines a test, titled `<file>/<scene>`, for each of the `scenes` that a file in scenes/ exports. */
export function defineSceneTests(inspectScene: SceneInspector) {
  const loadModule = createRequire(__filename);
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const { scenes }: { scenes: Scene[] } = loadModule(path.join(SCENES_DIRECTORY, fileName));
    for (const scene of scenes) {
      defineSceneTest(`${path.parse(fileName).name}/${scene.name}`, scene, inspectScene);
    }
  }
}
