import { deadlineOf, dueOf, dueProblem } from '../commitment/due'
import { lastAnswerOf } from '../commitment/events'
import { fieldsForDue, leadTime } from '../commitment/lead'
import { advance } from '../commitment/lifecycle'
import { nextRoundOf, takeoverTime } from '../commitment/rounds'
import { needsYou } from '../commitment/state'
import { toMs } from '../time'
import { upcomingAlerts } from './alerts'
import { afterQuietHours } from './quietHours'

// What the screens say about the next notification. Their `scheduleContext` also has `notifies`, which is false while
// notifications are off or not permitted.

function reasonForCheckin(commitment) {
  const checkinAt = toMs(commitment.nextCheckinAt)
  if (lastAnswerOf(commitment)?.kind === 'not_yet') return 'notYet'
  if (checkinAt === toMs(commitment.dueAt)) return leadTime(commitment) < checkinAt ? 'leadPassed' : 'due'
  return checkinAt === leadTime(commitment) ? 'lead' : 'checkin'
}

// Without notifications there are no reminders or nudges, but check-ins still come due inside the app.
function nextCheckinInApp(commitment, zone) {
  const isAhead = !needsYou(commitment) && toMs(commitment.nextCheckinAt) < takeoverTime(commitment, zone)
  const asking = isAhead ? commitment : nextRoundOf(commitment, zone)
  if (!asking) return { kind: 'waiting', about: 'checkin', at: null, fireAt: null, round: commitment.round }
  const at = toMs(asking.nextCheckinAt)
  return { kind: 'checkin', about: 'checkin', at, fireAt: at, round: asking.round }
}

/**
 * What the user will next hear of an open commitment. Every screen that promises a check-in asks here.
 *   kind        'checkin' (the question), 'nudge' (the question again), 'reminder' (of a deadline, before the
 *               question), or 'waiting' (the question is open and nothing more will be sent)
 *   about       'lead', 'due', 'endOfDay', 'nudge', 'notYet', 'leadPassed' (too late for the lead, so at the due
 *               time), 'nextRound' (the check-in of the round after the present one), or 'checkin' where none of these holds
 *   round       the round that it asks about, or null
 *   at          when (ms) it reaches the user, after quiet hours; null while waiting
 *   heldFrom    the time from which quiet hours hold it, or null; `isHeldPastDue` if that crosses the deadline
 *   inAppOnly   no notification comes
 */
export function nextAlert(commitment, scheduleContext) {
  const { settings, notifies } = scheduleContext
  const zone = settings.timezone
  const alert = notifies
    ? upcomingAlerts(commitment, scheduleContext).next().value
    : nextCheckinInApp(commitment, zone)
  const isNextRound = alert.round !== commitment.round
  const isHeld = alert.fireAt > alert.at && afterQuietHours(alert.at, settings) === alert.fireAt
  const deadline = deadlineOf(isNextRound ? nextRoundOf(commitment, zone) : commitment, zone)
  const aboutPresentRound = alert.kind === 'checkin' ? reasonForCheckin(commitment) : alert.about
  return {
    kind: alert.kind,
    about: isNextRound ? 'nextRound' : aboutPresentRound,
    round: alert.round,
    at: alert.fireAt,
    heldFrom: isHeld ? alert.at : null,
    isHeldPastDue: isHeld && alert.at <= deadline && alert.fireAt > deadline,
    inAppOnly: !notifies,
  }
}

/** What `nextAlert` would say after a Not yet now, with or without a chosen time. */
export function alertAfterNotYet(commitment, scheduleContext, askAt) {
  const action = { type: 'not_yet', round: commitment.round, askAt }
  return nextAlert(
    advance(commitment, action, { ...scheduleContext, newId: () => 'preview' }),
    scheduleContext,
  )
}

/**
 * The first check-in for a due and a lead that are not yet saved, or null. It falls `at` an instant (ms), and notifies
 * at `fireAt`, after quiet hours.
 */
export function previewCheckin(due, leadMin, { settings, notifies, now }) {
  const { timezone } = settings
  if (dueProblem(due, now, timezone)) return null
  const at = toMs(fieldsForDue(dueOf(due), leadMin, { now, settings }).nextCheckinAt)
  const fireAt = notifies ? afterQuietHours(at, settings) : at
  return { at, fireAt, isHeldPastDue: fireAt > deadlineOf(due, timezone) }
}
