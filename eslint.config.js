const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// What each folder under src/ may import besides itself. Imports run downwards only.
const LAYERS = {
  navigation: ['screens', 'components', 'account', 'redux', 'domain', 'theme', 'i18n'],
  screens: ['components', 'account', 'redux', 'domain', 'theme', 'i18n'],
  components: ['domain', 'theme', 'i18n'],
  account: ['notifications', 'storage', 'redux', 'domain', 'i18n'],
  notifications: ['redux', 'domain', 'i18n'],
  storage: ['redux', 'domain'],
  redux: ['domain', 'i18n'],
  services: ['domain', 'i18n'],
  i18n: ['domain'],
  theme: [],
  domain: [],
}

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowed],
  })),
  { target: 'src', from: 'server' },
  { target: 'server', from: 'src' },
]

const TESTS = ['**/*.test.js', 'src/testing/**']

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'ios', 'android'] },
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: ['error', 'smart'] } },
  {
    files: ['src/**', 'server/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*', 'redux*', 'i18next'] }],
      'no-restricted-syntax': ['error', "NewExpression[callee.name='Date'][arguments.length=0]"],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'DateTime', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['reader/**/*.test.js', 'server/**', 'scripts/**', 'bench/**', 'e2e/**', '*.config.js', ...TESTS],
    languageOptions: { globals: globals.node },
    // Only code that Metro bundles has to name each variable in full.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['src/**/*.test.js', 'src/testing/**'], languageOptions: { globals: globals.jest } },
])
