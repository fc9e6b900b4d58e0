import { createSlice } from '@reduxjs/toolkit'
import { commitmentDeleted, commitmentsImported, importTakenBack } from './CommitmentsSlice'

/*
{ ids: [id] } of the commitments that the user deleted on this phone, oldest first. Nothing else of them is kept.
An import brings one of these back only if the user asks.
*/

/**
 * Clears drafts and notifications that still name a commitment which is gone. That one may have been lost rather
 * than deleted, so its id is not remembered and an import restores it.
 */
export const strayIdFound = id => ({ ...commitmentDeleted(id), meta: { isStray: true } })

const slice = createSlice({
  name: 'deleted',
  initialState: { ids: [] },
  reducers: {
    deletionsInherited: (state, { payload: ids }) => ({ ids: [...new Set([...ids, ...state.ids])] }),
  },
  extraReducers: builder =>
    builder
      .addCase(commitmentDeleted, (state, { payload: id, meta }) => {
        if (!meta?.isStray && !state.ids.includes(id)) state.ids.push(id)
      })
      .addCase(commitmentsImported, (state, { payload: commitments }) => {
        const importedIds = new Set(commitments.map(({ id }) => id))
        return { ids: state.ids.filter(id => !importedIds.has(id)) }
      })
      .addCase(importTakenBack, (state, { payload: { deletedIds } }) => ({ ids: deletedIds })),
})

export const { deletionsInherited } = slice.actions
export default slice.reducer

export const selectDeletedIds = state => state.deleted.ids
