import { addDays, countRoundsBefore } from 'commitment-reader/repeatDates'
import { HOUR, toIso, toMs, wholeMinute } from '../time'
import { acceptedDoneAt } from './doneTime'
import { isAhead } from './due'
import { logChange, logEvent } from './events'
import { firstCheckinAt } from './lead'
import { firstIndexAhead, isRoundId, patternFrom, patternsBefore, roundIdAt, roundIdBefore } from './patterns'
import { presentRoundId } from './presentRound'
import { roundToReopen } from './roundChoices'
import {
  answerTo,
  atRound,
  fieldsOfEndedSeries,
  nextRoundOf,
  openRoundIdAfter,
  pausesOf,
  roundOf,
} from './rounds'

/*
What the user can do to a round, which is one occurrence of a repeating commitment and has its date as its id.
`event` is the event to log, so far with only its kind, `via` and note, and `context` is { now, settings, newId }.
A function that takes an `action` returns the very same commitment if that action is not allowed.
*/

// The next round can be answered too: shortly before it is due, Done asks whether the user means that one.
function canAnswer(commitment, { round, isCorrection }, kind, zone) {
  if (!round || !isRoundId(commitment, round)) return false
  if (commitment.round && round > commitment.round) return round === nextRoundOf(commitment, zone)?.round
  const answer = answerTo(commitment, round)
  return !answer || (Boolean(isCorrection) && answer.kind !== kind)
}

/** Done or Skip. A Skip with `until` is a pause: it covers every round before that date, up to its `lastRound`. */
export function answerRound(commitment, action, event, context) {
  const { now, settings } = context
  const { round, until } = action
  if (!canAnswer(commitment, action, event.kind, settings.timezone)) return commitment
  const lastRound = event.kind === 'skipped' && until && roundIdBefore(commitment, until)
  // A pause can start with a round that has only just passed, and still covers the present one.
  const isPast = !commitment.round || (round < commitment.round && !(lastRound >= commitment.round))
  const doneAt = event.kind === 'done' && acceptedDoneAt(commitment, action.doneAt, now, settings.timezone)
  const answer = {
    ...event,
    round,
    ...(lastRound > round && { lastRound }),
    changes: doneAt ? { doneAt: { from: null, to: doneAt } } : {},
  }
  const answered = logEvent(commitment, answer, context)
  if (isPast) return answered
  const next = openRoundIdAfter(answered, round)
  if (next) return atRound(answered, next, settings.timezone)
  const atFinalRound = round === commitment.round ? commitment : atRound(commitment, round, settings.timezone)
  return logChange(atFinalRound, fieldsOfEndedSeries(answered, toIso(now)), answer, context)
}

/** Says when a round that is done was done. */
export function setRoundDoneTime(commitment, { round, doneAt: given }, event, context) {
  const zone = context.settings.timezone
  if (!isRoundId(commitment, round)) return commitment
  const { status, answer, doneAt: from } = roundOf(commitment, round, zone)
  const to = status === 'done' && acceptedDoneAt(commitment, given, toMs(answer.at), zone)
  return to && to !== from
    ? logEvent(commitment, { ...event, round, changes: { doneAt: { from, to } } }, context)
    : commitment
}

// Makes a round the present one again, and ends any pause from there on. One whose time has passed asks in an hour.
function resumeAt(commitment, id, fields, event, context) {
  const { now, settings } = context
  const { state, resolvedAt } = commitment
  const resumed = atRound({ ...commitment, ...fields }, id, settings.timezone)
  const checkinAt = toMs(resumed.dueAt) > now ? firstCheckinAt(resumed, now) : wholeMinute(now + HOUR)
  const pause = pausesOf(commitment).findLast(({ to }) => to >= id)
  return logChange(
    { ...resumed, patterns: commitment.patterns, state, resolvedAt, nextCheckinAt: null },
    { ...fields, state: 'active', resolvedAt: null, nextCheckinAt: toIso(checkinAt) },
    { ...event, ...(pause && { lastRound: pause.to }) },
    context,
  )
}

/** Takes back the latest round's answer, or ends a pause. An action that names a `round` reopens no other. */
export function reopenRound(commitment, action, event, context) {
  const target = roundToReopen(commitment, context.now, context.settings.timezone)
  if (!target || (action.round && action.round !== target.id)) return commitment
  return resumeAt(commitment, target.id, { patterns: target.patterns }, event, context)
}

/** Takes a resolved series up again with its next round that is ahead. Null if it has none left. */
export function resumeSeries(commitment, event, context) {
  const { now, settings } = context
  const zone = settings.timezone
  const { round, patterns, resolvedAt } = commitment
  // If it was stopped while the clock ran ahead, the round at which it stopped has not come yet.
  const earlierId = toMs(resolvedAt) > now && presentRoundId(commitment, now, zone)
  if (earlierId && earlierId < round) return resumeAt(commitment, earlierId, {}, event, context)
  if (isAhead(commitment, now, zone)) return resumeAt(commitment, round, {}, event, context)

  // The dates that passed while it was stopped were never rounds, so the pattern starts afresh after them.
  const { count, ...pattern } = patterns.at(-1)
  const wasRoundLeftUnanswered = answerTo(commitment, round)?.kind === 'cancelled'
  const countLeft =
    count && count - countRoundsBefore(pattern, wasRoundLeftUnanswered ? round : addDays(round, 1))
  const index = firstIndexAhead(pattern, round, now, zone)
  const id = countLeft !== 0 && roundIdAt(pattern, index)
  const patternsFromNow = [
    ...patternsBefore(patterns, addDays(round, 1)),
    { ...patternFrom(pattern, index), ...(count && { count: countLeft }) },
  ]
  return id ? resumeAt(commitment, id, { patterns: patternsFromNow }, event, context) : null
}
