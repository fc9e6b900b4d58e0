import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentCaptured,
  commitmentDeleted,
  commitmentRestored,
} from './CommitmentsSlice'

/*
null, or { kind, shownAt: ms, commitment, before }
`kind` is that of the event just logged, and `before` is what Undo restores, where Undo is offered. Not stored.
*/

export const SNACKBAR_MS = 8000

const announce = (commitment, before) => {
  const { kind, at } = commitment.events.at(-1)
  return { kind, shownAt: Date.parse(at), commitment, before: kind === 'edited' ? null : before }
}

const slice = createSlice({
  name: 'snackbar',
  initialState: null,
  reducers: { snackbarExpired: () => null },
  extraReducers: builder =>
    builder
      .addCase(commitmentCaptured, (state, { payload }) => announce(payload, null))
      .addCase(commitmentAdvanced, (state, { payload }) => announce(payload.after, payload.before))
      .addMatcher(isAnyOf(commitmentAnnotated, commitmentRestored, commitmentDeleted), () => null),
})

export const { snackbarExpired } = slice.actions
export default slice.reducer

export const selectSnackbar = state => state.snackbar
