import { EVENT_KINDS, VIAS } from '../../domain/commitment/events'
import { isOpen, ON_TIME, STATES } from '../../domain/commitment/lifecycle'
import { isAmount, isDate, isId, isInstant, isObject, isText, listOf, oneOf, orNull, shape } from './checks'

export const CHANGING_FIELDS = {
  title: isText,
  forWhom: orNull(isText),
  dueAt: isInstant,
  dueDay: orNull(isDate),
  leadMin: isAmount,
  nextCheckinAt: orNull(isInstant),
  state: oneOf(STATES),
  snoozeCount: isAmount,
  resolvedAt: orNull(isInstant),
  doneAt: orNull(value => value === ON_TIME || isInstant(value)),
}

const CHANGES = new Map(Object.entries({ ...CHANGING_FIELDS, fireAt: orNull(isInstant) }))

function areChanges(changes) {
  if (!isObject(changes)) return false
  for (const field in changes) {
    const change = changes[field]
    const check = CHANGES.get(field)
    if (!isObject(change)) return false
    if (check && !((change.from === null || check(change.from)) && check(change.to))) return false
  }
  return true
}

const hasEventFields = shape({
  id: isText,
  at: isInstant,
  kind: oneOf(EVENT_KINDS),
  note: orNull(isText),
  via: orNull(oneOf(VIAS)),
  changes: orNull(areChanges),
})

const isEvent = value =>
  hasEventFields(value) &&
  (value.kind === 'note' ? isText(value.note) : value.changes != null || value.kind === 'checkin_sent')

const isCreation = event => event?.kind === 'created' && 'dueAt' in event.changes

const hasCommitmentFields = shape({
  ...CHANGING_FIELDS,
  id: isId,
  rawText: isText,
  source: orNull(isText),
  createdAt: isInstant,
  updatedAt: isInstant,
  noteEdits: orNull(listOf(shape({ id: isText, eventId: isText }))),
})

/** All but the events. */
export const hasSoundFields = value =>
  hasCommitmentFields(value) && (isOpen(value) ? value.nextCheckinAt : value.resolvedAt) != null

const areEvents = listOf(isEvent)

export const isCommitment = value =>
  hasSoundFields(value) && areEvents(value.events) && isCreation(value.events[0])
