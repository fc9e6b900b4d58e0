const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native(-community)?|expo|@expo|@react-navigation|immer|react-redux|color|standard-navigation'

// Screens and services run under both phones' presets. The rules and the store know no platform, so they run once.
const project = (platform, ignored) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ignored,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/setup.js'],
  // Jest misreads the two-star pattern in chrono-node's exports, which Node and Metro resolve.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['\\.android\\.test\\.js$']),
    project('android', ['\\.ios\\.test\\.js$', '/src/(domain|redux|i18n|theme)/']),
  ],
}
