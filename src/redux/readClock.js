import { catchUp } from '../domain/lifecycle'
import { heldCheckin } from '../domain/schedule'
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
    const repeated = new Set(fired.map(record => record.commitmentId))
    const isAsked = one =>
      one.state === 'active' ? one.nextCheckinAt <= nowIso : repeated.has(one.id) || heldCheckin(one, now)

    const asked = selectOpenCommitments(state)
      .filter(isAsked)
      .flatMap(commitment => {
        const repeats = fired
          .filter(record => record.commitmentId === commitment.id)
          .map(record => record.fireAt)
        const next = catchUp(commitment, repeats, context)
        return next === commitment ? [] : [next]
      })
    dispatch(timePassed({ now, timezone, uses24h, asked }))
    return context
  }
