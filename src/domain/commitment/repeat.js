import { addDays, countRoundsBefore, dateOfRound } from 'commitment-reader/repeatDates'
import { MINUTES_A_DAY } from './lead'
import { dueByPattern, patternFrom, roundIdAfter, roundIdBefore } from './patterns'
import { isRepeating } from './state'

// A repeat is the rule that the user sets, such as "every Friday, 5 times". `commitment-reader/repeatDates` has its
// fields, where -1 means "the last". Each date that it gives is a round. A pattern is a repeat as a commitment stores
// it, with its start, time and zone. The lead is how many minutes before the due time the app asks.

export const MAX_INTERVAL = 999
export const MAX_COUNT = 9999

const UNITS = ['day', 'week', 'month', 'year']
const SHORTEST_DAYS = { day: 1, month: 28, year: 365 }

const isBetween = (value, low, high) => Number.isInteger(value) && value >= low && value <= high
const isWeekday = value => isBetween(value, 1, 7)
const isDate = value => /^\d{4}-\d\d-\d\d$/.test(value) && addDays(value, 0) === value

function isDayOfMonth({ monthDay, nth, weekday }) {
  if (nth == null) return monthDay === -1 || isBetween(monthDay, 1, 31)
  return (nth === -1 || isBetween(nth, 1, 4)) && isWeekday(weekday)
}

/** What makes a repeat impossible on any dates: 'interval', 'noWeekday', 'dayOfMonth', 'count' or 'until'. Or null. */
export function flawIn(repeat) {
  const { unit, every, weekdays, count, until } = repeat
  if (!UNITS.includes(unit) || !isBetween(every, 1, MAX_INTERVAL)) return 'interval'
  if (unit === 'week' && !(weekdays?.length > 0 && weekdays.every(isWeekday))) return 'noWeekday'
  if (unit === 'month' && !isDayOfMonth(repeat)) return 'dayOfMonth'
  if (count != null && !isBetween(count, 1, MAX_COUNT)) return 'count'
  return until != null && !isDate(until) ? 'until' : null
}

/** Only the keys that apply, in one order, so that two repeats which mean the same are the same as JSON. */
export function tidyRepeat({ unit, every, weekdays, monthDay, nth, weekday, until, count }) {
  const days = {
    week: () => ({ weekdays: [...new Set(weekdays)].sort() }),
    month: () => (nth == null ? { monthDay } : { nth, weekday }),
    // A yearly repeat has a `monthDay` only to mean 29 February.
    year: () => monthDay === 29 && { monthDay },
  }
  return { unit, every, ...days[unit]?.(), ...(until ? { until } : count && { count }) }
}

export const isSameRepeat = (a, b) =>
  JSON.stringify(a && tidyRepeat(a)) === JSON.stringify(b && tidyRepeat(b))

/** The repeat that holds from the present round on, with a `count` that includes that round. Null for a one-off. */
export function repeatOf(commitment) {
  if (!isRepeating(commitment)) return null
  const pattern = commitment.patterns.at(-1)
  if (pattern.endsBefore)
    return tidyRepeat({ ...pattern, until: roundIdBefore(commitment, pattern.endsBefore) })
  const rest = patternFrom(pattern, countRoundsBefore(pattern, commitment.round))
  // After an edit, the present round can still belong to the pattern before.
  for (let id = commitment.round; rest.count && id < rest.start; id = roundIdAfter(commitment, id))
    rest.count++
  return tidyRepeat(rest)
}

/** The fewest days that can lie between two rounds. */
export function shortestGapInDays(repeat) {
  const { unit, every, weekdays } = tidyRepeat(repeat)
  if (unit !== 'week') return every * SHORTEST_DAYS[unit]
  const following = [...weekdays.slice(1), weekdays[0] + 7 * every]
  return Math.min(...weekdays.map((weekday, index) => following[index] - weekday))
}

/** A lead as long as the gap would ask about the next round before this one is due. */
export const fitsLead = (repeat, leadMin) => !repeat || leadMin < shortestGapInDays(repeat) * MINUTES_A_DAY

/** The default lead for a new commitment, or 0 where that does not fit its repeat. */
export const defaultLeadFor = (repeat, { defaultLeadMin }) =>
  (repeat && flawIn(repeat)) || fitsLead(repeat, defaultLeadMin) ? defaultLeadMin : 0

/** Whether a timed repeat's clock shows another time than the phone's, as after a flight. */
export function isInOtherZone(commitment, zone) {
  const pattern = isRepeating(commitment) && commitment.patterns.at(-1)
  if (!pattern || pattern.time === null || pattern.zone === zone) return false
  const date = dateOfRound(pattern, countRoundsBefore(pattern, commitment.round))
  return dueByPattern(pattern, date).dueAt !== dueByPattern({ ...pattern, zone }, date).dueAt
}
