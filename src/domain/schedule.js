import { afterQuietHours } from './quietHours'
import { DAY, HOUR, inZone, MINUTE, toMs } from './time'

const DAILY_REPEATS = 3
const WEEK = 7

/** How far clock changes can move "the same local time" from a whole number of 24 hours. */
export const DRIFT = 2 * HOUR

/** When to ask first. A lead that reaches into the past gives the due time, or saving would ask at once. */
export function firstCheckinAt({ dueAt, leadMin }, now) {
  const early = toMs(dueAt) - leadMin * MINUTE
  return early > now ? early : toMs(dueAt)
}

// Each change plans for every open commitment, and a commitment never changes in place, so this is worked out once.
const knownInstants = new WeakMap()

function instantsOf(commitment) {
  let instants = knownInstants.get(commitment)
  if (!instants) {
    const { state, events, nextCheckinAt, dueAt } = commitment
    const first = toMs(nextCheckinAt)
    const checkin = state === 'needs_checkin' ? events.findLast(({ changes }) => changes?.state) : null
    const hold = checkin?.changes.fireAt
    instants = { first, last: Math.max(first, toMs(dueAt)), checkin, heldUntil: hold ? toMs(hold.to) : 0 }
    knownInstants.set(commitment, instants)
  }
  return instants
}

// The first check-in, the due time if that is later, then 1, 2, 3, 10, 17… days on.
function* askingTimes(commitment, timezone, now) {
  const { first, last } = instantsOf(commitment)
  yield { at: first, kind: 'first' }
  if (last > first) yield { at: last, kind: 'due' }
  const start = inZone(last, timezone)
  // Quiet hours hold a notification for under two days, so older repeats need no calendar arithmetic.
  const firstRelevantDay = (now - last) / DAY - 3
  for (let days = 1; ; days += days < DAILY_REPEATS ? 1 : WEEK) {
    if (days >= firstRelevantDay) yield { at: start.plus({ days }).toMillis(), kind: 'again' }
  }
}

/** The event of an unanswered check-in whose notification quiet hours still hold, if there is one. */
export function heldCheckin(commitment, now) {
  const { checkin, heldUntil } = instantsOf(commitment)
  return heldUntil > now ? checkin : null
}

// A held notification comes when it was said to, even if the quiet hours that held it have been lifted since.
function* firingTimes(commitment, settings, now) {
  const hold = heldCheckin(commitment, now)?.changes.fireAt
  let held = hold && { at: toMs(hold.from), fireAt: afterQuietHours(toMs(hold.to), settings), kind: 'first' }
  for (const ask of askingTimes(commitment, settings.timezone, now)) {
    const fireAt = afterQuietHours(ask.at, settings)
    if (held?.fireAt <= fireAt) {
      yield held
      held = null
    }
    yield { ...ask, fireAt }
  }
}

/**
 * Every notification still to come if an open commitment is never answered, soonest first and without end:
 * `{ at, fireAt, kind }`, where `fireAt` is `at` moved out of quiet hours and `kind` is first, due or again.
 */
export function* upcomingAsks(commitment, settings, now) {
  let latest = now
  for (const ask of firingTimes(commitment, settings, now)) {
    if (ask.fireAt <= latest) continue
    latest = ask.fireAt
    yield ask
  }
}

/** No later than the first of `upcomingAsks` after `since`, by plain arithmetic and so without a zone. */
export function earliestAsk(commitment, since) {
  const { first, last, heldUntil } = instantsOf(commitment)
  if (first > since) return first
  if (heldUntil > since) return since
  if (last > since) return last
  const days = Math.max(1, Math.ceil((since - last) / DAY))
  const repeatDay =
    days <= DAILY_REPEATS ? days : DAILY_REPEATS + Math.ceil((days - DAILY_REPEATS) / WEEK) * WEEK
  return last + repeatDay * DAY - DRIFT
}

/** The first check-in of a commitment not yet saved, if quiet hours would hold it past its due time. */
export function heldPastDue(fields, settings, now) {
  const at = firstCheckinAt(fields, now)
  const fireAt = afterQuietHours(at, settings)
  return fireAt > toMs(fields.dueAt) ? { at, fireAt } : null
}
