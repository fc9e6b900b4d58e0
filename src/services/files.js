import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const EXPORTS = 'export'
// Where expo-document-picker puts its copy of a chosen file.
const IMPORTS = 'DocumentPicker'
const MAX_BYTES_PER_CHARACTER = 3

function removeFolder(name) {
  try {
    const folder = new Directory(Paths.cache, name)
    if (folder.exists) folder.delete()
  } catch {
    // The next launch tries again.
  }
}

function writeCopy(name, text) {
  removeFolder(EXPORTS)
  try {
    const file = new File(Paths.cache, EXPORTS, name)
    file.create({ intermediates: true, overwrite: true })
    file.write(text)
    return file
  } catch (cause) {
    removeFolder(EXPORTS)
    // The phones word this failure in the user's language, so the free space has to tell.
    const isFull = Paths.availableDiskSpace < text.length * MAX_BYTES_PER_CHARACTER
    throw Object.assign(new Error('The file was not written'), {
      kind: isFull ? 'diskFull' : 'unknown',
      cause,
    })
  }
}

/** Files that leave the app and come into it. */
export const files = {
  /** Hands JSON text to the share sheet. It resolves alike whether the user keeps the file or backs out. */
  async share(name, text) {
    await shareAsync(writeCopy(name, text).uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  /** The file that the user chooses, as `{ name, size, text() }`, or null if they back out. */
  async pick() {
    removeFolder(IMPORTS)
    // Any type: mail and cloud apps give a JSON file all sorts.
    const { canceled, assets } = await getDocumentAsync()
    if (canceled) return null
    const file = new File(assets[0].uri)
    return { name: assets[0].name, size: file.size, text: () => file.text() }
  },

  /** Removes the app's own copies, which the receiving app may still be reading when `share` ends. Never rejects. */
  forget: async () => [EXPORTS, IMPORTS].forEach(removeFolder),
}
