import { isAny } from '../redux/StorageSlice'
import { decodeCommitment, partNamesIn, splitPage } from './pageFormat'

/*
A page is { name, slots }. A slot is { id, saved }, where `saved` is what the page's row has in that place:
  { commitment, partNames }  and its `line`, if that is not simply the commitment's record
  { line, partNames }        a commitment whose parts cannot be read just now
  { line, isCopied }         damaged text, which stays until it has been set aside
*/

export const countHeld = entries => entries.filter(entry => entry && !entry.isCopied).length

export const asDamaged = (line, damage) => ({ line, partNames: [], isCopied: damage.setAside(line) })

/** The commitments in `texts`, the pages that hold them, and the part rows that no line names. */
export function readPages(texts, { series, records, userId, damage, ledger }) {
  const commitments = { ids: [], entities: {} }
  const places = new Map()
  const { expected, loss, unread } = ledger
  const isUnreadable = name => texts.has(name) && texts.get(name) == null

  function readSlot(line) {
    const partNames = partNamesIn(line)
    if (partNames.some(isUnreadable)) {
      unread.count += 1
      return { saved: { line, partNames } }
    }
    const isInParts = partNames.length > 0
    const text = isInParts ? partNames.map(name => texts.get(name)).join('') : line
    const commitment = decodeCommitment(text, records, userId)
    if (!commitment) return { saved: asDamaged(line, damage) }
    return place({ id: commitment.id, saved: { commitment, partNames, line: isInParts ? line : null } }, line)
  }

  // An import can add a commitment again while its page is unreadable. Of two, the one changed last stays.
  function place(slot, line) {
    const { id, saved } = slot
    const twin = places.get(id)
    if (twin && twin.slot.saved.commitment.updatedAt >= saved.commitment.updatedAt) {
      return { saved: asDamaged(line, damage) }
    }
    if (twin) Object.assign(twin.slot, { id: undefined, saved: asDamaged(twin.line, damage) })
    else commitments.ids.push(id)
    commitments.entities[id] = saved.commitment
    places.set(id, { slot, line })
    return slot
  }

  const unreadable = series.page.names.filter(isUnreadable)
  const pages = series.page.names
    .filter(name => !isUnreadable(name))
    .map(name => ({ name, slots: splitPage(texts.get(name)).map(readSlot) }))
  if (unreadable.length > 0 && pages.length === 0) throw new Error('No commitments can be read')

  let hasLoss = false
  function account(name, slots) {
    const held = countHeld(slots.map(slot => slot.saved))
    const missing = Math.max((expected[name] ?? 0) - held, 0)
    loss.count += missing
    loss.isUncounted ||= missing === 0 && held < slots.length
    hasLoss ||= missing > 0 || held < slots.length
    ledger.hold(name, held)
  }

  pages.forEach(({ name, slots }) => account(name, slots))
  for (const name of Object.keys(expected))
    if (name.startsWith('page:') && !texts.has(name)) account(name, [])
  for (const name of unreadable) {
    unread.count += expected[name] ?? 0
    unread.isUncounted ||= !expected[name]
    ledger.hold(name, expected[name] ?? 0)
  }

  // A kill leaves parts that no line names. So does a loss, and an unreadable page may name any.
  const named = new Set(pages.flatMap(page => page.slots.flatMap(slot => slot.saved.partNames)))
  const unnamed = series.part.names.filter(name => !named.has(name) && !isUnreadable(name))
  const leftovers = unnamed.map(name => [name, hasLoss ? damage.setAside(texts.get(name)) : () => true])

  return {
    commitments,
    pages,
    leftovers: new Map(unreadable.length > 0 ? [] : leftovers),
    isComplete: !isAny(unread),
  }
}
