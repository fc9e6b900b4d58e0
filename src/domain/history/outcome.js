import { deadlineOf, dueOf } from '../commitment/due'
import { eventsOfRound } from '../commitment/events'
import { ON_TIME } from '../commitment/state'
import { distanceBetween } from '../distance'
import { MINUTE, startOfDay, toMs, wholeMinute } from '../time'
import { firstDueOf, isDueFromReopening } from './dueHistory'

/*
Whether a commitment or a round was done, or cancelled, by its deadline.

Two times can be known. The tap is when the user pressed Done. The done time (`doneAt`) is when they say that they
did the thing, in a reply or under "When did you do it?". People often tap long after doing it, so a tap can show
that it was early or on time, but only a done time can show that it was late. A verdict is one of:

  early        the done time, or else the tap, came before the deadline
  onTime       it came at the deadline, or the user chose "On time", which is stored as the done time ON_TIME
  late         the done time came after the deadline
  onlyMarked   there is no done time, and the tap proves nothing: it came after the deadline, or that deadline was
               one that Reopen had set. The app says "Marked done"
  notJudged    the done time came by a deadline that Reopen had set. The user never promised that one, so the app
               only says when it was done

A cancellation happens at its tap, so it is always early, onTime or late.
Everything is worked out in the zone in which the user tapped, so that travelling changes no verdict.
*/

// The check-in comes at the due time, so a tap in the minutes after it still counts as on time.
const GRACE = 15 * MINUTE

function punctuality(at, due, zone) {
  const minute = wholeMinute(toMs(at))
  const deadline = deadlineOf(due, zone)
  if (minute > deadline + GRACE) return 'late'
  const onTimeFrom = due.dueDay ? startOfDay(due.dueDay, zone).toMillis() : deadline - GRACE
  return minute < onTimeFrom ? 'early' : 'onTime'
}

/** Whether an event sets the done time of an earlier Done. The timeline shows it as part of that Done. */
export const isDoneTimeEdit = ({ kind, changes }) => kind === 'edited' && Boolean(changes.doneAt)

// The latest done time for the Done at `events[index]`, whether it came with that event or was set afterwards.
function doneTimeOf(events, index) {
  let doneAt = events[index].changes?.doneAt?.to ?? null
  for (const event of events.slice(index + 1)) {
    if (event.kind === 'done' || event.kind === 'reopened') break
    if (isDoneTimeEdit(event)) doneAt = event.changes.doneAt.to
  }
  return doneAt
}

function verdictOf({ kind, doneAt, timing, wasDueSetByReopen }) {
  if (kind === 'cancelled') return timing
  if (doneAt === ON_TIME) return 'onTime'
  if (timing === 'late') return doneAt ? 'late' : 'onlyMarked'
  if (!wasDueSetByReopen) return timing
  return doneAt ? 'notJudged' : 'onlyMarked'
}

/**
 * Judges the Done or Cancel at `events[index]`, at which time `due` was the deadline.
 *   verdict        see above
 *   zone           the zone in which it was judged
 *   tappedAt       when the user pressed Done or Cancel
 *   doneAt         the done time: an instant, ON_TIME or null
 *   at             the instant that was judged: `doneAt` if that is one, or else `tappedAt`
 *   afterDue       the distance from the deadline to `at`, which is negative if `at` came first
 *   afterFirstDue  the same from the first deadline, if that was moved and had passed, or else null. ON_TIME gives
 *                  no instant to measure to, so then it is the distance between the two deadlines
 *   canSetDoneTime whether the user may give or correct the done time
 */
export function judgeEnding(events, index, due) {
  const { kind, zone, at: tappedAt } = events[index]
  const doneAt = kind === 'done' ? doneTimeOf(events, index) : null
  const at = doneAt && doneAt !== ON_TIME ? doneAt : tappedAt
  const timing = punctuality(at, due, zone)
  const verdict = verdictOf({
    kind,
    doneAt,
    timing,
    wasDueSetByReopen: isDueFromReopening(events, index, due),
  })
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
    canSetDoneTime: verdict === 'onlyMarked' || doneAt !== null,
  }
}

/** What `judgeEnding` gives for the Done or Cancel that resolved a one-off commitment. */
export function outcomeOf(commitment) {
  const { state, resolvedAt, dueZone } = commitment
  const events = eventsOfRound(commitment)
  const index = events.findLastIndex(event => event.kind === state)
  if (index >= 0) return judgeEnding(events, index, dueOf(commitment))
  // A damaged history can lack its last entry, which the commitment's own fields then stand in for.
  const ending = { kind: state, at: resolvedAt, zone: dueZone, changes: {} }
  return judgeEnding([...events, ending], events.length, dueOf(commitment))
}
