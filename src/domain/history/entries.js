import { isAnswer, isCheckin } from '../commitment/events'
import { toMs } from '../time'
import { dueBefore, moveOf } from './dueHistory'
import { isDoneTimeEdit, judgeEnding } from './outcome'

/*
The timeline's rows for the events of a one-off commitment or of one round.

  { type: 'event', key, at, event, due, move, outcome, isInRun }   `due` is the deadline after the event
  { type: 'run', key, at, since, count, isAnswered, isUnfolded }   check-ins that came one after another
*/

const SHOWN_EDITS = ['title', 'forWhom', 'leadMin', 'patterns']

function eventRow(events, index, due) {
  const event = events[index]
  const isEnding = event.kind === 'done' || event.kind === 'cancelled'
  return {
    type: 'event',
    key: event.id,
    at: toMs(event.at),
    // The time itself is shown on the Done entry, which leaves nothing of this one but its note.
    event: isDoneTimeEdit(event) && event.note ? { ...event, kind: 'note' } : event,
    due,
    move: moveOf(event, due),
    outcome: isEnding ? judgeEnding(events, index, due) : null,
  }
}

// Besides the answer to "When did you do it?", release 1.0.0 logged edits that changed only a due time's seconds.
const hasNothingToShow = ({ event, move }) =>
  event.kind === 'edited' && !move && !event.note && !SHOWN_EDITS.some(field => event.changes[field])

/**
 * Yields the rows for `events`, newest first. `lastDueOf(round)` gives a round's deadline after the last of them.
 * Events keep their logged order, whatever their times say. `isUnfolded` tells by its key whether a run shows each of
 * its check-ins.
 */
export function* entryRows(events, lastDueOf, isUnfolded) {
  const newestAnswer = events.findLastIndex(isAnswer)
  const duesByRound = new Map()
  for (let newest = events.length - 1; newest >= 0; newest--) {
    const { round } = events[newest]
    const due = duesByRound.get(round) ?? lastDueOf(round)
    let oldest = newest
    const joinsRun = event => isCheckin(event) && event.round === round
    while (oldest > 0 && isCheckin(events[newest]) && joinsRun(events[oldest - 1])) oldest--
    if (oldest === newest) {
      const row = eventRow(events, newest, due)
      if (!hasNothingToShow(row)) yield row
      duesByRound.set(round, dueBefore(events[newest], due))
      continue
    }
    const key = `run-${events[oldest].id}`
    const run = { count: newest - oldest + 1, isAnswered: newestAnswer > newest, isUnfolded: isUnfolded(key) }
    yield { type: 'run', key, at: toMs(events[newest].at), since: toMs(events[oldest].at), ...run }
    if (run.isUnfolded)
      for (let index = newest; index >= oldest; index--)
        yield { ...eventRow(events, index, due), isInRun: true }
    newest = oldest
  }
}
