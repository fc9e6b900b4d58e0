import { needsYou } from '../commitment/lifecycle'
import { inZone, toIso, wholeMinute } from '../time'

/** Open commitments under Active's headings, as `{ key, data }`, each in the order given. Empty ones are left out. */
export function sectionsOf(open, now, zone) {
  const local = inZone(now, zone)
  const today = local.toISODate()
  const thisMinute = toIso(wholeMinute(now))
  const lastOfToday = toIso(local.endOf('day').toMillis())

  function keyOf(commitment) {
    const { dueAt, dueDay } = commitment
    if (needsYou(commitment)) return 'needsYou'
    if (dueDay ? dueDay < today : dueAt < thisMinute) return 'overdue'
    return (dueDay ? dueDay === today : dueAt <= lastOfToday) ? 'today' : 'later'
  }

  const sections = { needsYou: [], overdue: [], today: [], later: [] }
  for (const commitment of open) sections[keyOf(commitment)].push(commitment)
  return Object.entries(sections)
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0)
}
