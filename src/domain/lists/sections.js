import { deadlineOf } from '../commitment/due'
import { needsYou } from '../commitment/state'
import { inZone, wholeMinute } from '../time'

const compareText = (a, b) => (a < b ? -1 : Number(a > b))

// A day with no time lasts until midnight. Its last millisecond puts it after that day's timed commitments.
const lastMomentOf = (due, zone) => deadlineOf(due, zone) - (due.dueDay ? 1 : 0)

/** Open commitments as Active lists them: those that need an answer first, and then by deadline. */
export const inActiveOrder = (open, zone) =>
  open
    .map(commitment => ({ commitment, lastMoment: lastMomentOf(commitment, zone) }))
    .sort(
      (a, b) =>
        needsYou(b.commitment) - needsYou(a.commitment) ||
        a.lastMoment - b.lastMoment ||
        compareText(a.commitment.createdAt, b.commitment.createdAt) ||
        compareText(a.commitment.id, b.commitment.id),
    )
    .map(({ commitment }) => commitment)

/** Resolved commitments, the latest first. */
export const inResolvedOrder = resolved =>
  [...resolved].sort((a, b) => compareText(b.resolvedAt, a.resolvedAt) || compareText(a.id, b.id))

/** Open commitments under Active's headings, as `{ key, data }`, each in the order given. Empty ones are left out. */
export function sectionsOf(open, now, zone) {
  const endOfDayIn = days => inZone(now, zone).plus({ days }).endOf('day').toMillis()
  const periods = [
    { key: 'overdue', end: wholeMinute(now) - 1 },
    { key: 'today', end: endOfDayIn(0) },
    { key: 'tomorrow', end: endOfDayIn(1) },
    { key: 'nextSevenDays', end: endOfDayIn(7) },
    { key: 'later', end: Infinity },
  ].map(period => ({ ...period, data: [] }))

  for (const commitment of open.filter(one => !needsYou(one))) {
    const lastMoment = lastMomentOf(commitment, zone)
    periods.find(({ end }) => lastMoment <= end).data.push(commitment)
  }
  return [{ key: 'needsYou', data: open.filter(needsYou) }, ...periods]
    .filter(({ data }) => data.length > 0)
    .map(({ key, data }) => ({ key, data }))
}
