import { weekdayOf } from 'commitment-reader/repeatDates'
import { startOfDay } from '../time'

/*
What the choices of the "Repeats" field do to a repeat. Each new choice starts with values that fit `date`, the day
of the form's due, so that the first round is the due that the user already picked.
*/

const SUGGESTED_ROUNDS = 5

const dayOfMonthOf = date => Number(date.slice(-2))

// A fifth weekday is always the last of its month, and most months have none.
const weekOfMonthOf = date => (dayOfMonthOf(date) > 28 ? -1 : Math.ceil(dayOfMonthOf(date) / 7))

function withoutDays({ unit, every, until, count }) {
  return { unit, every, ...(until != null && { until }), ...(count != null && { count }) }
}

/** A repeat that comes once in each `unit`, with the end that it had. `repeat` is null for a one-off. */
export function withUnit(repeat, unit, date) {
  const days = { week: { weekdays: [weekdayOf(date)] }, month: { monthDay: dayOfMonthOf(date) } }
  return { ...withoutDays(repeat ?? {}), unit, every: 1, ...days[unit] }
}

/** How a monthly repeat names its day: 'date', 'weekday' or 'lastDay'. */
export function dayOfMonthKindOf({ monthDay, nth }) {
  if (nth != null) return 'weekday'
  return monthDay === -1 ? 'lastDay' : 'date'
}

export function withDayOfMonthKind(repeat, kind, date) {
  const days = {
    date: { monthDay: dayOfMonthOf(date) },
    weekday: { nth: weekOfMonthOf(date), weekday: weekdayOf(date) },
    lastDay: { monthDay: -1 },
  }
  return { ...withoutDays(repeat), ...days[kind] }
}

/** How a repeat ends: 'never', 'until' or 'count'. */
export function endKindOf({ until, count }) {
  if (until != null) return 'until'
  return count != null ? 'count' : 'never'
}

export function withEndKind(repeat, kind, date) {
  const { until, count, ...endless } = repeat
  if (kind === 'never') return endless
  if (kind === 'count') return { ...endless, count: count ?? SUGGESTED_ROUNDS }
  const suggestedEnd = startOfDay(date, 'UTC').plus({ [repeat.unit]: (SUGGESTED_ROUNDS - 1) * repeat.every })
  return { ...endless, until: until ?? suggestedEnd.toISODate() ?? '' }
}
