import { isSameDue } from './due'
import { eventsAsOf, isCheckin } from './events'
import { MINUTE, toMs } from './time'

// An answer given within minutes of the check-in at the due time is not late.
export const GRACE = 15 * MINUTE

/** How an instant stands to a due time: 'early', 'onTime' or 'late'. */
export function punctuality(at, dueAt) {
  const lateBy = toMs(at) - toMs(dueAt)
  if (Math.abs(lateBy) <= GRACE) return 'onTime'
  return lateBy > 0 ? 'late' : 'early'
}

const dueOnSide = side => (event, other) => ({
  dueAt: event.changes?.dueAt ? event.changes.dueAt[side] : other.dueAt,
  dueDay: event.changes?.dueDay ? event.changes.dueDay[side] : other.dueDay,
})

/** The due on one side of an event, given the one on its other side. */
export const dueBefore = dueOnSide('from')
export const dueAfter = dueOnSide('to')

/** What the events add up to. */
export function summarise(commitment, now) {
  const [created, ...later] = eventsAsOf(commitment, now)
  let due = dueAfter(created, { dueDay: null })
  const summary = { firstDue: due, moves: 0, checkins: 0 }
  for (const event of later) {
    if (isCheckin(event)) summary.checkins++
    const next = dueAfter(event, due)
    if ((next.dueAt !== due.dueAt || next.dueDay !== due.dueDay) && !isSameDue(next, due)) summary.moves++
    due = next
  }
  return summary
}
