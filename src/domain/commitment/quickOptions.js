import { dueAtTime, dueOnDay } from './due'
import { atTimeOfDay, HOUR, inZone, timeOfDayOf, toMs } from '../time'

const MORNING = '09:00'

const daysAhead = (days, timeOfDay, now, zone) => atTimeOfDay(inZone(now, zone).plus({ days }), timeOfDay)

export const tomorrowMorning = (now, zone) => dueAtTime(daysAhead(1, MORNING, now, zone).toMillis())

/** The three one-tap dues, as `{ key, due }`. `from` is the due being moved, and absent for a new commitment. */
export function quickOptions({ now, zone, from }) {
  const fromMs = from ? toMs(from.dueAt) : now
  const nextWeek = daysAhead(7, from ? timeOfDayOf(inZone(fromMs, zone)) : MORNING, now, zone)
  return [
    { key: 'hour', due: dueAtTime(Math.max(now, fromMs) + HOUR) },
    { key: 'tomorrow', due: tomorrowMorning(now, zone) },
    {
      key: 'nextWeek',
      due: from?.dueDay ? dueOnDay(nextWeek.toISODate(), now, zone) : dueAtTime(nextWeek.toMillis()),
    },
  ]
}
