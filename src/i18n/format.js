import { calendarDay, DAY, inZone, toMs } from '../domain/time'
import i18n from '.'
import { capitalised } from './phrases'

const { t } = i18n

const NEAR_DAYS = { '-1': 'day.yesterday', 0: 'day.today', 1: 'day.tomorrow' }
const YEAR_NEEDED_AFTER = 150 * DAY

/**
 * Words for instants (ms or ISO text), as seen at one moment in one zone.
 * `isLasting` is for text that is read later: it always has the year, and never says "today".
 */
export function createFormat({ now, zone, uses24h, isLasting = false }) {
  const today = inZone(now, zone)
  const local = instant => inZone(typeof instant === 'string' ? toMs(instant) : instant, zone)
  const daysAway = at => calendarDay(at) - calendarDay(today)
  const nearDay = at => !isLasting && NEAR_DAYS[daysAway(at)] && t(NEAR_DAYS[daysAway(at)])
  const isFar = at => isLasting || Math.abs(at.toMillis() - now) > YEAR_NEEDED_AFTER

  const time = at => at.toFormat(t(uses24h ? 'pattern.time24' : 'pattern.time12'))
  const day = (at, withYear = isFar(at)) => at.toFormat(t(withYear ? 'pattern.dayWithYear' : 'pattern.day'))
  const exact = at => `${day(at)}, ${time(at)}`

  const wordings = {
    /** 10:06 */
    time,
    /** 4 Jan */
    date: at => at.toFormat(t(isFar(at) ? 'pattern.dateWithYear' : 'pattern.date')),
    /** yesterday; Mon 4 Jan */
    day: at => nearDay(at) || day(at),
    /** Yesterday; Thu 31 Dec 2026 */
    heading: at => capitalised(nearDay(at) || day(at, isLasting || at.year !== today.year)),
    /** Mon 4 Jan, 10:00 */
    exact,
    /** today, 23:30; Mon 4 Jan, 10:00 */
    when: at => (daysAway(at) >= 0 && nearDay(at) ? `${nearDay(at)}, ${time(at)}` : exact(at)),
    /** Tomorrow 07:00; Mon 4 Jan, 10:00 */
    stamp: at => (nearDay(at) ? `${capitalised(nearDay(at))} ${time(at)}` : exact(at)),
    /** Fri 10:00, within the coming week */
    soon: at =>
      daysAway(at) > 0 && daysAway(at) < 7
        ? `${at.toFormat(t('pattern.weekday'))} ${time(at)}`
        : wordings.when(at),
    daysAway,
    isToday: at => daysAway(at) === 0,
  }
  const forInstants = Object.entries(wordings).map(([name, word]) => [name, instant => word(local(instant))])
  return { now, zone, uses24h, local, ...Object.fromEntries(forInstants) }
}
