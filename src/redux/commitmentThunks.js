import { advance, annotate, create } from '../domain/lifecycle'
import { needsPro } from '../domain/limits'
import { toMs } from '../domain/time'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentRestored,
  selectCommitment,
  selectOpenCount,
} from './CommitmentsSlice'
import { selectHasPro } from './EntitlementSlice'
import { heldNow, catchUpWithClock } from './catchUpWithClock'
import { settingsChosen } from './SettingsSlice'
import { selectSnackbar, SNACKBAR_MS } from './SnackbarSlice'

// `capture` and `act` answer 'changed', 'unchanged', 'past' (the due time has gone by) or 'needsPro'.

const isBlocked = (state, type, commitment) =>
  !selectHasPro(state) &&
  needsPro(type, { openCount: selectOpenCount(state), snoozeCount: commitment?.snoozeCount })

export const selectCanAdd = state => !isBlocked(state, 'add')

export const capture =
  fields =>
  (dispatch, getState, { user }) => {
    const context = dispatch(catchUpWithClock())
    if (toMs(fields.dueAt) <= context.now) return 'past'
    if (!selectCanAdd(getState())) return 'needsPro'
    const commitment = create(
      { userId: user.id, leadMin: context.settings.defaultLeadMin, ...fields },
      context,
    )
    if (!commitment) return 'unchanged'
    dispatch(commitmentCaptured(commitment))
    return 'changed'
  }

export const act = (id, action) => (dispatch, getState) => {
  const context = dispatch(catchUpWithClock())
  const before = selectCommitment(getState(), id)
  if (!before) return 'unchanged'
  const setsDueAt = action.type === 'reschedule' || (action.type === 'edit' && action.dueAt !== before.dueAt)
  if (setsDueAt && toMs(action.dueAt) <= context.now) return 'past'
  const after = advance(before, action, context)
  if (after === before) return 'unchanged'
  if (isBlocked(getState(), action.type, before)) return 'needsPro'
  dispatch(commitmentAdvanced({ before, after }))
  return 'changed'
}

export const undo =
  () =>
  (dispatch, getState, { clock }) => {
    const offer = selectSnackbar(getState())
    if (!offer?.before || clock.now() - offer.shownAt > SNACKBAR_MS) return
    dispatch(commitmentRestored(offer.before))
    dispatch(catchUpWithClock())
  }

export const writeNote = (id, eventId, text) => (dispatch, getState) => {
  const context = dispatch(catchUpWithClock())
  const before = selectCommitment(getState(), id)
  const after = before && annotate(before, eventId, text, context)
  if (after !== before) dispatch(commitmentAnnotated(after))
}

/** What came due under the old settings is logged first, and what their quiet hours hold is carried over. */
export const chooseSettings = changes => (dispatch, getState) => {
  const { now } = dispatch(catchUpWithClock())
  const movesQuietHours = 'quietStart' in changes || 'quietEnd' in changes
  dispatch(settingsChosen(movesQuietHours ? { ...changes, carriedOver: heldNow(getState(), now) } : changes))
}
