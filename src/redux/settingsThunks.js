import { pinsFor } from '../domain/schedule/timeOverrides'
import { catchUpWithClock } from './catchUpWithClock'
import { selectOpenCommitments } from './CommitmentsSlice'
import { settingsChosen } from './SettingsSlice'

/** What came due under the old settings is logged first, and new quiet hours neither drop nor double a notification. */
export const chooseSettings = changes => (dispatch, getState) => {
  const { now, settings } = dispatch(catchUpWithClock())
  const movesQuietHours = 'quietStart' in changes || 'quietEnd' in changes
  const pinned = movesQuietHours
    ? pinsFor(selectOpenCommitments(getState()), settings, { ...settings, ...changes }, now)
    : settings.pinned
  dispatch(settingsChosen({ ...changes, pinned }))
}
