import { zoneNamed } from 'commitment-reader/zone'
import { DateTime } from 'luxon'

// Stored instants are ISO strings in UTC, which sort as text. Arithmetic is done on milliseconds.
export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const toIso = ms => new Date(ms).toISOString()
export const toMs = iso => Date.parse(iso)
export const inZone = (ms, zone) => DateTime.fromMillis(ms, { zone: zoneNamed(zone), locale: 'en-US' })
export const wholeMinute = ms => Math.floor(ms / MINUTE) * MINUTE

/** Where the calendar date written YYYY-MM-DD begins in a zone. */
export const startOfDay = (date, zone) => DateTime.fromISO(date, { zone: zoneNamed(zone), locale: 'en-US' })

/** The same day as `local`, at a time of day written "HH:mm". */
export function atTimeOfDay(local, timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number)
  return local.set({ hour, minute, second: 0, millisecond: 0 })
}

export const timeOfDayOf = local =>
  [local.hour, local.minute].map(part => `${part}`.padStart(2, '0')).join(':')

/** Days since 1970 on the wall calendar, so that subtracting two of them ignores clock changes. */
export const calendarDay = local => Math.floor((local.toMillis() + local.offset * MINUTE) / DAY)
