import { eventsOfRound, isAnswer, isCheckin, logPastEvent } from '../commitment/events'
import { isRoundId } from '../commitment/patterns'
import { HOUR, toMs } from '../time'

/*
Which scheduled notifications the phone showed, and how the timeline learns of them.
A scheduled notification is one that the phone accepted: { commitmentId, localId, fireAt, kind, round }.
`localId` is the phone's id for it. Its kind is 'checkin' (the first question), 'nudge' (the same question again),
'reminder' or 'refill'. `round` is the date of the occurrence that it asks about, or null for a one-off.
*/

/** Android's inexact alarms come up to an hour late. One that is still listed long after that was lost. */
export const MAX_LATENESS = 2 * HOUR

/**
 * Splits scheduled notifications by what the phone reports, `{ isAllowed, pendingIds }`, into those that were
 * `shown` and those still `awaited`. The rest never showed. If the phone could not list them, all stay awaited.
 */
export function splitByDelivery(scheduled, { isAllowed, pendingIds }, now) {
  if (!isAllowed) return { shown: [], awaited: [] }
  if (!pendingIds) return { shown: [], awaited: scheduled }
  const isListed = ({ localId }) => pendingIds.includes(localId)
  return {
    shown: scheduled.filter(one => toMs(one.fireAt) <= now && !isListed(one)),
    awaited: scheduled.filter(one => toMs(one.fireAt) + (isListed(one) ? MAX_LATENESS : 0) > now),
  }
}

function shouldBeLogged(commitment, { kind, fireAt, round = null }) {
  const events = eventsOfRound(commitment, round).filter(event => isCheckin(event) || isAnswer(event))
  if (events.some(event => isCheckin(event) && event.at === fireAt)) return false
  const before = events.findLast(({ at }) => at < fireAt)
  // A nudge counts only while a check-in was waiting for its answer.
  if (kind === 'nudge') return before !== undefined && isCheckin(before)
  // checkins.js logs the present round's check-in, but not those of rounds that came and went with the app closed.
  const isEarlierRound = round !== null && round < commitment.round && isRoundId(commitment, round)
  return kind === 'checkin' && isEarlierRound && !before && !events.some(isCheckin)
}

/** Logs those of a commitment's shown notifications that its timeline lacks, also if it has been answered since. */
export function logShownNotifications(commitment, shown, context) {
  const inOrder = [...shown].sort((a, b) => toMs(a.fireAt) - toMs(b.fireAt))
  return inOrder.reduce((current, notification) => {
    if (!shouldBeLogged(current, notification)) return current
    const { fireAt: at, round = null } = notification
    return logPastEvent(current, { kind: 'checkin_sent', via: null, at, round, changes: null }, context)
  }, commitment)
}
