import { createSelector } from '@reduxjs/toolkit'
import { freeNotYetsLeft } from '../domain/commitment/limits'
import { notYetTime } from '../domain/commitment/notYet'
import { isInOtherZone } from '../domain/commitment/repeat'
import { needsYou } from '../domain/commitment/state'
import { inActiveOrder, inResolvedOrder, sectionsOf } from '../domain/lists/sections'
import { wholeMinute } from '../domain/time'
import { createFormat } from '../i18n/format'
import { selectNow } from './ClockSlice'
import { selectOpenCommitments, selectResolvedCommitments } from './CommitmentsSlice'
import { selectHasPro } from './EntitlementSlice'
import { selectIsOnline } from './NetworkSlice'
import { selectNotifies, selectTimeOverrides } from './NotificationsSlice'

export const selectFormat = createSelector(
  [selectNow, state => state.settings.timezone, state => state.clock.uses24h],
  (now, zone, uses24h) => createFormat({ now, zone, uses24h }),
)

export const selectActiveList = createSelector(
  [selectOpenCommitments, state => state.settings.timezone],
  inActiveOrder,
)

// The clock is read at each change, but a list can differ only from one minute to the next.
const selectMinute = state => wholeMinute(selectNow(state))

/** The `format` and `scheduleContext` with which a list words its rows. They change once a minute. */
export const selectListView = createSelector(
  [selectMinute, state => state.settings, state => state.clock.uses24h, selectNotifies, selectTimeOverrides],
  (now, settings, uses24h, notifies, timeOverrides) => ({
    format: createFormat({ now, zone: settings.timezone, uses24h }),
    scheduleContext: { settings, notifies, now, timeOverrides },
  }),
)

export const selectActiveSections = createSelector(
  [selectActiveList, selectMinute, state => state.settings.timezone],
  sectionsOf,
)

export const selectNeedsYouCount = createSelector(
  [selectOpenCommitments],
  open => open.filter(needsYou).length,
)

export const selectResolvedList = createSelector([selectResolvedCommitments], inResolvedOrder)

/** The timed repeats that Active offers to move to local time. None once the offer has been answered in this zone. */
export const selectZoneOffer = createSelector(
  [selectOpenCommitments, state => state.settings],
  (open, { timezone, isZoneOfferDismissed }) =>
    isZoneOfferDismissed ? [] : open.filter(commitment => isInOtherZone(commitment, timezone)),
)

/** 'off' without consent, then 'offline' or 'ready'. */
export function selectAiStatus(state) {
  if (!state.settings.aiConsent) return 'off'
  return selectIsOnline(state) ? 'ready' : 'offline'
}

/** What the schedule depends on besides the commitment. */
export const selectScheduleContext = createSelector(
  [state => state.settings, selectNotifies, selectNow, selectTimeOverrides],
  (settings, notifies, now, timeOverrides) => ({ settings, notifies, now, timeOverrides }),
)

/** How many free Not yets are left. Null with Pro, and where a Not yet only waits for the next round and is not counted. */
export function selectFreeNotYets(state, commitment) {
  if (selectHasPro(state) || notYetTime(commitment, null, selectScheduleContext(state)) === null) return null
  return freeNotYetsLeft(commitment)
}
