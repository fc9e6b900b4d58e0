import { atTimeOfDay, HOUR, inZone, timeOfDayOf, toMs } from '../time'
import { deadlineOf, dueAtTime, dueOnDay, isAhead, MORNING } from './due'
import { takeoverTime } from './rounds'

// A due is `{ dueAt, dueDay }` (see due.js), and a round is one occurrence of a repeating commitment.

const daysAhead = (days, timeOfDay, now, zone) => atTimeOfDay(inZone(now, zone).plus({ days }), timeOfDay)

export const tomorrowMorning = (now, zone) => dueAtTime(daysAhead(1, MORNING, now, zone).toMillis())

/** Whether a round that is moved to this due would still be open when the next round's check-in comes. */
export const reachesNextRound = (commitment, due, zone) =>
  deadlineOf(due, zone) >= takeoverTime(commitment, zone)

/** The one-tap dues, as `{ key, due }`. `from` is the commitment or due being moved, and absent for a new one. */
export function quickOptions({ now, zone, from }) {
  const fromMs = from ? toMs(from.dueAt) : now
  const nextWeek = daysAhead(7, from ? timeOfDayOf(inZone(fromMs, zone)) : MORNING, now, zone)
  // A promise for any time on a day is due at midnight, so until then "+1 h" would make it due sooner.
  const offersHour = !(from?.dueDay && isAhead(from, now, zone))
  return [
    ...(offersHour ? [{ key: 'hour', due: dueAtTime(Math.max(now, fromMs) + HOUR) }] : []),
    { key: 'tomorrow', due: tomorrowMorning(now, zone) },
    {
      key: 'nextWeek',
      due: from?.dueDay ? dueOnDay(nextWeek.toISODate(), now, zone) : dueAtTime(nextWeek.toMillis()),
    },
  ].filter(({ due }) => !(from && reachesNextRound(from, due, zone)))
}
