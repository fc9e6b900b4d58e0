import { catchUp } from '../domain/lifecycle'
import { toIso } from '../domain/time'
import { timePassed } from './ClockSlice'
import { selectOpenCommitments } from './CommitmentsSlice'
import { selectNotifies, selectScheduled } from './NotificationsSlice'
import { selectSettings } from './SettingsSlice'

/**
 * Brings the state up to the phone's time and zone, logging the check-ins that came due meanwhile.
 * Every change starts here, so that events stay in order. Returns the context that the rules take.
 */
export const readClock =
  () =>
  (dispatch, getState, { clock, newId }) => {
    const state = getState()
    const now = clock.now()
    const nowIso = toIso(now)
    const { timezone, uses24h } = clock.preferences()
    const context = {
      now,
      newId,
      settings: { ...selectSettings(state), timezone },
      notifies: selectNotifies(state),
    }
    const fired = selectScheduled(state).filter(record => record.isRepeat && record.fireAt <= nowIso)

    const asked = selectOpenCommitments(state).flatMap(commitment => {
      if (commitment.nextCheckinAt > nowIso) return []
      const repeats = fired
        .filter(record => record.commitmentId === commitment.id)
        .map(record => record.fireAt)
      const next = catchUp(commitment, repeats, context)
      return next === commitment ? [] : [next]
    })
    dispatch(timePassed({ now, timezone, uses24h, asked }))
    return context
  }
