import { createSlice } from '@reduxjs/toolkit'

/*
{ writeFailed: whether a change is still waiting to be saved, damagedCount: records set aside at this launch }
*/

const slice = createSlice({
  name: 'storage',
  initialState: { writeFailed: false, damagedCount: 0 },
  reducers: {},
})

export default slice.reducer

export const selectStorage = state => state.storage
