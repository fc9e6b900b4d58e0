import { isCheckin } from '../commitment/events'
import { withPresentRound } from '../commitment/presentRound'
import { isOpen } from '../commitment/state'
import { inPhoneZone } from '../schedule/travel'
import { toMs } from '../time'
import { combineNotes } from './combineNotes'
import { hasRound, theirEventsAsKnownHere, withDecisionsAdded, withNotesAndCheckins } from './combineEvents'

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

// The file may be rounds behind this phone, or from another zone. Left so, this phone's check-ins would not fit its
// times and be logged again. This goes as far as the later side's last change, and the clock does the rest.
function withTimesAsHere(commitment, ours, joinedRounds) {
  const timezone = ours.dueDay ? ours.dueZone : commitment.dueZone
  const derived = withPresentRound(commitment, { now: toMs(commitment.updatedAt), settings: { timezone } })
  // The events do not tell all about a round's times, so those of a round that goes on unchanged stay as they are.
  const isSameRound = isOpen(commitment) && isOpen(derived) && derived.round === commitment.round
  const current = isSameRound && !joinedRounds.has(derived.round) ? commitment : derived
  return isOpen(current) && current.dueDay === ours.dueDay ? inPhoneZone(current, 0, timezone) : current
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
  const theirEvents = theirEventsAsKnownHere(theirs, ours)
  const [baseEvents, otherEvents] = isOursTheBase ? [ours.events, theirEvents] : [theirEvents, ours.events]
  const decided = {
    ...base,
    dueZone: base.dueAt === ours.dueAt ? ours.dueZone : base.dueZone,
    updatedAt,
    ...(noteEdits && { noteEdits }),
    events: withDecisionsAdded(baseEvents, joined),
  }
  const joinedRounds = new Set(joined.map(({ round }) => round))
  const current =
    isOursTheBase && joined.length === 0 ? decided : withTimesAsHere(decided, ours, joinedRounds)

  const isWanted = event => !isCheckin(event) || !isOursTheBase || joinedRounds.has(event.round)
  return { commitment: withNotesAndCheckins(current, otherEvents.filter(isWanted), noteFor), isConflict }
}
