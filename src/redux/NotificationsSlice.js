import { createSlice } from '@reduxjs/toolkit'
import { toMs } from '../domain/time'
import { timePassed } from './ClockSlice'

/*
{
  permission: 'undetermined' | 'granted' | 'denied' (not stored),
  scheduled: [{ commitmentId, localId, fireAt, isRepeat }]
}
*/

const slice = createSlice({
  name: 'notifications',
  initialState: { permission: 'undetermined', scheduled: [] },
  reducers: {
    permissionRead: (state, { payload }) => {
      state.permission = payload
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

export const { permissionRead, notificationsCleared } = slice.actions
export default slice.reducer

export const selectPermission = state => state.notifications.permission
export const selectScheduled = state => state.notifications.scheduled
export const selectNotifies = state => state.settings.notificationsOn && selectPermission(state) === 'granted'
