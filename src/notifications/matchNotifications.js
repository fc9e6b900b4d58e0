import { agendaOf } from '../domain/schedule/agenda'
import { MAX_PENDING, planNotifications } from '../domain/schedule/plan'
import { MINUTE, toMs } from '../domain/time'
import { keptInTray, mayComeLate } from '../domain/schedule/tray'
import { selectCommitment, selectOpenCommitments } from '../redux/CommitmentsSlice'
import { notificationsScheduled, selectScheduled } from '../redux/NotificationsSlice'
import { contentsFor, haveSameContent, hiddenBody } from './contents'

const byId = list => new Map(list.map(one => [one.localId, one]))

function findWanted({ pending, shown, isAllowed }, state, now) {
  const notifies = isAllowed && state.settings.notificationsOn
  const watched = notifies ? selectOpenCommitments(state) : []
  const commitmentOf = id => notifies && selectCommitment(state, id)
  const { notifications, validUntil } = planNotifications(watched, state.settings, now)
  const late = pending.filter(one => mayComeLate(one, commitmentOf(one.commitmentId), state.settings, now))
  return {
    watched,
    planned: byId(notifications),
    late,
    kept: keptInTray(shown, commitmentOf, now),
    validUntil: late.length > 0 ? Math.min(validUntil, now + MINUTE) : validUntil,
  }
}

/**
 * Makes what is pending, the tray and the icon's badge match the state, and records what is scheduled.
 * `phone` is `{ pending, shown, isAllowed }` as just read; a list that could not be read is null.
 * `rearm` also schedules again what the phone already lists as ahead, and `isLaunch` what it lists as late, which a
 * force-stop may have lost. A failed call stops no other.
 * Resolves to the instant (ms) until which the result holds, or to null if a call failed.
 */
export async function matchNotifications({ store, notifier, clock, owner }, phone, { rearm, isLaunch }) {
  const failed = new Set(phone.pending && phone.shown ? [] : ['list'])
  const succeeds = (call, ...args) =>
    notifier[call](...args).then(
      () => true,
      () => void failed.add(call),
    )

  const state = store.getState()
  const now = clock.now()
  const isAhead = one => toMs(one.fireAt) > now
  const pending = phone.pending ?? selectScheduled(state).filter(isAhead)
  const shown = phone.shown ?? []
  const { watched, planned, late, kept, validUntil } = findWanted({ ...phone, pending, shown }, state, now)
  const contentOf = contentsFor(state, watched, { hasBadge: notifier.hasBadge, owner })
  const put = (call, one, { body, ...extras }) => succeeds(call, one.commitmentId, one.fireAt, body, extras)

  // Cancelling comes first, and a place that it failed to free stays taken, so iOS never has to drop one.
  const onPhone = byId(pending.filter(isAhead))
  const cancelled = new Set()
  const unwanted = [
    ...pending.filter(one => !planned.has(one.localId) && !late.includes(one)),
    ...shown.filter(one => !kept.includes(one)),
  ]
  for (const { commitmentId, fireAt, localId } of byId(unwanted).values()) {
    if (!(await succeeds('cancel', commitmentId, fireAt))) continue
    onPhone.delete(localId)
    cancelled.add(localId)
  }

  // A check-in without its buttons is better than none, so a failure here only brings another run.
  const offered = [...planned.values()].map(one => contentOf(one).buttons)
  for (const buttons of new Map(offered.map(set => [`${set}`, set])).values())
    await succeeds('registerButtons', buttons)

  // One whose time has come is put in new words where its own are no longer true, or may no longer be shown.
  const needing = notifier.hasBadge ? agendaOf(watched).askedCount : null
  for (const one of [...late, ...kept]) {
    const { body, buttons } = contentOf(one)
    const isLate = late.includes(one)
    if ([body, hiddenBody()].includes(one.body) && !(isLate && isLaunch)) continue
    const content = {
      body,
      owner,
      badge: needing,
      buttons: buttons.filter(button => one.buttons.includes(button)),
    }
    await put(isLate ? 'schedule' : 'reword', one, content)
  }

  for (const one of planned.values()) {
    const present = onPhone.get(one.localId)
    const content = contentOf(one)
    const isInPlace =
      present && haveSameContent(present, content) && (!rearm || toMs(one.fireAt) <= clock.now())
    if (isInPlace || (!present && onPhone.size >= MAX_PENDING)) continue
    if (await put('schedule', one, content)) onPhone.set(one.localId, one)
  }
  if (notifier.hasBadge) await succeeds('setBadge', needing)

  // A record whose time has passed stays until the phone's word on it is taken.
  const unplanned = selectScheduled(store.getState()).filter(
    one =>
      !planned.has(one.localId) && (isAhead(one) ? onPhone.has(one.localId) : !cancelled.has(one.localId)),
  )
  const records = [...unplanned, ...[...planned.values()].filter(one => onPhone.has(one.localId))]
  store.dispatch(notificationsScheduled({ records, isRefused: failed.has('schedule') }))
  return failed.size > 0 ? null : validUntil
}
