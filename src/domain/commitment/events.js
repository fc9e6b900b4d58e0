import { toIso, toMs } from '../time'

/*
A commitment's log of events: what they mean, and where a new one goes. An event's `via` says where the user acted,
and its `round` is the date of the occurrence that it belongs to, or null if the commitment does not repeat.
A `context` is { now, settings, newId }.
*/

const ANSWERS = ['done', 'skipped', 'not_yet', 'rescheduled', 'cancelled', 'reopened']
const TIMING_FIELDS = ['dueAt', 'dueDay', 'nextCheckinAt']

// An event has a `zone` and a `round` of its own, so its `changes` leave these two out.
const UNLOGGED_FIELDS = ['dueZone', 'round']

export const EVENT_KINDS = ['created', 'checkin_sent', 'edited', 'note', ...ANSWERS]
export const VIAS = ['button', 'ai_reply', 'edit', 'notification']

export const isCheckin = event => event.kind === 'checkin_sent'

/** Whether the user's action settled a check-in, by resolving the commitment or by setting its next check-in. */
export const isAnswer = ({ kind, changes }) =>
  kind === 'edited' ? TIMING_FIELDS.some(field => field in changes) : ANSWERS.includes(kind)

const groupedEvents = new WeakMap()

/** A Map from each round's id to its events. Years of rounds are grouped once, since a log never changes in place. */
export function eventsByRound({ events }) {
  if (!groupedEvents.has(events)) {
    const groups = new Map()
    for (const event of events) {
      const group = groups.get(event.round)
      if (group) group.push(event)
      else groups.set(event.round, [event])
    }
    groupedEvents.set(events, groups)
  }
  return groupedEvents.get(events)
}

/** The events of one round, by default the present one. A commitment that never repeated has only one. */
export const eventsOfRound = (commitment, round = commitment.round) =>
  commitment.patterns.length === 0 ? commitment.events : (eventsByRound(commitment).get(round) ?? [])

/** The latest answer to the present round, or undefined. */
export const lastAnswerOf = commitment => eventsOfRound(commitment).findLast(isAnswer)

/**
 * When (ms) a round was last answered or moved, or else when the commitment was made. An answer that a clock set
 * back has put in the future is passed over, because it must not silence anything until then.
 */
export function lastAnsweredAt(commitment, now, round = commitment.round) {
  const answer = eventsOfRound(commitment, round).findLast(event => isAnswer(event) && toMs(event.at) <= now)
  return Math.min(now, toMs(answer?.at ?? commitment.createdAt))
}

/** The events that count at `now`: all but unanswered check-ins that a clock set back has put in the future. */
export function eventsAsOf({ events }, now) {
  const nowIso = toIso(now)
  const isPremature = (event, index) =>
    event.at > nowIso &&
    isCheckin(event) &&
    !events.slice(index + 1).some(later => later.round === event.round && isAnswer(later))
  return events.some(isPremature) ? events.filter((event, index) => !isPremature(event, index)) : events
}

const newEvent = (commitment, fields, { now, newId, settings }) => ({
  id: newId(),
  commitmentId: commitment.id,
  at: toIso(now),
  zone: settings.timezone,
  round: commitment.round,
  note: null,
  ...fields,
})

function withEventAfter(commitment, events, index, event, now) {
  const longer = [...events]
  longer.splice(index + 1, 0, event)
  return { ...commitment, updatedAt: toIso(now), events: longer }
}

/**
 * The commitment with one more event. It goes last, or before check-ins and notes that are dated after it.
 * An answer also drops the check-ins that `eventsAsOf` hides.
 */
export function logEvent(commitment, fields, context) {
  const event = newEvent(commitment, fields, context)
  const events = isAnswer(event) ? eventsAsOf(commitment, context.now) : commitment.events
  const isEarlier = other => other.at <= event.at || !(isCheckin(other) || other.kind === 'note')
  return withEventAfter(commitment, events, events.findLastIndex(isEarlier), event, context.now)
}

/** Logs something that the app learns of afterwards. It goes where its time belongs, even before an answer. */
export function logPastEvent(commitment, fields, context) {
  const { events } = commitment
  const event = newEvent(commitment, fields, context)
  const index = events.findLastIndex(other => other.at < event.at)
  return withEventAfter(commitment, events, Math.max(0, index), event, context.now)
}

/** The event that `after` has and `before` has not. */
export function eventBetween(before, after) {
  return after.events.findLast(event => !before.events.some(({ id }) => id === event.id))
}

/** Sets `fields` and logs them as the event's `changes`. If none differs, it returns the very same object. */
export function logChange(commitment, fields, event, context) {
  // Two Not yets in one night both ask again when quiet hours end, and each must say so.
  const isAlwaysLogged = field => event.kind === 'not_yet' && field === 'nextCheckinAt'
  const changes = Object.entries(fields)
    .filter(([field]) => !UNLOGGED_FIELDS.includes(field))
    .map(([field, to]) => [field, { from: commitment[field] ?? null, to }])
    .filter(([field, { from, to }]) => from !== to || isAlwaysLogged(field))
  if (changes.length === 0) return commitment
  const allChanges = { ...Object.fromEntries(changes), ...event.changes }
  return logEvent({ ...commitment, ...fields }, { ...event, changes: allChanges }, context)
}
