import { acceptedDoneAt } from '../../domain/commitment/doneTime'
import { refusalOf } from '../../domain/commitment/lifecycle'
import { notYetTime } from '../../domain/commitment/notYet'
import { roundsThatDoneMayMean } from '../../domain/commitment/roundChoices'
import { takeoverTime } from '../../domain/commitment/rounds'
import { isRepeating } from '../../domain/commitment/state'
import i18n from '../../i18n'

const { t } = i18n

function describeDone(commitment, action, { format }) {
  const { now, zone } = format
  const doneAt = acceptedDoneAt(commitment, action.doneAt, now, zone)
  const roundNote = roundsThatDoneMayMean(commitment, now, zone)
    ? t('reply.asksWhichRound')
    : isRepeating(commitment) && t('reply.answersRound', { when: format.moment(commitment) })
  return {
    meaning: doneAt ? t('reply.meaning.doneAt', { when: format.moment(doneAt) }) : t('reply.meaning.done'),
    notes: [roundNote],
  }
}

function describeNotYet(commitment, { askAt }, { format, scheduleContext, freeNotYets }) {
  const at = notYetTime(commitment, askAt, scheduleContext)
  if (at === null) {
    const when = format.when(takeoverTime(commitment, format.zone))
    const note = askAt ? t('reply.afterNextRound') : t('askLater.nextRoundAsks', { when })
    return { meaning: t('reply.meaning.notYet'), notes: [note] }
  }
  return {
    meaning: askAt ? t('reply.meaning.askAt', { when: format.soon(at) }) : t('reply.meaning.notYet'),
    notes: [
      askAt && t('askLater.deadlineStays', { when: format.moment(commitment) }),
      freeNotYets === 0 && t('askLater.noneLeft'),
    ],
  }
}

function describeReschedule(commitment, action, { format, scheduleContext }) {
  if (!action.dueAt) return { meaning: t('reply.meaning.reschedule'), notes: [] }
  const isTooLate = refusalOf(commitment, action, scheduleContext) === 'afterNextRound'
  return {
    meaning: t('reply.meaning.rescheduleTo', { when: format.soon(action) }),
    notes: [
      isTooLate ? t('reply.afterNextRound') : t('reply.oldDeadline', { when: format.moment(commitment) }),
      !isTooLate && isRepeating(commitment) && t('reschedule.thisRoundOnly'),
    ],
  }
}

// "Skip this week" is read as a cancel too, so a repeating commitment must not be said to be cancelled.
const describeCancel = commitment =>
  isRepeating(commitment)
    ? { meaning: t('reply.meaning.skipOrStop'), notes: [t('reply.asksSkipOrStop')] }
    : { meaning: t('reply.meaning.cancel'), notes: [] }

const DESCRIBERS = {
  done: describeDone,
  not_yet: describeNotYet,
  reschedule: describeReschedule,
  cancel: describeCancel,
}

/**
 * What the user sees of a reply before Apply: the `question`, and `notes` on what Apply would do besides.
 * `view` is `{ format, scheduleContext, freeNotYets }`.
 */
export function describeReading(commitment, action, view) {
  const { meaning, notes } = DESCRIBERS[action.type](commitment, { ...action, round: commitment.round }, view)
  return { question: t('reply.understood', { meaning }), notes: notes.filter(Boolean) }
}
