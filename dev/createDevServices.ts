import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { DEVICE_KEY_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../src/services/account/credentials';
import { createExpoServices } from '../src/services/device/createExpoServices';
import { openExpoSqliteConnection } from '../src/services/device/sqliteConnection';
import type { SecureStorage, Services } from '../src/services/device/types';
import { createBrowserFakes } from './browser/createBrowserFakes';
import { instrumentConnection } from './browser/instrumentConnection';
import type { LaunchOptions } from './launchOptions';
import { getTestDeviceKey, type TestLogin } from './testLogins';

function addKeyPrefix(storage: SecureStorage, prefix: string): SecureStorage {
  return {
    getItem: (key) => storage.getItem(`${prefix}.${key}`),
    setItem: (key, value) => storage.setItem(`${prefix}.${key}`, value),
    deleteItem: (key) => storage.deleteItem(`${prefix}.${key}`),
  };
}

/** Gives `login` a database and credentials of its own, so it leaves other accounts untouched. */
async function applyTestLogin(
  services: Services,
  login: TestLogin,
  demoId: string,
): Promise<Services> {
  const databaseName = `${login}.db`;
  const secureStorage = addKeyPrefix(services.secureStorage, login);
  const storedDemoId = await secureStorage.getItem('demoId');

  if (storedDemoId !== demoId) {
    // Deleting a database that does not exist throws on a device, so it is created first.
    await (await openDatabaseAsync(databaseName)).closeAsync();
    await deleteDatabaseAsync(databaseName);
    await secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, getTestDeviceKey(login, demoId));
    // The app replaces an invalid token by signing in with the device key.
    await secureStorage.setItem(TOKEN_STORAGE_KEY, 'expired');
    await secureStorage.setItem('demoId', demoId);
  }

  return {
    ...services,
    secureStorage,
    openSqliteConnection: () => openExpoSqliteConnection(databaseName),
  };
}

export async function createDevServices({
  apiUrl,
  printerUrl,
  login,
  demoId,
}: LaunchOptions): Promise<Services> {
  const deviceServices = {
    ...createExpoServices(apiUrl),
    ...(Platform.OS === 'web' && createBrowserFakes(printerUrl)),
  };
  const services = login ? await applyTestLogin(deviceServices, login, demoId) : deviceServices;

  return {
    ...services,
    openSqliteConnection: async () => instrumentConnection(await services.openSqliteConnection()),
  };
}
