import { isCheckin } from '../commitment/events'
import { isRoundId } from '../commitment/patterns'
import { isOpen } from '../commitment/state'
import { toMs } from '../time'

// How the events of one version of a commitment enter the log of another. combineVersions.js decides which do.

/** Whether a commitment has a round with this id. A resolved series has none after the one that it ended in. */
export const hasRound = (commitment, round) =>
  Boolean(round) &&
  isRoundId(commitment, round) &&
  (isOpen(commitment) || round <= (commitment.round ?? round))

/**
 * Both phones log the same check-in under ids of their own, so ours takes the place of theirs. An event that both
 * have keeps our zone, since a file of an older format has no zones and was given that of today.
 */
export function theirEventsAsKnownHere(theirs, ours) {
  const theirIds = new Set(theirs.events.map(({ id }) => id))
  const onlyOurCheckins = ours.events.filter(event => isCheckin(event) && !theirIds.has(event.id))
  const ourCheckins = new Map(onlyOurCheckins.map(event => [event.at, event]))
  const ourZones = new Map(ours.events.map(({ id, zone }) => [id, zone]))
  return theirs.events.map(event => {
    const ourCheckin = isCheckin(event) && !ourZones.has(event.id) && ourCheckins.get(event.at)
    if (!ourCheckin) return { ...event, zone: ourZones.get(event.id) ?? event.zone }
    ourCheckins.delete(event.at)
    return { ...ourCheckin, round: event.round }
  })
}

// Places each added event by its time, and never before the first. `adapt` gets it with the event that it follows.
function placeByTime(events, added, adapt) {
  const waiting = [...added].sort((a, b) => toMs(a.at) - toMs(b.at))
  const reversed = []
  for (let index = events.length - 1; index >= 0; index--) {
    const earlier = events[index]
    while (waiting.length > 0 && (index === 0 || waiting.at(-1).at >= earlier.at)) {
      reversed.push(adapt(waiting.pop(), earlier))
    }
    reversed.push(earlier)
  }
  return reversed.reverse()
}

/** The log with these decisions in it. Each replaces the note that an earlier import may have kept of it. */
export function withDecisionsAdded(events, decisions) {
  const ids = new Set(decisions.map(({ id }) => id))
  const others = events.filter(({ id }) => !ids.has(id))
  return placeByTime(others, decisions, decision => decision)
}

// Where a decision is left out, its note becomes an entry of its own, under the same id.
const asNote = ({ id, commitmentId, at, zone, round }) => ({
  id,
  commitmentId,
  at,
  zone,
  round,
  kind: 'note',
  via: 'button',
  changes: null,
})

const isOfPresentCheckin = (event, commitment) =>
  isCheckin(event) && isOpen(commitment) && event.at >= commitment.nextCheckinAt

// The other version may have had other rounds. An event must not name one that is yet to come, since the rules
// would take that round for the present one.
function roundFor(event, earlier, commitment) {
  if (isOfPresentCheckin(event, commitment)) return commitment.round
  const canKeepItsOwn = hasRound(commitment, event.round) && event.round <= (commitment.round ?? event.round)
  return canKeepItsOwn ? event.round : earlier.round
}

// If this phone has already asked about the check-in that the file was waiting for, it must not log it again.
function withStateAfterCheckins(commitment) {
  const wasAsked = commitment.events.some(event => isOfPresentCheckin(event, commitment))
  return wasAsked ? { ...commitment, state: 'needs_checkin' } : commitment
}

/** Adds the notes and check-ins among `otherEvents` that the commitment lacks. `noteFor` gives each event's text. */
export function withNotesAndCheckins(commitment, otherEvents, noteFor) {
  const knownIds = new Set(commitment.events.map(({ id }) => id))
  const added = otherEvents
    .filter(({ id }) => !knownIds.has(id))
    .map(event => (isCheckin(event) ? event : asNote(event)))
  const withRound = (event, earlier) => ({ ...event, round: roundFor(event, earlier, commitment) })
  const events = placeByTime(commitment.events, added, withRound)
    .map(event => ({ ...event, note: noteFor(event.id) }))
    .filter(event => event.kind !== 'note' || event.note)
  return withStateAfterCheckins({ ...commitment, events })
}
