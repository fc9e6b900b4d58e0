const MORNING = { hour: 9, minute: 0 }
const LATE_AFTERNOON = { hour: 17, minute: 0 }

const atTime = (day, { hour, minute }) => day.set({ hour, minute, second: 0, millisecond: 0 })

/**
 * The due time for a date given with no time of day: 9:00, or `usualTime` (in a reply, the commitment's own).
 * If that has passed today it is 17:00, or an hour from now where that is later, but still today.
 *
 * @param day a Luxon DateTime on the day that was named, in the user's zone
 * @param now a Luxon DateTime in the same zone
 * @param usualTime `{ hour, minute }`
 * @returns a Luxon DateTime
 */
export function dayWithoutTime(day, now, usualTime = MORNING) {
  const usual = atTime(day, usualTime)
  if (usual > now || !day.hasSame(now, 'day')) return usual

  const later = [atTime(day, LATE_AFTERNOON), now.plus({ hours: 1 }).startOf('minute')].reduce((a, b) =>
    a > b ? a : b,
  )
  if (later.hasSame(now, 'day')) return later
  const lastMinute = atTime(day, { hour: 23, minute: 59 })
  return lastMinute > now ? lastMinute : now.endOf('day')
}
