import { createSlice } from '@reduxjs/toolkit'
import { isAnswer } from '../domain/history'
import { commitmentAdvanced, commitmentCaptured } from './CommitmentsSlice'

/*
{
  text, dueAt: what Capture holds, kept when its sheet closes,
  interpretation: { title, forWhom, dueAt } for Confirm, or null,
  replies: { [commitment id]: text typed for it and not yet applied },
  pending: { id, action } waiting on the Paywall or the Reschedule picker, or null
}
Not stored. These pass between screens here and not as route parameters, which end up in addresses.
*/

const initialState = { text: '', dueAt: null, interpretation: null, replies: {}, pending: null }

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    drafted: (state, { payload }) => ({ ...state, ...payload }),
    replyTyped: (state, { payload: { id, text } }) => {
      state.replies[id] = text
    },
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentCaptured, ({ replies }) => ({ ...initialState, replies }))
      .addCase(commitmentAdvanced, (state, { payload: { after } }) => {
        if (isAnswer(after.events.at(-1))) delete state.replies[after.id]
      }),
})

export const { drafted, replyTyped } = slice.actions
export default slice.reducer

export const selectDraft = state => state.draft
