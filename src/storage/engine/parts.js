import { encodeCommitment, lineFor, MAX_LINE_LENGTH } from './pageFormat'
import { splitIntoRows, succeeds } from './rows'

/**
 * The rows of commitments that are too long for a line. New parts take new names, so the old ones stay whole
 * until the page names the new. `leftovers` maps the name of each unneeded one to whether it may go yet.
 */
export function createParts(leftovers, { rows, series, records }) {
  const discard = names => names.forEach(name => leftovers.set(name, () => true))

  /** Resolves to whether the discarded parts are gone. */
  const sweep = () =>
    succeeds(async () => {
      const names = [...leftovers.keys()].filter(name => leftovers.get(name)())
      if (names.length > 0) await rows.remove(names)
      names.forEach(name => leftovers.delete(name))
    })

  /** What a page is to hold for this commitment, with its parts written. Null if there is no room for them. */
  async function entryFor(commitment) {
    const text = encodeCommitment(commitment, records)
    if (text.length <= MAX_LINE_LENGTH) return { commitment, partNames: [], line: text }
    const pieces = splitIntoRows(text)
    const partNames = pieces.map(series.part.nextName)
    const isWritten = await succeeds(async () => {
      for (const [index, name] of partNames.entries()) await rows.set(name, pieces[index])
    })
    if (isWritten) return { commitment, partNames, line: lineFor(partNames) }
    discard(partNames)
    await sweep()
    return null
  }

  return { entryFor, discard, sweep }
}
