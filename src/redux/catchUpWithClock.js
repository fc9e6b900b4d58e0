import { catchUp, mayNeedCatchingUp } from '../domain/schedule/checkins'
import { splitByDelivery } from '../domain/schedule/delivery'
import { overridesFor } from '../domain/schedule/timeOverrides'
import { inPhoneZone } from '../domain/schedule/travel'
import { toIso } from '../domain/time'
import { selectNow, timePassed, zoneChanged } from './ClockSlice'
import { commitmentsTravelled, selectCommitment, selectOpenCommitments } from './CommitmentsSlice'
import { selectScheduled, selectTimeOverrides } from './NotificationsSlice'
import { selectSettings } from './SettingsSlice'

const NOT_ASKED = { isAllowed: true, pendingIds: null }

/** The context that the rules take, as of the last time that the clock was read. */
export const ruleContextOf = (state, { newId }) => ({
  now: selectNow(state),
  settings: selectSettings(state),
  newId,
})

function commitmentsChangedByTime(state, { shown, awaited }, context) {
  const nowIso = toIso(context.now)
  const candidates = new Set([
    ...selectOpenCommitments(state).filter(commitment => mayNeedCatchingUp(commitment, nowIso)),
    ...shown.flatMap(({ commitmentId }) => selectCommitment(state, commitmentId) ?? []),
  ])
  return [...candidates].flatMap(commitment => {
    const isOwn = ({ commitmentId }) => commitmentId === commitment.id
    const next = catchUp(commitment, { shown: shown.filter(isOwn), awaited: awaited.filter(isOwn) }, context)
    return next === commitment ? [] : [next]
  })
}

const followClock =
  (phoneReport, { now, uses24h }) =>
  (dispatch, getState, { newId }) => {
    const state = getState()
    const delivery = splitByDelivery(selectScheduled(state), phoneReport, now)
    const changed = commitmentsChangedByTime(state, delivery, { now, newId, settings: selectSettings(state) })
    dispatch(timePassed({ now, uses24h, changed, awaited: delivery.awaited }))
  }

/** The time overrides that the open commitments need when the settings become `next` now. */
export function timeOverridesUnder(state, next) {
  const now = selectNow(state)
  const scheduleContext = { now, settings: selectSettings(state), timeOverrides: selectTimeOverrides(state) }
  return selectOpenCommitments(state).flatMap(commitment =>
    overridesFor(commitment, inPhoneZone(commitment, now, next.timezone), scheduleContext, next),
  )
}

// Days with no time move with the phone. An import or an Undo can also bring one from another zone.
const followZone = timezone => (dispatch, getState) => {
  const state = getState()
  const settings = selectSettings(state)
  if (timezone !== settings.timezone)
    dispatch(zoneChanged({ timezone, timeOverrides: timeOverridesUnder(state, { ...settings, timezone }) }))
  const travelled = selectOpenCommitments(state)
    .filter(({ dueDay, dueZone }) => dueDay && dueZone !== timezone)
    .map(commitment => inPhoneZone(commitment, selectNow(state), timezone))
  if (travelled.length > 0) dispatch(commitmentsTravelled(travelled))
}

/**
 * Brings the state up to the phone's time and zone, and logs the check-ins that came due meanwhile. Every change
 * starts here, so that events stay in order. A nudge is logged only once the phone has reported that it was shown:
 * `phoneReport` is what `splitByDelivery` takes.
 */
export const catchUpWithClock =
  (phoneReport = NOT_ASKED) =>
  (dispatch, getState, { clock }) => {
    const { timezone, uses24h } = clock.preferences()
    const time = { now: clock.now(), uses24h }
    // Until this moment, notifications followed the zone that the app last knew.
    dispatch(followClock(phoneReport, time))
    const inOldZone = getState()
    dispatch(followZone(timezone))
    // On the new zone's clock, a later round may already have begun.
    if (getState() !== inOldZone) dispatch(followClock(NOT_ASKED, time))
  }
