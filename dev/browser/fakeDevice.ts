import type { Reminder } from '../../src/services/device/types';

export type FakePermission = 'camera' | 'contacts' | 'notifications';
export type FailingService = 'database' | 'links' | 'printer';

/** The state of the browser fakes. End-to-end tests read and set it as `window.fakeDevice`. */
export interface FakeDevice {
  openedUrls: string[];
  sharedTexts: string[];
  copiedTexts: string[];
  reminders: Reminder[];
  deniedPermissions: FakePermission[];
  failingServices: FailingService[];
  isDatabaseBusy: boolean;
  /** Simulates a tap on the order's reminder. Null while the app does not listen. */
  openReminder: ((orderId: string) => void) | null;
}

export function createFakeDevice(): FakeDevice {
  return {
    openedUrls: [],
    sharedTexts: [],
    copiedTexts: [],
    reminders: [],
    deniedPermissions: [],
    failingServices: [],
    isDatabaseBusy: false,
    openReminder: null,
  };
}

export const fakeDevice = createFakeDevice();

export function isPermissionGranted(permission: FakePermission): boolean {
  return !fakeDevice.deniedPermissions.includes(permission);
}

export function throwIfFailing(service: FailingService): void {
  if (fakeDevice.failingServices.includes(service)) {
    throw new Error(`Simulated failure of the ${service} service`);
  }
}
