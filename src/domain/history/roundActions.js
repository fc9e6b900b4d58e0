import { advance } from '../commitment/lifecycle'
import { isRoundId } from '../commitment/patterns'
import { reopenableRound } from '../commitment/roundChoices'
import { inZone } from '../time'
import { roundWithOutcome } from './roundLines'

const DATE = /^\d{4}-\d\d-\d\d$/

/**
 * A round with what the user can do to it: `{ round, choices }`, or null if `id` names no round. A choice is
 * `{ name, action }`, and its name is 'done', 'skip', 'reopen' or 'endPause'.
 */
export function choicesForRound(commitment, id, { now, settings }) {
  const zone = settings.timezone
  if (!DATE.test(id) || !inZone(Date.parse(id), zone).isValid || !isRoundId(commitment, id)) return null
  const round = roundWithOutcome(commitment, id, zone)
  const isPaused = Boolean(round.answer?.lastRound)
  const reopenable = reopenableRound(commitment, now, zone)
  const choices = [
    reopenable?.answer === round.answer && {
      name: isPaused ? 'endPause' : 'reopen',
      action: { type: 'reopen_round', round: reopenable.id },
    },
    { name: 'done', action: { type: 'done', round: id, isCorrection: true } },
    { name: 'skip', action: { type: 'skip', round: id, isCorrection: true } },
  ]
  // Trying each action asks the very rules that will apply it, so no button is offered that would do nothing.
  const hasEffect = ({ action }) =>
    advance(commitment, action, { now, settings, newId: () => 'trial' }) !== commitment
  return { round, choices: choices.filter(Boolean).filter(hasEffect) }
}
