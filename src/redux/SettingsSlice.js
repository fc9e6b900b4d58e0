import { createSlice } from '@reduxjs/toolkit'
import { timePassed } from './ClockSlice'

/*
{
  onboarded, aiConsent, notificationsOn: boolean,
  lockPreview: 'full' | 'hidden',
  quietStart, quietEnd: 'HH:mm' | null,
  defaultLeadMin: 0-1440,
  timezone: the phone's zone when the clock was last read,
  carriedOver: null, or { since, asks: [{ commitmentId, at, fireAt, kind }] }: when quiet hours or the zone
    last changed, and the notifications that were being held then
}
*/

const slice = createSlice({
  name: 'settings',
  initialState: {
    onboarded: false,
    aiConsent: false,
    notificationsOn: true,
    lockPreview: 'hidden',
    quietStart: null,
    quietEnd: null,
    defaultLeadMin: 0,
    timezone: 'UTC',
    carriedOver: null,
  },
  reducers: {
    settingsChosen: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(timePassed, (state, { payload }) => {
      state.timezone = payload.timezone
      if (payload.carriedOver) state.carriedOver = payload.carriedOver
    }),
})

export const { settingsChosen } = slice.actions
export default slice.reducer

export const selectSettings = state => state.settings
