import { setTimeout as delay } from 'node:timers/promises';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const QUERY_SUBSCRIPTION_TIMER_MS = 500;

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup replaces the list with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// A DOM component runs in a WebView. Tests get a host element that has the component's props.
jest.mock('expo/dom/internal', () => ({ WebView: 'WebView' }));

// The real library, loaded without Node's Buffer as on a device. With it the library assumes that
// the global TextDecoder is Node's too, whereas here it is Expo's, which supports only UTF-8.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
// It also reads this clock for each component, and the preset's mock would record every call.
performance.now = Date.now;

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Unmounting a query hook starts a timer in RTK Query, and Jest kills a worker that needs longer
// than 500 ms to exit.
afterAll(() => delay(QUERY_SUBSCRIPTION_TIMER_MS));
