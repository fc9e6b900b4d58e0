import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { eventBetween } from '../domain/events'
import { toMs } from '../domain/time'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentDeleted,
  commitmentRestored,
} from './CommitmentsSlice'

/*
null, or { kind, shownAt, commitment, before, words }
`kind` names the message. After a change it is the kind of event logged, and `before` is what Undo restores,
where Undo is offered, with the `words` that the change took from the reply box. Not stored.
*/

export const SNACKBAR_MS = 8000

function reportOn({ before, after, words }) {
  const { kind, at } = before ? eventBetween(before, after) : after.events[0]
  return { kind, shownAt: toMs(at), commitment: after, before: kind === 'edited' ? null : before, words }
}

const slice = createSlice({
  name: 'snackbar',
  initialState: null,
  reducers: {
    announced: (state, { payload }) => ({ kind: payload }),
    snackbarExpired: () => null,
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentCaptured, (state, { payload }) => reportOn({ after: payload }))
      .addCase(commitmentAdvanced, (state, { payload }) => reportOn(payload))
      .addCase(commitmentRestored, () => ({ kind: 'undone' }))
      .addMatcher(isAnyOf(commitmentAnnotated, commitmentDeleted), () => null),
})

export const { announced, snackbarExpired } = slice.actions
export default slice.reducer

export const selectSnackbar = state => state.snackbar
