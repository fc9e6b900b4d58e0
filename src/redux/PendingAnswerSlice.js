import { createSlice } from '@reduxjs/toolkit'
import { commitmentAdvanced } from './CommitmentsSlice'

/*
null, or { id, action }: an answer that waits on the Paywall or the Reschedule picker. Not stored.
*/

const slice = createSlice({
  name: 'pendingAnswer',
  initialState: null,
  reducers: { answerDeferred: (state, { payload }) => payload },
  extraReducers: builder =>
    builder.addCase(commitmentAdvanced, (state, { payload }) =>
      state?.id === payload.after.id ? null : state,
    ),
})

export const { answerDeferred } = slice.actions
export default slice.reducer

export const selectPendingAnswer = state => state.pendingAnswer
