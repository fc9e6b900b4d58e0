import { lengthOf } from 'commitment-reader/wording'
import { advance, refusalOf } from '../domain/commitment/lifecycle'
import { create } from '../domain/commitment/editing'
import { needsPro } from '../domain/commitment/limits'
import { addNote, annotate } from '../domain/commitment/notes'
import { promisedAgain } from '../domain/commitment/promiseAgain'
import { defaultLeadFor } from '../domain/commitment/repeat'
import { isBlank, MAX_LENGTH } from '../domain/commitment/text'
import { confirmationAsked } from './CaptureDraftSlice'
import { catchUpWithClock, ruleContextOf } from './catchUpWithClock'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentRestored,
  selectCommitment,
  selectOpenCount,
} from './CommitmentsSlice'
import { selectHasPro } from './EntitlementSlice'
import { selectZoneOffer } from './selectors'
import { settingsChosen } from './SettingsSlice'
import { selectSnackbar, SNACKBAR_MS } from './SnackbarSlice'
import { NEW_NOTE, noteDraftDropped, selectReplyDraft } from './WordDraftsSlice'

// `capture` and `changeCommitment` answer 'changed', 'unchanged', 'needsPro', or what `refusalOf` finds.

export const CHECKIN_ANSWERS = ['done', 'not_yet', 'reschedule', 'cancel']

// The answers that take the words in the reply box as their note.
const ANSWERS_WITH_WORDS = [...CHECKIN_ANSWERS, 'skip']

const isBlocked = (state, type, commitment) =>
  !selectHasPro(state) &&
  needsPro(type, { openCount: selectOpenCount(state), snoozeCount: commitment?.snoozeCount })

export const selectCanAdd = state => !isBlocked(state, 'add')

export const capture = fields => (dispatch, getState, services) => {
  dispatch(catchUpWithClock())
  const context = ruleContextOf(getState(), services)
  const form = { ...fields, leadMin: fields.leadMin ?? defaultLeadFor(fields.repeat, context.settings) }
  const refusal = refusalOf(null, { ...form, type: 'add' }, context)
  if (refusal) return refusal
  if (!selectCanAdd(getState())) return 'needsPro'
  const commitment = create({ userId: services.userId, ...form }, context)
  if (!commitment) return 'unchanged'
  dispatch(commitmentCaptured(commitment))
  return 'changed'
}

/** Fills Confirm for Promise again, and answers whether it could. `read` is the phone's reader. */
export const offerAgain = (id, read) => (dispatch, getState, services) => {
  dispatch(catchUpWithClock())
  const { now, settings } = ruleContextOf(getState(), services)
  const commitment = selectCommitment(getState(), id)
  if (!commitment || !selectCanAdd(getState())) return false
  dispatch(confirmationAsked(promisedAgain(commitment, now, settings.timezone, read)))
  return true
}

// If the reply box holds too many words for a note, they stay where they are.
function replyAsNote(state, id) {
  const words = selectReplyDraft(state, id).trim()
  return !isBlank(words) && lengthOf(words) <= MAX_LENGTH.note ? words : null
}

/** `action` is what `advance` takes. Its note is whatever the commitment's reply box holds, unless it has one. */
export const changeCommitment = (id, action) => (dispatch, getState, services) => {
  dispatch(catchUpWithClock())
  const context = ruleContextOf(getState(), services)
  const before = selectCommitment(getState(), id)
  if (!before) return 'unchanged'
  const words = ANSWERS_WITH_WORDS.includes(action.type) ? replyAsNote(getState(), id) : null
  const note = action.note ?? words
  const after = advance(before, { ...action, note }, context)
  if (after === before) return refusalOf(before, action, context) ?? 'unchanged'
  // A Not yet that only waits for the next round is not counted, so no limit applies to it.
  const isUncounted = action.type === 'not_yet' && after.snoozeCount === before.snoozeCount
  if (!isUncounted && isBlocked(getState(), action.type, before)) return 'needsPro'
  dispatch(commitmentAdvanced({ before, after, words: note === words ? words : null }))
  return 'changed'
}

/** Takes up Active's offer to keep each timed repeat's time of day on the phone's clock. */
export const moveRepeatsToLocalTime = () => (dispatch, getState) => {
  for (const { id } of selectZoneOffer(getState()))
    dispatch(changeCommitment(id, { type: 'move_to_local_time' }))
  dispatch(settingsChosen({ isZoneOfferDismissed: true }))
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
export const writeNote = (id, eventId, text) => (dispatch, getState, services) => {
  dispatch(catchUpWithClock())
  const context = ruleContextOf(getState(), services)
  const before = selectCommitment(getState(), id)
  if (!before) return
  const draftKey = eventId ?? NEW_NOTE
  const after = eventId ? annotate(before, eventId, text, context) : addNote(before, text, context)
  if (after === before) dispatch(noteDraftDropped({ id, key: draftKey }))
  else dispatch(commitmentAnnotated({ before, after, draftKey, isRemoval: isBlank(text) }))
}

/** Moves the words in the reply box to a note of their own. */
export const keepReplyAsNote = id => (dispatch, getState, services) => {
  dispatch(catchUpWithClock())
  const context = ruleContextOf(getState(), services)
  const before = selectCommitment(getState(), id)
  const words = before && replyAsNote(getState(), id)
  if (words) dispatch(commitmentAnnotated({ before, after: addNote(before, words, context), words }))
}
