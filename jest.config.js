const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native(-community)?|expo|@expo|@react-navigation|immer|react-redux|color|standard-navigation'

// What differs on Android has a test file of its own. These also go through its pickers, tabs and notifications.
const ON_BOTH = [
  'acceptance',
  'navigation/*',
  'services/notif*',
  'screens/OnboardingScreen/*',
  'screens/SettingsScreen/SettingsScreen',
]

const project = (platform, tests) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: tests.map(name => `<rootDir>/src/${name}.test.js`),
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test' : '\\.ios\\.test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setup.js'],
  // Jest misreads the two-star pattern in chrono-node's exports, which Node and Metro resolve.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
})

module.exports = {
  // The first test of a run also compiles React Native, while .ci/run keeps the cores busy with other steps.
  testTimeout: 240_000,
  projects: [project('ios', ['**/*']), project('android', ['**/*.android', ...ON_BOTH])],
}
