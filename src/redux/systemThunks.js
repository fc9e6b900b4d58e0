import { announced } from './SnackbarSlice'

/** The system's own screens: `{ openSettings, openExactAlarmSettings }`, each null where there is none. */
export const getSystemLinks =
  () =>
  (dispatch, getState, { system }) =>
    system

export const shareText =
  text =>
  async (dispatch, getState, { system }) => {
    try {
      if ((await system.share(text)) === 'copied') dispatch(announced('copied'))
    } catch (error) {
      if (error.name !== 'AbortError') dispatch(announced('shareFailed'))
    }
  }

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
