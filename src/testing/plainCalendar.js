/*
The dates of a repeat, found by walking the calendar one day at a time and asking of each whether it matches.
It is a check on reader/repeatDates.js and domain/commitment/patterns.js, and shares no code with them.
*/

const DAY = 86_400_000

function partsOf(ms) {
  const date = new Date(ms)
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()]
  const weekday = date.getUTCDay() || 7
  const daysInMonth = new Date(Date.UTC(year, month + 1, 0)).getUTCDate()
  return { ms, year, month, day, weekday, daysInMonth, monday: ms - (weekday - 1) * DAY }
}

function isDayOfMonth({ monthDay, nth, weekday }, date) {
  if (monthDay)
    return date.day === (monthDay === -1 ? date.daysInMonth : Math.min(monthDay, date.daysInMonth))
  const isNth = nth === -1 ? date.day + 7 > date.daysInMonth : Math.ceil(date.day / 7) === nth
  return isNth && date.weekday === weekday
}

// For each unit: whether a date is the right day of its period, and how many periods it lies after the first round.
const UNITS = {
  day: (repeat, date, first) => [true, (date.ms - first.ms) / DAY],
  week: (repeat, date, first) => [
    repeat.weekdays.includes(date.weekday),
    (date.monday - first.monday) / DAY / 7,
  ],
  month: (repeat, date, first) => [
    isDayOfMonth(repeat, date),
    (date.year - first.year) * 12 + date.month - first.month,
  ],
  year: (repeat, date, first) => [
    date.month === first.month && isDayOfMonth({ monthDay: first.day }, date),
    date.year - first.year,
  ],
}

/** Every date of a repeat that starts with its first match from the date `from` on, for this many days. */
export function plainDates(repeat, from, dayCount) {
  const dates = []
  let first = null
  for (let days = 0; days < dayCount; days++) {
    const date = partsOf(Date.parse(from) + days * DAY)
    const [isRightDay, periods] = UNITS[repeat.unit](repeat, date, first ?? date)
    if (!isRightDay || periods % repeat.every !== 0) continue
    first ??= date
    dates.push(new Date(date.ms).toISOString().slice(0, 10))
  }
  return dates.filter(date => !(date > repeat.until)).slice(0, repeat.count)
}
