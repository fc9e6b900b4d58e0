import { MINUTE, toMs } from './time'

// An answer given within minutes of the check-in at the due time is not late.
export const ON_TIME = 15 * MINUTE

/** How an instant stands to a due time: `{ timing: 'early' | 'onTime' | 'late', by: ms }`. */
export function punctuality(at, dueAt) {
  const lateBy = toMs(at) - toMs(dueAt)
  const by = Math.abs(lateBy)
  if (by <= ON_TIME) return { timing: 'onTime', by }
  return { timing: lateBy > 0 ? 'late' : 'early', by }
}

/** Whether the user's action settled the check-in, by ending the watch or by setting the next one. */
export const isAnswer = event => event.kind !== 'created' && Boolean(event.changes?.nextCheckinAt)

/** What the events add up to. `openFor` counts the finished stretches between opening and an outcome. */
export function summarise({ events }) {
  const summary = { firstDueAt: events[0].changes.dueAt.to, moves: 0, checkins: 0, openFor: 0 }
  let openedAt
  for (const { kind, at, changes } of events) {
    if (kind === 'checkin_sent') summary.checkins++
    if (changes?.dueAt?.from) summary.moves++
    if (kind === 'created' || kind === 'reopened') openedAt = at
    if (kind === 'done' || kind === 'cancelled') summary.openFor += Math.max(0, toMs(at) - toMs(openedAt))
  }
  return summary
}
