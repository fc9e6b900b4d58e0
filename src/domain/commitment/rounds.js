import { addDays } from 'commitment-reader/repeatDates'
import { MINUTE, toIso, toMs } from '../time'
import { dueOf } from './due'
import { eventsByRound, eventsOfRound, isAnswer, isCheckin } from './events'
import { leadTime } from './lead'
import { dueByPattern, patternOf, roundIdAfter, roundIdBefore } from './patterns'
import { isOpen, isRepeating } from './state'

/*
A round is one occurrence of a repeating commitment, and its id is its original date. This file tells how each round
stands, and which is the present one. All of it follows from the patterns,
the events and the clock. The commitment's own due, check-in, state and count of Not yets are those of its present
round, so the rest of the app treats that round like any one-off.
*/

const STATUS_OF_ANSWER = { done: 'done', skipped: 'skipped', cancelled: 'stopped' }
const ROUND_FIELDS = ['dueAt', 'dueDay', 'nextCheckinAt', 'snoozeCount']

const closesRound = ({ kind }) => kind in STATUS_OF_ANSWER

const knownPauses = new WeakMap()

/** The pauses, as `{ from, to, event }`. A pause is one Skip that covers many rounds; Reopen cuts it short. */
export function pausesOf({ events }) {
  if (!knownPauses.has(events)) {
    const pauses = []
    for (const event of events) {
      if (!event.lastRound) continue
      if (event.kind === 'skipped') pauses.push({ from: event.round, to: event.lastRound, event })
      else for (const pause of pauses) if (pause.to >= event.round) pause.to = addDays(event.round, -1)
    }
    knownPauses.set(events, pauses)
  }
  return knownPauses.get(events)
}

const pauseOver = (commitment, id) => pausesOf(commitment).findLast(({ from, to }) => from <= id && id <= to)

/** The Done, Skip or Stop that stands as a round's answer, or null. */
export function answerTo(commitment, id) {
  const own = eventsOfRound(commitment, id).findLast(event => closesRound(event) || event.kind === 'reopened')
  if (own) return closesRound(own) ? own : null
  return pauseOver(commitment, id)?.event ?? null
}

export const isAnyRoundDone = commitment =>
  [...eventsByRound(commitment).keys()].some(id => id && answerTo(commitment, id)?.kind === 'done')

/** The id of the first round after this one that has no answer, or null. */
export function openRoundIdAfter(commitment, id) {
  let next = roundIdAfter(commitment, id)
  while (next && answerTo(commitment, next))
    next = roundIdAfter(commitment, pauseOver(commitment, next)?.to ?? next)
  return next
}

/** The commitment as it is while this round is the present one: the pattern's times, and the user's changes. */
export function atRound(commitment, id, zone) {
  const due = dueByPattern(patternOf(commitment, id), id, zone)
  const nextCheckinAt = toIso(leadTime({ ...due, leadMin: commitment.leadMin }))
  const fields = { ...due, nextCheckinAt, state: 'active', snoozeCount: 0, round: id }
  for (const event of eventsOfRound(commitment, id)) {
    if (isCheckin(event) || isAnswer(event)) fields.state = isCheckin(event) ? 'needs_checkin' : 'active'
    if (!event.changes || closesRound(event)) continue
    for (const field of ROUND_FIELDS) if (event.changes[field]) fields[field] = event.changes[field].to
    if (event.changes.dueAt) fields.dueZone = event.zone
  }
  return { ...commitment, ...fields }
}

const knownNextRounds = new WeakMap()

/** The commitment as it will be in its next round, or null if there is none. Every tick of the clock asks this. */
export function nextRoundOf(commitment, zone) {
  if (!isRepeating(commitment)) return null
  if (knownNextRounds.get(commitment)?.zone !== zone) {
    const id = openRoundIdAfter(commitment, commitment.round)
    knownNextRounds.set(commitment, { zone, next: id && atRound(commitment, id, zone) })
  }
  return knownNextRounds.get(commitment).next
}

