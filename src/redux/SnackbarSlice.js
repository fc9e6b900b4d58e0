import { createSlice } from '@reduxjs/toolkit'
import { eventBetween } from '../domain/commitment/events'
import { toMs } from '../domain/time'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentDeleted,
  commitmentRestored,
  commitmentsImported,
} from './CommitmentsSlice'
import { settingsChosen } from './SettingsSlice'

/*
null, or { kind, event, shownAt, commitment, before, words, news }
`kind` names the message. After a change it is the kind of the `event` logged, and `before` is what Undo restores,
where Undo is offered, with the `words` that the change took from the reply box. `news` names a message that
came while Undo was on offer, and stands beside it. Not stored.
*/

export const SNACKBAR_MS = 8000

function messageForChange({ before, after, words }) {
  const event = before ? eventBetween(before, after) : after.events[0]
  const { kind, at } = event
  return {
    kind,
    event,
    shownAt: toMs(at),
    commitment: after,
    before: kind === 'edited' ? null : before,
    words,
  }
}

function messageForNote({ before, after, isRemoval }) {
  const message = { shownAt: toMs(after.updatedAt), commitment: after }
  return isRemoval ? { ...message, kind: 'noteRemoved', before } : { ...message, kind: 'noteSaved' }
}

const slice = createSlice({
  name: 'snackbar',
  initialState: null,
  reducers: {
    announced: (state, { payload }) => (state?.before ? { ...state, news: payload } : { kind: payload }),
    snackbarExpired: state => (state?.news ? { kind: state.news } : null),
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentCaptured, (state, { payload }) => messageForChange({ after: payload }))
      .addCase(commitmentAdvanced, (state, { payload }) => messageForChange(payload))
      .addCase(commitmentAnnotated, (state, { payload }) => messageForNote(payload))
      .addCase(commitmentRestored, () => ({ kind: 'undone' }))
      .addCase(settingsChosen, () => null)
      .addCase(commitmentsImported, () => null)
      .addCase(commitmentDeleted, () => null),
})

export const { announced, snackbarExpired } = slice.actions
export default slice.reducer

export const selectSnackbar = state => state.snackbar

/** How much longer (ms) a snackbar that has just changed stays. News does not prolong an Undo. */
export const timeLeftOf = ({ before, shownAt }, now) =>
  before ? Math.min(SNACKBAR_MS, shownAt + SNACKBAR_MS - now) : SNACKBAR_MS
