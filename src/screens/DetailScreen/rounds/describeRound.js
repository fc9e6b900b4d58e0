import { dateOf } from '../../../domain/commitment/due'
import i18n from '../../../i18n'
import { dotted } from '../../../i18n/phrases'
import { describeMoves } from '../overview/describeCommitment'
import { describeFirstDeadline, describeVerdict } from '../overview/describeOutcome'

/*
The words of a round, `{ look, title, detail }`, for the strip, the timeline, the round's sheet and the shared text.
A round is always named by its original date, which is the same in every zone and after any Reschedule.
*/

const { t } = i18n

const STATUSES = {
  skipped: { look: 'skipped', text: 'rounds.status.skipped' },
  stopped: { look: 'stopped', text: 'rounds.status.stopped' },
  notYet: { look: 'not_yet', text: 'rounds.status.notYet' },
  noAnswer: { look: 'noAnswer', text: 'rounds.status.noAnswer' },
  open: { look: 'open', text: 'rounds.status.open' },
  needsYou: { look: 'needsYou', text: 'state.needs_checkin' },
}

export const dateOfRound = id => ({ dueDay: id })

/** `round` is what `roundWithOutcome` gives. */
export function describeRound({ id, status, outcome, moves, ...due }, format) {
  const title = format.exactDay(dateOfRound(id))
  const moved = describeMoves(moves)
  if (status === 'done') {
    const detail = dotted(describeVerdict(outcome, format), describeFirstDeadline(outcome) ?? moved)
    return { look: 'done', title, detail }
  }
  const { look, text } = STATUSES[status]
  // Active names an unanswered round by its due, which a move or a distant zone puts on another date than its title.
  const isUnanswered = status === 'noAnswer' || status === 'notYet'
  const isOnOtherDate = isUnanswered && dateOf(due, format.zone) !== id
  const wasDue = isOnOtherDate && t(moved ? 'rounds.wasDue' : 'rounds.dueHere', { when: format.exact(due) })
  return { look, title, detail: dotted(t(text, { when: format.when(due) }), wasDue, moved) }
}

/** `stretch` is a pause, or several rounds in a row that had no answer. */
function describeStretch({ status, oldestId, newestId, count }, format) {
  const [from, to] = [oldestId, newestId].map(id => format.date(dateOfRound(id)))
  const isPause = status === 'skipped'
  return {
    look: isPause ? 'paused' : 'noAnswer',
    title: t('rounds.range', { from, to }),
    detail: t(isPause ? 'rounds.paused' : 'rounds.unanswered', { count }),
  }
}

export const describeLine = (line, format) =>
  line.stretch ? describeStretch(line.stretch, format) : describeRound(line.round, format)
