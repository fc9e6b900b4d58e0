import { addDays, countRoundsBefore } from 'commitment-reader/repeatDates'
import { oneLine, shorten } from 'commitment-reader/wording'
import { toIso, toMs } from '../time'
import { dueOf, dueProblem, isSameDue } from './due'
import { lastAnswerOf, logChange } from './events'
import { fieldsForDue, firstCheckinAt, leadFor } from './lead'
import { dueByPattern, patternFrom, patternOf, patternsBefore, roundIdAt } from './patterns'
import { isInOtherZone, isSameRepeat, repeatOf } from './repeat'
import { isRoundMoved } from './rounds'
import { planRounds, repeatProblem } from './planRounds'
import { isRepeating, needsYou } from './state'
import { isBlank, MAX_LENGTH } from './text'

// What a form does: Capture and Confirm make a commitment, and Edit changes one.

const tidyWords = ({ title, forWhom }) => ({
  title: shorten(title, MAX_LENGTH.title),
  forWhom: isBlank(forWhom ?? '') ? null : oneLine(forWhom),
})

// A form that does not mention the repeat leaves it alone.
const withRepeat = (form, commitment) => ({
  ...form,
  repeat: form.repeat === undefined && commitment ? repeatOf(commitment) : (form.repeat ?? null),
})

/** What is wrong with a form's due or repeat, or null. `commitment` is null for a new one. */
export function formProblem(fields, commitment, { now, settings: { timezone } }) {
  const form = withRepeat(fields, commitment)
  const isDueKept = commitment && form.dueAt && isSameDue(form, commitment)
  const problem = isDueKept ? null : dueProblem(form, now, timezone)
  // A repeat starts with its first match that is still ahead, so its due may have passed.
  if (problem && !(form.repeat && problem === 'past')) return problem
  return repeatProblem(form, commitment, now, timezone)
}

function fieldsForFirstRound({ patterns, round }, leadMin, context) {
  const due = dueByPattern(patternOf({ patterns }, round), round, context.settings.timezone)
  return { ...fieldsForDue(due, leadMin, context), patterns, round }
}

/** A new commitment, or null if its title is blank or `formProblem` finds something. */
export function create(fields, context) {
  const { userId, rawText, title = rawText, forWhom, source } = fields
  if (isBlank(title) || formProblem(fields, null, context)) return null
  const blank = {
    id: context.newId(),
    userId,
    rawText: rawText.trim(),
    source,
    snoozeCount: 0,
    createdAt: toIso(context.now),
    resolvedAt: null,
    doneAt: null,
    patterns: [],
    round: null,
    events: [],
  }
  const leadMin = leadFor(fields, fields.leadMin)
  const timing = fields.repeat
    ? fieldsForFirstRound(planRounds(fields, null, context.now, context.settings.timezone), leadMin, context)
    : fieldsForDue(dueOf(fields), leadMin, context)
  const first = { ...tidyWords({ title, forWhom }), ...timing, leadMin }
  return logChange(blank, first, { kind: 'created', via: 'button' }, context)
}

/** With the due unchanged, a new lead moves the check-in only while the due time is ahead. */
export const leadMovesCheckin = (commitment, leadMin, now) =>
  leadMin !== commitment.leadMin && toMs(commitment.dueAt) > now

function fieldsForLead(commitment, leadMin, now) {
  if (!leadMovesCheckin(commitment, leadMin, now)) return {}
  return { state: 'active', nextCheckinAt: toIso(firstCheckinAt({ ...commitment, leadMin }, now)) }
}

function fieldsForRepeat(commitment, form, context) {
  const { now, settings } = context
  const plan = planRounds(form, commitment, now, settings.timezone)
  const fields = plan.keptDue
    ? fieldsForDue(plan.keptDue, form.leadMin, context)
    : fieldsForFirstRound(plan, form.leadMin, context)
  const timing = isSameDue(plan.keptDue ?? fields, commitment)
    ? fieldsForLead(commitment, form.leadMin, now)
    : fields
  const isSamePatterns = JSON.stringify(plan.patterns) === JSON.stringify(commitment.patterns)
  return { ...timing, patterns: isSamePatterns ? commitment.patterns : plan.patterns, round: plan.round }
}

function timingFields(commitment, form, context) {
  const isDueKept = isSameDue(form, commitment)
  const isRepeatKept = isSameRepeat(form.repeat, repeatOf(commitment))
  if (form.repeat && !(isDueKept && isRepeatKept)) return fieldsForRepeat(commitment, form, context)
  return {
    ...(isDueKept
      ? fieldsForLead(commitment, form.leadMin, context.now)
      : fieldsForDue(dueOf(form), form.leadMin, context)),
    ...(!isRepeatKept && { patterns: patternsBefore(commitment.patterns, commitment.round), round: null }),
  }
}

// An edit can give the present round another date, and so another id. Its notes and check-ins go with it.
function withRoundRenamed(commitment, round) {
  if (round === undefined || round === commitment.round) return commitment
  const events = commitment.events.map(event =>
    event.round === commitment.round ? { ...event, round } : event,
  )
  return { ...commitment, events }
}

/** Applies the Edit form: `{ title, forWhom, dueAt, dueDay, leadMin, repeat }`. */
export function edit(commitment, fields, event, context) {
  if (isBlank(fields.title)) return commitment
  // One round that was moved to a day with no time must not cut the lead of all.
  const isLeadKept = fields.leadMin === commitment.leadMin && isSameDue(fields, commitment)
  const leadMin = isLeadKept ? commitment.leadMin : leadFor(fields, fields.leadMin)
  const timing = timingFields(commitment, { ...withRepeat(fields, commitment), leadMin }, context)
  const changes = { ...tidyWords(fields), ...timing, leadMin }
  return logChange(withRoundRenamed(commitment, timing.round), changes, event, context)
}

/** Keeps a timed repeat's time of day, but on the phone's clock. A round that is under way keeps its due. */
export function moveToLocalTime(commitment, action, event, context) {
  const { now, settings } = context
  const zone = settings.timezone
  if (!isRepeating(commitment) || !isInOtherZone(commitment, zone)) return commitment
  const { round, patterns, leadMin } = commitment
  const local = { ...patterns.at(-1), zone }
  const isUnderWay =
    needsYou(commitment) || lastAnswerOf(commitment)?.kind === 'not_yet' || isRoundMoved(commitment, zone)
  const index = countRoundsBefore(local, isUnderWay ? addDays(round, 1) : round)
  const start = roundIdAt(local, index)
  if (!start) return commitment
  const moved = [...patternsBefore(patterns, start), patternFrom(local, index)]
  if (start !== round) return logChange(commitment, { patterns: moved }, event, context)
  // After a flight east the local time can have passed, and then the round asks at once.
  const due = dueByPattern(local, round, zone)
  const nextCheckinAt = toIso(Math.max(now, firstCheckinAt({ ...due, leadMin }, now)))
  return logChange(commitment, { ...due, nextCheckinAt, patterns: moved }, event, context)
}
