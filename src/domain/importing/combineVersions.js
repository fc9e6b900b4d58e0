import { eventsOfRound, isAnswer, isCheckin } from '../commitment/events'
import { isRoundId } from '../commitment/patterns'
import { withPresentRound } from '../commitment/rounds'
import { isOpen } from '../commitment/state'
import { toMs } from '../time'
import { combineNotes } from './combineNotes'

/*
Makes one commitment of two versions: ours, on this phone, and theirs, from a file.

They are compared by their decisions, which are the events other than notes and check-ins. Fields are never compared,
since the clock and travel change those with no event. One version is the base, and gives the fields. The other adds
its notes, and its answers to rounds that the base left alone. This phone's check-ins always stay.
*/

/** What two versions of one commitment have in common, even under different ids. */
export const originOf = ({ createdAt, events }) => `${createdAt} ${events[0].id}`

export const isDecision = event => !isCheckin(event) && event.kind !== 'note'

function decisionsOnlyIn(version, other) {
  const known = new Set(other.events.filter(isDecision).map(({ id }) => id))
  return version.events.filter(event => isDecision(event) && !known.has(event.id))
}

// A pause covers every round from its `round` to its `lastRound`.
const shareARound = (a, b) => a.round <= (b.lastRound ?? b.round) && b.round <= (a.lastRound ?? a.round)

const hasRound = (commitment, round) =>
  Boolean(round) &&
  isRoundId(commitment, round) &&
  (isOpen(commitment) || round <= (commitment.round ?? round))

// Stop, Edit and Reopen act on the whole series. The answer to its last round ends it, but only under its patterns.
function concernsOneRound({ kind, changes }, hasSamePatterns) {
  if (kind === 'edited') return Object.keys(changes).every(field => field === 'doneAt')
  if (kind === 'cancelled') return false
  return !changes.resolvedAt || (kind !== 'reopened' && hasSamePatterns)
}

// The decisions of `other` that can be added to `base`. Those of one round go together or not at all.
function joinableDecisions(base, other) {
  const hasSamePatterns = JSON.stringify(base.patterns) === JSON.stringify(other.patterns)
  const canJoin = event =>
    hasRound(base.commitment, event.round) &&
    concernsOneRound(event, hasSamePatterns) &&
    !base.decisions.some(decision => shareARound(event, decision))
  const blockedRounds = new Set(other.decisions.filter(event => !canJoin(event)).map(({ round }) => round))
  return other.decisions.filter(({ round }) => !blockedRounds.has(round))
}

const sideOf = (commitment, other) => ({
  commitment,
  patterns: commitment.patterns.map(pattern => Object.entries(pattern).sort()),
  decisions: decisionsOnlyIn(commitment, other),
})

// Where the decision that carried a note is left out, the note becomes an entry of its own, under the same id.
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

// Places each added event by its time. One whose round the base does not have goes to the round that it falls into.
function withEventsAdded(base, baseEvents, added) {
  const baseRounds = new Set(baseEvents.map(({ round }) => round))
  const waiting = [...added].sort((a, b) => toMs(a.at) - toMs(b.at))
  const reversed = []
  for (let index = baseEvents.length - 1; index >= 0; index--) {
    const before = baseEvents[index]
    while (waiting.length > 0 && (index === 0 || waiting.at(-1).at >= before.at)) {
      const event = waiting.pop()
      const keepsRound = baseRounds.has(event.round) || hasRound(base, event.round)
      reversed.push(keepsRound ? event : { ...event, round: before.round })
    }
    reversed.push(before)
  }
  return reversed.reverse()
}

// Both phones log the same check-in under ids of their own, and ours is the one to keep. An event that both have
// keeps our zone, since a file of an older format has none and was given the zone of today.
function theirEventsAsKnownHere(theirs, ours) {
  const ourCheckins = new Map(ours.events.filter(isCheckin).map(event => [event.at, event]))
  const ourZones = new Map(ours.events.map(({ id, zone }) => [id, zone]))
  return theirs.events.map(event => {
    const ourCheckin = isCheckin(event) && ourCheckins.get(event.at)
    if (!ourCheckin) return { ...event, zone: ourZones.get(event.id) ?? event.zone }
    ourCheckins.delete(event.at)
    return { ...ourCheckin, round: event.round }
  })
}

