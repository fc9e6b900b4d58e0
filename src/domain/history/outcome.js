import { deadlineOf, dueOf } from '../commitment/due'
import { eventsOfRound } from '../commitment/events'
import { ON_TIME } from '../commitment/state'
import { distanceBetween } from '../distance'
import { MINUTE, startOfDay, toMs, wholeMinute } from '../time'
import { firstDueOf, isDueFromReopening } from './dueHistory'

/*
How a Done or a Cancel stands to its deadline. People often tap Done long after they did the thing, so the time of
the tap can show that it was early or on time, but never that it was late. A verdict is one of:

  early, onTime   it was done by the deadline
  marked          the tap came too late to tell when it was done
  late            the user said when they did it, and that was after the deadline
  dated           the user said when they did it, but the deadline was set by Reopen and not by them

A cancellation happens at its tap, so it is always early, onTime or late.
Everything is worked out in the zone in which the answer was given, so that travelling changes no verdict.
*/

// An answer given within minutes of the check-in at the due time is not late.
const GRACE = 15 * MINUTE

function punctuality(at, due, zone) {
  const minute = wholeMinute(toMs(at))
  const deadline = deadlineOf(due, zone)
  if (minute > deadline + GRACE) return 'late'
  const onTimeFrom = due.dueDay ? startOfDay(due.dueDay, zone).toMillis() : deadline - GRACE
  return minute < onTimeFrom ? 'early' : 'onTime'
}

/** Whether an event is the user's answer to "When did you do it?". It is shown as part of the Done before it. */
export const isDoneTimeEdit = ({ kind, changes }) => kind === 'edited' && Boolean(changes.doneAt)

// The time that the user gave for the Done at `events[index]`, with the answer itself or in a later correction.
function doneTimeOf(events, index) {
  let doneAt = events[index].changes?.doneAt?.to ?? null
  for (const event of events.slice(index + 1)) {
    if (event.kind === 'done' || event.kind === 'reopened') break
    if (isDoneTimeEdit(event)) doneAt = event.changes.doneAt.to
  }
  return doneAt
}

function verdictOf({ kind, doneAt, timing, isDueChosen }) {
  if (kind === 'cancelled') return timing
  if (doneAt === ON_TIME) return 'onTime'
  if (timing === 'late') return doneAt ? 'late' : 'marked'
  if (isDueChosen) return timing
  return doneAt ? 'dated' : 'marked'
}

/**
 * Judges the Done or Cancel at `events[index]`, at which time `due` was the deadline.
 *   verdict        see above
 *   zone           the zone in which it was judged
 *   tappedAt       when the user answered
 *   doneAt         when the user said that they did it: an instant, ON_TIME or null
 *   at             the instant that was judged: `doneAt` if that is one, or else `tappedAt`
 *   afterDue       the distance from the deadline to `at`, which is negative if `at` came first
 *   afterFirstDue  the same from the first deadline, if that was moved and had passed, or else null. ON_TIME gives
 *                  no instant to measure to, so then it is the distance between the two deadlines
 *   canSetDoneTime whether the user may say, or correct, when they did it
 */
export function judgeEnding(events, index, due) {
  const { kind, zone, at: tappedAt } = events[index]
  const doneAt = kind === 'done' ? doneTimeOf(events, index) : null
  const at = doneAt && doneAt !== ON_TIME ? doneAt : tappedAt
  const timing = punctuality(at, due, zone)
  const verdict = verdictOf({ kind, doneAt, timing, isDueChosen: !isDueFromReopening(events, index, due) })
  const firstDue = firstDueOf(events, index, due)
  const hadFirstDuePassed =
    deadlineOf(firstDue, zone) < deadlineOf(due, zone) && punctuality(at, firstDue, zone) === 'late'
  return {
    kind,
    verdict,
    zone,
    tappedAt,
    doneAt,
    at,
    afterDue: distanceBetween(due, at, zone),
    afterFirstDue: hadFirstDuePassed ? distanceBetween(firstDue, doneAt === ON_TIME ? due : at, zone) : null,
    canSetDoneTime: verdict === 'marked' || doneAt !== null,
  }
}

/** The judgement on the answer that resolved a one-off commitment. */
export function outcomeOf(commitment) {
  const { state, resolvedAt, dueZone } = commitment
  const events = eventsOfRound(commitment)
  const index = events.findLastIndex(event => event.kind === state)
  if (index >= 0) return judgeEnding(events, index, dueOf(commitment))
  // A damaged history can lack its last entry, which the commitment's own fields then stand in for.
  const ending = { kind: state, at: resolvedAt, zone: dueZone, changes: {} }
  return judgeEnding([...events, ending], events.length, dueOf(commitment))
}
