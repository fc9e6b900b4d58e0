import { MAX_PENDING, planNotifications } from '../domain/notificationPlan'
import { afterQuietHours } from '../domain/quietHours'
import { HOUR, toIso, toMs } from '../domain/time'
import i18n from '../i18n'
import { questionFor } from '../i18n/phrases'
import { selectCommitment, selectOpenCommitments } from '../redux/CommitmentsSlice'
import { notificationsScheduled, selectScheduled } from '../redux/NotificationsSlice'
import { selectSettings } from '../redux/SettingsSlice'

// Android's inexact alarms come up to an hour late. One that is still listed long after that was lost.
const MAX_LATENESS = 2 * HOUR

const hiddenBody = () => i18n.t('notification.hidden')

const bodyFor = (state, commitmentId) =>
  selectSettings(state).lockPreview === 'full'
    ? questionFor(selectCommitment(state, commitmentId).title)
    : hiddenBody()

// Whether a notification whose time has come still asks an open question, in words that may be shown.
function isUnanswered({ commitmentId, fireAt, body }, state, now) {
  const askedAt = selectCommitment(state, commitmentId)?.nextCheckinAt
  if (!askedAt || fireAt < askedAt || toMs(fireAt) > now) return false
  return body === hiddenBody() || body === bodyFor(state, commitmentId)
}

const byId = list => new Map(list.map(one => [one.localId, one]))

function findChanges({ pending, shown }, state, notifies, now) {
  const settings = selectSettings(state)
  const plan = planNotifications(notifies ? selectOpenCommitments(state) : [], settings, now)
  const planned = byId(plan.notifications)
  const stands = one => notifies && isUnanswered(one, state, now)
  const late = pending.filter(
    one => stands(one) && now < toMs(one.fireAt) + MAX_LATENESS && afterQuietHours(now, settings) === now,
  )
  const unwanted = byId([
    ...pending.filter(one => !planned.has(one.localId) && !late.includes(one)),
    ...shown.filter(one => !stands(one)),
  ])
  const validUntil = Math.min(plan.validUntil, ...late.map(one => toMs(one.fireAt) + MAX_LATENESS))
  return { planned, unwanted, validUntil }
}

/**
 * One run: makes what is pending and what is in the tray match the state, and records what is scheduled.
 * `rearm` also schedules again what the phone already lists. A failed call stops no other.
 * Resolves to the instant (ms) until which the result holds, or to null if a call failed.
 */
export async function matchNotifications({ store, notifier, clock }, { isAllowed, rearm }) {
  let hasFailed = false
  const attempt = (call, fallback) =>
    call.catch(() => {
      hasFailed = true
      return fallback
    })
  const succeeds = async call => (await attempt(call, false)) !== false

  const listed = await attempt(notifier.pending())
  const shown = await attempt(notifier.shown(), [])
  const state = store.getState()
  const now = clock.now()
  const isAhead = one => one.fireAt > toIso(now)
  const pending = listed ?? selectScheduled(state).filter(isAhead)
  const notifies = isAllowed && selectSettings(state).notificationsOn
  const { planned, unwanted, validUntil } = findChanges({ pending, shown }, state, notifies, now)

  // Cancelling comes first, and a place that it failed to free stays taken, so iOS never has to drop one.
  const onPhone = byId(pending.filter(isAhead))
  for (const { commitmentId, fireAt, localId } of unwanted.values()) {
    if (await succeeds(notifier.cancel(commitmentId, fireAt))) onPhone.delete(localId)
  }
  for (const one of planned.values()) {
    const body = bodyFor(state, one.commitmentId)
    const present = onPhone.get(one.localId)
    const isInPlace = present?.body === body && (!rearm || toMs(one.fireAt) <= clock.now())
    if (isInPlace || (!present && onPhone.size >= MAX_PENDING)) continue
    if (await succeeds(notifier.schedule(one.commitmentId, one.fireAt, body))) onPhone.set(one.localId, one)
  }

  // A record whose time has passed stays until the clock is next read, which logs it.
  const unplanned = selectScheduled(store.getState()).filter(
    one => !planned.has(one.localId) && (onPhone.has(one.localId) || !isAhead(one)),
  )
  const scheduled = [...planned.values()].filter(one => onPhone.has(one.localId))
  store.dispatch(notificationsScheduled([...unplanned, ...scheduled]))
  return hasFailed ? null : validUntil
}
