import { deadlineOf, dueOf, isSameDue } from '../commitment/due'
import { isOpen } from '../commitment/lifecycle'
import { outcomeOf } from './outcome'
import { toMs, wholeMinute } from '../time'

const instantMark = (kind, ms) => ({ kind, at: wholeMinute(ms), moment: ms })

// A day with no time stands at its last moment.
const dueMark = (kind, due, zone) => ({ kind, at: deadlineOf(due, zone) - (due.dueDay ? 1 : 0), moment: due })

// The last mark, and the tone of the stretch to it from a due that lies before it.
function endOf(commitment, now, zone) {
  const { state, createdAt, resolvedAt } = commitment
  if (isOpen(commitment)) return [instantMark('now', now), 'overdue']
  if (state === 'cancelled') return [instantMark(state, toMs(resolvedAt)), 'unknown']
  const { verdict, at, isDatable } = outcomeOf(commitment, zone)
  const isOnlyMarked = isDatable && (at !== commitment.doneAt || toMs(at) < wholeMinute(toMs(createdAt)))
  if (isOnlyMarked) return [instantMark('marked', toMs(resolvedAt)), 'unknown']
  return [instantMark('done', toMs(at)), verdict === 'late' ? 'overdue' : 'elapsed']
}

/**
 * A commitment's life on one line.
 *   marks      `{ kind, at, moment }` in time order: created, firstDue, due, and now, done, marked or cancelled
 *   stretches  `{ tone, isMoved }` after each mark but the last. `tone` is elapsed, overdue, ahead, or unknown
 *              where nothing says that it was late; `isMoved` spans the two due times
 */
export function trackOf(commitment, firstDue, now, zone) {
  const [endMark, toneAfterDue] = endOf(commitment, now, zone)
  const deadline = dueMark('due', dueOf(commitment), zone)
  const later = [
    ...(isSameDue(firstDue, commitment) ? [] : [dueMark('firstDue', firstDue, zone)]),
    deadline,
    endMark,
  ]
  // Created stays first even if the phone's clock was set back since.
  const marks = [instantMark('created', toMs(commitment.createdAt)), ...later.sort((a, b) => a.at - b.at)]

  const [due, end] = [marks.indexOf(deadline), marks.indexOf(endMark)]
  const first = marks.findIndex(mark => mark.kind === 'firstDue')
  const stretches = marks.slice(1).map((mark, index) => ({
    tone: index >= end ? 'ahead' : index >= due && endMark.at > deadline.at ? toneAfterDue : 'elapsed',
    isMoved: first > 0 && index >= Math.min(first, due) && index < Math.max(first, due),
  }))
  return { marks, stretches }
}
