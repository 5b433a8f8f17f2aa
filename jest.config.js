// Packages whose entry point is not CommonJS. Each name is a prefix.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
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

const commonOptions = {
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  clearMocks: true,
  // In Jest's sandbox each access to a global goes through a slow interceptor.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Object', 'Reflect'],
};

function createNodeProject(displayName, directories) {
  return {
    ...commonOptions,
    displayName,
    testEnvironment: 'node',
    transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
  };
}

function createDeviceProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,components,adapters}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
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
  // Each screen test file loads its own copy of the app.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', ['domain', 'database', 'services']),
    createNodeProject('integration', ['integration']),
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
