import { afterQuietHours } from '../../domain/schedule/quietHours'
import { toIso, toMs } from '../../domain/time'
import { isAnyInstant, isInstant, isText, listOf, orNull, shape } from './checks'
import { isCommitment } from './commitment'
import { fromFormat2 } from './fromFormat2'
import { validSettings } from './settings'

// Format 1 is release 1.0.0's.

// That release took due dates past the year 9999. Their instants start with "+", and sort before all others.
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

function commitment(older) {
  const migrated = { ...older, dueDay: null, doneAt: null }
  const wasEverFar = older.events.some(({ changes }) => isFar(changes?.dueAt?.to))
  if (!wasEverFar) return migrated
  const { dueAt, nextCheckinAt, events } = older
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

// When quiet hours changed, format 1 listed the alerts that the old ones were holding back. An alert that the new
// ones would already have let through kept its held time, which is what a time override does now.
const timeOverridesFrom = (carriedOver, settings) =>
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
    ? timeOverridesFrom(carriedOver, { timezone: 'UTC', ...validSettings(chosen) })
    : null,
})

const notifications = ({ scheduled }) => ({
  scheduled: scheduled.map(({ isRepeat, ...notification }) => ({
    ...notification,
    kind: isRepeat ? 'again' : 'first',
  })),
  usedButtons: [],
  installId: null,
})

export const fromFormat1 = {
  commitment,
  settings,
  notifications,
  oldChecks: {
    commitment: older =>
      Array.isArray(older.events) && isCommitment(fromFormat2.commitment(older, { upgradeZone: 'UTC' })),
    notifications: shape({
      scheduled: listOf(shape({ commitmentId: isText, localId: isText, fireAt: isAnyInstant })),
    }),
  },
}
