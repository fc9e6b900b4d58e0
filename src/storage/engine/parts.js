import { withoutOwner } from '../formats/commitment'
import { encodeCommitment, MAX_LINE_LENGTH } from './pageFormat'
import { splitIntoRows } from './rows'

/*
A commitment that is too long for a line of its page is stored in further AsyncStorage rows, its parts.
Their texts, joined in order, are its JSON, wherever they were cut. A long history is cut
between events: the first part has the fields, and each further one a run of events. An answer to a repeat that has
gone on for years then rewrites only the first part and the last.
*/

export const EVENTS_PER_PART = 200
const END_OF_FIELDS = '"events":['

const countRuns = ({ events }) => Math.ceil(events.length / EVENTS_PER_PART)
const runOf = ({ events }, index) => events.slice(index * EVENTS_PER_PART, (index + 1) * EVENTS_PER_PART)

/** Whether stored parts were cut as described above. A run that was too long for one row spoils the count. */
export const arePartsCutBetweenEvents = (commitment, partCount, firstPart) =>
  partCount === 1 + countRuns(commitment) && firstPart.endsWith(END_OF_FIELDS)

function encodeRun(commitment, index) {
  // This takes `commitmentId` off each event, as it does for a whole commitment.
  const { events } = withoutOwner({ events: runOf(commitment, index) })
  const isLast = index === countRuns(commitment) - 1
  return `${index > 0 ? ',' : ''}${JSON.stringify(events).slice(1, -1)}${isLast ? ']}' : ''}`
}

// The stored part that already holds this run of events, or null. A run that is or was the last is never reused,
// because the last one also closes the JSON.
function storedPartFor(commitment, index, line) {
  if (!line?.isCutBetweenEvents || index + 1 >= Math.min(countRuns(commitment), countRuns(line.commitment)))
    return null
  const storedRun = runOf(line.commitment, index)
  const isUnchanged = runOf(commitment, index).every((event, at) => event === storedRun[at])
  return isUnchanged ? { name: line.partNames[index + 1] } : null
}

const asNewParts = text => splitIntoRows(text).map(piece => ({ text: piece }))

/**
 * How to store a commitment in place of `line`: `{ text }` if it fits a line, or else `{ parts, isCutBetweenEvents }`.
 * A part is `{ text }` if it must be written, and `{ name }` if a part of the stored line already has its text.
 */
export function layOut(commitment, line, codec) {
  if (commitment.events.length <= EVENTS_PER_PART) {
    const text = encodeCommitment(commitment, codec)
    return text.length <= MAX_LINE_LENGTH ? { text } : { parts: asNewParts(text), isCutBetweenEvents: false }
  }
  const fields = encodeCommitment({ ...commitment, events: [] }, codec).slice(0, -']}'.length)
  const runs = Array.from(
    { length: countRuns(commitment) },
    (_, index) => storedPartFor(commitment, index, line) ?? asNewParts(encodeRun(commitment, index)),
  )
  const parts = [...asNewParts(fields), ...runs.flat()]
  return { parts, isCutBetweenEvents: arePartsCutBetweenEvents(commitment, parts.length, parts[0].text) }
}
