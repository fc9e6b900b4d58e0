import { afterQuietHours } from '../../domain/schedule/quietHours'
import { toIso, toMs } from '../../domain/time'
import { isAnyInstant, isInstant, isText, listOf, orNull, shape } from './checks'
import { soundSettings } from './settings'

// Release 1.0.0 took due dates past the year 9999. Their instants start with "+", and sort before all others.
const LAST_INSTANT = '9999-12-31T00:00:00.000Z'
const isFar = value => isAnyInstant(value) && value.startsWith('+')
const near = instant => (isFar(instant) ? LAST_INSTANT : instant)

const INSTANTS = ['dueAt', 'nextCheckinAt', 'fireAt']

function withNearChanges(event) {
  const changes = { ...event.changes }
  for (const field of INSTANTS.filter(field => field in changes)) {
    changes[field] = { from: near(changes[field].from), to: near(changes[field].to) }
  }
  return { ...event, at: near(event.at), changes: event.changes && changes }
}

function commitment(record) {
  const migrated = { ...record, dueDay: null, doneAt: null }
  const wasEverFar = record.events.some(({ changes }) => isFar(changes?.dueAt?.to))
  if (!wasEverFar) return migrated
  const { dueAt, nextCheckinAt, events } = record
  return {
    ...migrated,
    dueAt: near(dueAt),
    nextCheckinAt: near(nextCheckinAt),
    events: events.map(withNearChanges),
  }
}

const isCarriedOver = orNull(
  shape({
    since: isInstant,
    asks: listOf(shape({ commitmentId: isText, at: isInstant, fireAt: isInstant })),
  }),
)

// Format 1 kept what quiet hours held when they last changed. What the new ones would have let go kept its time.
const pinsFrom = (carriedOver, settings) =>
  (carriedOver?.asks ?? [])
    .filter(({ at }) => afterQuietHours(toMs(at), settings) <= toMs(carriedOver.since))
    .map(({ commitmentId, at, fireAt }) => ({
      commitmentId,
      key: at,
      fireAt: toIso(afterQuietHours(toMs(fireAt), settings)),
    }))

// Settings are salvaged field by field, so a damaged `carriedOver` becomes a damaged `pinned`.
const settings = ({ carriedOver, ...chosen }) => ({
  ...chosen,
  pinned: isCarriedOver(carriedOver)
    ? pinsFrom(carriedOver, { timezone: 'UTC', ...soundSettings(chosen) })
    : null,
})

const notifications = ({ scheduled }) => ({
  scheduled: scheduled.map(({ isRepeat, ...record }) => ({ ...record, kind: isRepeat ? 'again' : 'first' })),
  usedButtons: [],
  installId: null,
})

export const fromFormat1 = {
  commitment,
  settings,
  notifications,
  wasSound: {
    notifications: shape({
      scheduled: listOf(shape({ commitmentId: isText, localId: isText, fireAt: isAnyInstant })),
    }),
  },
}
