import { agendaOf } from './agenda'
import { changed, eventsAsOf, isAnswer, isCheckin, logged } from '../commitment/events'
import { isOpen, needsYou } from '../commitment/lifecycle'
import { afterQuietHours } from './quietHours'
import { HOUR, toIso, toMs } from '../time'

/*
What time does to a commitment. A record is a notification that the phone accepted:
{ commitmentId, localId, fireAt, kind }, where `kind` is 'first', 'again' or 'reminder'.
*/

/** Android's inexact alarms come up to an hour late. One that is still listed long after that was lost. */
export const MAX_LATENESS = 2 * HOUR

/**
 * Tells from what the phone says, `{ isAllowed, pendingIds }`, which records have `fired` and which are still
 * `awaited`. The rest never showed. Where the phone could not list its notifications, all stay awaited.
 */
export function splitByDelivery(records, { isAllowed, pendingIds }, now) {
  if (!isAllowed) return { fired: [], awaited: [] }
  if (!pendingIds) return { fired: [], awaited: records }
  const isListed = record => pendingIds.includes(record.localId)
  return {
    fired: records.filter(record => toMs(record.fireAt) <= now && !isListed(record)),
    awaited: records.filter(record => toMs(record.fireAt) + (isListed(record) ? MAX_LATENESS : 0) > now),
  }
}

const isLogged = ({ events }, at) =>
  events.slice(events.findLastIndex(isAnswer) + 1).some(event => isCheckin(event) && event.at === at)

// `changes.fireAt` says when the notification comes instead, or with null that there is none.
function comeDue(commitment, records, context) {
  const at = commitment.nextCheckinAt
  // After Undo or an import, the records can still be those of another check-in.
  const isItsOwn = ({ kind, fireAt }) =>
    kind === 'first' && (fireAt === at || toMs(fireAt) === afterQuietHours(toMs(at), context.settings))
  const fireAt = records.find(isItsOwn)?.fireAt ?? null
  const changes = fireAt === at ? null : { fireAt: { from: at, to: fireAt } }
  // Whatever was logged for it before the clock went back gives way to what happens this time.
  return changed(
    { ...commitment, events: eventsAsOf(commitment, toMs(at) - 1) },
    { state: 'needs_checkin' },
    { kind: 'checkin_sent', via: null, at, changes },
    context,
  )
}

function followClock(commitment, records, context) {
  const isDue = commitment.nextCheckinAt <= toIso(context.now)
  if (isDue === needsYou(commitment)) return commitment
  // After the clock went back the check-in stays in the log, unseen, until it comes due again or is answered.
  return isDue ? comeDue(commitment, records, context) : { ...commitment, state: 'active' }
}

function askedAgain(commitment, { kind, fireAt: at }, context) {
  const isNew = kind === 'again' && at > commitment.nextCheckinAt && !isLogged(commitment, at)
  return isNew
    ? logged(commitment, { kind: 'checkin_sent', via: null, at, changes: null }, context)
    : commitment
}

/**
 * Brings the state in line with the clock, and logs each repeat that fired. The records are this commitment's, and
 * the context's settings those that they were scheduled under.
 */
export function catchUp(commitment, { fired = [], awaited = [] }, context) {
  if (!isOpen(commitment)) return commitment
  const current = followClock(commitment, [...fired, ...awaited], context)
  return fired.reduce((next, record) => askedAgain(next, record, context), current)
}

/** Those of the open commitments that time has changed, as they are now. */
export function catchUpAll(commitments, { fired, awaited }, context) {
  const notifiedIds = new Set(fired.map(record => record.commitmentId))
  const notified = fired.length > 0 ? commitments.filter(({ id }) => notifiedIds.has(id)) : []
  return [...new Set([...agendaOf(commitments).outOfStep(context.now), ...notified])].flatMap(commitment => {
    const isOwn = record => record.commitmentId === commitment.id
    const next = catchUp(commitment, { fired: fired.filter(isOwn), awaited: awaited.filter(isOwn) }, context)
    return next === commitment ? [] : [next]
  })
}
