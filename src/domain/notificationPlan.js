import { afterQuietHours } from './quietHours'
import { DRIFT, earliestAsk, upcomingAsks } from './schedule'
import { DAY, HOUR, toIso } from './time'

// iOS keeps 64 pending notifications and drops the rest without a word.
export const MAX_PENDING = 60
const MAX_EACH = 8
const HORIZON = 30 * DAY

/** One id for each commitment and instant: scheduling it again replaces it, and no other does. */
export const notificationId = (commitmentId, fireAt) => `${commitmentId}@${fireAt}`

const compareText = (a, b) => (a < b ? -1 : Number(a > b))

// At one instant the newest check-in goes first, so long-ignored commitments cannot crowd it out.
const soonestFirst = (a, b) =>
  a.fireAt - b.fireAt ||
  compareText(b.commitment.nextCheckinAt, a.commitment.nextCheckinAt) ||
  compareText(a.commitment.id, b.commitment.id)

// The next ask of each commitment that can make the plan. Only these cost any work in a named zone.
function soonestAsks(commitments, settings, now) {
  let heldSince = now
  while (afterQuietHours(heldSince, settings) > now) heldSince -= HOUR
  const notBefore = afterQuietHours(now, settings)
  const earliest = commitments.map(one => Math.max(notBefore, earliestAsk(one, settings, heldSince - DRIFT)))

  const soonest = []
  function considerBetween(from, to) {
    const estimates = []
    earliest.forEach((fireAt, index) => {
      if (fireAt > from && fireAt <= to) estimates.push({ commitment: commitments[index], fireAt })
    })
    for (const estimate of estimates.sort(soonestFirst)) {
      if (soonest.length === MAX_PENDING && soonestFirst(estimate, soonest.at(-1)) > 0) break
      const { commitment } = estimate
      soonest.push(askAfter({ commitment, rest: upcomingAsks(commitment, settings, now), nth: 0 }))
      soonest.sort(soonestFirst).splice(MAX_PENDING)
    }
  }

  // The earliest estimates fill the places, and then only those that could still win one are sorted.
  const filling = Float64Array.from(earliest).sort()[MAX_PENDING - 1] ?? Infinity
  considerBetween(-Infinity, filling)
  considerBetween(filling, soonest.at(-1)?.fireAt)
  return soonest
}

const askAfter = ({ commitment, rest, nth }) => ({ ...rest.next().value, commitment, rest, nth: nth + 1 })

const following = ask => (ask.nth < MAX_EACH ? [askAfter(ask)] : [])

function toNotification({ commitment, fireAt, kind }) {
  const record = { commitmentId: commitment.id, fireAt: toIso(fireAt), isRepeat: kind !== 'first' }
  return { ...record, localId: notificationId(record.commitmentId, record.fireAt) }
}

/**
 * What should be pending for these open commitments: first each one's next notification, if within 30 days,
 * then all others, soonest first.
 * Returns `notifications`, `[{ commitmentId, localId, fireAt, isRepeat }]` in order of time,
 * and `validUntil`, the instant (ms) at which time alone can change them.
 */
export function planNotifications(commitments, settings, now) {
  const nextAsks = soonestAsks(commitments, settings, now)
  const chosen = nextAsks.filter(ask => ask.fireAt <= now + HORIZON)
  const distant = nextAsks.slice(chosen.length)

  const others = chosen.length < MAX_PENDING ? [...distant, ...chosen.flatMap(following)] : []
  while (chosen.length < MAX_PENDING && others.length > 0) {
    const ask = others.sort(soonestFirst).shift()
    chosen.push(ask)
    others.push(...following(ask))
  }

  return {
    notifications: chosen.sort(soonestFirst).map(toNotification),
    validUntil: Math.min(chosen[0]?.fireAt ?? Infinity, (distant[0]?.fireAt ?? Infinity) - HORIZON),
  }
}
