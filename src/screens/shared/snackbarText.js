import { isOpen, isRepeating } from '../../domain/commitment/state'
import { roundOf } from '../../domain/commitment/rounds'
import { nextAlert } from '../../domain/schedule/nextAlert'
import i18n from '../../i18n'

const { t } = i18n

const MESSAGES = {
  created: 'snackbar.created',
  done: 'snackbar.done',
  cancelled: 'snackbar.cancelled',
  rescheduled: 'snackbar.rescheduled',
  edited: 'snackbar.edited',
  reopened: 'snackbar.reopened',
  noteSaved: 'snackbar.noteSaved',
  noteRemoved: 'snackbar.noteRemoved',
  copied: 'snackbar.copied',
  shareFailed: 'snackbar.shareFailed',
  openFailed: 'snackbar.openFailed',
  answerNotTaken: 'snackbar.answerNotTaken',
  roundPassed: 'snackbar.roundPassed',
  browserSettings: 'snackbar.browserSettings',
  undone: 'snackbar.undone',
}

const MESSAGES_WHEN_REPEATING = { cancelled: 'snackbar.stopped', rescheduled: 'snackbar.roundMoved' }

function notYetText(commitment, scheduleContext, format) {
  const { kind, about, at } = nextAlert(commitment, scheduleContext)
  if (about === 'nextRound') return t('askLater.nextRoundAsks', { when: format.when(at) })
  return t(kind === 'reminder' ? 'snackbar.reminding' : 'snackbar.not_yet', { next: format.when(at) })
}

function roundAnswerText(commitment, { kind, round, lastRound }, format) {
  const dueOfRound = id => roundOf(commitment, id, format.zone)
  const answered = lastRound
    ? t('snackbar.roundsSkipped', {
        from: format.date(dueOfRound(round)),
        to: format.date(dueOfRound(lastRound)),
      })
    : t(kind === 'done' ? 'snackbar.roundDone' : 'snackbar.roundSkipped', {
        day: format.day(dueOfRound(round)),
      })
  // A commitment that no longer repeats still has past rounds that can be answered.
  if (!isRepeating(commitment)) return answered
  const next = isOpen(commitment)
    ? t('otherRounds.next', { when: format.when(commitment) })
    : t('otherRounds.noneLeft')
  return `${answered}. ${next}`
}

/** The words for the snackbar's state. An answer to a repeating commitment names its round and the next one. */
export function snackbarText({ kind, event, commitment }, scheduleContext, format) {
  if (!commitment) return t(MESSAGES[kind])
  if (kind === 'not_yet') return notYetText(commitment, scheduleContext, format)
  if (kind === 'skipped' || (kind === 'done' && event.round))
    return roundAnswerText(commitment, event, format)
  if (kind === 'reopened' && event.lastRound)
    return t('snackbar.pauseEnded', { due: format.when(commitment) })
  const message = (isRepeating(commitment) && MESSAGES_WHEN_REPEATING[kind]) || MESSAGES[kind]
  return t(message, { due: format.when(commitment) })
}
