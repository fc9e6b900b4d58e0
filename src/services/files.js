import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { EXPORT_FOLDER, IMPORT_FOLDER, removeCopies, removeFromCache, writeFailure } from './cachedFiles'

function writeToCache(name, text) {
  removeFromCache(EXPORT_FOLDER)
  try {
    const file = new File(Paths.cache, EXPORT_FOLDER, name)
    file.create({ intermediates: true, overwrite: true })
    file.write(text)
    return file
  } catch (cause) {
    removeFromCache(EXPORT_FOLDER)
    throw writeFailure(text, cause)
  }
}

/** Files that leave the app and come into it. This is the iOS version; Android and the web have twins. */
export const files = {
  /**
   * Gives the user a file of JSON text. Resolves to 'saved' or 'cancelled' where the platform tells which it was, and
   * otherwise to 'handedOver'. Rejects with the `kind` 'diskFull' or 'unknown'.
   */
  async share(name, text) {
    await shareAsync(writeToCache(name, text).uri, { mimeType: 'application/json', UTI: 'public.json' })
    return 'handedOver'
  },

  /** The file that the user chooses, as `{ name, size, text() }`, or null if they back out. */
  async pick() {
    removeFromCache(IMPORT_FOLDER)
    // Every type is allowed, since mail and cloud apps give a JSON file all sorts of types.
    const { canceled, assets } = await getDocumentAsync()
    if (canceled) return null
    const file = new File(assets[0].uri)
    return { name: assets[0].name, size: file.size, text: () => file.text() }
  },

  /** Removes the app's own copies of exported and imported files. Never rejects. */
  removeCopies,
}
