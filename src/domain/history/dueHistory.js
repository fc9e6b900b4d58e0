import { isSameDue } from '../commitment/due'
import { isCheckin } from '../commitment/events'

/*
How a deadline changed over time. An event stores only the fields that it changed, so an earlier deadline is found
by starting from a known one and undoing the events one by one. `events` are those of a one-off commitment or of one
round, oldest first.
*/

/** The deadline before an event, given the deadline after it. */
export function dueBefore(event, dueAfter) {
  const { dueAt, dueDay } = (event.kind !== 'created' && event.changes) || {}
  return { dueAt: dueAt ? dueAt.from : dueAfter.dueAt, dueDay: dueDay ? dueDay.from : dueAfter.dueDay }
}

/** `{ from, to }` if the event moved the deadline, or else null. A change of seconds alone is no move. */
export function moveOf(event, dueAfter) {
  if (!(event.changes?.dueAt || event.changes?.dueDay)) return null
  const from = dueBefore(event, dueAfter)
  return isSameDue(from, dueAfter) ? null : { from, to: dueAfter }
}

// Moving a repeat to local time keeps the promise, such as "every day at 8", so it counts as no move of the deadline.
function isMoveToLocalTime({ changes }) {
  const [from, to] = [changes?.patterns?.from?.at(-1), changes?.patterns?.to?.at(-1)]
  return Boolean(from?.time) && from.time === to?.time && from.zone !== to.zone
}

/** The deadline as it was first set, given the one that held after `events[index]`. */
export const firstDueOf = (events, index, due) => summarise(events.slice(0, index + 1), due).firstDue

/**
 * The last deadline that the user picked, given the one that held after `events[index]`. Reopen replaces a deadline
 * that has passed without asking, so its changes are undone.
 */
export function chosenDue(events, index, due) {
  for (let earlier = index; earlier >= 0; earlier--) {
    if (events[earlier].kind !== 'reopened' && moveOf(events[earlier], due)) break
    due = dueBefore(events[earlier], due)
  }
  return due
}

export const isDueFromReopening = (events, index, due) => !isSameDue(chosenDue(events, index, due), due)

/** The first deadline and a few counts, given the deadline after the last of the events. */
export function summarise(events, due) {
  const summary = { firstDue: due, moves: 0, checkins: 0, wasReopened: false }
  for (const event of [...events].reverse()) {
    if (isMoveToLocalTime(event)) continue
    if (isCheckin(event)) summary.checkins++
    if (moveOf(event, summary.firstDue)) summary.moves++
    if (event.kind === 'reopened') summary.wasReopened = true
    summary.firstDue = dueBefore(event, summary.firstDue)
  }
  return summary
}
