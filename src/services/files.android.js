import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { IMPORT_FOLDER, removeCopies, removeFromCache, writeFailure } from './cachedFiles'

function pickFolder() {
  return Directory.pickDirectoryAsync().catch(error => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null
    throw error
  })
}

function writeInto(folder, name, text) {
  let file
  try {
    file = folder.createFile(name, 'application/json')
    file.write(text)
  } catch (cause) {
    const failure = writeFailure(text, cause)
    // Half a file could be mistaken for a whole export.
    if (file?.exists) file.delete()
    throw failure
  }
}

/** Unlike the picker's own copying, this runs off the UI thread. */
async function copyToCache(source) {
  const folder = new Directory(Paths.cache, IMPORT_FOLDER)
  folder.create({ idempotent: true })
  const copy = new File(folder, 'chosen')
  await source.copy(copy)
  return copy
}

/** Android's twin of files.js, which describes each function. */
export const files = {
  // Android's share sheet returns before the receiving app has read the file, so deleting the account next could
  // remove the only copy. A file written to a folder of the user's choice is complete when this resolves.
  async share(name, text) {
    const folder = await pickFolder()
    if (!folder) return 'cancelled'
    writeInto(folder, name, text)
    return 'saved'
  },

  async pick() {
    removeFromCache(IMPORT_FOLDER)
    // The picker would copy the file on the UI thread, even a video, before its size could be checked.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false })
    if (canceled) return null
    const [{ name, size, uri }] = assets
    // Some cloud apps report no size, and such a file can only be measured by copying it.
    const file = size ? new File(uri) : await copyToCache(new File(uri))
    return { name, size: size || file.size, text: () => file.text() }
  },

  removeCopies,
}
