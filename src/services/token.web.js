import AsyncStorage from '@react-native-async-storage/async-storage'

// A browser has no keychain, so the preview keeps the token beside the data.
const KEY = 'token'

export const token = {
  read: () => AsyncStorage.getItem(KEY),
  save: value => AsyncStorage.setItem(KEY, value),
  discard: () => AsyncStorage.removeItem(KEY),
}
