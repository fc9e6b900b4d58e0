import { createSelector } from '@reduxjs/toolkit'
import { needsYou } from '../domain/lifecycle'
import { createFormat } from '../i18n/format'
import { selectNow } from './ClockSlice'
import { selectOpenCommitments, selectResolvedCommitments } from './CommitmentsSlice'
import { selectIsOnline } from './NetworkSlice'
import { selectNotifies } from './NotificationsSlice'

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0)

export const selectFormat = createSelector(
  [selectNow, state => state.settings.timezone, state => state.clock.uses24h],
  (now, zone, uses24h) => createFormat({ now, zone, uses24h }),
)

export const selectActiveList = createSelector([selectOpenCommitments], open =>
  [...open].sort(
    (a, b) => needsYou(b) - needsYou(a) || compare(a.dueAt, b.dueAt) || compare(a.createdAt, b.createdAt),
  ),
)

export const selectResolvedList = createSelector([selectResolvedCommitments], resolved =>
  [...resolved].sort((a, b) => compare(b.resolvedAt, a.resolvedAt)),
)

/** 'off' without consent, then 'offline' or 'ready'. */
export function selectAiStatus(state) {
  if (!state.settings.aiConsent) return 'off'
  return selectIsOnline(state) ? 'ready' : 'offline'
}

/** What the schedule depends on besides the commitment. */
export const selectWatch = createSelector(
  [state => state.settings, selectNotifies, selectNow],
  (settings, notifies, now) => ({ settings, notifies, now }),
)
