import { lastAnsweredAt } from '../commitment/events'
import { leadTime } from '../commitment/lead'
import { afterQuietHours } from './quietHours'
import { atTimeOfDay, DAY, HOUR, inZone, startOfDay, toIso, toMs } from '../time'

/*
When an open commitment asks, if it is never answered. An ask is { at, fireAt, kind, about, key }:
  at      when it falls, and `fireAt` when it notifies, which quiet hours can make later
  kind    'first' (the check-in), 'again' (it has no answer) or 'reminder' (changes and logs nothing)
  about   'checkin', 'lead', 'due', 'endOfDay' or 'repeat'
  key     names it whatever the zone and the quiet hours
*/

const DAILY_REPEATS = 3
const WEEK = 7
const END_OF_DAY_REMINDER = '17:00'
const MAX_ZONE_OFFSET = 14 * HOUR

/** Quiet hours and a change of zone move a notification by less than this. */
export const MAX_SHIFT = 3 * DAY

/** How far clock changes can move "the same local time" from a whole number of 24 hours. */
const DRIFT = 2 * HOUR

// Each change plans for every open commitment, and a commitment never changes in place, so it is parsed once.
const knownInstants = new WeakMap()

function instantsOf(commitment) {
  let instants = knownInstants.get(commitment)
  if (!instants) {
    const [first, due, setAt] = [
      toMs(commitment.nextCheckinAt),
      toMs(commitment.dueAt),
      lastAnsweredAt(commitment),
    ]
    instants = { first, due, setAt, lead: leadTime(commitment), last: Math.max(first, due) }
    knownInstants.set(commitment, instants)
  }
  return instants
}

function endOfDayAsks({ dueDay }, { due, setAt }, settings) {
  if (!dueDay) return []
  const day = startOfDay(dueDay, settings.timezone)
  const at = atTimeOfDay(day, END_OF_DAY_REMINDER).toMillis()
  const isOfUse = at > Math.max(due, setAt) && afterQuietHours(at, settings) <= day.endOf('day').toMillis()
  return isOfUse ? [{ at, kind: 'reminder', about: 'endOfDay', key: dueDay }] : []
}

// The check-in, and whichever of the lead time and the deadline lay ahead when it was set.
function fixedAsks(commitment, settings) {
  const instants = instantsOf(commitment)
  const { first, lead, due, setAt } = instants
  const askAt = (at, about) => ({ at, about, kind: at < first ? 'reminder' : 'again', key: toIso(at) })
  const deadlines = [askAt(due, 'due'), ...(lead < due ? [askAt(lead, 'lead')] : [])]
  return [
    { ...askAt(first, 'checkin'), kind: 'first' },
    ...deadlines.filter(({ at }) => at > setAt && at !== first),
    ...endOfDayAsks(commitment, instants, settings),
  ].sort((a, b) => a.at - b.at)
}

// Then 1, 2, 3, 10, 17… days on. Repeats long before `since` cost no calendar arithmetic.
function* askingTimes(commitment, settings, since) {
  const fixed = fixedAsks(commitment, settings)
  const { last } = instantsOf(commitment)
  while (fixed[0]?.at <= last) yield fixed.shift()
  const start = inZone(last, settings.timezone)
  for (let days = 1; ; days += days < DAILY_REPEATS ? 1 : WEEK) {
    const nominal = last + days * DAY
    if (nominal < since - MAX_SHIFT) continue
    const at = start.plus({ days }).toMillis()
    // Far enough west of where it was set, the evening of the due day follows the first repeat.
    while (fixed[0]?.at <= at) yield fixed.shift()
    yield { at, kind: 'again', about: 'repeat', key: toIso(nominal) }
  }
}

const knownPins = new WeakMap()

function pinsOf({ id }, { pinned }) {
  if (!knownPins.has(pinned)) {
    const byCommitment = new Map()
    for (const pin of pinned)
      byCommitment.set(pin.commitmentId, [...(byCommitment.get(pin.commitmentId) ?? []), pin])
    knownPins.set(pinned, byCommitment)
  }
  return knownPins.get(pinned).get(id)
}

// One that is pinned (see pins.js) notifies as its pin says.
function* timedAsks(commitment, settings, since) {
  const pins = pinsOf(commitment, settings)
  for (const ask of askingTimes(commitment, settings, since)) {
    const pin = pins?.find(({ key }) => key === ask.key)
    yield { ...ask, fireAt: pin ? toMs(pin.fireAt) : afterQuietHours(ask.at, settings) }
  }
}

const knownAsks = new WeakMap()

/** Every ask from a few days before `since`, without end. Each plan needs much the same, so they are remembered. */
export function* asksSince(commitment, settings, since) {
  const day = Math.floor(since / DAY) * DAY
  let known = knownAsks.get(commitment)
  if (known?.settings !== settings || known.day !== day) {
    known = { settings, day, asks: [], rest: timedAsks(commitment, settings, day) }
    knownAsks.set(commitment, known)
  }
  for (let nth = 0; ; nth++) yield (known.asks[nth] ??= known.rest.next().value)
}

const WEIGHT = { reminder: 0, again: 1, first: 2 }

/** Every notification still to come, soonest first and without end. Asks that land together are one. */
export function* upcomingAlerts(commitment, settings, now) {
  let waiting
  for (const ask of asksSince(commitment, settings, now)) {
    if (ask.fireAt <= now) continue
    if (waiting && ask.fireAt > waiting.fireAt) yield waiting
    if (!waiting || ask.fireAt > waiting.fireAt || WEIGHT[ask.kind] > WEIGHT[waiting.kind]) waiting = ask
  }
}

/** A time before every ask that has yet to notify, held or not. It stays the same for up to an hour. */
export function owedSince(settings, now) {
  let heldSince = now
  while (afterQuietHours(heldSince, settings) > now) heldSince -= HOUR
  return Math.floor(heldSince / HOUR) * HOUR - DRIFT
}

/** No later than the first of `upcomingAlerts` after `since`, by plain arithmetic and so without a zone. */
export function earliestAsk(commitment, settings, since) {
  if (pinsOf(commitment, settings)) return since
  const { first, lead, due, last } = instantsOf(commitment)
  const days = Math.max(1, Math.ceil((since - last) / DAY))
  const repeatDay =
    days <= DAILY_REPEATS ? days : DAILY_REPEATS + Math.ceil((days - DAILY_REPEATS) / WEEK) * WEEK
  let earliest = last + repeatDay * DAY - DRIFT
  if (first > since && first < earliest) earliest = first
  if (lead > since && lead < earliest) earliest = lead
  if (due > since && due < earliest) earliest = due
  if (!commitment.dueDay) return earliest
  const evening = toMs(`${commitment.dueDay}T${END_OF_DAY_REMINDER}Z`)
  return evening + MAX_ZONE_OFFSET > since
    ? Math.min(earliest, Math.max(due, evening - MAX_ZONE_OFFSET))
    : earliest
}
