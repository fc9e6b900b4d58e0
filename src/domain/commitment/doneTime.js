import { inZone, toIso, toMs, wholeMinute } from '../time'
import { ON_TIME } from './state'

/** The earliest time (ms) at which the user can say they did it: the start of the day on which it was made. */
export const earliestDoneTime = ({ createdAt }, zone) =>
  inZone(toMs(createdAt), zone).startOf('day').toMillis()

/** The `doneAt` to store for what the user gave, or null if it cannot be true of an answer at `answeredAt` (ms). */
export function acceptedDoneAt(commitment, doneAt, answeredAt, zone) {
  if (doneAt === ON_TIME) return doneAt
  const at = wholeMinute(toMs(doneAt))
  return at >= earliestDoneTime(commitment, zone) && at <= answeredAt ? toIso(at) : null
}
