import { isAhead } from '../commitment/due'
import { afterQuietHours } from './quietHours'
import { asksSince, earliestAsk, MAX_SHIFT, owedSince } from './alerts'
import { toIso, toMs } from '../time'

/*
New quiet hours, or a new zone, move notifications. One that they move across the present would come twice, or
never. A pin, { commitmentId, key, fireAt, since }, fixes such an ask: where it came, or just ahead if it is still owed.
*/

// Long enough for the phone to accept it as a time ahead.
const RELEASE_DELAY = 10_000

function asksAround(commitment, settings, now) {
  const asks = []
  for (const ask of asksSince(commitment, settings, now)) {
    if (ask.at > now + MAX_SHIFT) return asks
    if (ask.at > now - MAX_SHIFT) asks.push(ask)
  }
}

/** The pins that these open commitments need when the settings go from `before` to `after` now. */
export function pinsFor(commitments, before, after, now) {
  const unpinned = { ...after, pinned: [] }
  const release = afterQuietHours(now + RELEASE_DELAY, after)
  const since = Math.min(owedSince(before, now), owedSince(after, now))
  // Only those with an ask near the present cost any work in a named zone.
  const near = commitments.filter(commitment => earliestAsk(commitment, before, since) <= now)
  return near.flatMap(commitment => {
    const moved = asksAround(commitment, unpinned, now)
    return asksAround(commitment, before, now).flatMap(({ key, fireAt, about }) => {
      const isOwed = fireAt > now
      const counterpart = moved.find(ask => ask.key === key)
      if (!counterpart || isOwed === counterpart.fireAt > now) return []
      if (isOwed && about === 'endOfDay' && !isAhead(commitment, release, after.timezone)) return []
      return { commitmentId: commitment.id, key, fireAt: toIso(isOwed ? release : fireAt), since: toIso(now) }
    })
  })
}

/** Whether its ask is long past, or the clock has gone back to before it was made. */
export const isSpent = ({ fireAt, since }, now) => toMs(fireAt) < now - MAX_SHIFT || toMs(since) > now