/** When (ms) the next round's check-in takes over from the present round. Infinity if none does. */
export function takeoverTime(commitment, zone) {
  const next = nextRoundOf(commitment, zone)
  return next ? Math.min(toMs(next.nextCheckinAt), leadTime(next)) : Infinity
}

function statusOf(commitment, id, answer) {
  if (answer) return STATUS_OF_ANSWER[answer.kind]
  if (isOpen(commitment) && isRepeating(commitment) && id >= commitment.round) return 'open'
  return eventsOfRound(commitment, id).findLast(isAnswer)?.kind === 'not_yet' ? 'notYet' : 'noAnswer'
}

/**
 * One round, past, present or to come:
 *   dueAt, dueDay   its due, and `firstDue` the one that its pattern gave it
 *   status          'open', 'done', 'skipped', 'stopped', or for one that passed unanswered 'notYet' or 'noAnswer'
 *   answer          the event that closed it, or null
 *   doneAt          when the user says they did it, or null
 *   events          all that was logged for it
 */
export function roundOf(commitment, id, zone) {
  const answer = answerTo(commitment, id)
  const events = eventsOfRound(commitment, id)
  const sinceDone = answer?.kind === 'done' ? events.slice(events.lastIndexOf(answer)) : []
  return {
    id,
    ...dueOf(id === commitment.round ? commitment : atRound(commitment, id, zone)),
    firstDue: dueOf(dueByPattern(patternOf(commitment, id), id, zone)),
    status: statusOf(commitment, id, answer),
    answer,
    doneAt: sinceDone.findLast(event => event.changes?.doneAt)?.changes.doneAt.to ?? null,
    events,
  }
}

// The latest round whose check-in, by its pattern, has come. Null before the first.
function latestRoundByClock(commitment, now, zone) {
  const { leadMin } = commitment
  const hasCome = id => leadTime({ ...dueByPattern(patternOf(commitment, id), id, zone), leadMin }) <= now
  // The date in UTC is within a day of the date in any zone.
  let id = roundIdBefore(commitment, addDays(toIso(now + leadMin * MINUTE).slice(0, 10), 2))
  while (id && !hasCome(id)) id = roundIdBefore(commitment, id)
  return id
}

// The latest round that has been asked about or acted on. Only Reopen can go back behind it.
function latestRoundByEvents({ events }, now) {
  const nowIso = toIso(now)
  const past = events.filter(({ at }) => at <= nowIso)
  const sinceReopen = past.slice(
    Math.max(
      0,
      past.findLastIndex(({ kind }) => kind === 'reopened'),
    ),
  )
  return sinceReopen.reduce((latest, { round }) => (round && round > (latest ?? '') ? round : latest), null)
}

/** The id of the round that is the present one at `now`, or null if the last round has its answer. */
export function presentRoundId(commitment, now, zone) {
  const reached = [latestRoundByClock(commitment, now, zone), latestRoundByEvents(commitment, now)]
  const id = [commitment.patterns[0].start, ...reached].filter(Boolean).sort().at(-1)
  return answerTo(commitment, id) ? openRoundIdAfter(commitment, id) : id
}

/** The fields of a series that is over: it counts as done if any round was. */
export const fieldsOfEndedSeries = (commitment, endedAt) => ({
  state: isAnyRoundDone(commitment) ? 'done' : 'cancelled',
  resolvedAt: endedAt,
  nextCheckinAt: null,
})

/** Works a repeating commitment's fields out again from its events, as after joining those of two phones. */
export function withPresentRound(commitment, { now, settings: { timezone } }) {
  if (!isRepeating(commitment)) return commitment
  const ending = commitment.events.findLast(({ changes }) => changes?.resolvedAt)
  const isEnded = Boolean(ending?.changes.resolvedAt.to)
  const id = !isEnded && presentRoundId(commitment, now, timezone)
  if (id) return { ...atRound(commitment, id, timezone), resolvedAt: null }
  const last = isEnded ? ending : commitment.events.findLast(closesRound)
  return { ...atRound(commitment, last.round, timezone), ...fieldsOfEndedSeries(commitment, last.at) }
}
