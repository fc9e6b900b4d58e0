import { createSlice } from '@reduxjs/toolkit'

/*
{
  text, due: what Capture holds, kept when its sheet closes,
  toConfirm: { rawText, source, title, forWhom, dueAt, dueDay, leadMin?, repeats? } for Confirm, or null
}
These pass between screens here and not as route parameters, which end up in addresses.
*/

const initialState = { text: '', due: null, toConfirm: null }

const slice = createSlice({
  name: 'captureDraft',
  initialState,
  reducers: {
    captureDrafted: (state, { payload }) => ({ ...state, ...payload }),
    confirmationAsked: (state, { payload }) => ({ ...state, toConfirm: payload }),
    captureDraftSaved: () => initialState,
  },
})

export const { captureDrafted, confirmationAsked, captureDraftSaved } = slice.actions
export default slice.reducer

export const selectCaptureDraft = state => state.captureDraft
