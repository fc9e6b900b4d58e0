import { createSlice } from '@reduxjs/toolkit'
import { hasExpired } from '../domain/schedule/timeOverrides'
import { timePassed, zoneChanged } from './ClockSlice'
import { commitmentDeleted } from './CommitmentsSlice'
import { settingsChosen } from './SettingsSlice'

/*
{
  permission: 'undetermined' | 'granted' | 'denied' (not stored),
  isRefused: whether the phone refused to schedule something the last time it was asked to (not stored),
  scheduled: [{ commitmentId, localId, fireAt, kind, round }], those that the phone accepted and has not yet
    reported as shown,
  timeOverrides: [{ commitmentId, key, fireAt, since }], see domain/schedule/timeOverrides.js,
  usedButtons: [{ commitmentId, fireAt, round }], notifications whose button has already counted once,
  installId: the install of the app that scheduled them, or null if release 1.0.0 did
}
*/

// A list that loses nothing stays the same array, so that nothing is saved or planned again.
function dropFrom(state, listName, isDropped) {
  if (state[listName].some(isDropped)) state[listName] = state[listName].filter(item => !isDropped(item))
}

const slice = createSlice({
  name: 'notifications',
  initialState: {
    permission: 'undetermined',
    isRefused: false,
    scheduled: [],
    timeOverrides: [],
    usedButtons: [],
    installId: null,
  },
  reducers: {
    permissionRead: (state, { payload }) => {
      state.permission = payload
    },
    notificationsScheduled: (state, { payload: { scheduled, isRefused } }) => {
      // Most of the time the list is as before, and then nothing needs saving.
      const isSame = JSON.stringify(scheduled) === JSON.stringify(state.scheduled)
      return isSame && isRefused === state.isRefused ? state : { ...state, isRefused, scheduled }
    },
    buttonsUsed: (state, { payload }) => {
      state.usedButtons = payload
    },
    /** `keepsScheduled` is false where the phone no longer has the notifications that were scheduled. */
    openedOnInstall: (state, { payload: { installId, keepsScheduled } }) => {
      state.installId = installId
      if (!keepsScheduled) state.scheduled = []
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timePassed, (state, { payload: { now, awaited } }) => {
        if (awaited.length < state.scheduled.length) state.scheduled = awaited
        dropFrom(state, 'timeOverrides', override => hasExpired(override, now))
      })
      .addCase(zoneChanged, (state, { payload }) => {
        state.timeOverrides = payload.timeOverrides
      })
      .addCase(settingsChosen, (state, { meta }) => {
        if (meta.timeOverrides) state.timeOverrides = meta.timeOverrides
      })
      .addCase(commitmentDeleted, (state, { payload: id }) => {
        for (const listName of ['scheduled', 'timeOverrides', 'usedButtons'])
          dropFrom(state, listName, ({ commitmentId }) => commitmentId === id)
      }),
})

export const { permissionRead, notificationsScheduled, buttonsUsed, openedOnInstall } = slice.actions
export default slice.reducer

export const selectNotifications = state => state.notifications
export const selectPermission = state => state.notifications.permission
export const selectScheduled = state => state.notifications.scheduled
export const selectTimeOverrides = state => state.notifications.timeOverrides
export const selectNotifies = state => state.settings.notificationsOn && selectPermission(state) === 'granted'
