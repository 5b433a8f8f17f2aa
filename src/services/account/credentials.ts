import type { Services } from '../device/types';

export const DEVICE_KEY_STORAGE_KEY = 'deviceKey';
export const TOKEN_STORAGE_KEY = 'sessionToken';

const DEVICE_KEY_BYTE_COUNT = 32;

/** Secure storage throws while it is locked, and for an item restored from another device. */
async function readCredential(
  { secureStorage, logger }: Services,
  key: string,
): Promise<string | null> {
  try {
    return await secureStorage.getItem(key);
  } catch (error) {
    logger.logError(`Reading ${key} from secure storage failed`, error);
    return null;
  }
}

export function readToken(services: Services): Promise<string | null> {
  return readCredential(services, TOKEN_STORAGE_KEY);
}

export function storeToken({ secureStorage }: Services, token: string): Promise<void> {
  return secureStorage.setItem(TOKEN_STORAGE_KEY, token);
}

export function deleteToken({ secureStorage }: Services): Promise<void> {
  return secureStorage.deleteItem(TOKEN_STORAGE_KEY);
}

export function readDeviceKey(services: Services): Promise<string | null> {
  return readCredential(services, DEVICE_KEY_STORAGE_KEY);
}

export async function createDeviceKey({ random, secureStorage }: Services): Promise<string> {
  const bytes = random.createBytes(DEVICE_KEY_BYTE_COUNT);
  const deviceKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, deviceKey);
  return deviceKey;
}

/** The next sign-in creates a new device key. */
export async function deleteCredentials(services: Services): Promise<void> {
  await deleteToken(services);
  await services.secureStorage.deleteItem(DEVICE_KEY_STORAGE_KEY);
}
