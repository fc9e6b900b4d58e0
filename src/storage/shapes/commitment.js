import { EVENT_KINDS, VIAS } from '../../domain/events'
import { isOpen, ON_TIME, STATES } from '../../domain/lifecycle'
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

function isChange([field, change]) {
  const check = CHANGES.get(field) ?? (() => true)
  return isObject(change) && (change.from === null || check(change.from)) && check(change.to)
}

const hasEventFields = shape({
  id: isText,
  at: isInstant,
  kind: oneOf(EVENT_KINDS),
  note: orNull(isText),
  via: orNull(oneOf(VIAS)),
  changes: orNull(changes => isObject(changes) && Object.entries(changes).every(isChange)),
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
  events: listOf(isEvent),
})

export const isCommitment = value =>
  hasCommitmentFields(value) &&
  isCreation(value.events[0]) &&
  (isOpen(value) ? value.nextCheckinAt : value.resolvedAt) != null
