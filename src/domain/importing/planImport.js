import { isOpen } from '../commitment/state'
import { combineVersions, originOf } from './combineVersions'

/** The largest file that Import takes. Its text and its commitments are in memory together, and must fit a phone. */
export const MAX_FILE_MB = 50

const withId = (commitment, id) => ({
  ...commitment,
  id,
  events: commitment.events.map(event => ({ ...event, commitmentId: id })),
})

// Release 1.1.0 kept the two sides of a conflict as two commitments, the second under a new id. So one whose id is
// not here can still be a version of one that is, unless the file has that one too.
function createMatcher(inFile, onPhone) {
  const byId = new Map(onPhone.map(one => [one.id, one]))
  const namesakeOf = one => {
    const namesake = byId.get(one.id)
    return namesake && originOf(namesake) === originOf(one) ? namesake : undefined
  }
  const namesakes = new Set(inFile.map(namesakeOf))
  const othersByOrigin = new Map(onPhone.filter(one => !namesakes.has(one)).map(one => [originOf(one), one]))

  function takeRelativeOf(one) {
    const relative = othersByOrigin.get(originOf(one))
    othersByOrigin.delete(originOf(one))
    return relative
  }

  return one => namesakeOf(one) ?? takeRelativeOf(one)
}

function planFor(theirs, ours, deletedIds) {
  if (!ours) {
    const isDeleted = deletedIds.has(theirs.id)
    return isDeleted ? { outcome: 'deleted', ifChosen: theirs } : { outcome: 'new', byDefault: theirs }
  }
  const { commitment, isConflict } = combineVersions(ours, theirs)
  const byDefault = commitment === ours ? undefined : commitment
  if (isConflict) {
    const ifChosen = combineVersions(ours, theirs, { prefersTheirs: true }).commitment
    return { outcome: 'conflict', byDefault, ifChosen }
  }
  if (!byDefault) return { outcome: 'same' }
  return { outcome: isOpen(commitment) && !isOpen(ours) ? 'reopened' : 'updated', byDefault }
}

/**
 * What an import would do with each commitment in a file, as `{ outcome, theirs, ours, byDefault, ifChosen }`.
 * `theirs` is the file's version and `ours` this phone's, if it has one. The last two are what would be stored, if
 * anything: unasked, and where the user chooses the file's version. The outcome is one of:
 *   new        it is not on this phone
 *   deleted    it was deleted on this phone
 *   same       the file adds nothing to it
 *   updated    the file carries its history further
 *   reopened   the same, and that makes a resolved commitment open
 *   conflict   both sides changed it, in ways that cannot be joined
 */
export function planImport(inFile, onPhone, deletedIds = []) {
  const ourVersionOf = createMatcher(inFile, onPhone)
  const deleted = new Set(deletedIds)
  return inFile.map(theirs => {
    const ours = ourVersionOf(theirs)
    return { theirs, ours, ...planFor(theirs, ours, deleted) }
  })
}

/** Whether an item of a plan could undo something that the user did. The user must see such an item first. */
export const needsAsking = ({ outcome }) => ['conflict', 'deleted', 'reopened'].includes(outcome)

/** What one item of a plan stores, or undefined. `chosenIds` is the Set of ids, as in the file, that the user chose. */
export const resultOf = ({ theirs, byDefault, ifChosen }, chosenIds) =>
  (chosenIds.has(theirs.id) && ifChosen) || byDefault

/** The commitments to store for a plan. `isIdTaken` matters only if an unrelated commitment has the same id. */
export const commitmentsToStore = (plan, chosenIds, { isIdTaken, newId, userId }) =>
  plan.flatMap(item => {
    const result = resultOf(item, chosenIds)
    if (!result) return []
    const id = item.ours?.id ?? (isIdTaken(result.id) ? newId() : result.id)
    return { ...withId(result, id), userId }
  })
