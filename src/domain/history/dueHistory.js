import { isSameDue } from '../commitment/due'
import { eventsAsOf, isCheckin } from '../commitment/events'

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

/** The last due that the user chose, given the one that held at `events[index]`. Reopen's is none of theirs. */
export function chosenDue(events, index, due) {
  for (let earlier = index; earlier > 0; earlier--) {
    if (events[earlier].kind !== 'reopened' && moveOf(events[earlier], due)) break
    due = dueBefore(events[earlier], due)
  }
  return due
}

export const isDueFromReopening = (events, index, due) => !isSameDue(chosenDue(events, index, due), due)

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
