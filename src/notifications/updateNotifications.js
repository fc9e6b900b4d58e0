import { MAX_PENDING } from '../domain/schedule/plan'
import { toMs } from '../domain/time'
import { notificationsScheduled, selectScheduled } from '../redux/NotificationsSlice'
import { haveSameContent, hiddenBody } from './contents'
import { wantedNotifications } from './wantedNotifications'

const byId = notifications => new Map(notifications.map(one => [one.localId, one]))

// Calls the notifier in such a way that a failure stops no other call. Each call resolves to whether it succeeded.
function createCaller(notifier) {
  const failedMethods = new Set()
  const call = (method, ...args) =>
    notifier[method](...args).then(
      () => true,
      () => void failedMethods.add(method),
    )
  const send = (method, { commitmentId, fireAt }, { body, ...extras }) =>
    call(method, commitmentId, fireAt, body, extras)
  return { call, send, failedMethods }
}

/** Resolves to the ids of those that were cancelled. */
async function cancelUnwanted({ pending, inTray }, { planned, late, kept }, { call }) {
  const plannedById = byId(planned)
  const unwanted = [
    ...pending.filter(one => !plannedById.has(one.localId) && !late.includes(one)),
    ...inTray.filter(one => !kept.includes(one)),
  ]
  const cancelledIds = new Set()
  for (const { commitmentId, fireAt, localId } of byId(unwanted).values())
    if (await call('cancel', commitmentId, fireAt)) cancelledIds.add(localId)
  return cancelledIds
}

// A check-in without its buttons is better than none, so scheduling goes on if this fails.
async function registerButtons(contents, { call }) {
  const sets = new Map(contents.map(({ buttons }) => [`${buttons}`, buttons]))
  for (const buttons of sets.values()) await call('registerButtons', buttons)
}

// Rewords late and shown notifications whose title has changed or must now be hidden. A force-stop may have lost
// the late ones, so a launch sends those again anyway.
async function updateDueNotifications({ late, kept, contentOf }, badge, isFirstUpdate, { send }) {
  for (const one of [...late, ...kept]) {
    const content = contentOf(one)
    const isLate = late.includes(one)
    const hasRightWords = one.body === content.body || one.body === hiddenBody()
    if (hasRightWords && !(isLate && isFirstUpdate)) continue
    const buttons = content.buttons.filter(button => one.buttons.includes(button))
    await send(isLate ? 'schedule' : 'reword', one, { ...content, badge, buttons })
  }
}

/** Schedules what is missing or differs. Resolves to all that are then pending, by id. */
async function schedulePlanned(planned, contents, stillPending, mustReschedule, { send }) {
  const pendingById = byId(stillPending)
  for (const [index, one] of planned.entries()) {
    const present = pendingById.get(one.localId)
    const isInPlace = present && haveSameContent(present, contents[index]) && !mustReschedule(one)
    // One that could not be cancelled still counts towards the limit, so that iOS never has to drop any.
    const isFull = !present && pendingById.size >= MAX_PENDING
    if (!isInPlace && !isFull && (await send('schedule', one, contents[index])))
      pendingById.set(one.localId, one)
  }
  return pendingById
}

// A notification whose time has passed stays in the list until the phone has been asked whether it was shown.
function scheduledAfterUpdate(earlier, planned, { pendingById, cancelledIds }, now) {
  const plannedById = byId(planned)
  const remains = ({ localId, fireAt }) =>
    toMs(fireAt) > now ? pendingById.has(localId) : !cancelledIds.has(localId)
  return [
    ...earlier.filter(one => !plannedById.has(one.localId) && remains(one)),
    ...planned.filter(one => pendingById.has(one.localId)),
  ]
}

/**
 * Makes the phone's pending notifications, its tray and the icon's badge match the store, and notes in the store what
 * is scheduled. `report` is `{ pending, inTray, isAllowed }` as just read, with null for a list that could not be read.
 * `reschedulesAll` also schedules again what the phone already lists, and `isFirstUpdate` is true until this has once succeeded.
 * Resolves to the instant (ms) until which the result holds, or to null if a call failed.
 */
export async function updateNotifications(account, report, { reschedulesAll, isFirstUpdate }) {
  const { store, notifier, clock } = account
  const now = clock.now()
  const isAhead = one => toMs(one.fireAt) > now
  const pending = report.pending ?? selectScheduled(store.getState()).filter(isAhead)
  const phone = { ...report, pending, inTray: report.inTray ?? [] }
  const wanted = wantedNotifications(store.getState(), phone, account, now)
  const { planned, contentOf, badgeAt } = wanted
  const contents = planned.map(contentOf)
  const caller = createCaller(notifier)

  // Cancelling comes first, to make room.
  const cancelledIds = await cancelUnwanted(phone, wanted, caller)
  await registerButtons(contents, caller)
  await updateDueNotifications(wanted, badgeAt(now), isFirstUpdate, caller)
  const stillPending = pending.filter(one => isAhead(one) && !cancelledIds.has(one.localId))
  // One that has been shown while this was running must not be sent a second time.
  const mustReschedule = one => reschedulesAll && toMs(one.fireAt) > clock.now()
  const pendingById = await schedulePlanned(planned, contents, stillPending, mustReschedule, caller)
  if (notifier.supportsBadge) await caller.call('setBadge', badgeAt(now))

  const scheduled = scheduledAfterUpdate(
    selectScheduled(store.getState()),
    planned,
    { pendingById, cancelledIds },
    now,
  )
  store.dispatch(notificationsScheduled({ scheduled, isRefused: caller.failedMethods.has('schedule') }))
  const hasSucceeded = report.pending && report.inTray && caller.failedMethods.size === 0
  return hasSucceeded ? wanted.validUntil : null
}
