import { afterQuietHours } from './quietHours'
import { DAY, inZone, MINUTE, toMs } from './time'

const DAILY_REPEATS = 3

/** When to ask first. A lead that reaches into the past gives the due time, or saving would ask at once. */
export function firstCheckinAt({ dueAt, leadMin }, now) {
  const early = toMs(dueAt) - leadMin * MINUTE
  return early > now ? early : toMs(dueAt)
}

// The first check-in, the due time if that is later, then 1, 2, 3, 10, 17… days on.
function* askingTimes({ nextCheckinAt, dueAt }, timezone, now) {
  const first = toMs(nextCheckinAt)
  const last = Math.max(first, toMs(dueAt))
  yield { at: first, kind: 'first' }
  if (last > first) yield { at: last, kind: 'due' }
  const start = inZone(last, timezone)
  // Quiet hours hold a notification for under two days, so older repeats need no calendar arithmetic.
  const firstRelevantDay = (now - last) / DAY - 3
  for (let days = 1; ; days += days < DAILY_REPEATS ? 1 : 7) {
    if (days >= firstRelevantDay) yield { at: start.plus({ days }).toMillis(), kind: 'again' }
  }
}

/**
 * Every notification still to come if an open commitment is never answered, soonest first and without end:
 * `{ at, fireAt, kind }`, where `fireAt` is `at` moved out of quiet hours and `kind` is first, due or again.
 */
export function* upcomingAsks(commitment, settings, now) {
  let latest = now
  for (const ask of askingTimes(commitment, settings.timezone, now)) {
    const fireAt = afterQuietHours(ask.at, settings)
    if (fireAt <= latest) continue
    latest = fireAt
    yield { ...ask, fireAt }
  }
}

/** The first check-in of a commitment not yet saved, if quiet hours would hold it past its due time. */
export function heldPastDue(fields, settings, now) {
  const at = firstCheckinAt(fields, now)
  const fireAt = afterQuietHours(at, settings)
  return fireAt > toMs(fields.dueAt) ? { at, fireAt } : null
}
