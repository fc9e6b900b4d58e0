import { Info } from 'luxon'
import { withLastDate } from '../domain/commitment/patterns'
import { repeatOf } from '../domain/commitment/repeat'
import { isOpen } from '../domain/commitment/state'
import { atTimeOfDay, inZone, startOfDay } from '../domain/time'
import i18n from '.'
import { placeOf } from './format'

/*
Words for a pattern: a repeat (see the reader's repeatDates.js) with the `start` date of its first round, and the
`time` and `zone` of its rounds. Phrases start in lower case, so that they can stand inside a sentence.
*/

const { t } = i18n

const LONG = {
  day: 'repeat.every.day',
  week: 'repeat.every.week',
  month: 'repeat.every.month',
  year: 'repeat.every.year',
}
const SHORT = {
  day: 'repeat.short.day',
  week: 'repeat.short.week',
  month: 'repeat.short.month',
  year: 'repeat.short.year',
}
const NTH = {
  1: 'repeat.nth.first',
  2: 'repeat.nth.second',
  3: 'repeat.nth.third',
  4: 'repeat.nth.fourth',
  '-1': 'repeat.nth.last',
}
const DAY_ENDINGS = { 1: 'repeat.monthDay.st', 2: 'repeat.monthDay.nd', 3: 'repeat.monthDay.rd' }
const WORKING_WEEK = '1,2,3,4,5'
const WEEKEND = '6,7'

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

/** Monday is 1. `length` is 'long' or 'short'. */
export const weekdayName = (weekday, length = 'long') =>
  Info.weekdays(length, { locale: 'en-US' })[weekday - 1]

const listed = names =>
  names.length > 1 ? t('repeat.and', { first: names.slice(0, -1).join(', '), last: names.at(-1) }) : names[0]

const shortNames = weekdays => weekdays.map(weekday => weekdayName(weekday, 'short'))

/** The day that a monthly repeat falls on: "the 22nd", "the last day", "the third Tuesday". */
export function dayOfMonthInWords({ monthDay, nth, weekday }) {
  if (nth) return t(NTH[nth], { weekday: weekdayName(weekday) })
  if (monthDay === -1) return t('repeat.lastDay')
  const isTeen = monthDay > 10 && monthDay < 20
  return t((!isTeen && DAY_ENDINGS[monthDay % 10]) || 'repeat.monthDay.th', { day: monthDay })
}

function weekdaysInWords({ weekdays, every }) {
  if (weekdays.join() === WORKING_WEEK) return t(every === 1 ? 'repeat.weekday' : 'repeat.weekdays')
  if (weekdays.length === 6 && every === 1)
    return t('repeat.dayExcept', { weekday: weekdayName(WEEKDAYS.find(day => !weekdays.includes(day))) })
  return listed(weekdays.length > 2 ? shortNames(weekdays) : weekdays.map(day => weekdayName(day)))
}

function weekdaysInBrief({ weekdays }) {
  if (weekdays.join() === WORKING_WEEK) return t('repeat.weekdays')
  if (weekdays.join() === WEEKEND) return t('repeat.weekends')
  if (weekdays.length === 1) return t('repeat.eachWeekday', { weekday: weekdayName(weekdays[0]) })
  return shortNames(weekdays).join(', ')
}

function daysInWords(pattern) {
  if (pattern.unit === 'day') return null
  if (pattern.unit === 'week') return weekdaysInWords(pattern)
  const start = pattern.start && startOfDay(pattern.start, 'UTC')
  const monthDay = pattern.monthDay ?? start?.day
  if (pattern.unit === 'month') return dayOfMonthInWords({ ...pattern, monthDay })
  if (!start) return t('repeat.dueDate')
  // The year 2000 has every date, 29 February included.
  return start.set({ year: 2000, day: monthDay }).toFormat(t('pattern.date'))
}

// A time that holds in another zone is named with its place, or it would contradict the due time shown beside it.
function timeInWords({ time, zone }, format) {
  if (!time) return null
  const clock = atTimeOfDay(startOfDay('2000-01-01', format.zone), time)
  const words = format.time(clock.toMillis())
  if (!zone || inZone(format.now, zone).offset === format.local(format.now).offset) return words
  return t('repeat.timeIn', { time: words, place: placeOf(zone) })
}

function endInWords({ until, count }, format) {
  if (until) return t('repeat.until', { date: format.date({ dueDay: until }) })
  return count ? t('repeat.times', { count }) : null
}

const isEveryDay = ({ every, weekdays }) => every === 1 && weekdays?.length === WEEKDAYS.length

/** "every Friday, 16:00"; with `saysStart`, "every month on the 1st, from 1 Feb, until 1 Jun" */
export function repeatInWords(pattern, format, { saysStart } = {}) {
  const days = isEveryDay(pattern)
    ? t(LONG.day, { count: 1 })
    : t(LONG[pattern.unit], { count: pattern.every, on: daysInWords(pattern) })
  const start = saysStart && t('repeat.from', { date: format.date({ dueDay: pattern.start }) })
  return [days, timeInWords(pattern, format), start, endInWords(pattern, format)].filter(Boolean).join(', ')
}

/**
 * The pattern of a repeating commitment as it now stands: "every Friday, 16:00, 3 left". A stored count starts anew
 * with each edit, so the rounds that are left are named instead, as in Edit. They include the present one.
 */
export function presentRepeatInWords(commitment, format) {
  const pattern = commitment.patterns.at(-1)
  const { until, count } = repeatOf(commitment)
  if (!count) return repeatInWords({ ...pattern, until, count }, format)
  if (!isOpen(commitment)) return repeatInWords(withLastDate(pattern), format)
  return `${repeatInWords({ ...pattern, count: null }, format)}, ${t('repeat.left', { count })}`
}

/** For a row or a button: "Fridays 16:00"; "monthly" */
export function repeatInBrief(pattern, format) {
  const days = isEveryDay(pattern)
    ? t(SHORT.day, { count: 1 })
    : t(SHORT[pattern.unit], { count: pattern.every, on: pattern.weekdays && weekdaysInBrief(pattern) })
  return [days, timeInWords(pattern, format)].filter(Boolean).join(' ')
}
