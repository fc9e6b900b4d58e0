import { distanceBetween, localOf } from '../domain/distance'
import { calendarDay, DAY, inZone } from '../domain/time'
import i18n from '.'
import { capitalised, spanOf } from './phrases'

const { t } = i18n

const NEAR_DAYS = { '-1': 'day.yesterday', 0: 'day.today', 1: 'day.tomorrow' }
const YEAR_NEEDED_AFTER = 150 * DAY

/** "New York" for America/New_York. */
export const placeOf = zone => zone.split('/').at(-1).replaceAll('_', ' ')

/**
 * Functions that put a moment into words, as seen at `now` in one zone. A moment is an instant, in ms or as ISO text,
 * or anything with `dueAt` and `dueDay`, such as a commitment. A day with no time is worded without one.
 * `isReadLater` is for shared text, which always has the year and never says "today".
 */
export function createFormat({ now, zone, uses24h, isReadLater = false }) {
  const today = inZone(now, zone)
  const local = moment => localOf(moment, zone)
  const daysAway = at => calendarDay(at) - calendarDay(today)
  const nearDay = at => !isReadLater && NEAR_DAYS[daysAway(at)] && t(NEAR_DAYS[daysAway(at)])
  const needsYear = at => isReadLater || Math.abs(at.toMillis() - now) > YEAR_NEEDED_AFTER

  const time = at => at.toFormat(t(uses24h ? 'pattern.time24' : 'pattern.time12'))
  const day = (at, withYear = needsYear(at)) =>
    at.toFormat(t(withYear ? 'pattern.dayWithYear' : 'pattern.day'))
  const withTime = (words, separator, at, isWholeDay) =>
    isWholeDay ? words : `${words}${separator}${time(at)}`
  const exact = (at, isWholeDay) => withTime(day(at), ', ', at, isWholeDay)
  const when = (at, isWholeDay) =>
    withTime((daysAway(at) >= 0 && nearDay(at)) || day(at), ', ', at, isWholeDay)

  const wordings = {
    /** 10:06 */
    time,
    /** 4 Jan */
    date: at => at.toFormat(t(needsYear(at) ? 'pattern.dateWithYear' : 'pattern.date')),
    /** yesterday; Mon 4 Jan */
    day: at => nearDay(at) || day(at),
    /** Mon 4 Jan */
    exactDay: at => day(at),
    /** Yesterday; Thu 31 Dec 2026 */
    heading: at => capitalised(nearDay(at) || day(at, isReadLater || at.year !== today.year)),
    /** Mon 4 Jan, 10:00 */
    exact,
    /** today, 23:30; Mon 4 Jan, 10:00 */
    when,
    /** As `when`, and also: yesterday, 08:10 */
    moment: (at, isWholeDay) => withTime(nearDay(at) || day(at), ', ', at, isWholeDay),
    /** Tomorrow 07:00; Mon 4 Jan, 10:00 */
    stamp: (at, isWholeDay) =>
      nearDay(at) ? withTime(capitalised(nearDay(at)), ' ', at, isWholeDay) : exact(at, isWholeDay),
    /** Fri 10:00, within six days */
    soon: (at, isWholeDay) =>
      daysAway(at) > 0 && daysAway(at) < 7
        ? withTime(at.toFormat(t('pattern.weekday')), ' ', at, isWholeDay)
        : when(at, isWholeDay),
    daysAway,
    isToday: at => daysAway(at) === 0,
  }
  const forMoments = Object.entries(wordings).map(([name, word]) => [
    name,
    moment => word(local(moment), Boolean(moment.dueDay)),
  ])

  /** The distance between two moments: `{ span: '2 days', sign }`, where `sign` is 1 if `to` is the later. */
  function between(from, to) {
    const distance = distanceBetween(from, to, zone)
    return { span: spanOf(distance), sign: Math.sign(distance.count) || 0 }
  }

  /** "20:00 New York time", with the weekday if the date differs too. Null where both clocks show the same. */
  function elsewhere(moment, otherZone) {
    const [here, there] = [local(moment), localOf(moment, otherZone)]
    if (moment.dueDay || here.offset === there.offset) return null
    const weekday = calendarDay(here) === calendarDay(there) ? '' : `${there.toFormat(t('pattern.weekday'))} `
    return t('repeat.timeIn', { time: weekday + time(there), place: placeOf(otherZone) })
  }

  return { now, zone, uses24h, isReadLater, local, between, elsewhere, ...Object.fromEntries(forMoments) }
}
