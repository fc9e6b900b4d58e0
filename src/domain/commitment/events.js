import { toIso, toMs } from '../time'

// A commitment's log: what its entries mean, and where a new one goes.

const ANSWERS = ['done', 'not_yet', 'rescheduled', 'cancelled', 'reopened']
const TIMING_FIELDS = ['dueAt', 'dueDay', 'nextCheckinAt']

export const EVENT_KINDS = ['created', 'checkin_sent', 'edited', 'note', ...ANSWERS]
export const VIAS = ['button', 'ai_reply', 'edit', 'notification']

export const isCheckin = event => event.kind === 'checkin_sent'

/** Whether the user's action settled the check-in, by ending the watch or by setting the next one. */
export const isAnswer = ({ kind, changes }) =>
  kind === 'edited' ? TIMING_FIELDS.some(field => field in changes) : ANSWERS.includes(kind)

/** When (ms) the present check-in was set: by the latest answer or move, or else by the capture. */
export const lastAnsweredAt = ({ events }) => toMs((events.findLast(isAnswer) ?? events[0]).at)

/** The events that count at `now`: all but unanswered check-ins that a clock set back has put in the future. */
export function eventsAsOf({ events }, now) {
  const nowIso = toIso(now)
  const answered = events.findLastIndex(isAnswer)
  const isPremature = (event, index) => index > answered && isCheckin(event) && event.at > nowIso
  return events.some(isPremature) ? events.filter((event, index) => !isPremature(event, index)) : events
}

/** The commitment with one more event. It goes last, or before check-ins and notes that are dated after it. */
export function logged(commitment, fields, { now, newId }) {
  const event = { id: newId(), commitmentId: commitment.id, at: toIso(now), note: null, ...fields }
  const events = isAnswer(event) ? [...eventsAsOf(commitment, now)] : [...commitment.events]
  const goesAfter = other => other.at <= event.at || !(isCheckin(other) || other.kind === 'note')
  events.splice(events.findLastIndex(goesAfter) + 1, 0, event)
  return { ...commitment, updatedAt: toIso(now), events }
}

/** The event that `after` has and `before` has not. */
export function eventBetween(before, after) {
  return after.events.findLast(event => !before.events.includes(event))
}

/** Sets `fields` and logs them as the event's `changes`. If none differs, it returns the very same object. */
export function changed(commitment, fields, event, context) {
  const changes = Object.entries(fields)
    .map(([field, to]) => [field, { from: commitment[field] ?? null, to }])
    // Two Not yets in one night both ask again when quiet hours end, and each must say so.
    .filter(([field, { from, to }]) => from !== to || (event.kind === 'not_yet' && field === 'nextCheckinAt'))
  if (changes.length === 0) return commitment
  const allChanges = { ...Object.fromEntries(changes), ...event.changes }
  return logged({ ...commitment, ...fields }, { ...event, changes: allChanges }, context)
}
