import { readFileSync } from 'node:fs';
import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each list is in import direction: a layer may import only the layers after it.
const BACKEND_LAYERS = [
  ['monitor'],
  ['deletion'],
  ['dispatch'],
  ['evidence', 'earnings', 'payouts'],
  ['jobs'],
  ['accounts', 'fleets', 'payments', 'notifications', 'places'],
  ['realtime'],
  ['gateways'],
  ['database', 'http'],
];
const FRONTEND_LAYERS = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['offline'],
  ['services'],
  ['theme', 'i18n'],
];

const BENCH_PACKAGE = JSON.parse(readFileSync(new URL('./bench/package.json', import.meta.url)));
const TEST_FILES = ['**/__tests__/**'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

function buildLayerZones(rootDirectory, layers) {
  const toPaths = (directories) => directories.map((directory) => `${rootDirectory}/${directory}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
    message: 'This import runs against the layer order in eslint.config.js.',
  }));
}

const IMPORT_ZONES = [
  ...buildLayerZones('backend/src', BACKEND_LAYERS),
  ...buildLayerZones('frontend/src', FRONTEND_LAYERS),
  { target: 'frontend/App.js', from: 'frontend/src/native', message: 'Only entry points import native adapters.' },
  {
    target: ['domain', 'backend', 'frontend'],
    from: ['dev', 'e2e', 'bench'],
    message: 'Development code must not ship.',
  },
  { target: ['domain', 'frontend'], from: 'backend' },
  { target: ['domain', 'backend'], from: 'frontend' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'screenshots/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // Parsing the exports of React Native's Flow sources fails, and following packages makes the cycle check slow.
    settings: {
      'import/ignore': ['node_modules/(?!@kerbline/)'],
      'import/resolver': { node: { preserveSymlinks: false } },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['domain/**', 'backend/**', 'frontend/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }] },
  },
  {
    files: ['domain/**', 'frontend/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: `${HERMES_MESSAGE} Use expo-crypto.` }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmationSheet.' }],
          patterns: [
            { group: ['dayjs/plugin/timezone*'], message: 'It fails on Hermes. Use zonedTime.js of the domain.' },
          ],
        },
      ],
    },
  },
  {
    // The root `npm ci` does not install these packages.
    files: ['bench/**'],
    rules: {
      'import/no-unresolved': ['error', { ignore: Object.keys(BENCH_PACKAGE.dependencies).map((name) => `^${name}$`) }],
    },
  },
  {
    files: ['frontend/**/__tests__/**', 'e2e/acceptance/**'],
    languageOptions: { globals: globals.jest },
  },
]);
