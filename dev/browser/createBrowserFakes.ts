import { navigationRef } from '../../src/navigation/navigationRef';
import type { Services } from '../../src/services/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserContacts } from './contacts';
import { fakeDevice } from './fakeDevice';
import { browserLinks } from './links';
import { browserNotifications } from './notifications';
import { browserDocumentPicker, browserPhotoPicker } from './pickers';
import { createBrowserPrinter } from './printer';
import { browserSharing } from './sharing';
import { browserFiles, browserSecureStorage } from './storage';

/** Returns a fake for each service whose Expo module does not work in a browser. */
export function createBrowserFakes(printerUrl: string): Partial<Services> {
  Object.assign(window, { fakeDevice, navigationRef });

  return {
    secureStorage: browserSecureStorage,
    files: browserFiles,
    printer: createBrowserPrinter(printerUrl),
    sharing: browserSharing,
    links: browserLinks,
    // Chromium logs an error for a vibration that does not follow a tap.
    haptics: { playSuccess: async () => {}, playWarning: async () => {} },
    DatePicker: BrowserDatePicker,
    photoPicker: browserPhotoPicker,
    contacts: browserContacts,
    documentPicker: browserDocumentPicker,
    notifications: browserNotifications,
  };
}
