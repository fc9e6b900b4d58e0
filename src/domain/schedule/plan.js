import { MORNING } from '../commitment/due'
import { compareText } from '../compareText'
import { atTimeOfDay, DAY, inZone, toIso } from '../time'
import { upcomingAlerts } from './alerts'
import { afterQuietHours } from './quietHours'

// Which alerts are scheduled as notifications. iOS keeps 64 pending ones and drops the rest without a word.
const MAX_SCHEDULED = 60

// This many are reserved for check-ins and deadlines, among them those of a week of rounds for each repeat.
const MAX_RESERVED = 45
const RESERVED_SPAN_MS = 7 * DAY

/** The scheduled alerts, and the one notification that asks the user to open the app. */
export const MAX_PENDING = MAX_SCHEDULED + 1

/** Stands in for the commitment's id in the notification that asks the user to open the app. */
export const REFILL = 'refill'

/** One id for each commitment and instant, so that scheduling a notification again replaces it. */
export const notificationId = (commitmentId, fireAt) => `${commitmentId}@${fireAt}`

// Below, an entry is `{ alert, commitment }`. At one instant the commitment with the latest `nextCheckinAt` goes first,
// so that long-ignored commitments cannot crowd it out.
const soonestFirst = (a, b) =>
  a.alert.fireAt - b.alert.fireAt ||
  compareText(b.commitment.nextCheckinAt, a.commitment.nextCheckinAt) ||
  compareText(a.commitment.id, b.commitment.id)

// A commitment's next check-in or deadline, followed by the check-ins of its rounds in the week after that.
function essentialAlerts(commitment, scheduleContext) {
  const found = []
  for (const alert of upcomingAlerts(commitment, scheduleContext)) {
    if (found.length > 0 && alert.fireAt >= found[0].fireAt + RESERVED_SPAN_MS) return found
    if (found.length === 0 ? alert.about !== 'nudge' : alert.kind === 'checkin') found.push(alert)
    if (alert.isLastRound) return found
  }
}

// These come before any nudge, however many commitments are being ignored.
function reservedEntries(commitments, scheduleContext) {
  const [next, laterRounds] = [[], []]
  for (const commitment of commitments) {
    essentialAlerts(commitment, scheduleContext).forEach((alert, index) =>
      (index === 0 ? next : laterRounds).push({ alert, commitment }),
    )
  }
  return [...next.sort(soonestFirst), ...laterRounds.sort(soonestFirst)].slice(0, MAX_RESERVED)
}

// Merges the commitments' endless lists of alerts into one, soonest first. Commitments that could not get into a
// plan are left out.
function* allEntries(commitments, scheduleContext) {
  const nextOf = ({ commitment, alerts }) => ({ commitment, alerts, alert: alerts.next().value })
  const queue = commitments
    .map(commitment => nextOf({ commitment, alerts: upcomingAlerts(commitment, scheduleContext) }))
    .sort(soonestFirst)
    .slice(0, MAX_PENDING)
  for (;;) {
    const entry = queue.shift()
    yield entry
    const following = nextOf(entry)
    queue.splice(queue.findLastIndex(other => soonestFirst(other, following) < 0) + 1, 0, following)
  }
}

// Android hibernates an app that is not opened for months. This is the last morning on which it surely has not.
function lastSafeMorning(maxDaysUnopened, { now, settings }) {
  const day = inZone(now, settings.timezone).plus({ days: maxDaysUnopened - 1 })
  return afterQuietHours(atTimeOfDay(day, MORNING).toMillis(), settings)
}

function toNotification(commitmentId, { fireAt: ms, kind, round }) {
  const fireAt = toIso(ms)
  return { commitmentId, localId: notificationId(commitmentId, fireAt), fireAt, kind, round }
}

/**
 * What should be pending for these open commitments. First come up to 45 check-ins and deadlines, and then all other
 * alerts, soonest first, up to 60 in all. One more asks the user to open the app: when the first alert that was left
 * out would have come, or within `maxDaysUnopened` on a phone that stops unused apps.
 *
 * Returns `notifications`, `[{ commitmentId, localId, fireAt, kind, round }]` in order of time with that request last,
 * and `validUntil`, the instant (ms) at which time alone can change them.
 */
export function planNotifications(commitments, scheduleContext, maxDaysUnopened = null) {
  if (commitments.length === 0) return { notifications: [], validUntil: Infinity }
  const chosen = reservedEntries(commitments, scheduleContext)
  const reserved = new Set(chosen.map(({ alert }) => alert))
  let refillAt
  for (const entry of allEntries(commitments, scheduleContext)) {
    if (reserved.has(entry.alert)) continue
    refillAt = entry.alert.fireAt
    if (chosen.length === MAX_SCHEDULED) break
    chosen.push(entry)
  }
  chosen.sort(soonestFirst)

  const { now, settings } = scheduleContext
  if (maxDaysUnopened) refillAt = Math.min(refillAt, lastSafeMorning(maxDaysUnopened, scheduleContext))
  const endOfToday = inZone(now, settings.timezone).endOf('day').toMillis() + 1
  return {
    notifications: [
      ...chosen.map(({ commitment, alert }) => toNotification(commitment.id, alert)),
      toNotification(REFILL, { fireAt: refillAt, kind: 'refill', round: null }),
    ],
    validUntil: Math.min(chosen[0].alert.fireAt, refillAt, endOfToday),
  }
}
