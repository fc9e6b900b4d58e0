import { afterQuietHours } from './quietHours'
import { DAY, HOUR, inZone, MINUTE, toIso, toMs } from './time'

const DAILY_REPEATS = 3
const WEEK = 7

/** How far clock changes can move "the same local time" from a whole number of 24 hours. */
export const DRIFT = 2 * HOUR

/** When to ask first. A lead that reaches into the past gives the due time, or saving would ask at once. */
export function firstCheckinAt({ dueAt, leadMin }, now) {
  const early = toMs(dueAt) - leadMin * MINUTE
  return early > now ? early : toMs(dueAt)
}

// Each change plans for every open commitment, and a commitment never changes in place, so it is parsed once.
const knownInstants = new WeakMap()

function instantsOf(commitment) {
  let instants = knownInstants.get(commitment)
  if (!instants) {
    const first = toMs(commitment.nextCheckinAt)
    instants = { first, last: Math.max(first, toMs(commitment.dueAt)) }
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

// The ask that was being held when quiet hours or the zone last changed, unless it has been answered since.
function carriedAsk({ id, nextCheckinAt }, { carriedOver }) {
  return carriedOver?.asks.find(ask => ask.commitmentId === id && ask.at >= nextCheckinAt)
}

// It follows the new quiet hours, but if those would have released it already, it comes when it was going to.
function releaseOf({ at, fireAt, kind }, settings) {
  const released = afterQuietHours(toMs(at), settings)
  const isAhead = released > toMs(settings.carriedOver.since)
  return { at: toMs(at), fireAt: isAhead ? released : afterQuietHours(toMs(fireAt), settings), kind }
}

function* firingTimes(commitment, settings, now) {
  const since = settings.carriedOver ? toMs(settings.carriedOver.since) : -Infinity
  const carried = carriedAsk(commitment, settings)
  let held = carried && releaseOf(carried, settings)
  for (const ask of askingTimes(commitment, settings.timezone, now)) {
    // An ask from before the change was either delivered or carried over.
    if (ask.at <= since) continue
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

/**
 * The settings' next `carriedOver`, for quiet hours or a zone that change now: the asks that the old ones
 * are holding. Without it the new ones would drop those, or hold again what has been delivered.
 */
export function carryOver(commitments, oldSettings, now) {
  const asks = commitments.flatMap(commitment => {
    const { at, fireAt, kind } = upcomingAsks(commitment, oldSettings, now).next().value
    if (at > now) return []
    // The time first promised stands, whatever a picker passed through on its way.
    const earlier = carriedAsk(commitment, oldSettings)
    const promised = earlier?.at === toIso(at) && toMs(earlier.fireAt) > now ? earlier.fireAt : toIso(fireAt)
    return { commitmentId: commitment.id, at: toIso(at), fireAt: promised, kind }
  })
  return { since: toIso(now), asks }
}

/** No later than the first of `upcomingAsks` after `since`, by plain arithmetic and so without a zone. */
export function earliestAsk(commitment, settings, since) {
  const { first, last } = instantsOf(commitment)
  if (first > since) return first
  if (carriedAsk(commitment, settings)) return since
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
