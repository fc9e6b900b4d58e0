import { isAhead } from '../commitment/due'
import { HOUR, toIso, toMs } from '../time'
import { MAX_ALERT_SHIFT, recentAndComingAlerts, createStillToComeTest } from './alerts'
import { afterQuietHours } from './quietHours'

/*
New quiet hours or a new zone move alerts. One that moves from the past into the future would notify twice, and one
that moves the other way would never notify. A time override fixes such an alert's time: to when it came, or to a
moment from now if it has yet to come.

An override is { commitmentId, key, fireAt, since }. `key` names the alert, and `since` is when the override was made.
*/

/** "At once" is this many ms from now, which is long enough for the phone to accept it as a time ahead. */
export const MOMENT = 10_000

// After a flight east across the date line, the due day comes a second time, and its deadline must not be silent.
const isDayLivedAgain = (alert, counterpart) => counterpart.at - alert.at > 12 * HOUR

function alertsNearNow(commitment, scheduleContext) {
  const { now } = scheduleContext
  const alerts = []
  for (const alert of recentAndComingAlerts(commitment, scheduleContext)) {
    if (alert.at > now + MAX_ALERT_SHIFT) return alerts
    if (alert.at > now - MAX_ALERT_SHIFT) alerts.push(alert)
  }
}

/**
 * The overrides that an open commitment needs when `settings` replace those of the `scheduleContext`.
 * `moved` is the same commitment under the new settings: a date-only due gets new instants in a new zone.
 */
export function overridesFor(commitment, moved, scheduleContext, settings) {
  const { now } = scheduleContext
  const atOnce = afterQuietHours(now + MOMENT, settings)
  const isToCome = createStillToComeTest(commitment, now)
  const movedAlerts = alertsNearNow(moved, { now, settings, timeOverrides: [] })
  return alertsNearNow(commitment, scheduleContext).flatMap(alert => {
    const { key, about } = alert
    const counterpart = movedAlerts.find(other => other.key === key && other.about === about)
    const wasToCome = isToCome(alert)
    if (!counterpart || wasToCome === isToCome(counterpart)) return []
    // The reminder that a day is ending has that day as its key. It is of no use once the day is over.
    if (wasToCome && about === 'endOfDay' && !isAhead({ dueDay: key }, atOnce, settings.timezone)) return []
    if (!wasToCome && about === 'endOfDay' && isDayLivedAgain(alert, counterpart)) return []
    const fireAt = toIso(wasToCome ? atOnce : Math.min(now, alert.fireAt))
    return { commitmentId: commitment.id, key, fireAt, since: toIso(now) }
  })
}

/** Whether its alert is long past, or the clock has gone back to before it was made. */
export const hasExpired = ({ fireAt, since }, now) =>
  toMs(fireAt) < now - MAX_ALERT_SHIFT || toMs(since) > now
