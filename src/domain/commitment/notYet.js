import { afterQuietHours } from '../schedule/quietHours'
import { atTimeOfDay, DAY, HOUR, inZone, timeOfDayOf, toIso, toMs, wholeMinute } from '../time'
import { dueProblem } from './due'
import { lastAnswerOf } from './events'
import { tomorrowMorning } from './quickOptions'
import { takeoverTime } from './rounds'

// Not yet sets when the app asks again. It never moves the deadline.

const EVENING = '19:00'
const EVENING_OFFERED_UNTIL = '17:30'

/** Whether it is waiting out a Not yet. */
export const isPostponed = commitment =>
  commitment.state === 'active' && lastAnswerOf(commitment)?.kind === 'not_yet'

/**
 * When (ms) Not yet asks again, after quiet hours: at `askAt` if the user chose a time, and otherwise in 24 hours,
 * or in an hour where the next round would have taken over by then. Null if even that is too late.
 */
export function notYetTime(commitment, askAt, { now, settings }) {
  const wishes = askAt ? [wholeMinute(toMs(askAt))] : [now + DAY, now + HOUR]
  const takeover = takeoverTime(commitment, settings.timezone)
  return wishes.map(at => afterQuietHours(at, settings)).find(at => at < takeover) ?? null
}

/** Why the app cannot ask at a chosen time: 'missing', 'past', 'tooFar' or 'afterNextRound'. Null if it can. */
export const askAtProblem = (commitment, askAt, context) =>
  dueProblem({ dueAt: askAt }, context.now, context.settings.timezone) ??
  (notYetTime(commitment, askAt, context) === null ? 'afterNextRound' : null)

/** The fields that Not yet sets. One that only waits for the next round does not count against the free limit. */
export function fieldsAfterNotYet(commitment, askAt, context) {
  const at = notYetTime(commitment, askAt, context)
  return {
    state: 'active',
    snoozeCount: commitment.snoozeCount + (at === null ? 0 : 1),
    nextCheckinAt: toIso(at ?? takeoverTime(commitment, context.settings.timezone)),
  }
}

/**
 * The one-tap times for being asked later, as `{ key, askAt, at }`. The key is 'hour', and 'evening' or 'morning'.
 * `askAt` goes in the action, and `at` (ms) is when the app would ask once quiet hours are counted in.
 */
export function askLaterOptions(commitment, context) {
  const { now, settings } = context
  const local = inZone(now, settings.timezone)
  const later =
    timeOfDayOf(local) < EVENING_OFFERED_UNTIL
      ? { key: 'evening', askAt: toIso(atTimeOfDay(local, EVENING).toMillis()) }
      : { key: 'morning', askAt: tomorrowMorning(now, settings.timezone).dueAt }
  return [{ key: 'hour', askAt: toIso(wholeMinute(now + HOUR)) }, later]
    .map(option => ({ ...option, at: notYetTime(commitment, option.askAt, context) }))
    .filter(({ at }) => at !== null)
}
