import { follows, originOf, withId } from '../../domain/importing'
import { decodeCommitment, encodeCommitment, partNamesIn } from './pageFormat'

/*
A slot is a place in a page: { id, saved }, where `saved` is what the page's row has there:
  { commitment, partNames }  with its `line` or, until its events are read, its `span`; else it is encoded again
  { line, partNames }        a commitment whose parts cannot be read just now
  { line, isCopied }         damaged text, which stays until it has been set aside
  { line, isCopied, isSpare }  a commitment that another line has with all of its entries
Only the first kind has an `id`.
*/

const NO_PARTS = []

const textOf = ({ page, start, end }) => page.slice(start, end)

export const countHeld = entries => entries.filter(entry => entry && !entry.isCopied).length

export const lineOf = ({ line, span, commitment }, records) =>
  line ?? (span ? textOf(span) : encodeCommitment(commitment, records))

export const isUnreadableIn = texts => name => texts.has(name) && texts.get(name) == null

/** Turns the lines of pages into slots, and gathers their `commitments`. */
export function createSlotReader(
  texts,
  { records, userId, damage, ledger, lateEvents, onLost, upgradeZone },
) {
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
    const whole = decodeCommitment(line, records, userId, upgradeZone)
    saved.span = null
    const { id } = slot
    if (!whole && id !== undefined && slot.saved === saved) {
      setAside(slot, line)
      onLost(id)
    }
    return whole
  }

  // Where `commitment` is not the one that was `stored`, the next write brings the page in line.
  function add(slot, stored, commitment = stored) {
    const { id } = commitment
    if (!commitments.entities[id]) commitments.ids.push(id)
    commitments.entities[id] = commitment
    slot.saved.commitment = stored
    slot.id = id
    slots.push(slot)
    return slot
  }

  function spare(slot, line = lineOf(slot.saved, records)) {
    slot.id = undefined
    Object.assign(slot.saved, { commitment: null, line, isCopied: () => true, isSpare: true })
    return slot
  }

  const unusedId = id => (commitments.entities[id] ? unusedId(`${id}_`) : id)

  // An import can add a commitment again while its page is unreadable. The two then meet as they would in an import.
  function addTwin(slot, commitment, line) {
    const twin = slots.find(other => other.id === commitment.id)
    const { span } = twin.saved
    const first = span ? decodeCommitment(textOf(span), records, userId, upgradeZone) : twin.saved.commitment
    if (!first) setAside(twin)
    else if (originOf(first) !== originOf(commitment)) return setAside(slot, line)
    else if (follows(first, commitment)) return spare(slot, line)
    else if (follows(commitment, first)) spare(twin)
    else return add(slot, commitment, withId(commitment, unusedId(commitment.id)))
    return add(slot, commitment)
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
    const commitment = decodeCommitment(text, records, userId, upgradeZone)
    if (!commitment) return setAside(slot, line)
    return commitments.entities[commitment.id] ? addTwin(slot, commitment, line) : add(slot, commitment)
  }

  function readLate(span) {
    const saved = { commitment: null, partNames: NO_PARTS, span, line: null }
    const slot = { id: undefined, saved }
    const commitment = lateEvents.decode(span, () => readWhole(slot, saved))
    return commitment && !commitments.entities[commitment.id] ? add(slot, commitment) : read(span)
  }

  return { commitments, read, readLate }
}
