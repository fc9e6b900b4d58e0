import { combineVersions, originOf } from '../../domain/importing/combineVersions'
import { versionPrefixOf } from '../formats/codec'
import { decodeCommitment, partNamesIn, textOfSpan } from './pageFormat'
import { arePartsCutBetweenEvents } from './parts'
import { isUnreadable } from './rows'

/*
A page is an AsyncStorage row with one commitment on each line. A long one is in further rows, its parts, which the
line names. This file decides what each line is: a commitment, damage, a duplicate, or unreadable for now.
*/

const NO_PARTS = []

const entryFor = (span, partNames) => ({ id: undefined, line: { commitment: null, partNames, span } })

/**
 * Turns the lines of pages into page entries (see pageFormat.js), and gathers their `commitments` for the store.
 * `texts` has the text of every row, by name.
 */
export function createLineReader(texts, context) {
  const { codec, damagedText, pageCounts, lazyEvents, onLost } = context
  const commitments = { ids: [], entities: {} }
  const entries = []
  const currentVersionPrefix = versionPrefixOf(codec.version)

  function accept(entry, commitment) {
    const { id } = commitment
    if (!commitments.entities[id]) commitments.ids.push(id)
    commitments.entities[id] = commitment
    entry.id = id
    entry.line.commitment = commitment
    entries.push(entry)
    return entry
  }

  // `setAside` copies the text to a row for damaged text, and gives a function that tells when that copy is saved.
  // The line lets go of its parts, so readPages finds them unused and sets them aside too.
  function setAsideAsDamaged(entry) {
    const dropCheck = damagedText.setAside(textOfSpan(entry.line.span))
    entry.id = undefined
    Object.assign(entry.line, { commitment: null, partNames: NO_PARTS, dropCheck })
    return entry
  }

  // A line in the current format can be encoded again, so its text need not stay in memory. One in an older format
  // would come out longer, and then deleting its neighbour could fail when storage is full.
  function releaseText(line) {
    if (line.span.text.startsWith(currentVersionPrefix, line.span.start)) line.span = null
  }

  // An import can add a commitment again while the page that has it is unreadable. The first entry then takes both
  // versions, combined as by an import, and the second line stays until the first has been saved.
  function acceptDuplicate(entry, commitment) {
    const { id } = commitment
    const first = entries.find(other => other.id === id)
    const firstLine = first.line
    const mayHaveUnreadEvents = firstLine.span && firstLine.partNames.length === 0
    const firstVersion = mayHaveUnreadEvents
      ? decodeCommitment(textOfSpan(firstLine.span), context)
      : commitments.entities[id]
    if (!firstVersion) {
      setAsideAsDamaged(first)
      return accept(entry, commitment)
    }
    // Versions of one commitment share their creation event. Anything else with this id is damage.
    if (originOf(firstVersion) !== originOf(commitment)) return setAsideAsDamaged(entry)
    commitments.entities[id] = { ...combineVersions(commitment, firstVersion).commitment }
    entry.line.isDuplicate = true
    entry.line.dropCheck = ({ entities }) => first.line !== firstLine || !entities[id]
    return entry
  }

  function read(span) {
    const lineText = textOfSpan(span)
    const partNames = partNamesIn(lineText)
    const entry = entryFor(span, partNames)
    if (partNames.some(name => isUnreadable(texts, name))) {
      pageCounts.unreadable.count += 1
      return entry
    }
    const text = partNames.length > 0 ? partNames.map(name => texts.get(name)).join('') : lineText
    const commitment = decodeCommitment(text, context)
    if (!commitment) return setAsideAsDamaged(entry)
    if (commitments.entities[commitment.id]) return acceptDuplicate(entry, commitment)
    if (partNames.length === 0) releaseText(entry.line)
    else if (text.startsWith(currentVersionPrefix))
      entry.line.isCutBetweenEvents = arePartsCutBetweenEvents(
        commitment,
        partNames.length,
        texts.get(partNames[0]) ?? '',
      )
    return accept(entry, commitment)
  }

  // By now the commitment may have been changed or deleted, and then its entry no longer has this line.
  function finishLazyRead(entry, line) {
    const whole = decodeCommitment(textOfSpan(line.span), context)
    const { id } = entry
    if (whole) releaseText(line)
    else if (id !== undefined && entry.line === line) {
      setAsideAsDamaged(entry)
      onLost(id)
    }
    return whole
  }

  /** Like `read`, but leaves the events of a resolved commitment for later. */
  function readWithLazyEvents(span) {
    const entry = entryFor(span, NO_PARTS)
    const { line } = entry
    const commitment = lazyEvents.decode(span, () => finishLazyRead(entry, line))
    return commitment && !commitments.entities[commitment.id] ? accept(entry, commitment) : read(span)
  }

  return { commitments, read, readWithLazyEvents }
}
