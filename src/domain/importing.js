import { isCheckin } from './commitment/events'

/*
What an import does. The user's entries on a commitment are its events other than check-ins, and each writing
or removal of a note (`noteEdits`). Entries are only ever added, so of two versions one either follows from the
other or each has gone its own way.
*/

export const MAX_FILE_MB = 100

/** Whether `later` has every entry of `earlier`, and a reason for each note that differs. */
export function follows(later, earlier) {
  const edits = later.noteEdits ?? []
  const editIds = new Set(edits.map(edit => edit.id))
  const known = new Set(earlier.noteEdits?.map(edit => edit.id))
  if (![...known].every(id => editIds.has(id))) return false
  const editedSince = new Set(edits.filter(edit => !known.has(edit.id)).map(edit => edit.eventId))
  const notes = new Map(later.events.map(event => [event.id, event.note ?? null]))
  return earlier.events.every(
    event => isCheckin(event) || editedSince.has(event.id) || notes.get(event.id) === (event.note ?? null),
  )
}

// A copy has an id of its own, but keeps the first event of its original.
export const originOf = ({ createdAt, events }) => `${createdAt} ${events[0].id}`

function byOrigin(commitments) {
  const groups = new Map()
  for (const one of commitments) {
    const origin = originOf(one)
    if (groups.has(origin)) groups.get(origin).push(one)
    else groups.set(origin, [one])
  }
  return groups
}

/**
 * What becomes of each commitment in `found`, given those `here`: `{ outcome, commitment, replaces? }`, where
 * the outcome is 'new', 'newer' (it `replaces` the one with that id), 'copy' or 'same' (it is already here).
 */
export function planImport(found, here) {
  const byId = new Map(here.map(one => [one.id, one]))
  const relativesOf = byOrigin(here)
  const replaced = new Set()

  return found.map(commitment => {
    const namesake = byId.get(commitment.id)
    if (namesake && follows(namesake, commitment)) return { outcome: 'same', commitment }
    const relatives = relativesOf.get(originOf(commitment)) ?? []
    if (relatives.some(one => follows(one, commitment))) return { outcome: 'same', commitment }
    const older = [namesake, ...relatives].find(one => one && !replaced.has(one) && follows(commitment, one))
    if (!older) return { outcome: namesake || relatives.length > 0 ? 'copy' : 'new', commitment }
    replaced.add(older)
    return { outcome: 'newer', commitment, replaces: older.id }
  })
}

export const withId = (commitment, id) => ({
  ...commitment,
  id,
  events: commitment.events.map(event => ({ ...event, commitmentId: id })),
})

/** The commitments to store for a plan. `isTaken` tells whether an id is in use. */
export const carryOut = (plan, { isTaken, newId, userId }) =>
  plan
    .filter(({ outcome }) => outcome !== 'same')
    .map(({ commitment, replaces }) => {
      const id = replaces ?? (isTaken(commitment.id) ? newId() : commitment.id)
      return { ...withId(commitment, id), userId }
    })
