import { createSelector } from '@reduxjs/toolkit'
import { createFormat } from '../i18n/format'
import { selectNow } from './ClockSlice'
import { selectOpenCommitments, selectResolvedCommitments } from './CommitmentsSlice'
import { selectNotifies } from './NotificationsSlice'

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0)
const needsYou = commitment => commitment.state === 'needs_checkin'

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

/** The settings, or null while no notification is sent and so none can be held by quiet hours. */
export const selectQuietSettings = state => (selectNotifies(state) ? state.settings : null)

/** What the timeline needs to know besides the commitment. */
export const selectWatch = createSelector(
  [state => state.settings, selectNotifies, selectNow],
  (settings, notifies, now) => ({ settings, notifies, now }),
)
