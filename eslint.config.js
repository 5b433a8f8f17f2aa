const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store', 'services'],
  ['database'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((row) => row.map((directory) => `./src/${directory}`)),
  message: `Imports point one way: ${LAYERS.map((row) => row.join(', ')).join(' → ')}.`,
}));

const libraryIndexes = ['date-fns', 'date-fns/locale', 'es-toolkit'].map((name) => ({
  name,
  message: 'This loads hundreds of modules. Import one: date-fns/addDays, es-toolkit/array/uniq.',
}));

const HERMES_MESSAGE = 'Hermes lacks this on at least one platform, although Node has it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Buffer', 'localStorage'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { property: 'formatRange' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      "Property[key.name='signDisplay']",
      "Property[key.name='notation'][value.value='compact']",
      "NewExpression[callee.name='TextDecoder'] > .arguments:first-child:not([value='utf-8'])",
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'playwright-report/',
    'test-results/',
    'src/types/api.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    // Parsing dependencies for their exports triples the run time, and tsc checks the same.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: [...APP_FILES, 'dev/**/*.{ts,tsx}', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      ...hermesRules,
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './App.tsx', './src'],
              from: ['./dev', './test', './e2e', './server'],
              message: 'The release must build with this directory deleted.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...APP_FILES, '{dev,test}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: libraryIndexes }] },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: libraryIndexes,
          patterns: [
            {
              regex: '^@?(react|expo|drizzle|reduxjs)',
              message: 'Domain rules are pure: no React, Expo, store or database code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/screens/*.tsx'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'jest',
          property: 'mock',
          message: 'Screen tests share one module registry. Put this test in test/components.',
        },
      ],
    },
  },
  prettierConfig,
]);
