import { randomBytes, randomUUID } from 'node:crypto';

import type {
  Contacts,
  DatePickerProps,
  DocumentPicker,
  PhotoPicker,
  Reminder,
  Services,
  SharedFile,
} from '../../src/services/device/types';
import { openNodeSqliteConnection } from './sqliteConnection';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

function createFakeFiles() {
  const bytesByPath = new Map<string, Uint8Array>();

  async function readFile(path: string) {
    const bytes = bytesByPath.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  return {
    bytesByPath,
    hasFile: jest.fn(async (path: string) => bytesByPath.has(path)),
    readFile: jest.fn(readFile),
    writeFile: jest.fn(
      async (path: string, bytes: Uint8Array) => void bytesByPath.set(path, bytes),
    ),
    getFileUri: jest.fn(async (path: string) => `file:///documents/${path}`),
    deleteDirectory: jest.fn(async (directory: string) => {
      const paths = [...bytesByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
      paths.forEach((path) => bytesByPath.delete(path));
    }),
    deleteCachedFiles: jest.fn(async () => {}),
    appendFileToForm: jest.fn(async (form: FormData, path: string, mimeType: string) => {
      form.append('file', new Blob([(await readFile(path)).slice()], { type: mimeType }));
    }),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    checkIsOnline: jest.fn(async () => isOnline),
    addListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const listeners = new Set<(orderId: string) => void>();
  let scheduledReminders: Reminder[] = [];
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    replaceReminders: jest.fn(async (reminders: Reminder[]) => {
      scheduledReminders = reminders;
    }),
    addOpenListener(listener: (orderId: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    listReminders: () => scheduledReminders,
    openReminder: (orderId: string) => listeners.forEach((listener) => listener(orderId)),
  };
}

/**
 * One device, with real SQLite. Its functions are Jest mocks, so a test can inspect a call or replace
 * a result. Passing the same object to the app again is a restart: the stored data is kept.
 */
export function createFakeServices(httpConfig: Services['httpConfig'] = {}) {
  const connection = openNodeSqliteConnection();
  return {
    httpConfig,
    deviceInfo: {
      appVersion: '1.0.0',
      deviceName: 'Pixel 8',
      getLanguageCode: jest.fn(() => 'en'),
    },
    openSqliteConnection: jest.fn(async () => connection),
    random: {
      createUuid: (): string => randomUUID(),
      createBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    },
    secureStorage: createFakeSecureStorage(),
    files: createFakeFiles(),
    // The "PDF" is the HTML behind the signature that the server checks.
    printer: {
      printPdf: jest.fn(
        async (html: string): Promise<Uint8Array> => new Uint8Array(Buffer.from(`%PDF-${html}`)),
      ),
    },
    sharing: {
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    network: createFakeNetwork(),
    haptics: { playSuccess: jest.fn(async () => {}), playWarning: jest.fn(async () => {}) },
    DatePicker: jest.fn((_props: DatePickerProps) => null),
    photoPicker: {
      pickPhoto: jest.fn((_source: string): ReturnType<PhotoPicker['pickPhoto']> =>
        Promise.resolve({ status: 'picked', value: JPEG_BYTES }),
      ),
    },
    contacts: {
      pickContact: jest.fn((): ReturnType<Contacts['pickContact']> =>
        Promise.resolve({ status: 'cancelled' }),
      ),
      listContacts: jest.fn((): ReturnType<Contacts['listContacts']> => Promise.resolve([])),
    },
    documentPicker: {
      pickDocument: jest.fn((): ReturnType<DocumentPicker['pickDocument']> =>
        Promise.resolve(null),
      ),
    },
    notifications: createFakeNotifications(),
    logger: { logError: jest.fn((_message: string, _error: unknown) => {}) },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
