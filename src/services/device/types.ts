import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';

import type { SqliteConnection } from '../../database/connection';

type Unsubscribe = () => void;

export interface DeviceInfo {
  appVersion: string;
  deviceName: string;
  /** Returns the ISO 639 code of the system language. */
  getLanguageCode: () => string;
}

export interface RandomSource {
  createUuid: () => string;
  /** Returns cryptographically secure bytes. */
  createBytes: (byteCount: number) => Uint8Array;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

/** Every `path` is relative to the document directory, whose location changes on an iOS update. */
export interface FileStorage {
  hasFile: (path: string) => Promise<boolean>;
  readFile: (path: string) => Promise<Uint8Array>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Returns a URI that an `Image` can show. It is valid for this run of the app only. */
  getFileUri: (path: string) => Promise<string>;
  deleteDirectory: (path: string) => Promise<void>;
  /** Deletes the copies that printing, sharing and picking a file leave in the cache directory. */
  deleteCachedFiles: () => Promise<void>;
  /** Appends the file to a multipart body as the part named `file`. */
  appendFileToForm: (form: FormData, path: string, mimeType: string) => Promise<void>;
}

export interface Printer {
  /** Renders `html` to an A4 PDF. */
  printPdf: (html: string) => Promise<Uint8Array>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The share sheet reports no result, and its promise may never settle. */
export interface Sharing {
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface Network {
  checkIsOnline: () => Promise<boolean>;
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface Haptics {
  playSuccess: () => Promise<void>;
  playWarning: () => Promise<void>;
}

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export type PickResult<Value> =
  { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'permission_denied' };

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Returns a JPEG of about 300 KB. */
  pickPhoto: (source: PhotoSource) => Promise<PickResult<Uint8Array>>;
}

export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
  address: string | null;
}

export interface Contacts {
  pickContact: () => Promise<PickResult<DeviceContact>>;
  /** Returns null when the permission is denied. */
  listContacts: () => Promise<DeviceContact[] | null>;
}

export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface Reminder {
  orderId: string;
  title: string;
  body: string;
  triggerAt: string;
}

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Makes `reminders` the complete set of scheduled local notifications. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Also reports the notification that launched the app. */
  addOpenListener: (listener: (orderId: string) => void) => Unsubscribe;
}

export interface Logger {
  logError: (message: string, error: unknown) => void;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  deviceInfo: DeviceInfo;
  /** The axios configuration for the server, `baseURL` included. */
  httpConfig: CreateAxiosDefaults;
  openSqliteConnection: () => Promise<SqliteConnection>;
  random: RandomSource;
  secureStorage: SecureStorage;
  files: FileStorage;
  printer: Printer;
  sharing: Sharing;
  links: Links;
  network: Network;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  photoPicker: PhotoPicker;
  contacts: Contacts;
  documentPicker: DocumentPicker;
  notifications: Notifications;
  logger: Logger;
}
