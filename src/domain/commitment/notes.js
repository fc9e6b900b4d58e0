import { logEvent } from './events'
import { isBlank } from './text'
import { toIso } from '../time'

/** Check-ins are the app's entries, and a reply's words are a record, so neither takes a note. */
export const takesNote = ({ via }) => via !== null && via !== 'ai_reply'

/** Adds an entry of the user's own, which changes nothing else. */
export const addNote = (commitment, text, context) =>
  isBlank(text)
    ? commitment
    : logEvent(commitment, { kind: 'note', via: 'button', note: text.trim(), changes: null }, context)

/** Sets the note on an entry. Blank text removes it, and with it an entry that is nothing but a note. */
export function annotate(commitment, eventId, text, { now, newId }) {
  const note = isBlank(text) ? null : text.trim()
  const target = commitment.events.find(event => event.id === eventId)
  if (!target || !takesNote(target) || target.note === note) return commitment
  const replacement = target.kind === 'note' && !note ? [] : { ...target, note }
  const events = commitment.events.flatMap(event => (event === target ? replacement : event))
  // It logs no event, so this is how an import tells a note that was changed from one that was never here.
  const noteEdits = [...(commitment.noteEdits ?? []), { id: newId(), eventId }]
  return { ...commitment, updatedAt: toIso(now), noteEdits, events }
}
