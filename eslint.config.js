const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

// Each directory of the app may import only from itself and from the rows above its own.
const APP_LAYERS = [
  ['config', 'constants', 'locales'],
  ['utils'],
  ['stores'],
  ['api'],
  ['adapters/context.js', 'realtime', 'session'],
  ['hooks', 'notifications'],
  ['components/common'],
]

const toSourcePaths = (directories) => directories.map((directory) => `mobile/src/${directory}`)

const layerZones = APP_LAYERS.map((layer, index) => ({
  target: toSourcePaths(layer),
  from: 'mobile/src',
  except: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'This import points to a higher layer; see APP_LAYERS in eslint.config.js.',
}))

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', '**/*.d.ts', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: 'mobile/src/components',
              from: 'mobile/src/adapters',
              except: ['context.js'],
            },
            { target: 'mobile/src', from: 'mobile/app' },
            { target: 'mobile', from: 'dev' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'mobile/app/**'],
    ignores: ['mobile/src/config/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from src/config/theme.js.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.js', '**/*.benchmark.js', 'mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures call a function named `use`, which is not a React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
])
