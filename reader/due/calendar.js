import { DateTime } from 'luxon'
import { zoneNamed } from '../zone.js'

// Wall time is what a clock in the user's zone shows. It is held in UTC DateTimes, where no clock change can
// disturb the arithmetic.

export const calendarDay = (year, month, day) => DateTime.utc(year, month, day)

export const toWall = (instant, zone) =>
  DateTime.fromJSDate(instant, { zone: zoneNamed(zone) }).setZone('utc', { keepLocalTime: true })

export const toInstant = (wall, zone) => wall.setZone(zoneNamed(zone), { keepLocalTime: true }).toJSDate()

/** The first such weekday from `day` on. Sunday is 0 or 7. */
export const onOrAfter = (day, weekday) => day.plus({ days: (weekday - day.weekday + 7) % 7 })

/** Such a weekday in the week of `day`, which runs from Monday. */
export const inWeekOf = (day, weekday) => day.plus({ days: (weekday || 7) - day.weekday })

export const lastDayOf = (day, unit) => day.endOf(unit).startOf('day')

/** The nth such weekday in the month that starts on `first`; -1 is the last. */
export const nthWeekday = (first, nth, weekday) =>
  onOrAfter(nth < 0 ? lastDayOf(first, 'month').minus({ days: 6 }) : first.plus({ weeks: nth - 1 }), weekday)

export function plusWorkdays(day, count) {
  const step = Math.sign(count)
  const wholeWeeks = Math.trunc((count - step) / 5)
  let result = day.plus({ weeks: wholeWeeks })
  for (let left = Math.abs(count - wholeWeeks * 5); left > 0;) {
    result = result.plus({ days: step })
    if (result.weekday <= 5) left--
  }
  return result
}

/** The Sunday after the Paschal full moon, by the Gregorian epact. */
export function easterSunday(year) {
  const golden = (year % 19) + 1
  const century = Math.floor(year / 100) + 1
  const droppedLeapDays = Math.floor((3 * century) / 4) - 12
  const moonCorrection = Math.floor((8 * century + 5) / 25) - 5
  let epact = (11 * golden + 20 + moonCorrection - droppedLeapDays + 30) % 30
  if (epact === 24 || (epact === 25 && golden > 11)) epact++
  const dayAfterFullMoon = calendarDay(year, 3, 22).plus({ days: (53 - epact) % 30 })
  return onOrAfter(dayAfterFullMoon, 0)
}
