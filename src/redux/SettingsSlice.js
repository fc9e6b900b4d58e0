import { createAction, createSlice } from '@reduxjs/toolkit'
import { zoneChanged } from './ClockSlice'

/*
{
  onboarded, aiConsent, notificationsOn: boolean,
  lockPreview: 'full' | 'hidden',
  quietStart, quietEnd: 'HH:mm' | null,
  lastQuietHours: { quietStart, quietEnd }, which switching them on brings back,
  defaultLeadMin: 0-1440,
  timezone: the phone's zone when the clock was last read,
  isZoneOfferDismissed: whether the offer to move repeats to local time has been answered in this zone
}
*/

/** The payload holds the settings that change. Where they move quiet hours, `meta.timeOverrides` is set too. */
export const settingsChosen = createAction('settings/settingsChosen', (changes, timeOverrides) => ({
  payload: changes,
  meta: { timeOverrides },
}))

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
    isZoneOfferDismissed: false,
  },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(settingsChosen, (state, { payload }) => {
        const { quietStart, quietEnd } = state
        if (quietStart && payload.quietStart === null) state.lastQuietHours = { quietStart, quietEnd }
        Object.assign(state, payload)
      })
      .addCase(zoneChanged, (state, { payload: { timezone } }) => ({
        ...state,
        timezone,
        isZoneOfferDismissed: false,
      })),
})

export default slice.reducer

export const selectSettings = state => state.settings
