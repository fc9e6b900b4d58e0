import { eventsAsOf, lastAnswerOf, logChange } from '../commitment/events'
import { atRound, takeoverTime } from '../commitment/rounds'
import { presentRoundId } from '../commitment/presentRound'
import { isOpen, isRepeating, needsYou } from '../commitment/state'
import { DAY, MINUTE, toIso, toMs } from '../time'
import { logShownNotifications } from './delivery'
import { afterQuietHours } from './quietHours'

// What the passing of time does to a commitment: check-ins come due, and rounds take over from each other.

// The event 'checkin_sent' means that the check-in came due, with or without a notification.
// `changes.fireAt` tells the timeline when the notification comes instead, or with null that there is none.
function logCheckin(commitment, scheduled, context) {
  const at = commitment.nextCheckinAt
  // After Undo or an import, the scheduled notifications can still be those of another check-in.
  const isItsOwn = ({ kind, fireAt }) =>
    kind === 'checkin' && (fireAt === at || toMs(fireAt) === afterQuietHours(toMs(at), context.settings))
  const fireAt = scheduled.find(isItsOwn)?.fireAt ?? null
  const changes = fireAt === at ? null : { fireAt: { from: at, to: fireAt } }
  // If this check-in was logged before the clock went back, the new entry replaces that one.
  return logChange(
    { ...commitment, events: eventsAsOf(commitment, toMs(at) - 1) },
    { state: 'needs_checkin' },
    { kind: 'checkin_sent', via: null, at, changes },
    context,
  )
}

function withStateByClock(commitment, scheduled, context) {
  const checkinAt = toMs(commitment.nextCheckinAt)
  const isDue = checkinAt <= context.now && checkinAt < takeoverTime(commitment, context.settings.timezone)
  if (isDue === needsYou(commitment)) return commitment
  // After the clock went back, the check-in stays in the log, unseen, until it comes due again or is answered.
  return isDue ? logCheckin(commitment, scheduled, context) : { ...commitment, state: 'active' }
}

// A Not yet that was given while the clock ran ahead would otherwise silence the commitment until that date.
function withNotYetAtMostADayAway(commitment, { now, settings }) {
  const answer = lastAnswerOf(commitment)
  // Phones correct their clocks by a few seconds all the time.
  if (answer?.kind !== 'not_yet' || toMs(answer.at) <= now + MINUTE) return commitment
  const latest = afterQuietHours(now + DAY, settings)
  return toMs(commitment.nextCheckinAt) > latest
    ? { ...commitment, nextCheckinAt: toIso(latest) }
    : commitment
}

function withRoundByClock(commitment, { now, settings: { timezone } }) {
  const hasClockGoneBack = toMs(commitment.updatedAt) > now
  if (!isRepeating(commitment) || !(hasClockGoneBack || takeoverTime(commitment, timezone) <= now))
    return commitment
  const id = presentRoundId(commitment, now, timezone)
  return id && id !== commitment.round ? atRound(commitment, id, timezone) : commitment
}

/**
 * Brings a commitment up to the clock, and logs its notifications that were `shown`.
 * The `awaited` ones are scheduled but have not been shown yet.
 * The context's settings are those that the notifications were scheduled under.
 */
export function catchUp(commitment, { shown = [], awaited = [] }, context) {
  let current = commitment
  if (isOpen(commitment)) {
    const scheduled = [...shown, ...awaited]
    // The round that was the present one has its check-in logged before a later round takes over.
    current = withRoundByClock(withStateByClock(current, scheduled, context), context)
    current = withStateByClock(withNotYetAtMostADayAway(current, context), scheduled, context)
  }
  return logShownNotifications(current, shown, context)
}

/** A quick test, for every open commitment at every tick, of whether `catchUp` might change it. */
export const mayNeedCatchingUp = (commitment, nowIso) =>
  commitment.nextCheckinAt <= nowIso !== needsYou(commitment) ||
  commitment.updatedAt > nowIso ||
  isRepeating(commitment)
