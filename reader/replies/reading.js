import { DateTime } from 'luxon'
import { toInstant, toWall } from '../due/calendar.js'
import { dueFields, isExactDelay, resolve } from '../due/resolve.js'
import { namesADay, namesATime } from '../phrases/join.js'
import { dateOrder } from '../phrases/regions.js'
import { phrases } from '../text/patterns.js'
import { MOVE_VERB } from '../text/vocabulary.js'
import { instantOfDeed } from './doneTime.js'
import { countsFromTheDeadline } from './newTime.js'

const KEEPS_THE_DAY = phrases`${MOVE_VERB}, make (?:it|that), instead, later, earlier, back, forward`
const POSTPONES = /\b(?:push|bump|postpon|delay|defer|extend)(?!.*\b(?:forward|up|earlier)\b)/
const SETS_THE_DEADLINE = phrases`(?<!not (?:\w+ )?)${MOVE_VERB}, make it, (?:wants?|needs?) it,
  (?:due|deadline)(?: is|'s)?(?: now)? in`

/**
 * All that is needed to work out a reply's time: the setting that `resolve` takes, and the commitment's
 * `deadline`, which is midnight for a day with no time. `text` is the normalized reply.
 */
export function settingOf({ commitment: { dueAt, dueDay }, now: instant, timezone, locale }, text) {
  const zone = timezone ?? 'UTC'
  const now = toWall(instant, zone)
  const setting = {
    instant,
    zone,
    hasZone: Boolean(timezone),
    locale,
    now,
    order: dateOrder(locale, zone),
    text,
  }
  const currentDue = new Date(dueAt ?? Number.NaN)
  if (Number.isNaN(currentDue.getTime())) return setting

  const wall = toWall(currentDue, zone)
  const dayOfDue = dueDay ? DateTime.fromISO(dueDay, { zone: 'utc' }) : wall.startOf('day')
  return {
    ...setting,
    currentDue,
    dayOfDue,
    isWholeDay: Boolean(dueDay),
    deadline: dueDay ? toInstant(dayOfDue.plus({ days: 1 }), zone) : currentDue,
    usualTime: dueDay ? undefined : { hour: wall.hour, minute: wall.minute },
    firstDay: KEEPS_THE_DAY.test(text) ? dayOfDue : undefined,
  }
}

/** The new deadline. "Later today" is not the time that is already set, and "push to Friday" is no earlier. */
function newDue(said, setting) {
  const { currentDue, zone, now, text } = setting
  const due = resolve(said, setting)
  if (!due || !currentDue || due.instant > currentDue) return due
  const dueWall = toWall(currentDue, zone)
  const fromThen = () => resolve(said, { ...setting, instant: currentDue, now: dueWall })
  const isDueToday = dueWall.hasSame(now, 'day')
  if (POSTPONES.test(text)) {
    // "Tomorrow" cannot be counted from another day, but "Friday" and "at 4" can.
    const recurs = !said.shift && !said.period && !said.day && (!namesADay(said) || 'weekday' in said)
    return isDueToday || recurs ? fromThen() : null
  }
  return isDueToday && !('hour' in said) && due.instant >= currentDue ? fromThen() : due
}

/** When to ask again. A day with no time means its morning, so that the day is still there to use. */
function timeToAsk(said, { instant, zone, locale, now, text, currentDue, dayOfDue }) {
  const setting = { instant, zone, locale, now, text }
  if (!countsFromTheDeadline(said)) return resolve(said, setting)?.instant
  if (!currentDue) return undefined
  // "An hour before" and "the day before".
  const firstDay = said.shift.minutes && !namesATime(said) ? undefined : dayOfDue
  return resolve({ ...said, origin: 'due' }, { ...setting, currentDue, firstDay })?.instant
}

/** "Give me 20 minutes" must not pull forward a deadline that is days away. */
function isDelayBeforeDeadline(said, setting) {
  const isDelay = said.origin === 'now' && !namesADay(said) && !SETS_THE_DEADLINE.test(setting.text)
  return isDelay && timeToAsk(said, setting) < setting.deadline
}

/**
 * The whole reading for an action and what was `said` of its time, if anything. The rules and a model's answer
 * both end here, so that the calendar is the same for both. Without a zone only an exact span gives a time.
 */
export function readingOf(action, said, setting) {
  const reading = { action, ...dueFields(null), askAt: null, doneAt: null }

  if (!said) return reading
  if (action === 'done') return { ...reading, doneAt: instantOfDeed(said, setting)?.toISOString() ?? null }
  if (!setting.hasZone && !isExactDelay(said)) return reading

  if (action === 'not_yet' || (action === 'reschedule' && isDelayBeforeDeadline(said, setting)))
    return { ...reading, action: 'not_yet', askAt: timeToAsk(said, setting)?.toISOString() ?? null }
  if (action !== 'reschedule' || countsFromTheDeadline(said)) return reading
  const due = newDue(said, setting)
  // A commitment keeps its kind: one that is due at a time is never moved to a whole day.
  return { ...reading, ...dueFields(due && !setting.isWholeDay ? { instant: due.instant } : due) }
}
