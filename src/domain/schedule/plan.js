import { afterQuietHours } from './quietHours'
import { earliestAsk, owedSince, upcomingAlerts } from './alerts'
import { compareText, countLeading, createSorter } from '../sorter'
import { DAY, toIso } from '../time'

// iOS keeps 64 pending notifications and drops the rest without a word.
const PLACES = 60
const KEPT_FOR_REPEATS = 15
const MAX_EACH = 8
const HORIZON = 30 * DAY

/** The places, and the notification that asks the user to open the app. */
export const MAX_PENDING = PLACES + 1

/** Stands for the commitment of the notification that asks the user to open the app. */
export const REFILL = 'refill'

/** One id for each commitment and instant: scheduling it again replaces it, and no other does. */
export const notificationId = (commitmentId, fireAt) => `${commitmentId}@${fireAt}`

// At one instant the newest check-in goes first, so long-ignored commitments cannot crowd it out.
const soonestFirst = (a, b) =>
  a.fireAt - b.fireAt ||
  compareText(b.commitment.nextCheckinAt, a.commitment.nextCheckinAt) ||
  compareText(a.commitment.id, b.commitment.id)

function insertInOrder(asks, ask) {
  asks.splice(
    countLeading(asks, other => soonestFirst(other, ask) < 0),
    0,
    ask,
  )
}

const askAfter = ({ commitment, rest, nth }) => ({ ...rest.next().value, commitment, rest, nth: nth + 1 })

const sortEstimates = createSorter(soonestFirst)

let estimator = {}

// The same function for as long as its arguments last, so that the estimates need no sorting again.
function estimatorFor(pinned, since) {
  if (pinned !== estimator.pinned || since !== estimator.since) {
    const estimate = commitment => ({ commitment, fireAt: earliestAsk(commitment, { pinned }, since) })
    estimator = { pinned, since, estimate }
  }
  return estimator.estimate
}

// Each commitment with a time no later than its next notification, soonest first.
function estimatesOf(commitments, settings, now) {
  const estimates = sortEstimates(commitments, estimatorFor(settings.pinned, owedSince(settings, now)))
  const notBefore = afterQuietHours(now, settings)
  const early = countLeading(estimates, ({ fireAt }) => fireAt <= notBefore)
  const held = estimates.slice(0, early).map(({ commitment }) => ({ commitment, fireAt: notBefore }))
  return held.sort(soonestFirst).concat(estimates.slice(early))
}

// The next ask of each commitment that can make the plan. Only these cost any work in a named zone.
function soonestAsks(commitments, settings, now) {
  const soonest = []
  for (const estimate of estimatesOf(commitments, settings, now)) {
    if (soonest.length === MAX_PENDING && soonestFirst(estimate, soonest.at(-1)) > 0) break
    const { commitment } = estimate
    insertInOrder(soonest, askAfter({ commitment, rest: upcomingAlerts(commitment, settings, now), nth: 0 }))
    soonest.splice(MAX_PENDING)
  }
  return soonest
}

// Returns the asks that got a place, and the time of the first that did not.
function givePlaces(nextAsks, now) {
  const nearCount = nextAsks.filter(ask => ask.fireAt <= now + HORIZON).length
  const chosen = nextAsks.slice(0, Math.min(PLACES, Math.max(nearCount, PLACES - KEPT_FOR_REPEATS)))
  const others = [...nextAsks.slice(chosen.length), ...chosen.map(askAfter)].sort(soonestFirst)
  let runsOutAt = Infinity
  while (chosen.length < PLACES && others.length > 0) {
    const ask = others.shift()
    if (ask.nth > MAX_EACH) {
      runsOutAt = Math.min(runsOutAt, ask.fireAt)
    } else {
      chosen.push(ask)
      insertInOrder(others, askAfter(ask))
    }
  }
  return { chosen, runsOutAt: Math.min(runsOutAt, others[0]?.fireAt ?? Infinity) }
}

function toNotification(commitmentId, ms, kind) {
  const fireAt = toIso(ms)
  return { commitmentId, localId: notificationId(commitmentId, fireAt), fireAt, kind }
}

/**
 * What should be pending for these open commitments: each one's next notification if within 30 days, then that of
 * further ones while 15 places stay free, then all others, soonest first. Where the first one that got no place
 * would have come, one more asks the user to open the app.
 * Returns `notifications`, `[{ commitmentId, localId, fireAt, kind }]` in order of time with that one last,
 * and `validUntil`, the instant (ms) at which time alone can change them.
 */
export function planNotifications(commitments, settings, now) {
  if (commitments.length === 0) return { notifications: [], validUntil: Infinity }
  const nextAsks = soonestAsks(commitments, settings, now)
  const { chosen, runsOutAt } = givePlaces(nextAsks, now)
  const firstDistant = nextAsks.find(ask => ask.fireAt > now + HORIZON)
  return {
    notifications: [
      ...chosen.sort(soonestFirst).map(ask => toNotification(ask.commitment.id, ask.fireAt, ask.kind)),
      toNotification(REFILL, runsOutAt, 'refill'),
    ],
    validUntil: Math.min(chosen[0].fireAt, (firstDistant?.fireAt ?? Infinity) - HORIZON),
  }
}
