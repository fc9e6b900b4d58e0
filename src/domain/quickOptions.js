import { atTimeOfDay, HOUR, inZone, timeOfDayOf, toIso, toMs } from './time'

const MORNING = '09:00'

const daysAhead = (days, timeOfDay, now, zone) =>
  toIso(atTimeOfDay(inZone(now, zone).plus({ days }), timeOfDay).toMillis())

export const tomorrowMorning = (now, zone) => daysAhead(1, MORNING, now, zone)

/** The three one-tap times. `dueAt` is that of the commitment being moved, and absent for a new one. */
export function quickOptions({ now, zone, dueAt }) {
  const usualTime = dueAt ? timeOfDayOf(inZone(toMs(dueAt), zone)) : MORNING
  return [
    { key: 'hour', dueAt: toIso(Math.max(now, dueAt ? toMs(dueAt) : now) + HOUR) },
    { key: 'tomorrow', dueAt: tomorrowMorning(now, zone) },
    { key: 'nextWeek', dueAt: daysAhead(7, usualTime, now, zone) },
  ]
}
