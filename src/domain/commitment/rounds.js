import { addDays } from 'commitment-reader/repeatDates'
import { toIso, toMs } from '../time'
import { dueOf, isSameDue } from './due'
import { eventsByRound, eventsOfRound, isAnswer, isCheckin } from './events'
import { firstCheckinAt, leadTime } from './lead'
import { dueByPattern, patternOf, roundIdAfter } from './patterns'
import { isOpen, isRepeating } from './state'

/*
A round is one occurrence of a repeating commitment, and its id is its original date. This file tells how each round
stands, which follows from the patterns and the events.
The commitment's own due, check-in, state and count of Not yets are those of its present
round, so the rest of the app treats that round like any one-off.
*/

const STATUS_OF_ANSWER = { done: 'done', skipped: 'skipped', cancelled: 'stopped' }
const ROUND_FIELDS = ['dueAt', 'dueDay', 'nextCheckinAt', 'snoozeCount']

/** Whether an event is a Done, a Skip or a Stop. */
export const closesRound = ({ kind }) => kind in STATUS_OF_ANSWER

// The few events that bear on rounds other than their own. They are picked out once for each log.
const knownSeriesEvents = new WeakMap()

function seriesEventsOf({ events }) {
  if (!knownSeriesEvents.has(events))
    knownSeriesEvents.set(
      events,
      events.filter(({ lastRound, changes }) => lastRound || changes?.patterns || changes?.leadMin),
    )
  return knownSeriesEvents.get(events)
}

/**
 * The pauses, as `{ from, to, event }`. A pause is one Skip that covers the rounds up to its `lastRound`.
 * It is cut short by a Reopen, and by a new pattern that starts within it.
 */
export function pausesOf(commitment) {
  const pauses = []
  for (const event of seriesEventsOf(commitment)) {
    if (event.kind === 'skipped') pauses.push({ from: event.round, to: event.lastRound, event })
    else for (const pause of pauses) if (pause.to >= event.round) pause.to = addDays(event.round, -1)
  }
  return pauses
}

/** The pause that covers a round, if any does. */
export const pauseOver = (commitment, id) =>
  pausesOf(commitment).findLast(({ from, to }) => from <= id && id <= to)

/** The Done, Skip or Stop that stands as a round's answer, or null. */
export function answerTo(commitment, id) {
  const own = eventsOfRound(commitment, id).findLast(event => closesRound(event) || event.kind === 'reopened')
  if (own) return closesRound(own) ? own : null
  return pauseOver(commitment, id)?.event ?? null
}

const isAnyRoundDone = commitment =>
  [...eventsByRound(commitment).keys()].some(id => id && answerTo(commitment, id)?.kind === 'done')

/** The id of the first round after this one that has no answer, or null. */
export function openRoundIdAfter(commitment, id) {
  let next = roundIdAfter(commitment, id)
  while (next && answerTo(commitment, next))
    next = roundIdAfter(commitment, pauseOver(commitment, next)?.to ?? next)
  return next
}

/** When (ms) a round's check-in comes by its pattern. An edit during an earlier round never puts it in the past. */
export function checkinByPattern(commitment, id, zone) {
  const fields = { ...dueByPattern(patternOf(commitment, id), id, zone), leadMin: commitment.leadMin }
  const edit = seriesEventsOf(commitment).findLast(({ kind, round }) => kind === 'edited' && round < id)
  return edit ? Math.max(toMs(edit.at), firstCheckinAt(fields, toMs(edit.at))) : leadTime(fields)
}

/** Whether the user has moved the present round away from its pattern. */
export function isRoundMoved(commitment, zone) {
  const { round } = commitment
  return !isSameDue(commitment, dueByPattern(patternOf(commitment, round), round, zone))
}

// Once an earlier round has been reopened, as when a pause is ended, a new pattern replaces the times set for this one.
function eventsThatSetTimes(commitment, id) {
  const edit = seriesEventsOf(commitment).findLast(
    ({ kind, round, changes }) => kind === 'edited' && round < id && changes.patterns,
  )
  return eventsOfRound(commitment, id).filter(({ at }) => !edit || at >= edit.at)
}

/** The commitment as it is while this round is the present one: the pattern's times, and the user's changes. */
export function atRound(commitment, id, zone) {
  const due = dueByPattern(patternOf(commitment, id), id, zone)
  const nextCheckinAt = toIso(checkinByPattern(commitment, id, zone))
  const fields = { ...due, nextCheckinAt, state: 'active', snoozeCount: 0, round: id }
  for (const event of eventsThatSetTimes(commitment, id)) {
    if (isCheckin(event) || isAnswer(event)) fields.state = isCheckin(event) ? 'needs_checkin' : 'active'
    if (!event.changes || closesRound(event)) continue
    for (const field of ROUND_FIELDS) if (event.changes[field]) fields[field] = event.changes[field].to
    if (event.changes.dueAt) fields.dueZone = event.zone
  }
  return { ...commitment, ...fields }
}

const NO_NEXT_ROUND = { next: null, takeover: Infinity }
const knownNextRounds = new WeakMap()

// Every tick of the clock asks for the next round, so it is remembered.
function lookAhead(commitment, zone) {
  if (!isRepeating(commitment)) return NO_NEXT_ROUND
  if (knownNextRounds.get(commitment)?.zone !== zone) {
    const id = openRoundIdAfter(commitment, commitment.round)
    const next = id && atRound(commitment, id, zone)
    const takeover = id
      ? Math.min(toMs(next.nextCheckinAt), checkinByPattern(commitment, id, zone))
      : Infinity
    knownNextRounds.set(commitment, { zone, next, takeover })
  }
  return knownNextRounds.get(commitment)
}

/** The commitment as it will be in its next round, or null if there is none. */
export const nextRoundOf = (commitment, zone) => lookAhead(commitment, zone).next

/** When (ms) the next round's check-in takes over from the present round. Infinity if none does. */
export const takeoverTime = (commitment, zone) => lookAhead(commitment, zone).takeover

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

/** The fields of a series that is over: it counts as done if any round was. */
export const fieldsOfEndedSeries = (commitment, endedAt) => ({
  state: isAnyRoundDone(commitment) ? 'done' : 'cancelled',
  resolvedAt: endedAt,
  nextCheckinAt: null,
})
