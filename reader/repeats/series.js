import { lastDayOf, toWall } from '../due/calendar.js'
import { candidateDays, shifted } from '../due/days.js'
import { resolve } from '../due/resolve.js'
import { candidateTimes } from '../due/times.js'
import { namesATime } from '../phrases/join.js'
import { addDays, countRoundsBefore, dateOfRound, firstMatchFrom } from '../repeatDates.js'
import { joinPieces, patternOf, pieceOfDate, unitOf } from './pattern.js'

const MINUTES_IN_A_DAY = 24 * 60

/** Whether a phrase names a stretch of days, such as "next week" or "in May", and no one day in it. */
export const isWholePeriod = said =>
  Boolean(said.period || said.month) && !said.day && !said.edge && !said.nth && !('weekday' in said)

const isLeapDay = said => said.month === 2 && said.day === 29
const periodUnitOf = ({ period }) => period?.unit.replace('weekend', 'week') ?? 'month'

/** The day from which the repeat runs. For "this month" or "in May", that is its first day still ahead. */
function startOf(said, unit, today, { zone, locale }) {
  const isYearly = unit === 'year'
  // A yearly 29 February falls on the 28th in other years, and that may be its first round.
  const named = isYearly && isLeapDay(said) ? { month: 2, edge: 'end' } : said
  const [day] = candidateDays({ ...named, isYearly }, today, zone, locale)
  if (!(day >= today)) return undefined
  if (!isWholePeriod(said) || said.period?.unit === 'weekend') return day
  const first = day.startOf(periodUnitOf(said))
  return first > today ? first : today
}

/** The last day of the repeat. "Until June" includes June, since ending too early would be a silent miss. */
function lastDayOfSeries(said, first, today, { zone, locale }) {
  const countsFromToday = said.period || said.shift || said.which || 'fromToday' in said
  const [day] = candidateDays(said, countsFromToday ? today : first, zone, locale)
  return day && isWholePeriod(said) ? lastDayOf(day, periodUnitOf(said)) : day
}

/** The time as the 24-hour clock reading that every round shares. A day with no time gives no fields. */
function clockOf(time, unit, setting) {
  if (!namesATime(time)) return {}
  const [stated] =
    'hour' in time ? candidateTimes({ ...time, repeats: true }, setting) : [time.partOfDay.at * 60]
  // "Every Friday at midnight" has to stay on Friday, or the pattern would name the wrong day.
  const minutes = unit === 'day' ? stated % MINUTES_IN_A_DAY : Math.min(stated, MINUTES_IN_A_DAY - 1)
  const hour = Math.floor(minutes / 60)
  return { hour, minute: minutes % 60, meridiem: Number(hour >= 12), zone: time.zone }
}

/** The first round from `start` on that is still ahead, as `{ due, first }`, where `first` is its day. */
function firstRound(pattern, start, time, setting) {
  const clock = clockOf(time, pattern.unit, setting)
  const match = firstMatchFrom(pattern, start.toISODate())
  const next =
    pattern.unit === 'year'
      ? dateOfRound({ ...pattern, start: match }, 1)
      : firstMatchFrom(pattern, addDays(match, 1))
  for (const date of [match, next]) {
    const [year, month, day] = date.split('-').map(Number)
    const due = resolve({ year, month, day, ...clock }, setting)
    if (!due) continue
    // A time in another zone can fall on another day here, which the pattern does not name.
    const first = toWall(due.instant, setting.zone).startOf('day')
    return pattern.unit === 'day' || first.toISODate() === date ? { due, first } : null
  }
  return null
}

/** "For 6 weeks" becomes the number of rounds that fall within them. */
function countOfRounds({ count, lasts }, pattern, first) {
  const series = { ...pattern, start: first.toISODate() }
  const rounds = lasts ? countRoundsBefore(series, shifted(first, lasts).toISODate()) : count
  return rounds > 0 ? { count: rounds } : {}
}

/**
 * Easter and "the second Sunday of May" fall on another date each year, which a yearly pattern cannot
 * follow.
 */
const movesEachYear = ({ holiday, nth }, zone) =>
  Boolean(nth) || Boolean(holiday && holiday(2030, zone).ordinal !== holiday(2031, zone).ordinal)

/**
 * The day of the month that a start stands for, where its own date would hide that: 28 February for the
 * 29th.
 */
function pieceOfStart(said, unit) {
  if (unit === 'year' && isLeapDay(said)) return { monthDay: 29 }
  return unit === 'month' && said.edge === 'end' ? { monthDay: -1 } : {}
}

/** Whether a date with no "starting" before it can open the pattern. "Tomorrow, then every Monday" may not. */
function opensPattern({ said, before }, start, pattern) {
  if (said.repeat || isWholePeriod(said)) return true
  // "Monthly on a Sunday" does not say which Sunday, and the next one's date would fall on other weekdays.
  if (before.endsWith('on a ')) return false
  const isOneDeadline = /\b(?:by|before) $/.test(before) && !said.day && !said.edge
  return !isOneDeadline && firstMatchFrom(pattern, start.toISODate()) === start.toISODate()
}

/**
 * The repeat that sorted mentions describe and the due of its first round, as `{ due, repeat }`, or null if no
 * pattern fits them. `time` is their time of day, and `setting` is as for `resolve`.
 */
export function readSeries({ pieces, dates, ends }, time, setting) {
  const today = setting.now.startOf('day')
  const stated = joinPieces(pieces)
  const unit = unitOf(stated)
  // The Friday in "cover weekends by Friday" is not one more day of the pattern.
  const addsToPattern = ({ before, isStart }) =>
    !isStart && (!stated.weekdays || /(?:and|&) (?:on )?$/.test(before))
  const pieceOf = date => addsToPattern(date) && pieceOfDate(date.said, unit)
  const [from, ...otherDates] = dates.filter(date => !pieceOf(date))
  const start = from ? startOf(from.said, unit, today, setting) : today
  if (!start || otherDates.length > 0 || ends.length > 1) return null
  if (unit === 'year' && from && movesEachYear(from.said, setting.zone)) return null

  const joined = joinPieces([
    ...pieces,
    ...dates.map(pieceOf).filter(Boolean),
    from ? pieceOfStart(from.said, unit) : {},
  ])
  const pattern = patternOf(joined, start)
  if (!pattern || (from && !from.isStart && !opensPattern(from, start, pattern))) return null
  const round = firstRound(pattern, start, time, setting)
  if (!round) return null
  const { due, first } = round
  if (joined.isGuess) return { due, repeat: null }

  // "Every day next week" and "on Sundays in May" end with their period.
  const isBounded = from && !from.isStart && isWholePeriod(from.said) && (unit === 'day' || unit === 'week')
  const end = ends[0] ?? (isBounded && from)
  if (!end) return { due, repeat: { ...pattern, ...countOfRounds(joined, pattern, first) } }
  const until = lastDayOfSeries(end.said, first, today, setting)
  return until >= first ? { due, repeat: { ...pattern, until: until.toISODate() } } : null
}
