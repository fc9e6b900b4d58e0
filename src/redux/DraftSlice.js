import { createSlice } from '@reduxjs/toolkit'
import { commitmentAdvanced, commitmentCaptured } from './CommitmentsSlice'

/*
{
  text, dueAt: what Capture holds, kept when its sheet closes,
  interpretation: { title, forWhom, dueAt } for Confirm, or null,
  reply: { id, text } typed for a commitment and not yet applied, or null,
  pending: { id, action } waiting on the Paywall or the Reschedule picker, or null
}
Not stored. These pass between screens here and not as route parameters, which end up in addresses.
*/

const initialState = { text: '', dueAt: null, interpretation: null, reply: null, pending: null }

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: { drafted: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: builder =>
    builder
      .addCase(commitmentCaptured, ({ reply }) => ({ ...initialState, reply }))
      .addCase(commitmentAdvanced, (state, { payload }) => {
        if (state.reply?.id === payload.after.id) state.reply = null
      }),
})

export const { drafted } = slice.actions
export default slice.reducer

export const selectDraft = state => state.draft
