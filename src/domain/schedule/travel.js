import { morningOf } from '../commitment/due'
import { leadTime } from '../commitment/lead'
import { needsYou } from '../commitment/state'
import { inZone, toIso, toMs } from '../time'
import { MOMENT } from './timeOverrides'

// A check-in at the due time or the lead time moves with those. One that the user chose keeps its time of day.
function movedCheckinTime(commitment, moved) {
  const at = toMs(commitment.nextCheckinAt)
  if (at === toMs(commitment.dueAt)) return toMs(moved.dueAt)
  if (at === leadTime(commitment)) return leadTime(moved)
  return inZone(at, commitment.dueZone).setZone(moved.dueZone, { keepLocalTime: true }).toMillis()
}

/**
 * A day with no time travels with the phone: this gives an open commitment the morning of its day in `zone`.
 * A check-in that has come stays where it was, and one whose new time has passed comes at once. Nothing is logged,
 * because the day that was promised is the same.
 */
export function inPhoneZone(commitment, now, zone) {
  const { dueDay, dueZone } = commitment
  if (!dueDay || dueZone === zone) return commitment
  const moved = { ...commitment, dueAt: morningOf(dueDay, zone), dueZone: zone }
  if (needsYou(commitment)) return moved
  return { ...moved, nextCheckinAt: toIso(Math.max(movedCheckinTime(commitment, moved), now + MOMENT)) }
}
