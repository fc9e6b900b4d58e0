import { atTimeOfDay, inZone, timeOfDayOf } from '../time'

function isQuiet(timeOfDay, start, end) {
  return start <= end ? start <= timeOfDay && timeOfDay < end : start <= timeOfDay || timeOfDay < end
}

/** `ms` itself, or the end of the quiet hours that it falls in. */
export function afterQuietHours(ms, settings) {
  const { quietStart, quietEnd, timezone } = settings
  if (!quietStart || !quietEnd) return ms
  const local = inZone(ms, timezone)
  if (!isQuiet(timeOfDayOf(local), quietStart, quietEnd)) return ms
  const endToday = atTimeOfDay(local, quietEnd).toMillis()
  const end = endToday > ms ? endToday : atTimeOfDay(local.plus({ days: 1 }), quietEnd).toMillis()
  // A clock change can skip the end time, and what stands in for it can be quiet again.
  return afterQuietHours(end, settings)
}
