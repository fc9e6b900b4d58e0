import { bytesOf } from './fakeKeyValue'

/** Stands in for services/files.js. */
export function createFiles() {
  const files = {
    /** Each `{ name, text }` that the share sheet was given. */
    shared: [],
    /** The app's own copy of the latest, or null. */
    copy: null,
    isDiskFull: false,
    /** What `share` resolves to. */
    delivery: 'handedOver',
    /** The `{ text, name?, size? }` that the user will choose, or null to back out. */
    chosen: null,

    async share(name, text) {
      if (files.isDiskFull) throw Object.assign(new Error('No space left on device'), { kind: 'diskFull' })
      files.copy = { name, text }
      files.shared.push(files.copy)
      return files.delivery
    },
    async pick() {
      if (!files.chosen) return null
      const { text, name = 'commitments.json', size = bytesOf(text) } = files.chosen
      return { name, size, text: async () => text }
    },
    async removeCopies() {
      files.copy = null
    },
  }
  return files
}
