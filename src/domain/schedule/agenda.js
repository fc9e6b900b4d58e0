import { needsYou } from '../commitment/lifecycle'
import { compareText, countLeading, createSorter } from '../sorter'
import { toMs } from '../time'

const toEntry = commitment => ({
  commitment,
  isAsked: needsYou(commitment),
  at: toMs(commitment.nextCheckinAt),
})
const sort = createSorter(
  (a, b) => b.isAsked - a.isAsked || a.at - b.at || compareText(a.commitment.id, b.commitment.id),
)

/** These open commitments by their check-ins. Times are ms. */
export function agendaOf(commitments) {
  const entries = sort(commitments, toEntry)
  const askedCount = countLeading(entries, ({ isAsked }) => isAsked)
  const endOfAsked = time => countLeading(entries, ({ isAsked, at }) => isAsked && at <= time)
  const endOfDue = time => countLeading(entries, ({ isAsked, at }) => isAsked || at <= time)
  return {
    askedCount,
    nextCheckinTime: entries[askedCount]?.at ?? Infinity,
    /** How many need the user at that time, if none is answered. */
    countDueBy: time => endOfAsked(time) + endOfDue(time) - askedCount,
    /** Those that have come due and do not say so, and those that say so too early. */
    outOfStep: now => entries.slice(endOfAsked(now), endOfDue(now)).map(({ commitment }) => commitment),
  }
}
