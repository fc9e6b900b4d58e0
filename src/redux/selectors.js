import { createSelector } from '@reduxjs/toolkit'
import { agendaOf } from '../domain/schedule/agenda'
import { needsYou } from '../domain/commitment/lifecycle'
import { sectionsOf } from '../domain/lists/sections'
import { compareText, createSorter } from '../domain/sorter'
import { wholeMinute } from '../domain/time'
import { createFormat } from '../i18n/format'
import { selectNow } from './ClockSlice'
import { selectOpenCommitments, selectResolvedCommitments } from './CommitmentsSlice'
import { selectIsOnline } from './NetworkSlice'
import { selectNotifies } from './NotificationsSlice'

export const selectFormat = createSelector(
  [selectNow, state => state.settings.timezone, state => state.clock.uses24h],
  (now, zone, uses24h) => createFormat({ now, zone, uses24h }),
)

const byId = (a, b) => compareText(a.id, b.id)

export const selectActiveList = createSelector(
  [selectOpenCommitments],
  createSorter(
    (a, b) =>
      needsYou(b) - needsYou(a) ||
      compareText(a.dueAt, b.dueAt) ||
      compareText(a.createdAt, b.createdAt) ||
      byId(a, b),
  ),
)

// The clock is read at each change, but a list can differ only from one minute to the next.
const selectMinute = state => wholeMinute(selectNow(state))

/** What a list's rows are worded by: a format, and a schedule context as `selectScheduleContext` gives. */
export const selectListView = createSelector(
  [selectMinute, state => state.settings, state => state.clock.uses24h, selectNotifies],
  (now, settings, uses24h, notifies) => ({
    format: createFormat({ now, zone: settings.timezone, uses24h }),
    scheduleContext: { settings, notifies, now },
  }),
)

export const selectActiveSections = createSelector(
  [selectActiveList, selectMinute, state => state.settings.timezone],
  sectionsOf,
)

export const selectNeedsYouCount = state => agendaOf(selectOpenCommitments(state)).askedCount

export const selectResolvedList = createSelector(
  [selectResolvedCommitments],
  createSorter((a, b) => compareText(b.resolvedAt, a.resolvedAt) || byId(a, b)),
)

/** 'off' without consent, then 'offline' or 'ready'. */
export function selectAiStatus(state) {
  if (!state.settings.aiConsent) return 'off'
  return selectIsOnline(state) ? 'ready' : 'offline'
}

/** What the schedule depends on besides the commitment. */
export const selectScheduleContext = createSelector(
  [state => state.settings, selectNotifies, selectNow],
  (settings, notifies, now) => ({ settings, notifies, now }),
)
