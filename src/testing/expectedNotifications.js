import { dateAt, release, sameWallTime, wallTime } from './plainTime'

/*
The scheduling rules for one-offs, worked out the slow and plain way as a check on domain/schedule/. It shares no code
with the app, and reads only the commitments, and the quiet hours and zones that have been in force.
*/

const DAY = 24 * 3_600_000
const ANSWERS = ['created', 'not_yet', 'rescheduled', 'reopened']

const endOf = (dueDay, zone) => wallTime(Date.parse(dueDay) + DAY, zone)

// A Map from each alert's name to its instant, with `nudgeCount` nudges after `now`.
function alertsOf({ nextCheckinAt, dueAt, dueDay, leadMin, events }, settings, now, nudgeCount = 5) {
  const [checkin, due] = [Date.parse(nextCheckinAt), Date.parse(dueAt)]
  const answer = events.findLast(
    ({ at, kind, changes }) =>
      Date.parse(at) <= now &&
      (ANSWERS.includes(kind) ||
        (kind === 'edited' && (changes.nextCheckinAt || changes.dueAt || changes.dueDay))),
  )
  const lead = dueDay
    ? sameWallTime(due, -Math.floor(leadMin / 1440), settings.timezone)
    : due - leadMin * 60_000
  const answeredAt = answer ? Date.parse(answer.at) : now
  const alerts = new Map([checkin, ...[lead, due].filter(at => at > answeredAt)].map(at => [at, at]))
  if (dueDay) {
    const at = wallTime(Date.parse(`${dueDay}T17:00Z`), settings.timezone)
    if (at > due && at > answeredAt && release(at, settings) < endOf(dueDay, settings.timezone))
      alerts.set(dueDay, at)
  }
  const last = Math.max(checkin, due)
  for (let days = 1, ahead = 0; ahead < nudgeCount; days += days < 3 ? 1 : 7) {
    if (last + days * DAY > now + DAY) ahead++
    if (last + days * DAY > now - 5 * DAY)
      alerts.set(last + days * DAY, sameWallTime(last, days, settings.timezone))
  }
  return alerts
}

// An alert waits for its time under the settings then in force. If new ones put that in the past, it comes at once.
function firingTime(name, commitment, { settings, changes }, now) {
  const plainTime = (one, then) => {
    const at = one?.nextCheckinAt && alertsOf(one, then, now).get(name)
    return at ? release(at, then) : null
  }
  let settled = null
  for (const { at, before, after, commitments } of changes) {
    const was =
      plainTime(commitments[commitment.id], before) &&
      (settled ?? plainTime(commitments[commitment.id], before))
    const becomes = plainTime(commitments[commitment.id], after)
    const soon = release(at + 10_000, after)
    if (!was || !becomes) settled = null
    else if (was <= at) settled = was
    else
      settled =
        becomes <= at && !(typeof name === 'string' && soon >= endOf(name, after.timezone)) ? soon : null
  }
  return settled ?? plainTime(commitment, settings)
}

// The times still to come, as `{ at, isNudge }`, where a nudge is one of those on the days after the deadline.
function timesOf(commitment, history, now) {
  const last = Math.max(Date.parse(commitment.nextCheckinAt), Date.parse(commitment.dueAt))
  const times = [...alertsOf(commitment, history.settings, now, 62)]
    .filter(([, at]) => at > now - 4 * DAY)
    .map(([name, at]) => {
      const isNearChange = history.changes.some(change => Math.abs(change.at - at) < 4 * DAY)
      const firesAt = isNearChange
        ? firingTime(name, commitment, history, now)
        : release(at, history.settings)
      return { at: firesAt, isNudge: name > last }
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || a.isNudge - b.isNudge)
  return times.filter(({ at }, index) => at !== times[index - 1]?.at)
}

/**
 * `[commitmentId, ISO time]` for each notification that these open commitments should have pending.
 * `changes` lists the changes of quiet hours or zone, as `{ at, before, after, commitments }`.
 */
export function expectedNotifications(commitments, settings, now, changes = [], platform = 'ios') {
  const all = commitments
    .flatMap(one =>
      timesOf(one, { settings, changes }, now).map(({ at, isNudge }, index) => ({
        id: one.id,
        at,
        isReserved: index === 0 && !isNudge,
        age: now - Date.parse(one.nextCheckinAt),
      })),
    )
    .sort((a, b) => a.at - b.at || a.age - b.age || (a.id < b.id ? -1 : 1))
  if (all.length === 0) return []
  const scheduled = new Set(all.filter(one => one.isReserved).slice(0, 45))
  for (const one of all) if (scheduled.size < 60) scheduled.add(one)
  const in59Days = Date.parse(dateAt(now, settings.timezone)) + 59 * DAY + 9 * 3_600_000
  const latest = platform === 'android' ? release(wallTime(in59Days, settings.timezone), settings) : Infinity
  const refill = { id: 'refill', at: Math.min(latest, all.find(one => !scheduled.has(one)).at) }
  return [...scheduled, refill].map(({ id, at }) => [id, new Date(at).toISOString()]).sort()
}

/** Follows a store's quiet hours and zone. Give `see` each state. A clock set back to before a change forgets them all. */
export function followChanges() {
  const changes = []
  let before
  function see({ clock, commitments, settings: { quietStart, quietEnd, timezone } }) {
    const after = { quietStart, quietEnd, timezone }
    if (clock.now < changes.at(-1)?.at) changes.length = 0
    if (before && JSON.stringify(before) !== JSON.stringify(after)) {
      changes.push({ at: clock.now, before, after, commitments: commitments.entities })
    }
    before = after
  }
  return { changes, see }
}
