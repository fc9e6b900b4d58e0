import { decodeCommitment, encodeCommitment, partNamesIn } from './pageFormat'

/*
A slot is a place in a page: { id, saved }, where `saved` is what the page's row has there:
  { commitment, partNames }  with its `line` or, until its events are read, its `span`; else it is encoded again
  { line, partNames }        a commitment whose parts cannot be read just now
  { line, isCopied }         damaged text, which stays until it has been set aside
Only the first kind has an `id`.
*/

const NO_PARTS = []

const textOf = ({ page, start, end }) => page.slice(start, end)

export const countHeld = entries => entries.filter(entry => entry && !entry.isCopied).length

export const lineOf = ({ line, span, commitment }, records) =>
  line ?? (span ? textOf(span) : encodeCommitment(commitment, records))

export const isUnreadableIn = texts => name => texts.has(name) && texts.get(name) == null

/** Turns the lines of pages into slots, and gathers their `commitments`. */
export function createSlotReader(texts, { records, userId, damage, ledger, lateEvents, onLost }) {
  const commitments = { ids: [], entities: {} }
  const slots = []
  const isUnreadable = isUnreadableIn(texts)

  function setAside(slot, line = lineOf(slot.saved, records)) {
    slot.id = undefined
    Object.assign(slot.saved, {
      commitment: null,
      line,
      partNames: NO_PARTS,
      isCopied: damage.setAside(line),
    })
    return slot
  }

  function readWhole(slot, saved) {
    const line = textOf(saved.span)
    const whole = decodeCommitment(line, records, userId)
    saved.span = null
    const { id } = slot
    if (!whole && id !== undefined && slot.saved === saved) {
      setAside(slot, line)
      onLost(id)
    }
    return whole
  }

  // An import can add a commitment again while its page is unreadable. Of two, the one changed last stays.
  function add(slot, commitment, line) {
    const { id } = commitment
    const twin = commitments.entities[id] && slots.find(other => other.id === id)
    if (twin && twin.saved.commitment.updatedAt >= commitment.updatedAt) return setAside(slot, line)
    if (twin) setAside(twin)
    else commitments.ids.push(id)
    commitments.entities[id] = slot.saved.commitment = commitment
    slot.id = id
    slots.push(slot)
    return slot
  }

  function read(span) {
    const line = textOf(span)
    const partNames = partNamesIn(line)
    const isInParts = partNames.length > 0
    const slot = {
      id: undefined,
      saved: { commitment: null, partNames, span: null, line: isInParts ? line : null },
    }
    if (partNames.some(isUnreadable)) {
      ledger.unread.count += 1
      return slot
    }
    const text = isInParts ? partNames.map(name => texts.get(name)).join('') : line
    const commitment = decodeCommitment(text, records, userId)
    return commitment ? add(slot, commitment, line) : setAside(slot, line)
  }

  function readLate(span) {
    const saved = { commitment: null, partNames: NO_PARTS, span, line: null }
    const slot = { id: undefined, saved }
    const commitment = lateEvents.decode(span, () => readWhole(slot, saved))
    return commitment ? add(slot, commitment) : read(span)
  }

  return { commitments, read, readLate }
}
