import { findSeries, splitIntoRows } from './rows'

/** Text that could not be understood, on its way into rows of its own. Its source stays until it is there. */
export function createDamage(rows, series) {
  const waiting = new Map()

  /** Returns a function that tells whether the copy has been made. */
  function setAside(text) {
    const pieces = text.trim() === '' ? [] : splitIntoRows(text).map(piece => [series.nextName(), piece])
    const names = pieces.map(([name, piece]) => waiting.set(name, piece) && name)
    return () => !names.some(name => waiting.has(name))
  }

  /** All that was ever set aside, copied or not. */
  async function readAll() {
    const notCopied = [...waiting]
    const copied = await rows.read(findSeries('damaged', await rows.list()).names)
    return [...new Map([...copied, ...notCopied]).values()].filter(Boolean)
  }

  return {
    setAside,
    readAll,

    /** Sets aside those of another account's texts that are not here yet, and answers as `setAside` does. */
    async adopt(texts) {
      const here = new Set(await readAll())
      const copies = texts.filter(text => !here.has(text)).map(setAside)
      return () => copies.every(isCopied => isCopied())
    },

    isWaiting: () => waiting.size > 0,

    async copy() {
      for (const [name, piece] of waiting) {
        await rows.set(name, piece)
        waiting.delete(name)
      }
    },
  }
}
