import { catchUpAll, splitByDelivery } from '../domain/schedule/checkins'
import { pinsFor } from '../domain/schedule/timeOverrides'
import { timePassed } from './ClockSlice'
import { selectOpenCommitments } from './CommitmentsSlice'
import { selectScheduled } from './NotificationsSlice'
import { selectSettings } from './SettingsSlice'

/**
 * Brings the state up to the phone's time and zone, logging the check-ins that came due meanwhile. Every change
 * starts here, so that events stay in order. Returns the context that the rules take.
 * Repeats are logged only on the phone's word that they showed: `report` is what `splitByDelivery` takes.
 */
export const catchUpWithClock =
  (report = { isAllowed: true, pendingIds: null }) =>
  (dispatch, getState, { clock, newId }) => {
    const state = getState()
    const now = clock.now()
    const { timezone, uses24h } = clock.preferences()
    const open = selectOpenCommitments(state)
    // Until now, notifications followed the zone that the app last knew.
    const settings = selectSettings(state)
    const pinned = timezone !== settings.timezone && pinsFor(open, settings, { ...settings, timezone }, now)
    const records = splitByDelivery(selectScheduled(state), report, now)
    const asked = catchUpAll(open, records, { now, newId, settings })
    dispatch(timePassed({ now, timezone, uses24h, pinned, asked, awaited: records.awaited }))
    return { now, newId, settings: selectSettings(getState()) }
  }
