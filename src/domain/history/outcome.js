import { deadlineOf, dueOf } from '../commitment/due'
import { isDueFromReopening } from './dueHistory'
import { ON_TIME } from '../commitment/lifecycle'
import { MINUTE, startOfDay, toMs, wholeMinute } from '../time'

/*
What can truly be said of an ending. The tap is not the deed, so a verdict is one of:
  early, onTime   it was done by then, at the latest
  marked          the tap came too late to tell when it was done
  late            the user gave a time after the deadline
  dated           the user gave a time, and there is no due of their own to hold it against
A cancellation is its own tap, so it is early, onTime or late as that was.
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

/** The verdict on the Done or Cancel at `events[index]`, when `due` held, from the tap alone. */
export function verdictOnTap(events, index, due, zone) {
  const { kind, at } = events[index]
  const timing = punctuality(at, due, zone)
  if (kind === 'cancelled') return timing
  // Reopen moves only a due that has passed, so nothing is early by the new one.
  return timing === 'late' || isDueFromReopening(events, index, due) ? 'marked' : timing
}

/**
 * A resolved commitment's `{ verdict, at, isDatable }`. `at` is the instant that the verdict is about, and
 * `isDatable` tells whether the user may say when they did it.
 */
export function outcomeOf(commitment, zone) {
  const { events, state, resolvedAt, doneAt } = commitment
  const due = dueOf(commitment)
  const index = events.findLastIndex(event => event.kind === state)
  const tapped = index < 0 ? 'marked' : verdictOnTap(events, index, due, zone)
  if (!doneAt) return { verdict: tapped, at: resolvedAt, isDatable: tapped === 'marked' }
  if (doneAt === ON_TIME) return { verdict: 'onTime', at: resolvedAt, isDatable: true }
  const timing = punctuality(doneAt, due, zone)
  const isUnjudged = timing !== 'late' && isDueFromReopening(events, index, due)
  return { verdict: isUnjudged ? 'dated' : timing, at: doneAt, isDatable: true }
}
