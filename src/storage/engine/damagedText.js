import { splitIntoRows } from './rows'

/**
 * Keeps stored text that the app cannot understand, in "damaged:<n>" rows, so that an export can still hand it to
 * the user. Whoever sets a text aside leaves the original in place until the copy has been written.
 */
export function createDamagedText(rows, damagedRows) {
  const notYetCopied = new Map()

  /** Queues a copy of the text. Returns a function that tells whether the copy has been written. */
  function setAside(text) {
    const pieces = text.trim() === '' ? [] : splitIntoRows(text)
    const names = pieces.map(damagedRows.nextName)
    names.forEach((name, index) => notYetCopied.set(name, pieces[index]))
    return () => !names.some(name => notYetCopied.has(name))
  }

  /** Every text that was ever set aside, whether or not its copy has been written. */
  async function readAll() {
    const queued = [...notYetCopied]
    const written = await rows.read((await rows.list()).filter(damagedRows.includes))
    return [...new Map([...written, ...queued]).values()].filter(Boolean)
  }

  return {
    setAside,
    readAll,

    /** Sets aside those of the texts that are not kept here yet. Resolves to a function like that of `setAside`. */
    async keep(texts) {
      const kept = new Set(await readAll())
      const copies = texts.filter(text => !kept.has(text)).map(setAside)
      return () => copies.every(isCopied => isCopied())
    },

    hasCopiesToWrite: () => notYetCopied.size > 0,

    async writeCopies() {
      for (const [name, piece] of notYetCopied) {
        await rows.set(name, piece)
        notYetCopied.delete(name)
      }
    },
  }
}
