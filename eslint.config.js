const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import from itself and from the layers listed after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['store', 'api'],
  ['engine', 'services'],
  ['constants'],
];

function restrictImports(files, directories) {
  const pattern = {
    regex: `^(\\.\\./)+(${directories.join('|')})(/|$)|^\\./dev/`,
    message: 'Imports go one way: screens, components and hooks, store and api, engine and services, constants.',
  };
  return { files, ignores: ['**/*.test.js'], rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  restrictImports(['index.js', 'src/**'], ['dev', 'test']),
  ...LAYERS.map((layer, layerIndex) =>
    restrictImports(
      layer.map((directory) => `src/${directory}/**`),
      ['dev', 'test', ...LAYERS.slice(0, layerIndex).flat()],
    ),
  ),
  {
    files: ['index.js', 'src/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', '__DEV__'] },
  },
  {
    files: ['**/*.test.js', 'test/**', 'bench/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['**/*.config.js', '**/*.mjs', 'e2e/**'], languageOptions: { globals: globals.node } },
]);
