import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { toMs } from '../domain/time'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentDeleted,
  commitmentRestored,
} from './CommitmentsSlice'

/*
null, or { kind, shownAt, commitment, before }
`kind` names the message. After a change it is the kind of event logged, and `before` is what Undo restores,
where Undo is offered. Not stored.
*/

export const SNACKBAR_MS = 8000

function reportOn(commitment, before) {
  const { kind, at } = commitment.events.at(-1)
  return { kind, shownAt: toMs(at), commitment, before: kind === 'edited' ? null : before }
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
      .addCase(commitmentCaptured, (state, { payload }) => reportOn(payload, null))
      .addCase(commitmentAdvanced, (state, { payload }) => reportOn(payload.after, payload.before))
      .addCase(commitmentRestored, () => ({ kind: 'undone' }))
      .addMatcher(isAnyOf(commitmentAnnotated, commitmentDeleted), () => null),
})

export const { announced, snackbarExpired } = slice.actions
export default slice.reducer

export const selectSnackbar = state => state.snackbar
