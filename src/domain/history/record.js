import { roundIdAfter, roundIdBefore } from '../commitment/patterns'
import { answerTo } from '../commitment/rounds'
import { isOpen, isRepeating } from '../commitment/state'
import { inZone } from '../time'
import { countRounds, earlierLines, lineOfRound, linesInStretch } from './roundLines'

// How a repeating commitment has gone lately.

const ROUNDS_IN_RECORD = 6
const COUNTED_STATUSES = ['done', 'notYet', 'noAnswer']

function* allLines(commitment, zone) {
  yield lineOfRound(commitment, commitment.round, zone)
  yield* earlierLines(commitment, zone)
}

/**
 * `{ done, counted, skipped }`: how many of the latest six rounds that count were done, and how many were skipped
 * since the oldest of them. A round that was skipped or stopped, or is still open, counts neither way.
 */
export function recordOf(commitment, zone) {
  // A pause that ended the series also skipped the rounds after the present one, and those have no lines.
  const lastId = answerTo(commitment, commitment.round)?.lastRound
  const skippedLater = lastId ? countRounds(commitment, commitment.round, lastId) - 1 : 0
  const record = { done: 0, counted: 0, skipped: skippedLater }
  for (const { round, stretch } of allLines(commitment, zone)) {
    const { status, count = 1 } = stretch ?? round
    if (status === 'done') record.done++
    if (status === 'skipped') record.skipped += count
    if (COUNTED_STATUSES.includes(status)) record.counted = Math.min(ROUNDS_IN_RECORD, record.counted + count)
    if (record.counted === ROUNDS_IN_RECORD) break
  }
  return record
}

/** Whether a resolved series was stopped by the user, and did not reach its last round. */
export const wasStopped = ({ events }) =>
  events.findLast(event => event.changes?.resolvedAt)?.kind === 'cancelled'

/** The id of the last round of a pause that has not yet run out, or null. */
export function pausedThrough(commitment, now, zone) {
  const id = isRepeating(commitment) && isOpen(commitment) && roundIdBefore(commitment, commitment.round)
  return id && id >= inZone(now, zone).toISODate() && answerTo(commitment, id)?.lastRound ? id : null
}

// A pause stays one line, or a holiday would push every answer off the strip.
function* stripLines(commitment, zone) {
  for (const line of allLines(commitment, zone))
    if (line.stretch?.status === 'noAnswer') yield* linesInStretch(commitment, line.stretch, zone)
    else yield line
}

/** The latest `length` lines, oldest first, and the ids of as many coming rounds as there is then room for. */
export function stripOf(commitment, zone, length) {
  const lines = []
  for (const line of stripLines(commitment, zone)) if (lines.unshift(line) === length) break
  const comingIds = []
  let id = isOpen(commitment) && commitment.round
  while (id && lines.length + comingIds.length < length) {
    id = roundIdAfter(commitment, id)
    if (id) comingIds.push(id)
  }
  return { lines, comingIds }
}
