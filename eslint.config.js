const expo = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// What each folder under src/ may import besides itself. Imports run downwards only.
const LAYERS = {
  navigation: ['screens', 'components', 'account', 'redux', 'domain', 'theme', 'i18n'],
  screens: ['components', 'account', 'redux', 'domain', 'theme', 'i18n'],
  components: ['domain', 'theme', 'i18n'],
  account: ['notifications', 'storage', 'reading', 'redux', 'domain', 'i18n'],
  notifications: ['redux', 'domain', 'i18n'],
  storage: ['redux', 'domain'],
  reading: ['redux', 'domain'],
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
  { target: 'reader', from: ['src', 'server'] },
]

// What React Native's Hermes lacks, and so what no code that runs on a phone may use.
const NOT_IN_HERMES = [
  ...['toSorted', 'toRelative', 'toRelativeCalendar'].map(property => ({ property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...[
    'Segmenter',
    'supportedValuesOf',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Locale',
  ].map(property => ({ object: 'Intl', property })),
].map(rule => ({ ...rule, message: 'Hermes lacks it.' }))

const CLASS_NAME = {
  selector: "MemberExpression[property.name='name'][object.property.name='constructor']",
  message: 'Minifying changes it.',
}

const TESTS = ['**/*.test.js', 'src/testing/**', 'reader/testing.js', 'reader/testing/**']

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'ios', 'android'] },
  expo,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: ['error', 'smart'] } },
  {
    files: ['src/**', 'server/**', 'reader/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['App.js', 'src/**', 'reader/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map(name => ({ name, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-syntax': ['error', CLASS_NAME],
    },
  },
  {
    // The rules and the reader have no framework, clock, chance or I/O.
    files: ['src/domain/**', 'reader/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@*', 'redux*', 'i18next', 'node:*'] },
      ],
      'no-restricted-syntax': ['error', CLASS_NAME, "NewExpression[callee.name='Date'][arguments.length=0]"],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        { object: 'Date', property: 'now' },
        { object: 'DateTime', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '*.config.js', ...TESTS],
    languageOptions: { globals: globals.node },
    // Only code that Metro bundles has to name each variable in full.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['src/**/*.test.js', 'src/testing/**'], languageOptions: { globals: globals.jest } },
])
