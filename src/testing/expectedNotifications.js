/*
The scheduling rules worked out the slow, plain way, as a check on domain/notificationPlan.js.
It shares no code with the app and uses no date library. Quiet hours must start and end on a quarter hour,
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
function sameWallTime(start, days, zone) {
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

function timesOf({ id, nextCheckinAt, dueAt }, settings, now) {
  const first = Date.parse(nextCheckinAt)
  const last = Math.max(first, Date.parse(dueAt))
  const since = Date.parse(settings.carriedOver?.since ?? '1970')
  const times = new Set()
  function release(at) {
    while (isQuietAt(at, settings)) at += QUARTER - (at % QUARTER)
    return at
  }
  const keep = at => at > now && times.add(at)
  const add = at => at > since && at >= now - 2 * DAY && keep(release(at))
  add(first)
  add(last)
  for (const days of [1, 2, 3]) add(sameWallTime(last, days, settings.timezone))
  for (let days = 10; times.size < 8; days += 7) add(sameWallTime(last, days, settings.timezone))
  for (const held of settings.carriedOver?.asks ?? []) {
    if (held.commitmentId !== id || Date.parse(held.at) < first) continue
    const anew = release(Date.parse(held.at))
    keep(anew > since ? anew : release(Date.parse(held.fireAt)))
  }
  return [...times].sort((a, b) => a - b).slice(0, 8)
}

/** `[commitmentId, ISO time]` for each notification that these open commitments should have pending. */
export function expectedNotifications(commitments, settings, now) {
  return commitments
    .flatMap(({ id, nextCheckinAt, dueAt }) =>
      timesOf({ id, nextCheckinAt, dueAt }, settings, now).map((at, index) => ({
        id,
        at,
        age: now - Date.parse(nextCheckinAt),
        tier: index === 0 && at - now <= 30 * DAY ? 1 : 2,
      })),
    )
    .sort((a, b) => a.tier - b.tier || a.at - b.at || a.age - b.age || (a.id < b.id ? -1 : 1))
    .slice(0, 60)
    .map(({ id, at }) => [id, new Date(at).toISOString()])
    .sort()
}
