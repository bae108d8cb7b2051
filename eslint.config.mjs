import babelParser from '@babel/eslint-parser';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const PRODUCTS = ['mobile', 'server/src', 'web'];
const TOOLING = ['dev', 'test', 'bench', 'server/test'];

// Files in `target` may not import from `from`.
const FORBIDDEN_IMPORTS = [
  ...[...PRODUCTS, 'client', 'rules'].map((target) => ({
    target,
    from: [...PRODUCTS, ...TOOLING].filter((folder) => folder !== target),
  })),
  { target: ['rules', 'server/src'], from: 'client' },
  { target: 'web/shared', from: 'web', except: ['./shared', './node_modules'] },
  { target: 'mobile/components', from: 'mobile/views' },
  { target: 'mobile/api', from: ['mobile/views', 'mobile/components'] },
  { target: 'mobile/hooks', from: ['mobile/views', 'mobile/components', 'mobile/api'] },
];

const NATIVE_MODULES = [
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'react-native-maps',
].map((name) => ({ name, message: 'Only mobile/device/ imports this. Call useDevice().' }));

const ADAPTERS = { group: ['**/device', '**/device/*'], message: 'Call useDevice().' };
const AXIOS = { group: ['axios', '**/api/client'], message: 'Call a hook from api/.' };
const NOT_IN_HERMES = 'Hermes does not have this.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // Without disableScc, the rule also walks the libraries' imports, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: FORBIDDEN_IMPORTS },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{server,dev,test,bench,.ci}/**', '**/*.config.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['server/src/**'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        babelOptions: { configFile: `${import.meta.dirname}/server/babel.config.json` },
      },
    },
  },
  {
    // These tests run the server's build, which a fresh clone doesn't have yet.
    files: ['server/test/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['/dist/'] }] },
  },
  {
    // The package.json of that folder only makes its files ES modules.
    files: ['test/e2e/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { packageDir: `${import.meta.dirname}/test` }],
    },
  },
  {
    files: ['test/{app,device}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['mobile/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
        { property: 'toSorted', message: NOT_IN_HERMES },
      ],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/device/**', 'mobile/index.js'],
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_MODULES, patterns: [ADAPTERS] }] },
  },
  {
    files: ['{mobile,web/*}/{views,components}/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: NATIVE_MODULES, patterns: [ADAPTERS, AXIOS] }],
    },
  },
]);
