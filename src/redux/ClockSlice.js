import { createAction, createSlice } from '@reduxjs/toolkit'

/*
{ now: ms, uses24h: boolean }
The time that screens draw by. It is not stored. The zone is in the settings.
*/

/** The phone is in another zone: `{ timezone, timeOverrides }`. */
export const zoneChanged = createAction('clock/zoneChanged')

const slice = createSlice({
  name: 'clock',
  initialState: { now: 0, uses24h: true },
  reducers: {
    // For other slices, the payload also has the commitments that time has `changed`, and the scheduled
    // notifications that are still `awaited`.
    timePassed: (state, { payload: { now, uses24h } }) => ({ now, uses24h }),
  },
})

export const { timePassed } = slice.actions
export default slice.reducer

export const selectNow = state => state.clock.now
