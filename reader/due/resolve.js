import { dayWithoutTime } from '../dayWithoutTime.js'
import { namesADay, namesATime } from '../phrases/join.js'
import { toInstant, toWall } from './calendar.js'
import { candidateDays, shifted } from './days.js'
import { candidateTimes, timeInPart } from './times.js'

const MINUTE = 60_000
const plusMinutes = (instant, minutes) =>
  new Date((Math.floor(instant.getTime() / MINUTE) + Math.ceil(minutes)) * MINUTE)

/** Whether the phrase is an exact duration, which needs no zone. */
export const isExactDelay = ({ shift, origin }) =>
  origin !== 'date' && Object.keys(shift ?? {}).join() === 'minutes'

function exactDelay({ shift, origin }, { instant, currentDue }) {
  const fromDue = origin === 'due' && currentDue && plusMinutes(currentDue, shift.minutes)
  return fromDue && fromDue > instant ? fromDue : plusMinutes(instant, shift.minutes)
}

function wallTimes(said, days, { text, now, usualTime }) {
  if ('hour' in said) {
    const times = candidateTimes(said, { text, now, usualTime })
    return days.flatMap(day => times.map(minutes => day.plus({ minutes })))
  }
  if (said.partOfDay) {
    // "In the morning", said at 10:00, is tomorrow's.
    const mustBeAhead = !namesADay(said) && said.partOfDay.half === 'am'
    const open = days.filter(day => !mustBeAhead || day.set({ hour: said.partOfDay.at }) > now)
    return open.map(day => timeInPart(said.partOfDay, day, now))
  }
  if (said.origin !== 'date' && said.shift?.minutes) return [shifted(now, said.shift)]
  // A weekday said on that day is a week on once its time has passed, unless it is "this Friday".
  const mayBeNextWeek = days.length > 1 && said.which !== 'this'
  const isOver = day => mayBeNextWeek && day.set(usualTime ?? { hour: 9 }) <= now
  return days.filter(day => !isOver(day)).map(day => dayWithoutTime(day, now, usualTime))
}

function daysFor(said, { now, zone, locale, firstDay }) {
  const today = now.startOf('day')
  const countsFromFirstDay = firstDay > today && (said.origin === 'due' || (!said.shift && !namesADay(said)))
  const days = candidateDays(said, countsFromFirstDay ? firstDay : today, zone, locale)
  if (!said.side) return days
  const beside = days.map(day => day.plus({ days: said.side }))
  return beside[0] < today && days[0] >= today ? days : beside
}

/**
 * What a phrase means, as `{ instant, day }`, or null if that is past or does not exist. The instant is a
 * whole minute, and `day` is the calendar date where the phrase names no time.
 *
 * `setting` has the `instant` of asking, the `zone`, the `locale`, `now` as wall time there and lower-case
 * `text` to hint at am or pm. A reply adds the commitment's `currentDue` instant, its `usualTime` of day
 * and, if a bare time is on it, its `firstDay`.
 */
export function resolve(said, setting) {
  const { instant } = setting
  if (isExactDelay(said)) {
    const due = exactDelay(said, setting)
    return due > instant ? { instant: due } : null
  }
  const zone = said.zone ?? ('timezoneOffset' in said ? said.timezoneOffset : setting.zone)
  const there = zone === setting.zone ? setting : { ...setting, now: toWall(instant, zone) }
  const days = daysFor(said, there)

  // Minutes before or after a date need a clock time to count from.
  const minutes = said.origin !== 'date' || 'hour' in said ? (said.shift?.minutes ?? 0) : 0
  const isWholeDay = !namesATime(said) && !said.shift?.minutes
  for (const wall of wallTimes(said, days, there)) {
    const due = plusMinutes(toInstant(wall, zone), minutes)
    const isInRange = due > instant && wall.year <= there.now.year + 50
    if (isInRange) return { instant: due, day: isWholeDay ? wall.toISODate() : undefined }
  }
  return null
}

/** A result of `resolve`, or null, as the `dueAt` and `dueDay` of an answer. */
export const dueFields = due => ({ dueAt: due?.instant.toISOString() ?? null, dueDay: due?.day ?? null })
