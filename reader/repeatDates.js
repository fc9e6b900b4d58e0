import { DateTime } from 'luxon'

/*
The calendar of a repeating promise. Dates are written YYYY-MM-DD and belong to no zone.

A repeat is { unit, every } and, by its unit:
  'day'     nothing more
  'week'    weekdays, in rising order, where Monday is 1
  'month'   monthDay (-1 is the last day), or nth (1 to 4, or -1 for the last) and weekday
  'year'    nothing more, or monthDay 29 where it means 29 February but starts in a year without one
It may end with `until`, a date, or with `count`, a number of rounds.

A series is a repeat with `start`, the date of its first round. Every date is counted from that one, so that a short
month does not pull the later ones forward.
*/

const toDay = date => DateTime.utc(...date.split('-').map(Number), { locale: 'en-US' })

export const addDays = (date, days) => toDay(date).plus({ days }).toISODate()

/** Monday is 1. */
export const weekdayOf = date => toDay(date).weekday

// The day that a monthly or yearly repeat names, in the month of `day`. A month that lacks it gives its last day.
function dayInMonth({ monthDay = null, nth = null, weekday }, day) {
  const { daysInMonth } = day
  if (nth === null)
    return day.set({ day: monthDay === -1 ? daysInMonth : Math.min(monthDay ?? day.day, daysInMonth) })
  const earliest = day.set({ day: nth === -1 ? daysInMonth - 6 : nth * 7 - 6 })
  return earliest.plus({ days: (weekday - earliest.weekday + 7) % 7 })
}

/** The date of a series' round, counting from 0, whatever its end. */
export function dateOfRound(series, index) {
  const { unit, every, weekdays } = series
  const start = toDay(series.start)
  if (unit === 'day') return start.plus({ days: index * every }).toISODate()
  if (unit !== 'week') return dayInMonth(series, start.plus({ [unit]: index * every })).toISODate()
  const position = weekdays.indexOf(start.weekday) + index
  const weeks = Math.floor(position / weekdays.length) * every
  return start.plus({ days: weeks * 7 + weekdays[position % weekdays.length] - start.weekday }).toISODate()
}

const LONGEST_IN_DAYS = { day: 1, week: 7, month: 31, year: 366 }
const DAY = 86_400_000

/** How many of a series' rounds lie before `date`, whatever its end. It is also the index of the next one. */
export function countRoundsBefore(series, date) {
  const { unit, every, weekdays, start } = series
  // This estimate is never too high, so only a few steps remain.
  const periods = Math.floor((Date.parse(date) - Date.parse(start)) / DAY / LONGEST_IN_DAYS[unit] / every)
  let index = Math.max(0, periods) * (unit === 'week' ? weekdays.length : 1)
  while (dateOfRound(series, index) < date) index++
  return index
}

/** Whether the round with this index and date lies within the series' end. */
export const isWithinEnd = ({ until, count }, index, date) =>
  !(until && date > until) && !(count && index >= count)

/** The first date from `date` on that can be a repeat's first round, whatever its end. */
export function firstMatchFrom(repeat, date) {
  const day = toDay(date)
  if (repeat.unit === 'week')
    return addDays(date, Math.min(...repeat.weekdays.map(weekday => (weekday - day.weekday + 7) % 7)))
  if (repeat.unit !== 'month') return date
  const inThisMonth = dayInMonth(repeat, day)
  return (inThisMonth >= day ? inThisMonth : dayInMonth(repeat, day.plus({ months: 1 }))).toISODate()
}
