import { MAX_LEAD_MIN } from '../../domain/commitment/lead'
import { toIso, toMs } from '../../domain/time'
import { isText, listOf, orNull, shape } from './checks'
import { CHANGING_FIELDS, isCommitment } from './commitment'

// Anyone can write a file, so beyond being sound, its commitments must be as the app writes them.

// Far above any limit of the app's own, which counts an emoji of many code units as one character.
const MAX_TEXT_LENGTH = 50_000

const isWords = value => isText(value) && value.length <= MAX_TEXT_LENGTH
const isPlainId = value => /^[\w-]{1,64}$/.test(value)
// Instants are compared as text.
const isExact = value => !Number.isNaN(toMs(value)) && toIso(toMs(value)) === value

const VALUES = {
  title: value => isWords(value) && value.trim() !== '',
  forWhom: orNull(isWords),
  dueAt: isExact,
  dueDay: orNull(value => isExact(`${value}T00:00:00.000Z`)),
  leadMin: value => Number.isInteger(value) && value <= MAX_LEAD_MIN,
  nextCheckinAt: orNull(isExact),
  snoozeCount: Number.isSafeInteger,
  resolvedAt: orNull(isExact),
  doneAt: orNull(value => !/^\d/.test(value) || isExact(value)),
  fireAt: orNull(isExact),
}

const CHANGES = [...Object.keys(CHANGING_FIELDS), 'fireAt']
const FIELDS = ['id', 'rawText', 'source', 'createdAt', 'updatedAt', ...Object.keys(CHANGING_FIELDS)]
const EVENT_FIELDS = ['id', 'at', 'kind', 'note', 'via']

const hasEventFields = shape({ id: isPlainId, at: isExact, note: orNull(isWords) })

function isEvent(event, index) {
  const { kind, changes } = event
  const isChange = ([field, { from, to }]) => (index === 0 ? [to] : [from, to]).every(VALUES[field] ?? isText)
  return (
    hasEventFields(event) &&
    (kind === 'created') === (index === 0) &&
    (kind !== 'not_yet' || Boolean(changes.nextCheckinAt?.to)) &&
    Object.entries(changes ?? {}).every(isChange)
  )
}

const isAsWritten = shape({
  ...VALUES,
  id: isPlainId,
  rawText: isWords,
  source: orNull(isWords),
  createdAt: isExact,
  updatedAt: isExact,
  noteEdits: orNull(listOf(shape({ id: isPlainId, eventId: isPlainId }))),
  events: events => events.every(isEvent) && new Set(events.map(({ id }) => id)).size === events.length,
})

function only(fields, value) {
  const picked = {}
  for (const field of fields) picked[field] = value[field] ?? null
  return picked
}

function knownChanges(changes) {
  const known = {}
  for (const field of CHANGES) if (field in changes) known[field] = only(['from', 'to'], changes[field])
  return known
}

/** The commitment with only the fields that the app knows, or null if it must not be taken in. */
export function asImported(record) {
  if (!isCommitment(record)) return null
  const commitment = only(FIELDS, record)
  if (record.noteEdits) commitment.noteEdits = record.noteEdits.map(edit => only(['id', 'eventId'], edit))
  commitment.events = record.events.map(event =>
    Object.assign(only(EVENT_FIELDS, event), { changes: event.changes ? knownChanges(event.changes) : null }),
  )
  return isAsWritten(commitment) ? commitment : null
}
