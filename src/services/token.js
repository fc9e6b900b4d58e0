import * as SecureStore from 'expo-secure-store'

const KEY = 'token'
// With these options a value can be read while the phone is locked, and is left out of backups.
export const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const token = {
  read: () => SecureStore.getItemAsync(KEY, THIS_DEVICE_ONLY),
  save: value => SecureStore.setItemAsync(KEY, value, THIS_DEVICE_ONLY),
  discard: () => SecureStore.deleteItemAsync(KEY, THIS_DEVICE_ONLY),
}
