import { catchUpWithClock, timeOverridesUnder } from './catchUpWithClock'
import { selectSettings, settingsChosen } from './SettingsSlice'

/** What came due under the old settings is logged first, and new quiet hours neither drop nor double a notification. */
export const chooseSettings = changes => (dispatch, getState) => {
  dispatch(catchUpWithClock())
  const state = getState()
  const movesQuietHours = 'quietStart' in changes || 'quietEnd' in changes
  const timeOverrides = movesQuietHours
    ? timeOverridesUnder(state, { ...selectSettings(state), ...changes })
    : null
  dispatch(settingsChosen(changes, timeOverrides))
}
