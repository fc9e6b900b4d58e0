import { oneLine, shorten } from 'commitment-reader/wording'
import { afterQuietHours } from './quietHours'
import { firstCheckinAt } from './schedule'
import { isBlank, MAX_LENGTH } from './text'
import { DAY, HOUR, toIso, toMs } from './time'

/*
Every function here takes a commitment and returns the next one, with the event that explains the change
appended. What the state does not allow returns the very same object.

The context is { now, settings, newId }.
*/

export const DOUBLE_TAP_MS = 400

export const isOpen = ({ state }) => state === 'active' || state === 'needs_checkin'

function append(commitment, event, { now, newId }) {
  const logged = { id: newId(), commitmentId: commitment.id, at: toIso(now), note: null, ...event }
  return { ...commitment, updatedAt: toIso(now), events: [...commitment.events, logged] }
}

function change(commitment, fields, event, context) {
  const changes = Object.entries(fields)
    .map(([field, to]) => [field, { from: commitment[field] ?? null, to }])
    // Two Not yets in one night both ask again when quiet hours end, and each must say so.
    .filter(([field, { from, to }]) => from !== to || (event.kind === 'not_yet' && field === 'nextCheckinAt'))
  if (changes.length === 0) return commitment
  const logged = { ...event, changes: { ...Object.fromEntries(changes), ...event.changes } }
  return append({ ...commitment, ...fields }, logged, context)
}

const watched = ({ dueAt, leadMin }, now) => ({
  state: 'active',
  dueAt,
  leadMin,
  nextCheckinAt: toIso(firstCheckinAt({ dueAt, leadMin }, now)),
})

const worded = ({ title, forWhom }) => ({
  title: shorten(title, MAX_LENGTH.title),
  forWhom: isBlank(forWhom ?? '') ? null : oneLine(forWhom),
})

/** A new commitment, or null without a title or a due time that is ahead. */
export function create({ userId, rawText, title = rawText, forWhom, dueAt, leadMin, source }, context) {
  const { now, newId } = context
  if (isBlank(title) || !(toMs(dueAt) > now)) return null
  const blank = {
    id: newId(),
    userId,
    rawText: rawText.trim(),
    source,
    snoozeCount: 0,
    createdAt: toIso(now),
    resolvedAt: null,
    events: [],
  }
  const fields = { ...worded({ title, forWhom }), ...watched({ dueAt, leadMin }, now) }
  return change(blank, fields, { kind: 'created', via: 'button' }, context)
}

const resolve =
  state =>
  (commitment, action, { now }) => ({ state, resolvedAt: toIso(now), nextCheckinAt: null })

function notYet({ events, snoozeCount }, action, { now, settings }) {
  // Not yet leaves a state that allows Not yet again, so only time tells a double tap from a second answer.
  const last = events.at(-1)
  if (last.kind === 'not_yet' && Math.abs(now - toMs(last.at)) < DOUBLE_TAP_MS) return {}
  const nextCheckinAt = toIso(afterQuietHours(now + DAY, settings))
  return { state: 'active', snoozeCount: snoozeCount + 1, nextCheckinAt }
}

const reschedule = ({ leadMin }, { dueAt }, { now }) =>
  toMs(dueAt) > now ? watched({ dueAt, leadMin }, now) : {}

function edit(commitment, { title, forWhom, dueAt, leadMin }, { now }) {
  const isAhead = toMs(dueAt) > now
  const isMoved = dueAt !== commitment.dueAt
  if (isBlank(title) || (isMoved && !isAhead)) return {}
  const isRetimed = isAhead && (isMoved || leadMin !== commitment.leadMin)
  return { ...worded({ title, forWhom }), ...(isRetimed ? watched({ dueAt, leadMin }, now) : { leadMin }) }
}

function reopen({ dueAt, leadMin }, action, { now }) {
  return {
    ...watched({ dueAt: toMs(dueAt) > now ? dueAt : toIso(now + HOUR), leadMin }, now),
    resolvedAt: null,
  }
}

const TRANSITIONS = {
  done: { kind: 'done', fromOpen: true, fields: resolve('done') },
  cancel: { kind: 'cancelled', fromOpen: true, fields: resolve('cancelled') },
  not_yet: { kind: 'not_yet', fromOpen: true, fields: notYet },
  reschedule: { kind: 'rescheduled', fromOpen: true, fields: reschedule },
  edit: { kind: 'edited', fromOpen: true, fields: edit, via: 'edit' },
  reopen: { kind: 'reopened', fromOpen: false, fields: reopen },
}

/** Applies what the user did: `{ type, reply?, …the type's fields }`, where `reply` is their own words. */
export function advance(commitment, action, context) {
  const { kind, fromOpen, fields, via = 'button' } = TRANSITIONS[action.type]
  if (isOpen(commitment) !== fromOpen) return commitment
  const event = action.reply ? { kind, via: 'ai_reply', note: action.reply } : { kind, via }
  return change(commitment, fields(commitment, action, context), event, context)
}

function comeDue(commitment, context) {
  const { state, nextCheckinAt: at } = commitment
  if (state !== 'active' || toMs(at) > context.now) return commitment
  const fireAt = context.notifies ? toIso(afterQuietHours(toMs(at), context.settings)) : at
  const changes = fireAt === at ? null : { fireAt: { from: at, to: fireAt } }
  return change(
    commitment,
    { state: 'needs_checkin' },
    { kind: 'checkin_sent', via: null, at, changes },
    context,
  )
}

function askedAgain(commitment, at, context) {
  const isNew =
    commitment.state === 'needs_checkin' &&
    at > commitment.nextCheckinAt &&
    !commitment.events.some(event => event.kind === 'checkin_sent' && event.at === at)
  return isNew
    ? append(commitment, { kind: 'checkin_sent', via: null, at, changes: null }, context)
    : commitment
}

/**
 * Applies what time did: the check-in that came due, then each repeat that fired (ISO times).
 * The context also says whether the phone `notifies` at all.
 */
export function catchUp(commitment, repeatsFiredAt, context) {
  return [...repeatsFiredAt]
    .sort()
    .reduce((next, at) => askedAgain(next, at, context), comeDue(commitment, context))
}

/** Check-ins are the app's entries, and a reply's words are a record, so neither takes a note. */
export const takesNote = ({ via }) => via === 'button' || via === 'edit'

export function annotate(commitment, eventId, text, { now }) {
  const note = isBlank(text) ? null : text.trim()
  const target = commitment.events.find(event => event.id === eventId)
  if (!target || !takesNote(target) || target.note === note) return commitment
  const events = commitment.events.map(event => (event === target ? { ...event, note } : event))
  return { ...commitment, updatedAt: toIso(now), events }
}
