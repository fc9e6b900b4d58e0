import { createSlice } from '@reduxjs/toolkit'

/*
{ isOnline }. Not stored.
*/

const slice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: { connectionChanged: (state, { payload }) => ({ isOnline: payload }) },
})

export const { connectionChanged } = slice.actions
export default slice.reducer

export const selectIsOnline = state => state.network.isOnline
