import { calendarDay, DAY, HOUR, inZone, MINUTE, startOfDay, toMs, wholeMinute } from './time'

/**
 * A moment is an instant (ms or ISO text) or a deadline, `{ dueAt, dueDay }`. This gives it on the zone's clock.
 * A deadline that is a date with no time gives the midnight at which that date begins.
 */
export function localOf(moment, zone) {
  if (moment.dueDay) return startOfDay(moment.dueDay, zone)
  const instant = moment.dueAt ?? moment
  return inZone(typeof instant === 'string' ? toMs(instant) : instant, zone)
}

/** A length under a day as `{ unit, count }`, in the one unit that people would say it in. */
function inMinutesOrHours(ms) {
  const minutes = Math.round(ms / MINUTE)
  const isSaidInMinutes = Math.abs(minutes) < 120 && Math.abs(minutes) !== 60
  const hours = Math.sign(ms) * Math.round(Math.abs(ms) / HOUR)
  return isSaidInMinutes ? { unit: 'minutes', count: minutes } : { unit: 'hours', count: hours }
}

/**
 * How far `to` lies after `from`, as `{ unit, count }`; the count is negative if it lies before.
 * It agrees with the dates and times that are shown: seconds are ignored, and a day or more, or any distance
 * to a day with no time, is counted on the calendar.
 */
export function distanceBetween(from, to, zone) {
  const [start, end] = [localOf(from, zone), localOf(to, zone)]
  const days = calendarDay(end) - calendarDay(start)
  const ms = wholeMinute(end.toMillis()) - wholeMinute(start.toMillis())
  const isInDays = from.dueDay || to.dueDay || (Math.abs(ms) >= DAY && days !== 0)
  return isInDays ? { unit: 'days', count: days } : inMinutesOrHours(ms)
}
