import { splitIntoRows } from './rows'

/**
 * Keeps stored text that the app cannot understand, so that an export can still hand it to the user. To set a
 * text aside is to copy it into AsyncStorage rows named "damaged:<n>", and `rowNumbering` gives those names. The
 * caller leaves the original in place until the copy has been written.
 */
export function createDamagedText(rows, rowNumbering) {
  const notYetCopied = new Map()

  /** Queues a copy of the text. Returns a function that tells whether the copy has been written. */
  function setAside(text) {
    const pieces = text.trim() === '' ? [] : splitIntoRows(text)
    const names = pieces.map(rowNumbering.nextName)
    names.forEach((name, index) => notYetCopied.set(name, pieces[index]))
    return () => !names.some(name => notYetCopied.has(name))
  }

  /** Every text that was ever set aside, written yet or not. A long one comes in pieces, one for each row. */
  async function readAll() {
    const queued = [...notYetCopied]
    const written = await rows.read((await rows.list()).filter(rowNumbering.includes))
    return [...new Map([...written, ...queued]).values()].filter(Boolean)
  }

  return {
    setAside,
    readAll,

    /** Like `setAside` for several texts, but skips what is here already, so that a merge can run twice. */
    async setAsideIfNew(texts) {
      const present = new Set(await readAll())
      const checks = texts
        .flatMap(splitIntoRows)
        .filter(piece => !present.has(piece))
        .map(setAside)
      return () => checks.every(isCopied => isCopied())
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
