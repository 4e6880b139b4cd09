const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

const TEST_FILES = ['playwright*.config.ts', '**/*.test.{ts,tsx}', 'test/**', 'e2e/**']
const PRODUCTION_FILES = ['{app,components,features,lib,packages}/**/*.{ts,tsx}', '*.{ts,tsx}']
/** Each layer imports only from the layers after it. */
const LAYERS = ['app', 'features', 'components', 'lib', 'packages']

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./${higherLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}))

const developmentZone = {
  target: '.',
  from: ['./dev', './test', './e2e', './server'],
  message: 'The app must not import development, test or server code.',
}

module.exports = defineConfig(
  { ignores: ['server', 'dist', '**/.expo', '**/*.gen.ts', 'test-results', 'playwright-report'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native-gifted-charts',
          message:
            'The root import crashes on a phone without a gradient package. Import from dist/.',
        },
      ],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'Intl',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'toLocaleString', 'toLocaleDateString'].map((property) => ({
          property,
          message: 'Hermes lacks this, or implements it differently on each platform.',
        })),
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: [...TEST_FILES, 'dev/stand-ins/sql-js-database.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
