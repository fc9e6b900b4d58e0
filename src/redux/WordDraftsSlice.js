import { createSlice } from '@reduxjs/toolkit'
import {
  commitmentAdvanced,
  commitmentAnnotated,
  commitmentDeleted,
  commitmentRestored,
} from './CommitmentsSlice'

/*
{
  replies: { [commitment id]: text in its reply box },
  notes: { [commitment id]: { [event id, or 'new']: text of a note not yet saved } }
}
*/

export const NEW_NOTE = 'new'

const NO_DRAFTS = {}

function dropNotes(state, id, isDropped) {
  const drafts = state.notes[id]
  if (!drafts) return
  for (const key of Object.keys(drafts).filter(isDropped)) delete drafts[key]
  if (Object.keys(drafts).length === 0) delete state.notes[id]
}

function dropOrphans(state, { id, events }) {
  dropNotes(state, id, key => key !== NEW_NOTE && !events.some(event => event.id === key))
}

const slice = createSlice({
  name: 'wordDrafts',
  initialState: { replies: {}, notes: {} },
  reducers: {
    replyTyped: (state, { payload: { id, text } }) => {
      if (text) state.replies[id] = text
      else delete state.replies[id]
    },
    noteTyped: (state, { payload: { id, key, text } }) => {
      state.notes[id] = { ...state.notes[id], [key]: text }
    },
    noteDraftDropped: (state, { payload: { id, key } }) => dropNotes(state, id, other => other === key),
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentAdvanced, (state, { payload: { after, words } }) => {
        if (words) delete state.replies[after.id]
      })
      .addCase(commitmentAnnotated, (state, { payload: { after, words, draftKey } }) => {
        if (words) delete state.replies[after.id]
        dropNotes(state, after.id, key => key === draftKey)
      })
      .addCase(commitmentRestored, (state, { payload: { commitment, words } }) => {
        if (words)
          state.replies[commitment.id] = [words, state.replies[commitment.id]].filter(Boolean).join(' ')
        dropOrphans(state, commitment)
      })
      .addCase(commitmentDeleted, (state, { payload: id }) => {
        delete state.replies[id]
        delete state.notes[id]
      }),
})

export const { replyTyped, noteTyped, noteDraftDropped } = slice.actions
export default slice.reducer

export const selectReplyDraft = (state, id) => state.wordDrafts.replies[id] ?? ''
export const selectNoteDrafts = (state, id) => state.wordDrafts.notes[id] ?? NO_DRAFTS
