import { createSlice } from '@reduxjs/toolkit'
import { commitmentCaptured } from './CommitmentsSlice'

/*
{
  text, dueAt: what Capture holds, kept when its sheet closes,
  interpretation: { title, forWhom, dueAt } for Confirm, or null,
  pending: { id, action } waiting on the Paywall or the Reschedule picker, or null
}
Not stored. These pass between screens here and not as route parameters, which end up in addresses.
*/

const initialState = { text: '', dueAt: null, interpretation: null, pending: null }

const slice = createSlice({
  name: 'draft',
  initialState,
  reducers: { drafted: (state, { payload }) => ({ ...state, ...payload }) },
  extraReducers: builder => builder.addCase(commitmentCaptured, () => initialState),
})

export const { drafted } = slice.actions
export default slice.reducer

export const selectDraft = state => state.draft
