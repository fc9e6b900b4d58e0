import { isOpen } from '../domain/lifecycle'
import { MAX_LEAD_MIN } from '../domain/limits'
import { toMs } from '../domain/time'

// What the rules and screens rely on. A check that is stricter than that would hide good data.
// Fields that are not named here are kept as they are.

export const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
const isText = value => typeof value === 'string'
const isFlag = value => typeof value === 'boolean'
const isAmount = value => Number.isFinite(value) && value >= 0
const isInstant = value => isText(value) && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(toMs(value))
const isTimeOfDay = value => isText(value) && /^([01]\d|2[0-3]):[0-5]\d$/.test(value)
// Ids are the keys of a plain object.
const isId = value => isText(value) && !(value in Object.prototype)

const oneOf = options => value => options.includes(value)
const orNull = check => value => value == null || check(value)
const listOf = check => value => Array.isArray(value) && value.every(check)

function shape(checks) {
  const fields = Object.keys(checks)
  return value => isObject(value) && fields.every(field => checks[field](value[field]))
}

const CHANGING_FIELDS = {
  title: isText,
  forWhom: orNull(isText),
  dueAt: isInstant,
  leadMin: isAmount,
  nextCheckinAt: orNull(isInstant),
  state: oneOf(['active', 'needs_checkin', 'done', 'cancelled']),
  snoozeCount: isAmount,
  resolvedAt: orNull(isInstant),
}

const CHANGES = new Map(Object.entries({ ...CHANGING_FIELDS, fireAt: isInstant }))

function isChange([field, change]) {
  const check = CHANGES.get(field) ?? (() => true)
  return isObject(change) && (change.from === null || check(change.from)) && check(change.to)
}

const hasEventFields = shape({
  id: isText,
  at: isInstant,
  kind: oneOf([
    'created',
    'checkin_sent',
    'done',
    'not_yet',
    'rescheduled',
    'cancelled',
    'edited',
    'reopened',
  ]),
  note: orNull(isText),
  via: orNull(oneOf(['button', 'ai_reply', 'edit'])),
  changes: orNull(changes => isObject(changes) && Object.entries(changes).every(isChange)),
})

const isEvent = value => hasEventFields(value) && (value.changes != null || value.kind === 'checkin_sent')

const isCreation = event => event?.kind === 'created' && 'dueAt' in event.changes

const hasCommitmentFields = shape({
  ...CHANGING_FIELDS,
  id: isId,
  rawText: isText,
  source: orNull(isText),
  createdAt: isInstant,
  updatedAt: isInstant,
  events: listOf(isEvent),
})

export const isCommitment = value =>
  hasCommitmentFields(value) &&
  isCreation(value.events[0]) &&
  (isOpen(value) ? value.nextCheckinAt : value.resolvedAt) != null

export const isEntitlement = shape({
  isPro: isFlag,
  expiresAt: orNull(isInstant),
  lastCheckedAt: orNull(isInstant),
  checkFailed: isFlag,
})

export const isNotifications = shape({
  scheduled: listOf(shape({ commitmentId: isText, localId: isText, fireAt: isInstant })),
})

// The two times stand or fall together. Quiet hours that end when they start would never end.
const isQuietTime = (value, { quietStart, quietEnd }) =>
  [quietStart, quietEnd].every(orNull(isTimeOfDay)) && (!quietStart || quietStart !== quietEnd)

const SETTINGS = new Map(
  Object.entries({
    onboarded: isFlag,
    aiConsent: isFlag,
    notificationsOn: isFlag,
    lockPreview: oneOf(['full', 'hidden']),
    quietStart: isQuietTime,
    quietEnd: isQuietTime,
    defaultLeadMin: value => isAmount(value) && value <= MAX_LEAD_MIN,
    timezone: isText,
    carriedOver: orNull(
      shape({
        since: isInstant,
        asks: listOf(shape({ commitmentId: isText, at: isInstant, fireAt: isInstant, kind: isText })),
      }),
    ),
  }),
)

/** The settings without those that are damaged, which then take their defaults. */
export const soundSettings = settings =>
  Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => SETTINGS.get(name)?.(value, settings) ?? true),
  )
