import { isSameDue } from './due'
import { eventsAsOf, isCheckin } from './events'

const dueOnSide = side => (event, other) => ({
  dueAt: event.changes?.dueAt ? event.changes.dueAt[side] : other.dueAt,
  dueDay: event.changes?.dueDay ? event.changes.dueDay[side] : other.dueDay,
})

/** The due on one side of an event, given the one on its other side. */
export const dueBefore = dueOnSide('from')
export const dueAfter = dueOnSide('to')

/** `{ from, to }` if an event that left this due moved it, or null. A change that cannot be seen is no move. */
export function moveOf(event, to) {
  if (event.kind === 'created' || !(event.changes?.dueAt || event.changes?.dueDay)) return null
  const from = dueBefore(event, to)
  return isSameDue(from, to) ? null : { from, to }
}

/** Whether the due that held at `events[index]` was set by Reopen, and so is none that the user chose. */
export function isDueFromReopening(events, index, due) {
  for (let earlier = index; earlier > 0; earlier--) {
    if (moveOf(events[earlier], due)) return events[earlier].kind === 'reopened'
    due = dueBefore(events[earlier], due)
  }
  return false
}

/** What the events add up to. */
export function summarise(commitment, now) {
  const [created, ...later] = eventsAsOf(commitment, now)
  let due = dueAfter(created, { dueDay: null })
  const summary = { firstDue: due, moves: 0, checkins: 0, wasReopened: false }
  for (const event of later) {
    due = dueAfter(event, due)
    if (isCheckin(event)) summary.checkins++
    if (moveOf(event, due)) summary.moves++
    if (event.kind === 'reopened') summary.wasReopened = true
  }
  return summary
}
