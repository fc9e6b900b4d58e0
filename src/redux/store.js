import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import captureDraft from './CaptureDraftSlice'
import clock from './ClockSlice'
import commitments from './CommitmentsSlice'
import deleted from './DeletedSlice'
import entitlement from './EntitlementSlice'
import network from './NetworkSlice'
import notifications from './NotificationsSlice'
import pendingAnswer from './PendingAnswerSlice'
import settings from './SettingsSlice'
import snackbar from './SnackbarSlice'
import storage from './StorageSlice'
import wordDrafts from './WordDraftsSlice'

export const rootReducer = combineReducers({
  captureDraft,
  clock,
  commitments,
  deleted,
  entitlement,
  network,
  notifications,
  pendingAnswer,
  settings,
  snackbar,
  storage,
  wordDrafts,
})

/** A store whose thunks get `services` as their third argument. `onChange` in listeners.js listens to it. */
export const createStore = (reducer, services) =>
  configureStore({
    reducer,
    middleware: getDefault =>
      // Both checks walk the whole state on each action, which is too slow with thousands of commitments.
      getDefault({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  })
