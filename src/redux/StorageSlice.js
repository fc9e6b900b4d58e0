import { createSlice } from '@reduxjs/toolkit'

/*
{ writeFailed: whether a change is still waiting to be saved, damagedCount: records set aside at this launch }
Not stored. `damagedCount` arrives with the stored state.
*/

const slice = createSlice({
  name: 'storage',
  initialState: { writeFailed: false, damagedCount: 0 },
  reducers: {
    writeEnded: (state, { payload: isSaved }) => {
      state.writeFailed = !isSaved
    },
    signedInWithoutData: state => ({ ...state, offersImport: true }),
  },
})

export const { writeEnded, signedInWithoutData } = slice.actions
export default slice.reducer

export const selectStorage = state => state.storage
export const selectOffersImport = ({ storage, commitments }) =>
  Boolean(storage.offersImport) && commitments.ids.length === 0