function combinedEvents({ ours, theirs, base, joined, noteFor }) {
  const theirEvents = theirEventsAsKnownHere(theirs, ours)
  const [baseEvents, otherEvents] = base === ours ? [ours.events, theirEvents] : [theirEvents, ours.events]
  const joinedIds = new Set(joined.map(({ id }) => id))
  const joinedRounds = new Set(joined.map(({ round }) => round))
  // An earlier import may have kept only the note of a decision that is joined now.
  const kept = baseEvents.filter(({ id }) => !joinedIds.has(id))
  const keptIds = new Set(kept.map(({ id }) => id))
  const added = otherEvents
    .filter(({ id }) => !keptIds.has(id))
    .filter(event => !isCheckin(event) || base === theirs || joinedRounds.has(event.round))
    .map(event => (isCheckin(event) || joinedIds.has(event.id) ? event : asNote(event)))
  return withEventsAdded(base, kept, added)
    .map(event => ({ ...event, note: noteFor(event.id) }))
    .filter(event => event.kind !== 'note' || event.note)
}

// If this phone has already asked about the check-in that the file is waiting for, it must not log it again.
function withStateAfterCheckins(commitment) {
  const last = eventsOfRound(commitment).findLast(event => isCheckin(event) || isAnswer(event))
  const wasAsked = isOpen(commitment) && last && isCheckin(last) && last.at >= commitment.nextCheckinAt
  return wasAsked ? { ...commitment, state: 'needs_checkin' } : commitment
}

/**
 * Returns `{ commitment, isConflict }`. The commitment is the very object `ours` if theirs adds nothing to it.
 * It is a conflict if each side has decisions that cannot be added to the other. Ours is then the base, unless
 * `prefersTheirs`, and the other side's decisions that do not fit are left out.
 */
export function combineVersions(ours, theirs, { prefersTheirs = false } = {}) {
  const [ourSide, theirSide] = [sideOf(ours, theirs), sideOf(theirs, ours)]
  const fromTheirs = joinableDecisions(ourSide, theirSide)
  const fromOurs = joinableDecisions(theirSide, ourSide)
  const theirsFitsIntoOurs = fromTheirs.length === theirSide.decisions.length
  const oursFitsIntoTheirs = fromOurs.length === ourSide.decisions.length
  const isConflict = !theirsFitsIntoOurs && !oursFitsIntoTheirs
  const isTheirsFurther = ourSide.decisions.length === 0 && theirSide.decisions.length > 0
  const isOursTheBase = isConflict ? !prefersTheirs : theirsFitsIntoOurs && !isTheirsFurther
  const [base, joined] = isOursTheBase ? [ours, fromTheirs] : [theirs, fromOurs]

  const { noteFor, noteEdits, addsToOurs } = combineNotes(ours, theirs)
  if (isOursTheBase && joined.length === 0 && !addsToOurs) return { commitment: ours, isConflict }

  const updatedAt = [ours.updatedAt, theirs.updatedAt].sort().at(-1)
  const combined = {
    ...base,
    dueZone: base.dueAt === ours.dueAt ? ours.dueZone : base.dueZone,
    updatedAt,
    ...(noteEdits && { noteEdits }),
    events: combinedEvents({ ours, theirs, base, joined, noteFor }),
  }
  // This is the commitment as of its last change. The clock's next tick brings it up to the present.
  const asOfLastChange = { now: toMs(updatedAt), settings: { timezone: combined.dueZone } }
  const commitment =
    joined.length > 0 ? withPresentRound(combined, asOfLastChange) : withStateAfterCheckins(combined)
  return { commitment, isConflict }
}
