import { createSlice } from '@reduxjs/toolkit'

/*
{ now: ms, uses24h: boolean }
The time that screens draw by. Not stored. The zone is in the settings.
*/

const slice = createSlice({
  name: 'clock',
  initialState: { now: 0, uses24h: true },
  reducers: {
    // The payload also has the settings' `timezone` and `pinned`, the commitments that time has changed (`asked`),
    // and the records of notifications that are still `awaited`.
    timePassed: (state, { payload: { now, uses24h } }) => ({ now, uses24h }),
  },
})

export const { timePassed } = slice.actions
export default slice.reducer

export const selectNow = state => state.clock.now
