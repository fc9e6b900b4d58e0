import { weekStartsOnSunday } from '../phrases/regions.js'
import { calendarDay, inWeekOf, lastDayOf, nthWeekday, onOrAfter, plusWorkdays } from './calendar.js'

const [MONDAY, WEDNESDAY, FRIDAY, SATURDAY, SUNDAY] = [1, 3, 5, 6, 0]
const WEEK_EDGES = { start: MONDAY, middle: WEDNESDAY, end: FRIDAY }

// These limits are far enough to reach the next 29 February, and the next Friday the 31st.
const YEARS_AHEAD = 8
const MONTHS_AHEAD = 24
const RECENT_DAYS = { deadline: 21, topic: 120 }

/** The first of `dayAt(0)`, `dayAt(1)`, … that exists and is not past. */
function firstAhead(today, limit, dayAt) {
  for (let step = 0; step <= limit; step++) {
    const day = dayAt(step)
    if (day?.isValid && day >= today) return day
  }
  return undefined
}

function inWeek({ period: { unit, offset }, edge, weekday }, today) {
  const week = today.plus({ weeks: offset })
  if (weekday !== undefined) return inWeekOf(week, weekday)
  const saturday = inWeekOf(week, SATURDAY)
  if (unit === 'weekend') return edge === 'end' || saturday < today ? inWeekOf(week, SUNDAY) : saturday
  const day = inWeekOf(week, WEEK_EDGES[edge ?? (offset === 0 ? 'end' : 'start')])
  if (day >= today || offset !== 0) return day
  return edge === 'start' || edge === 'middle' ? day.plus({ weeks: 1 }) : inWeekOf(week, SUNDAY)
}

/** The day that is meant in the month, quarter or year that starts on `first`. */
function inSpan(first, unit, { day, weekday, nth, edge, workday }) {
  if (day) return calendarDay(first.year, first.month, day)
  if (nth) return nthWeekday(first, nth, weekday ?? MONDAY)
  const last = lastDayOf(first, unit)
  if (edge === 'end') return workday ? plusWorkdays(last.plus({ days: 1 }), -1) : last
  if (edge === 'middle') return first.plus({ months: Math.floor((last.month - first.month) / 2), days: 14 })
  return weekday === undefined ? first : onOrAfter(first, weekday)
}

function inPeriod(said, today, startsOnSunday) {
  const { unit, offset } = said.period
  // Where Sunday opens the week, "this week" said on that day is the week that runs from tomorrow.
  const opensTheWeek = startsOnSunday && today.weekday === 7 && unit === 'week' && offset === 0
  if (opensTheWeek) return said.weekday === SUNDAY ? today : inWeek(said, today.plus({ days: 1 }))
  if (unit.startsWith('week')) return inWeek(said, today)
  const place = offset === 0 ? { edge: 'end', ...said } : said
  const dayAt = step => inSpan(today.startOf(unit).plus({ [unit]: offset + step }), unit, place)
  return offset === 0 ? firstAhead(today, 2, dayAt) : dayAt(0)
}

function inYear(said, today, zone) {
  const dayIn = year =>
    said.holiday ? said.holiday(year, zone) : inSpan(calendarDay(year, said.month, 1), 'month', said)
  if (said.year || said.period) return dayIn(said.year ?? today.year + said.period.offset)
  // A date that has just passed is far more often a mistake, or what the task is about, than that date next
  // year.
  const recently = today.minus({ days: said.isTopic ? RECENT_DAYS.topic : RECENT_DAYS.deadline })
  const isJustGone = day => day < today && day >= recently
  if (said.day && !said.isYearly && [today.year, today.year - 1].map(dayIn).some(isJustGone)) return undefined
  if (said.month === today.month && !said.day && !said.edge && !said.nth) return lastDayOf(today, 'month')
  return firstAhead(today, YEARS_AHEAD, step => dayIn(today.year + step))
}

function dayOfMonth({ day, weekday }, today) {
  return firstAhead(today, MONTHS_AHEAD, step => {
    const months = today.month - 1 + step
    const found = calendarDay(today.year + Math.floor(months / 12), (months % 12) + 1, day)
    return weekday === undefined || found.weekday % 7 === weekday ? found : undefined
  })
}

function weekdays({ weekday, which }, today) {
  if (which === 'last') return []
  if (which === 'next') return [inWeekOf(today.plus({ weeks: 1 }), weekday)]
  if (which === 'coming') return [onOrAfter(today.plus({ days: 1 }), weekday)]
  const day = onOrAfter(today, weekday)
  return [day, day.plus({ weeks: 1 })]
}

function namedDays(said, today, zone, locale) {
  if (said.holiday || said.month) return [inYear(said, today, zone)]
  if (said.period) return [inPeriod(said, today, weekStartsOnSunday(locale, zone))]
  if (said.day) return [dayOfMonth(said, today)]
  if ('fromToday' in said) return [today.plus({ days: said.fromToday })]
  if ('weekday' in said) return weekdays(said, today)
  return [today, today.plus({ days: 1 })]
}

export function shifted(day, { months = 0, days = 0, workdays = 0 }) {
  const moved = day.plus({ months: Math.trunc(months), days: Math.ceil(days + (months % 1) * 30) })
  return workdays ? plusWorkdays(moved, Math.round(workdays)) : moved
}

/** The days that a phrase may mean, the likeliest first: on a Friday, "Friday" is today or a week on. */
export function candidateDays(said, today, zone, locale) {
  const { shift, origin, weekday, beside, ...named } = said
  if (beside) {
    const [date] = candidateDays(named, today, zone, locale)
    return date ? [onOrAfter(date.plus({ days: beside === 'after' ? 1 : -7 }), weekday)] : []
  }
  // In "two weeks from today on Friday" the shift finds the week; "a week on Friday" counts from Friday.
  const findsTheWeek = shift && weekday !== undefined && (origin !== 'date' || 'fromToday' in said)
  // "Monday 5 June" is a mistake if that is a Tuesday, and there is no telling which half is right.
  const agrees = day => weekday === undefined || !(said.day || said.holiday) || day.weekday % 7 === weekday
  const fits = day => day?.isValid && agrees(day)
  // "14 days after 2 January" can still be ahead when 2 January is past.
  const isAfterADate =
    origin === 'date' && said.month && (shift.days > 0 || shift.months > 0 || shift.workdays > 0)
  const from = isAfterADate ? today.minus(shifted(today, shift).diff(today)) : today
  const days = namedDays(findsTheWeek ? named : said, from, zone, locale).filter(fits)
  if (!shift || days.length === 0) return days
  const day = shifted(days[0], shift)
  if (!findsTheWeek) return [day]
  return [shift.months ? onOrAfter(day, weekday) : inWeekOf(day, weekday)]
}
