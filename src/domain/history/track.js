import { deadlineOf, dueOf, isSameDue } from '../commitment/due'
import { isOpen } from '../commitment/state'
import { toMs, wholeMinute } from '../time'
import { outcomeOf } from './outcome'

const instantMark = (kind, ms) => ({ kind, at: wholeMinute(ms), moment: ms })

// A day with no time is placed at its last moment, so that an answer during the day lies before it.
const dueMark = (kind, due, zone) => ({ kind, at: deadlineOf(due, zone) - (due.dueDay ? 1 : 0), moment: due })

// The mark of now or of the outcome, and the tone of the line to it from a deadline that lies before it.
function endOf(commitment, now, phoneZone) {
  if (isOpen(commitment)) return { mark: instantMark('now', now), tone: 'overdue', zone: phoneZone }
  const { kind, verdict, at, doneAt, tappedAt, canSetDoneTime, zone } = outcomeOf(commitment)
  if (kind === 'cancelled') return { mark: instantMark(kind, toMs(tappedAt)), tone: 'unknown', zone }
  // A time of doing that lies before the creation has no place on a line that starts there.
  const isTimeKnown =
    !canSetDoneTime || (at === doneAt && toMs(at) >= wholeMinute(toMs(commitment.createdAt)))
  if (!isTimeKnown) return { mark: instantMark('marked', toMs(tappedAt)), tone: 'unknown', zone }
  return { mark: instantMark('done', toMs(at)), tone: verdict === 'late' ? 'overdue' : 'elapsed', zone }
}

/**
 * A one-off commitment's life on one line.
 *   marks      `{ kind, at, moment }` in time order: created, firstDue, due, and now, done, marked or cancelled
 *   stretches  `{ tone, isMoved }` between each two marks. `tone` is elapsed, overdue, ahead, or unknown where
 *              nothing says that it was late. `isMoved` is true between the first and the present deadline
 *   zone       the zone whose dates the marks should show. A day with no time is judged in the zone of the answer,
 *              and the phone's dates could contradict that verdict
 */
export function trackOf(commitment, firstDue, now, phoneZone) {
  const end = endOf(commitment, now, phoneZone)
  const deadline = dueMark('due', dueOf(commitment), end.zone)
  const laterMarks = [
    ...(isSameDue(firstDue, commitment) ? [] : [dueMark('firstDue', firstDue, end.zone)]),
    deadline,
    end.mark,
  ]
  // Created stays first even if the phone's clock was set back since.
  const marks = [
    instantMark('created', toMs(commitment.createdAt)),
    ...laterMarks.sort((a, b) => a.at - b.at),
  ]

  const dueIndex = marks.indexOf(deadline)
  const endIndex = marks.indexOf(end.mark)
  const firstDueIndex = marks.findIndex(mark => mark.kind === 'firstDue')
  const stretches = marks.slice(1).map((mark, index) => ({
    tone: index >= endIndex ? 'ahead' : index >= dueIndex && end.mark.at > deadline.at ? end.tone : 'elapsed',
    isMoved:
      firstDueIndex > 0 &&
      index >= Math.min(firstDueIndex, dueIndex) &&
      index < Math.max(firstDueIndex, dueIndex),
  }))
  return { marks, stretches, zone: commitment.dueDay || firstDue.dueDay ? end.zone : phoneZone }
}
