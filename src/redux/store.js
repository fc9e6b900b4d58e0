import { combineReducers, configureStore } from '@reduxjs/toolkit'
import clock from './ClockSlice'
import commitments from './CommitmentsSlice'
import draft from './DraftSlice'
import entitlement from './EntitlementSlice'
import network from './NetworkSlice'
import notifications from './NotificationsSlice'
import settings from './SettingsSlice'
import snackbar from './SnackbarSlice'
import storage from './StorageSlice'

export const rootReducer = combineReducers({
  clock,
  commitments,
  draft,
  entitlement,
  network,
  notifications,
  settings,
  snackbar,
  storage,
})

/** A store whose thunks get `services` as their third argument. */
export const createStore = (reducer, services) =>
  configureStore({
    reducer,
    middleware: getDefault =>
      // Both checks walk the whole state on each action, which is too slow with thousands of commitments.
      getDefault({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  })
