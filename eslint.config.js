const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// A layer imports only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['storage', 'handwriting'],
  ['services'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `src/${directory}`,
    from: ['App.tsx', ...LAYERS.slice(0, layerIndex + 1).flat()]
      .filter((source) => source !== directory)
      .map((source) => `src/${source}`),
  })),
);

const importZones = [
  ...layerZones,
  { target: 'src/theme', from: LAYERS.flat().map((directory) => `src/${directory}`) },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'scripts'] },
  {
    target: ['src/App.tsx', ...LAYERS.slice(0, 5).map(([directory]) => `src/${directory}`)],
    from: ['src/services/device', 'src/handwriting/createDigitRecognizer.ts'],
    message: 'Only an entry point creates services.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app uses no network.';
const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-print',
  'expo-speech-recognition',
  'react-native-volume-manager',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', '**/*.generated.*']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...DEVICE_PACKAGES, 'expo/fetch'] }] },
  },
  {
    files: ['src/{domain,handwriting,storage}/**', 'src/services/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: DEVICE_PACKAGES, patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
]);
