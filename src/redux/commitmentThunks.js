import { lengthOf } from 'commitment-reader/wording'
import { advance, create, refusalOf } from '../domain/commitment/lifecycle'
import { needsPro } from '../domain/commitment/limits'
import { addNote, annotate } from '../domain/commitment/notes'
import { promisedAgain } from '../domain/commitment/promiseAgain'
import { isBlank, MAX_LENGTH } from '../domain/commitment/text'
import { confirmationAsked } from './CaptureDraftSlice'
import { catchUpWithClock } from './catchUpWithClock'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentRestored,
  selectCommitment,
  selectOpenCount,
} from './CommitmentsSlice'
import { selectHasPro } from './EntitlementSlice'
import { selectSnackbar, SNACKBAR_MS } from './SnackbarSlice'
import { NEW_NOTE, noteDraftDropped, selectReplyDraft } from './WordDraftsSlice'

// `capture` and `changeCommitment` answer 'changed', 'unchanged', 'needsPro', or what `dueProblem` finds.

export const CHECKIN_ANSWERS = ['done', 'not_yet', 'reschedule', 'cancel']

const isBlocked = (state, type, commitment) =>
  !selectHasPro(state) &&
  needsPro(type, { openCount: selectOpenCount(state), snoozeCount: commitment?.snoozeCount })

export const selectCanAdd = state => !isBlocked(state, 'add')

export const capture =
  fields =>
  (dispatch, getState, { userId }) => {
    const context = dispatch(catchUpWithClock())
    const refusal = refusalOf(null, { ...fields, type: 'add' }, context)
    if (refusal) return refusal
    if (!selectCanAdd(getState())) return 'needsPro'
    const commitment = create({ userId, leadMin: context.settings.defaultLeadMin, ...fields }, context)
    if (!commitment) return 'unchanged'
    dispatch(commitmentCaptured(commitment))
    return 'changed'
  }

/** Fills Confirm with a repeat of a commitment, and answers whether it could. */
export const offerAgain = id => (dispatch, getState) => {
  const { now, settings } = dispatch(catchUpWithClock())
  const commitment = selectCommitment(getState(), id)
  if (!commitment || !selectCanAdd(getState())) return false
  dispatch(confirmationAsked(promisedAgain(commitment, now, settings.timezone)))
  return true
}

// If the reply box holds too many words for a note, they stay where they are.
function replyAsNote(state, id) {
  const words = selectReplyDraft(state, id).trim()
  return !isBlank(words) && lengthOf(words) <= MAX_LENGTH.note ? words : null
}

/** `action` is what `advance` takes. Its note is whatever the commitment's reply box holds, unless it has one. */
export const changeCommitment = (id, action) => (dispatch, getState) => {
  const context = dispatch(catchUpWithClock())
  const before = selectCommitment(getState(), id)
  if (!before) return 'unchanged'
  const words = CHECKIN_ANSWERS.includes(action.type) ? replyAsNote(getState(), id) : null
  const note = action.note ?? words
  const after = advance(before, { ...action, note }, context)
  if (after === before) return refusalOf(before, action, context) ?? 'unchanged'
  if (isBlocked(getState(), action.type, before)) return 'needsPro'
  dispatch(commitmentAdvanced({ before, after, words: note === words ? words : null }))
  return 'changed'
}

export const undo =
  () =>
  (dispatch, getState, { clock }) => {
    const offer = selectSnackbar(getState())
    if (!offer?.before || clock.now() - offer.shownAt > SNACKBAR_MS) return
    dispatch(commitmentRestored({ commitment: offer.before, words: offer.words }))
    dispatch(catchUpWithClock())
  }

/** Writes the note of an entry, or with no `eventId` adds one of its own. Its draft goes in the same step. */
export const writeNote = (id, eventId, text) => (dispatch, getState) => {
  const context = dispatch(catchUpWithClock())
  const before = selectCommitment(getState(), id)
  if (!before) return
  const draftKey = eventId ?? NEW_NOTE
  const after = eventId ? annotate(before, eventId, text, context) : addNote(before, text, context)
  if (after === before) dispatch(noteDraftDropped({ id, key: draftKey }))
  else dispatch(commitmentAnnotated({ before, after, draftKey, isRemoval: isBlank(text) }))
}

/** Moves the words in the reply box to a note of their own. */
export const keepReplyAsNote = id => (dispatch, getState) => {
  const context = dispatch(catchUpWithClock())
  const before = selectCommitment(getState(), id)
  const words = before && replyAsNote(getState(), id)
  if (words) dispatch(commitmentAnnotated({ before, after: addNote(before, words, context), words }))
}
