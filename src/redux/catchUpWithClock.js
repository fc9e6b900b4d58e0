import { catchUp } from '../domain/lifecycle'
import { carryOver } from '../domain/schedule'
import { toIso } from '../domain/time'
import { timePassed } from './ClockSlice'
import { selectOpenCommitments } from './CommitmentsSlice'
import { selectNotifies, selectScheduled } from './NotificationsSlice'
import { selectSettings } from './SettingsSlice'

/** What quiet hours are holding now, of the notifications that the phone has. */
export function heldNow(state, now) {
  const notified = new Set(selectScheduled(state).map(record => record.commitmentId))
  return carryOver(
    selectOpenCommitments(state).filter(one => notified.has(one.id)),
    selectSettings(state),
    now,
  )
}

function comeDue(state, context) {
  const nowIso = toIso(context.now)
  const fired = selectScheduled(state).filter(record => record.isRepeat && record.fireAt <= nowIso)
  const repeated = new Set(fired.map(record => record.commitmentId))
  return selectOpenCommitments(state)
    .filter(one => (one.state === 'active' ? one.nextCheckinAt <= nowIso : repeated.has(one.id)))
    .flatMap(commitment => {
      const repeats = fired
        .filter(record => record.commitmentId === commitment.id)
        .map(record => record.fireAt)
      const next = catchUp(commitment, repeats, context)
      return next === commitment ? [] : [next]
    })
}

/**
 * Brings the state up to the phone's time and zone, logging the check-ins that came due meanwhile.
 * Every change starts here, so that events stay in order. Returns the context that the rules take.
 */
export const catchUpWithClock =
  () =>
  (dispatch, getState, { clock, newId }) => {
    const state = getState()
    const now = clock.now()
    const { timezone, uses24h } = clock.preferences()
    // Until now, notifications followed the zone that the app last knew.
    const settings = selectSettings(state)
    const context = { now, newId, settings, notifies: selectNotifies(state) }
    const wasSetBack = settings.carriedOver?.since > toIso(now)
    const carriedOver = (timezone !== settings.timezone || wasSetBack) && heldNow(state, now)
    dispatch(timePassed({ now, timezone, uses24h, carriedOver, asked: comeDue(state, context) }))
    return { ...context, settings: selectSettings(getState()) }
  }
