import { announced } from './SnackbarSlice'

export const shareText =
  text =>
  async (dispatch, getState, { system }) => {
    const message = await system.share(text).catch(error => error.name !== 'AbortError' && 'shareFailed')
    if (message) dispatch(announced(message))
  }

export const openSystemSettings =
  () =>
  async (dispatch, getState, { system }) => {
    const message = await system.openSettings()
    if (message) dispatch(announced(message))
  }

/** How to open Android's "Alarms & reminders", or null on a system without it. */
export const getExactAlarmLink =
  () =>
  (dispatch, getState, { system }) =>
    system.openExactAlarmSettings

export const askPermission =
  () =>
  (dispatch, getState, { account }) =>
    account.sync.askPermission()

export const saveNow =
  () =>
  (dispatch, getState, { account }) =>
    account.flush()

/** Calls back with the commitment id of each tapped notification, and returns how to stop. */
export const followTaps =
  listener =>
  (dispatch, getState, { notifier }) =>
    notifier.onTap(listener)
