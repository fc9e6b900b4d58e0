import { planNotifications } from '../domain/schedule/plan'
import { keptInTray, mayComeLate } from '../domain/schedule/tray'
import { MINUTE } from '../domain/time'
import { selectCommitment, selectOpenCommitments } from '../redux/CommitmentsSlice'
import { selectTimeOverrides } from '../redux/NotificationsSlice'
import { contentsFor } from './contents'

/**
 * What the phone should have, given what it has: `phone` is `{ pending, inTray, isAllowed }`.
 *   planned               the notifications that should be pending
 *   late                  pending ones whose time has passed, and which may still come
 *   kept                  shown ones that stay in the tray
 *   contentOf, badgeAt    see `contentsFor`
 *   validUntil            the instant (ms) at which time alone can change all this
 */
export function wantedNotifications(state, { pending, inTray, isAllowed }, { notifier, owner }, now) {
  const { settings } = state
  const notifies = isAllowed && settings.notificationsOn
  const commitments = notifies ? selectOpenCommitments(state) : []
  const commitmentOf = id => notifies && selectCommitment(state, id)
  const scheduleContext = { now, settings, timeOverrides: selectTimeOverrides(state) }
  const { notifications, validUntil } = planNotifications(
    commitments,
    scheduleContext,
    notifier.maxDaysUnopened,
  )
  const late = pending.filter(one => mayComeLate(one, commitmentOf(one.commitmentId), settings, now))
  return {
    planned: notifications,
    late,
    kept: keptInTray(inTray, commitmentOf, now),
    ...contentsFor(state, commitments, { supportsBadge: notifier.supportsBadge, owner }),
    validUntil: late.length > 0 ? Math.min(validUntil, now + MINUTE) : validUntil,
  }
}
