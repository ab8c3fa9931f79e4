const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const sourceFiles = ['index.tsx', '{app,components,lib,store}/**/*.{ts,tsx}'];

/** From the top down. A layer may import only itself and the layers after it. */
const layers = [
  ['dev', 'test', 'e2e', 'bench', 'server'],
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['store'],
  ['lib/sync'],
  ['lib/db'],
  ['lib/api'],
];

const layerZones = layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
const logicZone = { target: ['lib/*.ts', 'lib/!(hooks)/**'], from: layers.slice(0, 5).flat() };
const entryZone = { target: 'index.tsx', from: layers[0] };

const hermesMessage = 'Hermes lacks this, although Node and Chromium have it.';
const missingGlobals = ['crypto', 'Buffer', 'document', 'localStorage', 'TextDecoder'];
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'test-results', 'lib/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'index', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: [...sourceFiles, 'dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: sourceFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, logicZone, entryZone] }],
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map((name) => ({ name, message: hermesMessage })),
        { name: '__DEV__', message: 'Hand a stand-in to the app from dev/ instead.' },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((entry) => ({ ...entry, message: hermesMessage })),
      ],
    },
  },
  {
    files: ['lib/{api,db,sync,generator,import,export}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo', 'expo-*', '@expo/*'],
              message: 'This directory must run under plain Node.',
            },
          ],
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
