import { type ReactElement, useEffect, useState } from 'react';

import { App } from '../App';
import type { Services } from '../src/services/device/types';
import { createFakeDevice, fakeDevice } from './browser/fakeDevice';
import { clearBrowserStorage } from './browser/storage';
import { createDevServices } from './createDevServices';
import { deleteOpenDatabases, terminateConnections } from './devDatabases';
import { readLaunchOptions } from './launchOptions';

/** Exposed as `window.appControls`, so that end-to-end tests can reuse a loaded page. */
export interface AppControls {
  launchApp: () => Promise<void>;
  closeApp: () => Promise<void>;
  eraseDevice: () => Promise<void>;
}

async function eraseDevice(): Promise<void> {
  await deleteOpenDatabases();
  await clearBrowserStorage();
  Object.assign(fakeDevice, createFakeDevice());
}

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    const appControls: AppControls = {
      launchApp: () => readLaunchOptions().then(createDevServices).then(setServices),
      closeApp: () => terminateConnections().then(() => setServices(null)),
      eraseDevice,
    };
    Object.assign(globalThis, { appControls });
    void appControls.launchApp();
  }, []);

  return services && <App services={services} />;
}
