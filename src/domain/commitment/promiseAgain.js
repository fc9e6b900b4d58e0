import { localOf } from '../distance'
import { dueAtTime, dueOf, dueOnDay, isAhead } from './due'
import { chosenDue } from '../history/dueHistory'
import { DAY } from '../time'

// The same weekday and time of day, in the first later week in which that is still ahead.
function weeksOn(due, now, zone) {
  const local = localOf(due, zone)
  for (let weeks = Math.max(1, Math.floor((now - local.toMillis()) / (7 * DAY))); ; weeks++) {
    const then = local.plus({ weeks })
    const next = due.dueDay ? dueOnDay(then.toISODate(), now, zone) : dueAtTime(then.toMillis())
    if (isAhead(next, now, zone)) return next
  }
}

/** The fields of a new commitment that repeats this one. */
export function promisedAgain(commitment, now, zone) {
  const { rawText, title, forWhom, leadMin, events } = commitment
  const due = chosenDue(events, events.length - 1, dueOf(commitment))
  return { rawText, source: 'manual', title, forWhom, ...weeksOn(due, now, zone), leadMin }
}
