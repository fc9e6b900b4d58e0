import { createSlice } from '@reduxjs/toolkit'
import { commitmentAdvanced, commitmentDeleted, commitmentRestored } from './CommitmentsSlice'

/*
{
  replies: { [commitment id]: text in its reply box },
  notes: { [commitment id]: { [event id, or 'new']: text of a note not yet saved } }
}
*/

const slice = createSlice({
  name: 'wordDrafts',
  initialState: { replies: {}, notes: {} },
  reducers: {
    replyTyped: (state, { payload: { id, text } }) => {
      if (text) state.replies[id] = text
      else delete state.replies[id]
    },
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentAdvanced, (state, { payload: { after, words } }) => {
        if (words) delete state.replies[after.id]
      })
      .addCase(commitmentRestored, (state, { payload: { commitment, words } }) => {
        if (words)
          state.replies[commitment.id] = [words, state.replies[commitment.id]].filter(Boolean).join(' ')
      })
      .addCase(commitmentDeleted, (state, { payload: id }) => {
        delete state.replies[id]
        delete state.notes[id]
      }),
})

export const { replyTyped } = slice.actions
export default slice.reducer

export const selectReplyDraft = (state, id) => state.wordDrafts.replies[id] ?? ''
