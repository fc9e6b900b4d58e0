import { addDays } from 'commitment-reader/repeatDates'
import { HOUR, toIso, toMs } from '../time'
import { acceptedDoneAt } from './doneTime'
import { dueAtTime, dueOf, dueOnDay, dueProblem, isAhead, isSameDue } from './due'
import { edit, formProblem, moveToLocalTime } from './editing'
import { logChange } from './events'
import { fieldsForDue, leadFor } from './lead'
import { askAtProblem, fieldsAfterNotYet } from './notYet'
import { patternsBefore } from './patterns'
import { reachesNextRound } from './quickOptions'
import { answerRound, reopenRound, resumeSeries, setRoundDoneTime } from './roundAnswers'
import { fieldsOfEndedSeries } from './rounds'
import { isOpen, isRepeating } from './state'

/*
What the user can do to a commitment. Each function takes the commitment, the user's action, the start of the event
to log, and the context { now, settings, newId }. It returns the next commitment with that event in its log, or the
very same object if nothing changes.
*/

const fieldsOfResolved = (state, now) => ({ state, resolvedAt: toIso(now), nextCheckinAt: null })

function markDone(commitment, action, event, context) {
  if (action.round || isRepeating(commitment)) return answerRound(commitment, action, event, context)
  const { now, settings } = context
  const doneAt = acceptedDoneAt(commitment, action.doneAt, now, settings.timezone)
  return logChange(commitment, { ...fieldsOfResolved('done', now), doneAt }, event, context)
}

function cancel(commitment, action, event, context) {
  const fields = isRepeating(commitment)
    ? fieldsOfEndedSeries(commitment, toIso(context.now))
    : fieldsOfResolved('cancelled', context.now)
  return logChange(commitment, fields, event, context)
}

const notYet = (commitment, { askAt }, event, context) =>
  logChange(commitment, fieldsAfterNotYet(commitment, askAt, context), event, context)

function reschedule(commitment, action, event, context) {
  if (isSameDue(action, commitment)) return commitment
  // The lead of a repeating commitment belongs to all its rounds, so moving one leaves it alone.
  const leadMin = isRepeating(commitment) ? commitment.leadMin : leadFor(action, commitment.leadMin)
  return logChange(commitment, { ...fieldsForDue(dueOf(action), leadMin, context), leadMin }, event, context)
}

function reopen(commitment, action, event, context) {
  const { now, settings } = context
  const { round, patterns, leadMin, dueDay, dueZone } = commitment
  const resumed = isRepeating(commitment) && resumeSeries(commitment, event, context)
  if (resumed) return resumed
  const ownDue = dueDay ? dueOnDay(dueDay, now, settings.timezone) : { ...dueOf(commitment), dueZone }
  const due = isAhead(commitment, now, settings.timezone) ? ownDue : dueAtTime(now + HOUR)
  const asOneOff = isRepeating(commitment) && {
    patterns: patternsBefore(patterns, addDays(round, 1)),
    round: null,
  }
  const fields = { ...fieldsForDue(due, leadMin, context), resolvedAt: null, doneAt: null, ...asOneOff }
  return logChange(commitment, fields, event, context)
}

function setDoneTime(commitment, action, event, context) {
  if (action.round) return setRoundDoneTime(commitment, action, event, context)
  if (commitment.state !== 'done' || isRepeating(commitment)) return commitment
  const doneAt = acceptedDoneAt(
    commitment,
    action.doneAt,
    toMs(commitment.resolvedAt),
    context.settings.timezone,
  )
  return doneAt ? logChange(commitment, { doneAt }, event, context) : commitment
}

// An old screen or notification names a round that has since passed, and must not change the present one.
const namesPresentRound = (commitment, { round = null }) => isOpen(commitment) && round === commitment.round

const ACTIONS = {
  done: { kind: 'done', isAllowed: isOpen, apply: markDone },
  skip: { kind: 'skipped', isAllowed: isOpen, apply: answerRound },
  cancel: { kind: 'cancelled', isAllowed: isOpen, apply: cancel },
  not_yet: { kind: 'not_yet', isAllowed: namesPresentRound, apply: notYet },
  reschedule: { kind: 'rescheduled', isAllowed: namesPresentRound, apply: reschedule },
  edit: { kind: 'edited', isAllowed: isOpen, apply: edit, via: 'edit' },
  move_to_local_time: { kind: 'edited', isAllowed: isOpen, apply: moveToLocalTime, via: 'edit' },
  reopen: { kind: 'reopened', isAllowed: commitment => !isOpen(commitment), apply: reopen },
  reopen_round: { kind: 'reopened', isAllowed: isOpen, apply: reopenRound },
  set_done_time: { kind: 'edited', isAllowed: () => true, apply: setDoneTime, via: 'edit' },
}

function rescheduleProblem(commitment, due, { now, settings: { timezone } }) {
  return (
    dueProblem(due, now, timezone) ?? (reachesNextRound(commitment, due, timezone) ? 'afterNextRound' : null)
  )
}

/**
 * What is wrong with the time or the repeat that an action would set, or null: what `dueProblem` or `repeatProblem`
 * finds, or 'afterNextRound'. For a new commitment, `commitment` is null and the action's type is 'add'.
 */
export function refusalOf(commitment, action, context) {
  const { type, askAt } = action
  if (type === 'add') return formProblem(action, null, context)
  if (!ACTIONS[type].isAllowed(commitment, action)) return null
  if (type === 'edit') return formProblem(action, commitment, context)
  if (type === 'reschedule') return rescheduleProblem(commitment, action, context)
  return type === 'not_yet' && askAt ? askAtProblem(commitment, askAt, context) : null
}

/**
 * Applies what the user did. An action is `{ type, via?, note? }`, where a reply's words are the `note`, with the
 * fields of its type. An answer to a repeating commitment also names its `round`.
 *   done             doneAt?, isCorrection? (replaces a past round's Skip)
 *   skip             until? (the date from which it asks again), isCorrection? (replaces a past round's Done)
 *   not_yet          askAt?
 *   reschedule       dueAt, dueDay
 *   edit             title, forWhom, dueAt, dueDay, leadMin, repeat?
 *   set_done_time    doneAt
 *   cancel, reopen, reopen_round, move_to_local_time
 */
export function advance(commitment, action, context) {
  const { kind, isAllowed, apply, via = 'button' } = ACTIONS[action.type]
  if (!isAllowed(commitment, action) || refusalOf(commitment, action, context)) return commitment
  return apply(commitment, action, { kind, via: action.via ?? via, note: action.note ?? null }, context)
}
