import { createSlice } from '@reduxjs/toolkit'
import { isSpent } from '../domain/schedule/timeOverrides'
import { timePassed } from './ClockSlice'
import { commitmentDeleted } from './CommitmentsSlice'

/*
{
  onboarded, aiConsent, notificationsOn: boolean,
  lockPreview: 'full' | 'hidden',
  quietStart, quietEnd: 'HH:mm' | null,
  lastQuietHours: { quietStart, quietEnd }, which switching them on brings back,
  defaultLeadMin: 0-1440,
  timezone: the phone's zone when the clock was last read,
  pinned: [{ commitmentId, key, fireAt, since }], see domain/pins.js
}
*/

function dropPins(state, isDropped) {
  if (state.pinned.some(isDropped)) state.pinned = state.pinned.filter(pin => !isDropped(pin))
}

const slice = createSlice({
  name: 'settings',
  initialState: {
    onboarded: false,
    aiConsent: false,
    notificationsOn: true,
    lockPreview: 'hidden',
    quietStart: null,
    quietEnd: null,
    lastQuietHours: { quietStart: '22:00', quietEnd: '07:00' },
    defaultLeadMin: 0,
    timezone: 'UTC',
    pinned: [],
  },
  reducers: {
    settingsChosen: (state, { payload }) => {
      const { quietStart, quietEnd } = state
      if (quietStart && payload.quietStart === null) state.lastQuietHours = { quietStart, quietEnd }
      Object.assign(state, payload)
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timePassed, (state, { payload: { now, timezone, pinned } }) => {
        state.timezone = timezone
        if (pinned) state.pinned = pinned
        dropPins(state, pin => isSpent(pin, now))
      })
      .addCase(commitmentDeleted, (state, { payload: id }) =>
        dropPins(state, pin => pin.commitmentId === id),
      ),
})

export const { settingsChosen } = slice.actions
export default slice.reducer

export const selectSettings = state => state.settings
