import { createSlice } from '@reduxjs/toolkit'
import { timePassed } from './ClockSlice'
import { commitmentDeleted } from './CommitmentsSlice'

/*
{
  permission: 'undetermined' | 'granted' | 'denied' (not stored),
  isRefused: whether the phone refused to schedule in the latest run (not stored),
  scheduled: [{ commitmentId, localId, fireAt, kind }], those that the phone accepted and has not delivered,
  usedButtons: [{ commitmentId, fireAt }], notifications whose button has counted,
  installId: the install that scheduled them, or null if release 1.0.0 did
}
*/

const slice = createSlice({
  name: 'notifications',
  initialState: {
    permission: 'undetermined',
    isRefused: false,
    scheduled: [],
    usedButtons: [],
    installId: null,
  },
  reducers: {
    permissionRead: (state, { payload }) => {
      state.permission = payload
    },
    notificationsScheduled: (state, { payload: { records, isRefused } }) => {
      // Most runs change no record, and then nothing needs saving.
      const isSame = JSON.stringify(records) === JSON.stringify(state.scheduled)
      return isSame && isRefused === state.isRefused ? state : { ...state, isRefused, scheduled: records }
    },
    buttonsUsed: (state, { payload }) => {
      state.usedButtons = payload
    },
    /** `keepsRecords` is false where the phone no longer has what was scheduled. */
    openedOnInstall: (state, { payload: { installId, keepsRecords } }) => {
      state.installId = installId
      if (!keepsRecords) state.scheduled = []
    },
  },
  extraReducers: builder =>
    builder
      .addCase(timePassed, (state, { payload: { awaited } }) => {
        if (awaited && awaited.length < state.scheduled.length) state.scheduled = awaited
      })
      .addCase(commitmentDeleted, (state, { payload: id }) => {
        const isOthers = ({ commitmentId }) => commitmentId !== id
        state.scheduled = state.scheduled.filter(isOthers)
        state.usedButtons = state.usedButtons.filter(isOthers)
      }),
})

export const { permissionRead, notificationsScheduled, buttonsUsed, openedOnInstall } = slice.actions
export default slice.reducer

export const selectNotifications = state => state.notifications
export const selectPermission = state => state.notifications.permission
export const selectScheduled = state => state.notifications.scheduled
export const selectNotifies = state => state.settings.notificationsOn && selectPermission(state) === 'granted'
