import { lastAnsweredAt, lastAnswerOf } from '../commitment/events'
import { leadTime } from '../commitment/lead'
import { nextRoundOf, takeoverTime } from '../commitment/rounds'
import { atTimeOfDay, DAY, inZone, startOfDay, timeOfDayOf, toIso, toMs } from '../time'
import { afterQuietHours } from './quietHours'

/*
An alert is a time at which an open commitment notifies, if nobody answers it first:
  at       when it falls (ms), and `fireAt` when it notifies, which quiet hours can make later
  kind     'checkin'; 'nudge', which asks again; or 'reminder', which changes no state and logs nothing
  about    the time that it marks: 'checkin', 'lead', 'due', 'endOfDay', or 'nudge' for the days after those
  round    the date of the occurrence that it asks about, or null for a one-off; `isLastRound` if none follows
  key      a name that stays the same when the zone or the quiet hours change, for timeOverrides.js

The functions here take a `scheduleContext`: { now, settings, timeOverrides }.
*/

const DAILY_NUDGES = 3
const DAYS_BETWEEN_LATER_NUDGES = 7
const END_OF_DAY_REMINDER = '17:00'

/** Quiet hours and a change of zone move a notification by less than this. */
export const MAX_ALERT_SHIFT = 3 * DAY

function endOfDayAlerts({ dueAt, dueDay }, settings) {
  if (!dueDay) return []
  const day = startOfDay(dueDay, settings.timezone)
  const at = atTimeOfDay(day, END_OF_DAY_REMINDER).toMillis()
  const isUseful = at > toMs(dueAt) && afterQuietHours(at, settings) <= day.endOf('day').toMillis()
  return isUseful ? [{ at, kind: 'reminder', about: 'endOfDay', key: dueDay }] : []
}

// The lead time and the due time are reminders before the check-in, and nudges after it.
function checkinAndDeadlineAlerts(commitment, settings) {
  const { dueAt, dueDay, nextCheckinAt } = commitment
  const checkinAt = toMs(nextCheckinAt)
  const alertAt = (at, about) => ({
    at,
    about,
    kind: at < checkinAt ? 'reminder' : 'nudge',
    key: dueDay ? `${dueDay} ${about}` : toIso(at),
  })
  return [
    { at: checkinAt, about: 'checkin', kind: 'checkin', key: nextCheckinAt },
    ...(leadTime(commitment) < toMs(dueAt) ? [alertAt(leadTime(commitment), 'lead')] : []),
    alertAt(toMs(dueAt), 'due'),
    ...endOfDayAlerts(commitment, settings),
  ].sort((a, b) => a.at - b.at)
}

// Nudges count from the later of the check-in and the due time. A day with no time keeps its time of day when the
// phone travels, although a check-in that has already come stays at its instant.
function startOfNudges(commitment, zone) {
  const [checkinAt, dueAt] = [toMs(commitment.nextCheckinAt), toMs(commitment.dueAt)]
  if (!commitment.dueDay || checkinAt <= dueAt) return inZone(Math.max(checkinAt, dueAt), zone)
  const answer = lastAnswerOf(commitment)
  if (answer?.kind !== 'not_yet') return inZone(dueAt, zone)
  if (answer.zone === zone) return inZone(checkinAt, zone)
  const chosen = inZone(toMs(answer.changes.nextCheckinAt.to), answer.zone)
  return atTimeOfDay(inZone(checkinAt, zone), timeOfDayOf(chosen))
}

// The nudges 1, 2, 3, 10, 17… days on, without end. Those long before `since` are passed over.
function* nudges(commitment, zone, since) {
  const start = startOfNudges(commitment, zone)
  for (let days = 1; ; days += days < DAILY_NUDGES ? 1 : DAYS_BETWEEN_LATER_NUDGES) {
    const roughlyAt = start.toMillis() + days * DAY
    if (roughlyAt < since - MAX_ALERT_SHIFT) continue
    const at = start.plus({ days }).toMillis()
    const key = commitment.dueDay ? `${commitment.dueDay} nudge ${days}` : toIso(roughlyAt)
    if (at > toMs(commitment.nextCheckinAt)) yield { at, kind: 'nudge', about: 'nudge', key }
  }
}

function* alertsOfOneRound(commitment, settings, since) {
  yield* checkinAndDeadlineAlerts(commitment, settings)
  yield* nudges(commitment, settings.timezone, since)
}

// Each round alerts until the next one's check-in takes over, so ignored rounds never pile up.
function* alertsOfAllRounds(commitment, { settings, timeOverrides }, since) {
  const overrides = timeOverrides.filter(({ commitmentId }) => commitmentId === commitment.id)
  for (let current = commitment; current; current = nextRoundOf(current, settings.timezone)) {
    const takeover = takeoverTime(current, settings.timezone)
    for (const alert of alertsOfOneRound(current, settings, since)) {
      if (alert.at >= takeover) break
      const override = overrides.find(({ key }) => key === alert.key)
      const fireAt = override ? toMs(override.fireAt) : afterQuietHours(alert.at, settings)
      const decidedAt = override ? toMs(override.since) : alert.at
      if (fireAt < takeover)
        yield { ...alert, fireAt, decidedAt, round: current.round, isLastRound: takeover === Infinity }
    }
  }
}

const knownAlerts = new WeakMap()

/**
 * Every alert from a few days before now, without end. Every change plans for all open commitments again, and
 * arithmetic in a zone is slow, so each commitment's alerts are remembered for the day.
 */
export function* recentAndComingAlerts(commitment, scheduleContext) {
  const { now, settings, timeOverrides } = scheduleContext
  const day = Math.floor(now / DAY) * DAY
  let known = knownAlerts.get(commitment)
  if (known?.settings !== settings || known.timeOverrides !== timeOverrides || known.day !== day) {
    known = {
      settings,
      timeOverrides,
      day,
      alerts: [],
      rest: alertsOfAllRounds(commitment, scheduleContext, day),
    }
    knownAlerts.set(commitment, known)
  }
  for (let index = 0; ; index++) yield (known.alerts[index] ??= known.rest.next().value)
}

/**
 * Gives a function that tells whether an alert has yet to notify. An answer settles the alerts that fell before it, even those
 * that quiet hours still hold. An overridden alert counts as falling when the override was made (`decidedAt`).
 */
export function createStillToComeTest(commitment, now) {
  const answeredAt = lastAnsweredAt(commitment, now)
  return ({ kind, fireAt, decidedAt }) => fireAt > now && (kind === 'checkin' || decidedAt > answeredAt)
}

const IMPORTANCE = { reminder: 0, nudge: 1, checkin: 2 }

/** Every alert still to come, soonest first and without end. Of those that notify together, only the chief one. */
export function* upcomingAlerts(commitment, scheduleContext) {
  const isToCome = createStillToComeTest(commitment, scheduleContext.now)
  let chief
  for (const alert of recentAndComingAlerts(commitment, scheduleContext)) {
    if (!isToCome(alert)) continue
    const isLater = !chief || alert.fireAt > chief.fireAt
    if (chief && isLater) yield chief
    if (isLater || IMPORTANCE[alert.kind] > IMPORTANCE[chief.kind]) chief = alert
  }
}
