import { addDays, countRoundsBefore } from 'commitment-reader/repeatDates'
import { dueOf } from '../commitment/due'
import { isCheckin } from '../commitment/events'
import { needsYou } from '../commitment/state'
import { roundIdAfter, roundIdBefore } from '../commitment/patterns'
import { answerTo, pausesOf, roundOf } from '../commitment/rounds'
import { summarise } from './dueHistory'
import { judgeEnding } from './outcome'

/*
A repeating commitment's rounds as the lines of a list. A line is `{ key, round }`, or `{ key, stretch }` for rounds in
a row that have nothing of their own to tell: those of one pause, or several that were never answered.

A stretch is `{ status, oldestId, newestId, count }`. Its rounds are counted and not visited, so a pause of three
years costs no more than a pause of three days.
*/

const SHORTEST_STRETCH = { skipped: 2, noAnswer: 3 }
export const AFTER_EVERY_ROUND = '9999-12-31'

/**
 * What `roundOf` gives, with how often the round was moved and, if it was done, its `outcome` (see `judgeEnding`).
 * The present round has the status 'needsYou' while its check-in waits for an answer.
 */
export function roundWithOutcome(commitment, id, zone) {
  const round = roundOf(commitment, id, zone)
  const { status, events, answer } = round
  return {
    ...round,
    status: status === 'open' && id === commitment.round && needsYou(commitment) ? 'needsYou' : status,
    moves: summarise(events, dueOf(round)).moves,
    outcome: status === 'done' ? judgeEnding(events, events.indexOf(answer), dueOf(round)) : null,
  }
}

export const lineOfRound = (commitment, id, zone) => ({
  key: `round-${id}`,
  round: roundWithOutcome(commitment, id, zone),
})

// The latest date before `id` of a round in which the user did something, or of the end of a pause. Null if none.
function latestTouchedBefore(commitment, id) {
  const touchedIds = [
    ...commitment.events.filter(event => !isCheckin(event)).map(event => event.round),
    ...pausesOf(commitment).map(pause => pause.to),
  ]
  return touchedIds.reduce((latest, one) => (one && one < id && one > (latest ?? '') ? one : latest), null)
}

/** How many rounds there are from one to another, with both. */
export function countRounds({ patterns }, oldestId, newestId) {
  const counts = patterns.map(pattern => {
    const lastId = roundIdBefore({ patterns: [pattern] }, addDays(newestId, 1))
    return lastId ? countRoundsBefore(pattern, lastId) + 1 - countRoundsBefore(pattern, oldestId) : 0
  })
  return counts.reduce((sum, count) => sum + Math.max(0, count), 0)
}

function oldestIdOfStretch(commitment, { id, answer }) {
  const touchedId = latestTouchedBefore(commitment, id)
  if (!touchedId) return commitment.patterns[0].start
  const isStartOfPause = touchedId === answer?.round && answerTo(commitment, touchedId) === answer
  return isStartOfPause ? touchedId : roundIdAfter(commitment, touchedId)
}

/** The stretch that ends with this round, or null. */
function stretchEndingWith(commitment, round) {
  const { id, status, events } = round
  if (!SHORTEST_STRETCH[status] || !events.every(isCheckin)) return null
  const oldestId = oldestIdOfStretch(commitment, round)
  const count = countRounds(commitment, oldestId, id)
  return count >= SHORTEST_STRETCH[status] ? { status, oldestId, newestId: id, count } : null
}

/** Yields the lines of the rounds before the present one, newest first. A former series has only such rounds. */
export function* earlierLines(commitment, zone) {
  let id = roundIdBefore(commitment, commitment.round ?? AFTER_EVERY_ROUND)
  while (id) {
    const line = lineOfRound(commitment, id, zone)
    const stretch = stretchEndingWith(commitment, line.round)
    yield stretch ? { key: `stretch-${stretch.oldestId}`, stretch } : line
    id = roundIdBefore(commitment, stretch?.oldestId ?? id)
  }
}

/** Yields a line for each round of a stretch, newest first. */
export function* linesInStretch(commitment, { oldestId, newestId }, zone) {
  for (let id = newestId; id && id >= oldestId; id = roundIdBefore(commitment, id))
    yield lineOfRound(commitment, id, zone)
}
