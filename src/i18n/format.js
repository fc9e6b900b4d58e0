import { distanceBetween, localOf } from '../domain/distance'
import { calendarDay, DAY, inZone } from '../domain/time'
import i18n from '.'
import { capitalised, spanOf } from './phrases'

const { t } = i18n

const NEAR_DAYS = { '-1': 'day.yesterday', 0: 'day.today', 1: 'day.tomorrow' }
const YEAR_NEEDED_AFTER = 150 * DAY

/**
 * Words for moments, as seen at one instant in one zone. A moment is ms, ISO text, or a due (so also a commitment);
 * a day with no time is worded without one.
 * `isLasting` is for text that is read later: it always has the year, and never says "today".
 */
export function createFormat({ now, zone, uses24h, isLasting = false }) {
  const today = inZone(now, zone)
  const local = moment => localOf(moment, zone)
  const daysAway = at => calendarDay(at) - calendarDay(today)
  const nearDay = at => !isLasting && NEAR_DAYS[daysAway(at)] && t(NEAR_DAYS[daysAway(at)])
  const isFar = at => isLasting || Math.abs(at.toMillis() - now) > YEAR_NEEDED_AFTER

  const time = at => at.toFormat(t(uses24h ? 'pattern.time24' : 'pattern.time12'))
  const day = (at, withYear = isFar(at)) => at.toFormat(t(withYear ? 'pattern.dayWithYear' : 'pattern.day'))
  const timed = (words, joint, at, isDay) => (isDay ? words : `${words}${joint}${time(at)}`)
  const exact = (at, isDay) => timed(day(at), ', ', at, isDay)
  const when = (at, isDay) => timed((daysAway(at) >= 0 && nearDay(at)) || day(at), ', ', at, isDay)

  const wordings = {
    /** 10:06 */
    time,
    /** 4 Jan */
    date: at => at.toFormat(t(isFar(at) ? 'pattern.dateWithYear' : 'pattern.date')),
    /** yesterday; Mon 4 Jan */
    day: at => nearDay(at) || day(at),
    /** Mon 4 Jan */
    exactDay: at => day(at),
    /** Yesterday; Thu 31 Dec 2026 */
    heading: at => capitalised(nearDay(at) || day(at, isLasting || at.year !== today.year)),
    /** Mon 4 Jan, 10:00 */
    exact,
    /** today, 23:30; Mon 4 Jan, 10:00 */
    when,
    /** As `when`, and also: yesterday, 08:10 */
    moment: (at, isDay) => timed(nearDay(at) || day(at), ', ', at, isDay),
    /** Tomorrow 07:00; Mon 4 Jan, 10:00 */
    stamp: (at, isDay) => (nearDay(at) ? timed(capitalised(nearDay(at)), ' ', at, isDay) : exact(at, isDay)),
    /** Fri 10:00, within six days */
    soon: (at, isDay) =>
      daysAway(at) > 0 && daysAway(at) < 7
        ? timed(at.toFormat(t('pattern.weekday')), ' ', at, isDay)
        : when(at, isDay),
    daysAway,
    isToday: at => daysAway(at) === 0,
  }
  const forMoments = Object.entries(wordings).map(([name, word]) => [
    name,
    moment => word(local(moment), Boolean(moment.dueDay)),
  ])

  /** Every distance that the app shows: `{ span: '2 days', sign }`, where `sign` is 1 if `to` is the later. */
  function between(from, to) {
    const distance = distanceBetween(from, to, zone)
    return { span: spanOf(distance), sign: Math.sign(distance.count) || 0 }
  }

  return { now, zone, uses24h, isLasting, local, between, ...Object.fromEntries(forMoments) }
}
