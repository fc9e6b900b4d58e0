import { createSlice } from '@reduxjs/toolkit'
import { toMs } from '../domain/time'
import { timePassed } from './ClockSlice'

/*
{
  permission: 'undetermined' | 'granted' | 'denied' (not stored),
  scheduled: [{ commitmentId, localId, fireAt, isRepeat }], only those that the phone accepted
}
*/

const slice = createSlice({
  name: 'notifications',
  initialState: { permission: 'undetermined', scheduled: [] },
  reducers: {
    permissionRead: (state, { payload }) => {
      state.permission = payload
    },
    notificationsScheduled: (state, { payload }) => {
      // Most runs change no record, and then nothing needs saving.
      if (JSON.stringify(payload) !== JSON.stringify(state.scheduled)) state.scheduled = payload
    },
    notificationsCleared: state => {
      state.scheduled = []
    },
  },
  extraReducers: builder =>
    builder.addCase(timePassed, (state, { payload: { now } }) => {
      const ahead = state.scheduled.filter(record => toMs(record.fireAt) > now)
      if (ahead.length < state.scheduled.length) state.scheduled = ahead
    }),
})

export const { permissionRead, notificationsScheduled, notificationsCleared } = slice.actions
export default slice.reducer

export const selectPermission = state => state.notifications.permission
export const selectScheduled = state => state.notifications.scheduled
export const selectNotifies = state => state.settings.notificationsOn && selectPermission(state) === 'granted'
