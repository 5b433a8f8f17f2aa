// These need Expo's Babel preset, for React Native's Flow syntax and the platform's constants.
const BABEL_PACKAGES = ['react-native/', '@react-native', 'expo', '@expo'];

// These only need their ES modules and TypeScript converted.
const SUCRASE_PACKAGES = [
  'react-native-',
  '@exodus/bytes',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'use-debounce',
];

// In the app's own code only Reanimated's worklets and the DOM component need Babel.
const BABEL_SOURCES = '/src/components/(ui|photo|pdf)/';

// With a cold cache, Babel would take longer than the tests.
const SUCRASE = ['@sucrase/jest-plugin', { jsxRuntime: 'automatic', production: true }];

// `npm run test:app` sets this variable. Without it each screen test file loads the app for itself.
const areScreenTestsCombined = Boolean(process.env.COMBINE_SCREEN_TESTS);
const SCREEN_TESTS = areScreenTestsCombined
  ? '<rootDir>/test/combinedScreens.test.ts'
  : '<rootDir>/test/screens/*.test.tsx';

const commonOptions = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  clearMocks: true,
  restoreMocks: true,
  // In Jest's sandbox each access to a global goes through a slow interceptor.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
};

function createNodeProject(displayName, directories) {
  return {
    ...commonOptions,
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { '\\.[jt]sx?$': SUCRASE },
    transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
  };
}

function createDeviceProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [SCREEN_TESTS, '<rootDir>/test/{components,adapters}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    // A file that matches neither pattern gets the preset's Babel.
    transform: {
      [`/node_modules/(${SUCRASE_PACKAGES.join('|')}).*\\.[jt]sx?$`]: SUCRASE,
      [`^(?!.*(/node_modules/|${BABEL_SOURCES})).*\\.tsx?$`]: SUCRASE,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores runs every file in a single process.
  maxWorkers: '100%',
  // Restarts a worker after the combined tests, with whose heap it would outlast Jest's exit timeout.
  ...(areScreenTestsCombined && { workerIdleMemoryLimit: '300MB' }),
  projects: [
    createNodeProject('node', ['domain', 'database', 'services']),
    createNodeProject('integration', ['integration']),
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
