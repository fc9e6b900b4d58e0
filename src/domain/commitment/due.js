import { dayWithoutTime } from 'commitment-reader/dayWithoutTime'
import { atTimeOfDay, inZone, startOfDay, toIso, toMs, wholeMinute } from '../time'

/*
A due is `{ dueAt, dueDay }`, so a commitment is one too. `dueAt` is an instant, which drives sorting and the
check-in. `dueDay` is null, or a calendar date for a promise with no time ("by Friday"), which then decides what
is shown and when the deadline passes.
*/

/** Due dates lie before this year. */
export const YEAR_LIMIT = 2200

/** When a day with no time has its check-in, and what "tomorrow morning" means. */
export const MORNING = '09:00'

export const dueOf = ({ dueAt, dueDay = null }) => ({ dueAt, dueDay })

export const dueAtTime = ms => ({ dueAt: toIso(wholeMinute(ms)), dueDay: null })

/** Any time on the day written YYYY-MM-DD. */
export const dueOnDay = (dueDay, now, zone) => ({
  dueAt: toIso(dayWithoutTime(startOfDay(dueDay, zone), inZone(now, zone)).toMillis()),
  dueDay,
})

/** The instant (ms) from which it is overdue. */
export const deadlineOf = ({ dueAt, dueDay }, zone) =>
  dueDay ? startOfDay(dueDay, zone).endOf('day').toMillis() + 1 : wholeMinute(toMs(dueAt))

export const isAhead = (due, now, zone) => deadlineOf(due, zone) > now

/** Whether two read the same. Seconds are never shown, and neither is the instant behind a day. */
export const isSameDue = (a, b) =>
  a.dueDay || b.dueDay ? a.dueDay === b.dueDay : wholeMinute(toMs(a.dueAt)) === wholeMinute(toMs(b.dueAt))

/** Why a commitment cannot be given this due: 'missing', 'past' or 'tooFar'. Null if it can. */
export function dueProblem(due, now, zone) {
  if (!due?.dueAt) return 'missing'
  if (!(toMs(due.dueAt) < Date.UTC(YEAR_LIMIT, 0))) return 'tooFar'
  return isAhead(due, now, zone) ? null : 'past'
}

/** A due that is ahead, as it is stored. A day whose instant has passed gets a later one, for its check-in. */
export function dueToStore({ dueAt, dueDay }, now, zone) {
  if (!dueDay) return dueAtTime(toMs(dueAt))
  return toMs(dueAt) > now ? { dueAt, dueDay } : dueOnDay(dueDay, now, zone)
}

/** The morning of a day with no time, whether or not it has passed. */
export const morningOf = (dueDay, zone) => toIso(atTimeOfDay(startOfDay(dueDay, zone), MORNING).toMillis())

/** The calendar date on which a due falls. */
export const dateOf = ({ dueAt, dueDay }, zone) => dueDay ?? inZone(toMs(dueAt), zone).toISODate()
