import { EVENT_KINDS, VIAS } from '../../domain/commitment/events'
import { isOpen, ON_TIME, STATES } from '../../domain/commitment/state'
import { MAX_LEAD_MIN } from '../../domain/commitment/lead'
import { isZeroOrMore, isObject, isText, isTimeOfDay, oneOf } from './checks'
import { date, fieldsOf, id, instant, list, nullable, optional, scalar, text, zone } from './fieldTypes'
import { hasPossibleLead, hasRoundsInOrder, isPossibleRepeat, startsOnItsFirstRound } from './patternChecks'

/*
The one list of a commitment's fields. Storage checks what it reads against it, and Import takes exactly these from
a file. A field that the rules write and this list lacks fails export/twoPhones.test.js.
fieldTypes.js explains the types, and their two checks `isValid` and `isImportable`.
*/

const count = scalar(isZeroOrMore, Number.isSafeInteger)
const optionalInteger = optional(scalar(Number.isInteger))
const title = scalar(isText, value => text.isImportable(value) && value.trim() !== '')
const doneAt = scalar(
  value => value === ON_TIME || instant.isValid(value),
  value => value === ON_TIME || instant.isImportable(value),
)

// `until` is the end that the user chose, and `endsBefore` the date from which an edit replaced the pattern.
const pattern = fieldsOf(
  {
    unit: scalar(oneOf(['day', 'week', 'month', 'year'])),
    every: count,
    weekdays: optional(list(count)),
    monthDay: optionalInteger,
    nth: optionalInteger,
    weekday: optionalInteger,
    until: optional(date),
    count: optional(count),
    start: date,
    time: nullable(scalar(isTimeOfDay)),
    zone,
    endsBefore: nullable(date),
  },
  { isValid: isPossibleRepeat, isImportable: startsOnItsFirstRound },
)

// These fields can change, and so can also appear in an event's `changes`.
const CHANGING_FIELDS = {
  title,
  forWhom: nullable(text),
  state: scalar(oneOf(STATES)),
  dueAt: instant,
  dueDay: nullable(date),
  dueZone: zone,
  leadMin: scalar(isZeroOrMore, value => Number.isInteger(value) && value <= MAX_LEAD_MIN),
  nextCheckinAt: nullable(instant),
  snoozeCount: count,
  resolvedAt: nullable(instant),
  doneAt: nullable(doneAt),
  patterns: list(pattern),
  round: nullable(date),
}

const CHANGES = new Map(
  Object.entries({ ...CHANGING_FIELDS, fireAt: nullable(instant) }).map(([field, type]) => [
    field,
    fieldsOf({ from: nullable(type), to: type }),
  ]),
)

// An event names only the fields that it changed, so it is quicker to walk those than the whole list.
function everyChange(value, check) {
  for (const field in value)
    if (!isObject(value[field]) || CHANGES.get(field)?.[check](value[field]) === false) return false
  return true
}

const changes = {
  isValid: value => isObject(value) && everyChange(value, 'isValid'),
  isImportable: value => everyChange(value, 'isImportable'),
  copy: value =>
    Object.fromEntries(
      [...CHANGES.keys()]
        .filter(field => field in value)
        .map(field => [field, CHANGES.get(field).copy(value[field])]),
    ),
}

// Only the creation changes a field such as `dueAt` from null.
const hasEarlierValues = changed =>
  Object.entries(CHANGING_FIELDS).every(
    ([field, type]) => !changed[field] || type.isValid(changed[field].from),
  )

// Only a pause has a `lastRound`, the last of the rounds that it skips, and so has the Reopen that ends one.
const event = fieldsOf(
  {
    id,
    at: instant,
    zone,
    kind: scalar(oneOf(EVENT_KINDS)),
    via: nullable(scalar(oneOf(VIAS))),
    note: nullable(text),
    round: nullable(date),
    lastRound: optional(date),
    changes: nullable(changes),
  },
  {
    isValid: ({ kind, note, changes }) =>
      kind === 'note' ? isText(note) : changes != null || kind === 'checkin_sent',
    isImportable: ({ kind, changes }) =>
      (kind === 'created' || hasEarlierValues(changes ?? {})) &&
      (kind !== 'not_yet' || Boolean(changes.nextCheckinAt?.to)),
  },
)

const FIELDS = {
  id,
  rawText: text,
  source: nullable(text),
  createdAt: instant,
  updatedAt: instant,
  ...CHANGING_FIELDS,
  // There is one edit for each time that the user set or removed an event's note.
  noteEdits: optional(list(fieldsOf({ id, eventId: id }))),
}

const fieldsButEvents = fieldsOf(FIELDS, {
  isValid: value =>
    (isOpen(value) ? value.nextCheckinAt : value.resolvedAt) != null &&
    (value.round == null || value.patterns[0]?.start <= value.round),
})

const isCreation = first => first?.kind === 'created' && 'dueAt' in first.changes

const hasOneCreationAndUniqueIds = events =>
  events.findLastIndex(({ kind }) => kind === 'created') === 0 &&
  new Set(events.map(one => one.id)).size === events.length

const commitment = fieldsOf(
  { ...FIELDS, events: list(event) },
  {
    isValid: value => fieldsButEvents.isValid(value) && isCreation(value.events[0]),
    isImportable: value =>
      hasRoundsInOrder(value) && hasPossibleLead(value) && hasOneCreationAndUniqueIds(value.events),
  },
)

/** A commitment as it is stored and exported. Without the user's id, data can pass to another id unchanged. */
export const withoutOwner = ({ userId, events, ...fields }) => ({
  ...fields,
  events: events.map(({ commitmentId, ...event }) => event),
})

/** Checks every field but `events`. */
export const hasValidFields = fieldsButEvents.isValid

export const isCommitment = commitment.isValid

/** The commitment with only the fields that the app knows, or null if it must not be taken from a file. */
export function asImported(value) {
  return commitment.isValid(value) && commitment.isImportable(value) ? commitment.copy(value) : null
}
