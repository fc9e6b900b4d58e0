import { Directory, Paths } from 'expo-file-system'

// What the iOS and Android versions of files.js have in common.

export const EXPORT_FOLDER = 'export'
// expo-document-picker puts its copy of a chosen file in a folder of this name.
export const IMPORT_FOLDER = 'DocumentPicker'

const MAX_BYTES_PER_CHARACTER = 3

/** Removes a folder of the app's cache. If that fails, the next launch tries again. */
export function removeFromCache(folderName) {
  try {
    const folder = new Directory(Paths.cache, folderName)
    if (folder.exists) folder.delete()
  } catch {}
}

export const removeCopies = async () => [EXPORT_FOLDER, IMPORT_FOLDER].forEach(removeFromCache)

/** The phone words a failed write in the user's language, so only the free space tells whether the disk is full. */
export function writeFailure(text, cause) {
  const isFull = Paths.availableDiskSpace < text.length * MAX_BYTES_PER_CHARACTER
  return Object.assign(new Error('The file was not written'), {
    kind: isFull ? 'diskFull' : 'unknown',
    cause,
  })
}
