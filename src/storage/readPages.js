import { decodeCommitment, partNamesIn, splitPage } from './pageFormat'

/**
 * The commitments in `texts`, the pages that hold them, and the part rows that nothing needs any more.
 * A page is `{ name, slots, isStale }` and a slot `{ commitment, partNames }`.
 */
export function readPages({ texts, series, records, userId, damage }) {
  const commitments = { ids: [], entities: {} }
  const isUnreadable = name => texts.has(name) && texts.get(name) == null

  function readSlot(line) {
    const partNames = partNamesIn(line)
    // The slot keeps its place without a commitment, for a launch that can read its parts.
    if (partNames.some(isUnreadable)) {
      damage.count += 1
      return { partNames }
    }
    const text = partNames.length > 0 ? partNames.map(name => texts.get(name)).join('') : line
    const commitment = decodeCommitment(text, records, userId)
    if (!commitment || commitments.entities[commitment.id]) {
      damage.count += 1
      damage.setAside(line)
      return null
    }
    commitments.ids.push(commitment.id)
    commitments.entities[commitment.id] = commitment
    return { commitment, partNames }
  }

  const pages = series.page.names
    .filter(name => !isUnreadable(name))
    .map(name => {
      const slots = splitPage(texts.get(name)).map(readSlot)
      return { name, slots: slots.filter(Boolean), isStale: slots.includes(null) }
    })

  const unreadableCount = series.page.names.length - pages.length
  if (unreadableCount > 0 && pages.length === 0) throw new Error('No commitments can be read')
  damage.count += unreadableCount

  // A kill leaves parts that no line names. So does damage to a line, and an unreadable page may name any.
  const named = new Set(pages.flatMap(page => page.slots.flatMap(slot => slot.partNames)))
  const unnamed = series.part.names.filter(name => !named.has(name) && !isUnreadable(name))
  if (pages.some(page => page.isStale)) unnamed.forEach(name => damage.setAside(texts.get(name)))

  return { commitments, pages, leftovers: unreadableCount > 0 ? [] : unnamed }
}
