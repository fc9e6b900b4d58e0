import { dateOfRound, firstMatchFrom } from 'commitment-reader/repeatDates'
import { inZone, toMs } from '../time'
import { dateOf, deadlineOf, isAhead } from './due'
import { eventsOfRound, isCheckin } from './events'
import { firstIndexAhead, patternsBefore, roundIdAfter, roundIdBefore } from './patterns'
import { answerTo, nextRoundOf, roundOf } from './rounds'
import { isOpen, isRepeating } from './state'

// A round is one occurrence of a repeating commitment, and its id is its original date.
// These functions tell which rounds other than the present one the screens offer to answer or reopen.

/** The round before the present one if it passed without Done or Skip, or else null. */
export function unansweredRoundBefore(commitment, zone) {
  const id = isRepeating(commitment) && isOpen(commitment) && roundIdBefore(commitment, commitment.round)
  return id && !answerTo(commitment, id) ? roundOf(commitment, id, zone) : null
}

// Yesterday's 8:00 tablet is still the present round at 7:00, when Done more likely means today's.
function isNextRoundNearer(commitment, next, now, zone) {
  if (isAhead(commitment, now, zone)) return false
  const isNextDayHere = next.dueDay === inZone(now, zone).toISODate()
  return isNextDayHere || deadlineOf(next, zone) - now < now - deadlineOf(commitment, zone)
}

/**
 * What to ask before Done is applied: `{ reason, rounds }`, with the rounds that it may mean in order of date.
 * Null if it plainly means the present round. The reasons are
 *   'roundBeforeUnanswered'   the deadline is ahead, and the round before has no answer
 *   'early'                   the round's day and its check-in are both still ahead
 *   'nextIsNearer'            the next deadline is nearer than the round's own
 */
export function roundsThatDoneMayMean(commitment, now, zone) {
  if (!isRepeating(commitment) || !isOpen(commitment)) return null
  const present = roundOf(commitment, commitment.round, zone)
  const before = unansweredRoundBefore(commitment, zone)
  if (before && isAhead(commitment, now, zone))
    return { reason: 'roundBeforeUnanswered', rounds: [before, present] }
  const isDayAhead = dateOf(commitment, zone) > inZone(now, zone).toISODate()
  if (isDayAhead && toMs(commitment.nextCheckinAt) > now) return { reason: 'early', rounds: [present] }
  const next = nextRoundOf(commitment, zone)
  if (!next || !isNextRoundNearer(commitment, next, now, zone)) return null
  return { reason: 'nextIsNearer', rounds: [present, roundOf(commitment, next.round, zone)] }
}

// A pause resumes with its first round that is still ahead, or else with its last. If the pattern was edited during
// the pause, the new pattern is brought forward to that date.
function resumptionOfPause(commitment, pause, now, zone) {
  const { patterns } = commitment
  const lastId = roundIdBefore(commitment, commitment.round)
  let id = pause.round
  while (id < lastId && !isAhead(roundOf(commitment, id, zone), now, zone)) id = roundIdAfter(commitment, id)
  const latest = patterns.at(-1)
  if (latest.start <= id || latest.unit === 'year') return { id, patterns }
  const forward = { ...latest, start: firstMatchFrom(latest, id) }
  const resumed = { ...latest, start: dateOfRound(forward, firstIndexAhead(forward, null, now, zone)) }
  return { id: resumed.start, patterns: [...patternsBefore(patterns, id), resumed] }
}

/**
 * What `reopen_round` would bring back, as the round's `id` and the `patterns` that then hold, or null. It is the latest
 * answered round, until the present one has had its check-in. During a pause it is the round that would end the pause.
 */
export function roundToReopen(commitment, now, zone) {
  if (!isRepeating(commitment) || !isOpen(commitment)) return null
  if (eventsOfRound(commitment).some(event => isCheckin(event) && toMs(event.at) <= now)) return null
  const id = roundIdBefore(commitment, commitment.round)
  const answer = id && answerTo(commitment, id)
  if (!answer || answer.kind === 'cancelled') return null
  return answer.lastRound
    ? resumptionOfPause(commitment, answer, now, zone)
    : { id, patterns: commitment.patterns }
}

/** The same round, as `roundOf` describes it. */
export function reopenableRound(commitment, now, zone) {
  const target = roundToReopen(commitment, now, zone)
  return target && roundOf({ ...commitment, patterns: target.patterns }, target.id, zone)
}
