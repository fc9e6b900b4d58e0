import { isAny } from '../../redux/StorageSlice'
import { spansOf } from './pageFormat'
import { countHeld, createSlotReader, isUnreadableIn } from './pageEntries'

// Below about 500 commitments, reading and checking everything at once takes no time that anyone would notice.
export const LATE_FROM_PAGES = 32

/** The commitments in `texts`, the pages `{ name, slots }` that hold them, and the part rows that no line names. */
export function readPages(texts, parts) {
  const { series, damage, ledger, onLost } = parts
  const { expected, loss, unread } = ledger
  const { commitments, read, readLate } = createSlotReader(texts, parts)
  const isUnreadable = isUnreadableIn(texts)
  const isLarge = Boolean(onLost) && series.page.names.length >= LATE_FROM_PAGES

  function readPage(name) {
    const spans = spansOf(texts.get(name))
    // A page that the ledger has doubts about is checked at once, so that no loss is counted twice.
    const mayReadLate = isLarge && spans.length === expected[name]
    return { name, slots: spans.map(mayReadLate ? readLate : read) }
  }

  const unreadable = series.page.names.filter(isUnreadable)
  const pages = series.page.names.filter(name => !isUnreadable(name)).map(readPage)
  if (unreadable.length > 0 && pages.length === 0) throw new Error('No commitments can be read')

  let hasLoss = false
  function account(name, slots) {
    const held = countHeld(slots.map(slot => slot.saved))
    const sound = held + slots.filter(slot => slot.saved.isSpare).length
    const missing = Math.max((expected[name] ?? 0) - sound, 0)
    loss.count += missing
    loss.isUncounted ||= missing === 0 && sound < slots.length
    hasLoss ||= missing > 0 || sound < slots.length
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
