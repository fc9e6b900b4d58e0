// The libraries' own mocks for their native halves. The app's services are passed in, never mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

// The native halves that have no published mock.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}))
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}))
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config')() },
}))

// React Navigation's stack still uses this at import. Every other warning is shown.
const { warn } = console
console.warn = (...parts) => /^InteractionManager has been deprecated/.test(parts[0]) || warn(...parts)

// A string that does not exist fails whichever test asks for it.
const i18n = require('../i18n').default
Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler(languages, namespace, key) {
    throw new Error(`There is no string for ${key}`)
  },
})
