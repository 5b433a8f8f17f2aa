import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { expoContacts } from './contacts';
import { expoDeviceInfo } from './deviceInfo';
import { expoDocumentPicker } from './documentPicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { expoLinks } from './links';
import { expoNetwork } from './network';
import { createExpoNotifications } from './notifications';
import { expoPhotoPicker } from './photoPicker';
import { expoPrinter } from './printer';
import { expoRandom } from './random';
import { expoSecureStorage } from './secureStorage';
import { expoSharing } from './sharing';
import { createExpoSqliteConnection } from './sqliteConnection';
import type { Services } from './types';

export function createExpoServices(apiUrl: string): Services {
  return {
    deviceInfo: expoDeviceInfo,
    // Expo's global fetch rejects the file parts that appendFileToForm adds.
    httpConfig: { baseURL: apiUrl, adapter: 'xhr' },
    openSqliteConnection: () => openDatabaseAsync('fixday.db').then(createExpoSqliteConnection),
    random: expoRandom,
    secureStorage: expoSecureStorage,
    files: expoFiles,
    printer: expoPrinter,
    sharing: expoSharing,
    links: expoLinks,
    network: expoNetwork,
    haptics: expoHaptics,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    photoPicker: expoPhotoPicker,
    contacts: expoContacts,
    documentPicker: expoDocumentPicker,
    notifications: createExpoNotifications(),
    logger: { logError: (message, error) => console.error(message, error) },
  };
}
