import { oneLine, shorten } from 'commitment-reader/wording'
import { dueAtTime, dueOf, dueProblem, dueToStore, isAhead, isSameDue } from './due'
import { changed } from './events'
import { firstCheckinAt, leadFor } from './lead'
import { afterQuietHours } from '../schedule/quietHours'
import { isBlank, MAX_LENGTH } from './text'
import { DAY, HOUR, toIso, toMs, wholeMinute } from '../time'

/*
What the user can do to a commitment. Each function returns the next commitment, with the event that explains the
change. What the state does not allow returns the very same object.

The context is { now, settings, newId }.
*/

export const STATES = ['active', 'needs_checkin', 'done', 'cancelled']

/** A `doneAt` that says only that the deadline was kept. Any other is the instant that the user gave. */
export const ON_TIME = 'on_time'

export const isOpen = ({ state }) => state === 'active' || state === 'needs_checkin'
export const needsYou = ({ state }) => state === 'needs_checkin'

function watched(due, leadMin, { now, settings }) {
  const fields = { ...dueToStore(due, now, settings.timezone), leadMin: leadFor(due, leadMin) }
  return { state: 'active', ...fields, nextCheckinAt: toIso(firstCheckinAt(fields, now)) }
}

const worded = ({ title, forWhom }) => ({
  title: shorten(title, MAX_LENGTH.title),
  forWhom: isBlank(forWhom ?? '') ? null : oneLine(forWhom),
})

/** What is wrong with the due that an action would set (see `dueProblem`), or null. A capture's type is 'add'. */
export function refusalOf(commitment, action, { now, settings }) {
  const { type, dueAt } = action
  const setsDue =
    type === 'edit' ? !dueAt || !isSameDue(action, commitment) : type === 'add' || type === 'reschedule'
  return setsDue ? dueProblem(action, now, settings.timezone) : null
}

/** A new commitment, or null without a title or a due that it can have. */
export function create(fields, context) {
  const { userId, rawText, title = rawText, forWhom, leadMin, source } = fields
  if (isBlank(title) || refusalOf(null, { ...fields, type: 'add' }, context)) return null
  const blank = {
    id: context.newId(),
    userId,
    rawText: rawText.trim(),
    source,
    snoozeCount: 0,
    createdAt: toIso(context.now),
    resolvedAt: null,
    doneAt: null,
    events: [],
  }
  const first = { ...worded({ title, forWhom }), ...watched(fields, leadMin, context) }
  return changed(blank, first, { kind: 'created', via: 'button' }, context)
}

const resolve =
  state =>
  (commitment, action, { now }) => ({ state, resolvedAt: toIso(now), nextCheckinAt: null })

const notYet = ({ snoozeCount }, action, { now, settings }) => ({
  state: 'active',
  snoozeCount: snoozeCount + 1,
  nextCheckinAt: toIso(afterQuietHours(now + DAY, settings)),
})

const reschedule = (commitment, due, context) =>
  isSameDue(due, commitment) ? {} : watched(due, commitment.leadMin, context)

// The due stays to the second, and only the check-in is worked out again.
const rewatched = (fields, now) => ({ state: 'active', nextCheckinAt: toIso(firstCheckinAt(fields, now)) })

function edit(commitment, action, context) {
  if (isBlank(action.title)) return {}
  if (!isSameDue(action, commitment))
    return { ...worded(action), ...watched(action, action.leadMin, context) }
  const { dueAt } = commitment
  const leadMin = leadFor(commitment, action.leadMin)
  const isRetimed = leadMin !== commitment.leadMin && toMs(dueAt) > context.now
  return { ...worded(action), leadMin, ...(isRetimed && rewatched({ dueAt, leadMin }, context.now)) }
}

function reopen(commitment, action, context) {
  const { now, settings } = context
  const due = isAhead(commitment, now, settings.timezone) ? dueOf(commitment) : dueAtTime(now + HOUR)
  return { ...watched(due, commitment.leadMin, context), resolvedAt: null, doneAt: null }
}

// Nothing was done after it was marked done.
function dateTheDeed({ resolvedAt }, { doneAt }) {
  if (doneAt === ON_TIME) return { doneAt }
  const at = wholeMinute(toMs(doneAt))
  return at <= toMs(resolvedAt) ? { doneAt: toIso(at) } : {}
}

const isResolved = commitment => !isOpen(commitment)

const TRANSITIONS = {
  done: { kind: 'done', allows: isOpen, fields: resolve('done') },
  cancel: { kind: 'cancelled', allows: isOpen, fields: resolve('cancelled') },
  not_yet: { kind: 'not_yet', allows: isOpen, fields: notYet },
  reschedule: { kind: 'rescheduled', allows: isOpen, fields: reschedule },
  edit: { kind: 'edited', allows: isOpen, fields: edit, via: 'edit' },
  reopen: { kind: 'reopened', allows: isResolved, fields: reopen },
  set_done_time: {
    kind: 'edited',
    allows: ({ state }) => state === 'done',
    fields: dateTheDeed,
    via: 'edit',
  },
}

/** Applies what the user did: `{ type, via?, note?, …the type's fields }`. A reply's words are its `note`. */
export function advance(commitment, action, context) {
  const { kind, allows, fields, via = 'button' } = TRANSITIONS[action.type]
  if (!allows(commitment) || refusalOf(commitment, action, context)) return commitment
  const event = { kind, via: action.via ?? via, note: action.note ?? null }
  return changed(commitment, fields(commitment, action, context), event, context)
}
