import * as SecureStore from 'expo-secure-store'

const KEY = 'token'
// Readable while the phone is locked, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const token = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  save: value => SecureStore.setItemAsync(KEY, value, OPTIONS),
  discard: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
