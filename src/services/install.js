import { randomUUID } from 'expo-crypto'
import * as SecureStore from 'expo-secure-store'
import { THIS_DEVICE_ONLY } from './token'

const KEY = 'install'

/** Identifies this installation of the app. The id is in no backup, so a restored phone gets a new one. */
export const install = {
  async id() {
    const known = await SecureStore.getItemAsync(KEY, THIS_DEVICE_ONLY)
    if (known) return known
    const id = randomUUID()
    await SecureStore.setItemAsync(KEY, id, THIS_DEVICE_ONLY)
    return id
  },
}
