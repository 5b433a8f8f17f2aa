import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { printToFileAsync } from 'expo-print';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform, Share } from 'react-native';

import { expoDeviceInfo } from '../../src/services/device/deviceInfo';
import { expoHaptics } from '../../src/services/device/haptics';
import { expoLinks } from '../../src/services/device/links';
import { expoNetwork } from '../../src/services/device/network';
import { expoPrinter } from '../../src/services/device/printer';
import { expoRandom } from '../../src/services/device/random';
import { expoSecureStorage } from '../../src/services/device/secureStorage';
import { expoSharing } from '../../src/services/device/sharing';
import { createExpoSqliteConnection } from '../../src/services/device/sqliteConnection';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => 'native-uuid',
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
}));
jest.mock('expo-device', () => ({ modelName: 'Pixel 8' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  canOpenURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ru' }, { languageCode: 'en' }],
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ base64: 'AQID' })) }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

describe('expoDeviceInfo', () => {
  it("reports the app's version and the device's model", () => {
    expect(expoDeviceInfo).toMatchObject({ appVersion: '1.2.3', deviceName: 'Pixel 8' });
  });

  it('reports the first system language', () => {
    expect(expoDeviceInfo.getLanguageCode()).toBe('ru');
  });
});

describe('expoRandom', () => {
  it('takes bytes from the secure generator', () => {
    expect(expoRandom.createBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
  });

  it('takes UUIDs from the native module', () => {
    expect(expoRandom.createUuid()).toBe('native-uuid');
  });
});

describe('expoSecureStorage', () => {
  it('uses a keychain class that no backup copies to another device', async () => {
    const options = { keychainAccessible: 'this-device-only' };

    await expoSecureStorage.setItem('key', 'value');
    await expoSecureStorage.getItem('key');
    await expoSecureStorage.deleteItem('key');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', options);
    expect(getItemAsync).toHaveBeenCalledWith('key', options);
    expect(deleteItemAsync).toHaveBeenCalledWith('key', options);
  });
});

describe('createExpoSqliteConnection', () => {
  it('returns the raw rows for the bound parameters', async () => {
    mockStatement.executeForRawResultAsync.mockImplementationOnce(async (parameters) => ({
      getAllAsync: async () => [parameters],
    }));
    const connection = createExpoSqliteConnection(await openDatabaseAsync('test.db'));

    expect(await connection.executeStatement('select ?, ?', ['a', null])).toEqual([['a', null]]);
  });

  it('prepares a repeated statement once', async () => {
    mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [] });
    const database = await openDatabaseAsync('test.db');
    const prepareAsync = jest.spyOn(database, 'prepareAsync');
    const connection = createExpoSqliteConnection(database);

    await connection.executeStatement('select ?', [1]);
    await connection.executeStatement('select ?', [2]);

    expect(prepareAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes a statement that fails', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValueOnce(new Error('disk full'));
    const connection = createExpoSqliteConnection(await openDatabaseAsync('test.db'));

    await expect(connection.executeStatement('select 1', [])).rejects.toThrow('disk full');

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('expoPrinter', () => {
  it('prints on A4 with margins, ignoring the system font scale', async () => {
    await expoPrinter.printPdf('<p>Act</p>');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Act</p>',
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 40, left: 40 },
      textZoom: 100,
      base64: true,
    });
  });

  it("cancels the HTML's page margin on iOS, where the printer adds its own", async () => {
    await expoPrinter.printPdf('<head></head>');

    expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toBe(
      Platform.select({
        ios: '<head><style>@page { margin: 0; }</style></head>',
        android: '<head></head>',
      }),
    );
  });

  it("returns the PDF's bytes", async () => {
    expect(await expoPrinter.printPdf('<p>Act</p>')).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe('expoSharing', () => {
  it('shares text as the message', async () => {
    const shareContent = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await expoSharing.shareText('On my way');

    expect(shareContent).toHaveBeenCalledWith({ message: 'On my way' });
  });

  it('copies text to the clipboard', async () => {
    await expoSharing.copyText('K7M2QX');

    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
  });
});

describe('expoLinks', () => {
  it('opens a URL that canOpenURL would deny', async () => {
    jest.mocked(canOpenURL).mockResolvedValue(false);

    await expoLinks.openUrl('geo:0,0?q=Lesnaya');

    expect(openURL).toHaveBeenCalledWith('geo:0,0?q=Lesnaya');
  });

  it('rejects on a device that cannot call', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(canOpenURL).mockResolvedValue(false);

    await expect(expoLinks.openUrl('tel:+79001234567')).rejects.toThrow('Unable to open URL');
  });

  it('resolves when the user cancels the call prompt', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    jest.mocked(canOpenURL).mockResolvedValue(true);

    await expect(expoLinks.openUrl('tel:+79001234567')).resolves.toBeUndefined();
  });

  it("opens the app's settings", async () => {
    await expoLinks.openAppSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('expoNetwork', () => {
  it.each([
    [{ type: NetworkStateType.NONE, isConnected: false }, false],
    [{ type: NetworkStateType.CELLULAR, isConnected: true, isInternetReachable: false }, true],
    [{ type: NetworkStateType.UNKNOWN, isConnected: false }, true],
  ])('reads %j as online: %s', async (state, expected) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    expect(await expoNetwork.checkIsOnline()).toBe(expected);
  });

  it('reports a lost connection', () => {
    const listener = jest.fn();
    expoNetwork.addListener(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ type: NetworkStateType.NONE });

    expect(listener).toHaveBeenCalledWith(false);
  });
});

describe('expoHaptics', () => {
  it.each([
    ['playSuccess', 'success'],
    ['playWarning', 'warning'],
  ] as const)('%s plays the %s pattern', async (method, expected) => {
    await expoHaptics[method]();

    expect(notificationAsync).toHaveBeenCalledWith(expected);
  });
});
