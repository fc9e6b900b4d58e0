/*
Writing, changing or removing the note of an event logs no event. It adds { id, eventId } to the commitment's
`noteEdits` instead, and that is how two versions tell which of two texts is the later.
*/

const editsOf = commitment => commitment.noteEdits ?? []

// The edits that one version has and the other does not know of.
function editedOnlyIn(version, other) {
  const known = new Set(editsOf(other).map(({ id }) => id))
  return editsOf(version).filter(({ id }) => !known.has(id))
}

const notesByEventId = ({ events }) =>
  new Map(events.filter(({ note }) => note).map(({ id, note }) => [id, note]))

// Both texts stay, in an order that both phones arrive at, so that importing again adds nothing.
function joinTexts(one, other) {
  const [first, second] = [one, other].sort()
  if (first.includes(second)) return first
  return second.includes(first) ? second : `${first}\n\n${second}`
}

/**
 * The notes of two versions of a commitment together: `noteFor(eventId)` gives an event's text or null, and
 * `noteEdits` has the edits of both. A text is dropped only where the user went on to change or remove that very text.
 */
export function combineNotes(ours, theirs) {
  const [ourNotes, theirNotes] = [ours, theirs].map(notesByEventId)
  const theirEdits = editedOnlyIn(theirs, ours)
  const editedByUs = new Set(editedOnlyIn(ours, theirs).map(({ eventId }) => eventId))
  const editedByThem = new Set(theirEdits.map(({ eventId }) => eventId))

  function noteFor(eventId) {
    const ourNote = ourNotes.get(eventId) ?? null
    const theirNote = theirNotes.get(eventId) ?? null
    if (editedByUs.has(eventId) !== editedByThem.has(eventId))
      return editedByUs.has(eventId) ? ourNote : theirNote
    return ourNote && theirNote ? joinTexts(ourNote, theirNote) : (ourNote ?? theirNote)
  }

  return {
    noteFor,
    noteEdits: theirEdits.length > 0 ? [...editsOf(ours), ...theirEdits] : ours.noteEdits,
    addsToOurs:
      theirEdits.length > 0 || [...theirNotes.keys()].some(id => noteFor(id) !== (ourNotes.get(id) ?? null)),
  }
}
