import { Platform } from 'react-native';

import { DEVICE_KEY_STORAGE_KEY, TOKEN_STORAGE_KEY } from '../src/services/account/credentials';
import { createExpoServices } from '../src/services/device/createExpoServices';
import type { SecureStorage, Services } from '../src/services/device/types';
import { createBrowserFakes } from './browser/createBrowserFakes';
import { deleteDevDatabase, openDevDatabase } from './devDatabases';
import type { LaunchOptions } from './launchOptions';
import { getTestDeviceKey, type TestLogin } from './testLogins';

function getDatabaseName(login: TestLogin | null): string {
  return `${login ?? 'fixday'}.db`;
}

function addKeyPrefix(storage: SecureStorage, prefix: string): SecureStorage {
  return {
    getItem: (key) => storage.getItem(`${prefix}.${key}`),
    setItem: (key, value) => storage.setItem(`${prefix}.${key}`, value),
    deleteItem: (key) => storage.deleteItem(`${prefix}.${key}`),
  };
}

/** Stores the credentials of `login`, unless the device already has those of this demo. */
async function prepareTestLogin(
  secureStorage: SecureStorage,
  login: TestLogin,
  demoId: string,
): Promise<void> {
  const storedDemoId = await secureStorage.getItem('demoId');
  if (storedDemoId === demoId) return;

  if (storedDemoId !== null) await deleteDevDatabase(getDatabaseName(login));
  await secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, getTestDeviceKey(login, demoId));
  // The app replaces an invalid token by signing in with the device key.
  await secureStorage.setItem(TOKEN_STORAGE_KEY, 'expired');
  await secureStorage.setItem('demoId', demoId);
}

/** A test login has a database and credentials of its own, so it leaves other accounts untouched. */
export async function createDevServices(options: LaunchOptions): Promise<Services> {
  const { apiUrl, printerUrl, login, demoId, isInMemory } = options;
  const services: Services = {
    ...createExpoServices(apiUrl),
    ...(Platform.OS === 'web' && createBrowserFakes(printerUrl)),
    openSqliteConnection: () => openDevDatabase(isInMemory ? ':memory:' : getDatabaseName(login)),
  };
  if (!login) return services;

  const secureStorage = addKeyPrefix(services.secureStorage, login);
  await prepareTestLogin(secureStorage, login, demoId);
  return { ...services, secureStorage };
}
