import Constants from 'expo-constants';
import { Alert, Platform } from 'react-native';

import { TEST_LOGINS, type TestLogin } from './testLogins';

export interface LaunchOptions {
  apiUrl: string;
  printerUrl: string;
  /** Null starts as a fresh install does. */
  login: TestLogin | null;
  /** Identifies the seeded workspace that `login` belongs to. */
  demoId: string;
  /** For tests: a private window's file system makes the first sync three times slower. */
  isInMemory: boolean;
}

function promptForLogin(): Promise<TestLogin | null> {
  return new Promise((resolve) => {
    Alert.alert('Test login', 'The owner and the member share a demo workshop.', [
      { text: 'My own account', onPress: () => resolve(null) },
      { text: 'Member', onPress: () => resolve('member') },
      { text: 'Owner', onPress: () => resolve('owner') },
    ]);
  });
}

/** `npm run dev` sets the variables. Tests share one export, so they pass query parameters. */
export async function readLaunchOptions(): Promise<LaunchOptions> {
  const isBrowser = Platform.OS === 'web';
  const metroUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  const { hostname, searchParams } = new URL(metroUrl);
  const apiPort = searchParams.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
  const printerPort = searchParams.get('printerPort') ?? process.env.EXPO_PUBLIC_PRINTER_PORT;
  const queryLogin = TEST_LOGINS.find((login) => login === searchParams.get('login')) ?? null;

  return {
    apiUrl: `http://${hostname}:${apiPort}`,
    printerUrl: `http://127.0.0.1:${printerPort}`,
    login: isBrowser ? queryLogin : await promptForLogin(),
    demoId: searchParams.get('demoId') ?? process.env.EXPO_PUBLIC_DEMO_ID ?? '',
    isInMemory: searchParams.get('database') === 'memory',
  };
}
