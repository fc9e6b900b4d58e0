import { release, sameWallTime, wallTime } from './plainTime'

/*
The scheduling rules worked out the slow, plain way, as a check on domain/notificationPlan.js.
It shares no code with the app, and reads nothing that the app derives: only the commitments, and the quiet hours
and zones that have been in force.
*/

const DAY = 24 * 3_600_000
const ANSWERS = ['created', 'not_yet', 'rescheduled', 'reopened']

const endOf = (dueDay, zone) => wallTime(Date.parse(dueDay) + DAY, zone)

// Name to instant, for each ask up to some weeks after `now`.
function asksOf({ nextCheckinAt, dueAt, dueDay, leadMin, events }, settings, now) {
  const [first, due] = [Date.parse(nextCheckinAt), Date.parse(dueAt)]
  const setting = events.findLast(
    ({ kind, changes }) =>
      ANSWERS.includes(kind) || changes?.nextCheckinAt || changes?.dueAt || changes?.dueDay,
  )
  const setAt = Date.parse(setting.at)
  const asks = new Map([first, ...[due - leadMin * 60_000, due].filter(at => at > setAt)].map(at => [at, at]))
  if (dueDay) {
    const at = wallTime(Date.parse(`${dueDay}T17:00Z`), settings.timezone)
    if (at > due && at > setAt && release(at, settings) < endOf(dueDay, settings.timezone))
      asks.set(dueDay, at)
  }
  const last = Math.max(first, due)
  for (let days = 1; last + days * DAY < Math.max(last, now) + 80 * DAY; days += days < 3 ? 1 : 7) {
    if (last + days * DAY > now - 5 * DAY)
      asks.set(last + days * DAY, sameWallTime(last, days, settings.timezone))
  }
  return asks
}

// An ask is owed until its time comes under the settings then in force. If new ones put that in the past, it comes at once.
function firingTime(name, commitment, { settings, changes }, now) {
  const plainTime = (one, then) => {
    const at = one?.nextCheckinAt && asksOf(one, then, now).get(name)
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

function timesOf(commitment, history, now) {
  const times = [...asksOf(commitment, history.settings, now)]
    .filter(([, at]) => at > now - 4 * DAY)
    .map(([name, at]) => {
      const isNearChange = history.changes.some(change => Math.abs(change.at - at) < 4 * DAY)
      return isNearChange ? firingTime(name, commitment, history, now) : release(at, history.settings)
    })
  return [...new Set(times)].filter(at => at > now).sort((a, b) => a - b)
}

/**
 * `[commitmentId, ISO time]` for each notification that these open commitments should have pending.
 * `changes` lists the changes of quiet hours or zone, as `{ at, before, after, commitments }`.
 */
export function expectedNotifications(commitments, settings, now, changes = []) {
  const all = commitments
    .flatMap(one =>
      timesOf(one, { settings, changes }, now).map((at, nth) => ({
        id: one.id,
        at,
        nth,
        age: now - Date.parse(one.nextCheckinAt),
      })),
    )
    .sort((a, b) => a.at - b.at || a.age - b.age || (a.id < b.id ? -1 : 1))
  const placed = new Set()
  const fill = (limit, isWanted) =>
    all.filter(isWanted).forEach(one => placed.size < limit && placed.add(one))
  fill(60, ({ nth, at }) => nth === 0 && at - now <= 30 * DAY)
  fill(45, ({ nth }) => nth === 0)
  fill(60, ({ nth }) => nth < 8)
  const firstLeftOut = all.find(one => !placed.has(one))
  return [...placed, ...(firstLeftOut ? [{ ...firstLeftOut, id: 'refill' }] : [])]
    .map(({ id, at }) => [id, new Date(at).toISOString()])
    .sort()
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
