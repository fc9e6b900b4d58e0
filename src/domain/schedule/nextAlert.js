import { deadlineOf, dueProblem, dueToStore } from '../commitment/due'
import { isAnswer } from '../commitment/events'
import { firstCheckinAt, leadFor, leadTime } from '../commitment/lead'
import { needsYou } from '../commitment/lifecycle'
import { afterQuietHours } from './quietHours'
import { upcomingAlerts } from './alerts'
import { toMs } from '../time'

const checkinTime = ({ nextCheckinAt }) => toMs(nextCheckinAt)

function aboutCheckin(commitment) {
  if (commitment.events.findLast(isAnswer)?.kind === 'not_yet') return 'notYet'
  if (checkinTime(commitment) === toMs(commitment.dueAt)) return commitment.leadMin > 0 ? 'leadPassed' : 'due'
  return checkinTime(commitment) === leadTime(commitment) ? 'lead' : 'checkin'
}

/**
 * What the user will next hear of an open commitment, given the `scheduleContext`, `{ settings, notifies, now }`.
 * Every screen that promises a check-in asks here.
 *   kind           'first', 'again', 'reminder', or 'waiting': the question is open and nothing more will be sent
 *   about          'lead', 'due', 'endOfDay', 'repeat', 'notYet', 'leadPassed', or 'checkin' where none of these holds
 *   at             when (ms), or null while waiting
 *   heldFrom       the time from which quiet hours hold it, or null; `isHeldPastDue` if that crosses the deadline
 *   inAppOnly      no notification comes
 */
export function nextAlert(commitment, { settings, notifies, now }) {
  const at = checkinTime(commitment)
  const inApp = needsYou(commitment)
    ? { kind: 'waiting', at: null, fireAt: null }
    : { kind: 'first', at, fireAt: at }
  const ask = notifies
    ? upcomingAlerts(commitment, settings, now).next().value
    : { ...inApp, about: 'checkin' }
  const isHeld = ask.fireAt > ask.at && afterQuietHours(ask.at, settings) === ask.fireAt
  const deadline = deadlineOf(commitment, settings.timezone)
  return {
    kind: ask.kind,
    about: ask.kind === 'first' ? aboutCheckin(commitment) : ask.about,
    at: ask.fireAt,
    heldFrom: isHeld ? ask.at : null,
    isHeldPastDue: isHeld && ask.at <= deadline && ask.fireAt > deadline,
    inAppOnly: !notifies,
  }
}

/** For a due and a lead not yet saved: the first check-in, `{ at, fireAt, isHeldPastDue }`, or null. */
export function previewCheckin(due, leadMin, { settings, notifies, now }) {
  const { timezone } = settings
  if (dueProblem(due, now, timezone)) return null
  const at = firstCheckinAt({ ...dueToStore(due, now, timezone), leadMin: leadFor(due, leadMin) }, now)
  const fireAt = notifies ? afterQuietHours(at, settings) : at
  return { at, fireAt, isHeldPastDue: fireAt > deadlineOf(due, timezone) }
}
