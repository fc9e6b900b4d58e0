/*
Wall times with no date library, for checking the app's own. Quiet hours must start and end on a quarter hour,
outside the hours in which clocks change.
*/

const QUARTER = 15 * 60_000
const DAY = 96 * QUARTER

const formats = new Map()
const offsets = new Map()

function offsetAt(ms, timeZone) {
  const key = `${timeZone} ${Math.floor(ms / QUARTER)}`
  if (!offsets.has(key)) {
    if (!formats.has(timeZone))
      formats.set(timeZone, new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }))
    const [, sign, hours = 0, minutes = 0] = formats
      .get(timeZone)
      .format(ms)
      .match(/GMT(?:([+-])(\d+):(\d+))?/)
    offsets.set(key, (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * 60_000)
  }
  return offsets.get(key)
}

// A wall time that happens twice keeps the offset it started from, and one that is skipped moves on.
export function sameWallTime(start, days, zone) {
  const wall = start + offsetAt(start, zone) + days * DAY
  const [before, after] = [offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)]
  const fitting = [offsetAt(start, zone), before, after].find(one => offsetAt(wall - one, zone) === one)
  return wall - (fitting ?? before)
}

export function isQuietAt(ms, { quietStart, quietEnd, timezone }) {
  if (!quietStart) return false
  const onClock = time => Date.parse(`1970-01-01T${time}Z`)
  const sinceStart = time => (time - onClock(quietStart) + DAY) % DAY
  return sinceStart(ms + offsetAt(ms, timezone)) < sinceStart(onClock(quietEnd))
}

/** The instant at which the zone's clocks show what `wall` shows in UTC. */
export const wallTime = (wall, zone) => wall - offsetAt(wall - offsetAt(wall, zone), zone)

/** The first instant from `ms` on that is not quiet. */
export function release(ms, settings) {
  let at = ms
  while (isQuietAt(at, settings)) at += QUARTER - (at % QUARTER)
  return at
}

/** The date that the zone's calendars show at an instant. */
export const dateAt = (ms, zone) => new Date(ms + offsetAt(ms, zone)).toISOString().slice(0, 10)
